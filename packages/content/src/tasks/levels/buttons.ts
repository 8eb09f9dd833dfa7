import {
  among,
  blinks,
  high,
  lit,
  low,
  pitch,
  shinesOnce,
} from "@uno/content/tasks/writing/expectations";
import { BEEPER, button, lamp, SPEAKER, wired } from "@uno/content/tasks/writing/kits";
import { defineLevel } from "@uno/content/tasks/writing/level";
import { atStart, hold, letGo, press, set, when } from "@uno/content/tasks/writing/steps";

const BUTTON_AND_LED = "pinMode(2, INPUT_PULLUP);\npinMode(13, OUTPUT);";
const BRISK = { settleMs: 100 };

const magnet = (value: number) => set("reed-switch", "magnet", value);
const tilted = (value: number) => set("tilt-switch", "tilted", value);
const slid = (value: number) => set("slide-switch", "right", value);
const winner = (...pins: number[]) => among([12, 11], lit(...pins));

export const BUTTONS = defineLevel(
  2,
  {
    title: ["Buttons and decisions", "Taster und Entscheidungen"],
    summary: [
      "Let the board listen, decide and remember.",
      "Lass das Board zuhören, entscheiden und sich etwas merken.",
    ],
    emblem: "button",
  },
  [
    {
      title: ["Torch", "Taschenlampe"],
      idea: ["Read a button", "Einen Taster abfragen"],
      goal: [
        "The LED on pin 13 shines for as long as you hold down the button on pin 2.",
        "Die LED an Pin 13 leuchtet, solange du den Taster an Pin 2 gedrückt hältst.",
      ],
      circuit: [button(2), lamp(13)],
      steps: [
        atStart(low(13)),
        when(hold(2), high(13), { watchMs: 1000 }),
        when(letGo(2), low(13)),
        when(hold(2), high(13)),
      ],
      hints: [
        [
          "The button has a side 1 and a side 2. One goes to pin 2, and the other to GND.",
          "Der Taster hat eine Seite 1 und eine Seite 2. Eine kommt an Pin 2, die andere an GND.",
        ],
        [
          "Run it, press the button and watch the marker on pin 2. It is red (HIGH) at rest, and blue (LOW) while you press.",
          "Starte, drück den Taster und schau auf die Markierung an Pin 2. In Ruhe ist sie rot (HIGH), beim Drücken blau (LOW).",
        ],
        [
          "Switch on in the if part, and off in the else part.",
          "Schalte im if-Teil ein und im else-Teil aus.",
          "digitalWrite(13, HIGH);",
        ],
      ],
      starter: {
        setup: `// «Pin 2 is HIGH until you press.|Pin 2 ist HIGH, bis du drückst.»\n${BUTTON_AND_LED}`,
        loop: "if (digitalRead(2) == LOW) {\n  // «Pressed.|Gedrückt.»\n  \n} else {\n  // «Not pressed.|Nicht gedrückt.»\n  \n}",
      },
    },
    {
      title: ["Fridge light", "Kühlschranklicht"],
      idea: ["Decide with if and else", "Entscheiden mit if und else"],
      goal: [
        "A magnet sits in the fridge door. While it is near the reed switch on pin 2, the light is off. Take it away, and the light comes on.",
        "In der Kühlschranktür sitzt ein Magnet. Ist er nah am Reedschalter an Pin 2, ist das Licht aus. Nimm ihn weg, und das Licht geht an.",
      ],
      circuit: [wired("reed-switch", { 1: "D2", 2: "GND" }), lamp(13)],
      steps: [
        when(magnet(1), low(13)),
        when(magnet(0), high(13), { watchMs: 1000 }),
        when(magnet(1), low(13)),
      ],
      hints: [
        [
          "A reed switch is a button that a magnet presses. Tap the magnet and watch the marker on pin 2.",
          "Ein Reedschalter ist ein Taster, den ein Magnet drückt. Tippe auf den Magneten und schau auf die Markierung an Pin 2.",
        ],
        [
          "To compare, you need two equals signs.",
          "Zum Vergleichen brauchst du zwei Gleichheitszeichen.",
          "if (digitalRead(2) == HIGH) {\n  // «The door is open.|Die Tür ist offen.»\n} else {\n  // «The door is shut.|Die Tür ist zu.»\n}",
        ],
      ],
      starter: { setup: BUTTON_AND_LED, loop: "// «Is the door open?|Ist die Tür offen?»\n" },
    },
    {
      title: ["Doorbell", "Türklingel"],
      idea: ["Play a note with tone()", "Töne mit tone()"],
      goal: [
        "Build a bell for your room. While the button on pin 2 is down, the buzzer on pin 8 plays a note of 440 hertz.",
        "Bau eine Klingel für dein Zimmer. Solange der Taster an Pin 2 gedrückt ist, spielt der Summer an Pin 8 einen Ton mit 440 Hertz.",
      ],
      circuit: [SPEAKER, button(2)],
      steps: [
        atStart(pitch(0)),
        when(hold(2), pitch(440), { watchMs: 600 }),
        when(letGo(2), pitch(0)),
      ],
      hints: [
        [
          "Take the passive buzzer. It can play any note: the more hertz, the higher.",
          "Nimm den passiven Summer. Er kann jeden Ton spielen: je mehr Hertz, desto höher.",
        ],
        [
          "A note goes on until you stop it. Put one of these in the if part, and one in the else part.",
          "Ein Ton klingt, bis du ihn stoppst. Eine dieser Zeilen kommt in den if-Teil, die andere in den else-Teil.",
          "tone(8, 440);\nnoTone(8);",
        ],
      ],
      starter: {
        setup:
          "pinMode(8, OUTPUT);\n// «Get pin 2 ready for the button.|Bereite Pin 2 für den Taster vor.»\n",
        loop: "// «tone(pin, hertz) plays. noTone(pin) stops.|tone(Pin, Hertz) spielt. noTone(Pin) stoppt.»\n",
      },
    },
    {
      title: ["Launch keys", "Startknöpfe"],
      idea: ["Both at once: &&", "Beides zugleich: &&"],
      goal: [
        "A rocket needs two astronauts to agree. The LED only shines while the buttons on pins 2 and 3 are both down.",
        "Zum Raketenstart müssen zwei zustimmen. Die LED leuchtet nur, solange die Taster an Pin 2 und 3 beide gedrückt sind.",
      ],
      circuit: [button(2), button(3), lamp(13)],
      steps: [
        atStart(low(13)),
        when(hold(2), low(13)),
        when(hold(3), high(13)),
        when(letGo(2), low(13)),
      ],
      hints: [
        [
          "Only one mouse? Use Step: there a button stays down when you tap it.",
          "Nur eine Maus? Geh Schritt für Schritt: Dabei bleibt ein Taster unten, wenn du ihn antippst.",
        ],
        [
          '&& means "and". Both sides must be true.',
          "&& heißt „und“. Beide Seiten müssen stimmen.",
          "if (digitalRead(2) == LOW &&\n    digitalRead(3) == LOW) {",
        ],
      ],
      starter: {
        setup: `${BUTTON_AND_LED}\n// «And the second button?|Und der zweite Taster?»\n`,
        loop: "// «Are both pressed?|Sind beide gedrückt?»\n",
      },
    },
    {
      title: ["Cookie jar alarm", "Keksdosen-Alarm"],
      idea: ["One or the other: ||", "Das eine oder das andere: ||"],
      goal: [
        "Guard your cookies! The buzzer sounds while the jar is tilted (pin 3), or while someone pushes the button on its lid (pin 2).",
        "Bewache deine Kekse! Der Summer piept, solange die Dose gekippt ist (Pin 3) oder jemand den Taster am Deckel drückt (Pin 2).",
      ],
      circuit: [wired("tilt-switch", { 1: "D3", 2: "GND" }), button(2), BEEPER],
      steps: [
        when(tilted(0), low(8)),
        when(hold(2), high(8)),
        when(tilted(1), high(8)),
        when(letGo(2), high(8)),
        when(tilted(0), low(8)),
      ],
      hints: [
        [
          "Tap the tilt switch and watch the marker on pin 3. Upright it is LOW, and tilted it is HIGH.",
          "Tippe den Neigungsschalter an und schau auf die Markierung an Pin 3. Aufrecht ist sie LOW, gekippt HIGH.",
        ],
        [
          '|| means "or". One true side is enough.',
          "|| heißt „oder“. Es reicht, wenn eine Seite stimmt.",
          "if (digitalRead(2) == LOW ||\n    digitalRead(3) == HIGH) {",
        ],
      ],
      starter: {
        setup: "pinMode(2, INPUT_PULLUP);\npinMode(3, INPUT_PULLUP);\npinMode(8, OUTPUT);",
        loop: "// «Pushed or tilted?|Gedrückt oder gekippt?»\n",
      },
    },
    {
      title: ["Staircase light", "Treppenlicht"],
      idea: ["A press starts a timer", "Ein Druck startet die Zeit"],
      goal: [
        "One tap on the button, and the light stays on for three seconds. Then it goes out by itself.",
        "Einmal auf den Taster tippen, und das Licht bleibt drei Sekunden an. Dann geht es von selbst aus.",
      ],
      circuit: [button(2), lamp(13)],
      steps: [
        atStart(low(13)),
        when(press(2), shinesOnce(13, 3000), { watchMs: 3000 }),
        when(press(2), shinesOnce(13, 3000), { watchMs: 3000 }),
      ],
      hints: [
        ["You need an if, but no else.", "Du brauchst ein if, aber kein else."],
        [
          "Between { and } there is room for many lines: on, wait, off.",
          "Zwischen { und } ist Platz für viele Zeilen: an, warten, aus.",
          "if (digitalRead(2) == LOW) {\n  digitalWrite(13, HIGH);\n  // ...\n}",
        ],
      ],
      starter: { setup: BUTTON_AND_LED, loop: "// «Wait for a press.|Warte auf einen Druck.»\n" },
    },
    {
      title: ["Turbo blinker", "Turbo-Blinker"],
      idea: ["A number in a variable", "Eine Zahl in einer Variablen"],
      goal: [
        "With the slide switch on the left, your bike light blinks slowly: 500 ms on, 500 off. On the right it goes turbo: 100 on, 100 off.",
        "Steht der Schiebeschalter links, blinkt dein Fahrradlicht langsam: 500 ms an, 500 aus. Rechts kommt der Turbo: 100 an, 100 aus.",
      ],
      circuit: [wired("slide-switch", { C: "D2", 2: "GND" }), lamp(13)],
      steps: [
        when(slid(0), blinks(13, 500, 500), { settleMs: 0, watchMs: 3200 }),
        when(slid(1), blinks(13, 100, 100), { settleMs: 1100, watchMs: 1200 }),
        when(slid(0), blinks(13, 500, 500), { watchMs: 3000 }),
      ],
      hints: [
        [
          "A variable is a box with a name. delay(pause) waits for as long as the number in the box says. Use Step to look inside.",
          "Eine Variable ist eine Kiste mit Namen. delay(pause) wartet so lange, wie die Zahl in der Kiste sagt. Geh Schritt für Schritt, dann siehst du hinein.",
        ],
        [
          "On the right, pin 2 is LOW. One equals sign puts a new number into the box. Remember the way back to 500!",
          "Rechts ist Pin 2 LOW. Ein einzelnes Gleichheitszeichen legt eine neue Zahl in die Kiste. Denk an den Weg zurück zu 500!",
          "if (digitalRead(2) == LOW) {\n  pause = 100;\n}",
        ],
      ],
      starter: {
        top: "int pause = 500;",
        setup: BUTTON_AND_LED,
        loop: "// «Let the switch choose the pause.|Lass den Schalter die Pause wählen.»\n\ndigitalWrite(13, HIGH);\ndelay(pause);\ndigitalWrite(13, LOW);\ndelay(pause);",
      },
    },
    {
      title: ["Bedside lamp", "Nachttischlampe"],
      idea: ["Remember with bool", "Merken mit bool"],
      goal: [
        "Press once: on. Press again: off. Holding the button down for a long time counts as one press.",
        "Einmal drücken: an. Noch mal drücken: aus. Langes Drücken zählt nur einmal.",
      ],
      circuit: [button(2), lamp(13)],
      steps: [
        atStart(low(13)),
        when(press(2), high(13)),
        when(press(2), low(13)),
        when(press(2, 1, 1000), high(13)),
        when(press(2, 1, 1300), low(13)),
        when(press(2, 1, 600), high(13)),
      ],
      hints: [
        [
          "A bool is true or false. The ! turns it into its opposite.",
          "Ein bool ist true (wahr) oder false (falsch). Das ! macht daraus das Gegenteil.",
          "isOn = !isOn;\ndigitalWrite(13, isOn);",
        ],
        [
          "loop() runs thousands of times during one press. So after switching, wait until the button is let go.",
          "Während du einmal drückst, läuft loop() tausendfach. Warte deshalb nach dem Umschalten, bis der Taster losgelassen ist.",
          "while (digitalRead(2) == LOW) {\n  delay(20);\n}",
        ],
      ],
      starter: {
        top: "bool isOn = false;",
        setup: BUTTON_AND_LED,
        loop: "if (digitalRead(2) == LOW) {\n  // «Switch over. Then wait for the finger to go.|Umschalten. Dann warten, bis der Finger weg ist.»\n  \n}",
      },
    },
    {
      title: ["Secret knock", "Geheimes Klopfen"],
      idea: ["Count up", "Hochzählen"],
      goal: [
        "The tree house opens after three knocks. On the third press the LED comes on. The fourth switches it off, and the counting starts again.",
        "Das Baumhaus öffnet sich nach dreimal Klopfen. Beim dritten Druck geht die LED an. Der vierte schaltet sie aus, und das Zählen beginnt von vorn.",
      ],
      circuit: [button(2), lamp(13)],
      steps: [
        atStart(low(13)),
        when(press(2, 2), low(13)),
        when(press(2), high(13)),
        when(press(2), low(13)),
        when(press(2, 2), low(13)),
        when(press(2), high(13)),
      ],
      hints: [
        [
          "This adds one. Use Step to watch knocks grow.",
          "So zählst du eins dazu. Geh Schritt für Schritt und sieh zu, wie knocks wächst.",
          "knocks = knocks + 1;",
        ],
        [
          "At 3, switch on. At 4, switch off and go back to 0.",
          "Bei 3 schaltest du ein. Bei 4 schaltest du aus und gehst zurück auf 0.",
          "if (knocks == 4) {\n  digitalWrite(13, LOW);\n  knocks = 0;\n}",
        ],
      ],
      starter: {
        top: "int knocks = 0;",
        setup: BUTTON_AND_LED,
        loop: "if (digitalRead(2) == LOW) {\n  // «Count, and look at the number.|Zähle, und schau dir die Zahl an.»\n  \n  while (digitalRead(2) == LOW) {\n    delay(20);\n  }\n}",
      },
    },
    {
      title: ["Quiz show", "Quizshow"],
      idea: ["Lock and unlock", "Sperren und freigeben"],
      goal: [
        "Who is faster? The button on pin 2 lights the LED on pin 12, and the one on pin 3 lights pin 11. Only the first to press gets a light. The button on pin 4 starts a new round.",
        "Wer ist schneller? Der Taster an Pin 2 schaltet die LED an Pin 12 ein, der an Pin 3 die an Pin 11. Nur wer zuerst drückt, bekommt Licht. Der Taster an Pin 4 startet eine neue Runde.",
      ],
      circuit: [button(2), button(3), button(4), lamp(12), lamp(11)],
      steps: [
        atStart(winner()),
        when(press(2), winner(12), BRISK),
        when(press(3), winner(12), BRISK),
        when(press(4), winner(), BRISK),
        when(press(3), winner(11), BRISK),
        when(press(2), winner(11), BRISK),
        when(press(4), winner(), BRISK),
      ],
      hints: [
        [
          "That is a lot of wires to GND. A breadboard's − rail has room for them all.",
          "Das sind viele Kabel zu GND. Auf der Minus-Leiste eines Steckbretts haben alle Platz.",
        ],
        [
          "A press only counts while nobody has won. The third button switches both LEDs off and sets winner back to 0.",
          "Ein Druck zählt nur, solange niemand gewonnen hat. Der dritte Taster schaltet beide LEDs aus und setzt winner zurück auf 0.",
          "if (winner == 0 && digitalRead(2) == LOW) {\n  winner = 1;\n  digitalWrite(12, HIGH);\n}",
        ],
      ],
      starter: {
        top: "// «0 means: nobody yet.|0 heißt: noch niemand.»\nint winner = 0;",
        setup: "// «Three buttons and two LEDs.|Drei Taster und zwei LEDs.»\n",
        loop: "// «One if for each button.|Ein if für jeden Taster.»\n",
      },
    },
  ],
);
