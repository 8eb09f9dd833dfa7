import { HEAP_END, STACK_POINTER } from "@uno/sketch/machine/layout";

/** Like avr-libc's, a block has its size in the two bytes before it. Here the top bit means free. */
const HEADER = 2;
const FREE = 0x8000;
/** What malloc leaves for the stack to grow into. */
const STACK_MARGIN = 128;

/** All of its state is in RAM and one register, so it is saved with them. */
export class Heap {
  constructor(
    private readonly ram: Uint8Array,
    private readonly registers: Int32Array,
    private readonly start: number,
  ) {}

  /** The address of the first gap that fits, or 0. */
  allocate(wanted: number): number {
    const size = Math.max(wanted, 2);
    const end = this.registers[HEAP_END];
    for (let block = this.start + HEADER; block < end; block = this.after(block)) {
      if (this.isFree(block) && this.sizeOf(block) >= size) {
        this.take(block, size, this.sizeOf(block));
        return block;
      }
    }
    return this.extend(end + HEADER, size) ? end + HEADER : 0;
  }

  /** Ignores an address that is no block in use. */
  release(address: number): void {
    const end = this.registers[HEAP_END];
    let gap = 0;
    let block = this.start + HEADER;
    for (; block < address && block < end; block = this.after(block)) {
      gap = this.isFree(block) ? block : 0;
    }
    if (block !== address || block >= end) return;
    const first = gap || block;
    let next = this.after(block);
    if (next < end && this.isFree(next)) next = this.after(next);
    if (next >= end) this.registers[HEAP_END] = first - HEADER;
    else this.setHeader(first, (next - HEADER - first) | FREE);
  }

  /** As `realloc`: 0 where there is no room, and then the old block stays. */
  resize(block: number, size: number): number {
    if (block === 0) return this.allocate(size);
    const old = this.sizeOf(block);
    if (size <= old) return block;
    const next = this.after(block);
    if (next >= this.registers[HEAP_END]) {
      if (this.extend(block, size)) return block;
    } else if (this.isFree(next) && old + HEADER + this.sizeOf(next) >= size) {
      this.take(block, size, old + HEADER + this.sizeOf(next));
      return block;
    }
    const moved = this.allocate(size);
    if (moved === 0) return 0;
    this.ram.copyWithin(moved, block, block + old);
    this.release(block);
    return moved;
  }

  sizeOf(block: number): number {
    return (this.ram[block - 2] | (this.ram[block - 1] << 8)) & ~FREE;
  }

  private extend(block: number, size: number): boolean {
    if (block + size > this.registers[STACK_POINTER] - STACK_MARGIN) return false;
    this.setHeader(block, size);
    this.registers[HEAP_END] = block + size;
    return true;
  }

  /** Uses `size` of the bytes that are available at `block`, and leaves the rest as a gap. */
  private take(block: number, size: number, available: number): void {
    const spare = available - size - HEADER;
    this.setHeader(block, spare < 2 ? available : size);
    if (spare >= 2) this.setHeader(block + size + HEADER, spare | FREE);
  }

  private after(block: number): number {
    return block + this.sizeOf(block) + HEADER;
  }

  private isFree(block: number): boolean {
    return this.ram[block - 1] >= FREE >> 8;
  }

  private setHeader(block: number, header: number): void {
    this.ram[block - 2] = header;
    this.ram[block - 1] = header >> 8;
  }
}
