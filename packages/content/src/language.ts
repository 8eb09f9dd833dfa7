import { createInstance } from "i18next";

export const LANGUAGES = ["en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The same content in each language. */
export type Localised<T = string> = Record<Language, T>;

/** "4.7" as the language writes it. */
export const withDecimalMark = (digits: string, language: Language): string =>
  language === "de" ? digits.replace(".", ",") : digits;

type Table = { [key: string]: string | Table };
type Values = Record<string, string | number>;

/** "run" or "reset.title"; a plural pair "parts_one" and "parts_other" is asked for as "parts". */
type KeyOf<T> = {
  [K in keyof T & string]: T[K] extends string
    ? K extends `${infer Stem}_${"one" | "other"}`
      ? Stem
      : K
    : `${K}.${KeyOf<T[K]>}`;
}[keyof T & string];

export type Translate<T> = (key: KeyOf<T>, values?: Values) => string;

/** One feature's words. Call it with a language to translate. */
export type Strings<T> = ((language: Language) => Translate<T>) & { tables: Localised<T> };

const i18n = createInstance({
  lng: "en",
  fallbackLng: false,
  initAsync: false,
  resources: {},
  // Text is only ever shown as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});
i18n.init();

/** Registers a feature's words with i18next. German must have exactly the English keys. */
export function defineStrings<T extends Table>(
  namespace: string,
  tables: { en: T; de: NoInfer<T> },
): Strings<T> {
  const translatorFor = (lng: Language): Translate<T> => {
    i18n.addResourceBundle(lng, namespace, tables[lng]);
    return (key, values) =>
      i18n.t(key as string, {
        lng,
        ns: namespace,
        replace: values,
        count: values?.count as number | undefined,
      });
  };
  const translators = { en: translatorFor("en"), de: translatorFor("de") };
  return Object.assign((language: Language) => translators[language], { tables });
}
