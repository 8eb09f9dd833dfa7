import type { ComponentEntry } from "@uno/content/components/entry";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { InfoCard } from "@/features/catalogue/components/InfoCard";
import { editStarter, useStarterEdits } from "@/features/catalogue/stores/starterEdits";
import { catalogueStrings } from "@/features/catalogue/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

export function StarterCode({ entry }: { entry: ComponentEntry }) {
  const t = useStrings(catalogueStrings);
  const original = entry.starterCode[useLanguage()];
  const code = useStarterEdits((edits) => edits[entry.id]) ?? original;
  return (
    <InfoCard title={t("starterCode")}>
      <Field
        label={t("starterCode")}
        hideLabel
        multiline
        numberOfLines={16}
        value={code}
        onChangeText={(text) => editStarter(entry.id, text)}
      />
      {code !== original && (
        <Button
          label={t("restoreCode")}
          className="self-start"
          onPress={() => editStarter(entry.id, undefined)}
        />
      )}
    </InfoCard>
  );
}
