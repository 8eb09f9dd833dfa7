import {
  calculate,
  fieldsOf,
  MODES,
  type Mode,
  type Typed,
} from "@uno/content/calculator/calculate";
import { calculatorStrings } from "@uno/content/calculator/strings";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { Card } from "@/components/Card";
import { Field } from "@/components/Field";
import { Screen } from "@/components/Screen";
import { Segmented } from "@/components/Segmented";
import { Text } from "@/components/Text";
import { AnswerCard } from "@/features/calculator/components/AnswerCard";
import { Diagram } from "@/features/calculator/components/Diagram";
import { useFormFactor } from "@/lib/useFormFactor";
import { useLanguage, useStrings } from "@/lib/useStrings";

// A number pad has no k, and 4k7 is how resistors are written.
const KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "default";

export function CalculatorScreen(): ReactNode {
  const t = useStrings(calculatorStrings);
  const [mode, setMode] = useState<Mode>("led");
  const [typed, setTyped] = useState<Record<Mode, Typed>>(MODES);
  const { answer, errors, problem } = calculate(mode, typed[mode], useLanguage());
  const phone = useFormFactor() === "phone";
  const column = phone ? "w-full" : "flex-1";
  const modes = (Object.keys(MODES) as Mode[]).map((value) => ({
    value,
    label: t(`modes.${value}.name`),
  }));
  return (
    <Screen title={t("title")} back="/tools">
      <Segmented label={t("mode")} options={modes} value={mode} onChange={setMode} />
      <View className={`items-start gap-4 ${phone ? "flex-col" : "flex-row"}`}>
        <View className={column}>
          <Card>
            <Diagram mode={mode} />
            {fieldsOf(mode).map((field) => (
              <Field
                key={field}
                label={t(`fields.${field}`)}
                value={typed[mode][field]}
                error={errors[field]}
                keyboardType={KEYBOARD}
                maxLength={24}
                selectTextOnFocus
                onChangeText={(text) =>
                  setTyped((all) => ({ ...all, [mode]: { ...all[mode], [field]: text } }))
                }
              />
            ))}
          </Card>
        </View>
        <View className={`gap-4 ${column}`}>
          {answer ? (
            <AnswerCard answer={answer} />
          ) : (
            <Card>
              <Text variant="strong" role="status">
                {problem ?? t("waiting")}
              </Text>
            </Card>
          )}
          <Text tone="muted">{t(`modes.${mode}.about`)}</Text>
        </View>
      </View>
    </Screen>
  );
}
