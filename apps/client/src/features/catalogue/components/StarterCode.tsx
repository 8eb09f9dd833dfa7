import type { ComponentEntry } from "@uno/content/components/entry";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { InfoCard } from "@/features/catalogue/components/InfoCard";
import { editStarter, starterEdits } from "@/features/catalogue/stores/starterEdits";
import { catalogueStrings } from "@/features/catalogue/strings";
import { CodeEditor } from "@/features/code/components/CodeEditor";
import { useLanguage, useStrings } from "@/lib/useStrings";

export function StarterCode({ entry }: { entry: ComponentEntry }) {
  const t = useStrings(catalogueStrings);
  const language = useLanguage();
  const original = entry.starterCode[language];
  const code = useStore(starterEdits, ({ records }) => records[entry.id]?.code) ?? original;
  return (
    <InfoCard title={t("starterCode")}>
      <Text>
        <Text variant="strong">{t("tryIt")}</Text> {entry.tryIt[language]}
      </Text>
      <CodeEditor code={code} onChange={(text) => editStarter(entry.id, text)} maxLines={60} />
      {code !== original && (
        <Button
          label={t("restoreCode")}
          className="self-start"
          onPress={() => editStarter(entry.id, null)}
        />
      )}
    </InfoCard>
  );
}
