import { defineStrings } from "@uno/content/language";

export const calculatorStrings = defineStrings("calculator", {
  en: {
    title: "Resistor calculator",
    mode: "What to work out",
    working: "The working",
    waiting: "Fill in the fields to see the result.",
    modes: {
      led: {
        name: "LED",
        about:
          "An LED needs a resistor to hold the current back. A red LED uses about 2 V, a blue or white one about 3 V.",
      },
      pullUp: {
        name: "Pull-up",
        about:
          "A pull-up resistor keeps a pin HIGH until the button joins it to GND. 10 kΩ nearly always fits.",
      },
      divider: {
        name: "Voltage divider",
        about: "Two resistors share a voltage. The larger one takes the larger share.",
      },
      ohm: {
        name: "Ohm's law",
        about: "Fill in any two fields. The empty one is worked out for you.",
      },
    },
    fields: {
      supply: "Supply voltage Vs (V)",
      forward: "LED voltage Vf (V)",
      current: "Current I (mA)",
      resistance: "Resistance R (Ω)",
      input: "Input voltage Vin (V)",
      r1: "Resistor R1 (Ω)",
      r2: "Resistor R2 (Ω)",
      voltage: "Voltage V (V)",
    },
    forwardTooHigh: "The LED voltage must be lower than the supply voltage, or the LED stays dark.",
    exactlyTwo: "Fill in exactly two fields, and leave the third empty.",
    steps: {
      rest: "The resistor takes the voltage that the LED leaves over.",
      resistance: "Divide the voltage by the current.",
      roundUp: "Round up to a resistor that you can buy (the E12 series).",
      ledCurrent: "Work out the current with that resistor.",
      pressed: "Pressed, the pin is LOW, and this current flows through the resistor.",
      released: "Released, almost no current flows, so the pin is HIGH.",
      sum: "Add the two resistors.",
      share: "R2 gets its share of the input voltage.",
      voltage: "Multiply the resistance by the current.",
      current: "Divide the voltage by the resistance.",
    },
    notes: {
      ledTooBright:
        "That is too much for a small LED and for a pin of the Uno. Stay at 20 mA or less.",
      pullUpTooSmall: "A pull-up this small wastes current. Take 10 kΩ.",
      pullUpTooLarge: "A pull-up this large lets noise in. Take 10 kΩ.",
      overFiveVolts: "Never put more than 5 V on a pin of the Uno.",
      hot: "A small resistor can take a quarter of a watt. This one would get too hot.",
    },
  },
  de: {
    title: "Widerstandsrechner",
    mode: "Was du ausrechnen willst",
    working: "Der Rechenweg",
    waiting: "Fülle die Felder aus, dann siehst du das Ergebnis.",
    modes: {
      led: {
        name: "LED",
        about:
          "Eine LED braucht einen Widerstand, der den Strom bremst. Eine rote LED braucht etwa 2 V, eine blaue oder weiße etwa 3 V.",
      },
      pullUp: {
        name: "Pull-up",
        about:
          "Ein Pull-up-Widerstand hält einen Pin auf HIGH, bis der Taster ihn mit GND verbindet. 10 kΩ passen fast immer.",
      },
      divider: {
        name: "Spannungsteiler",
        about: "Zwei Widerstände teilen sich eine Spannung. Der größere bekommt den größeren Teil.",
      },
      ohm: {
        name: "Ohmsches Gesetz",
        about: "Fülle zwei Felder aus. Das leere wird für dich ausgerechnet.",
      },
    },
    fields: {
      supply: "Versorgungsspannung Vs (V)",
      forward: "LED-Spannung Vf (V)",
      current: "Strom I (mA)",
      resistance: "Widerstand R (Ω)",
      input: "Eingangsspannung Vin (V)",
      r1: "Widerstand R1 (Ω)",
      r2: "Widerstand R2 (Ω)",
      voltage: "Spannung V (V)",
    },
    forwardTooHigh:
      "Die LED-Spannung muss kleiner sein als die Versorgungsspannung, sonst bleibt die LED dunkel.",
    exactlyTwo: "Fülle genau zwei Felder aus und lass das dritte leer.",
    steps: {
      rest: "Der Widerstand bekommt die Spannung, die die LED übrig lässt.",
      resistance: "Teile die Spannung durch den Strom.",
      roundUp: "Runde auf einen Widerstand auf, den es zu kaufen gibt (E12-Reihe).",
      ledCurrent: "Rechne den Strom mit diesem Widerstand aus.",
      pressed: "Gedrückt ist der Pin LOW, und dieser Strom fließt durch den Widerstand.",
      released: "Losgelassen fließt fast kein Strom, also ist der Pin HIGH.",
      sum: "Zähle beide Widerstände zusammen.",
      share: "R2 bekommt seinen Anteil an der Eingangsspannung.",
      voltage: "Nimm den Widerstand mal den Strom.",
      current: "Teile die Spannung durch den Widerstand.",
    },
    notes: {
      ledTooBright:
        "Das ist zu viel für eine kleine LED und für einen Pin des Uno. Bleib bei höchstens 20 mA.",
      pullUpTooSmall: "Ein so kleiner Pull-up verschwendet Strom. Nimm 10 kΩ.",
      pullUpTooLarge: "Ein so großer Pull-up lässt Störungen herein. Nimm 10 kΩ.",
      overFiveVolts: "Lege nie mehr als 5 V an einen Pin des Uno.",
      hot: "Ein kleiner Widerstand verträgt ein Viertel Watt. Dieser würde zu heiß.",
    },
  },
});
