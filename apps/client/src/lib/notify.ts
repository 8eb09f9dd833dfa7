import Toast from "react-native-toast-message";
import { create } from "zustand";

export interface Notice {
  text: string;
  tone?: "info" | "warning";
  action?: { label: string; onPress: () => void };
}

/** A place in the window that the open screen prefers to the bottom edge. */
export const useNoticeSpot = create<{ spot: { x: number; y: number; width: number } | null }>(
  () => ({ spot: null }),
);

const waiting: Notice[] = [];

/** A toast stays where it was shown, so it is shown again when its place changes. */
export function showFirstNotice(): void {
  const [notice] = waiting;
  if (!notice) return;
  Toast.show({
    type: "notice",
    props: notice,
    // Long enough for a child to read.
    visibilityTime: 3000 + notice.text.length * 60,
    onHide: () => {
      if (waiting[0] !== notice) return;
      waiting.shift();
      showFirstNotice();
    },
  });
}

/** Takes the notice away, unless it is a warning, from something that needs its place. */
export function dismissNotice(): void {
  if (waiting[0] && waiting[0].tone !== "warning") Toast.hide();
}

/** Shows a toast. A warning is never cut short by a later notice; anything else gives way. */
export function notify(notice: Notice): void {
  if (waiting.some(({ text, tone }) => tone === "warning" && text === notice.text)) return;
  waiting.splice(0, waiting.length, ...waiting.filter(({ tone }) => tone === "warning"), notice);
  if (waiting.length === 1) showFirstNotice();
}
