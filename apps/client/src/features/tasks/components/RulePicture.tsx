import { phasesWanted, rowsOf } from "@uno/content/tasks/words/behaviour";
import type { Sighting } from "@uno/simulator/checking/judge";
import { dutyOf, type Phase } from "@uno/simulator/checking/recording";
import type { BehaviourRule, PatternRule } from "@uno/simulator/checking/rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { PartPicture } from "@/features/parts/components/PartPicture";
import { taskStrings } from "@/features/tasks/strings";
import { useStrings } from "@/lib/useStrings";

/** More than this is a flicker, which has no picture. */
const MOST_PHASES = 80;

interface Bar extends Phase {
  startMs: number;
}

/** The phases that fit into the span, each with its start. */
function barsOf(phases: Phase[], spanMs: number): Bar[] {
  const bars: Bar[] = [];
  let startMs = 0;
  for (const { value, ms } of phases) {
    if (startMs >= spanMs) break;
    bars.push({ value, startMs, ms: Math.min(ms, spanMs - startMs) });
    startMs += ms;
  }
  return bars;
}

/** A pin over time, in the colours of its marker: tall for HIGH, flat for LOW. */
function Strip({ pin, bars }: { pin: string; bars: Bar[] }): ReactNode {
  const isHigh = (value: string) => value.split("+").includes(pin) || dutyOf(value) > 0;
  return (
    <View className="flex-row items-end gap-2">
      <Text variant="label" tone="muted" className="w-4 text-right">
        {pin.slice(1)}
      </Text>
      <View className="h-4 flex-1 flex-row items-end">
        {bars.map(({ value, ms, startMs }) => (
          <View
            key={startMs}
            className={isHigh(value) ? "bg-level-high h-4" : "bg-level-low h-1"}
            style={{ flex: ms }}
          />
        ))}
      </View>
    </View>
  );
}

function Captioned({ caption, children }: { caption?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1">
      {caption && (
        <Text variant="label" tone="muted">
          {caption}
        </Text>
      )}
      {children}
    </View>
  );
}

function Rhythm({ rule, seen }: { rule: PatternRule; seen?: Phase[] }): ReactNode {
  const t = useStrings(taskStrings);
  const round = phasesWanted(rule);
  const roundMs = round.reduce((sum, { ms }) => sum + ms, 0);
  const spanMs = Math.min(rule.atMs - rule.fromMs, 2 * roundMs);
  const rest = rule.repeats ? round : [{ value: "LOW", ms: spanMs }];
  const yours = barsOf(seen ?? [], spanMs);
  const compares = yours.length > 0 && yours.length <= MOST_PHASES;
  const strips = (bars: Bar[]) =>
    rule.target.split(" ").map((pin) => <Strip key={pin} pin={pin} bars={bars} />);
  return (
    <View aria-hidden className="gap-2 py-1">
      <Captioned caption={compares ? t("wanted") : undefined}>
        {strips(barsOf([...round, ...rest], spanMs))}
      </Captioned>
      {compares && <Captioned caption={t("yours")}>{strips(yours)}</Captioned>}
    </View>
  );
}

function Dots({ dots, caption }: { dots: string; caption?: string }): ReactNode {
  return (
    <Captioned caption={caption}>
      <PartPicture
        defId="matrix"
        view={{ rows: rowsOf(dots), brightness: 1 }}
        width={100}
        height={160}
      />
    </Captioned>
  );
}

/** What words tell badly: a rhythm or a picture, beside what the sketch made of it. */
export function RulePicture({ rule, saw }: { rule: BehaviourRule; saw?: Sighting }): ReactNode {
  const t = useStrings(taskStrings);
  if (rule.type === "pattern" && rule.of === "pinLevel") {
    return <Rhythm rule={rule} seen={saw?.kind === "phases" ? saw.phases : undefined} />;
  }
  if (rule.type !== "matrixDots") return null;
  const seen = saw?.kind === "value" ? saw.value : null;
  // Words are enough for a single dot.
  if (!seen && rowsOf(rule.expected).filter(Boolean).length === 1) return null;
  return (
    <View className="flex-row gap-4 py-1">
      <Dots dots={rule.expected} caption={seen ? t("wanted") : undefined} />
      {seen && <Dots dots={seen} caption={t("yours")} />}
    </View>
  );
}
