import { runsEachPass } from "@uno/sketch/warnings/flow";
import { dims, type PinCall } from "@uno/sketch/warnings/pin-calls";
import { requirePins } from "@uno/sketch/warnings/rules/pins";
import type { MethodCall, Survey } from "@uno/sketch/warnings/survey";
import { ANALOG_MAX, type Values } from "@uno/sketch/warnings/values";

const SERVO_TIMER_PINS = [9, 10];
const SERVO_DEGREES = 180;
/** From here on, `Servo::write` takes its value for microseconds. */
const SHORTEST_PULSE = 544;
const EEPROM_BYTES = 1024;

/** What the commonest libraries take without complaint. */
export function checkLibraries(survey: Survey, values: Values, pinCalls: PinCall[]): void {
  for (const { name } of survey.sketch.headers) {
    if (name === "Servo.h") checkServos(survey, values, pinCalls);
    if (name === "LiquidCrystal.h" || name === "LiquidCrystal_I2C.h") checkLcds(survey, values);
    if (name === "EEPROM.h") checkEeprom(survey, values);
    // Any other library may start the bus itself.
    if (name === "Wire.h" && survey.sketch.headers.length === 2)
      checkStarted(
        survey,
        survey.methodCalls("TwoWire", "beginTransmission", "requestFrom"),
        ["begin"],
        "begin()",
      );
  }
}

/** An object that is used, though nothing but its own methods touches it and none of them starts it. */
function checkStarted(
  survey: Survey,
  uses: MethodCall[],
  starters: string[],
  example: string,
): void {
  for (const variable of new Set(uses.map(({ callee }) => survey.variableOf(callee.target)))) {
    if (!variable || variable.type.kind === "reference") continue;
    const mentions = survey.mentionsOf(variable);
    const mayBeStarted = mentions.some((mention) => {
      const user = survey.parentOf(mention);
      return user?.kind !== "member" || starters.includes(user.name);
    });
    if (!mayBeStarted)
      survey.warn(mentions[0].line, "objectNotStarted", { name: variable.name, example });
  }
}

function checkServos(survey: Survey, values: Values, pinCalls: PinCall[]): void {
  const writes = survey.methodCalls("Servo", "write");
  checkStarted(survey, writes, ["attach"], "attach(9)");
  for (const { args, line } of writes) {
    const value = values.of(args[0])?.find((angle) => angle > SERVO_DEGREES + 1);
    if (value && (value < SHORTEST_PULSE || value === ANALOG_MAX))
      survey.warn(line, "angleTooBig", { value });
  }
  // The timer is never given back, not even by detach().
  if (survey.methodCalls("Servo", "attach").every((call) => survey.neverRuns(call))) return;
  for (const call of pinCalls) {
    const pin = dims(values, call) && call.pins?.find((each) => SERVO_TIMER_PINS.includes(each));
    if (pin) survey.warn(call.line, "servoTakesPwm", { pin }, pin);
  }
}

function checkLcds(survey: Survey, values: Values): void {
  const calls = (...methods: string[]) => survey.methodCalls("LiquidCrystal", ...methods);
  checkStarted(survey, calls("print", "setCursor"), ["begin", "init"], "begin(16, 2)");
  for (const { line } of calls("println")) survey.warn(line, "lcdHasNoNewLine", {}, "lcd");

  const heights = calls("begin").map(({ args }) => args[1] && values.only(args[1]));
  for (const variable of survey.all("variable")) {
    const { type, initialiser, line } = variable;
    if (type.kind !== "named" || initialiser?.kind !== "arguments") continue;
    const given = initialiser.args.map((argument) => values.only(argument));
    if (type.path[0] === "LiquidCrystal_I2C") heights.push(given[2]);
    if (type.path[0] === "LiquidCrystal")
      requirePins(
        survey,
        line,
        given.map((pin) => pin ?? 0),
      );
  }
  const rows = Math.max(...heights.map((height) => height ?? Number.NaN));
  for (const { args, line } of rows > 0 ? calls("setCursor") : []) {
    const row = values.of(args[1])?.find((each) => each >= rows);
    if (row) survey.warn(line, "lcdLacksRow", { row, last: rows - 1 }, row);
  }
}

function checkEeprom(survey: Survey, values: Values): void {
  for (const call of survey.methodCalls("EEPROM", "read", "write", "update", "get", "put")) {
    const { args, callee, line } = call;
    const index = values.of(args[0])?.find((address) => address >= EEPROM_BYTES);
    const shown = { name: "EEPROM", length: EEPROM_BYTES, last: EEPROM_BYTES - 1 };
    if (index) survey.warn(line, "pastArrayEnd", { ...shown, index });
    const wearsOneCell = callee.name === "write" && values.only(args[0]) !== undefined;
    if (wearsOneCell && runsEachPass(survey, call)) survey.warn(line, "eepromWearsOut");
  }
}
