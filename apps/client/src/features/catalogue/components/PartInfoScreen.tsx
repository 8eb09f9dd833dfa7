import { buildCircuit } from "@uno/content/circuit-plan";
import { categoryOf, findComponent } from "@uno/content/components/catalogue";
import type { ComponentEntry } from "@uno/content/components/entry";
import { router, useLocalSearchParams } from "expo-router";
import { CircuitryIcon } from "phosphor-react-native/src/icons/Circuitry";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { InfoCard } from "@/features/catalogue/components/InfoCard";
import { JoinedHoles } from "@/features/catalogue/components/JoinedHoles";
import { PartCarousel } from "@/features/catalogue/components/PartCarousel";
import { StarterCode } from "@/features/catalogue/components/StarterCode";
import { starterEdits } from "@/features/catalogue/stores/starterEdits";
import { catalogueStrings } from "@/features/catalogue/strings";
import { NotFoundScreen } from "@/features/navigation/components/DeadEnds";
import { projectActions } from "@/features/projects/stores/projectStore";
import { KeyboardScroll } from "@/lib/keyboardViews";
import { useFormFactor } from "@/lib/useFormFactor";
import { useLanguage, useStrings } from "@/lib/useStrings";

function OpenButton({ entry }: { entry: ComponentEntry }) {
  const t = useStrings(catalogueStrings);
  const language = useLanguage();
  const open = () => {
    projectActions.create({
      name: entry.name[language],
      circuit: buildCircuit(entry.example),
      code: starterEdits.getState().records[entry.id]?.code ?? entry.starterCode[language],
    });
    router.navigate("/workbench");
  };
  return <Button label={t("open")} icon={CircuitryIcon} look="primary" onPress={open} />;
}

function WiringNotes({ notes }: { notes: string[] }) {
  const t = useStrings(catalogueStrings);
  return (
    <InfoCard title={t("wiring")}>
      <View role="list" className="gap-2">
        {notes.map((note) => (
          <View key={note} role="listitem" className="flex-row gap-3">
            <View className="bg-gray-11 mt-2 h-1.5 w-1.5 rounded-full" />
            <Text className="flex-1">{note}</Text>
          </View>
        ))}
      </View>
    </InfoCard>
  );
}

/** One above the other where the screen is narrow. */
function SideBySide({ left, right }: { left: ReactNode; right: ReactNode }) {
  return (
    <View className="gap-4 lg:flex-row">
      <View className="gap-4 lg:flex-1">{left}</View>
      <View className="gap-4 lg:flex-1">{right}</View>
    </View>
  );
}

function PartInfo({ entry }: { entry: ComponentEntry }) {
  const t = useStrings(catalogueStrings);
  const language = useLanguage();
  const phone = useFormFactor() === "phone";
  const carousel = <PartCarousel entry={entry} />;
  const whatItDoes = (
    <InfoCard title={t("whatItDoes")}>
      <Text>{entry.info[language]}</Text>
    </InfoCard>
  );
  const wiring = <WiringNotes notes={entry.wiringNotes[language]} />;
  return (
    <Screen
      title={entry.name[language]}
      subtitle={categoryOf(entry)?.name[language]}
      back="/catalogue"
      action={!phone && <OpenButton entry={entry} />}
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
      {phone && (
        <View className="border-gray-6 border-t px-4 py-2">
          <OpenButton entry={entry} />
        </View>
      )}
    </Screen>
  );
}

export function PartInfoScreen() {
  const { defId } = useLocalSearchParams<{ defId: string }>();
  const entry = findComponent(defId);
  return entry ? <PartInfo key={entry.id} entry={entry} /> : <NotFoundScreen />;
}
