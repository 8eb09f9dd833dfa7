import type { BottomTabBarProps } from "expo-router/js-tabs";
import { CircuitryIcon } from "phosphor-react-native/src/icons/Circuitry";
import { FlagCheckeredIcon } from "phosphor-react-native/src/icons/FlagCheckered";
import { GraduationCapIcon } from "phosphor-react-native/src/icons/GraduationCap";
import { SquaresFourIcon } from "phosphor-react-native/src/icons/SquaresFour";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { navigationStrings } from "@/features/navigation/strings";
import { useKeyboardCover } from "@/lib/keyboard";
import { useFormFactor, useIsSideways } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";

const TABS = [
  { name: "learn", icon: GraduationCapIcon },
  { name: "workbench", icon: CircuitryIcon },
  { name: "tasks", icon: FlagCheckeredIcon },
  { name: "catalogue", icon: SquaresFourIcon },
  { name: "tools", icon: WrenchIcon },
] as const;

const SHAPES = {
  phone: "min-h-14 gap-0.5",
  sideways: "min-h-11 flex-row gap-1.5",
  roomy: "min-h-12 flex-row gap-2",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useStrings(navigationStrings);
  const phone = useFormFactor() === "phone";
  const isSideways = useIsSideways();
  const shape = isSideways ? "sideways" : phone ? "phone" : "roomy";
  const keyboard = useKeyboardCover();
  // A browser that shrinks for its keyboard would keep the tabs above it, in the little room left.
  if (keyboard.isOpen && keyboard.height === 0) return null;

  function press(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // A stack hears this, and goes back to its first screen when its own tab is pressed.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View className="border-gray-6 bg-gray-1 border-t" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-4xl flex-row self-center">
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index].name === name;
          const tone = selected ? "accent" : "muted";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => press(name)}
              className={`hover:bg-gray-3 active:bg-gray-4 flex-1 items-center justify-center border-t-2 ${SHAPES[shape]} ${selected ? "border-accent-9" : "border-transparent"}`}
            >
              <Icon glyph={icon} tone={tone} weight={selected ? "fill" : "regular"} />
              <Text
                variant={phone ? "label" : "strong"}
                tone={tone}
                selectable={false}
                maxFontSizeMultiplier={1.15}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
