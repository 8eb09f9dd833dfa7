import { defineStrings } from "@uno/content/language";
import { withPartNames } from "@uno/content/messages/part-names";

export const pinReasonMessages = withPartNames(
  defineStrings("pinReasonMessages", {
    en: {
      wroteHigh: { message: "Line {{line}} set it HIGH." },
      wroteLow: { message: "Line {{line}} set it LOW." },
      wrotePwm: {
        message: "Line {{line}} wrote {{value}} of 255, so it switches on and off very fast.",
      },
      wroteTone: { message: "Line {{line}} makes it swing {{hertz}} times a second." },
      wroteServo: { message: "Line {{line}} makes it send servo pulses of {{micros}} µs." },
      switchingFast: { message: "It switches between HIGH and LOW too fast to see." },
      pulsing: {
        message: "Its voltage goes up and down too fast to see, in time with a pin of the board.",
      },
      inBetween: {
        message:
          "It lies between LOW and HIGH, because the parts on both sides each take a share of the voltage.",
      },
      pullupHolds: { message: "The pull-up inside the chip holds it HIGH." },
      unconnected: { message: "Nothing is connected." },
      undriven: { message: "Nothing holds it HIGH or LOW." },
      isGround: { message: "It is joined to GND, which is always 0 volts." },
      isSupply: { message: "It is joined to the board's {{supply}} supply." },
      followsPin: { message: "It is joined to pin {{pin}} and follows it." },
      pulledHigh: { message: "The part “{{part}}” pulls it up to HIGH." },
      pulledLow: { message: "The part “{{part}}” pulls it down to LOW." },
      setByPart: { message: "The part “{{part}}” sets its voltage." },
      heldOutside: { message: "A test is holding it at this level." },
    },
    de: {
      wroteHigh: { message: "Zeile {{line}} hat ihn auf HIGH gesetzt." },
      wroteLow: { message: "Zeile {{line}} hat ihn auf LOW gesetzt." },
      wrotePwm: {
        message:
          "Zeile {{line}} hat {{value}} von 255 geschrieben, deshalb schaltet er sehr schnell an und aus.",
      },
      wroteTone: { message: "Zeile {{line}} lässt ihn {{hertz}}-mal pro Sekunde schwingen." },
      wroteServo: { message: "Zeile {{line}} lässt ihn Servo-Pulse von {{micros}} µs senden." },
      switchingFast: {
        message: "Er wechselt schneller zwischen HIGH und LOW, als du sehen kannst.",
      },
      pulsing: {
        message:
          "Seine Spannung steigt und fällt im Takt eines Pins, schneller als du sehen kannst.",
      },
      inBetween: {
        message:
          "Er liegt zwischen LOW und HIGH, weil sich die Bauteile auf beiden Seiten die Spannung teilen.",
      },
      pullupHolds: { message: "Der Pull-up im Chip hält ihn auf HIGH." },
      unconnected: { message: "Hier ist nichts angeschlossen." },
      undriven: { message: "Nichts hält ihn auf HIGH oder LOW." },
      isGround: { message: "Er ist mit GND verbunden, und das hat immer 0 Volt." },
      isSupply: { message: "Er ist mit der {{supply}}-Versorgung des Boards verbunden." },
      followsPin: { message: "Er ist mit Pin {{pin}} verbunden und folgt ihm." },
      pulledHigh: { message: "Das Bauteil „{{part}}“ zieht ihn auf HIGH." },
      pulledLow: { message: "Das Bauteil „{{part}}“ zieht ihn auf LOW." },
      setByPart: { message: "Das Bauteil „{{part}}“ bestimmt seine Spannung." },
      heldOutside: { message: "Ein Test hält ihn auf diesem Pegel." },
    },
  }),
);
