import { BOARD_UID, uidOf } from "@uno/circuit/model";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import { Tag } from "@/features/canvas/components/Tag";
import { useView } from "@/features/canvas/stores/cameraStore";
import { namedPins, useCanvas, useShownCircuit } from "@/features/canvas/stores/canvasStore";
import { findPin, type ScenePin } from "@/features/geometry/scene";
import { pinTitle } from "@/features/markers/pinTitle";
import { useLanguage } from "@/lib/useStrings";

/** In pixels: two pins closer than this would have their names on top of each other. */
const TAG_ROOM = { x: 110, y: 34 };
const LIFT = 6;
/** Clear of the finger. */
const FINGER_LIFT = 36;

export function PinTags(): ReactNode {
  const circuit = useShownCircuit();
  const language = useLanguage();
  const scale = useView(({ rested }) => rested.scale);
  const aimedAt = useCanvas(({ touched, pending }) => touched ?? pending?.toPin);
  const pins = useCanvas(useShallow(namedPins)).flatMap((ref) => findPin(circuit, ref) ?? []);
  const carried = useCanvas(({ drag }) => drag?.uids);
  const advised = useCanvas(({ highlights }) => highlights.assistant);
  // Above the lower end of an advised wire, a name would hide the way to the upper end. But below
  // the top leg of a small part, it would hide the part.
  const topsAPart = ({ ref, exit }: ScenePin): boolean => exit === "up" && uidOf(ref) !== BOARD_UID;
  const hangsBelow = (pin: ScenePin): boolean =>
    pin.exit === "down" ||
    (advised.includes(pin.ref) &&
      !topsAPart(pin) &&
      pins.some(({ ref, y }) => advised.includes(ref) && (pin.y - y) * scale > TAG_ROOM.y));
  const collide = (a: ScenePin, b: ScenePin): boolean =>
    hangsBelow(a) === hangsBelow(b) &&
    Math.abs(a.x - b.x) * scale < TAG_ROOM.x &&
    Math.abs(a.y - b.y) * scale < TAG_ROOM.y;
  return pins
    .filter(({ ref }) => !carried?.includes(uidOf(ref)))
    .filter((pin, index) => !pins.slice(0, index).some((earlier) => collide(earlier, pin)))
    .map((pin) => (
      <Tag
        key={pin.ref}
        at={pin}
        lift={pin.ref === aimedAt ? FINGER_LIFT : hangsBelow(pin) ? -LIFT : LIFT}
      >
        {pinTitle(circuit, pin.ref, language)}
      </Tag>
    ));
}
