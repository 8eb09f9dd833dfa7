import { explain } from "@uno/content/messages/explain";
import { buildList } from "@uno/content/real-build/build-list";
import { extraHeaders, sketchForIde } from "@uno/content/real-build/ide-sketch";
import { realBuildStrings } from "@uno/content/real-build/strings";
import { findFault } from "@uno/simulator/electronics/check";
import { setStringAsync } from "expo-clipboard";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useProject } from "@/features/projects/stores/projectStore";
import { useLanguage, useStrings } from "@/lib/useStrings";

function TableRow({ cells, header }: { cells: [string, string]; header?: boolean }): ReactNode {
  const [role, variant] = header
    ? (["columnheader", "strong"] as const)
    : (["cell", "body"] as const);
  return (
    <View role="row" className="border-gray-6 flex-row gap-3 border-b py-2">
      <Text role={role} variant={variant} className="flex-1">
        {cells[0]}
      </Text>
      <Text role={role} variant={variant} className="flex-1">
        {cells[1]}
      </Text>
    </View>
  );
}

function CopySketch({ code }: { code: string }): ReactNode {
  const t = useStrings(realBuildStrings);
  const [copied, setCopied] = useState<boolean>();
  return (
    <>
      {copied === false && (
        <Text tone="error" role="alert">
          {t("copyFailed")}
        </Text>
      )}
      <Button
        label={t(copied ? "copied" : "copy")}
        icon={copied ? CheckIcon : CopyIcon}
        look="primary"
        onPress={() => setStringAsync(sketchForIde(code)).then(setCopied, () => setCopied(false))}
      />
    </>
  );
}

export function RealBuildSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useStrings(realBuildStrings);
  const language = useLanguage();
  const { circuit, code } = useProject(({ project }) => project);
  const { parts, connections } = useMemo(() => buildList(circuit, language), [circuit, language]);
  const fault = findFault(circuit);
  const headers = extraHeaders(code).join(", ");
  return (
    <Sheet title={t("title")} onClose={onClose} footer={<CopySketch code={code} />}>
      {fault && (
        <Text tone="error">{t("fault", { problem: explain(fault, language).message })}</Text>
      )}
      <Heading>{t("parts")}</Heading>
      <View className="gap-1">
        {parts.map(({ count, name }) => (
          <Text key={name}>{`${count} × ${name}`}</Text>
        ))}
      </View>
      <Heading>{t("connections")}</Heading>
      <Text tone="muted">{t(connections.length > 0 ? "unplugFirst" : "noConnections")}</Text>
      {connections.length > 0 && (
        <View role="table">
          <TableRow header cells={[t("from"), t("to")]} />
          {connections.map(({ from, to }, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: two rows can read the same, and none moves
            <TableRow key={index} cells={[from, to]} />
          ))}
        </View>
      )}
      <Heading>{t("sketch")}</Heading>
      <Text>{t("upload")}</Text>
      {headers !== "" && <Text tone="muted">{t("libraries", { headers })}</Text>}
    </Sheet>
  );
}
