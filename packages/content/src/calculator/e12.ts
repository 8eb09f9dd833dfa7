const E12 = [10, 12, 15, 18, 22, 27, 33, 39, 47, 56, 68, 82, 100];

/** The next standard value at or above this resistance. */
export function nextE12(ohms: number): number {
  // Twelve digits keep an exact value exact: (3.3 - 1.8) / 0.01 is not quite 150 in floating point.
  const [digits, exponent] = ohms.toExponential(11).split("e");
  const leading = Number(`${digits}e1`);
  return Number(`${E12.find((step) => step >= leading)}e${Number(exponent) - 1}`);
}
