import type { Circuit } from "@uno/circuit/model";
import { type ReactNode, useMemo } from "react";
import { G, Path } from "react-native-svg";
import { useCanvas } from "@/features/canvas/stores/canvasStore";
import { dotsPath, linePath } from "@/features/parts/kit/paths";
import { layoutOf } from "@/features/wires/layout";
import { netAround } from "@/features/wires/netAround";
import { STROKE } from "@/features/wires/strokes";
import { useTheme } from "@/lib/theme/useTheme";

const GLOW_WIDTH = 11;

/** Lights up all that is joined to the selected wire or pin, or to a pending wire's first pin. */
export function NetGlow({ circuit }: { circuit: Circuit }): ReactNode {
  const { accent, gray } = useTheme();
  const selection = useCanvas((state) => state.selection);
  const started = useCanvas(({ pending }) => pending?.from);
  const wire =
    selection?.kind === "wire" ? circuit.wires.find(({ id }) => id === selection.id) : undefined;
  const ref = started ?? (selection?.kind === "pin" ? selection.ref : wire?.fromPin);
  const glow = useMemo(() => {
    if (!ref) return undefined;
    const { wireIds, pins } = netAround(circuit, ref);
    const { endOf } = layoutOf(circuit);
    const wires = circuit.wires.filter(({ id }) => wireIds.has(id));
    return {
      lines: wires.map(({ path }) => linePath(path)).join(" "),
      dots: dotsPath(
        pins.flatMap((pin) => endOf(pin) ?? []),
        GLOW_WIDTH / 2,
      ),
    };
  }, [circuit, ref]);
  if (!glow) return null;
  return (
    <G testID="net-glow">
      {wire && (
        <Path d={linePath(wire.path)} {...STROKE} stroke={gray[12]} strokeWidth={GLOW_WIDTH + 2} />
      )}
      {wire && (
        <Path d={linePath(wire.path)} {...STROKE} stroke={gray[1]} strokeWidth={GLOW_WIDTH} />
      )}
      <G opacity={0.6}>
        {glow.lines !== "" && (
          <Path d={glow.lines} {...STROKE} stroke={accent[9]} strokeWidth={GLOW_WIDTH} />
        )}
        <Path d={glow.dots} fill={accent[9]} />
      </G>
    </G>
  );
}
