import type { Library } from "@uno/simulator/libraries/library";

/** It only switches pins, so the motor answers to the order in which they are really wired. */
export const stepperLibrary: Library = {
  headers: {
    "Stepper.h": `
class Stepper {
  uint8_t _outputs[4], _outputCount, _phase;
  int _stepsPerTurn;
  unsigned long _gap, _steppedAt;

  void start(int steps, uint8_t count, int a, int b, int c, int d) {
    _outputs[0] = a; _outputs[1] = b; _outputs[2] = c; _outputs[3] = d;
    _outputCount = count;
    _stepsPerTurn = steps;
    _phase = 0;
    _gap = _steppedAt = 0;
    for (uint8_t i = 0; i < count; i++) pinMode(_outputs[i], OUTPUT);
  }
  void waitForTurn() {
    unsigned long waited = micros() - _steppedAt;
    if (waited < _gap) {
      delay((_gap - waited) / 1000);
      delayMicroseconds((_gap - waited) % 1000);
    }
    _steppedAt = micros();
  }

public:
  Stepper(int steps, int a, int b) { start(steps, 2, a, b, 0, 0); }
  Stepper(int steps, int a, int b, int c, int d) { start(steps, 4, a, b, c, d); }
  void setSpeed(long rpm) { _gap = rpm ? 60000000L / _stepsPerTurn / rpm : -1; }
  void step(int steps) {
    // Four phases of four bits each, with the first phase and the first pin lowest.
    uint16_t phases = _outputCount == 4 ? 0x9A65 : 0x0132;
    for (int left = abs(steps); left > 0; left--) {
      waitForTurn();
      _phase = (_phase + (steps > 0 ? 1 : 3)) & 3;
      for (uint8_t i = 0; i < _outputCount; i++) {
        digitalWrite(_outputs[i], (phases >> (4 * _phase + i)) & 1);
      }
    }
  }
  int version() { return 5; }
};
`,
  },
  natives: {},
};
