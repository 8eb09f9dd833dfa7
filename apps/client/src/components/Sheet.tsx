import { useIsFocused } from "expo-router";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useEffect, useRef } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { commonStrings } from "@/lib/strings";
import { useFormFactor, useIsSideways } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";

interface Props {
  title: string;
  /** Without it, only a footer button closes the sheet. */
  onClose?: () => void;
  /** Buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Fills the height, for content that scrolls by itself. */
  tall?: boolean;
  /** Keeps to the bottom edge, or to the right corner of a wide screen, so that the canvas stays in view. */
  low?: boolean;
  /** Has room for two columns on a large screen. */
  wide?: boolean;
  /** It opens by itself, and so waits for other sheets to close: iOS shows only one at a time. */
  unasked?: boolean;
  children: ReactNode;
}

const useAsked = create(() => ({ count: 0 }));

function countAsked(): () => void {
  useAsked.setState(({ count }) => ({ count: count + 1 }));
  return () => useAsked.setState(({ count }) => ({ count: count - 1 }));
}

/** A browser's Back leaves a screen even under its sheet, which would then cover the next one. */
function useIsInFront(onLeave: (() => void) | undefined): boolean {
  const isInFront = useIsFocused();
  const wasInFront = useRef(isInFront);
  useEffect(() => {
    if (wasInFront.current && !isInFront) onLeave?.();
    wasInFront.current = isInFront;
  }, [isInFront, onLeave]);
  return isInFront;
}

/** A modal panel: at the bottom of a phone, in the middle of larger screens. Mount it to open it. */
export function Sheet(props: Props): ReactNode {
  const { title, onClose, footer, tall, low, wide, unasked, children } = props;
  useEffect(() => (unasked ? undefined : countAsked()), [unasked]);
  const waits = useAsked(({ count }) => unasked && count > 0);
  const isInFront = useIsInFront(onClose);
  const t = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const phone = useFormFactor() === "phone";
  const { width, height } = useWindowDimensions();
  const isSideways = useIsSideways();
  const isDocked = phone && !isSideways;
  const cornered = low && !isDocked && width > height;
  const maxWidth = cornered
    ? isSideways
      ? "max-w-[48%]"
      : "max-w-[40%]"
    : wide
      ? "max-w-4xl"
      : "max-w-2xl";
  const margin = isSideways ? 4 : 16;
  // A sheet that floats keeps clear of the notch and the home bar as a whole.
  const room = isDocked
    ? { paddingTop: insets.top + 24 }
    : {
        paddingTop: insets.top + margin,
        paddingRight: insets.right + margin,
        paddingBottom: insets.bottom + margin,
        paddingLeft: insets.left + margin,
      };
  const shape = isDocked ? "rounded-t-xl" : `rounded-xl ${maxWidth}`;
  if (waits || !isInFront) return null;
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 ${cornered ? "items-end" : "items-center"} ${isDocked || low ? "justify-end" : "justify-center"}`}
          style={room}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={{ outlineWidth: 0 }}
            className={`absolute inset-0 ${low ? "bg-black/10" : "bg-black/50"}`}
          />
          <View
            className={`border-gray-6 bg-gray-2 w-full shrink border ${shape} ${tall ? "grow" : ""}`}
            style={{ paddingBottom: isDocked ? insets.bottom : 0 }}
          >
            <View
              className={`border-gray-6 flex-row items-center gap-2 border-b pr-2 pl-4 ${isSideways ? "min-h-11" : "min-h-14 py-1.5"}`}
            >
              <Heading className="flex-1">{title}</Heading>
              {onClose && (
                <Button
                  label={t("close")}
                  icon={XIcon}
                  layout="icon"
                  look="quiet"
                  onPress={onClose}
                />
              )}
            </View>
            {tall ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
                <View className="gap-3 p-4">{children}</View>
              </ScrollView>
            )}
            {footer && (
              <View
                className={`border-gray-6 flex-row flex-wrap justify-end gap-2 border-t ${isSideways ? "p-1.5" : "p-3"}`}
              >
                {footer}
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
