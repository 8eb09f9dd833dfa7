import { CATEGORIES, type Category } from "@uno/content/components/catalogue";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/Button";
import { partStrings } from "@/features/parts/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

interface Props {
  /** Null stands for all of them. */
  chosen: Category | null;
  onChoose: (category: Category | null) => void;
}

export function CategoryChips({ chosen, onChoose }: Props): ReactNode {
  const t = useStrings(partStrings);
  const language = useLanguage();
  return (
    <View>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label={t("categories")} className="flex-row gap-2 px-4 pb-2">
          {[null, ...CATEGORIES].map((category) => (
            <Button
              key={category?.id ?? "all"}
              role="radio"
              aria-checked={category === chosen}
              label={category?.name[language] ?? t("all")}
              look={category === chosen ? "selected" : "secondary"}
              onPress={() => onChoose(category)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
