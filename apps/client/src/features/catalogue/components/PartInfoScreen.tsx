import { buildCircuit } from "@uno/content/circuit-plan";
import { categoryOf, findComponent } from "@uno/content/components/catalogue";
import type { ComponentEntry } from "@uno/content/components/entry";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { NotFoundScreen } from "@/components/DeadEnds";
import { OpenOnWorkbench } from "@/components/OpenOnWorkbench";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { JoinedHoles } from "@/features/catalogue/components/JoinedHoles";
import { PartCarousel } from "@/features/catalogue/components/PartCarousel";
import { StarterCode } from "@/features/catalogue/components/StarterCode";
import { starterEdits } from "@/features/catalogue/stores/starterEdits";
import { catalogueStrings } from "@/features/catalogue/strings";
import { projectActions } from "@/features/projects/stores/projectStore";
import { KeyboardScroll } from "@/lib/keyboardViews";
import { useFormFactor, useIsSideways } from "@/lib/useFormFactor";
import { useLanguage, useStrings } from "@/lib/useStrings";

function OpenButton({ entry }: { entry: ComponentEntry }): ReactNode {
  const language = useLanguage();
  const open = (): void =>
    projectActions.create({
      name: entry.name[language],
      circuit: buildCircuit(entry.example),
      code: starterEdits.getState().records[entry.id]?.code ?? entry.starterCode[language],
    });
  return <OpenOnWorkbench prepare={open} />;
}

function WiringNotes({ notes }: { notes: string[] }): ReactNode {
  const t = useStrings(catalogueStrings);
  return (
    <Card title={t("wiring")}>
      <View role="list" className="gap-2">
        {notes.map((note) => (
          <View key={note} role="listitem" className="flex-row gap-3">
            <View className="bg-gray-11 mt-2 h-1.5 w-1.5 rounded-full" />
            <Text className="flex-1">{note}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** One above the other where the screen is narrow. */
function SideBySide({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const isSideways = useIsSideways();
  const isWide = useFormFactor() === "desktop" || isSideways;
  const column = `gap-4 ${isWide ? "flex-1" : "flex-none"}`;
  return (
    <View className={`gap-4 ${isWide ? "flex-row" : "flex-col"}`}>
      <View className={column}>{left}</View>
      <View className={column}>{right}</View>
    </View>
  );
}

function PartInfo({ entry }: { entry: ComponentEntry }): ReactNode {
  const t = useStrings(catalogueStrings);
  const language = useLanguage();
  const isSideways = useIsSideways();
  const opensByThumb = useFormFactor() === "phone" && !isSideways;
  const carousel = <PartCarousel entry={entry} />;
  const whatItDoes = (
    <Card title={t("whatItDoes")}>
      <Text>{entry.info[language]}</Text>
    </Card>
  );
  const wiring = <WiringNotes notes={entry.wiringNotes[language]} />;
  return (
    <Screen
      title={entry.name[language]}
      subtitle={categoryOf(entry)?.name[language]}
      back="/catalogue"
      action={!opensByThumb && <OpenButton entry={entry} />}
      fixed
    >
      <KeyboardScroll keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
        <View className="gap-4 p-4">
          {entry.id === "breadboard" ? (
            <>
              <SideBySide left={carousel} right={<JoinedHoles />} />
              <SideBySide left={whatItDoes} right={wiring} />
            </>
          ) : (
            <SideBySide
              left={carousel}
              right={
                <>
                  {whatItDoes}
                  {wiring}
                </>
              }
            />
          )}
          <StarterCode entry={entry} />
        </View>
      </KeyboardScroll>
      {opensByThumb && (
        <View className="border-gray-6 border-t px-4 py-2">
          <OpenButton entry={entry} />
        </View>
      )}
    </Screen>
  );
}

export function PartInfoScreen(): ReactNode {
  const { defId } = useLocalSearchParams<{ defId: string }>();
  const entry = findComponent(defId);
  return entry ? <PartInfo key={entry.id} entry={entry} /> : <NotFoundScreen />;
}
