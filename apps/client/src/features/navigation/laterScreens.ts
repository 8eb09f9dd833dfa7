import { checkSketch, readCoreHeader } from "@uno/simulator/running/check-sketch";
import { CalculatorScreen } from "@/features/calculator/components/CalculatorScreen";
import { CatalogueScreen } from "@/features/catalogue/components/CatalogueScreen";
import { PartInfoScreen } from "@/features/catalogue/components/PartInfoScreen";
import { LegendScreen } from "@/features/legend/components/LegendScreen";
import { projectStore } from "@/features/projects/stores/projectStore";
import { TaskOrLevelScreen } from "@/features/tasks/components/TaskOrLevelScreen";
import { TasksScreen } from "@/features/tasks/components/TasksScreen";
import { WorkbenchScreen } from "@/features/workbench/components/WorkbenchScreen";

/** The screens that a browser loads once the first one shows, as one script. */
export const LATER_SCREENS = {
  CalculatorScreen,
  CatalogueScreen,
  LegendScreen,
  PartInfoScreen,
  TasksScreen,
  TaskOrLevelScreen,
  WorkbenchScreen,
};

/** What the first visit to the workbench would otherwise wait for, in short steps. */
export const WARM_UP_STEPS = [
  readCoreHeader,
  () => checkSketch(projectStore.getState().project.code),
];

export type LaterScreens = typeof LATER_SCREENS;
