import type { Point } from "@uno/circuit/model";
import { type DerivedValue, makeMutable, useDerivedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { turned } from "@/features/controls/dial";

interface Grab {
  /** Tells one grab from the next by the same finger. */
  serial: number;
  /** The part whose dial it is. */
  uid: string;
  /** In pixels. */
  axle: Point;
  share: number;
}

/** By finger. The JavaScript thread writes the first, and the UI thread the second. */
const grabs = makeMutable<Record<number, Grab | undefined>>({});
const turns = makeMutable<Record<number, Grab | undefined>>({});

const held = new Map<number, { grab: Grab; onTurn(share: number): void }>();
let serial = 0;

function publishGrabs(): void {
  grabs.set(Object.fromEntries([...held].map(([finger, { grab }]) => [finger, grab])));
}

function report(finger: number, share: number): void {
  held.get(finger)?.onTurn(share);
}

/** Hands a dial to a finger, whose moves then turn it on the UI thread. Returns how to let go. */
export function grabDial(
  finger: number,
  dial: Omit<Grab, "serial">,
  onTurn: (share: number) => void,
): () => void {
  held.set(finger, { grab: { ...dial, serial: ++serial }, onTurn });
  publishGrabs();
  return () => {
    held.delete(finger);
    publishGrabs();
  };
}

export const isAnyDialHeld = (): boolean => held.size > 0;

/** Whether a finger is on this part's dial, for the UI thread. */
export const useIsHeld = (uid: string): DerivedValue<boolean> =>
  useDerivedValue(() => Object.values(grabs.get()).some((grab) => grab?.uid === uid), [uid]);

/** False if this finger holds no dial. */
export function turnDial(finger: number, from: Point, to: Point): boolean {
  "worklet";
  const grab = grabs.get()[finger];
  if (!grab) return false;
  const last = turns.get()[finger];
  const before = last?.serial === grab.serial ? last.share : grab.share;
  const share = turned(before, grab.axle, from, to);
  if (share !== before) {
    turns.set({ ...turns.get(), [finger]: { ...grab, share } });
    scheduleOnRN(report, finger, share);
  }
  return true;
}
