import type { Wire } from "@uno/circuit/model";
import { memo, type ReactNode, useMemo } from "react";
import { G, Path } from "react-native-svg";
import { outlinesOf, type WireOutline } from "@/features/wires/outlines";
import { type Insulation, WIRE_PALETTE, type WireColour } from "@/features/wires/palette";
import { strokesOf } from "@/features/wires/strokes";
import { useTheme } from "@/lib/theme/useTheme";

interface LineProps extends WireOutline, Insulation {
  /** The colour of dashes along it, so that a fault shows by more than its colour. */
  stripe?: string;
  testID?: string;
}

const WireLine = memo(function WireLine(wire: LineProps): ReactNode {
  const { line, stripe } = wire;
  return (
    <>
      {strokesOf(wire, wire.testID).map(({ key, along, paint }) => (
        <Path key={key} d={wire[along]} {...paint} />
      ))}
      {stripe && (
        <Path d={line} fill="none" stroke={stripe} strokeWidth={1.2} strokeDasharray="3 5" />
      )}
    </>
  );
});

interface Props {
  wires: Wire[];
  colours: Map<string, WireColour>;
  faultyId?: string;
  /** Only the workbench's wires carry testIDs, since a preview may repeat their ids. */
  withTestIds?: boolean;
}

/** Newer wires pass over older ones, and a faulty one over all. */
export function Wires({ wires, colours, faultyId, withTestIds }: Props): ReactNode {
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
          testID={withTestIds ? `wire:${id}` : undefined}
          {...(id === faultyId ? faulty : WIRE_PALETTE[colours.get(id) ?? "green"])}
        />
      ))}
    </G>
  );
}
