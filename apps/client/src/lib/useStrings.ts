import type { Language, Strings, Translate } from "@uno/content/language";
import { currentSettings, useSettings } from "@/lib/settings/settingsStore";

export const useLanguage = (): Language => useSettings((settings) => settings.language);

export const useStrings = <T>(strings: Strings<T>): Translate<T> => strings(useLanguage());

/** For words that are needed outside a component, such as a notice. */
export const stringsNow = <T>(strings: Strings<T>): Translate<T> =>
  strings(currentSettings().language);
