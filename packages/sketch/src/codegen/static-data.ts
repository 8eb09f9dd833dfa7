import { FLASH_SIZE, FLASH_START, RAM_END, RAM_START } from "@uno/sketch/machine/layout";
import { highHalf, lowHalf } from "@uno/sketch/machine/wide";
import { floatToBits } from "@uno/sketch/semantics/arithmetic";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";

/** The register contents of a constant, low half first. Undefined for any other value. */
export function constantBits(
  value: TypedExpression,
  constant = value.constant,
): number[] | undefined {
  const { type } = value;
  if (value.kind === "wideConstant") return [lowHalf(value.value), highHalf(value.value)];
  if (type.kind === "integer" && type.size === 8) {
    if (constant !== undefined) return [constant | 0, Math.floor(constant / 2 ** 32) | 0];
    const isRelabelled = value.kind === "convert" && value.operand.kind === "wideConstant";
    return isRelabelled ? constantBits(value.operand) : undefined;
  }
  if (constant === undefined) return undefined;
  return [type.kind === "float" ? floatToBits(constant) : constant | 0];
}

/** What RAM and flash hold when the board starts. */
export class StaticData {
  readonly ram = new Uint8Array(RAM_END);
  readonly arrayEnds = new Uint16Array(RAM_END);
  readonly flash: number[] = [];
  ramEnd = RAM_START;
  private readonly texts = new Map<string, number>();

  /** Goes on counting past the end of memory, so that an error can say how much is missing. */
  allocate(size: number, inFlash: boolean): number {
    if (inFlash) {
      const address = FLASH_START + this.flash.length;
      this.flash.length += size;
      return address;
    }
    const address = this.ramEnd;
    this.ramEnd += size;
    this.arrayEnds.fill(this.ramEnd, address, this.ramEnd);
    return address;
  }

  text(bytes: number[], inFlash: boolean): number {
    const key = `${inFlash}${bytes.join()}`;
    let address = this.texts.get(key);
    if (address === undefined) {
      address = this.allocate(bytes.length + 1, inFlash);
      for (let i = 0; i < bytes.length; i++) this.write(address + i, 1, bytes[i]);
      this.texts.set(key, address);
    }
    return address;
  }

  write(address: number, size: number, value: number): void {
    for (let i = 0; i < size; i++) {
      const byte = (value >> (8 * i)) & 0xff;
      if (address < FLASH_START) this.ram[address + i] = byte;
      else if (this.flash.length <= FLASH_SIZE) this.flash[address + i - FLASH_START] = byte;
    }
  }
}
