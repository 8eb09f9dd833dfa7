import { defineStrings } from "@uno/content/language";

/** Hints from the displays, motors, sensors and data parts, and from their libraries. */
export const moduleMessages = defineStrings("modules", {
  en: {
    lcdReadMode: {
      message: "The LCD is not listening, because its RW pin is not LOW.",
      hint: "Wire RW to GND.",
    },
    lcdContrast: {
      message: "The LCD's contrast is too weak to see any text.",
      hint: "Wire V0 to the middle leg of a knob and turn it towards GND, or wire V0 to GND.",
    },
    lcdSpecialLetter: {
      message: "The LCD shows letters such as ä or ° as two strange signs.",
      hint: "Use its own codes: lcd.write(223) is °, 225 is ä, 239 is ö and 245 is ü.",
    },
    displayNotStarted: {
      message: "The display has not been started, so it shows nothing.",
      hint: "Call its {{call}} in setup().",
    },
    servoNotAttached: {
      message: "The sketch has not said which pin the servo is on, so it does not move.",
      hint: "Call attach() with the pin's number in setup().",
    },
    buzzerNeedsTone: {
      message: "A passive buzzer stays silent on a steady current.",
      hint: "Play a note with tone(), or take the active buzzer.",
    },
    i2cAddress: {
      message: "The sketch calls the address {{asked}}, but the display has {{address}}.",
      hint: "Write {{address}} as the address in your sketch.",
    },
    oledNoTextColour: {
      message: "The text on the OLED has no colour yet, so it is invisible.",
      hint: "Call setTextColor(SSD1306_WHITE) before you print.",
    },
    matrixAsleep: {
      message: "The LED matrix has a picture, but it is still asleep.",
      hint: "Wake it in setup() with shutdown(0, false).",
    },
    tm1637Dark: {
      message: "The clock display stays dark until it is given a brightness.",
      hint: "Call setBrightness(7) in setup().",
    },
    buzzerReversed: {
      message: "The active buzzer is the wrong way round, so it stays silent.",
      hint: "Swap its wires: + goes to the pin, and − to GND.",
    },
    driverNoMotorSupply: {
      message: "The motor driver has no power for its motors.",
      hint: "Wire VM to 5V, or to the plus of a battery.",
    },
    driverNotEnabled: {
      message: "Nothing switches on the motor driver's {{pin}}.",
      hint: "Wire {{pin}} to 5V, or to a PWM pin to set the speed.",
    },
    stepperOrder: {
      message: "The stepper motor only shivers: its coils come on in the wrong order.",
      hint: "Name the pins in the sketch in the order IN1, IN3, IN2, IN4.",
    },
    stepperTooFast: {
      message: "The steps come too fast, so the stepper motor only hums.",
      hint: "With 2048 steps a turn, use setSpeed(15) or less.",
    },
    sensorNeedsDivider: {
      message: "This sensor needs a resistor as its partner, or the pin always reads the same.",
      hint: "Wire 5V, the sensor, 10 kΩ and GND in a row. The analog pin goes between the sensor and the resistor.",
    },
    dhtType: {
      message: "The sketch expects a DHT{{type}}, but this sensor is a DHT11.",
      hint: "Write DHT11 as the type in your sketch.",
    },
    rfidNoSpi: {
      message: "The board cannot talk to the RFID reader yet.",
      hint: "Call SPI.begin() in setup(), before PCD_Init().",
    },
    rfidNotStarted: {
      message: "The RFID reader's antenna is off, so it sees no card.",
      hint: "Call PCD_Init() in setup().",
    },
    rfidStillEncrypted: {
      message: "The RFID reader is still in a secret talk with the last card.",
      hint: "Call PCD_StopCrypto1() when you are done with a card.",
    },
    irSharesTimer: {
      message:
        "The tone or PWM on pin {{pin}} needs the same timer as the IR receiver. On a real board they disturb each other.",
      hint: "Use pin 5, 6, 9 or 10 for PWM. After a tone, call IrReceiver.restartTimer().",
    },
    shiftRegisterDisabled: {
      message: "The shift register's outputs are switched off.",
      hint: "Wire OE to GND.",
    },
    shiftRegisterReset: {
      message: "The shift register forgets every bit, because MR is not HIGH.",
      hint: "Wire MR to 5V.",
    },
  },
  de: {
    lcdReadMode: {
      message: "Das LCD hört nicht zu, weil sein Pin RW nicht LOW ist.",
      hint: "Verbinde RW mit GND.",
    },
    lcdContrast: {
      message: "Der Kontrast des LCD ist zu schwach, um Text zu sehen.",
      hint: "Verbinde V0 mit dem mittleren Bein eines Drehreglers und dreh ihn Richtung GND, oder verbinde V0 mit GND.",
    },
    lcdSpecialLetter: {
      message: "Das LCD zeigt Zeichen wie ä oder ° als zwei seltsame Zeichen.",
      hint: "Nimm seine eigenen Codes: lcd.write(223) ist °, 225 ist ä, 239 ist ö und 245 ist ü.",
    },
    displayNotStarted: {
      message: "Die Anzeige wurde nicht gestartet und zeigt darum nichts.",
      hint: "Rufe in setup() ihr {{call}} auf.",
    },
    servoNotAttached: {
      message: "Der Sketch sagt nicht, an welchem Pin der Servo hängt. Darum bewegt er sich nicht.",
      hint: "Rufe in setup() attach() mit der Nummer des Pins auf.",
    },
    buzzerNeedsTone: {
      message: "Ein passiver Summer bleibt bei gleichmäßigem Strom still.",
      hint: "Spiele einen Ton mit tone(), oder nimm den aktiven Summer.",
    },
    i2cAddress: {
      message: "Der Sketch ruft die Adresse {{asked}}, aber die Anzeige hat {{address}}.",
      hint: "Schreibe {{address}} als Adresse in deinen Sketch.",
    },
    oledNoTextColour: {
      message: "Der Text auf dem OLED hat noch keine Farbe und ist darum unsichtbar.",
      hint: "Rufe vor dem Schreiben setTextColor(SSD1306_WHITE) auf.",
    },
    matrixAsleep: {
      message: "Die LED-Matrix hat ein Bild, aber sie schläft noch.",
      hint: "Wecke sie in setup() mit shutdown(0, false).",
    },
    tm1637Dark: {
      message: "Die Uhr-Anzeige bleibt dunkel, bis sie eine Helligkeit bekommt.",
      hint: "Rufe in setup() setBrightness(7) auf.",
    },
    buzzerReversed: {
      message: "Der aktive Summer steckt falsch herum und bleibt darum still.",
      hint: "Vertausche seine Kabel: + kommt an den Pin und − an GND.",
    },
    driverNoMotorSupply: {
      message: "Der Motortreiber hat keinen Strom für seine Motoren.",
      hint: "Verbinde VM mit 5V oder mit dem Plus einer Batterie.",
    },
    driverNotEnabled: {
      message: "Nichts schaltet {{pin}} am Motortreiber ein.",
      hint: "Verbinde {{pin}} mit 5V oder für das Tempo mit einem PWM-Pin.",
    },
    stepperOrder: {
      message: "Der Schrittmotor zittert nur: Seine Spulen gehen in der falschen Reihenfolge an.",
      hint: "Nenne die Pins im Sketch in der Reihenfolge IN1, IN3, IN2, IN4.",
    },
    stepperTooFast: {
      message: "Die Schritte kommen zu schnell, darum brummt der Schrittmotor nur.",
      hint: "Nimm bei 2048 Schritten pro Umdrehung setSpeed(15) oder weniger.",
    },
    sensorNeedsDivider: {
      message:
        "Dieser Sensor braucht einen Widerstand als Partner, sonst misst der Pin immer dasselbe.",
      hint: "Verbinde 5V, Sensor, 10 kΩ und GND in einer Reihe. Der analoge Pin kommt zwischen Sensor und Widerstand.",
    },
    dhtType: {
      message: "Der Sketch erwartet einen DHT{{type}}, aber dieser Sensor ist ein DHT11.",
      hint: "Schreibe DHT11 als Typ in deinen Sketch.",
    },
    rfidNoSpi: {
      message: "Das Board kann noch nicht mit dem RFID-Leser sprechen.",
      hint: "Rufe in setup() SPI.begin() auf, vor PCD_Init().",
    },
    rfidNotStarted: {
      message: "Die Antenne des RFID-Lesers ist aus, darum sieht er keine Karte.",
      hint: "Rufe in setup() PCD_Init() auf.",
    },
    rfidStillEncrypted: {
      message: "Der RFID-Leser spricht noch geheim mit der letzten Karte.",
      hint: "Rufe PCD_StopCrypto1() auf, wenn du mit einer Karte fertig bist.",
    },
    irSharesTimer: {
      message:
        "Der Ton oder das PWM an Pin {{pin}} braucht denselben Timer wie der IR-Empfänger. Auf einem echten Board stören sie sich.",
      hint: "Nimm für PWM Pin 5, 6, 9 oder 10. Rufe nach einem Ton IrReceiver.restartTimer() auf.",
    },
    shiftRegisterDisabled: {
      message: "Die Ausgänge des Schieberegisters sind abgeschaltet.",
      hint: "Verbinde OE mit GND.",
    },
    shiftRegisterReset: {
      message: "Das Schieberegister vergisst jedes Bit, weil MR nicht HIGH ist.",
      hint: "Verbinde MR mit 5V.",
    },
  },
});
