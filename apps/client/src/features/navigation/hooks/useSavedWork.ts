import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { starterEdits } from "@/features/catalogue/stores/starterEdits";
import { exerciseProgress, taskProgress } from "@/features/progress/stores/progressStore";
import { notify } from "@/lib/notify";
import { watchPresence } from "@/lib/presence";
import { settingsTable } from "@/lib/settings/settingsStore";
import { archive, troubles } from "@/lib/storage/deviceArchive";
import { storageStrings } from "@/lib/storage/strings";
import { stringsNow } from "@/lib/useStrings";

const TABLES = [settingsTable, taskProgress, exerciseProgress, starterEdits];

const loadTables = (): Promise<unknown> => Promise.all(TABLES.map((table) => table.load()));

/** Loads settings and progress, saves on leaving, and tells of trouble. True once screens can show. */
export function useSavedWork(): boolean {
  const [ready, setReady] = useState(false);
  const waiting = useStore(troubles);
  const screen = usePathname();

  useEffect(() => {
    loadTables().then(() => setReady(true));
    return watchPresence(archive.saveNow, loadTables);
  }, []);

  useEffect(() => {
    if (screen) archive.saveNow();
  }, [screen]);

  useEffect(() => {
    if (!ready || waiting.length === 0) return;
    troubles.setState((all) => all.slice(waiting.length), true);
    for (const trouble of waiting)
      notify({ tone: "warning", text: stringsNow(storageStrings)(trouble) });
  }, [ready, waiting]);

  return ready;
}
