import type { ReactNode } from "react";

export function CatalogueScreen(): ReactNode {
  return null;
}
