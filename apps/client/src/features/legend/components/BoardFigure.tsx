import { board } from "@uno/simulator/parts/basics/board";
import { Image } from "expo-image";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { CornersOutIcon } from "phosphor-react-native/src/icons/CornersOut";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { centreOf, grow } from "@/features/geometry/rect";
import {
  excerptAround,
  type Figure,
  type FigureKind,
  FRAME_RATIO,
  markOf,
  WHOLE_BOARD,
} from "@/features/legend/figures";
import { legendStrings } from "@/features/legend/strings";
import { Picture } from "@/features/parts/components/Picture";
import { Board } from "@/features/parts/drawings/basics/Board";
import { PHOTOS } from "@/lib/photos/photos";
import { commonStrings } from "@/lib/strings";
import { useTheme } from "@/lib/theme/useTheme";
import { useStrings } from "@/lib/useStrings";
import { useWidth } from "@/lib/useWidth";

const { source, credit } = PHOTOS.board;

function Backdrop({ kind, view, width }: Figure): ReactNode {
  const t = useStrings(legendStrings);
  if (kind === "drawing") {
    return (
      <Picture width={width} height={width / FRAME_RATIO} bounds={view} margin={0}>
        <Board shape={board.shape} props={{}} view={undefined} />
      </Picture>
    );
  }
  const size = width / view.width;
  return (
    <Image
      source={source}
      accessibilityLabel={t("picture.photo")}
      contentFit="fill"
      style={{
        position: "absolute",
        left: -view.x * size,
        top: -view.y * size,
        width: size,
        height: size,
      }}
    />
  );
}

function Marks({ figure, spots }: { figure: Figure; spots: string[] }): ReactNode {
  const { accent } = useTheme();
  return (
    <View className="absolute inset-0" pointerEvents="none">
      <Svg width={figure.width} height={figure.width / FRAME_RATIO} aria-hidden>
        {spots.map((spot) => {
          const mark = markOf(figure, spot);
          const { x, y } = centreOf(mark);
          const outline = { ...grow(mark, 1), rx: 4, fill: "none" };
          return (
            <G key={spot} transform={`rotate(${mark.turn} ${x} ${y})`}>
              <Rect {...outline} stroke={accent.contrast} strokeWidth={6} />
              <Rect {...outline} testID={`mark:${spot}`} stroke={accent[9]} strokeWidth={3.5} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

interface Props {
  /** The pins and parts that get a rectangle. */
  marked: string[];
  /** What it shows at first, where the build has the photo. */
  first?: FigureKind;
  /** Starts close to the marks, and offers the whole board. */
  zooms?: boolean;
  maxHeight?: number;
  /** Lies over the picture. */
  overlay?: (figure: Figure) => ReactNode;
}

/** The photo of the board with its credit, or our drawing of it. One tap changes between them. */
export function BoardFigure({
  marked,
  first = "photo",
  zooms,
  maxHeight,
  overlay,
}: Props): ReactNode {
  const t = useStrings(legendStrings);
  const common = useStrings(commonStrings);
  const [kind, setKind] = useState(source ? first : "drawing");
  const [isWhole, setWhole] = useState(!zooms);
  const [width, onLayout] = useWidth();
  const figure = { kind, width, view: isWhole ? WHOLE_BOARD[kind] : excerptAround(kind, marked) };
  const other = kind === "photo" ? "drawing" : "photo";
  return (
    <View
      className="w-full gap-2 self-center"
      style={{ maxWidth: maxHeight && maxHeight * FRAME_RATIO }}
    >
      <View
        role="group"
        aria-label={t(`picture.${kind}`)}
        onLayout={onLayout}
        className={`overflow-hidden rounded-lg ${kind === "photo" ? "bg-white" : "bg-gray-3"}`}
        style={{ aspectRatio: FRAME_RATIO }}
      >
        {width > 0 && (
          <>
            <Backdrop {...figure} />
            {overlay?.(figure)}
            <Marks figure={figure} spots={marked} />
          </>
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {kind === "photo" ? common("photoCredit", { credit }) : t("drawingNote")}
        </Text>
        {zooms && (
          <Button
            role="switch"
            aria-checked={isWhole}
            label={t("wholeBoard")}
            icon={CornersOutIcon}
            layout="stacked"
            look={isWhole ? "selected" : "secondary"}
            onPress={() => setWhole(!isWhole)}
          />
        )}
        {source !== null && (
          <Button
            label={t(`show.${other}`)}
            icon={other === "photo" ? CameraIcon : PencilSimpleIcon}
            layout={zooms ? "stacked" : "row"}
            onPress={() => setKind(other)}
          />
        )}
      </View>
    </View>
  );
}
