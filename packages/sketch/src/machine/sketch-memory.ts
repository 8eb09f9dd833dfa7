import { Heap } from "@uno/sketch/machine/heap";
import { FLASH_START, RAM_END, RAM_START } from "@uno/sketch/machine/layout";
import type { Memory } from "@uno/sketch/machine/native";
import type { Program } from "@uno/sketch/machine/program";
import { addressFault, Fault } from "@uno/sketch/machine/run-faults";

/** The fields of a `String` object, each of two bytes. */
export const STRING_BUFFER = 0;
const STRING_CAPACITY = 2;
export const STRING_LENGTH = 4;

const LAST_WORD = RAM_END - 2;

export const isInRam = (address: number, size: number): boolean =>
  address >= RAM_START && address + size <= RAM_END;

export class SketchMemory implements Memory {
  readonly heap: Heap;
  private readonly flash: Uint8Array;

  constructor(
    readonly ram: Uint8Array,
    registers: Int32Array,
    { flash, heapStart }: Pick<Program<unknown>, "flash" | "heapStart">,
  ) {
    this.flash = flash;
    this.heap = new Heap(ram, registers, heapStart);
  }

  /** Halts the sketch unless all of these bytes are RAM. */
  requireRam(address: number, size: number): void {
    if (address < RAM_START || address + size > RAM_END) throw new Fault(addressFault(address));
  }

  readByte(address: number): number {
    if (address >= RAM_START && address < RAM_END) return this.ram[address];
    if (address < FLASH_START) throw new Fault(addressFault(address));
    return this.flash[address - FLASH_START] ?? 0;
  }

  readInteger(address: number, size: 1 | 2 | 4): number {
    let value = 0;
    for (let i = size - 1; i >= 0; i--) value = value * 256 + this.readByte(address + i);
    return value;
  }

  readBytes(address: number, length: number): string {
    let text = "";
    for (let i = 0; i < length; i++) text += String.fromCharCode(this.readByte(address + i));
    return text;
  }

  textLength(address: number, limit = 0xffff): number {
    let length = 0;
    while (length < limit && this.readByte(address + length) !== 0) length++;
    return length;
  }

  readText(address: number): string {
    return this.readBytes(address, this.textLength(address));
  }

  readString(address: number): string {
    return this.readBytes(this.word(address + STRING_BUFFER), this.word(address + STRING_LENGTH));
  }

  word(address: number): number {
    if (address < RAM_START || address > LAST_WORD) throw new Fault(addressFault(address));
    return this.ram[address] | (this.ram[address + 1] << 8);
  }

  setWord(address: number, value: number): void {
    if (address < RAM_START || address > LAST_WORD) throw new Fault(addressFault(address));
    this.ram[address] = value;
    this.ram[address + 1] = value >> 8;
  }

  writeByte(address: number, value: number): void {
    this.requireRam(address, 1);
    this.ram[address] = value;
  }

  writeInteger(address: number, size: 1 | 2 | 4, value: number): void {
    this.requireRam(address, size);
    for (let i = 0; i < size; i++) this.ram[address + i] = value >> (8 * i);
  }

  writeBytes(address: number, bytes: string): void {
    const { ram } = this;
    this.requireRam(address, bytes.length);
    for (let i = 0; i < bytes.length; i++) ram[address + i] = bytes.charCodeAt(i);
  }

  writeText(address: number, text: string): void {
    this.writeBytes(address, text);
    this.writeByte(address + text.length, 0);
  }

  /** Adds bytes from RAM to a `String` object, without making a text of them. They may be its own. */
  appendToString(address: number, from: number, count: number): boolean {
    const { ram } = this;
    const isOwn = from === this.word(address + STRING_BUFFER);
    const length = this.word(address + STRING_LENGTH);
    if (count > 0) this.requireRam(from, count);
    const buffer = this.reserveString(address, length + count);
    if (buffer === 0) return false;
    const source = isOwn ? buffer : from;
    this.requireRam(buffer, length + count + 1);
    for (let i = 0; i < count; i++) ram[buffer + length + i] = ram[source + i];
    ram[buffer + length + count] = 0;
    this.setWord(address + STRING_LENGTH, length + count);
    return true;
  }

  /** Makes room in a `String` object, and keeps its text. Returns its buffer, or 0 for no room. */
  reserveString(address: number, capacity: number): number {
    const old = this.word(address + STRING_BUFFER);
    if (old !== 0 && this.word(address + STRING_CAPACITY) >= capacity) return old;
    const buffer = this.heap.resize(old, capacity + 1);
    if (buffer === 0) return 0;
    if (old === 0) this.ram[buffer] = 0;
    this.setWord(address + STRING_BUFFER, buffer);
    this.setWord(address + STRING_CAPACITY, capacity);
    return buffer;
  }

  /** Replaces a `String` object's text from `from` on. */
  writeString(address: number, text: string, from = 0): boolean {
    const buffer = this.reserveString(address, from + text.length);
    if (buffer === 0) return false;
    this.writeText(buffer + from, text);
    this.setWord(address + STRING_LENGTH, from + text.length);
    return true;
  }
}
