import { type LegendEntry, legendEntry } from "@uno/content/legend/entry";
import {
  blinkOn,
  buttonOn,
  ECHO,
  GREETING,
  printing,
  SPI_BYTE,
  UPTIME,
  voltsOnA0,
} from "@uno/content/legend/examples";

/** The connectors and parts of the board. Each is also a hotspot on the first screen. */
export const BOARD_PARTS: LegendEntry[] = [
  legendEntry({
    id: "usb",
    spots: ["usb"],
    name: { en: "USB socket", de: "USB-Buchse" },
    keywords: "usb, cable, computer, upload, port, Kabel, hochladen, Anschluss",
    text: {
      en: "The cable to your computer goes here. It brings power and your program.",
      de: "Hier steckt das Kabel zum Computer. Es bringt Strom und dein Programm.",
    },
    example: GREETING,
  }),
  legendEntry({
    id: "microcontroller",
    spots: ["microcontroller"],
    name: { en: "Microcontroller", de: "Mikrocontroller" },
    keywords: "ATmega328P, chip, brain, processor, CPU, memory, Gehirn, Prozessor, Speicher",
    text: {
      en: "The brain: this chip runs your program. Some boards have a small square one, some a long one.",
      de: "Das Gehirn: Dieser Chip führt dein Programm aus. Mal ist er klein und eckig, mal lang.",
    },
    example: printing("«The chip does the sum|Der Chip rechnet»", "6 * 7"),
  }),
  legendEntry({
    id: "digital",
    spots: ["digitalHeaderHigh", "digitalHeaderLow"],
    name: { en: "Digital pins", de: "Digitale Pins" },
    keywords: "GPIO, input, output, digitalWrite, digitalRead, HIGH, LOW, Eingang, Ausgang",
    text: {
      en: "Pins 0 to 13 are on (HIGH) or off (LOW). They switch LEDs and read buttons.",
      de: "Die Pins 0 bis 13 sind an (HIGH) oder aus (LOW). Sie schalten LEDs und lesen Taster.",
    },
    example: buttonOn(2),
  }),
  legendEntry({
    id: "analog",
    spots: ["analogHeader"],
    name: { en: "Analog pins", de: "Analoge Pins" },
    keywords: "analog in, analogRead, ADC, measure, sensor, knob, messen, Drehregler, Drehknopf",
    text: {
      en: "A0 to A5 measure a voltage, as a number from 0 to 1023. Knobs and sensors go here.",
      de: "A0 bis A5 messen eine Spannung, als Zahl von 0 bis 1023. Hierher kommen Sensoren.",
    },
    example: printing("«From 0 to 1023|Von 0 bis 1023»", "analogRead(A0)"),
  }),
  legendEntry({
    id: "power",
    spots: ["powerHeader"],
    name: { en: "Power pins", de: "Strom-Pins" },
    keywords: "power, supply, voltage, Versorgung, Spannung",
    text: {
      en: "They feed your parts, like the two ends of a battery: 5V is plus and GND is minus.",
      de: "Sie versorgen deine Bauteile wie eine Batterie: 5V ist Plus und GND ist Minus.",
    },
    example: voltsOnA0("5V"),
  }),
  legendEntry({
    id: "led-l",
    spots: ["ledL"],
    name: { en: "Light L", de: "Lämpchen L" },
    keywords: "L, LED, LED_BUILTIN, built-in LED, blink, eingebaute LED, blinken",
    text: {
      en: "A tiny LED that is already wired to pin 13. It shines whenever that pin is HIGH.",
      de: "Eine winzige LED, die schon an Pin 13 hängt. Sie leuchtet, wenn der Pin HIGH ist.",
    },
    example: blinkOn("LED_BUILTIN", "«on|an»"),
  }),
  legendEntry({
    id: "reset-button",
    spots: ["resetButton"],
    name: { en: "Reset button", de: "Reset-Taster" },
    keywords: "reset, restart, button, Neustart, Knopf",
    text: {
      en: "Starts your program again from the top. Nothing is deleted.",
      de: "Startet dein Programm wieder von vorn. Dabei wird nichts gelöscht.",
    },
    example: UPTIME,
  }),
  legendEntry({
    id: "power-jack",
    spots: ["powerJack"],
    name: { en: "Power socket", de: "Strombuchse" },
    keywords: "barrel jack, DC, battery, adapter, 9V, Batterie, Netzteil, Hohlstecker",
    text: {
      en: "For a battery or adapter with 7 to 12 volts, so that the board runs without a computer.",
      de: "Für Batterie oder Netzteil mit 7 bis 12 Volt. So läuft das Board ohne Computer.",
    },
    example: blinkOn(13, "«needs no USB|auch ohne USB»"),
  }),
  legendEntry({
    id: "led-on",
    spots: ["ledOn"],
    name: { en: "ON light", de: "ON-Lämpchen" },
    keywords: "on, LED, power LED, green, grün, Betrieb",
    text: {
      en: "Shines green while the board has power. No program can switch it off.",
      de: "Leuchtet grün, solange das Board Strom hat. Kein Programm kann es ausschalten.",
    },
    example: blinkOn(13, "«L blinks, ON stays|L blinkt, ON bleibt»"),
  }),
  legendEntry({
    id: "led-serial",
    spots: ["ledTx", "ledRx"],
    name: { en: "TX and RX lights", de: "TX- und RX-Lämpchen" },
    keywords: "TX, RX, LED, serial, seriell",
    text: {
      en: "They flicker when the board talks to the computer: TX as it sends, RX as it receives.",
      de: "Sie flackern, wenn das Board mit dem Computer redet: TX sendet, RX empfängt.",
    },
    example: GREETING,
  }),
  legendEntry({
    id: "usb-chip",
    spots: ["usbChip"],
    name: { en: "USB chip", de: "USB-Chip" },
    keywords: "ATmega16U2, 16U2, serial, converter, seriell, Wandler",
    text: {
      en: "A helper chip. It translates between your computer and the microcontroller.",
      de: "Ein Helfer-Chip. Er übersetzt zwischen Computer und Mikrocontroller.",
    },
    example: ECHO,
  }),
  legendEntry({
    id: "crystal",
    spots: ["crystal"],
    name: { en: "Crystal", de: "Quarz" },
    keywords: "clock, oscillator, 16 MHz, time, Takt, Uhr, Zeit",
    text: {
      en: "It ticks 16 million times a second for the USB chip. The brain has a tiny one of its own.",
      de: "Er tickt 16 Millionen Mal pro Sekunde für den USB-Chip. Das Gehirn hat einen eigenen Takt.",
    },
    example: UPTIME,
  }),
  legendEntry({
    id: "regulator",
    spots: ["regulator"],
    name: { en: "Voltage regulator", de: "Spannungsregler" },
    keywords: "regulator, Regler, 1117",
    text: {
      en: "Turns the higher voltage from the power socket into steady 5 volts. It can get warm.",
      de: "Macht aus der höheren Spannung der Strombuchse gleichmäßige 5 Volt. Er kann warm werden.",
    },
    example: voltsOnA0("5V"),
  }),
  legendEntry({
    id: "capacitors",
    spots: ["capacitors"],
    name: { en: "Capacitors", de: "Kondensatoren" },
    keywords: "capacitor, Kondensator, Elko",
    text: {
      en: "Two little tanks for electricity. They keep the voltage smooth.",
      de: "Zwei kleine Tanks für Strom. Sie halten die Spannung gleichmäßig.",
    },
    example: voltsOnA0("5V"),
  }),
  legendEntry({
    id: "icsp",
    spots: ["icsp"],
    name: { en: "ICSP pins", de: "ICSP-Stifte" },
    keywords: "ISP, SPI, programmer, bootloader, Programmiergerät",
    text: {
      en: "Six pins for programming the chip without USB. You will not need them for now.",
      de: "Sechs Stifte, um den Chip ohne USB zu programmieren. Du brauchst sie erst mal nicht.",
    },
    example: SPI_BYTE,
  }),
];
