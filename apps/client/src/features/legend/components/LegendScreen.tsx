import type { LegendEntry } from "@uno/content/legend/entry";
import { searchLegend } from "@uno/content/legend/legend";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactNode, useMemo, useState } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { EntryDetail } from "@/features/legend/components/EntryDetail";
import { legendStrings } from "@/features/legend/strings";
import { toolsStrings } from "@/features/tools/strings";
import { useFormFactor } from "@/lib/useFormFactor";
import { useLanguage, useStrings } from "@/lib/useStrings";

interface ResultsProps {
  results: LegendEntry[];
  shown: LegendEntry;
  onChoose(id: string): void;
}

/** A column beside the picture, or on a phone a row above it. */
function Results({ results, shown, onChoose }: ResultsProps): ReactNode {
  const language = useLanguage();
  const phone = useFormFactor() === "phone";
  return (
    <View className={phone ? "pb-2" : "w-52"}>
      <ScrollView horizontal={phone} keyboardShouldPersistTaps="handled">
        <View className={`gap-2 pl-4 ${phone ? "flex-row pr-4" : "pb-4"}`}>
          {results.map(({ id, name }) => (
            <Button
              key={id}
              testID={`legend-item:${id}`}
              label={name[language]}
              aria-current={id === shown.id}
              look={id === shown.id ? "selected" : "secondary"}
              onPress={() => onChoose(id)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/** The best match shows at once, so a search needs no further tap. */
export function LegendScreen(): ReactNode {
  const t = useStrings(legendStrings);
  const tools = useStrings(toolsStrings);
  const phone = useFormFactor() === "phone";
  const [query, setQuery] = useState("");
  const [chosenId, setChosenId] = useState<string>();
  const results = useMemo(() => searchLegend(query), [query]);
  const shown: LegendEntry | undefined = results.find(({ id }) => id === chosenId) ?? results[0];
  const search = (text: string): void => {
    setQuery(text);
    setChosenId(undefined);
  };
  const choose = (id: string): void => {
    Keyboard.dismiss();
    setChosenId(id);
  };
  return (
    <Screen title={tools("legend.title")} back="/tools" fixed>
      <View className="px-4 py-3">
        <SearchField label={t("search")} value={query} onChange={search} />
      </View>
      {shown ? (
        <View className={`flex-1 ${phone ? "flex-col" : "flex-row"}`}>
          <Results key={query} results={results} shown={shown} onChoose={choose} />
          <ScrollView className="flex-1" keyboardShouldPersistTaps="handled" tabIndex={0}>
            <View className="px-4 pb-4">
              <EntryDetail entry={shown} />
            </View>
          </ScrollView>
        </View>
      ) : (
        <EmptyState icon={MagnifyingGlassIcon} title={t("nothing.title")} text={t("nothing.text")}>
          <Button label={t("nothing.action")} onPress={() => search("")} />
        </EmptyState>
      )}
    </Screen>
  );
}
