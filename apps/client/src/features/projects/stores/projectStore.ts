import { MAX_PARTS, MAX_WIRES } from "@uno/circuit/model";
import { definitionOf } from "@uno/simulator/parts/registry";
import { randomUUID } from "expo-crypto";
import { useStore } from "zustand";
import {
  createProjectStore,
  type ProjectState,
} from "@/features/projects/stores/createProjectStore";
import { projectStrings } from "@/features/projects/strings";
import { withRoutes } from "@/features/wires/withRoutes";
import { notify } from "@/lib/notify";
import { watchPresence } from "@/lib/presence";
import { archive } from "@/lib/storage/deviceArchive";
import { stringsNow } from "@/lib/useStrings";

export const { store: projectStore, actions: projectActions } = createProjectStore({
  archive,
  shapeOf: (defId) => definitionOf(defId)?.shape,
  withRoutes,
  newId: randomUUID,
  copyName({ name }) {
    const t = stringsNow(projectStrings);
    return t("copyOf", { name: name || t("untitled") });
  },
  onLimit(limit) {
    const text = stringsNow(projectStrings)(`limit.${limit}`, {
      parts: MAX_PARTS,
      wires: MAX_WIRES,
    });
    notify({ tone: "warning", text });
  },
});

export const useProject = <T>(select: (state: ProjectState) => T): T =>
  useStore(projectStore, select);

projectActions.restore();
watchPresence(archive.saveNow, projectActions.refresh);
