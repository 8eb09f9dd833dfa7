import type * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Archive, encodeRecord } from "@/lib/storage/archive";

interface Options<T> {
  /** A record's key is this followed by its id. */
  prefix: string;
  /** It has one record, with an empty id. A longer key is not its own. */
  isSingle?: boolean;
  schema: z.ZodMiniType<T>;
  initial(id: string): T;
}

export interface TableState<T> {
  records: Partial<Record<string, T>>;
}

/** Small records of one kind, such as task progress, all held in memory. */
export interface RecordTable<T> extends StoreApi<TableState<T>> {
  load(): Promise<void>;
  /** `change` must be pure: it runs again on what is stored, which another window may have changed. */
  update(id: string, change: (record: T) => T): void;
  clear(): Promise<void>;
}

export function createRecordTable<T extends object>(
  archive: Archive,
  { prefix, isSingle, schema, initial }: Options<T>,
): RecordTable<T> {
  const table = createStore<TableState<T>>(() => ({ records: {} }));
  const unsaved = new Map<string, ((record: T) => T)[]>();
  let writes = 0;

  const owns = (key: string): boolean => (isSingle ? key === prefix : key.startsWith(prefix));

  const withUnsaved = (id: string, stored: T): T =>
    (unsaved.get(id) ?? []).reduce((record, change) => change(record), stored);

  async function save(id: string): Promise<void> {
    const stored = await archive.read(prefix + id, schema);
    if (stored.state === "unreadable") throw new Error(`cannot read ${prefix}${id}`);
    const changes = unsaved.get(id) ?? [];
    const count = changes.length;
    if (stored.state === "newer" || count === 0) return;
    const record = withUnsaved(id, stored.state === "found" ? stored.value : initial(id));
    await archive.store.set(prefix + id, encodeRecord(record));
    changes.splice(0, count);
    writes++;
  }

  async function load(): Promise<void> {
    const writesBefore = writes;
    const stored: Record<string, T> = {};
    const keys = (await archive.keys(prefix)).filter(owns);
    const readings = await Promise.all(keys.map((key) => archive.read(key, schema)));
    for (const [index, reading] of readings.entries()) {
      if (reading.state === "found") stored[keys[index].slice(prefix.length)] = reading.value;
    }
    // A save overtook a slow read, so what was read is out of date.
    if (writes !== writesBefore) return load();
    for (const [id, changes] of unsaved) {
      if (changes.length > 0) stored[id] = withUnsaved(id, stored[id] ?? initial(id));
    }
    table.setState({ records: stored });
  }

  return {
    ...table,
    load,
    update(id, change) {
      const changes = unsaved.get(id) ?? [];
      changes.push(change);
      unsaved.set(id, changes);
      table.setState(({ records }) => ({
        records: { ...records, [id]: change(records[id] ?? initial(id)) },
      }));
      archive.saveSoon(prefix + id, () => save(id));
    },
    async clear() {
      unsaved.clear();
      table.setState({ records: {} });
      archive.saveSoon(prefix, async () => {
        for (const key of (await archive.store.keys()).filter(owns)) {
          // A change made since the reset is written after this, on a fresh record.
          if ((await archive.read(key, schema)).state === "found") await archive.store.remove(key);
        }
        writes++;
      });
      await archive.saveNow();
    },
  };
}
