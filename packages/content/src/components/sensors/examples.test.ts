import { SENSORS_ENTRIES } from "@uno/content/components/sensors/entries";
import {
  type ExampleCheck,
  setAt,
  tapAt,
  testExamples,
} from "@uno/content/components/testing/examples";

/** The first and last lines printed, with a slider moved between them. */
const prints = (
  uid: string,
  control: string,
  value: number,
  expected: string[],
  needs: string,
): ExampleCheck => ({
  inputs: [setAt(2200, uid, control, value)],
  forMs: 4200,
  result: ({ lines }) => [lines[0], lines.at(-1)],
  expected,
  needs,
});

testExamples(SENSORS_ENTRIES, {
  photoresistor: prints("photoresistor", "light", 100, ["512", "984"], "board.5V"),
  thermistor: prints("thermistor", "temperature", 60, ["25 °C", "60 °C"], "board.GND3"),
  tmp36: prints("tmp36", "temperature", 75, ["21.8 °C", "75.0 °C"], "tmp36.VCC"),
  dht11: prints("dht11", "humidity", 80, ["22 °C, 45 %", "22 °C, 80 %"], "dht11.DATA"),
  ultrasonic: prints("ultrasonic", "distance", 12, ["50 cm", "12 cm"], "ultrasonic.TRIG"),
  pir: {
    inputs: tapAt(500, "pir", "motion"),
    forMs: 5000,
    result: ({ lines, says }) => [lines.length, says("pir")],
    expected: [3, "Motion sensor: all still"],
    needs: "pir.VCC",
  },
  sound: prints("sound", "loudness", 80, ["Too loud! 645", "Too loud! 645"], "sound.AO"),
  soil: prints("soil", "moisture", 80, ["879 Water me, please!", "449 I am fine."], "soil.AO"),
  water: prints("water", "depth", 30, ["0", "The glass is full!"], "water.GND"),
  "ir-obstacle": prints(
    "ir-obstacle",
    "distance",
    5,
    ["The way is free.", "Obstacle!"],
    "ir-obstacle.VCC",
  ),
  force: prints("force", "weight", 1000, ["Press me!", "You are strong!"], "board.5V"),
  accelerometer: prints(
    "accelerometer",
    "tiltX",
    90,
    ["X 0  Y 0  Z 68", "X 68  Y 0  Z 0"],
    "accelerometer.X",
  ),
});
