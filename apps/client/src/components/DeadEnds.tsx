import { type ErrorBoundaryProps, router } from "expo-router";
import { BandaidsIcon } from "phosphor-react-native/src/icons/Bandaids";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { archive } from "@/lib/storage/deviceArchive";
import { commonStrings } from "@/lib/strings";
import { useStrings } from "@/lib/useStrings";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useStrings(commonStrings);
  useEffect(() => {
    archive.saveNow();
  }, []);
  const goHome = (): void => {
    router.navigate("/learn");
    retry();
  };
  return (
    <View className="bg-gray-2 flex-1">
      <EmptyState icon={BandaidsIcon} title={t("crash.title")} text={t("crash.text")}>
        <Button label={t("retry")} look="primary" onPress={retry} />
        <Button label={t("home")} onPress={goHome} />
      </EmptyState>
    </View>
  );
}

export function NotFoundScreen(): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <View className="bg-gray-2 flex-1">
      <EmptyState icon={CompassIcon} title={t("missing.title")} text={t("missing.text")}>
        <Button label={t("home")} look="primary" onPress={() => router.replace("/learn")} />
      </EmptyState>
    </View>
  );
}
