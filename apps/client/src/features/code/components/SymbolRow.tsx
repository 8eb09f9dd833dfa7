import { ArrowLineRightIcon } from "phosphor-react-native/src/icons/ArrowLineRight";
import { memo, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { Button } from "@/components/Button";
import { KeepsFocus } from "@/features/code/components/KeepsFocus";
import type { EditingActions } from "@/features/code/hooks/useEditing";
import { codeStrings } from "@/features/code/strings";
import { useStrings } from "@/lib/useStrings";

/** The ones that a sketch needs most come first. */
const SYMBOLS = `; ( ) { } = , " . < > + - * / ! [ ] && || _ ' % # :`.split(" ");

/** The symbols of C, which a touch keyboard hides two layers deep. */
export const SymbolRow = memo(function SymbolRow({
  actions,
}: {
  actions: EditingActions;
}): ReactNode {
  const t = useStrings(codeStrings);
  return (
    <KeepsFocus className="border-gray-6 bg-gray-2 border-t">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-0.5 p-1"
      >
        {SYMBOLS.map((symbol) => (
          <Button
            key={symbol}
            label={t("type", { symbol })}
            caption={symbol}
            onPress={() => actions.type(symbol)}
          />
        ))}
        <Button
          label={t("indent")}
          icon={ArrowLineRightIcon}
          layout="icon"
          onPress={() => actions.shift("right")}
        />
      </ScrollView>
    </KeepsFocus>
  );
});
