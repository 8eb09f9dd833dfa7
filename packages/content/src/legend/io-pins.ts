import { LANGUAGES, type Localised } from "@uno/content/language";
import { type LegendEntry, legendEntry } from "@uno/content/legend/entry";
import { blinkOn, buttonOn, dimOn, ECHO, GREETING, printing } from "@uno/content/legend/examples";
import { PWM_PINS } from "@uno/simulator/parts/basics/board";

/** What a pin can do beyond the others of its kind. */
interface Extra extends Localised {
  keywords: string;
  example?: Localised;
}

const DIGITAL: Localised = {
  en: "A digital pin. As an output it gives 5 V or 0 V. As an input it tells HIGH from LOW.",
  de: "Ein digitaler Pin. Als Ausgang gibt er 5 V oder 0 V. Als Eingang erkennt er HIGH und LOW.",
};
const ANALOG: Localised = {
  en: "An analog input. It measures 0 V to 5 V as 0 to 1023. It also works as a digital pin.",
  de: "Ein analoger Eingang. Er misst 0 V bis 5 V als 0 bis 1023. Er geht auch als digitaler Pin.",
};
const DIMS: Extra = {
  keywords: "PWM",
  en: "The ~ means that it can dim with analogWrite.",
  de: "Das ~ heißt: Er kann mit analogWrite dimmen.",
};
const INTERRUPTS: Extra = {
  keywords: "interrupt",
  en: "It can interrupt the program the moment that its level changes.",
  de: "Er kann das Programm sofort unterbrechen, wenn sich sein Pegel ändert.",
};

const busLine = (bus: string, line: string): Extra => ({
  keywords: `${bus}, ${line}`,
  en: `For ${bus} parts it is the line ${line}.`,
  de: `Für ${bus}-Bauteile ist er die Leitung ${line}.`,
});

const EXTRAS: Record<string, Extra | undefined> = {
  D0: {
    keywords: "RX, serial, UART, receive, seriell, empfangen",
    en: "As RX it receives from the computer, so leave it free.",
    de: "Als RX empfängt er vom Computer. Lass ihn darum frei.",
    example: ECHO,
  },
  D1: {
    keywords: "TX, serial, UART, send, seriell, senden",
    en: "As TX it sends to the computer, so leave it free.",
    de: "Als TX sendet er an den Computer. Lass ihn darum frei.",
    example: GREETING,
  },
  D2: { ...INTERRUPTS, example: buttonOn(2) },
  D3: INTERRUPTS,
  D10: busLine("SPI", "SS"),
  D11: busLine("SPI", "MOSI"),
  D12: busLine("SPI", "MISO"),
  D13: {
    keywords: "SPI, SCK, LED_BUILTIN",
    en: "It also switches the light L. For SPI parts it is the line SCK.",
    de: "Er schaltet auch das Lämpchen L. Für SPI-Bauteile ist er die Leitung SCK.",
  },
  A4: busLine("I2C", "SDA"),
  A5: busLine("I2C", "SCL"),
};

function ioPin(id: string, label: string, kind: Localised, example: Localised, dims = false) {
  const extras = [dims ? DIMS : undefined, EXTRAS[id]].filter((extra) => extra !== undefined);
  const [en, de] = LANGUAGES.map((language) =>
    [kind, ...extras].map((words) => words[language]).join(" "),
  );
  return legendEntry({
    id,
    spots: [id],
    // The photo hides the names of the analog pins.
    imageRef: kind === ANALOG ? "drawing" : "photo",
    name: { en: `Pin ${label}`, de: `Pin ${label}` },
    keywords: [label, id, ...extras.map(({ keywords }) => keywords)].join(", "),
    text: { en, de },
    example: EXTRAS[id]?.example ?? example,
  });
}

function digitalPin(pin: number): LegendEntry {
  const dims = PWM_PINS.includes(pin);
  return ioPin(`D${pin}`, `${pin}`, DIGITAL, dims ? dimOn(pin) : blinkOn(pin), dims);
}

const analogPin = (id: string): LegendEntry =>
  ioPin(id, id, ANALOG, printing("«From 0 to 1023|Von 0 bis 1023»", `analogRead(${id})`));

export const IO_PIN_ENTRIES: LegendEntry[] = [
  ...Array.from({ length: 14 }, (_, pin) => digitalPin(pin)),
  ...Array.from({ length: 6 }, (_, channel) => analogPin(`A${channel}`)),
];
