import type { HintCode } from "@uno/circuit/finding";
import { defineStrings } from "@uno/content/language";
import { withPartNames } from "@uno/content/messages/part-names";

export const wiringHintMessages = withPartNames(
  defineStrings("wiringHintMessages", {
    en: {
      legsJoined: {
        message: "{{part}}: both legs are joined, so the current goes around it.",
        hint: "Give each leg its own wire, or its own strip on the breadboard.",
      },
      emptyStrip: {
        message: "The wire in hole {{hole}} ends in an empty strip.",
        hint: "Is it one strip off? Only the five holes with the same number, on one side of the gap, are joined.",
      },
      centreGap: {
        message: "Hole {{hole}} is not joined to the other side of the gap.",
        hint: "Put both on the same side, or add a wire across the gap.",
      },
      railsApart: {
        message: "This rail has no power: the top and bottom rails are not joined.",
        hint: "Use the rail on the other side, or join the two with a wire.",
      },
      buttonSameSide: {
        message: "These two legs of the button are always joined, so pressing does nothing.",
        hint: "Use two legs at opposite corners.",
      },
      looseLeg: {
        message: "{{part}}: leg {{pin}} leads nowhere.",
        hint: "Current needs a whole loop, from a pin or 5V through the part to GND.",
      },
      noLoop: {
        message: "{{part}}: no current can flow through it.",
        hint: "Follow its wires. One side must reach a pin or 5V, and the other GND.",
      },
      ledReversed: {
        message: "{{part}}: it is the wrong way round, so it stays dark.",
        hint: "Plus (+) goes towards the pin, and minus (−) towards GND.",
      },
      ledBright: {
        message: "{{part}}: {{milliamps}} mA is more than is good for it.",
        hint: "Use a bigger resistor, such as 220 Ω.",
      },
      ledDim: {
        message: "{{part}}: with only {{milliamps}} mA it stays almost dark.",
        hint: "Use a smaller resistor, such as 220 Ω.",
      },
      noPinMode: {
        message: "The LED only glows faintly, because pin {{pin}} is not an output.",
        hint: "Write pinMode({{pin}}, OUTPUT); in setup().",
      },
      floatingInput: {
        message:
          "Pin {{pin}} floats at times: nothing holds it HIGH or LOW, so it reads by chance.",
        hint: "Check its wires. For a button, use INPUT_PULLUP and GND, or add 10 kΩ from the pin to GND.",
      },
      pullupToSupply: {
        message: "Pin {{pin}} is always HIGH: its pull-up and its switch both lead to 5V.",
        hint: "With INPUT_PULLUP, wire the other side of the switch to GND.",
      },
      emptyPin: {
        message: "Your sketch uses pin {{pin}}, but nothing is wired to it.",
        hint: "Is a wire still missing?",
      },
      otherPin: {
        message: "Your sketch uses pin {{pin}}, but your part is on pin {{other}}.",
        hint: "Move the wire, or change the number in the sketch.",
      },
      serialPins: {
        message: "Serial needs pins 0 and 1, and a part is on pin {{pin}}.",
        hint: "Move it to a pin from 2 to 13.",
      },
      pinStrained: {
        message: "Pin {{pin}} carries more than 40 mA, which wears it out.",
        hint: "Use bigger resistors, or share the parts between several pins.",
      },
      noSupply: {
        message: "{{part}}: it has no power, so it does nothing.",
        hint: "Wire its pin {{pin}} to {{supply}} and its pin {{other}} to GND.",
      },
      lowSupply: {
        message: "{{part}}: it gets too few volts to work.",
        hint: "Wire its pin {{pin}} straight to {{supply}}.",
      },
      noCommonGround: {
        message: "{{part}}: it has power, but no ground in common with the board.",
        hint: "Wire its pin {{other}} to GND too, so that it understands HIGH and LOW.",
      },
      wrongPin: {
        message: "{{part}}: your sketch expects its pin {{pin}} on pin {{other}} of the board.",
        hint: "Move the wire, or change the number in the sketch.",
      },
    } satisfies Record<HintCode, object>,
    de: {
      legsJoined: {
        message: "{{part}}: Beide Beine sind verbunden, der Strom fließt daran vorbei.",
        hint: "Gib jedem Bein ein eigenes Kabel oder eine eigene Reihe auf dem Steckbrett.",
      },
      emptyStrip: {
        message: "Das Kabel im Loch {{hole}} endet in einer leeren Reihe.",
        hint: "Steckt es eine Reihe daneben? Verbunden sind nur die fünf Löcher mit derselben Zahl auf einer Seite der Rille.",
      },
      centreGap: {
        message: "Das Loch {{hole}} ist nicht mit der anderen Seite der Rille verbunden.",
        hint: "Stecke beides auf dieselbe Seite, oder lege ein Kabel über die Rille.",
      },
      railsApart: {
        message: "Diese Leiste hat keinen Strom: Die Leisten oben und unten sind nicht verbunden.",
        hint: "Nimm die Leiste auf der anderen Seite, oder verbinde beide mit einem Kabel.",
      },
      buttonSameSide: {
        message: "Diese beiden Beine des Tasters sind immer verbunden, Drücken ändert nichts.",
        hint: "Nimm zwei Beine, die sich schräg gegenüberliegen.",
      },
      looseLeg: {
        message: "{{part}}: Bein {{pin}} führt nirgendwohin.",
        hint: "Strom braucht einen ganzen Kreis: von einem Pin oder 5V durch das Bauteil zu GND.",
      },
      noLoop: {
        message: "{{part}}: Hier kann kein Strom fließen.",
        hint: "Verfolge die Kabel. Eine Seite muss zu einem Pin oder 5V führen, die andere zu GND.",
      },
      ledReversed: {
        message: "{{part}}: falsch herum eingebaut, deshalb bleibt es dunkel.",
        hint: "Plus (+) zeigt zum Pin und Minus (−) zu GND.",
      },
      ledBright: {
        message: "{{part}}: {{milliamps}} mA sind auf Dauer zu viel.",
        hint: "Nimm einen größeren Widerstand, etwa 220 Ω.",
      },
      ledDim: {
        message: "{{part}}: Mit nur {{milliamps}} mA bleibt es fast dunkel.",
        hint: "Nimm einen kleineren Widerstand, etwa 220 Ω.",
      },
      noPinMode: {
        message: "Die LED glimmt nur, weil Pin {{pin}} kein Ausgang ist.",
        hint: "Schreibe pinMode({{pin}}, OUTPUT); in setup().",
      },
      floatingInput: {
        message:
          "Pin {{pin}} ist zeitweise offen: Nichts hält ihn auf HIGH oder LOW, er liest Zufall.",
        hint: "Prüfe seine Kabel. Nimm für einen Taster INPUT_PULLUP und GND, oder setze 10 kΩ vom Pin zu GND.",
      },
      pullupToSupply: {
        message: "Pin {{pin}} ist immer HIGH: Sein Pull-up und sein Schalter führen beide zu 5V.",
        hint: "Verbinde bei INPUT_PULLUP die andere Seite des Schalters mit GND.",
      },
      emptyPin: {
        message: "Dein Sketch nutzt Pin {{pin}}, aber dort ist nichts angeschlossen.",
        hint: "Fehlt noch ein Kabel?",
      },
      otherPin: {
        message: "Dein Sketch nutzt Pin {{pin}}, aber dein Bauteil hängt an Pin {{other}}.",
        hint: "Stecke das Kabel um, oder ändere die Zahl im Sketch.",
      },
      serialPins: {
        message: "Serial braucht die Pins 0 und 1, und an Pin {{pin}} hängt ein Bauteil.",
        hint: "Stecke es auf einen Pin von 2 bis 13 um.",
      },
      pinStrained: {
        message: "Durch Pin {{pin}} fließen mehr als 40 mA, das schadet ihm auf Dauer.",
        hint: "Nimm größere Widerstände, oder verteile die Bauteile auf mehrere Pins.",
      },
      noSupply: {
        message: "{{part}}: Ohne Strom passiert nichts.",
        hint: "Verbinde dort Pin {{pin}} mit {{supply}} und Pin {{other}} mit GND.",
      },
      lowSupply: {
        message: "{{part}}: Die Spannung reicht nicht.",
        hint: "Verbinde dort Pin {{pin}} direkt mit {{supply}}.",
      },
      noCommonGround: {
        message: "{{part}}: Strom ist da, aber keine gemeinsame Masse mit dem Board.",
        hint: "Verbinde dort Pin {{other}} auch mit GND, damit HIGH und LOW ankommen.",
      },
      wrongPin: {
        message:
          "{{part}}: Dein Sketch erwartet den Anschluss {{pin}} an Pin {{other}} des Boards.",
        hint: "Stecke das Kabel um, oder ändere die Zahl im Sketch.",
      },
    },
  }),
);
