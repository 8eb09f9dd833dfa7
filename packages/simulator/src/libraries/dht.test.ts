import { hintsOf, linesOf, moduleBench, SUPPLY, sketchOf } from "@uno/simulator/testing/modules";
import { expect, it } from "vitest";

const benchFor = (loop: string, made = "2, DHT11") =>
  moduleBench(
    "dht11",
    `${SUPPLY} DATA:D2`,
    sketchOf(
      `#include "DHT.h"\nDHT dht(${made});`,
      "Serial.begin(9600); dht.begin();",
      `${loop} delay(1100);`,
    ),
  );

it("measures only every two seconds", () => {
  const bench = benchFor("Serial.println(dht.readTemperature(true));").runFor(500);
  expect(linesOf(bench.set("m", "temperature", 30).runFor(2000))).toEqual([
    "71.60",
    "71.60",
    "86.00",
  ]);
});

it("agrees with the weather service's table of the heat index", () => {
  expect(linesOf(benchFor("Serial.println(dht.computeHeatIndex(90, 70), 0);").runFor(100))).toEqual(
    ["106"],
  );
});

it.each([
  ["3, DHT11", "wrongPin"],
  ["2, DHT22", "dhtType"],
])("reads nan as DHT(%s), and says why", (made, hint) => {
  const bench = benchFor("Serial.println(dht.readHumidity());", made).runFor(600);
  expect([linesOf(bench), hintsOf(bench)]).toEqual([["nan"], [hint]]);
});
