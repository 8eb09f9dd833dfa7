import { ledParts, ledWires, readyLed, TAP_RUN } from "@uno/content/tutorial/building";
import {
  all,
  blinks,
  codeHas,
  dark,
  lit,
  paused,
  pinShows,
} from "@uno/content/tutorial/conditions";
import { defineExercise } from "@uno/content/tutorial/exercise";
import { BARE_BOARD, BLINK, LED_ON_13 } from "@uno/content/tutorial/exercises/starts";

export const firstLed = defineExercise({
  id: "first-led",
  title: { en: "Your first LED", de: "Deine erste LED" },
  goal: { en: "Wire an LED and make it blink.", de: "Schließ eine LED an und lass sie blinken." },
  lesson: {
    en: "It blinks! You have built a real circuit.",
    de: "Sie blinkt! Du hast einen echten Stromkreis gebaut.",
  },
  start: BARE_BOARD,
  code: BLINK,
  steps: [
    ...ledParts(),
    ...ledWires(13),
    {
      text: {
        en: "The circle is closed. Tap Run!",
        de: "Der Kreis ist geschlossen. Tippe auf Start!",
      },
      reason: {
        en: "The board runs its program, the sketch. Watch your LED.",
        de: "Das Board führt sein Programm aus, den Sketch. Schau auf deine LED.",
      },
      until: blinks(2),
    },
  ],
});

export const setupAndLoop = defineExercise({
  id: "setup-loop",
  title: { en: "setup() and loop()", de: "setup() und loop()" },
  goal: { en: "Follow a sketch line by line.", de: "Folge einem Sketch Zeile für Zeile." },
  lesson: {
    en: "setup() runs once. loop() runs again and again.",
    de: "setup() läuft einmal. loop() läuft immer wieder.",
  },
  start: LED_ON_13,
  code: BLINK,
  steps: [
    ...readyLed(13),
    {
      text: { en: "Tap Step.", de: "Tippe auf Schritt." },
      reason: {
        en: "The board wakes up and waits. A bar marks the line that comes next.",
        de: "Das Board wacht auf und wartet. Ein Balken zeigt die nächste Zeile.",
      },
      panel: "code",
      until: [paused],
    },
    {
      text: {
        en: "You are in setup(). Tap Step again.",
        de: "Du bist in setup(). Tippe noch mal auf Schritt.",
      },
      reason: {
        en: "setup() runs once, at the start. Here it makes pin 13 an output.",
        de: "setup() läuft einmal, am Anfang. Hier macht es Pin 13 zum Ausgang.",
      },
      panel: "code",
      until: [
        all(
          paused,
          pinShows("D13", ({ mode }) => mode === "output"),
        ),
      ],
    },
    {
      text: {
        en: "Now comes loop(). Tap Step until the LED lights.",
        de: "Jetzt kommt loop(). Tippe auf Schritt, bis die LED leuchtet.",
      },
      reason: { en: "HIGH switches the pin on.", de: "HIGH schaltet den Pin an." },
      until: [all(paused, lit())],
    },
    {
      text: { en: "Tap Step until it goes dark.", de: "Tippe auf Schritt, bis sie ausgeht." },
      reason: {
        en: "delay waits for a while. Then LOW switches the pin off.",
        de: "delay wartet eine Weile. Dann schaltet LOW den Pin aus.",
      },
      until: [all(paused, dark)],
    },
    {
      text: {
        en: "What follows the last line? Tap Step until the LED lights again.",
        de: "Was kommt nach der letzten Zeile? Tippe weiter auf Schritt.",
      },
      reason: {
        en: "Watch the bar: it jumps back to the top of loop(), never to setup().",
        de: "Schau auf den Balken: Er springt in loop() nach oben, nie zu setup().",
      },
      until: [all(paused, lit())],
    },
    {
      text: TAP_RUN,
      reason: {
        en: "Now the board goes round the loop by itself.",
        de: "Jetzt dreht das Board seine Runden von allein.",
      },
      until: blinks(2),
    },
  ],
});

export const blink = defineExercise({
  id: "blink",
  title: { en: "Blink", de: "Blinken" },
  goal: { en: "Change how long the board waits.", de: "Ändere, wie lange das Board wartet." },
  lesson: {
    en: "The bigger the number in delay, the longer the wait.",
    de: "Je größer die Zahl in delay, desto länger das Warten.",
  },
  start: LED_ON_13,
  code: BLINK,
  steps: [
    ...readyLed(13),
    {
      text: { en: "Tap Run and watch the beat.", de: "Tippe auf Start und achte auf den Takt." },
      reason: {
        en: "delay(500) waits 500 milliseconds. That is half a second.",
        de: "delay(500) wartet 500 Millisekunden. Das ist eine halbe Sekunde.",
      },
      panel: "code",
      until: blinks(2),
    },
    {
      text: {
        en: "In the first delay, change 500 to 1000.",
        de: "Ändere im ersten delay 500 zu 1000.",
      },
      reason: {
        en: "Tap in the code to type. 1000 milliseconds are one second.",
        de: "Tippe zum Schreiben in den Code. 1000 Millisekunden sind eine Sekunde.",
      },
      panel: "code",
      types: true,
      until: [codeHas("delay(1000)")],
    },
    {
      text: {
        en: "In the other delay, change 500 to 1000 too.",
        de: "Ändere auch im anderen delay 500 zu 1000.",
      },
      reason: {
        en: "One delay keeps the LED on, and the other keeps it off.",
        de: "Ein delay lässt die LED an, das andere lässt sie aus.",
      },
      panel: "code",
      types: true,
      until: [codeHas("delay(1000)", 2)],
    },
    {
      text: { en: "Watch the LED and count along.", de: "Schau auf die LED und zähle mit." },
      reason: { en: "One second on, one second off.", de: "Eine Sekunde an, eine Sekunde aus." },
      needsRun: true,
      until: blinks(3),
    },
  ],
});
