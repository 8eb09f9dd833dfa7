import type { Language, Localised } from "@uno/content/language";
import { boardMessages } from "@uno/content/messages/board";
import { checkingMessages } from "@uno/content/messages/checking";
import { classMessages } from "@uno/content/messages/classes";
import { faultMessages } from "@uno/content/messages/faults";
import { machineMessages } from "@uno/content/messages/machine";
import { moduleMessages } from "@uno/content/messages/modules";
import { pinReasonMessages } from "@uno/content/messages/pin-reasons";
import { blockMessages } from "@uno/content/messages/syntax-blocks";
import { directiveMessages } from "@uno/content/messages/syntax-directives";
import { nameMessages } from "@uno/content/messages/syntax-names";
import { symbolMessages } from "@uno/content/messages/syntax-symbols";
import { flowTrapMessages } from "@uno/content/messages/traps-flow";
import { libraryTrapMessages } from "@uno/content/messages/traps-libraries";
import { logicTrapMessages } from "@uno/content/messages/traps-logic";
import { pinTrapMessages } from "@uno/content/messages/traps-pins";
import { textTrapMessages } from "@uno/content/messages/traps-texts";
import { valueTrapMessages } from "@uno/content/messages/traps-values";
import { valueMessages } from "@uno/content/messages/values";
import { wiringHintMessages } from "@uno/content/messages/wiring-hints";
import type { Message } from "@uno/sketch/diagnostic";

export interface Explanation {
  /** What is the matter. */
  message: string;
  /** What to do about it, or "". */
  hint: string;
  /** For a wiring fault: what would happen to the real part. */
  consequence?: string;
}

type Words = Record<string, string>;

/** Made by `defineStrings`: for each code its `message`, and perhaps a `hint` and a `consequence`. */
type Area = ((language: Language) => (key: never, values?: Message["values"]) => string) & {
  tables: Localised<Record<string, Words>>;
};

/** Each code belongs to one area. */
export const AREAS: Area[] = [
  checkingMessages,
  valueMessages,
  classMessages,
  machineMessages,
  symbolMessages,
  blockMessages,
  nameMessages,
  directiveMessages,
  logicTrapMessages,
  valueTrapMessages,
  pinTrapMessages,
  flowTrapMessages,
  textTrapMessages,
  libraryTrapMessages,
  boardMessages,
  faultMessages,
  wiringHintMessages,
  pinReasonMessages,
  moduleMessages,
];

/** Puts a package's message into words. */
export function explain({ code, values }: Message, language: Language): Explanation {
  const area = AREAS.find((candidate) => code in candidate.tables.en);
  if (!area) return { message: code, hint: "" };

  const words = area.tables.en[code];
  const say = (field: keyof Explanation) =>
    field in words || `${field}_other` in words
      ? area(language)(`${code}.${field}` as never, values)
      : undefined;
  return {
    message: say("message") ?? code,
    hint: say("hint") ?? "",
    consequence: say("consequence"),
  };
}
