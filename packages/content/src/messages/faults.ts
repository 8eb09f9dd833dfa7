import type { FaultCode } from "@uno/circuit/finding";
import { defineStrings } from "@uno/content/language";
import { withPartNames } from "@uno/content/messages/part-names";

export const faultMessages = withPartNames(
  defineStrings("faultMessages", {
    en: {
      selfWire: {
        message: "This wire goes from a pin back to the same pin.",
        consequence: "No harm done, but it would connect nothing.",
        hint: "Tap a pin just once, then tap a different one.",
      },
      duplicateWire: {
        message: "These two pins already have a wire between them.",
        consequence: "Nothing would change, but mistakes would be harder to find.",
        hint: "One wire is enough. Carry on with the next two pins.",
      },
      short: {
        message: "Short circuit! {{pin}} is joined straight to {{other}}.",
        consequence: "Far too much current would flow. The board would get hot and switch off.",
        hint: "Always put a part between {{pin}} and {{other}}, such as an LED with a resistor.",
      },
      shortWhenClosed: {
        message:
          "Short circuit! When it closes, the part “{{part}}” joins {{pin}} straight to {{other}}.",
        consequence: "Far too much current would flow. The board would get hot and switch off.",
        hint: "Wire one side to GND and the other side only to an input pin. Use INPUT_PULLUP in your sketch.",
      },
      shortWhenTurned: {
        message:
          "Short circuit! At its end stop, the part “{{part}}” joins {{pin}} straight to {{other}}.",
        consequence: "The thin track inside would smoke and burn through.",
        hint: "Wire the outer legs to 5V and GND, and the middle leg to a pin such as A0.",
      },
      batteryShort: {
        message: "Short circuit! Nothing slows the current of the battery.",
        consequence: "The battery would get hot enough to burn your fingers.",
        hint: "Put a part between plus and minus, such as a motor, and check which way round the battery is.",
      },
      batteryOnSupply: {
        message: "The battery is wired to a supply pin of the board.",
        consequence: "9 volts would destroy the chips on the board.",
        hint: "Wire plus to VIN and minus to GND. Only VIN can take 9 volts.",
      },
      ledNoResistor: {
        message: "This LED has no resistor.",
        consequence:
          "Nothing would slow the current. The LED would burn out, and the pin could break too.",
        hint: "Put a 220 Ω resistor between pin {{pin}} and the LED.",
      },
      ledResistorBypassed: {
        message: "The current goes around the LED's resistor: both of its legs are joined.",
        consequence: "It would be like having no resistor. The LED would burn out.",
        hint: "Let the current go in at one leg of the resistor and out at the other. On a breadboard, each leg needs its own strip.",
      },
      ledOnKnob: {
        message: "This LED has no resistor of its own.",
        consequence:
          "At its end stop the knob no longer slows the current. The LED would burn out.",
        hint: "Add a 220 Ω resistor between the knob and the LED.",
      },
      ledOverCurrent: {
        message: "The resistor is too small: this LED would get {{milliamps}} mA.",
        consequence: "An LED is made for 20 mA. It would get hot and burn out.",
        hint: "Use a bigger resistor: 220 Ω for 5 volts, or 470 Ω for 9 volts.",
      },
      baseNoResistor: {
        message: "The base of the transistor has no resistor.",
        consequence:
          "The base would take all the current it can get, and the pin or the transistor would break.",
        hint: "Put a 1 kΩ resistor between pin {{pin}} and the base.",
      },
      outputsJoined: {
        message: "Two outputs are joined: {{pin}} and {{other}}.",
        consequence: "When one is HIGH and the other LOW, they fight, and one of them can break.",
        hint: "Wire an output only to an input or to a part. Check the pinMode lines in your sketch.",
      },
      outputOnSupply: {
        message: "The output {{pin}} is wired straight to {{other}}.",
        consequence:
          "As soon as it switches the other way, that is a short circuit, and the output can break.",
        hint: "Wire an output only to an input or to a part. Check the pinMode lines in your sketch.",
      },
      supplyReversed: {
        message: "Plus and minus are swapped on the part “{{part}}”.",
        consequence: "Its chip would get hot and break within seconds.",
        hint: "Swap the two wires: {{pin}} goes to plus, and the ground pin goes to GND.",
      },
      supplyTooHigh: {
        message: "The part “{{part}}” gets too many volts.",
        consequence: "Its chip would be destroyed.",
        hint: "Wire its supply to the {{supply}} pin of the board.",
      },
      loadOnPin: {
        message: "The part “{{part}}” needs more current than pin {{pin}} can give.",
        consequence: "A pin can give 40 mA at most. It would overheat and break.",
        hint: "Take the power from 5V or a battery. To switch a motor, let the pin work a transistor or a motor driver.",
      },
      pinOverload: {
        message: "{{milliamps}} mA are flowing through the output {{pin}}.",
        consequence: "A pin can take 40 mA at most. It would overheat and break.",
        hint: "Add a resistor or use a bigger one. If a button is on this pin, make the pin an input.",
      },
      pinOverVoltage: {
        message: "Pin {{pin}} gets a voltage that it cannot take.",
        consequence: "A pin takes 0 to 5 volts. Anything else destroys the chip.",
        hint: "Keep the battery away from the pins. To measure it, divide its voltage with two 10 kΩ resistors.",
      },
      partOverheats: {
        message: "{{milliamps}} mA would flow through the part “{{part}}”.",
        consequence: "It would get very hot and start to smoke.",
        hint: "Slow the current with a bigger resistor, such as 220 Ω.",
      },
    } satisfies Record<FaultCode, object>,
    de: {
      selfWire: {
        message: "Dieses Kabel führt von einem Pin zurück zum selben Pin.",
        consequence: "Nichts geht kaputt, aber es würde nichts verbinden.",
        hint: "Tippe einen Pin nur einmal an und dann einen anderen.",
      },
      duplicateWire: {
        message: "Zwischen diesen beiden Pins liegt schon ein Kabel.",
        consequence: "Es würde sich nichts ändern, aber Fehler wären schwerer zu finden.",
        hint: "Ein Kabel reicht. Mach mit den nächsten beiden Pins weiter.",
      },
      short: {
        message: "Kurzschluss! {{pin}} ist direkt mit {{other}} verbunden.",
        consequence: "Es würde viel zu viel Strom fließen. Das Board würde heiß und ginge aus.",
        hint: "Setze immer ein Bauteil zwischen {{pin}} und {{other}}, etwa eine LED mit Widerstand.",
      },
      shortWhenClosed: {
        message:
          "Kurzschluss! Wenn das Bauteil „{{part}}“ schließt, verbindet es {{pin}} direkt mit {{other}}.",
        consequence: "Es würde viel zu viel Strom fließen. Das Board würde heiß und ginge aus.",
        hint: "Verbinde eine Seite mit GND und die andere nur mit einem Eingang. Nimm im Sketch INPUT_PULLUP.",
      },
      shortWhenTurned: {
        message:
          "Kurzschluss! Am Anschlag verbindet das Bauteil „{{part}}“ {{pin}} direkt mit {{other}}.",
        consequence: "Die dünne Bahn darin würde qualmen und durchbrennen.",
        hint: "Verbinde die äußeren Beine mit 5V und GND und das mittlere mit einem Pin wie A0.",
      },
      batteryShort: {
        message: "Kurzschluss! Nichts bremst den Strom der Batterie.",
        consequence: "Die Batterie würde so heiß, dass du dir die Finger verbrennst.",
        hint: "Setze ein Bauteil zwischen Plus und Minus, etwa einen Motor, und prüfe, wie herum die Batterie sitzt.",
      },
      batteryOnSupply: {
        message: "Die Batterie hängt an einem Versorgungs-Pin des Boards.",
        consequence: "9 Volt würden die Chips auf dem Board zerstören.",
        hint: "Verbinde Plus mit VIN und Minus mit GND. Nur VIN verträgt 9 Volt.",
      },
      ledNoResistor: {
        message: "Dieser LED fehlt der Widerstand.",
        consequence:
          "Nichts würde den Strom bremsen. Die LED würde durchbrennen, und auch der Pin könnte kaputtgehen.",
        hint: "Setze einen Widerstand mit 220 Ω zwischen Pin {{pin}} und die LED.",
      },
      ledResistorBypassed: {
        message:
          "Der Strom fließt am Widerstand der LED vorbei: Seine beiden Beine sind verbunden.",
        consequence: "Das wäre wie ohne Widerstand. Die LED würde durchbrennen.",
        hint: "Lass den Strom an einem Bein des Widerstands hinein und am anderen heraus. Auf dem Steckbrett braucht jedes Bein seine eigene Reihe.",
      },
      ledOnKnob: {
        message: "Diese LED hat keinen eigenen Widerstand.",
        consequence:
          "Am Anschlag bremst der Regler den Strom nicht mehr. Die LED würde durchbrennen.",
        hint: "Setze noch einen Widerstand mit 220 Ω zwischen Regler und LED.",
      },
      ledOverCurrent: {
        message: "Der Widerstand ist zu klein: Diese LED bekäme {{milliamps}} mA.",
        consequence: "Eine LED ist für 20 mA gebaut. Sie würde heiß und würde durchbrennen.",
        hint: "Nimm einen größeren Widerstand: 220 Ω bei 5 Volt oder 470 Ω bei 9 Volt.",
      },
      baseNoResistor: {
        message: "An der Basis des Transistors fehlt der Widerstand.",
        consequence:
          "Die Basis würde allen Strom ziehen, den sie bekommt. Pin oder Transistor gingen kaputt.",
        hint: "Setze einen Widerstand mit 1 kΩ zwischen Pin {{pin}} und die Basis.",
      },
      outputsJoined: {
        message: "Zwei Ausgänge sind verbunden: {{pin}} und {{other}}.",
        consequence:
          "Ist einer HIGH und der andere LOW, kämpfen sie gegeneinander. Einer kann dabei kaputtgehen.",
        hint: "Verbinde einen Ausgang nur mit einem Eingang oder Bauteil. Prüfe die pinMode-Zeilen im Sketch.",
      },
      outputOnSupply: {
        message: "Der Ausgang {{pin}} ist direkt mit {{other}} verbunden.",
        consequence:
          "Sobald er andersherum schaltet, ist das ein Kurzschluss, und der Ausgang kann kaputtgehen.",
        hint: "Verbinde einen Ausgang nur mit einem Eingang oder Bauteil. Prüfe die pinMode-Zeilen im Sketch.",
      },
      supplyReversed: {
        message: "Am Bauteil „{{part}}“ sind Plus und Minus vertauscht.",
        consequence: "Sein Chip würde heiß und wäre in Sekunden kaputt.",
        hint: "Tausche die beiden Kabel: {{pin}} gehört an Plus und der Masse-Pin an GND.",
      },
      supplyTooHigh: {
        message: "Das Bauteil „{{part}}“ bekommt zu viel Spannung.",
        consequence: "Sein Chip würde zerstört.",
        hint: "Versorge es über den Pin {{supply}} des Boards.",
      },
      loadOnPin: {
        message: "Das Bauteil „{{part}}“ braucht mehr Strom, als Pin {{pin}} liefern kann.",
        consequence: "Ein Pin schafft höchstens 40 mA. Er würde zu heiß und ginge kaputt.",
        hint: "Nimm den Strom von 5V oder einer Batterie. Einen Motor schaltet der Pin über einen Transistor oder Motortreiber.",
      },
      pinOverload: {
        message: "Durch den Ausgang {{pin}} fließen {{milliamps}} mA.",
        consequence: "Ein Pin verträgt höchstens 40 mA. Er würde zu heiß und ginge kaputt.",
        hint: "Baue einen Widerstand ein oder nimm einen größeren. Hängt ein Taster am Pin, mach den Pin zum Eingang.",
      },
      pinOverVoltage: {
        message: "Pin {{pin}} bekommt eine Spannung, die er nicht verträgt.",
        consequence: "Ein Pin verträgt 0 bis 5 Volt. Alles andere zerstört den Chip.",
        hint: "Halte die Batterie von den Pins fern. Zum Messen teilst du ihre Spannung mit zwei Widerständen zu je 10 kΩ.",
      },
      partOverheats: {
        message: "Durch das Bauteil „{{part}}“ würden {{milliamps}} mA fließen.",
        consequence: "Es würde sehr heiß und finge an zu qualmen.",
        hint: "Bremse den Strom mit einem größeren Widerstand, etwa 220 Ω.",
      },
    },
  }),
);
