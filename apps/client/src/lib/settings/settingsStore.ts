import { LANGUAGES } from "@uno/content/language";
import { getLocales } from "expo-localization";
import { useStore } from "zustand";
import { type Settings, settingsSchema } from "@/lib/settings/settingsRecord";
import { archive } from "@/lib/storage/deviceArchive";
import { createRecordTable, type TableState } from "@/lib/storage/recordTable";

const [deviceLanguage = "en"] = getLocales().flatMap(({ languageCode }) =>
  LANGUAGES.filter((language) => language === languageCode),
);
const DEFAULTS: Settings = { language: deviceLanguage, tutorialOn: true };

export const settingsTable = createRecordTable(archive, {
  prefix: "settings",
  isSingle: true,
  schema: settingsSchema,
  initial: () => DEFAULTS,
});

const settingsIn = ({ records }: TableState<Settings>): Settings => records[""] ?? DEFAULTS;

export const currentSettings = (): Settings => settingsIn(settingsTable.getState());

export const useSettings = <T>(select: (settings: Settings) => T): T =>
  useStore(settingsTable, (state) => select(settingsIn(state)));

export function changeSettings(change: Partial<Settings>): void {
  settingsTable.update("", (settings) => ({ ...settings, ...change }));
  archive.saveNow();
}
