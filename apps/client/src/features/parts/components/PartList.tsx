import type { Category } from "@uno/content/components/catalogue";
import { searchComponents } from "@uno/content/components/search";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactNode, useDeferredValue, useMemo, useRef, useState } from "react";
import { Platform, ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { SearchField } from "@/components/SearchField";
import { CategoryChips } from "@/features/parts/components/CategoryChips";
import { PartTile } from "@/features/parts/components/PartTile";
import { partStrings } from "@/features/parts/strings";
import { useIsSideways } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";
import { useWidth } from "@/lib/useWidth";

const GAP = 8;
/** Holds a word of 16 letters. */
const MIN_TILE_WIDTH = 140;
/** With its gap, no tile is lower. */
const MIN_ROW_HEIGHT = 132;
/** At least so much of the window's height lies above the grid. */
const ABOVE_GRID = 110;

/** A browser would also dismiss it when a search scrolls the list back to the top. */
const DISMISS_KEYBOARD = Platform.OS === "web" ? "none" : "on-drag";

const columnsIn = (width: number): number =>
  Math.max(2, Math.floor((width + GAP) / (MIN_TILE_WIDTH + GAP)));

/** A browser rounds the width that it reports, so a pixel is kept spare. */
const tileWidthIn = (width: number): number =>
  Math.floor((width - 1 + GAP) / columnsIn(width)) - GAP;

interface Props {
  /** Keep its identity, or every tile is drawn again. */
  onPick: (defId: string) => void;
  /** Puts something around each tile, such as a drag gesture. */
  wrap?: (defId: string, tile: ReactNode) => ReactNode;
  /** The defId of a part to leave out. */
  without?: string;
  /** The defIds of parts that head the list, except in a search. Keep its identity. */
  first?: readonly string[];
  tileTestId?: (defId: string) => string;
}

/** The searchable grid of parts, for the Catalogue and the workbench's picker. It fills its parent. */
export function PartList({
  onPick,
  wrap = (_, tile) => tile,
  without,
  first,
  tileTestId,
}: Props): ReactNode {
  const t = useStrings(partStrings);
  const [width, onLayout] = useWidth();
  const scroller = useRef<ScrollView>(null);
  // A search looks everywhere, so each of the two clears the other.
  const [{ query, category }, setFilter] = useState({
    query: "",
    category: null as Category | null,
  });
  const filterBy = (query: string, category: Category | null) => {
    setFilter({ query, category });
    scroller.current?.scrollTo({ y: 0, animated: false });
  };
  const found = useMemo(() => {
    const entries = (category?.entries ?? searchComponents(query)).filter(
      ({ id }) => id !== without,
    );
    if (!first || query) return entries;
    return [
      ...entries.filter(({ id }) => first.includes(id)),
      ...entries.filter(({ id }) => !first.includes(id)),
    ];
  }, [query, category, without, first]);
  // The tiles in view are drawn at once. The rest follow without holding up a tap.
  const rowsInView = Math.ceil((useWindowDimensions().height - ABOVE_GRID) / MIN_ROW_HEIGHT);
  const shown =
    useDeferredValue(width > 0 ? found : null) ?? found.slice(0, rowsInView * columnsIn(width));
  // Where height is scarce, they scroll away with the tiles.
  const isSideways = useIsSideways();
  const chips = <CategoryChips chosen={category} onChoose={(chosen) => filterBy("", chosen)} />;

  return (
    <View className="flex-1">
      <View className="px-4 pt-3 pb-2">
        <SearchField label={t("search")} value={query} onChange={(text) => filterBy(text, null)} />
      </View>
      {!isSideways && chips}
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_KEYBOARD}
      >
        {isSideways && chips}
        <View className="mx-4 mb-4 flex-row flex-wrap" style={{ gap: GAP }} onLayout={onLayout}>
          {width > 0 &&
            shown.map((entry) => (
              <View key={entry.id} className="flex-row">
                {wrap(
                  entry.id,
                  <PartTile
                    entry={entry}
                    width={tileWidthIn(width)}
                    testID={tileTestId?.(entry.id)}
                    onPick={onPick}
                  />,
                )}
              </View>
            ))}
        </View>
        {shown.length === 0 && (
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t("nothing.title")}
            text={t("nothing.text")}
          >
            <Button label={t("nothing.action")} onPress={() => filterBy("", null)} />
          </EmptyState>
        )}
      </ScrollView>
    </View>
  );
}
