import { IO_REFS } from "@uno/circuit/uno";
import { type Library, raiseHint, spend, wiredParts } from "@uno/simulator/libraries/library";
import { dht11 } from "@uno/simulator/parts/sensors/dht11";

const MEASURE_MICROS = 25_000;
const NO_ANSWER = -1;

/** The US National Weather Service's formula, in degrees Fahrenheit. */
function heatIndex(heat: number, damp: number): number {
  const mild = 1.1 * heat - 10.3 + 0.047 * damp;
  if (!(mild > 79)) return mild;
  const termsByHeat = [
    [-42.379, 10.14333127, -0.05481717],
    [2.04901523, -0.22475541, 0.00085282],
    [-0.00683783, 0.00122874, -0.00000199],
  ];
  const index = termsByHeat.reduce(
    (sum, [a, b, c], power) => sum + heat ** power * (a + b * damp + c * damp * damp),
    0,
  );
  if (damp < 13 && heat >= 80 && heat <= 112) {
    return index - ((13 - damp) / 4) * Math.sqrt((17 - Math.abs(heat - 95)) / 17);
  }
  const muggy = damp > 85 && heat >= 80 && heat <= 87;
  return muggy ? index + ((damp - 85) / 10) * ((87 - heat) / 5) : index;
}

export const dhtLibrary: Library = {
  headers: {
    // Tutorials include these two beside DHT.h, because the real library depends on them.
    "Adafruit_Sensor.h": "",
    "DHT_U.h": "#include <DHT.h>",
    "DHT.h": `
static const uint8_t DHT11 = 11, DHT12 = 12, DHT21 = 21, DHT22 = 22, AM2301 = 21;

int __dhtMeasure(uint8_t line, uint8_t type);
float __heatIndex(float fahrenheit, float humidity);

class DHT {
  uint8_t _line, _type;
  int _answer;
  unsigned long _measuredAt;

public:
  DHT(uint8_t pin, uint8_t type, uint8_t count = 6) {
    _line = pin;
    _type = type;
    _answer = ${NO_ANSWER};
    _measuredAt = 0;
  }
  void begin(uint8_t usec = 55) {
    pinMode(_line, INPUT_PULLUP);
    _measuredAt = millis() - 2000;
  }
  bool read(bool force = false) {
    if (force || millis() - _measuredAt >= 2000) {
      _measuredAt = millis();
      pinMode(_line, INPUT_PULLUP);
      _answer = __dhtMeasure(_line, _type);
    }
    return _answer != ${NO_ANSWER};
  }
  float readHumidity(bool force = false) {
    if (!read(force)) return NAN;
    return highByte(_answer);
  }
  float readTemperature(bool isFahrenheit = false, bool force = false) {
    if (!read(force)) return NAN;
    float celsius = lowByte(_answer);
    return isFahrenheit ? convertCtoF(celsius) : celsius;
  }
  float convertCtoF(float celsius) { return celsius * 1.8 + 32; }
  float convertFtoC(float fahrenheit) { return (fahrenheit - 32) * 0.55555; }
  float computeHeatIndex(float temperature, float humidity, bool isFahrenheit = true) {
    if (isFahrenheit) return __heatIndex(temperature, humidity);
    return convertFtoC(__heatIndex(convertCtoF(temperature), humidity));
  }
  float computeHeatIndex(bool isFahrenheit = true) {
    return computeHeatIndex(readTemperature(isFahrenheit), readHumidity(), isFahrenheit);
  }
};
`,
  },
  natives: {
    /** Humidity in the high byte, and temperature in the low one. */
    __dhtMeasure(call, pin, type) {
      const [sensor] = wiredParts(call, dht11, { DATA: pin });
      spend(call, MEASURE_MICROS);
      if (!sensor) return NO_ANSWER;
      if (type <= 12) return (sensor.control("humidity") << 8) | sensor.control("temperature");
      raiseHint(call, { code: "dhtType", values: { type }, pins: [IO_REFS[pin]] });
      return NO_ANSWER;
    },
    __heatIndex: (_call, fahrenheit, humidity) => heatIndex(fahrenheit, humidity),
  },
};
