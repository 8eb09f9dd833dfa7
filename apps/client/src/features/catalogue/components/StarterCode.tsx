import type { ComponentEntry } from "@uno/content/components/entry";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { editStarter, starterEdits } from "@/features/catalogue/stores/starterEdits";
import { catalogueStrings } from "@/features/catalogue/strings";
import { CodeEditor } from "@/features/code/components/CodeEditor";
import { useLanguage, useStrings } from "@/lib/useStrings";

export function StarterCode({ entry }: { entry: ComponentEntry }): ReactNode {
  const t = useStrings(catalogueStrings);
  const language = useLanguage();
  const original = entry.starterCode[language];
  const code = useStore(starterEdits, ({ records }) => records[entry.id]?.code) ?? original;
  return (
    <Card title={t("starterCode")}>
      <Text>
        <Text variant="strong">{t("tryIt")}</Text> {entry.tryIt[language]}
      </Text>
      <CodeEditor
        code={code}
        onChange={(text) => editStarter(entry.id, text)}
        maxLines={60}
        testID="starter-code"
      />
      {code !== original && (
        <Button
          label={t("restoreCode")}
          className="self-start"
          onPress={() => editStarter(entry.id, null)}
        />
      )}
    </Card>
  );
}
