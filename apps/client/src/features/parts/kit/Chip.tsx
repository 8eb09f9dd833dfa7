import type { Rect as Box, PartShape } from "@uno/circuit/shape";
import { Circle, Path } from "react-native-svg";
import { Label } from "@/features/parts/kit/Label";
import { Legs } from "@/features/parts/kit/Legs";
import { MATERIAL } from "@/features/parts/kit/materials";
import { Plastic } from "@/features/parts/kit/Plastic";
import { boxesPath, pointRow } from "@/features/parts/kit/paths";

const FOOT_PITCH = 3;

/** A flat chip soldered on a circuit board, with feet along its top and bottom. */
export function Chip({ label, ...box }: Box & { label?: string }) {
  const count = Math.floor(box.width / FOOT_PITCH);
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const feet = pointRow(
    { ...middle, x: middle.x - ((count - 1) * FOOT_PITCH) / 2 },
    count,
    FOOT_PITCH,
  );
  return (
    <>
      <Path d={boxesPath(feet, 1.4, box.height + 5)} fill={MATERIAL.metal} />
      <Plastic {...box} radius={1} />
      {label && (
        <Label
          {...middle}
          size={Math.min(6, (1.4 * box.width) / label.length)}
          colour={MATERIAL.metal}
        >
          {label}
        </Label>
      )}
    </>
  );
}

/** A whole chip with two rows of legs, on the top and bottom of its box. Pin 1 is bottom left. */
export function DipChip({ shape, label }: { shape: PartShape; label: string }) {
  const { width, height, pins } = shape;
  const left = Math.min(...pins.map((pin) => pin.x)) - 6;
  const length = width - 2 * left;
  return (
    <>
      <Legs pins={pins} length={7} width={3} />
      <Plastic x={left} y={5} width={length} height={height - 10} />
      <Path d={`M${left} ${height / 2 - 3}a3 3 0 0 1 0 6z`} fill={MATERIAL.plasticEdge} />
      <Circle cx={left + 6} cy={height - 8.5} r={1.3} fill={MATERIAL.metal} />
      <Label
        x={width / 2 + 1}
        y={height / 2}
        size={Math.min(8, (1.3 * length) / label.length)}
        colour={MATERIAL.metalLight}
      >
        {label}
      </Label>
    </>
  );
}
