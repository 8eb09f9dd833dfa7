import { partName } from "@uno/content/components/catalogue";
import type { Language, Strings, Translate } from "@uno/content/language";

/** Messages name a part by its defId, in the value `part`. This puts its name there. */
export function withPartNames<T>(strings: Strings<T>): Strings<T> {
  const translator =
    (language: Language): Translate<T> =>
    (key, values) =>
      strings(language)(key, { ...values, part: partName(String(values?.part ?? ""), language) });
  return Object.assign(translator, { tables: strings.tables });
}
