const pad = (value: number, digits: number): string => String(value).padStart(digits, "0");

/** "12 s", then "1:05" and "1:01:05". With a decimal point, the milliseconds follow. */
export function formatTime(millis: number, decimalPoint?: string): string {
  const seconds = Math.floor(millis / 1000);
  const minutes = Math.floor(seconds / 60);
  const fraction = decimalPoint ? decimalPoint + pad(millis % 1000, 3) : "";
  if (minutes === 0) return `${seconds}${fraction} s`;
  if (minutes < 60) return `${minutes}:${pad(seconds % 60, 2)}${fraction}`;
  return `${Math.floor(minutes / 60)}:${pad(minutes % 60, 2)}:${pad(seconds % 60, 2)}`;
}
