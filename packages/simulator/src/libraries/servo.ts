import { servoPulse } from "@uno/simulator/core/pins";
import { type Library, raiseHint } from "@uno/simulator/libraries/library";

/** A servo's pulses are a width on its pin, which the part turns into an angle. */
export const servoLibrary: Library = {
  headers: {
    "Servo.h": `
#define MIN_PULSE_WIDTH 544
#define MAX_PULSE_WIDTH 2400
#define DEFAULT_PULSE_WIDTH 1500
#define REFRESH_INTERVAL 20000
#define MAX_SERVOS 12
#define INVALID_SERVO 255

void __servoPulse(uint8_t output, int micros);
void __servoNotAttached();
uint8_t __servoCount;

class Servo {
  uint8_t _number, _output;
  bool _attached, _everAttached, _written;
  int _shortest, _longest, _pulse;

public:
  Servo() {
    _number = __servoCount < MAX_SERVOS ? __servoCount++ : INVALID_SERVO;
    _attached = _everAttached = _written = false;
    _shortest = MIN_PULSE_WIDTH;
    _longest = MAX_PULSE_WIDTH;
    _pulse = DEFAULT_PULSE_WIDTH + 2;
  }
  uint8_t attach(int pin) { return attach(pin, MIN_PULSE_WIDTH, MAX_PULSE_WIDTH); }
  uint8_t attach(int pin, int shortest, int longest) {
    if (_number == INVALID_SERVO) return _number;
    if (_output != pin) detach();
    _output = pin;
    // The library keeps each limit in steps of 4 from the usual one.
    _shortest = shortest + (MIN_PULSE_WIDTH - shortest) % 4;
    _longest = longest + (MAX_PULSE_WIDTH - longest) % 4;
    _attached = _everAttached = true;
    __servoPulse(_output, _pulse);
    return _number;
  }
  void detach() {
    if (_attached) __servoPulse(_output, 0);
    _attached = false;
  }
  bool attached() { return _attached; }
  void write(int value) {
    bool isAngle = value < MIN_PULSE_WIDTH;
    writeMicroseconds(isAngle ? map(constrain(value, 0, 180), 0, 180, _shortest, _longest) : value);
  }
  void writeMicroseconds(int value) {
    _pulse = constrain(value, _shortest, _longest);
    if (_attached) __servoPulse(_output, _pulse);
    // One write before attach() is the usual way to choose where the servo starts.
    if (_written && !_everAttached) __servoNotAttached();
    _written = true;
  }
  int read() { return map(_pulse + 1, _shortest, _longest, 0, 180); }
  int readMicroseconds() { return _pulse; }
};
`,
  },
  natives: {
    __servoNotAttached: (call) => raiseHint(call, { code: "servoNotAttached", pins: [] }),
    __servoPulse(call, pin, micros) {
      if (!servoPulse(call, pin, micros)) call.unchanged();
    },
  },
};
