import { defineStrings } from "@uno/content/language";

export const pinTrapMessages = defineStrings("pinTraps", {
  en: {
    noSuchPin: {
      message: "The Uno has no pin {{pin}}.",
      hint: "Use a pin from 0 to 13, or from A0 to A5.",
    },
    notAnalogPin: {
      message: "Pin {{pin}} cannot measure with analogRead.",
      hint: "Use a pin from A0 to A5.",
    },
    notPwmPin: {
      message: "Pin {{pin}} cannot dim. It only switches on and off.",
      hint: "For analogWrite, use a pin with a ~ sign: 3, 5, 6, 9, 10 or 11.",
    },
    readingAsBrightness: {
      message: "analogWrite takes 0 to 255, but here it gets up to {{value}}.",
      hint: "Divide the value by 4 first.",
    },
    notAnOutput: {
      message: "Pin {{pin}} is not an output yet, so it gives almost no power.",
      hint: "Add this to setup(): pinMode({{name}}, OUTPUT);",
    },
    notInterruptPin: {
      message: "Only pins 2 and 3 can start an interrupt.",
      hint: "Write attachInterrupt(digitalPinToInterrupt(2), …) or the same with 3.",
    },
    pinComesFirst: {
      message: "{{word}} stands where the pin belongs.",
      hint: "The pin comes first, like this: {{name}}(13, {{word}})",
    },
    comparisonAsPin: {
      message: "The comparison is inside the brackets of {{name}}, where the pin belongs.",
      hint: "Close the bracket straight after the pin: {{name}}(2) == …",
    },
    tildeBeforePin: {
      message: "The ~ on the board is not part of the pin's number.",
      hint: "Write only the number, such as 9.",
    },
    arrayAsPin: {
      message: "{{name}} is a whole list, but one pin is needed here.",
      hint: "Choose one with square brackets: {{name}}[0]",
    },
    levelForMode: {
      message: "pinMode takes INPUT, INPUT_PULLUP or OUTPUT, not {{word}}.",
      hint: "To switch a pin on or off, use digitalWrite.",
    },
    modeForLevel: {
      message: "digitalWrite takes HIGH or LOW, not {{word}}.",
      hint: "To choose what a pin is for, use pinMode.",
    },
    pinNumberTested: {
      message: "{{name}} is only the number of the pin, not what the pin measures.",
      hint: "Ask the pin with {{reader}}({{name}})",
    },
    pinNumberSet: {
      message: "This changes the number in {{name}}. It does not switch the pin.",
      hint: "Write digitalWrite({{name}}, {{word}});",
    },
    severalPins: {
      message: "{{name}} works on one pin at a time.",
      hint: "Write {{name}} once for each pin.",
    },
    levelForBrightness: {
      message: "For analogWrite, HIGH means 1 out of 255, which is almost off.",
      hint: "Write 255 for full power, or use digitalWrite.",
    },
    brightnessForLevel: {
      message: "digitalWrite only switches on and off. Every number above 0 means fully on.",
      hint: "To dim, use analogWrite on a pin with a ~ sign.",
    },
    readingIsNotLevel: {
      message: "analogRead gives 0 to 1023, and HIGH is just the number 1.",
      hint: "Use digitalRead, or compare like this: > 500",
    },
    delayInHandler: {
      message: "delay does not work in a function that an interrupt runs.",
      hint: "Only set a variable here, and do the waiting in loop().",
    },
    needsVolatile: {
      message:
        "An interrupt changes {{name}}, and on a real board the rest of the sketch may not notice.",
      hint: "Write volatile in front of its type.",
    },
    pinWithoutNumber: {
      message: "{{name}} never gets a number, so it means pin 0.",
      hint: "Give it its pin where it is made: {{name}} = 13",
    },
    pinHasTwoNames: {
      message: "{{other}} and {{name}} are both pin {{pin}}.",
      hint: "Give each part a pin of its own.",
    },
    outputOnlyRead: {
      message: "Pin {{pin}} is made an output, but it is only read.",
      hint: "For a button or a sensor, write INPUT or INPUT_PULLUP.",
    },
    readOnlyOnce: {
      message: "Up here, {{name}} runs only once, before the board is ready.",
      hint: "Read the pin inside loop().",
    },
    toneTooLow: {
      message: "The Uno cannot play tones below {{lowest}} Hz.",
      hint: "The pin comes first, then the pitch: tone(8, 440)",
    },
    pwmOutOfRange: {
      message: "analogWrite takes 0 to 255, but here it gets {{value}}.",
      hint: "Use 0 for off and 255 for full power.",
    },
    noOutputs: {
      message: "No pin is an output yet, so this one gives almost no power.",
      hint: "In setup(), write pinMode(…, OUTPUT); for each pin that you switch.",
    },
    toneTakesPwm: {
      message: "analogWrite cannot dim pin {{pin}} while a tone is playing.",
      hint: "Tones use the timer of pins 3 and 11. Take pin 5, 6, 9 or 10 instead.",
    },
    pinOverwritten: {
      message: "This puts the reading into {{name}}, so the number of the pin is lost.",
      hint: "Keep the reading in a variable of its own.",
    },
    readOnlyInSetup: {
      message: "In setup(), {{name}} runs only once. loop() goes on using this old value.",
      hint: "Read the pin inside loop().",
    },
    interruptOnHigh: {
      message: "The Uno has no interrupt for HIGH. It takes this for CHANGE.",
      hint: "Write RISING, FALLING, CHANGE or LOW.",
    },
    clockStandsInHandler: {
      message:
        "millis() stands still in a function that an interrupt runs, so this wait never ends.",
      hint: "Only set a variable here, and do the waiting in loop().",
    },
  },
  de: {
    noSuchPin: {
      message: "Der Uno hat keinen Pin {{pin}}.",
      hint: "Nimm einen Pin von 0 bis 13 oder von A0 bis A5.",
    },
    notAnalogPin: {
      message: "Pin {{pin}} kann nicht mit analogRead messen.",
      hint: "Nimm einen Pin von A0 bis A5.",
    },
    notPwmPin: {
      message: "Pin {{pin}} kann nicht dimmen. Er schaltet nur an und aus.",
      hint: "Nimm für analogWrite einen Pin mit ~: 3, 5, 6, 9, 10 oder 11.",
    },
    readingAsBrightness: {
      message: "analogWrite nimmt 0 bis 255, bekommt hier aber bis zu {{value}}.",
      hint: "Teile den Wert vorher durch 4.",
    },
    notAnOutput: {
      message: "Pin {{pin}} ist noch kein Ausgang und liefert darum fast keinen Strom.",
      hint: "Ergänze in setup(): pinMode({{name}}, OUTPUT);",
    },
    notInterruptPin: {
      message: "Nur die Pins 2 und 3 können einen Interrupt auslösen.",
      hint: "Schreibe attachInterrupt(digitalPinToInterrupt(2), …) oder dasselbe mit 3.",
    },
    pinComesFirst: {
      message: "{{word}} steht dort, wo der Pin hingehört.",
      hint: "Der Pin kommt zuerst, so: {{name}}(13, {{word}})",
    },
    comparisonAsPin: {
      message: "Der Vergleich steht in den Klammern von {{name}}, wo der Pin hingehört.",
      hint: "Schließe die Klammer gleich nach dem Pin: {{name}}(2) == …",
    },
    tildeBeforePin: {
      message: "Das ~ auf dem Board gehört nicht zur Nummer des Pins.",
      hint: "Schreibe nur die Zahl, etwa 9.",
    },
    arrayAsPin: {
      message: "{{name}} ist eine ganze Liste. Hier wird aber ein Pin gebraucht.",
      hint: "Wähle einen mit eckigen Klammern aus: {{name}}[0]",
    },
    levelForMode: {
      message: "pinMode nimmt INPUT, INPUT_PULLUP oder OUTPUT, nicht {{word}}.",
      hint: "Zum An- und Ausschalten nimmst du digitalWrite.",
    },
    modeForLevel: {
      message: "digitalWrite nimmt HIGH oder LOW, nicht {{word}}.",
      hint: "Wofür ein Pin da ist, legst du mit pinMode fest.",
    },
    pinNumberTested: {
      message: "{{name}} ist nur die Nummer des Pins, nicht das, was der Pin misst.",
      hint: "Frage den Pin mit {{reader}}({{name}}) ab.",
    },
    pinNumberSet: {
      message: "Das ändert die Zahl in {{name}}. Den Pin schaltet es nicht.",
      hint: "Schreibe digitalWrite({{name}}, {{word}});",
    },
    severalPins: {
      message: "{{name}} kann immer nur einen Pin auf einmal.",
      hint: "Schreibe {{name}} für jeden Pin einmal.",
    },
    levelForBrightness: {
      message: "Für analogWrite bedeutet HIGH nur 1 von 255, also fast aus.",
      hint: "Schreibe 255 für volle Stärke oder nimm digitalWrite.",
    },
    brightnessForLevel: {
      message: "digitalWrite schaltet nur an und aus. Jede Zahl über 0 bedeutet ganz an.",
      hint: "Zum Dimmen nimmst du analogWrite an einem Pin mit ~.",
    },
    readingIsNotLevel: {
      message: "analogRead liefert 0 bis 1023, und HIGH ist nur die Zahl 1.",
      hint: "Nimm digitalRead oder vergleiche so: > 500",
    },
    delayInHandler: {
      message: "In einer Funktion, die ein Interrupt aufruft, funktioniert delay nicht.",
      hint: "Setze hier nur eine Variable und warte dann in loop().",
    },
    needsVolatile: {
      message:
        "Ein Interrupt ändert {{name}}. Auf einem echten Board merkt der übrige Sketch das vielleicht nicht.",
      hint: "Schreibe volatile vor den Typ.",
    },
    pinWithoutNumber: {
      message: "{{name}} bekommt nie eine Zahl und bedeutet darum Pin 0.",
      hint: "Gib ihm beim Anlegen seinen Pin: {{name}} = 13",
    },
    pinHasTwoNames: {
      message: "{{other}} und {{name}} sind beide Pin {{pin}}.",
      hint: "Gib jedem Bauteil einen eigenen Pin.",
    },
    outputOnlyRead: {
      message: "Pin {{pin}} wird zum Ausgang gemacht, aber nur gelesen.",
      hint: "Für einen Taster oder Sensor schreibst du INPUT oder INPUT_PULLUP.",
    },
    readOnlyOnce: {
      message: "Hier oben läuft {{name}} nur einmal, noch bevor das Board bereit ist.",
      hint: "Lies den Pin in loop() ein.",
    },
    toneTooLow: {
      message: "Töne unter {{lowest}} Hz kann der Uno nicht spielen.",
      hint: "Zuerst kommt der Pin, dann die Tonhöhe: tone(8, 440)",
    },
    pwmOutOfRange: {
      message: "analogWrite nimmt 0 bis 255, bekommt hier aber {{value}}.",
      hint: "Nimm 0 für aus und 255 für volle Stärke.",
    },
    noOutputs: {
      message: "Noch kein Pin ist ein Ausgang, darum liefert dieser fast keinen Strom.",
      hint: "Schreibe in setup() für jeden Pin, den du schaltest: pinMode(…, OUTPUT);",
    },
    toneTakesPwm: {
      message: "analogWrite kann Pin {{pin}} nicht dimmen, solange ein Ton spielt.",
      hint: "Töne brauchen den Timer der Pins 3 und 11. Nimm lieber Pin 5, 6, 9 oder 10.",
    },
    pinOverwritten: {
      message: "Das speichert den Messwert in {{name}}. Die Nummer des Pins geht dabei verloren.",
      hint: "Speichere den Messwert in einer eigenen Variable.",
    },
    readOnlyInSetup: {
      message: "In setup() läuft {{name}} nur einmal. loop() rechnet immer mit diesem alten Wert.",
      hint: "Lies den Pin in loop() ein.",
    },
    interruptOnHigh: {
      message: "Für HIGH hat der Uno keinen Interrupt. Er versteht es als CHANGE.",
      hint: "Schreibe RISING, FALLING, CHANGE oder LOW.",
    },
    clockStandsInHandler: {
      message:
        "In einer Funktion, die ein Interrupt aufruft, steht millis() still. Dieses Warten endet darum nie.",
      hint: "Setze hier nur eine Variable und warte dann in loop().",
    },
  },
});
