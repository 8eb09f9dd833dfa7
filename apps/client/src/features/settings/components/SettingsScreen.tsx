import type { Language } from "@uno/content/language";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Screen } from "@/components/Screen";
import { Segmented } from "@/components/Segmented";
import { Text } from "@/components/Text";
import { resetAllProgress } from "@/features/progress/stores/progressStore";
import { TutorialSwitch } from "@/features/settings/components/TutorialSwitch";
import { settingsStrings } from "@/features/settings/strings";
import { notify } from "@/lib/notify";
import { PHOTOS } from "@/lib/photos/photos";
import { changeSettings } from "@/lib/settings/settingsStore";
import { useLanguage, useStrings } from "@/lib/useStrings";

// Each language is named in itself, so that anyone can find theirs.
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: "en", label: "English" },
  { value: "de", label: "Deutsch" },
];

function ProgressCard(): ReactNode {
  const t = useStrings(settingsStrings);
  const [asking, setAsking] = useState(false);
  return (
    <Card title={t("progress.title")}>
      <Text tone="muted">{t("progress.text")}</Text>
      <Button
        label={t("progress.reset")}
        look="danger"
        className="self-start"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t("progress.question")}
          text={t("progress.text")}
          confirmLabel={t("progress.confirm")}
          onConfirm={() => resetAllProgress().then(() => notify({ text: t("progress.done") }))}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

function CreditsCard(): ReactNode {
  const t = useStrings(settingsStrings);
  const photos = (["board", "breadboard"] as const).filter((name) => PHOTOS[name].source !== null);
  return (
    <Card title={t("credits.title")}>
      <Text>{t("credits.privacy")}</Text>
      {photos.map((name) => (
        <Text key={name} tone="muted">
          {t(`credits.${name}`, { credit: PHOTOS[name].credit })}
        </Text>
      ))}
      <Text tone="muted">{t("credits.design")}</Text>
      <Text tone="muted">{t("credits.trademark")}</Text>
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <Screen title={t("title")} back="/tools">
      <Card title={t("language")}>
        <Segmented
          label={t("language")}
          options={LANGUAGE_OPTIONS}
          value={useLanguage()}
          onChange={(language) => changeSettings({ language })}
        />
      </Card>
      <TutorialSwitch />
      <ProgressCard />
      <CreditsCard />
    </Screen>
  );
}
