import {
  angle,
  dots,
  high,
  lcdShows,
  low,
  pitch,
  prints,
  ringLit,
  wails,
} from "@uno/content/tasks/writing/expectations";
import {
  button,
  KNOB,
  kit,
  LCD,
  lamp,
  MATRIX,
  RANGER,
  SPEAKER,
  servo,
  wired,
} from "@uno/content/tasks/writing/kits";
import { defineLevel } from "@uno/content/tasks/writing/level";
import {
  LCD_START,
  LCD_TOP,
  MATRIX_START,
  MATRIX_TOP,
  RANGER_START,
  SERVO_TOP,
} from "@uno/content/tasks/writing/starters";
import {
  after,
  atStart,
  hold,
  letGo,
  set,
  tap,
  turn,
  UNHURRIED,
  when,
} from "@uno/content/tasks/writing/steps";

const HEART = [0x00, 0x66, 0xff, 0xff, 0xff, 0x7e, 0x3c, 0x18];

const LIGHT_DIVIDER = kit(
  { sensor: { defId: "photoresistor" }, fixed: { defId: "resistor", ohms: [8200, 12_000] } },
  ["5V sensor.1", "sensor.2 A0", "A0 fixed.1", "fixed.2 GND"],
);

const SWITCHED_MOTOR = kit(
  { motor: { defId: "dc-motor" }, mosfet: { defId: "mosfet" }, diode: { defId: "diode" } },
  [
    "D9 mosfet.G",
    "mosfet.S GND",
    "mosfet.D motor.MINUS",
    "motor.PLUS 5V",
    "diode.A mosfet.D",
    "diode.K 5V",
  ],
);

const light = (percent: number) => set("sensor", "light", percent);

export const SENSORS = defineLevel(
  4,
  {
    title: ["Sensors and motion", "Sensoren und Bewegung"],
    summary: [
      "Feel light and heat, move motors and fill displays.",
      "Spüre Licht und Wärme, bewege Motoren und fülle Anzeigen.",
    ],
    emblem: "servo",
  },
  [
    {
      title: ["Monster lamp", "Monsterlampe"],
      idea: ["A light sensor", "Ein Lichtsensor"],
      goal: [
        "Monsters hate light. The LED on pin 13 comes on by itself when it gets dark: when A0 reads less than 300.",
        "Monster hassen Licht. Die LED an Pin 13 geht von selbst an, wenn es dunkel wird: wenn A0 weniger als 300 misst.",
      ],
      circuit: [LIGHT_DIVIDER, lamp(13)],
      steps: [
        when(light(90), low(13)),
        when(light(25), high(13)),
        when(light(45), low(13)),
        when(light(5), high(13)),
      ],
      hints: [
        [
          "The sensor and a 10 kΩ resistor share the 5 volts, and A0 measures between them. Tap the resistor to set its value.",
          "Der Sensor und ein Widerstand mit 10 kΩ teilen sich die 5 Volt, und A0 misst dazwischen. Tippe den Widerstand an, um seinen Wert einzustellen.",
        ],
        [
          "Tap the sensor, slide the light and watch the marker on A0. You read it just like the knob.",
          "Tippe den Sensor an, verschiebe das Licht und schau auf die Markierung an A0. Du liest ihn genau wie den Drehregler.",
          "if (analogRead(A0) < 300) {",
        ],
      ],
      starter: { setup: "pinMode(13, OUTPUT);", loop: "// «Is it dark?|Ist es dunkel?»\n" },
    },
    {
      title: ["Penguin thermometer", "Pinguin-Thermometer"],
      idea: ["Decimals with float", "Kommazahlen mit float"],
      goal: [
        "Is it cold enough for the penguins? Keep printing the temperature in degrees Celsius, one number to a line.",
        "Ist es kalt genug für die Pinguine? Gib immer wieder die Temperatur in Grad Celsius aus, eine Zahl pro Zeile.",
      ],
      circuit: [wired("tmp36", { OUT: "A0", VCC: "5V", GND: "GND" })],
      steps: [22, -10, 37, 80].map((degrees) =>
        when(set("tmp36", "temperature", degrees), prints(degrees, 1), UNHURRIED),
      ),
      hints: [
        [
          "At 0 degrees the sensor gives 0.5 volts. Each degree adds a hundredth of a volt.",
          "Bei 0 Grad liefert der Sensor 0,5 Volt. Jedes Grad bringt ein Hundertstel Volt mehr.",
        ],
        [
          "A float can hold decimals. In code they are written with a point.",
          "Ein float kann Kommazahlen speichern. Im Code schreibst du sie mit Punkt.",
          "float celsius = (volts - 0.5) * 100;",
        ],
      ],
      starter: {
        setup: "Serial.begin(9600);",
        loop: "float volts = analogRead(A0) * 5.0 / 1024;\n// «Turn volts into degrees, and print them.|Rechne Volt in Grad um und gib sie aus.»\n\ndelay(500);",
      },
    },
    {
      title: ["Castle gate", "Burgtor"],
      idea: ["A servo and its library", "Ein Servo und seine Bibliothek"],
      goal: [
        "The servo on pin 9 keeps the gate shut at 0 degrees. While you hold the button, it lifts the gate to 90 degrees.",
        "Der Servo an Pin 9 hält das Tor bei 0 Grad geschlossen. Solange du den Taster hältst, hebt er es auf 90 Grad.",
      ],
      circuit: [servo(9), button(2)],
      steps: [
        atStart(angle(0)),
        when(hold(2), angle(90), UNHURRIED),
        when(letGo(2), angle(0), UNHURRIED),
      ],
      hints: [
        [
          "A servo needs power from 5V and GND. Its orders come through SIG.",
          "Ein Servo braucht Strom von 5V und GND. Seine Befehle bekommt er über SIG.",
        ],
        [
          "A library brings new commands with it. This one turns the servo to an angle.",
          "Eine Bibliothek bringt neue Befehle mit. Dieser dreht den Servo auf einen Winkel.",
          "servo.write(90);",
        ],
      ],
      starter: {
        top: SERVO_TOP,
        setup: "servo.attach(9);\npinMode(2, INPUT_PULLUP);",
        loop: "// servo.write(«degrees|Grad»)\n",
      },
    },
    {
      title: ["Robot arm", "Roboterarm"],
      idea: ["Steer a servo", "Einen Servo lenken"],
      goal: [
        "The arm on pin 9 follows your hand: 0 on the knob is 0 degrees, and 1023 is 180 degrees.",
        "Der Arm an Pin 9 folgt deiner Hand: 0 am Regler sind 0 Grad, 1023 sind 180 Grad.",
      ],
      circuit: [servo(9), KNOB],
      steps: [
        [0, 0],
        [1023, 180],
        [256, 45],
        [682, 120],
      ].map(([value, degrees]) => when(turn(value), angle(degrees), UNHURRIED)),
      hints: [
        [
          "Both parts need 5V. One pin can take several wires.",
          "Beide Teile brauchen 5V. An einen Pin passen mehrere Kabel.",
        ],
        [
          "Do you remember map() from the UFO?",
          "Kennst du noch map() vom UFO?",
          "int angle = map(value, 0, 1023, 0, 180);",
        ],
      ],
      starter: {
        top: SERVO_TOP,
        setup: "// «Tell the servo its pin.|Sag dem Servo seinen Pin.»\n",
        loop: "// «Read, convert, turn.|Lesen, umrechnen, drehen.»\n",
      },
    },
    {
      title: ["Museum guard", "Museumswächter"],
      idea: ["A motion sensor", "Ein Bewegungsmelder"],
      goal: [
        "Protect the diamond! While the sensor on pin 2 notices movement, the siren wails: 600 and 900 hertz in turn, 250 ms each. Afterwards it is quiet again.",
        "Beschütze den Diamanten! Solange der Sensor an Pin 2 Bewegung meldet, heult die Sirene: abwechselnd 600 und 900 Hertz, je 250 ms. Danach ist wieder Ruhe.",
      ],
      circuit: [wired("pir", { OUT: "D2", VCC: "5V", GND: "GND" }), SPEAKER],
      steps: [
        atStart(pitch(0)),
        when(tap("pir", "motion"), wails([600, 250], [900, 250]), { settleMs: 100, watchMs: 1900 }),
        after(4000, pitch(0)),
      ],
      hints: [
        [
          "Tap the sensor's dome to wave at it. Pin 2 goes HIGH for a few seconds. It needs no pull-up.",
          "Tippe auf die Kuppel des Sensors, um zu winken. Pin 2 wird für ein paar Sekunden HIGH. Er braucht keinen Pull-up.",
        ],
        [
          "This is half of the siren. Do not forget noTone(8) in the else part.",
          "Das ist die halbe Sirene. Vergiss noTone(8) im else-Teil nicht.",
          "tone(8, 600);\ndelay(250);",
        ],
      ],
      starter: {
        setup: "pinMode(2, INPUT);\npinMode(8, OUTPUT);",
        loop: "// «HIGH means: something moved!|HIGH heißt: Da hat sich etwas bewegt!»\n",
      },
    },
    {
      title: ["Bat ears", "Fledermausohren"],
      idea: ["Time an echo", "Die Zeit bis zum Echo messen"],
      goal: [
        "A bat calls and listens for the echo. Do the same, and keep printing the distance in centimetres, one number to a line.",
        "Eine Fledermaus ruft und lauscht auf das Echo. Mach es ihr nach und gib immer wieder den Abstand in Zentimetern aus, eine Zahl pro Zeile.",
      ],
      circuit: [RANGER],
      steps: [10, 150, 64].map((cm) =>
        when(set("ultrasonic", "distance", cm), prints(cm, 4), UNHURRIED),
      ),
      hints: [
        [
          "pulseIn() measures for how many microseconds a pin is HIGH.",
          "pulseIn() misst, wie viele Mikrosekunden ein Pin HIGH ist.",
          "long echo = pulseIn(ECHO, HIGH);",
        ],
        [
          "Sound takes 58 microseconds for one centimetre there and back. So divide by 58.",
          "Für einen Zentimeter hin und zurück braucht der Schall 58 Mikrosekunden. Teile also durch 58.",
        ],
      ],
      starter: {
        top: "const int TRIG = 7;\nconst int ECHO = 6;",
        setup: `Serial.begin(9600);\n${RANGER_START}`,
        loop: "// «The call.|Der Ruf.»\ndigitalWrite(TRIG, HIGH);\ndelayMicroseconds(10);\ndigitalWrite(TRIG, LOW);\n// «How long does the echo take?|Wie lange braucht das Echo?»\n\ndelay(200);",
      },
    },
    {
      title: ["Wind machine", "Windmaschine"],
      idea: ["Switch a motor safely", "Einen Motor sicher schalten"],
      goal: [
        "A motor needs more current than a pin can give. Let pin 9 switch it through a MOSFET. It spins while you hold the button.",
        "Ein Motor braucht mehr Strom, als ein Pin geben kann. Lass Pin 9 ihn über einen MOSFET schalten. Er dreht sich, solange du den Taster hältst.",
      ],
      circuit: [SWITCHED_MOTOR, button(2)],
      steps: [atStart(low(9)), when(hold(2), high(9), { watchMs: 600 }), when(letGo(2), low(9))],
      hints: [
        [
          "The MOSFET is a switch. When G is HIGH, current flows from 5V through the motor into D, and out of S to GND.",
          "Der MOSFET ist ein Schalter. Ist G HIGH, fließt Strom von 5V durch den Motor in D hinein und aus S heraus zu GND.",
        ],
        [
          "The diode catches the kick that a motor gives when it stops. Its end with the ring, K, points to 5V.",
          "Die Diode fängt den Stoß ab, den ein Motor beim Anhalten abgibt. Ihr Ende mit dem Ring, K, zeigt zu 5V.",
        ],
        [
          "The code is the same as for the torch, with pin 9.",
          "Der Code ist derselbe wie bei der Taschenlampe, nur mit Pin 9.",
        ],
      ],
      starter: {
        setup:
          "// «The button, and the pin for the MOSFET.|Der Taster und der Pin für den MOSFET.»\n",
      },
    },
    {
      title: ["Door sign", "Türschild"],
      idea: ["Write on an LCD", "Auf ein LCD schreiben"],
      goal: [
        'Make a sign for your door. The top line of the LCD says "Secret lab", and the bottom line says "Keep out".',
        "Bau ein Schild für deine Tür. In der oberen Zeile des LCDs steht „Geheimlabor“, in der unteren „Kein Zutritt“.",
      ],
      circuit: [LCD],
      steps: [
        atStart(
          [lcdShows(["Secret lab", "Geheimlabor"], 0), lcdShows(["Keep out", "Kein Zutritt"], 1)],
          { settleMs: 1200, watchMs: 3000 },
        ),
      ],
      hints: [
        [
          "Take the I2C LCD, which needs only four wires. It takes a second to wake up.",
          "Nimm das I2C-LCD, es braucht nur vier Kabel. Zum Aufwachen braucht es eine Sekunde.",
        ],
        [
          "setCursor(column, line) says where to write. Counting starts at 0, so the bottom line is 1.",
          "setCursor(Spalte, Zeile) sagt, wo geschrieben wird. Gezählt wird ab 0, die untere Zeile ist also 1.",
          'lcd.setCursor(0, 1);\nlcd.print("«Keep out|Kein Zutritt»");',
        ],
      ],
      starter: { top: LCD_TOP, setup: `${LCD_START}\n// lcd.print("...")\n` },
    },
    {
      title: ["Pixel heart", "Pixelherz"],
      idea: ["A picture in an array", "Ein Bild in einem Array"],
      goal: [
        "Draw a heart on the LED matrix. Its top half is ready. Finish the picture, and show all eight rows.",
        "Zeichne ein Herz auf die LED-Matrix. Die obere Hälfte ist fertig. Vollende das Bild und zeige alle acht Reihen.",
      ],
      circuit: [MATRIX],
      steps: [atStart(dots(HEART), { settleMs: 2000, watchMs: 500 })],
      hints: [
        [
          "An array is a row of boxes. Each box here is one row of dots: 1 is on, and 0 is off.",
          "Ein Array ist eine Reihe von Kisten. Jede Kiste ist hier eine Reihe Punkte: 1 ist an, 0 ist aus.",
        ],
        [
          "heart[0] is the first row, and heart[7] the last. A for loop shows them all.",
          "heart[0] ist die erste Reihe, heart[7] die letzte. Eine for-Schleife zeigt sie alle.",
          "for (int row = 0; row < 8; row++) {\n  matrix.setRow(0, row, heart[row]);\n}",
        ],
      ],
      starter: {
        top: `${MATRIX_TOP}\n\nbyte heart[8] = {\n  0b00000000,\n  0b01100110,\n  0b11111111,\n  0b11111111,\n  0b00000000,\n  0b00000000,\n  0b00000000,\n  0b00000000\n};`,
        setup: `${MATRIX_START}\n// «This shows only row 1.|Das zeigt nur Reihe 1.»\nmatrix.setRow(0, 1, heart[1]);`,
      },
    },
    {
      title: ["Energy shield", "Energieschild"],
      idea: ["Many LEDs on one pin", "Viele LEDs an einem Pin"],
      goal: [
        "Charge your spaceship's shield with the knob. At 0 the ring on pin 6 is dark, and at 1023 all 12 lights shine. You choose the colour.",
        "Lade den Schild deines Raumschiffs mit dem Regler auf. Bei 0 ist der Ring an Pin 6 dunkel, bei 1023 leuchten alle 12 Lichter. Die Farbe wählst du.",
      ],
      circuit: [
        kit(
          {
            "neopixel-ring": { defId: "neopixel-ring" },
            guard: { defId: "resistor", ohms: [150, 1000] },
          },
          [
            "D6 guard.1",
            "guard.2 neopixel-ring.DI",
            "5V neopixel-ring.VCC",
            "GND neopixel-ring.GND",
          ],
        ),
        KNOB,
      ],
      steps: [
        [0, 0],
        [520, 6],
        [1023, 12],
        [270, 3],
      ].map(([value, count]) => when(turn(value), ringLit(count), UNHURRIED)),
      hints: [
        [
          "First work out how many lights should shine.",
          "Rechne zuerst aus, wie viele Lichter leuchten sollen.",
          "int count = map(analogRead(A0), 0, 1023, 0, 12);",
        ],
        [
          "Colour that many in a for loop. The three numbers are red, green and blue.",
          "Färbe so viele in einer for-Schleife. Die drei Zahlen sind Rot, Grün und Blau.",
          "ring.setPixelColor(i, 0, 80, 120);",
        ],
      ],
      starter: {
        top: "#include <Adafruit_NeoPixel.h>\n\n// «12 lights on pin 6.|12 Lichter an Pin 6.»\nAdafruit_NeoPixel ring(12, 6);",
        setup: "ring.begin();",
        loop: "ring.clear();\n// «Colour some of the lights.|Färbe einige der Lichter.»\n\nring.show();\ndelay(50);",
      },
    },
  ],
);
