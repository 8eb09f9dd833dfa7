import { expect, test } from "vitest";
import * as z from "zod/mini";
import { createArchive } from "@/lib/storage/archive";
import { createRecordTable } from "@/lib/storage/recordTable";
import { memoryStore } from "@/lib/storage/testing/memoryStore";

function open(store) {
  const told = [];
  const archive = createArchive(store, (trouble) => told.push(trouble));
  const table = createRecordTable(archive, {
    prefix: "progress:",
    schema: z.object({ attempts: z.int() }),
    initial: () => ({ attempts: 0 }),
  });
  const attempt = (id) => table.update(id, ({ attempts }) => ({ attempts: attempts + 1 }));
  return { archive, table, told, attempt };
}

const stored = (store, id) => JSON.parse(store.data.get(`progress:${id}`)).attempts;

test("a change made before a slow read finishes builds on what was stored", async () => {
  const store = memoryStore({ "progress:a": { attempts: 5 } });
  const { archive, table, attempt } = open(store);
  const loading = table.load();
  attempt("a");
  await Promise.all([loading, archive.saveNow()]);
  expect(table.getState().records.a).toEqual({ attempts: 6 });
  expect(stored(store, "a")).toBe(6);
});

test("two windows both count", async () => {
  const store = memoryStore();
  for (const { attempt, archive } of [open(store), open(store)]) {
    attempt("a");
    await archive.saveNow();
  }
  expect(stored(store, "a")).toBe(2);
});

test("a newer record is neither overwritten nor cleared", async () => {
  const newer = '{"version":2,"tries":[1]}';
  const store = memoryStore({ "progress:a": newer });
  const { archive, table, attempt, told } = open(store);
  attempt("a");
  await archive.saveNow();
  await table.clear();
  expect(store.data.get("progress:a")).toBe(newer);
  expect(told).toContain("newer");
});

test("a record that cannot be read is not overwritten, and the change waits", async () => {
  const store = memoryStore({ "progress:a": { attempts: 5 } });
  const { archive, attempt } = open(store);
  store.faults.failRead = () => true;
  attempt("a");
  await archive.saveNow();
  expect(stored(store, "a")).toBe(5);
  store.faults.failRead = () => false;
  await archive.saveNow();
  expect(stored(store, "a")).toBe(6);
});

test("clearing removes its own keys only, and keeps a later change", async () => {
  const store = memoryStore({
    "progress:a": { attempts: 5 },
    "progress:b": { attempts: 1 },
    "project:p": "kept",
  });
  const { archive, table, attempt } = open(store);
  attempt("b");
  const clearing = table.clear();
  attempt("a");
  await Promise.all([clearing, archive.saveNow()]);
  expect([...store.data.keys()].sort()).toEqual(["progress:a", "project:p"]);
  expect(stored(store, "a")).toBe(1);
});

test("a table of one record leaves alone a foreign key that starts like its own", async () => {
  const store = memoryStore({ settings: { on: true }, "settings-x": "not ours" });
  const told = [];
  const table = createRecordTable(
    createArchive(store, (trouble) => told.push(trouble)),
    {
      prefix: "settings",
      isSingle: true,
      schema: z.object({ on: z.boolean() }),
      initial: () => ({ on: false }),
    },
  );
  await table.load();
  expect(table.getState().records).toEqual({ "": { on: true } });
  await table.clear();
  expect([...store.data]).toEqual([["settings-x", "not ours"]]);
  expect(told).toEqual([]);
});
