import { type ComponentProps, type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Segmented } from "@/components/Segmented";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";

interface Props<T> {
  button: ComponentProps<typeof Button>;
  title: string;
  about: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A button that opens a sheet with one of the monitor's settings. */
export function Choice<T extends string | number>({
  button,
  title,
  about,
  onChange,
  ...choice
}: Props<T>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text tone="muted">{about}</Text>
          <Segmented
            label={title}
            {...choice}
            onChange={(value) => {
              onChange(value);
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
