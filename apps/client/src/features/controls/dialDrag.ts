import type { Point } from "@uno/circuit/model";
import { makeMutable } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { turned } from "@/features/controls/dial";

interface Grab {
  /** Tells one grab from the next by the same finger. */
  serial: number;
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
  axle: Point,
  share: number,
  onTurn: (share: number) => void,
): () => void {
  held.set(finger, { grab: { serial: ++serial, axle, share }, onTurn });
  publishGrabs();
  return () => {
    held.delete(finger);
    publishGrabs();
  };
}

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
