import type { Expression } from "@uno/sketch/syntax/tree";
import type { MethodCall, Survey } from "@uno/sketch/warnings/survey";

export const serialCalls = (survey: Survey, ...methods: string[]): MethodCall[] =>
  survey.methodCalls("HardwareSerial", ...methods);

export const isSerialRead = (survey: Survey, node: Expression): boolean =>
  node.kind === "call" &&
  node.callee.kind === "member" &&
  node.callee.name === "read" &&
  survey.classOf(node.callee.target) === "HardwareSerial";
