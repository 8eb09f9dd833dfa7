import {
  flash,
  off,
  on,
  onEdge,
  onPress,
  outputs,
  pullups,
  type Solution,
  sketch,
} from "@uno/content/tasks/testing/solution";

const SETUP = `${pullups(2)} ${outputs(13)}`;
const TWO = `${pullups(2, 3)} ${outputs(13)}`;
const QUIZ = `${pullups(2, 3, 4)} ${outputs(12, 11)}`;

const lightIf = (test: string, pin = 13) => `if (${test}) { ${on(pin)} } else { ${off(pin)} }`;

export const BUTTONS: Solution[] = [
  {
    reference: sketch("", SETUP, lightIf("digitalRead(2) == LOW")),
    other: sketch("", SETUP, `${off(13)} if (!digitalRead(2)) { ${on(13)} delay(50); }`),
    mistake: [off(13), "", "Push button let go: Pin 13 is LOW"],
  },
  {
    reference: sketch("", SETUP, lightIf("digitalRead(2) == HIGH")),
    other: sketch("", SETUP, "digitalWrite(13, digitalRead(2)); delay(500);"),
    mistake: ["== HIGH", "== LOW", "Magnet away: Pin 13 is HIGH"],
  },
  {
    reference: sketch(
      "",
      pullups(2),
      "if (digitalRead(2) == LOW) { tone(8, 440); } else { noTone(8); }",
    ),
    other: sketch("", pullups(2), "if (!digitalRead(2)) tone(8, 440, 100); delay(50);"),
    mistake: ["noTone(8);", "", "The buzzer is quiet"],
  },
  {
    reference: sketch("", TWO, lightIf("digitalRead(2) == LOW && digitalRead(3) == LOW")),
    other: sketch("", TWO, "digitalWrite(13, digitalRead(2) + digitalRead(3) == 0);"),
    mistake: ["&&", "||", "Push button 1 held down: Pin 13 is LOW"],
  },
  {
    reference: sketch(
      "",
      `${pullups(2, 3)} ${outputs(8)}`,
      lightIf("digitalRead(2) == LOW || digitalRead(3) == HIGH", 8),
    ),
    other: sketch(
      "",
      `${pullups(2, 3)} ${outputs(8)}`,
      `if (digitalRead(3)) ${on(8)} else digitalWrite(8, !digitalRead(2));`,
    ),
    mistake: ["||", "&&", "Pin 8 is HIGH"],
  },
  {
    reference: sketch("", SETUP, `if (digitalRead(2) == LOW) { ${flash(13, 3000, 0)} }`),
    other: sketch(
      "unsigned long until;",
      SETUP,
      "if (!digitalRead(2)) until = millis() + 3000; digitalWrite(13, millis() < until);",
    ),
    mistake: ["3000", "300", "Pin 13, once"],
  },
  {
    reference: sketch(
      "int pause = 500;",
      SETUP,
      `if (digitalRead(2) == LOW) { pause = 100; } else { pause = 500; } ${flash(13, "pause", "pause")}`,
    ),
    other: sketch(
      "",
      SETUP,
      "digitalWrite(13, !digitalRead(13)); delay(digitalRead(2) ? 500 : 100);",
    ),
    mistake: ["else { pause = 500; }", "", "Switch on the left"],
  },
  {
    reference: sketch(
      "bool isOn = false;",
      SETUP,
      onPress(2, "isOn = !isOn; digitalWrite(13, isOn);"),
    ),
    other: sketch("", SETUP, onEdge(2, "digitalWrite(13, !digitalRead(13));")),
    mistake: [
      "while (digitalRead(2) == LOW) { delay(20); }",
      "delay(300);",
      "Push button held for",
    ],
  },
  {
    reference: sketch(
      "int knocks = 0;",
      SETUP,
      onPress(
        2,
        `knocks = knocks + 1; if (knocks == 3) { ${on(13)} } if (knocks == 4) { ${off(13)} knocks = 0; }`,
      ),
    ),
    other: sketch("byte n;", SETUP, onEdge(2, "digitalWrite(13, ++n % 4 == 3);")),
    mistake: ["knocks = 0; }", "}", "Pin 13 is HIGH"],
  },
  {
    reference: sketch(
      "int winner = 0;",
      QUIZ,
      `if (winner == 0 && digitalRead(2) == LOW) { winner = 1; ${on(12)} } if (winner == 0 && digitalRead(3) == LOW) { winner = 2; ${on(11)} } if (digitalRead(4) == LOW) { winner = 0; ${off(12)} ${off(11)} }`,
    ),
    other: sketch(
      "",
      QUIZ,
      "for (int b = 2; b <= 3; b++) if (!digitalRead(b)) { digitalWrite(14 - b, HIGH); while (digitalRead(4)); digitalWrite(14 - b, LOW); }",
    ),
    mistake: ["winner = 1;", "", "Push button 2 pressed: Of pins 12 and 11, only 12"],
  },
];
