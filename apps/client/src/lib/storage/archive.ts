import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Store } from "@/lib/storage/store";

const FORMAT_VERSION = 1;
const SAVE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 5000;

/** What the learner may have to be told about saved work. */
export type Trouble = "dropped" | "newer" | "unreadable" | "saveFailed" | "copied" | "unknownParts";

export type Reading<T> =
  | { state: "found"; value: T; text: string }
  | { state: "missing" }
  /** There may be something good under this key, so it must not be written. */
  | { state: "newer" | "unreadable" };

/** Versioned, validated records in a Store, saved a moment after they change. */
export interface Archive {
  store: Store;
  report(trouble: Trouble): void;
  read<T>(key: string, schema: z.ZodMiniType<T>): Promise<Reading<T>>;
  keys(prefix: string): Promise<string[]>;
  /** Runs `save` a second from now, and again until it succeeds. A later one for the key replaces it. */
  saveSoon(key: string, save: () => Promise<void>): void;
  saveNow(): Promise<void>;
  status: StoreApi<{ failing: boolean }>;
}

export const encodeRecord = (value: object): string =>
  JSON.stringify({ ...value, version: FORMAT_VERSION });

const newerRecord = z.object({ version: z.int().check(z.gt(FORMAT_VERSION)) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createArchive(store: Store, report: (trouble: Trouble) => void): Archive {
  const status = createStore(() => ({ failing: false }));
  const due = new Map<string, () => Promise<void>>();
  const newerKeys = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saving = Promise.resolve();

  async function readOrThrow<T>(key: string, schema: z.ZodMiniType<T>): Promise<Reading<T>> {
    const text = await store.get(key);
    if (text === null) return { state: "missing" };
    const json = parseJson(text);
    if (newerRecord.safeParse(json).success) {
      if (!newerKeys.has(key)) report("newer");
      newerKeys.add(key);
      return { state: "newer" };
    }
    const parsed = schema.safeParse(json);
    if (parsed.success) return { state: "found", value: parsed.data, text };
    await store.set(`dropped:${key}`, text);
    await store.remove(key);
    report("dropped");
    return { state: "missing" };
  }

  async function saveAll(): Promise<void> {
    let failing = false;
    for (const [key, save] of [...due]) {
      try {
        await save();
        if (due.get(key) === save) due.delete(key);
      } catch {
        failing = true;
      }
    }
    if (failing && !status.getState().failing) report("saveFailed");
    if (failing) timer ??= setTimeout(saveNow, RETRY_DELAY_MS);
    status.setState({ failing });
  }

  function saveNow(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    saving = saving.then(saveAll);
    return saving;
  }

  function unreadable<T>(result: T): T {
    report("unreadable");
    return result;
  }

  return {
    store,
    report,
    status,
    saveNow,
    read: (key, schema) =>
      readOrThrow(key, schema).catch(() => unreadable({ state: "unreadable" as const })),
    keys: (prefix) =>
      store.keys().then(
        (keys) => keys.filter((key) => key.startsWith(prefix)),
        () => unreadable([]),
      ),
    saveSoon(key, save) {
      // Deleting first keeps the saves in the order of their latest change.
      due.delete(key);
      due.set(key, save);
      // Counted from the first unsaved change, so that steady typing is saved too.
      if (status.getState().failing) clearTimeout(timer);
      else if (timer !== undefined) return;
      timer = setTimeout(saveNow, SAVE_DELAY_MS);
    },
  };
}
