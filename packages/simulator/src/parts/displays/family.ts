import type { PartDefinition } from "@uno/simulator/parts/definition";
import { lcd } from "@uno/simulator/parts/displays/lcd";
import { lcdI2c } from "@uno/simulator/parts/displays/lcd-i2c";
import { matrix } from "@uno/simulator/parts/displays/matrix";
import { oled } from "@uno/simulator/parts/displays/oled";
import { tm1637 } from "@uno/simulator/parts/displays/tm1637";

export const DISPLAYS: PartDefinition[] = [lcd, lcdI2c, matrix, tm1637, oled];
