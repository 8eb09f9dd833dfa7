import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Icon } from "@/components/Icon";
import { commonStrings } from "@/lib/strings";
import { useStrings } from "@/lib/useStrings";

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Field
      label={label}
      hideLabel
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={60}
      enterKeyHint="search"
      leading={<Icon glyph={MagnifyingGlassIcon} tone="muted" size={20} />}
      trailing={
        value !== "" && (
          <Button
            label={t("clearSearch")}
            icon={XIcon}
            layout="icon"
            look="quiet"
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
