import type { ReactNode } from "react";
import { useEffect, useRef } from "react";
import PagerView from "react-native-pager-view";
import type { PagerProps } from "@/features/catalogue/pagerProps";

export function Pager({ width, page, onPage, children }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  useEffect(() => {
    pager.current?.setPage(page);
  }, [page]);
  return (
    <PagerView
      ref={pager}
      style={{ width, flex: 1 }}
      onPageSelected={({ nativeEvent }) => onPage(nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
