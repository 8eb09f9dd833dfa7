import { useMemo } from "react";
import { PixelRatio, Platform, type TextStyle, useWindowDimensions } from "react-native";
import { TYPEFACE } from "@/lib/theme/fonts";
import { useIsSmall } from "@/lib/useFormFactor";

/** Room between the code and the edges of its field. */
export const PADDING = 8;
/** JetBrains Mono's advance, in ems. */
const ADVANCE = 0.6;

/** Safari on a touch screen zooms the whole page for a field under 16 px. */
const zoomsSmallFields = () =>
  Platform.OS === "web" && CSS.supports("-webkit-touch-callout", "none");

/** Android rounds each line of text up to whole pixels, so it would drift away from its number. */
function linesOf(wanted: number): { lineHeight: number; asked: number } {
  if (Platform.OS !== "android") return { lineHeight: wanted, asked: wanted };
  const lineHeight = PixelRatio.roundToNearestPixel(wanted);
  // A little less, so that no rounding error makes it a pixel more.
  return { lineHeight, asked: lineHeight - 0.01 };
}

/** Every layer of the editor lines up by these. They already include the system's text size. */
export interface CodeMetrics {
  lineHeight: number;
  columnWidth: number;
  font: TextStyle;
  topOf(line: number): number;
  leftOf(column: number): number;
}

export function useCodeMetrics(): CodeMetrics {
  const { fontScale } = useWindowDimensions();
  const isPhone = useIsSmall();
  return useMemo(() => {
    const fontSize = Math.round((zoomsSmallFields() ? 16 : isPhone ? 14 : 15) * fontScale);
    const { lineHeight, asked } = linesOf(Math.round(26 * Math.max(1, fontScale)));
    const columnWidth = fontSize * ADVANCE;
    return {
      lineHeight,
      columnWidth,
      font: { ...TYPEFACE.regular, fontSize, lineHeight: asked },
      topOf: (line) => PADDING + (line - 1) * lineHeight,
      leftOf: (column) => PADDING + column * columnWidth,
    };
  }, [fontScale, isPhone]);
}
