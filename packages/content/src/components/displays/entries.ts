import { lcd } from "@uno/content/components/displays/lcd";
import { lcdI2c } from "@uno/content/components/displays/lcd-i2c";
import { matrix } from "@uno/content/components/displays/matrix";
import { oled } from "@uno/content/components/displays/oled";
import { tm1637 } from "@uno/content/components/displays/tm1637";
import type { ComponentEntry } from "@uno/content/components/entry";

export const DISPLAYS_ENTRIES: ComponentEntry[] = [lcd, lcdI2c, matrix, tm1637, oled];
