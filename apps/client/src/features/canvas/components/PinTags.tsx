import { BOARD_UID, uidOf } from "@uno/circuit/model";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Tag } from "@/features/canvas/components/Tag";
import { toScreen } from "@/features/canvas/geometry/camera";
import { clearOfPins } from "@/features/canvas/geometry/tags";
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
/** In pixels: a tag's letters are all as wide. */
const TAG_WIDTH = { letter: 9, padding: 16 };

export function PinTags(): ReactNode {
  const circuit = useShownCircuit();
  const language = useLanguage();
  const camera = useView(({ rested }) => rested);
  const { scale } = camera;
  const view = useView(({ size }) => size);
  const { fontScale } = useWindowDimensions();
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
  const named = pins
    .filter(({ ref }) => !carried?.includes(uidOf(ref)))
    .filter((pin, index) => !pins.slice(0, index).some((earlier) => collide(earlier, pin)));
  const titles = named.map(({ ref }) => pinTitle(circuit, ref, language));
  const wishes = named.map((pin, index) => ({
    spot: toScreen(camera, pin),
    width: titles[index].length * TAG_WIDTH.letter * fontScale + TAG_WIDTH.padding,
    lift: pin.ref === aimedAt ? FINGER_LIFT : hangsBelow(pin) ? -LIFT : LIFT,
    shift: 0,
  }));
  return clearOfPins(wishes, scale, view).map(({ lift, shift }, index) => (
    <Tag key={named[index].ref} at={named[index]} lift={lift} shift={shift}>
      {titles[index]}
    </Tag>
  ));
}
