import type { Wire } from "@uno/circuit/model";
import { memo, type ReactNode, useMemo } from "react";
import { G, Path } from "react-native-svg";
import { outlinesOf, type WireOutline } from "@/features/wires/outlines";
import { type Insulation, WIRE_PALETTE, type WireColour } from "@/features/wires/palette";
import { strokesOf } from "@/features/wires/strokes";
import { Live } from "@/lib/live/Live";
import type { Signal } from "@/lib/live/signal";
import { useTheme } from "@/lib/theme/useTheme";

interface Props {
  wires: Wire[];
  colours: Map<string, WireColour>;
  faultyId?: string;
  /** The ids of wires that a drag draws for now. Only the workbench has it. */
  lifted?: Signal<readonly string[] | undefined>;
}

interface LineProps extends WireOutline, Insulation, Pick<Props, "lifted"> {
  id: string;
  /** The colour of dashes along it, so that a fault shows by more than its colour. */
  stripe?: string;
}

const WireLine = memo(function WireLine(wire: LineProps): ReactNode {
  const { id, line, dots, stripe, lifted } = wire;
  const strokes = strokesOf(wire);
  const shows = lifted ? { ...lifted, get: () => (lifted.get()?.includes(id) ? 0 : 1) } : 1;
  return (
    <Live as={G} value={shows} draw={(opacity) => ({ opacity })}>
      <Path d={line} {...strokes.edge} />
      <Path d={dots} {...strokes.dots} />
      {/* A preview may repeat the workbench's ids. */}
      <Path d={line} {...strokes.core} testID={lifted && `wire:${id}`} />
      {stripe && (
        <Path d={line} fill="none" stroke={stripe} strokeWidth={1.2} strokeDasharray="3 5" />
      )}
    </Live>
  );
});

/** Newer wires pass over older ones, and a faulty one over all. */
export function Wires({ wires, colours, faultyId, lifted }: Props): ReactNode {
  const { level } = useTheme();
  const outlines = useMemo(
    () =>
      outlinesOf([
        ...wires.filter(({ id }) => id !== faultyId),
        ...wires.filter(({ id }) => id === faultyId),
      ]),
    [wires, faultyId],
  );
  const faulty = { core: level.high, edge: level.high, stripe: level.contrast };
  return (
    <G>
      {[...outlines].map(([id, outline]) => (
        <WireLine
          key={id}
          {...outline}
          id={id}
          lifted={lifted}
          {...(id === faultyId ? faulty : WIRE_PALETTE[colours.get(id) ?? "green"])}
        />
      ))}
    </G>
  );
}
