import type { PinDef } from "@uno/circuit/shape";
import { ANALOG_MAX } from "@uno/circuit/uno";
import type { KnobView } from "@uno/simulator/parts/controls/knob";
import { memo, type ReactNode } from "react";
import { Path, Polyline } from "react-native-svg";
import { formatVolts, SWEEP } from "@/features/parts/dialFace";
import type { DialSignals, DrawingProps } from "@/features/parts/drawing";
import { Grip } from "@/features/parts/drawings/controls/Grip";
import { Label } from "@/features/parts/kit/Label";
import { Legs } from "@/features/parts/kit/Legs";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { MATERIAL } from "@/features/parts/kit/materials";
import { pointAround, pointList } from "@/features/parts/kit/paths";
import { Live } from "@/lib/live/Live";
import { type Changing, mapped } from "@/lib/live/signal";
import { useLanguage } from "@/lib/useStrings";

const CENTRE = 50;

const TRACK_RADIUS = 37;
const TRACK_STEPS = 45;
const AMBER = "#f5a91f";

const degreesAt = (share: number): number => (share - 0.5) * SWEEP;

const pointAt = (share: number, radius: number): string =>
  pointList([pointAround({ x: CENTRE, y: CENTRE }, degreesAt(share), radius)]);

const TRACK_POINTS = Array.from({ length: TRACK_STEPS + 1 }, (_, step) =>
  pointAt(step / TRACK_STEPS, TRACK_RADIUS),
);
const TRACK_UP_TO = TRACK_POINTS.map((_, step) => TRACK_POINTS.slice(0, step + 1).join(" "));

const arcTo = (share: number): { points: string } => ({
  points: `${TRACK_UP_TO[Math.floor(share * TRACK_STEPS)]} ${pointAt(share, TRACK_RADIUS)}`,
});

const TICKS = Array.from(
  { length: 11 },
  (_, tick) => `M${pointAt(tick / 10, 42)}L${pointAt(tick / 10, 45)}`,
).join("");
const TRACK = { fill: "none", strokeWidth: 4.5, strokeLinecap: "round" } as const;

const Base = memo(function Base({ pins }: { pins: PinDef[] }) {
  return (
    <>
      <Legs pins={pins} width={3} />
      <ModuleBoard y={1} width={100} height={112} colour="black" />
      <Path d={TICKS} stroke={MATERIAL.metal} strokeWidth={1} />
      <Polyline {...arcTo(1)} stroke={MATERIAL.plasticLight} {...TRACK} />
      {pins.map((pin) => (
        <Label key={pin.id} x={pin.x} y={106} size={7.5}>
          {pin.label}
        </Label>
      ))}
    </>
  );
});

const Dial = memo(function Dial({ value }: { value: Changing<number> }): ReactNode {
  const share = mapped(value, (reading) => reading / ANALOG_MAX);
  return (
    <>
      <Live as={Polyline} value={share} draw={arcTo} stroke={AMBER} {...TRACK} />
      <Grip x={CENTRE} y={CENTRE} radius={32} degrees={mapped(share, degreesAt)} />
    </>
  );
});

/** The cap shows the position, and the line below it the wiper's voltage while the board runs. */
export function Knob({ shape, props, view, dial }: DrawingProps<KnobView>) {
  const language = useLanguage();
  const value = view?.value ?? props.knobValue ?? 0;
  const text = (write: Parameters<DialSignals["text"]>[0]): Changing<string> =>
    dial?.text(write) ?? write(value, view?.volts ?? null);
  return (
    <>
      <Base pins={shape.pins} />
      <Dial value={dial?.position ?? value} />
      <Label x={CENTRE} y={CENTRE} size={11}>
        {text((reading) => `${reading}`)}
      </Label>
      <Label x={CENTRE} y={92} size={9} colour={AMBER}>
        {text((_, volts) => (volts === null ? "" : formatVolts(volts, language)))}
      </Label>
      <Label x={CENTRE} y={92} size={9} colour={MATERIAL.metal}>
        {text((_, volts) => (volts === null ? "10 kΩ" : ""))}
      </Label>
    </>
  );
}
