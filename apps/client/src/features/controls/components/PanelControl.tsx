import Slider from "@react-native-community/slider";
import { controlLabel } from "@uno/content/components/catalogue";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { onStep } from "@/features/controls/dial";
import { formatValue } from "@/features/controls/formatValue";
import {
  flip,
  hasRange,
  press,
  type RangeHandle,
  slideBy,
  slideByKey,
  slideTo,
} from "@/features/controls/operate";
import { type Handle, letGo, useControlValue } from "@/features/controls/stores/controlStore";
import { accessProps } from "@/lib/access/access";
import { useTheme } from "@/lib/theme/useTheme";
import { useLanguage } from "@/lib/useStrings";

interface Props<H extends Handle = Handle> {
  handle: H;
  label: string;
  value: number;
}

function SliderRow({ handle, label, value }: Props<RangeHandle>): ReactNode {
  const { accent, gray } = useTheme();
  const { control, part } = handle;
  const shown = formatValue(control, value, useLanguage());
  return (
    <View className="min-w-36 flex-1">
      <View aria-hidden className="flex-row justify-between gap-2">
        <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Text variant="caption">{shown}</Text>
      </View>
      <Slider
        testID={`control:${part.uid}.${control.id}`}
        aria-label={label}
        aria-valuemin={control.min}
        aria-valuemax={control.max}
        aria-valuenow={value}
        aria-valuetext={shown}
        // On a phone the library passes on no aria props.
        accessibilityLabel={label}
        accessibilityValue={{ text: shown }}
        tabIndex={0}
        style={{ height: 44 }}
        minimumValue={control.min}
        maximumValue={control.max}
        step={control.step}
        value={value}
        tapToSeek
        thumbSize={26}
        thumbTintColor={accent[10]}
        minimumTrackTintColor={accent[10]}
        maximumTrackTintColor={gray[8]}
        onValueChange={(next) => slideTo(handle, onStep(control, next))}
        onSlidingComplete={(next) => {
          slideTo(handle, onStep(control, next));
          letGo(handle);
        }}
        {...accessProps({
          adjust: (direction) => slideBy(handle, direction),
          keyDown: (key, shift) => slideByKey(handle, key, shift),
          keyUp: () => letGo(handle),
        })}
      />
    </View>
  );
}

const SQUARE = { minWidth: 44, paddingLeft: 0, paddingRight: 0 };

function PushButton({ handle, label, value }: Props): ReactNode {
  const release = useRef<() => void>(undefined);
  const wentDown = useRef(false);
  const { keycap } = handle.control;
  const presses = {
    onPressIn() {
      wentDown.current = true;
      release.current = press(handle);
    },
    onPressOut: () => release.current?.(),
    // A very quick tap, or a screen reader's, comes without the two above.
    onPress() {
      if (!wentDown.current) press(handle)();
      wentDown.current = false;
    },
  };
  return (
    <Button
      label={label}
      caption={keycap}
      look={value === 0 ? "secondary" : "selected"}
      className="my-1"
      style={keycap === undefined ? undefined : SQUARE}
      aria-pressed={value !== 0}
      {...(handle.control.kind === "press" ? presses : { onPress: () => flip(handle) })}
    />
  );
}

/** Any control as an ordinary slider or button. */
export function PanelControl({ handle }: { handle: Handle }): ReactNode {
  const language = useLanguage();
  const value = useControlValue(handle);
  const { part, control } = handle;
  const label = controlLabel(part.defId, control.id, language);
  if (hasRange(handle)) return <SliderRow handle={handle} label={label} value={value} />;
  return <PushButton handle={handle} label={label} value={value} />;
}
