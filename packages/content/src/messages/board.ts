import { defineStrings } from "@uno/content/language";

export const boardMessages = defineStrings("boardMessages", {
  en: {
    servoTakesPwm: {
      message: "analogWrite cannot dim pin {{pin}} while a servo is attached.",
      hint: "Servos use the timer of pins 9 and 10. Take pin 3, 5, 6 or 11 instead.",
    },
  },
  de: {
    servoTakesPwm: {
      message: "analogWrite kann Pin {{pin}} nicht dimmen, solange ein Servo in Betrieb ist.",
      hint: "Servos brauchen den Timer der Pins 9 und 10. Nimm lieber Pin 3, 5, 6 oder 11.",
    },
  },
});
