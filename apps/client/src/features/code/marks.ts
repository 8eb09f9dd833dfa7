/** Why a line stands out. "pin" is a line that uses the selected pin. */
export type Mark = "error" | "warning" | "current" | "pin";

export type Marks = ReadonlyMap<number, Mark>;

export const NO_MARKS: Marks = new Map();
