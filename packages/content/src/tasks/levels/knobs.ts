import {
  among,
  counts,
  duty,
  fades,
  high,
  lit,
  low,
  neverPrints,
  pitch,
  prints,
} from "@uno/content/tasks/writing/expectations";
import { button, KNOB, lamp, SPEAKER, TRAFFIC_LIGHT } from "@uno/content/tasks/writing/kits";
import { defineLevel } from "@uno/content/tasks/writing/level";
import {
  after,
  atStart,
  hold,
  letGo,
  press,
  send,
  turn,
  UNHURRIED,
  when,
} from "@uno/content/tasks/writing/steps";

const HELLO: [string, string] = ["Hello", "Hallo"];
const READ_KNOB = "int value = analogRead(A0);";

const mood = (pin: number) => among([12, 11, 10], lit(pin));

export const KNOBS = defineLevel(
  3,
  {
    title: ["Knobs and numbers", "Regler und Zahlen"],
    summary: [
      "Turn the knob, dim a light and let the board talk.",
      "Dreh am Regler, dimme Licht und lass das Board reden.",
    ],
    emblem: "knob",
  },
  [
    {
      title: ["Parrot", "Papagei"],
      idea: ["Print to the serial monitor", "Im seriellen Monitor ausgeben"],
      goal: [
        'Your parrot can talk! When you press the button on pin 2, it writes "Hello" in the serial monitor.',
        "Dein Papagei kann sprechen! Wenn du den Taster an Pin 2 drückst, schreibt er „Hallo“ in den seriellen Monitor.",
      ],
      circuit: [button(2)],
      steps: [
        atStart(neverPrints(HELLO)),
        when(press(2), prints(HELLO)),
        when(press(2), prints(HELLO)),
      ],
      hints: [
        [
          "Open the serial monitor to see what the board says.",
          "Öffne den seriellen Monitor. Dort siehst du, was das Board sagt.",
        ],
        [
          "Words go between quotation marks. The delay keeps the parrot from chattering.",
          "Wörter stehen in Anführungszeichen. Das delay sorgt dafür, dass der Papagei nicht plappert.",
          'Serial.println("«Hello|Hallo»");\ndelay(300);',
        ],
      ],
      starter: {
        setup:
          "// «Opens the line to the serial monitor.|Öffnet die Leitung zum seriellen Monitor.»\nSerial.begin(9600);\npinMode(2, INPUT_PULLUP);",
        loop: "// «Pressed? Then say it.|Gedrückt? Dann sag es.»\n",
      },
    },
    {
      title: ["Number spy", "Zahlenspion"],
      idea: ["Measure with analogRead()", "Messen mit analogRead()"],
      goal: [
        "A knob knows more than on and off. Keep printing its number from pin A0, one to a line. How high does it go?",
        "Ein Drehregler kennt mehr als an und aus. Gib seine Zahl von Pin A0 immer wieder aus, eine pro Zeile. Wie hoch geht sie?",
      ],
      circuit: [KNOB],
      steps: [0, 1023, 387, 741].map((value) => when(turn(value), prints(value), UNHURRIED)),
      hints: [
        [
          "The knob needs three wires: 5V and GND on the outside, and OUT to A0. Turn it, and watch the marker on A0.",
          "Der Drehregler braucht drei Kabel: außen 5V und GND, und OUT an A0. Dreh ihn und schau auf die Markierung an A0.",
        ],
        [
          "Without quotation marks, the number in the variable is printed.",
          "Ohne Anführungszeichen wird die Zahl in der Variablen ausgegeben.",
          `${READ_KNOB}\nSerial.println(value);`,
        ],
      ],
      starter: {
        setup: "Serial.begin(9600);",
        loop: "// «Read A0, and print the number.|Lies A0 und gib die Zahl aus.»\n\ndelay(200);",
      },
    },
    {
      title: ["Safe cracker", "Tresorknacker"],
      idea: ["Compare with < and >", "Vergleichen mit < und >"],
      goal: [
        "The safe opens at a secret spot. The LED on pin 13 only shines while the knob is between 600 and 700.",
        "Der Tresor öffnet sich an einer geheimen Stelle. Die LED an Pin 13 leuchtet nur, solange der Regler zwischen 600 und 700 steht.",
      ],
      circuit: [KNOB, lamp(13)],
      steps: [
        when(turn(590), low(13)),
        when(turn(610), high(13)),
        when(turn(710), low(13)),
        when(turn(690), high(13)),
        when(turn(100), low(13)),
      ],
      hints: [
        [
          '> means "more than", and < means "less than".',
          "> heißt „größer als“ und < heißt „kleiner als“.",
        ],
        [
          "Ask two questions, and join them with &&.",
          "Stell zwei Fragen und verbinde sie mit &&.",
          "if (value > 600 && value < 700) {",
        ],
      ],
      starter: {
        setup: "pinMode(13, OUTPUT);",
        loop: `${READ_KNOB}\n// «Is it the secret spot?|Ist das die geheime Stelle?»\n`,
      },
    },
    {
      title: ["Mood meter", "Launenmesser"],
      idea: ["Three ways with else if", "Drei Wege mit else if"],
      goal: [
        "Show your mood on your door. Below 300 on the knob, only green shines. Below 700, only yellow. Above that, only red: keep out!",
        "Zeig deine Laune an der Tür. Unter 300 am Regler leuchtet nur Grün. Unter 700 nur Gelb. Darüber nur Rot: Bleib draußen!",
      ],
      circuit: [TRAFFIC_LIGHT, KNOB],
      steps: [
        when(turn(290), mood(10)),
        when(turn(310), mood(11)),
        when(turn(710), mood(12)),
        when(turn(690), mood(11)),
        when(turn(20), mood(10)),
      ],
      hints: [
        [
          "The board takes the first way that fits, and skips the others. Use Step to see which.",
          "Das Board nimmt den ersten Weg, der passt, und überspringt die anderen. Geh Schritt für Schritt, dann siehst du, welchen.",
          "if (value < 300) {\n  // «green|grün»\n} else if (value < 700) {\n  // «yellow|gelb»\n} else {\n  // «red|rot»\n}",
        ],
        [
          "On each way, switch one light on and the other two off.",
          "Schalte auf jedem Weg ein Licht ein und die beiden anderen aus.",
        ],
      ],
      starter: {
        top: "const int RED = 12;\nconst int YELLOW = 11;\nconst int GREEN = 10;",
        setup: "pinMode(RED, OUTPUT);\npinMode(YELLOW, OUTPUT);\npinMode(GREEN, OUTPUT);",
        loop: `${READ_KNOB}\n`,
      },
    },
    {
      title: ["Brake light", "Bremslicht"],
      idea: ["Half on with analogWrite()", "Halb an mit analogWrite()"],
      goal: [
        "The rear light on pin 9 glows softly, at 40 out of 255. While you brake with the button on pin 2, it shines fully.",
        "Das Rücklicht an Pin 9 glimmt schwach, mit 40 von 255. Solange du mit dem Taster an Pin 2 bremst, leuchtet es ganz hell.",
      ],
      circuit: [lamp(9), button(2)],
      steps: [atStart(duty(9, 40)), when(hold(2), high(9)), when(letGo(2), duty(9, 40))],
      hints: [
        [
          "Pins with a ~ can switch on and off faster than you can see. That is called PWM. The marker shows it as part red, part blue.",
          "Pins mit ~ können schneller an- und ausgehen, als du sehen kannst. Das heißt PWM. Die Markierung ist dann teils rot, teils blau.",
        ],
        ["0 is off, and 255 is fully on.", "0 ist aus, 255 ist ganz an.", "analogWrite(9, 40);"],
      ],
      starter: {
        setup: "pinMode(2, INPUT_PULLUP);\npinMode(9, OUTPUT);",
        loop: "// analogWrite(«pin, 0 to 255|Pin, 0 bis 255»)\n",
      },
    },
    {
      title: ["Cinema lights", "Kinolicht"],
      idea: ["Calculate with a reading", "Mit einem Messwert rechnen"],
      goal: [
        "The film is starting! Dim the LED on pin 9 with the knob, smoothly from dark at 0 to fully bright at 1023.",
        "Der Film fängt an! Dimme die LED an Pin 9 mit dem Regler, stufenlos von dunkel bei 0 bis ganz hell bei 1023.",
      ],
      circuit: [KNOB, lamp(9)],
      steps: [
        when(turn(0), low(9)),
        when(turn(400), duty(9, 100)),
        when(turn(1023), high(9)),
        when(turn(720), duty(9, 180)),
      ],
      hints: [
        [
          "The knob goes up to 1023, but analogWrite only up to 255. That is about a quarter.",
          "Der Regler geht bis 1023, analogWrite aber nur bis 255. Das ist etwa ein Viertel.",
        ],
        [
          "The / divides. Turn the knob, and watch the red part of the marker on pin 9 grow.",
          "Das / teilt. Dreh am Regler und sieh zu, wie der rote Teil der Markierung an Pin 9 wächst.",
          "analogWrite(9, value / 4);",
        ],
      ],
      starter: {
        setup: "pinMode(9, OUTPUT);",
        loop: `${READ_KNOB}\n// «Turn it into a brightness.|Mach daraus eine Helligkeit.»\n`,
      },
    },
    {
      title: ["UFO sound", "UFO-Sound"],
      idea: ["Convert with map()", "Umrechnen mit map()"],
      goal: [
        "Play the sound of a UFO. The knob slides the buzzer's note from 200 hertz at 0 up to 1000 hertz at 1023.",
        "Spiel den Klang eines UFOs. Der Regler schiebt den Ton des Summers von 200 Hertz bei 0 bis auf 1000 Hertz bei 1023.",
      ],
      circuit: [SPEAKER, KNOB],
      steps: [
        when(turn(0), pitch(200)),
        when(turn(1023), pitch(1000)),
        when(turn(256), pitch(400)),
        when(turn(768), pitch(800)),
      ],
      hints: [
        [
          "map() turns a number from one range into another. It needs the number, the old range and the new range.",
          "map() rechnet eine Zahl von einem Bereich in einen anderen um. Es braucht die Zahl, den alten und den neuen Bereich.",
        ],
        [
          "Hand the result to tone().",
          "Gib das Ergebnis an tone() weiter.",
          "int hertz = map(value, 0, 1023, 200, 1000);",
        ],
      ],
      starter: {
        setup: "pinMode(8, OUTPUT);",
        loop: `${READ_KNOB}\n// «Turn it into a note.|Mach daraus einen Ton.»\n\ndelay(20);`,
      },
    },
    {
      title: ["Sleeping dragon", "Schlafender Drache"],
      idea: ["Fade with a for loop", "Dimmen mit einer for-Schleife"],
      goal: [
        "The dragon's nose on pin 9 glows as it breathes: slowly brighter, slowly darker, again and again. One breath takes two to five seconds.",
        "Die Nase des Drachen an Pin 9 glüht beim Atmen: langsam heller, langsam dunkler, immer wieder. Ein Atemzug dauert zwei bis fünf Sekunden.",
      ],
      circuit: [lamp(9)],
      steps: [atStart(fades(9), { settleMs: 0, watchMs: 10_000 })],
      hints: [
        [
          "The counter of a for loop can be the brightness.",
          "Der Zähler einer for-Schleife kann die Helligkeit sein.",
          "analogWrite(9, glow);\ndelay(5);",
        ],
        [
          "A second loop counts down again. glow-- takes one away.",
          "Eine zweite Schleife zählt wieder herunter. glow-- zieht eins ab.",
          "for (int glow = 255; glow >= 0; glow--) {",
        ],
      ],
      starter: {
        setup: "pinMode(9, OUTPUT);",
        loop: "for (int glow = 0; glow <= 255; glow++) {\n  // «Breathe in.|Einatmen.»\n  \n}\n// «Breathe out.|Ausatmen.»\n",
      },
    },
    {
      title: ["Countdown", "Countdown"],
      idea: ["Print a counter", "Einen Zähler ausgeben"],
      goal: [
        "Press the button, and the monitor counts 5, 4, 3, 2, 1, one number a second. Then the engine on pin 13 fires, and stays on.",
        "Drück den Taster, und der Monitor zählt 5, 4, 3, 2, 1, jede Sekunde eine Zahl. Dann zündet das Triebwerk an Pin 13 und bleibt an.",
      ],
      circuit: [button(2), lamp(13)],
      steps: [
        atStart(low(13)),
        when(press(2), counts([5, 4, 3, 2, 1], 1000), { watchMs: 5300 }),
        after(6500, high(13)),
      ],
      hints: [
        [
          "Put a for loop that counts down inside the if.",
          "Setz eine for-Schleife, die herunterzählt, in das if.",
          "for (int n = 5; n >= 1; n--) {",
        ],
        [
          "In the loop, print n and wait a second. Switch the engine on after the loop.",
          "In der Schleife gibst du n aus und wartest eine Sekunde. Das Triebwerk zündest du nach der Schleife.",
        ],
      ],
      starter: {
        setup: "Serial.begin(9600);\npinMode(2, INPUT_PULLUP);\npinMode(13, OUTPUT);",
        loop: "if (digitalRead(2) == LOW) {\n  // «Count down, then lift off!|Herunterzählen, dann abheben!»\n  \n}",
      },
    },
    {
      title: ["Mission control", "Bodenstation"],
      idea: ["Listen with Serial.read()", "Zuhören mit Serial.read()"],
      goal: [
        "Send orders to your Mars rover from the serial monitor. A 1 switches its lamp on pin 13 on, and a 0 switches it off. Anything else changes nothing.",
        "Schick deinem Marsauto Befehle aus dem seriellen Monitor. Eine 1 schaltet seine Lampe an Pin 13 ein, eine 0 schaltet sie aus. Alles andere ändert nichts.",
      ],
      circuit: [lamp(13)],
      steps: [
        atStart(low(13)),
        when(send("1"), high(13)),
        when(send("x"), high(13)),
        when(send("0"), low(13)),
        when(send("7"), low(13)),
        when(send("1"), high(13)),
      ],
      hints: [
        [
          "Type into the line under the serial monitor while the sketch runs, and send it.",
          "Tippe in die Zeile unter dem seriellen Monitor, während der Sketch läuft, und sende sie.",
        ],
        [
          "A single character goes between single quotes. Use a second if for the 0, not an else: the end of the line is a character too.",
          "Ein einzelnes Zeichen steht in einfachen Anführungszeichen. Nimm für die 0 ein zweites if, kein else: Auch das Zeilenende ist ein Zeichen.",
          "if (order == '1') {",
        ],
      ],
      starter: {
        setup: "Serial.begin(9600);\npinMode(13, OUTPUT);",
        loop: "if (Serial.available() > 0) {\n  char order = Serial.read();\n  // «Which order is it?|Welcher Befehl ist es?»\n  \n}",
      },
    },
  ],
);
