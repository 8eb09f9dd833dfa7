import type { Answer } from "@uno/content/calculator/formulas";
import { calculatorStrings } from "@uno/content/calculator/strings";
import { describeBands } from "@uno/content/resistance";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Heading } from "@/components/Heading";
import { Text } from "@/components/Text";
import { PartPicture } from "@/features/parts/components/PartPicture";
import { useLanguage, useStrings } from "@/lib/useStrings";

export function AnswerCard({ answer }: { answer: Answer }): ReactNode {
  const t = useStrings(calculatorStrings);
  const language = useLanguage();
  const { headline, detail, ohms, steps, notes } = answer;
  return (
    <Card testID="calculator-answer">
      <View
        aria-live="polite"
        className="bg-accent-3 flex-row flex-wrap items-baseline gap-x-4 rounded-lg p-3"
      >
        <Text variant="title">{headline}</Text>
        {detail ? <Text variant="heading">{detail}</Text> : null}
      </View>
      {notes.map((note) => (
        <Text key={note} tone="error">
          {t(`notes.${note}`)}
        </Text>
      ))}
      {ohms !== undefined && (
        <View className="flex-row items-center gap-3">
          <PartPicture defId="resistor" width={140} height={48} props={{ resistanceOhm: ohms }} />
          <Text tone="muted" className="flex-1">
            {describeBands(ohms, language)}
          </Text>
        </View>
      )}
      <Heading>{t("working")}</Heading>
      {steps.map(({ why, sum }, index) => (
        <View key={why} className="flex-row gap-2">
          <Text tone="muted">{`${index + 1}.`}</Text>
          <View className="flex-1">
            <Text tone="muted">{t(`steps.${why}`)}</Text>
            <Text variant="strong">{sum}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
