import type { ReactNode } from "react";
import { useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import type { PagerProps } from "@/features/catalogue/pagerProps";

/** pager-view has no web build, so a snapping scroll view stands in for it. */
export function Pager({ width, page, onPage, children }: PagerProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef(0);
  useEffect(() => {
    // A swipe is already on its way there, and scrolling would tear the page from the finger.
    if (page === swipedTo.current) return;
    swipedTo.current = page;
    scroller.current?.scrollTo({ x: page * width, animated: false });
  }, [page, width]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      tabIndex={0}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        const nearest = Math.round(nativeEvent.contentOffset.x / width);
        swipedTo.current = Math.max(0, Math.min(children.length - 1, nearest));
        onPage(swipedTo.current);
      }}
    >
      {children}
    </ScrollView>
  );
}
