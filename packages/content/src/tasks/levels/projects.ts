import {
  angle,
  blinks,
  dotAt,
  high,
  lcdShows,
  low,
  neverPrints,
  pitch,
  playsOnce,
  prints,
  throwsDice,
} from "@uno/content/tasks/writing/expectations";
import {
  BEEPER,
  button,
  LCD,
  MATRIX,
  RANGER,
  READER,
  SPEAKER,
  servo,
  wired,
} from "@uno/content/tasks/writing/kits";
import { defineLevel } from "@uno/content/tasks/writing/level";
import {
  KEYPAD_TOP,
  LCD_START,
  LCD_TOP,
  MATRIX_START,
  MATRIX_TOP,
  RANGER_START,
  RANGER_TOP,
  READER_START,
  READER_TOP,
  SERVO_TOP,
} from "@uno/content/tasks/writing/starters";
import { after, atStart, press, set, tap, when } from "@uno/content/tasks/writing/steps";

const WELCOME: [string, string] = ["Welcome", "Willkommen"];
const STOP: [string, string] = ["Stop", "Halt"];
const LOCKED: [string, string] = ["Locked", "Gesperrt"];
/** The sensor measures only every two seconds, and a sketch may ask just too early. */
const SLOW_SENSOR = { settleMs: 4400, watchMs: 500 };
const BRISK = { settleMs: 100 };

const PARALLEL_LCD = wired("lcd", {
  VSS: "GND",
  VDD: "5V",
  V0: "GND",
  RW: "GND",
  RS: "D12",
  E: "D11",
  D4: "D5",
  D5: "D4",
  D6: "D3",
  D7: "D2",
});
const KEYPAD = wired("keypad", {
  R1: "D9",
  R2: "D8",
  R3: "D7",
  R4: "D6",
  C1: "D5",
  C2: "D4",
  C3: "D3",
  C4: "D2",
});

const distance = (cm: number) => set("ultrasonic", "distance", cm);
const stick = (x: number, y: number) => [set("joystick", "x", x), set("joystick", "y", y)];
const type = (keys: string) => [...keys].map((key) => tap("keypad", `key${key}`));
const present = (what: "card" | "tag") => tap("rfid", what, 1, 400);
const weather = (degrees: number, percent: number) =>
  when(
    [set("dht11", "temperature", degrees), set("dht11", "humidity", percent)],
    [lcdShows(degrees, 0), lcdShows(percent, 1)],
    SLOW_SENSOR,
  );

export const PROJECTS = defineLevel(
  5,
  {
    title: ["Real projects", "Echte Projekte"],
    summary: [
      "Put it all together: games, gadgets and a vault.",
      "Jetzt kommt alles zusammen: Spiele, Geräte und ein Tresor.",
    ],
    emblem: "matrix",
  },
  [
    {
      title: ["Lucky dice", "Glückswürfel"],
      idea: ["Chance with random()", "Zufall mit random()"],
      goal: [
        "Lost the dice? Each press of the button prints one number from 1 to 6, and nobody knows which.",
        "Würfel verloren? Jeder Druck auf den Taster gibt eine Zahl von 1 bis 6 aus, und niemand weiß vorher, welche.",
      ],
      circuit: [button(2)],
      steps: [atStart([], BRISK), when(press(2, 18), throwsDice(18), BRISK)],
      hints: [
        [
          "random() never gives its second number. So this gives 1 to 6.",
          "random() liefert nie seine zweite Zahl. Das hier ergibt also 1 bis 6.",
          "int eyes = random(1, 7);",
        ],
        [
          "One press, one number: wait until the button is let go, as with the bedside lamp.",
          "Ein Druck, eine Zahl: Warte wie bei der Nachttischlampe, bis der Taster losgelassen ist.",
        ],
      ],
      starter: {
        setup:
          "Serial.begin(9600);\npinMode(2, INPUT_PULLUP);\n// «Noise on an empty pin shuffles the numbers.|Rauschen an einem leeren Pin mischt die Zahlen.»\nrandomSeed(analogRead(A0));",
      },
    },
    {
      title: ["Victory tune", "Siegesmelodie"],
      idea: ["A melody in an array", "Eine Melodie in einem Array"],
      goal: [
        "You won! A press of the button plays 262, 330, 392, 523, 392 and 523 hertz, 300 ms each. Then it is quiet.",
        "Gewonnen! Ein Druck auf den Taster spielt 262, 330, 392, 523, 392 und 523 Hertz, jeweils 300 ms. Dann ist es still.",
      ],
      circuit: [SPEAKER, button(2)],
      steps: [
        atStart(pitch(0)),
        when(press(2), playsOnce([262, 330, 392, 523, 392, 523], 300), { watchMs: 2500 }),
      ],
      hints: [
        [
          "Put all six notes into the array, with commas between them.",
          "Schreib alle sechs Töne in das Array, mit Kommas dazwischen.",
        ],
        [
          "Go through them with a for loop. After it comes noTone(8).",
          "Geh sie mit einer for-Schleife durch. Danach kommt noTone(8).",
          "tone(8, notes[i]);\ndelay(300);",
        ],
      ],
      starter: {
        top: "int notes[] = {262, 330};",
        setup: "pinMode(2, INPUT_PULLUP);\npinMode(8, OUTPUT);",
      },
    },
    {
      title: ["Stopwatch", "Stoppuhr"],
      idea: ["Measure time with millis()", "Zeit messen mit millis()"],
      goal: [
        "Can you hold the button for exactly two seconds? When you let go, the monitor shows how many milliseconds it was.",
        "Kannst du den Taster genau zwei Sekunden halten? Wenn du loslässt, zeigt der Monitor, wie viele Millisekunden es waren.",
      ],
      circuit: [button(2)],
      steps: [
        atStart([]),
        ...[2000, 700, 1300].map((ms) => when(press(2, 1, ms), prints(ms, 100))),
      ],
      hints: [
        [
          "millis() is the board's clock. Note the time when the press begins. It needs a big box: unsigned long.",
          "millis() ist die Uhr des Boards. Merk dir die Zeit, wenn das Drücken beginnt. Sie braucht eine große Kiste: unsigned long.",
          "unsigned long start = millis();",
        ],
        [
          "Wait with while until the button is let go. Then take the start away from the time now.",
          "Warte mit while, bis der Taster losgelassen ist. Zieh dann den Start von der jetzigen Zeit ab.",
          "Serial.println(millis() - start);",
        ],
      ],
      starter: { setup: "Serial.begin(9600);\npinMode(2, INPUT_PULLUP);" },
    },
    {
      title: ["Parking helper", "Einparkhilfe"],
      idea: ["A function that answers", "Eine Funktion, die antwortet"],
      goal: [
        "Do not scratch the car! Closer than 50 cm, the buzzer beeps: 200 ms on, 200 off. Closer than 20 cm, it stays on. Further away it is quiet.",
        "Bloß keine Beule! Unter 50 cm piept der Summer: 200 ms an, 200 aus. Unter 20 cm bleibt er an. Weiter weg ist er still.",
      ],
      circuit: [RANGER, BEEPER],
      steps: [
        when(distance(55), low(8), { watchMs: 600 }),
        when(distance(45), blinks(8, 200, 200), { watchMs: 1600 }),
        when(distance(16), high(8), { watchMs: 600 }),
        when(distance(24), blinks(8, 200, 200), { watchMs: 1600 }),
        when(distance(120), low(8), { watchMs: 600 }),
      ],
      hints: [
        [
          "centimetres() hands back a number with return. Keep it in a variable.",
          "centimetres() gibt mit return eine Zahl zurück. Leg sie in eine Variable.",
          "int cm = centimetres();",
        ],
        [
          "There are three ways, as with the mood meter. Ask about the smallest distance first.",
          "Es gibt drei Wege, wie beim Launenmesser. Frag zuerst nach dem kleinsten Abstand.",
          "if (cm < 20) {\n} else if (cm < 50) {\n} else {\n}",
        ],
      ],
      starter: { top: RANGER_TOP, setup: `${RANGER_START}\npinMode(8, OUTPUT);` },
    },
    {
      title: ["Weather station", "Wetterstation"],
      idea: ["A sensor and a display", "Ein Sensor und eine Anzeige"],
      goal: [
        "Be the weather reporter. The LCD shows the temperature in its top line and the humidity in its bottom line, always up to date.",
        "Mach den Wetterbericht. Das LCD zeigt oben die Temperatur und unten die Luftfeuchtigkeit, immer aktuell.",
      ],
      circuit: [wired("dht11", { DATA: "D2", VCC: "5V", GND: "GND" }), LCD],
      steps: [weather(31, 74), weather(8, 45)],
      hints: [
        [
          "The library does the measuring. The sensor has something new every two seconds.",
          "Das Messen erledigt die Bibliothek. Der Sensor hat alle zwei Sekunden etwas Neues.",
          "int celsius = sensor.readTemperature();\nint percent = sensor.readHumidity();",
        ],
        [
          "Old digits stay on the LCD until you wipe them: 8 written over 31 reads 81!",
          "Alte Ziffern bleiben stehen, bis du sie wegwischst: Eine 8 über der 31 ergibt 81!",
          "lcd.clear();",
        ],
      ],
      starter: {
        top: `#include <DHT.h>\n${LCD_TOP}\nDHT sensor(2, DHT11);`,
        setup: `${LCD_START}\nsensor.begin();`,
        loop: "// «Measure, wipe, write.|Messen, wischen, schreiben.»\n\ndelay(2000);",
      },
    },
    {
      title: ["Goal counter", "Torzähler"],
      idea: ["An LCD with ten wires", "Ein LCD mit zehn Kabeln"],
      goal: [
        "Goal! The big LCD shows the score. It starts at 0, and each press of the button on pin 8 adds one.",
        "Tor! Das große LCD zeigt den Spielstand. Er beginnt bei 0, und jeder Druck auf den Taster an Pin 8 zählt eins dazu.",
      ],
      circuit: [PARALLEL_LCD, button(8)],
      steps: [
        atStart(lcdShows(0)),
        when(press(8), lcdShows(1)),
        when(press(8, 3), lcdShows(4)),
        when(press(8, 1, 1000), lcdShows(5)),
      ],
      hints: [
        [
          'Work down the list, one wire at a time. V0 sets the contrast and RW means "write": without them on GND, the LCD stays blank.',
          "Arbeite die Liste Kabel für Kabel ab. V0 regelt den Kontrast und RW heißt „schreiben“: Ohne die beiden an GND bleibt das LCD leer.",
        ],
        [
          "Count as for the secret knock. Show the score in setup(), and again after each goal.",
          "Zähle wie beim geheimen Klopfen. Zeig den Stand in setup() und nach jedem Tor neu.",
          "lcd.clear();\nlcd.print(goals);",
        ],
      ],
      starter: {
        top: "#include <LiquidCrystal.h>\n\n// RS, E, D4, D5, D6, D7\nLiquidCrystal lcd(12, 11, 5, 4, 3, 2);\nint goals = 0;",
        setup: "lcd.begin(16, 2);\npinMode(8, INPUT_PULLUP);",
      },
    },
    {
      title: ["Pixel pilot", "Pixelpilot"],
      idea: ["Steer in two directions", "In zwei Richtungen lenken"],
      goal: [
        "Fly one dot across the matrix with the joystick. A0 picks the column and A1 picks the row, each from 0 to 7.",
        "Flieg mit dem Joystick einen Punkt über die Matrix. A0 wählt die Spalte und A1 die Reihe, jeweils von 0 bis 7.",
      ],
      circuit: [MATRIX, wired("joystick", { VRX: "A0", VRY: "A1", VCC: "5V", GND: "GND" })],
      steps: [
        when(stick(0, 0), dotAt(0, 0)),
        when(stick(1023, 0), dotAt(0, 7)),
        when(stick(330, 1023), dotAt(7, 2)),
        when(stick(750, 470), dotAt(3, 5)),
      ],
      hints: [
        [
          "A joystick is two knobs in one. Dividing by 128 turns 0 to 1023 into 0 to 7.",
          "Ein Joystick ist zwei Drehregler in einem. Geteilt durch 128 wird aus 0 bis 1023 genau 0 bis 7.",
          "int column = analogRead(A0) / 128;",
        ],
        [
          "Wipe away the old dot before you draw the new one.",
          "Wisch den alten Punkt weg, bevor du den neuen zeichnest.",
          "matrix.clearDisplay(0);\nmatrix.setLed(0, row, column, true);",
        ],
      ],
      starter: {
        top: MATRIX_TOP,
        setup: MATRIX_START,
        loop: "// «Read, wipe, draw.|Lesen, wischen, zeichnen.»\n\ndelay(50);",
      },
    },
    {
      title: ["Club card", "Clubausweis"],
      idea: ["Recognise an RFID card", "Eine RFID-Karte erkennen"],
      goal: [
        'Members only! For the card, the monitor says "Welcome". For the key fob, it says "Stop". The card\'s number begins with 0xA3.',
        "Nur für Mitglieder! Bei der Karte schreibt der Monitor „Willkommen“, beim Anhänger „Halt“. Die Nummer der Karte beginnt mit 0xA3.",
      ],
      circuit: [READER],
      steps: [
        atStart([neverPrints(WELCOME), neverPrints(STOP)]),
        when(present("tag"), [prints(STOP), neverPrints(WELCOME)]),
        when(present("card"), [prints(WELCOME), neverPrints(STOP)]),
        when(present("tag"), prints(STOP)),
      ],
      hints: [
        [
          "Careful: the reader takes 3.3V. 5V would break it.",
          "Vorsicht: Der Leser bekommt 3.3V. Mit 5V geht er kaputt.",
        ],
        [
          "Each card has its own number, made of four bytes. Looking at the first is enough here.",
          "Jede Karte hat ihre eigene Nummer aus vier Bytes. Hier reicht ein Blick auf das erste.",
          "if (reader.uid.uidByte[0] == 0xA3) {",
        ],
      ],
      starter: {
        top: READER_TOP,
        setup: `Serial.begin(9600);\n${READER_START}`,
        loop: "if (seesCard()) {\n  // «Who is it?|Wer ist es?»\n  \n  reader.PICC_HaltA();\n}",
      },
    },
    {
      title: ["Code lock", "Zahlenschloss"],
      idea: ["Collect text in a String", "Text in einem String sammeln"],
      goal: [
        "Lock up your diary. Type 427 and then #, and the servo on pin 10 opens to 90 degrees. A # after anything else shuts it at 0 degrees.",
        "Schließ dein Tagebuch ein. Tippe 427 und dann #, und der Servo an Pin 10 öffnet auf 90 Grad. Ein # nach etwas anderem schließt ihn auf 0 Grad.",
      ],
      circuit: [KEYPAD, servo(10)],
      steps: [
        atStart(angle(0)),
        when(type("724#"), angle(0), BRISK),
        when(type("427"), angle(0), BRISK),
        when(type("#"), angle(90), BRISK),
        when(type("42#"), angle(0), BRISK),
      ],
      hints: [
        [
          "A String holds text. Add each key to it, unless the key is the #.",
          "Ein String speichert Text. Häng jede Taste an, außer es ist das #.",
          "typed += key;",
        ],
        [
          "At a #, compare and move the servo. Then empty the String for the next try.",
          "Bei # vergleichst du und bewegst den Servo. Leere dann den String für den nächsten Versuch.",
          'if (typed == "427") {\n  // ...\n}\ntyped = "";',
        ],
      ],
      starter: {
        top: `#include <Servo.h>\n${KEYPAD_TOP}\nServo servo;\nString typed = "";`,
        setup: "servo.attach(10);\nservo.write(0);",
        loop: "char key = keypad.getKey();\nif (key != NO_KEY) {\n  // «A digit, or the #?|Eine Ziffer oder das #?»\n  \n}",
      },
    },
    {
      title: ["Treasure vault", "Schatzkammer"],
      idea: ["Your masterpiece", "Dein Meisterstück"],
      goal: [
        'The LCD says "Locked", and the servo on pin 6 is at 0 degrees. Only the card (0xA3) opens the vault: "Open" and 90 degrees, for three seconds. Then it locks again.',
        "Das LCD zeigt „Gesperrt“, der Servo an Pin 6 steht auf 0 Grad. Nur die Karte (0xA3) öffnet die Kammer: „Offen“ und 90 Grad, drei Sekunden lang. Dann schließt sie wieder.",
      ],
      circuit: [READER, servo(6), LCD],
      steps: [
        atStart([lcdShows(LOCKED), angle(0)], { settleMs: 1800 }),
        when(present("tag"), angle(0), { settleMs: 0, watchMs: 1500 }),
        when(present("card"), [lcdShows(["Open", "Offen"]), angle(90)], {
          settleMs: 0,
          watchMs: 1800,
        }),
        after(4000, [lcdShows(LOCKED), angle(0)]),
      ],
      hints: [
        [
          "Build one part at a time, and try each: first the LCD, then the servo, then the reader.",
          "Bau ein Teil nach dem anderen und probiere jedes aus: erst das LCD, dann den Servo, dann den Leser.",
        ],
        [
          "A function saves you from writing the same thing twice. Call it in setup(), and again after the three seconds.",
          "Mit einer Funktion musst du nichts doppelt schreiben. Ruf sie in setup() auf und noch einmal nach den drei Sekunden.",
          'void lock() {\n  servo.write(0);\n  lcd.clear();\n  lcd.print("«Locked|Gesperrt»");\n}',
        ],
      ],
      starter: {
        top: `${SERVO_TOP}\n\n${LCD_TOP}\n\n${READER_TOP}`,
        setup: `${LCD_START}\n${READER_START}\nservo.attach(6);`,
      },
    },
  ],
);
