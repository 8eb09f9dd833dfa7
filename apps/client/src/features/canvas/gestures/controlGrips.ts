import type { Rect } from "@uno/circuit/shape";
import { toCanvas, toScreen } from "@/features/canvas/geometry/camera";
import type { Hit } from "@/features/canvas/geometry/hitTest";
import type { Grip, Pointer } from "@/features/canvas/gestures/fingers";
import { camera } from "@/features/canvas/stores/cameraStore";
import { select } from "@/features/canvas/stores/canvasStore";
import { shareOf, valueAt } from "@/features/controls/dial";
import { grabDial } from "@/features/controls/dialDrag";
import {
  flip,
  hasRange,
  press,
  type RangeHandle,
  slideBy,
  slideTo,
} from "@/features/controls/operate";
import {
  currentValue,
  isStopped,
  letGo,
  setControl,
} from "@/features/controls/stores/controlStore";
import { shareAlong, slidersOn } from "@/features/controls/track";
import { centreOf, clamp } from "@/features/geometry/rect";
import { placedArea, type ScenePart } from "@/features/geometry/scene";

type Touched = NonNullable<Hit["control"]>;

/** Pixels of a wheel or trackpad for one notch. A wheel's click is about a hundred. */
const WHEEL_NOTCH = 50;

function gripDial(owner: ScenePart, handle: RangeHandle, area: Rect, pointer: Pointer): Grip {
  const { control, part } = handle;
  const before = currentValue(handle);
  const axle = toScreen(camera.get(), centreOf(placedArea(owner, area)));
  const dial = { uid: part.uid, axle, share: shareOf(control, before) };
  const drop = grabDial(pointer.id, dial, (share) => slideTo(handle, valueAt(control, share)));
  return {
    release(_at, still) {
      drop();
      if (still && isStopped() && currentValue(handle) === before)
        select({ kind: "part", uid: part.uid });
      letGo(handle);
    },
    cancel() {
      drop();
      if (currentValue(handle) !== before) setControl(handle, before);
    },
  };
}

function gripSliders(owner: ScenePart, area: Rect, pointer: Pointer): Grip {
  const handles = slidersOn(owner, area)
    .map((control) => ({ part: owner.part, control }))
    .filter(hasRange);
  const move = (to: Pointer): void => {
    const point = toCanvas(camera.get(), to);
    handles.forEach((handle, axis) => {
      slideTo(handle, valueAt(handle.control, shareAlong(owner, area, axis, point)));
    });
  };
  const release = (): void => handles.forEach(letGo);
  move(pointer);
  return { move, release, cancel: release };
}

/** Takes hold of a control as a pointer lands. Null leaves the pointer free to move the part. */
export function gripControl({ owner, control }: Touched, pointer: Pointer): Grip | null {
  const handle = { part: owner.part, control };
  if (!control.area || (isStopped() && !control.saved)) return null;
  if (hasRange(handle))
    return control.kind === "dial"
      ? gripDial(owner, handle, control.area, pointer)
      : gripSliders(owner, control.area, pointer);
  if (control.kind !== "press") return null;
  const release = press(handle);
  return { release, cancel: release };
}

/** True if the tap worked the control. */
export function tapControl({ owner, control }: Touched): boolean {
  const flips = control.kind === "toggle";
  if (flips) flip({ part: owner.part, control });
  return flips;
}

/** True if the wheel moved a dial or slider. */
export function wheelControl({ owner, control }: Touched, pixels: number): boolean {
  const handle = { part: owner.part, control };
  if (!hasRange(handle) || !control.saved) return false;
  slideBy(handle, clamp(pixels / WHEEL_NOTCH, -100, 100));
  return true;
}
