import type { PinRef } from "@uno/circuit/model";

export function revealPins(_pins: readonly PinRef[]): void {}

export function placePart(_defId: string): void {}
