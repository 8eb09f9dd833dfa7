import { expect, test } from "vitest";
import { starterSchema } from "@/features/catalogue/starterRecord";
import { exerciseProgressSchema, taskProgressSchema } from "@/features/progress/progressRecords";
import { toRecord } from "@/features/projects/projectRecord";
import { startApp } from "@/features/projects/testing/appWindow";
import { settingsSchema } from "@/lib/settings/settingsRecord";
import format1 from "@/lib/storage/testing/format-1.json";
import { memoryStore } from "@/lib/storage/testing/memoryStore";

// The fixture is what a release has saved on learners' devices. Never edit it to make a test pass.
const saved = (key) => ({ ...format1[key], version: undefined });

test("projects in format 1 open whole", async () => {
  const app = await startApp(memoryStore(format1));
  expect(toRecord(app.project())).toEqual(saved(`project:${format1["resume:last"].projectId}`));
  expect(app.project().circuit.components).toHaveLength(4);
  await app.openLesson({ kind: "task", taskId: "1.3" }, {});
  expect(toRecord(app.project())).toEqual(saved(`project:${format1["resume:task:1.3"].projectId}`));
  expect(app.told).toEqual([]);
});

const SCHEMAS = {
  settings: settingsSchema,
  progress: taskProgressSchema,
  exercise: exerciseProgressSchema,
  starter: starterSchema,
};

test.each(Object.keys(format1).filter((key) => key.split(":")[0] in SCHEMAS))(
  "%s in format 1 opens whole",
  async (key) => {
    const { archive } = await startApp(memoryStore(format1));
    expect((await archive.read(key, SCHEMAS[key.split(":")[0]])).value).toEqual(saved(key));
  },
);
