import { useEffect } from "react";
import { Workbox } from "workbox-window";
import { navigationStrings } from "@/features/navigation/strings";
import { notify } from "@/lib/notify";
import { archive } from "@/lib/storage/deviceArchive";
import { stringsNow } from "@/lib/useStrings";

/** Reloading would lose whatever could not be saved, so it waits for a finished save. */
async function onceSaved(action: () => void): Promise<void> {
  await archive.saveNow();
  if (!archive.status.getState().failing) action();
}

/** Keeps the app in the browser's cache, and offers a newer one when the server has it. */
export function useOfflineCopy(): void {
  useEffect(() => {
    if (__DEV__ || !("serviceWorker" in navigator)) return;
    const worker = new Workbox("/sw.js");
    worker.addEventListener("waiting", () => {
      const t = stringsNow(navigationStrings);
      worker.addEventListener("controlling", () => onceSaved(() => location.reload()));
      const onPress = (): Promise<void> => onceSaved(() => worker.messageSkipWaiting());
      notify({ text: t("update.text"), action: { label: t("update.action"), onPress } });
    });
    // Where the browser allows no service worker, the app still runs from the server.
    worker.register().catch(() => undefined);
  }, []);
}
