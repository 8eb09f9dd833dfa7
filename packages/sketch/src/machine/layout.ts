/** The Uno's 2 KB of RAM lie above the chip's own registers. The stack grows down from the end. */
export const RAM_START = 0x100;
export const RAM_END = 0x900;

/** Flash has addresses of its own here, so that reading it as RAM is noticed. */
export const FLASH_START = 0x1000;
export const FLASH_SIZE = 32_256;

/** Registers with a fixed job. Each function's own registers, the globals and the constants follow. */
export const ZERO = 0;
export const DISCARD = 1;
export const STACK_POINTER = 2;
export const HEAP_END = 3;
export const RANDOM_SEED = 4;
export const NEXT_TOKEN = 5;
export const RESULT_HIGH = 6;
export const HANDLER = 7;
export const RAND_SEED = 8;
export const FIXED_REGISTERS = 9;

/** Before a function's first instruction: its first register, its register count, its stack bytes. */
export const FUNCTION_HEADER = 3;
