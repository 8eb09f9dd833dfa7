// An import would run the whole script in one go. `require` runs each piece when it is asked for.

import type { LaterScreens } from "@/features/navigation/laterScreens";
import { mountAhead } from "@/features/navigation/stores/aheadStore";
import { projectStore } from "@/features/projects/stores/projectStore";

const compiler = (): typeof import("@uno/simulator/running/check-sketch") =>
  require("@uno/simulator/running/check-sketch");

const rehearsal = (): typeof import("@/features/navigation/rehearsal") =>
  require("@/features/navigation/rehearsal");

export const laterScreens = (): LaterScreens =>
  require("@/features/navigation/laterScreens").LATER_SCREENS;

/** What the first visits to the tabs would wait for, in steps too short to hold up a tap. */
export const WARM_UP_STEPS: (() => unknown)[] = [
  () => require("react-native-reanimated"),
  () => require("react-native-gesture-handler"),
  compiler,
  laterScreens,
  () => mountAhead("workbench"),
  () => compiler().readCoreHeader(),
  () => rehearsal().rehearseCanvas(),
  () => rehearsal().rehearseRunning(),
  () => compiler().checkSketch(projectStore.getState().project.code),
  () => mountAhead("tasks"),
];
