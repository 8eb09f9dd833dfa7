import type { ComponentEntry } from "@uno/content/components/entry";
import { accelerometer } from "@uno/content/components/sensors/accelerometer";
import { dht11, tmp36 } from "@uno/content/components/sensors/climate";
import { irObstacle, pir, ultrasonic } from "@uno/content/components/sensors/presence";
import { force, photoresistor, thermistor } from "@uno/content/components/sensors/resistive";
import { sound } from "@uno/content/components/sensors/sound";
import { soil, water } from "@uno/content/components/sensors/wetness";

export const SENSORS_ENTRIES: ComponentEntry[] = [
  photoresistor,
  thermistor,
  tmp36,
  dht11,
  ultrasonic,
  pir,
  sound,
  soil,
  water,
  irObstacle,
  force,
  accelerometer,
];
