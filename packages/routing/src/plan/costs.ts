/** What a route pays. One STEP is one lane's width of wire. */
export const STEP = 2;
export const BEND = 20;
export const CROSSING = 12;
export const IN_APPROACH = 4;
export const OVER_FLAT = 1;
export const ALONG_FLAT_EDGE = 4;

/** From here up a cost is a flaw: paid only where there is no other way. */
export const FLAW = 256;
export const ALONG_EDGE = FLAW;
export const SIDEWAYS_EXIT = FLAW;
export const THROUGH_PART = 4 * FLAW;
export const OVER_PIN = 12 * FLAW;
export const ON_OTHER_WIRE = 12 * FLAW;
