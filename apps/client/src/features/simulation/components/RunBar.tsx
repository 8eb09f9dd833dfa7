import { useFocusEffect } from "expo-router";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { SkipBackIcon } from "phosphor-react-native/src/icons/SkipBack";
import { SkipForwardIcon } from "phosphor-react-native/src/icons/SkipForward";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import type { Glyph } from "@/components/Icon";
import { Text } from "@/components/Text";
import { formatTime } from "@/features/simulation/formatTime";
import {
  type CalmSnapshot,
  isFollowingLines,
  readableSignal,
  simulationActions,
  useSimulation,
  useSnapshot,
} from "@/features/simulation/stores/simulationStore";
import { simulationStrings } from "@/features/simulation/strings";
import { asText, Live } from "@/lib/live/Live";
import { useSignalProps } from "@/lib/live/useSignalProps";
import { useFormFactor } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";

/** Seven items have to fit a small phone. */
const SNUG = { flexGrow: 1, minWidth: 44, paddingLeft: 2, paddingRight: 2 };
const WIDE = { minWidth: 80 };
/** In a narrower window, the time takes a line under the buttons. */
const ROOM_FOR_TIME = 350;

const COMMANDS = {
  run: { icon: PlayIcon, isPossible: ({ status }) => status !== "running" },
  pause: { icon: PauseIcon, isPossible: ({ status }) => status === "running" },
  stop: { icon: StopIcon, isPossible: ({ status }) => status !== "stopped" },
  stepBack: { icon: SkipBackIcon, isPossible: (it) => it.status === "paused" && it.canStepBack },
  step: { icon: SkipForwardIcon, isPossible: ({ crashed }) => !crashed },
} satisfies Record<string, { icon: Glyph; isPossible(snapshot: CalmSnapshot): boolean }>;

function Command({ name }: { name: keyof typeof COMMANDS }): ReactNode {
  const t = useStrings(simulationStrings);
  const { icon, isPossible } = COMMANDS[name];
  const isRoomy = useFormFactor() === "desktop";
  const enabled = useSnapshot(isPossible);
  return (
    <Button
      label={t(`${name}.label`)}
      caption={t(`${name}.caption`)}
      icon={icon}
      layout="stacked"
      look={name === "run" ? "primary" : "quiet"}
      style={name === "run" && isRoomy ? WIDE : SNUG}
      disabled={!enabled}
      onPress={() => simulationActions[name]()}
    />
  );
}

function SlowMotion(): ReactNode {
  const t = useStrings(simulationStrings);
  const isOn = useSimulation(({ slowMotion }) => slowMotion);
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      label={t("slow.label")}
      caption={t("slow.caption")}
      icon={HourglassMediumIcon}
      layout="stacked"
      look={isOn ? "selected" : "quiet"}
      style={SNUG}
      onPress={() => simulationActions.setSlowMotion(!isOn)}
    />
  );
}

/** At full speed it counts whole seconds, so that a sketch in a long delay needs few frames. */
function BoardTime(): ReactNode {
  const t = useStrings(simulationStrings);
  const status = useSnapshot((snapshot) => snapshot.status);
  const decimalPoint = useSimulation(isFollowingLines) ? t("decimalPoint") : undefined;
  const time = readableSignal(({ millis }) => formatTime(millis, decimalPoint));
  const spoken = useSignalProps(time, (shown) => ({ "aria-label": t("time", { time: shown }) }));
  const shape =
    useWindowDimensions().width < ROOM_FOR_TIME
      ? "w-full flex-row justify-center gap-2"
      : "w-14 gap-0.5";
  return (
    <View role="timer" {...spoken} className={`items-center ${shape}`}>
      <Live
        as={Text}
        value={time}
        draw={asText}
        variant="label"
        numberOfLines={1}
        testID="board-time"
      />
      <Text variant="label" tone={status === "running" ? "success" : "muted"}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

function whileInView(): () => void {
  simulationActions.setVisible(true);
  return () => simulationActions.setVisible(false);
}

export function RunBar(): ReactNode {
  useFocusEffect(whileInView);
  return (
    <View className="shrink flex-row flex-wrap items-center justify-center lg:gap-1.5">
      <Command name="run" />
      <Command name="pause" />
      <Command name="stop" />
      <Command name="stepBack" />
      <Command name="step" />
      <SlowMotion />
      <BoardTime />
    </View>
  );
}
