import { randomUUID } from "node:crypto";
import { definitionOf } from "@uno/simulator/parts/registry";
import { createProjectStore } from "@/features/projects/stores/createProjectStore";
import { createArchive } from "@/lib/storage/archive";

/** The app's saved work as one window sees it. Nothing is read until `restore`. */
export function appWindow(store) {
  const told = [];
  const archive = createArchive(store, (trouble) => told.push(trouble));
  const { store: state, actions } = createProjectStore({
    archive,
    shapeOf: (defId) => definitionOf(defId)?.shape,
    withRoutes: (circuit) => circuit,
    newId: randomUUID,
    copyName: ({ name }) => `${name} (copy)`,
    onLimit: (limit) => told.push(limit),
  });
  return { ...actions, archive, told, project: () => state.getState().project };
}

export async function startApp(store) {
  const app = appWindow(store);
  await app.restore();
  return app;
}
