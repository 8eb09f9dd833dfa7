import { CalculatorScreen } from "@/features/calculator/components/CalculatorScreen";
import { CatalogueScreen } from "@/features/catalogue/components/CatalogueScreen";
import { PartInfoScreen } from "@/features/catalogue/components/PartInfoScreen";
import { TourSheet } from "@/features/learn/components/TourSheet";
import { LegendScreen } from "@/features/legend/components/LegendScreen";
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
  TourSheet,
  WorkbenchScreen,
};

export type LaterScreens = typeof LATER_SCREENS;
