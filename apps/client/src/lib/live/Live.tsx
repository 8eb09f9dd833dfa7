import { type ComponentType, createElement, type ReactNode } from "react";
import { type Changing, isSignal, type Signal } from "@/lib/live/signal";
import { useSignalProps } from "@/lib/live/useSignalProps";

interface Own<P, Value, T> {
  /** A shape of react-native-svg, or a Text. */
  as: ComponentType<P>;
  value: Value;
  /** The props that follow the value. Each is a plain SVG attribute, or a text as `children`. */
  draw(value: T): Partial<NoInfer<P>>;
}

function Following<P extends object, T>({
  as,
  value,
  draw,
  fixed,
}: Own<P, Signal<T>, T> & { fixed: P }): ReactNode {
  return createElement(as, { ...fixed, ...useSignalProps(value, draw) });
}

/** An element that follows a signal by itself, so that nothing around it is drawn again. */
export function Live<P extends object, T>({
  as,
  value,
  draw,
  ...rest
}: Own<P, Changing<T>, T> & NoInfer<P>): ReactNode {
  const fixed = rest as P;
  if (isSignal(value)) return <Following as={as} value={value} draw={draw} fixed={fixed} />;
  return createElement(as, { ...fixed, ...draw(value) });
}

/** The `draw` of a text. */
export const asText = (children: string): { children: string } => ({ children });
