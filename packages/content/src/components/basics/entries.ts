import { batteryEntry } from "@uno/content/components/basics/battery";
import { boardEntry } from "@uno/content/components/basics/board";
import { breadboardEntry } from "@uno/content/components/basics/breadboard";
import { diodeEntry } from "@uno/content/components/basics/diode";
import { mosfetEntry } from "@uno/content/components/basics/mosfet";
import { npnEntry } from "@uno/content/components/basics/npn";
import { optocouplerEntry } from "@uno/content/components/basics/optocoupler";
import { relayEntry } from "@uno/content/components/basics/relay";
import { resistorEntry } from "@uno/content/components/basics/resistor";
import type { ComponentEntry } from "@uno/content/components/entry";

export const BASICS_ENTRIES: ComponentEntry[] = [
  boardEntry,
  breadboardEntry,
  resistorEntry,
  diodeEntry,
  npnEntry,
  mosfetEntry,
  batteryEntry,
  relayEntry,
  optocouplerEntry,
];
