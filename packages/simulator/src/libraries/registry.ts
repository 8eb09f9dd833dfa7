import { arduino } from "@uno/simulator/core/arduino";
import { adafruitSsd1306 } from "@uno/simulator/libraries/adafruit-ssd1306";
import { avrUtil } from "@uno/simulator/libraries/avr-util";
import { dhtLibrary } from "@uno/simulator/libraries/dht";
import { eeprom } from "@uno/simulator/libraries/eeprom";
import { adafruitGfx } from "@uno/simulator/libraries/gfx/adafruit-gfx";
import { irRemote } from "@uno/simulator/libraries/ir-remote";
import { keypadLibrary } from "@uno/simulator/libraries/keypad";
import { ledControl } from "@uno/simulator/libraries/led-control";
import type { Library } from "@uno/simulator/libraries/library";
import { liquidCrystal } from "@uno/simulator/libraries/liquid-crystal";
import { mfrc522 } from "@uno/simulator/libraries/mfrc522/mfrc522";
import { neopixel } from "@uno/simulator/libraries/neopixel";
import { pitches } from "@uno/simulator/libraries/pitches";
import { servoLibrary } from "@uno/simulator/libraries/servo";
import { spi } from "@uno/simulator/libraries/spi";
import { stepperLibrary } from "@uno/simulator/libraries/stepper";
import { tm1637Display } from "@uno/simulator/libraries/tm1637-display";
import { wire } from "@uno/simulator/libraries/wire";

/** All that a sketch can include. */
export const LIBRARIES: Library[] = [
  // The core, and what comes with it
  arduino,
  avrUtil,
  eeprom,
  pitches,
  spi,
  wire,
  // For parts
  adafruitGfx,
  adafruitSsd1306,
  dhtLibrary,
  irRemote,
  keypadLibrary,
  ledControl,
  liquidCrystal,
  mfrc522,
  neopixel,
  servoLibrary,
  stepperLibrary,
  tm1637Display,
];
