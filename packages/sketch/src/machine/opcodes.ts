/**
 * An instruction is its opcode and then its operands, one word each. Operands are registers,
 * result first, unless the comment says otherwise. A register holds an integer extended to
 * 32 bits as its type demands, or the bits of a float.
 */
export enum Op {
  Move,
  AddInt,
  AddUnsigned,
  AddLong,
  SubtractInt,
  SubtractUnsigned,
  SubtractLong,
  MultiplyInt,
  MultiplyUnsigned,
  MultiplyLong,
  Divide,
  DivideUnsigned,
  Remainder,
  RemainderUnsigned,
  And,
  Or,
  Xor,
  ShiftLeft,
  ShiftRight,
  ShiftRightUnsigned,
  /** result, value, and literally a count to shift right by, a mask, and bits to flip after that */
  TakeBits,
  ToChar,
  ToByte,
  ToInt,
  ToUnsigned,
  IsZero,
  AddFloat,
  SubtractFloat,
  MultiplyFloat,
  DivideFloat,
  SignedToFloat,
  UnsignedToFloat,
  FloatToSigned,
  FloatToUnsigned,
  /** result, left, right, a WideOp. A 64-bit value takes two registers, low half first. */
  Wide,
  /** value, address, a literal offset */
  LoadChar,
  LoadByte,
  LoadInt,
  LoadUnsigned,
  LoadLong,
  Store8,
  Store16,
  Store32,
  /** value, the array's address, index, and literally its length and what to add to the index */
  LoadCharAt,
  LoadByteAt,
  LoadIntAt,
  LoadUnsignedAt,
  LoadLongAt,
  Store8At,
  Store16At,
  Store32At,
  /** The same, where a StepJumpLess follows that leads straight back. */
  Fill8At,
  Fill16At,
  Fill32At,
  /** The same with an address as the result, and then an element's literal size. */
  Element,
  /** address, pointer, index, an element's literal size */
  PointerElement,
  /** to, from, a literal size */
  Copy,
  /** address, size */
  Clear,
  /** address, size, and literally whether an array begins (1) or ends (0) its life there */
  MarkArray,
  /** address, size: takes bytes from the stack */
  Reserve,
  /** Jumps: left, right, then literally the target and the cycles and statements to charge. */
  Jump,
  JumpEqual,
  JumpNotEqual,
  JumpLess,
  JumpAtMost,
  /** By whether the two have a bit in common. */
  JumpAnyBit,
  JumpNoBit,
  JumpLessUnsigned,
  JumpAtMostUnsigned,
  JumpEqualFloat,
  JumpNotEqualFloat,
  JumpLessFloat,
  JumpAtMostFloat,
  JumpNotLessFloat,
  JumpNotAtMostFloat,
  /** These first add a sixth operand to `left`, an int: the end of most `for` loops. */
  StepJumpLess,
  StepJumpAtMost,
  /** The same for a byte, an unsigned int or a long, whose literal mask is the seventh operand. */
  MaskedStepJumpLess,
  /**
   * A jump to one of those three that takes the step too, where nothing stops there. Its operands
   * are the step's, with both charges, and the eighth is the step's place.
   */
  LeapToStep,
  /**
   * Jumps by how an element differs from `left`. `right` is the array's address. After the charges
   * come the last three operands of a load, and a window on WINDOW_CIRCLE.
   */
  JumpByByteAt,
  JumpByIntAt,
  /**
   * result, a literal entry, a literal argument count, the arguments, and literally how many of the
   * callee's registers are in use if it is running already, or 0 for all
   */
  Call,
  /** The same with a function pointer as the entry. */
  CallPointer,
  /** The same with the native's literal number as the entry, and without that last operand. */
  CallNative,
  /** function pointer, the number of a method table, a literal slot */
  FindMethod,
  /** value, and the function's literal entry */
  Return,
  /** the loop's literal number */
  EnterLoop,
  /** Notes that a pass of `loop()` has ended. */
  EndPass,
  EndHandler,
}

/**
 * The differences of 16-bit values for which a jump is taken: the lowest, and how many there are
 * from there on, counted round a circle of this size.
 */
export const WINDOW_CIRCLE = 0x100000;

export enum WideOp {
  Add,
  Subtract,
  Multiply,
  Divide,
  Remainder,
  And,
  Or,
  Xor,
  ShiftLeft,
  ShiftRight,
  /** Yields -1, 0 or 1 in one register. */
  Compare,
  ToFloat,
  FromFloat,
}

/** Added to a WideOp whose operands are unsigned. */
export const WIDE_UNSIGNED = 16;
