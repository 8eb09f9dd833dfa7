import { COMPONENTS } from "@uno/content/components/catalogue";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { catalogueStrings } from "@/features/catalogue/strings";
import { PartList } from "@/features/parts/components/PartList";
import { useStrings } from "@/lib/useStrings";

const openInfo = (defId: string) => router.navigate(`/catalogue/${defId}`);

export function CatalogueScreen(): ReactNode {
  const t = useStrings(catalogueStrings);
  return (
    <Screen title={t("title")} subtitle={t("subtitle", { count: COMPONENTS.length })} fixed>
      <PartList onPick={openInfo} tileTestId={(defId) => `catalogue-item:${defId}`} />
    </Screen>
  );
}
