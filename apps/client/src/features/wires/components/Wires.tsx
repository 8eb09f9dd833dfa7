import type { Wire } from "@uno/circuit/model";
import { junctionsOf } from "@uno/routing/junctions";
import { type ReactNode, useMemo } from "react";
import { G } from "react-native-svg";
import { WireLine } from "@/features/wires/components/WireLine";
import { WIRE_PALETTE, type WireColour } from "@/features/wires/palette";
import { dotsAt } from "@/features/wires/svgPaths";
import { useTheme } from "@/lib/theme/useTheme";

const JUNCTION_RADIUS = 4.2;

interface Props {
  wires: Wire[];
  colours: Map<string, WireColour>;
  faultyId?: string;
  /** Only the workbench's wires carry testIDs, since a preview may repeat their ids. */
  withTestIds?: boolean;
}

/** Newer wires pass over older ones, and a dot marks where joined wires branch. */
export function Wires({ wires, colours, faultyId, withTestIds }: Props): ReactNode {
  const { level } = useTheme();
  const lines = useMemo(() => {
    const ordered = [
      ...wires.filter(({ id }) => id !== faultyId),
      ...wires.filter(({ id }) => id === faultyId),
    ];
    const junctions = junctionsOf(ordered.map(({ path }) => path));
    return ordered.map((wire, i) => ({ wire, junctions: dotsAt(junctions[i], JUNCTION_RADIUS) }));
  }, [wires, faultyId]);
  const faulty = { core: level.high, edge: level.high, stripe: level.contrast };
  return (
    <G>
      {lines.map(({ wire: { id, path }, junctions }) => (
        <WireLine
          key={id}
          path={path}
          junctions={junctions}
          testID={withTestIds ? `wire:${id}` : undefined}
          {...(id === faultyId ? faulty : WIRE_PALETTE[colours.get(id) ?? "green"])}
        />
      ))}
    </G>
  );
}
