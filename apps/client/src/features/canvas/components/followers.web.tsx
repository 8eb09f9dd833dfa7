// These write to their elements themselves: a pass through React would take a third of a drag's frame.
import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import type { DragPathProps, SlidingProps } from "@/features/canvas/components/followerProps";
import { frameStyle } from "@/features/canvas/components/layers";
import { followDrag } from "@/features/canvas/stores/dragStepStore";

export function DragPath({ outline, testID, ...paint }: DragPathProps): ReactNode {
  const path = useRef<SVGPathElement>(null);
  useLayoutEffect(() => {
    let shown: string | undefined;
    return followDrag((step) => {
      const d = outline(step);
      if (d !== shown) path.current?.setAttribute("d", d);
      shown = d;
    });
  }, [outline]);
  return <path ref={path} data-testid={testID} {...paint} />;
}

export function Sliding({ box, layer, slides, children }: SlidingProps): ReactNode {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    const element: unknown = view.current;
    if (!slides || !(element instanceof HTMLElement)) return;
    const { style } = element;
    // With this hint the browser moves its picture of the view, and does not draw it again.
    style.willChange = "transform";
    const stop = followDrag(({ shift }) => {
      style.transform = `translate(${shift.x}px, ${shift.y}px)`;
    });
    return () => {
      stop();
      Object.assign(style, { willChange: "", transform: "" });
    };
  }, [slides]);
  return (
    <View ref={view} pointerEvents="box-none" style={frameStyle(box, layer)}>
      {children}
    </View>
  );
}
