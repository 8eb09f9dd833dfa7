import { type LegendEntry, legendEntry } from "@uno/content/legend/entry";
import {
  blinkOn,
  buttonOn,
  dimOn,
  I2C_CALL,
  printing,
  UPTIME,
  voltsOnA0,
} from "@uno/content/legend/examples";
import { PWM_PINS } from "@uno/simulator/parts/basics/board";

/** The photo hides the names on the power header, so those pins open with the drawing. */
export const SPECIAL_PIN_ENTRIES: LegendEntry[] = [
  legendEntry({
    id: "GND",
    spots: ["GND1", "GND2", "GND3"],
    name: { en: "GND (ground)", de: "GND (Masse)" },
    keywords: "GND, ground, minus, 0V, earth, Masse, Erde, Minuspol",
    text: {
      en: "Minus, or 0 V. Every current flows back here. All three GND pins are joined, so take the nearest.",
      de: "Minus, also 0 V. Jeder Strom fließt hierher zurück. Alle drei GND-Pins sind verbunden: Nimm den nächsten.",
    },
    example: buttonOn(2),
  }),
  legendEntry({
    id: "5V",
    spots: ["5V"],
    imageRef: "drawing",
    name: { en: "5V", de: "5V" },
    keywords: "5 volt, VCC, plus, supply, Pluspol, Versorgung",
    text: {
      en: "Plus, with 5 volts for your parts. Never wire it straight to GND: that is a short circuit.",
      de: "Plus, mit 5 Volt für deine Bauteile. Verbinde ihn nie direkt mit GND: Das ist ein Kurzschluss.",
    },
    example: voltsOnA0("5V"),
  }),
  legendEntry({
    id: "3V3",
    spots: ["3V3"],
    imageRef: "drawing",
    name: { en: "3.3V", de: "3.3V" },
    keywords: "3V3, 3.3 volt, supply, Versorgung",
    text: {
      en: "Plus for parts that 5 volts would harm, such as the RFID reader. It gives up to 50 mA.",
      de: "Plus für Bauteile, denen 5 Volt schaden, etwa den RFID-Leser. Er liefert bis zu 50 mA.",
    },
    example: voltsOnA0("3.3V"),
  }),
  legendEntry({
    id: "PWM",
    spots: PWM_PINS.map((pin) => `D${pin}`),
    name: { en: "PWM pins (~)", de: "PWM-Pins (~)" },
    keywords: "PWM, tilde, analogWrite, dim, fade, brightness, dimmen, Helligkeit, Pulsweite",
    text: {
      en: "Pins 3, 5, 6, 9, 10 and 11 can switch on and off faster than you can see. That dims an LED or slows a motor.",
      de: "Die Pins 3, 5, 6, 9, 10 und 11 schalten schneller an und aus, als du sehen kannst. Das dimmt eine LED oder bremst einen Motor.",
    },
    example: dimOn(9),
  }),
  legendEntry({
    id: "AREF",
    spots: ["AREF"],
    name: { en: "AREF", de: "AREF" },
    keywords: "analogReference, reference, Referenz, Referenzspannung",
    text: {
      en: "Sets the voltage that analogRead counts as 1023. Left free, that is 5 V. Choose EXTERNAL in the sketch before you wire it.",
      de: "Legt fest, welche Spannung für analogRead 1023 ist. Bleibt er frei, sind es 5 V. Wähle im Sketch EXTERNAL, bevor du ihn anschließt.",
    },
    example: printing(
      "«AREF on 3.3V: 1023 is 3.3 V|AREF an 3.3V: 1023 ist 3,3 V»",
      "analogRead(A0)",
      ["analogReference(EXTERNAL);"],
    ),
  }),
  legendEntry({
    id: "SDA",
    spots: ["SDA"],
    imageRef: "drawing",
    name: { en: "SDA", de: "SDA" },
    keywords: "I2C, TWI, Wire, data, Daten",
    text: {
      en: "The data line of I2C, where many parts share just two wires. It is joined to A4.",
      de: "Die Datenleitung von I2C. Dort teilen sich viele Bauteile zwei Kabel. Sie ist mit A4 verbunden.",
    },
    example: I2C_CALL,
  }),
  legendEntry({
    id: "SCL",
    spots: ["SCL"],
    imageRef: "drawing",
    name: { en: "SCL", de: "SCL" },
    keywords: "I2C, TWI, Wire, clock, Takt",
    text: {
      en: "The clock line of I2C. It beats time for the data on SDA. It is joined to A5.",
      de: "Die Taktleitung von I2C. Sie gibt den Takt für die Daten auf SDA. Sie ist mit A5 verbunden.",
    },
    example: I2C_CALL,
  }),
  legendEntry({
    id: "VIN",
    spots: ["VIN"],
    imageRef: "drawing",
    name: { en: "VIN", de: "VIN" },
    keywords: "voltage in, battery, 9V, Batterie, Eingangsspannung",
    text: {
      en: "The plus of a battery with 7 to 12 volts can feed the board here. Its minus goes to GND.",
      de: "Hier kann das Plus einer Batterie mit 7 bis 12 Volt das Board versorgen. Ihr Minus kommt an GND.",
    },
    example: blinkOn(13, "«needs no USB|auch ohne USB»"),
  }),
  legendEntry({
    id: "RESET",
    spots: ["RESET"],
    imageRef: "drawing",
    name: { en: "RESET pin", de: "RESET-Pin" },
    keywords: "reset, RST, restart, Neustart",
    text: {
      en: "Join it to GND for a moment, and the program starts again, just as with the reset button.",
      de: "Verbinde ihn kurz mit GND, und das Programm startet neu, genau wie mit dem Reset-Taster.",
    },
    example: UPTIME,
  }),
  legendEntry({
    id: "IOREF",
    spots: ["IOREF"],
    imageRef: "drawing",
    name: { en: "IOREF", de: "IOREF" },
    keywords: "shield, logic level, Logikpegel",
    text: {
      en: "Tells a board that is plugged on top which voltage the pins use. On the Uno that is 5 V.",
      de: "Sagt einer aufgesteckten Platine, mit welcher Spannung die Pins arbeiten. Beim Uno sind es 5 V.",
    },
    example: voltsOnA0("IOREF"),
  }),
  legendEntry({
    id: "NC",
    spots: ["NC"],
    imageRef: "drawing",
    name: { en: "Spare pin", de: "Freier Pin" },
    keywords: "NC, not connected, unused, reserved, unbenutzt, Reserve",
    text: {
      en: "This hole has no name and is joined to nothing. An input that is wired to it floats.",
      de: "Dieses Loch hat keinen Namen und ist mit nichts verbunden. Ein Eingang daran hängt in der Luft.",
    },
    example: printing(
      "«A floating pin reads anything|Ein offener Pin liest Zufall»",
      "analogRead(A0)",
    ),
  }),
];
