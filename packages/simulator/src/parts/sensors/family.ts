import type { PartDefinition } from "@uno/simulator/parts/definition";
import { accelerometer } from "@uno/simulator/parts/sensors/accelerometer";
import { dht11 } from "@uno/simulator/parts/sensors/dht11";
import { irObstacle, soil, sound, water } from "@uno/simulator/parts/sensors/modules";
import { pir } from "@uno/simulator/parts/sensors/pir";
import { force, photoresistor, thermistor } from "@uno/simulator/parts/sensors/resistive";
import { tmp36 } from "@uno/simulator/parts/sensors/tmp36";
import { ultrasonic } from "@uno/simulator/parts/sensors/ultrasonic";

export const SENSORS: PartDefinition[] = [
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
