import type { Wire } from "@uno/circuit/model";
import { partName } from "@uno/content/components/catalogue";
import { router } from "expo-router";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { remove, rotate } from "@/features/canvas/actions";
import { SettingField } from "@/features/canvas/components/SettingField";
import { TidyWiresButton } from "@/features/canvas/components/wires/TidyWiresButton";
import { WireColourPicker } from "@/features/canvas/components/wires/WireColourPicker";
import type { Target } from "@/features/canvas/geometry/hitTest";
import { currentCircuit, select } from "@/features/canvas/stores/canvasStore";
import { canvasStrings } from "@/features/canvas/strings";
import { ControlTip } from "@/features/controls/components/ControlTip";
import { PanelControls } from "@/features/controls/components/ControlTray";
import type { ScenePart } from "@/features/geometry/scene";
import { pinTitle } from "@/features/markers/pinTitle";
import { commonStrings } from "@/lib/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

const TOOL = { layout: "stacked", look: "quiet" } as const;

interface FrameProps {
  title: string;
  target: Target;
  tools?: ReactNode;
  children: ReactNode;
}

function Frame({ title, target, tools, children }: FrameProps): ReactNode {
  const t = useStrings(canvasStrings);
  const common = useStrings(commonStrings);
  return (
    <View testID="inspector" role="group" tabIndex={-1} aria-label={title} className="px-3 pb-1">
      <View className="-mr-2 flex-row items-center gap-1 pt-1">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {tools}
        <Button {...TOOL} label={t("delete")} icon={TrashIcon} onPress={() => remove(target)} />
        <Button
          label={common("close")}
          icon={XIcon}
          layout="icon"
          look="quiet"
          onPress={() => select(null)}
        />
      </View>
      {children}
    </View>
  );
}

export function PartInspector({ item }: { item: ScenePart }): ReactNode {
  const t = useStrings(canvasStrings);
  const { part, definition } = item;
  const showInfo = (): void => router.navigate(`/catalogue/${part.defId}`, { withAnchor: true });
  return (
    <Frame
      title={partName(part.defId, useLanguage())}
      target={{ kind: "part", uid: part.uid }}
      tools={
        <>
          <Button
            {...TOOL}
            label={t("rotate")}
            icon={ArrowClockwiseIcon}
            onPress={() => rotate(part.uid)}
          />
          <Button {...TOOL} label={t("info")} icon={InfoIcon} onPress={showInfo} />
        </>
      }
    >
      {definition.settings?.map((setting) => (
        <View key={setting.id} className="pb-1">
          <SettingField item={item} setting={setting} />
        </View>
      ))}
      <PanelControls item={item} />
      <ControlTip item={item} />
    </Frame>
  );
}

export function WireInspector({ wire }: { wire: Wire }): ReactNode {
  const t = useStrings(canvasStrings);
  const language = useLanguage();
  const [from, to] = [wire.fromPin, wire.toPin].map((ref) =>
    pinTitle(currentCircuit(), ref, language),
  );
  return (
    <Frame
      title={t("wireEnds", { from, to })}
      target={{ kind: "wire", id: wire.id }}
      tools={<TidyWiresButton />}
    >
      <WireColourPicker wire={wire} />
    </Frame>
  );
}
