import { router } from "expo-router";
import { CircuitryIcon } from "phosphor-react-native/src/icons/Circuitry";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { commonStrings } from "@/lib/strings";
import { useStrings } from "@/lib/useStrings";

interface Props {
  /** Opens the project. The workbench shows once that is done. */
  prepare(): void | Promise<void>;
  className?: string;
}

export function OpenOnWorkbench({ prepare, className }: Props): ReactNode {
  const t = useStrings(commonStrings);
  async function open(): Promise<void> {
    await prepare();
    router.navigate("/workbench");
  }
  return (
    <Button
      label={t("openOnWorkbench")}
      icon={CircuitryIcon}
      look="primary"
      className={className}
      onPress={open}
    />
  );
}
