import { blinks, high, lit, shinesOnce, takeTurns } from "@uno/content/tasks/writing/expectations";
import { BEEPER, colourLamp, lamp, TRAFFIC_LIGHT } from "@uno/content/tasks/writing/kits";
import { defineLevel } from "@uno/content/tasks/writing/level";
import { atStart } from "@uno/content/tasks/writing/steps";

const watching = (watchMs: number) => ({ settleMs: 0, watchMs });
const threeTimes = (ms: number) => [ms, 200, ms, 200, ms];

export const LIGHTS = defineLevel(
  1,
  {
    title: ["Lights and timing", "Licht und Zeit"],
    summary: [
      "Make LEDs shine, blink and send secret signals.",
      "Lass LEDs leuchten, blinken und Geheimzeichen senden.",
    ],
    emblem: "led",
  },
  [
    {
      title: ["First light", "Das erste Licht"],
      idea: ["Switch a pin on", "Einen Pin einschalten"],
      goal: [
        "It is dark in the cave! Wire an LED and a resistor to pin 13, and switch it on with your code.",
        "In der Höhle ist es dunkel! Schließe eine LED mit Widerstand an Pin 13 an und schalte sie mit deinem Code ein.",
      ],
      circuit: [lamp(13)],
      steps: [atStart(high(13), { watchMs: 2500 })],
      hints: [
        [
          "Add an LED and a resistor. To make a wire, tap one pin and then another. The current flows from pin 13 through the resistor into the LED's +, and from − back to GND.",
          "Hol dir eine LED und einen Widerstand. Für ein Kabel tippst du erst einen Pin an, dann den anderen. Der Strom fließt von Pin 13 durch den Widerstand in das + der LED und von − zurück zu GND.",
        ],
        [
          "Press Run and look at the marker on pin 13. Blue is LOW, which means off. You want red: HIGH.",
          "Starte den Sketch und schau auf die Markierung an Pin 13. Blau ist LOW, also aus. Du willst Rot: HIGH.",
        ],
        [
          "Change LOW to HIGH, all in capital letters.",
          "Ändere LOW in HIGH, alles in Großbuchstaben.",
          "digitalWrite(13, HIGH);",
        ],
      ],
      starter: {
        setup: "// «Pin 13 sends out current.|Pin 13 gibt Strom ab.»\npinMode(13, OUTPUT);",
        loop: "// «LOW is off. What is on?|LOW ist aus. Was ist an?»\ndigitalWrite(13, LOW);",
      },
    },
    {
      title: ["Firefly", "Glühwürmchen"],
      idea: ["Wait with delay()", "Warten mit delay()"],
      goal: [
        "Make a firefly glow on pin 13: one second on, one second off, all night long.",
        "Lass an Pin 13 ein Glühwürmchen leuchten: eine Sekunde an, eine Sekunde aus, die ganze Nacht.",
      ],
      circuit: [lamp(13)],
      steps: [atStart(blinks(13, 1000, 1000), watching(6500))],
      hints: [
        [
          "delay(1000) waits 1000 milliseconds. That is one second.",
          "delay(1000) wartet 1000 Millisekunden. Das ist eine Sekunde.",
        ],
        [
          "Does it seem to stay on? Go through it line by line with Step. After the last line, loop() starts again at once, so you need to wait after switching off too.",
          "Bleibt die LED scheinbar an? Geh Schritt für Schritt durch den Sketch. Nach der letzten Zeile beginnt loop() sofort von vorn. Du musst also auch nach dem Ausschalten warten.",
        ],
        [
          "Add these two lines.",
          "Ergänze diese zwei Zeilen.",
          "digitalWrite(13, LOW);\ndelay(1000);",
        ],
      ],
      starter: {
        setup: "pinMode(13, OUTPUT);",
        loop: "digitalWrite(13, HIGH);\ndelay(1000);\n// «Now switch off, and wait again.|Jetzt ausschalten und wieder warten.»\n",
      },
    },
    {
      title: ["Lighthouse", "Leuchtturm"],
      idea: ["Make a pin an output", "Einen Pin zum Ausgang machen"],
      goal: [
        "Ships know each lighthouse by its rhythm. Yours stands on pin 8: it flashes for half a second, then stays dark for two seconds.",
        "Schiffe erkennen jeden Leuchtturm an seinem Takt. Deiner steht an Pin 8: Er blitzt eine halbe Sekunde und bleibt dann zwei Sekunden dunkel.",
      ],
      circuit: [lamp(8)],
      steps: [atStart(blinks(8, 500, 2000), watching(8000))],
      hints: [
        [
          "A pin only gives enough current once it is an output. Write this in setup().",
          "Ein Pin gibt erst genug Strom, wenn er ein Ausgang ist. Schreib das in setup().",
          "pinMode(8, OUTPUT);",
        ],
        [
          "Half a second is 500 milliseconds. Two seconds are 2000.",
          "Eine halbe Sekunde sind 500 Millisekunden. Zwei Sekunden sind 2000.",
        ],
        [
          "This is the flash. The dark part looks much the same.",
          "Das ist der Blitz. Die Pause sieht ganz ähnlich aus.",
          "digitalWrite(8, HIGH);\ndelay(500);",
        ],
      ],
      starter: {
        setup: "// «Make pin 8 an output.|Mach Pin 8 zum Ausgang.»\n",
        loop: "// «On, wait, off, wait.|An, warten, aus, warten.»\n",
      },
    },
    {
      title: ["Birthday candle", "Geburtstagskerze"],
      idea: ["setup() runs only once", "setup() läuft nur einmal"],
      goal: [
        "The candle on pin 8 burns for three seconds. Then you blow it out, and it stays out.",
        "Die Kerze an Pin 8 brennt drei Sekunden. Dann pustest du sie aus, und sie bleibt aus.",
      ],
      circuit: [lamp(8)],
      steps: [atStart(shinesOnce(8, 3000), watching(10_000))],
      hints: [
        [
          "Whatever is in loop() happens again and again. Whatever is in setup() happens once.",
          "Was in loop() steht, passiert immer wieder. Was in setup() steht, passiert nur einmal.",
        ],
        [
          "Switch on, wait and switch off, all in setup(). loop() may stay empty.",
          "Einschalten, warten, ausschalten: alles in setup(). loop() darf leer bleiben.",
          "digitalWrite(8, HIGH);\ndelay(3000);",
        ],
      ],
      starter: {
        setup: "pinMode(8, OUTPUT);\n// «This part runs once.|Dieser Teil läuft einmal.»\n",
        loop: "// «This part runs again and again.|Dieser Teil läuft immer wieder.»",
      },
    },
    {
      title: ["Police car", "Polizeiauto"],
      idea: ["Two pins take turns", "Zwei Pins wechseln sich ab"],
      goal: [
        "Out of the way! A red LED on pin 12 and a blue one on pin 11 take turns, 300 milliseconds each.",
        "Platz da! Eine rote LED an Pin 12 und eine blaue an Pin 11 wechseln sich ab, jede 300 Millisekunden.",
      ],
      circuit: [lamp(12, "red"), lamp(11, "blue")],
      steps: [atStart(takeTurns([12, 11], [lit(12), 300], [lit(11), 300]), watching(4000))],
      hints: [
        [
          "Tap an LED to choose its colour. Each LED needs its own resistor, but they can share a GND pin.",
          "Tippe eine LED an, um ihre Farbe zu wählen. Jede LED braucht ihren eigenen Widerstand. Einen GND-Pin dürfen sie sich teilen.",
        ],
        [
          "Set both pins, and only then wait. Then do it the other way round.",
          "Stell erst beide Pins ein und warte dann. Danach machst du es andersherum.",
          "digitalWrite(12, HIGH);\ndigitalWrite(11, LOW);\ndelay(300);",
        ],
      ],
      starter: {
        setup: "pinMode(12, OUTPUT);\n// «And pin 11?|Und Pin 11?»\n",
        loop: "// «Red on, blue off, wait.|Rot an, Blau aus, warten.»\n\n// «Red off, blue on, wait.|Rot aus, Blau an, warten.»\n",
      },
    },
    {
      title: ["Alarm clock", "Wecker"],
      idea: ["Give a pin a name", "Einem Pin einen Namen geben"],
      goal: [
        "Wake up! The buzzer on pin 8 goes beep-beep: 100 milliseconds on, 100 off, 100 on, then 700 off. You can see it sound.",
        "Aufstehen! Der Summer an Pin 8 macht piep-piep: 100 Millisekunden an, 100 aus, 100 an, dann 700 aus. Du siehst, wenn er piept.",
      ],
      circuit: [BEEPER],
      steps: [atStart(blinks(8, 100, 100, 100, 700), watching(4000))],
      hints: [
        [
          "An active buzzer is switched just like an LED, and needs no resistor. Its + goes to the pin.",
          "Einen aktiven Summer schaltest du wie eine LED. Er braucht keinen Widerstand. Sein + kommt an den Pin.",
        ],
        [
          "BUZZER is now a name for 8. You need this twice, with a longer wait at the very end.",
          "BUZZER ist jetzt ein Name für 8. Das hier brauchst du zweimal, ganz am Ende mit längerer Pause.",
          "digitalWrite(BUZZER, HIGH);\ndelay(100);\ndigitalWrite(BUZZER, LOW);\ndelay(100);",
        ],
      ],
      starter: {
        top: "// «A name is easier to read than a number.|Ein Name liest sich leichter als eine Zahl.»\nconst int BUZZER = 8;",
        setup: "pinMode(BUZZER, OUTPUT);",
        loop: "// «Beep, beep, pause.|Piep, piep, Pause.»\n",
      },
    },
    {
      title: ["Traffic light", "Ampel"],
      idea: ["Steps in the right order", "Schritte in der richtigen Reihenfolge"],
      goal: [
        "Run the crossing: red for two seconds, red with yellow for half a second, green for two seconds, yellow for half a second.",
        "Regle die Kreuzung: zwei Sekunden Rot, eine halbe Sekunde Rot mit Gelb, zwei Sekunden Grün, eine halbe Sekunde Gelb.",
      ],
      circuit: [TRAFFIC_LIGHT],
      steps: [
        atStart(
          takeTurns(
            [12, 11, 10],
            [lit(12), 2000],
            [lit(12, 11), 500],
            [lit(10), 2000],
            [lit(11), 500],
          ),
          watching(10_000),
        ),
      ],
      hints: [
        [
          "The traffic light has its resistors built in. R is red, Y is yellow and G is green.",
          "Die Ampel hat ihre Widerstände schon eingebaut. R ist Rot, Y ist Gelb und G ist Grün.",
        ],
        [
          "A pin stays HIGH until you set it LOW. Use Step and watch the markers to find a light that you forgot.",
          "Ein Pin bleibt HIGH, bis du ihn auf LOW setzt. Geh Schritt für Schritt und achte auf die Markierungen. So findest du ein vergessenes Licht.",
        ],
        [
          "This is the change to green.",
          "So wird es grün.",
          "digitalWrite(RED, LOW);\ndigitalWrite(YELLOW, LOW);\ndigitalWrite(GREEN, HIGH);\ndelay(2000);",
        ],
      ],
      starter: {
        top: "const int RED = 12;\nconst int YELLOW = 11;\nconst int GREEN = 10;",
        setup: "pinMode(RED, OUTPUT);\npinMode(YELLOW, OUTPUT);\npinMode(GREEN, OUTPUT);",
        loop: "digitalWrite(RED, HIGH);\ndelay(2000);\n// «Red with yellow, green, yellow.|Rot mit Gelb, Grün, Gelb.»\n",
      },
    },
    {
      title: ["Magic crystal", "Zauberkristall"],
      idea: ["Mix colours from light", "Farben aus Licht mischen"],
      goal: [
        "An RGB LED holds three lights. Let the crystal glow yellow, then turquoise, then purple, one second each.",
        "In einer RGB-LED stecken drei Lichter. Lass den Kristall gelb, dann türkis, dann lila leuchten, jeweils eine Sekunde.",
      ],
      circuit: [colourLamp(11, 10, 9)],
      steps: [
        atStart(
          takeTurns([11, 10, 9], [lit(11, 10), 1000], [lit(10, 9), 1000], [lit(11, 9), 1000]),
          watching(7500),
        ),
      ],
      hints: [
        [
          "R, G and B each need their own resistor. The − leg goes to GND.",
          "R, G und B brauchen je einen eigenen Widerstand. Das Bein − kommt an GND.",
        ],
        [
          "Red and green make yellow. Green and blue make turquoise. Red and blue make purple.",
          "Rot und Grün ergeben Gelb. Grün und Blau ergeben Türkis. Rot und Blau ergeben Lila.",
          "// «Yellow|Gelb»\ndigitalWrite(RED, HIGH);\ndigitalWrite(GREEN, HIGH);\ndigitalWrite(BLUE, LOW);\ndelay(1000);",
        ],
      ],
      starter: {
        top: "const int RED = 11;\nconst int GREEN = 10;\nconst int BLUE = 9;",
        setup: "pinMode(RED, OUTPUT);\npinMode(GREEN, OUTPUT);\npinMode(BLUE, OUTPUT);",
        loop: "// «Two colours at a time.|Immer zwei Farben zugleich.»\n",
      },
    },
    {
      title: ["Robot wink", "Roboter-Zwinkern"],
      idea: ["Repeat with for", "Wiederholen mit for"],
      goal: [
        "Your robot's eye on pin 13 winks five times: 200 milliseconds on, 200 off. Then it rests for one more second.",
        "Das Auge deines Roboters an Pin 13 zwinkert fünfmal: 200 Millisekunden an, 200 aus. Dann ruht es noch eine Sekunde.",
      ],
      circuit: [lamp(13)],
      steps: [atStart(blinks(13, ...new Array<number>(9).fill(200), 1200), watching(8000))],
      hints: [
        [
          "A for loop repeats what is between its { and }. Use Step and watch i count up.",
          "Eine for-Schleife wiederholt, was zwischen { und } steht. Geh Schritt für Schritt und sieh zu, wie i hochzählt.",
        ],
        [
          "The number after < says how often. The long rest belongs after the loop's }.",
          "Die Zahl hinter < sagt, wie oft. Die lange Pause gehört hinter die } der Schleife.",
          "for (int i = 0; i < 5; i++) {\n  // «on, wait, off, wait|an, warten, aus, warten»\n}\ndelay(1000);",
        ],
      ],
      starter: {
        setup: "pinMode(13, OUTPUT);",
        loop: "// «This repeats twice.|Das wiederholt sich zweimal.»\nfor (int i = 0; i < 2; i++) {\n  // «One wink.|Einmal zwinkern.»\n  \n}",
      },
    },
    {
      title: ["SOS", "SOS"],
      idea: ["Your own function", "Deine eigene Funktion"],
      goal: [
        "Stranded on an island! Flash SOS on pin 13: three short (200 ms), three long (600 ms), three short. It is dark for 200 ms after each flash, and for one more second at the end.",
        "Gestrandet auf einer Insel! Blinke SOS an Pin 13: dreimal kurz (200 ms), dreimal lang (600 ms), dreimal kurz. Nach jedem Blitz ist es 200 ms dunkel und am Ende noch eine Sekunde länger.",
      ],
      circuit: [lamp(13)],
      steps: [
        atStart(
          blinks(13, ...threeTimes(200), 200, ...threeTimes(600), 200, ...threeTimes(200), 1200),
          watching(10_000),
        ),
      ],
      hints: [
        [
          "A function is a command that you make yourself. flash(600) runs the lines of flash, with ms set to 600.",
          "Eine Funktion ist ein Befehl, den du selbst baust. flash(600) führt die Zeilen von flash aus, und ms ist dabei 600.",
        ],
        [
          "This goes inside flash. Then call flash nine times in loop(), and wait one second.",
          "Das kommt in flash hinein. Ruf flash dann in loop() neunmal auf und warte eine Sekunde.",
          "digitalWrite(13, HIGH);\ndelay(ms);\ndigitalWrite(13, LOW);\ndelay(200);",
        ],
      ],
      starter: {
        top: "void flash(int ms) {\n  // «On for ms, then off for 200.|Für ms an, dann für 200 aus.»\n  \n}",
        setup: "pinMode(13, OUTPUT);",
        loop: "flash(200);\n",
      },
    },
  ],
);
