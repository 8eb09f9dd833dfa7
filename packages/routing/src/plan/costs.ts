/** What a route pays. One STEP is one lane's width of wire. */
export const STEP = 2;
/** A step on a wire of its own group saves this much, and a corner that they share is free. */
export const ON_TRUNK = 1;
export const BEND = 26;
export const CROSSING = 30;
export const IN_APPROACH = 4;
export const OVER_FLAT = 1;
export const ALONG_FLAT_EDGE = 4;
/** How many times as much a wire pays over a flat body when it ends on none. */
export const PASSER_BY = 5;

/** From here up a cost is a flaw: paid only where there is no other way. */
export const FLAW = 256;
export const ALONG_EDGE = 256;
export const SIDEWAYS_EXIT = 256;
export const THROUGH_PART = 1024;
export const OVER_PIN = 3072;
export const ON_OTHER_WIRE = 3072;
