import type { Drawings } from "@/features/parts/drawing";
import { Accelerometer } from "@/features/parts/drawings/sensors/Accelerometer";
import {
  Force,
  Photoresistor,
  Thermistor,
  Tmp36,
} from "@/features/parts/drawings/sensors/BareSensors";
import { IrObstacle, Soil, Sound } from "@/features/parts/drawings/sensors/ComparatorModules";
import { Dht11 } from "@/features/parts/drawings/sensors/Dht11";
import { Pir } from "@/features/parts/drawings/sensors/Pir";
import { Ultrasonic } from "@/features/parts/drawings/sensors/Ultrasonic";
import { Water } from "@/features/parts/drawings/sensors/Water";

export const SENSORS_DRAWINGS: Drawings = {
  photoresistor: Photoresistor,
  thermistor: Thermistor,
  tmp36: Tmp36,
  dht11: Dht11,
  ultrasonic: Ultrasonic,
  pir: Pir,
  sound: Sound,
  soil: Soil,
  water: Water,
  "ir-obstacle": IrObstacle,
  force: Force,
  accelerometer: Accelerometer,
};
