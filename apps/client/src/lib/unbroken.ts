/** The same words, kept together on one line. */
export const unbroken = (text: string): string => text.replace(/ /g, "\u00a0");
