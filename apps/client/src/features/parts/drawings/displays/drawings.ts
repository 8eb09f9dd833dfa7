import type { Drawings } from "@/features/parts/drawing";
import { Lcd, LcdI2c } from "@/features/parts/drawings/displays/Lcd";
import { Matrix } from "@/features/parts/drawings/displays/Matrix";
import { Oled } from "@/features/parts/drawings/displays/Oled";
import { Tm1637 } from "@/features/parts/drawings/displays/Tm1637";

export const DISPLAYS_DRAWINGS: Drawings = {
  lcd: Lcd,
  "lcd-i2c": LcdI2c,
  matrix: Matrix,
  tm1637: Tm1637,
  oled: Oled,
};
