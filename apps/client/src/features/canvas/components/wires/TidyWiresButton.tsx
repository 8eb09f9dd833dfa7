import { BroomIcon } from "phosphor-react-native/src/icons/Broom";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { projectActions } from "@/features/projects/stores/projectStore";
import { wireStrings } from "@/features/wires/strings";
import { withFreshRoutes } from "@/features/wires/withRoutes";
import { useStrings } from "@/lib/useStrings";

/** Wires made one by one never shuffle each other. This sorts them all, as one undo step. */
export function TidyWiresButton(): ReactNode {
  const t = useStrings(wireStrings);
  return (
    <Button
      label={t("tidy.label")}
      caption={t("tidy.caption")}
      icon={BroomIcon}
      layout="stacked"
      look="quiet"
      onPress={() => projectActions.editCircuit(withFreshRoutes)}
    />
  );
}
