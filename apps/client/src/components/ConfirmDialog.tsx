import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { commonStrings } from "@/lib/strings";
import { useStrings } from "@/lib/useStrings";

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Also called after confirming. */
  onClose: () => void;
}

export function ConfirmDialog({ title, text, confirmLabel, onConfirm, onClose }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={t("cancel")} onPress={onClose} />
          <Button label={confirmLabel} look="primary" onPress={confirm} />
        </>
      }
    >
      <Text>{text}</Text>
    </Sheet>
  );
}
