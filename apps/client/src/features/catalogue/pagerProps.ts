import type { ReactElement } from "react";

export interface PagerProps {
  /** Of one page. */
  width: number;
  page: number;
  /** After a swipe. */
  onPage: (page: number) => void;
  children: ReactElement[];
}
