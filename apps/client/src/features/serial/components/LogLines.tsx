import { memo, type ReactNode, useLayoutEffect } from "react";
import { Text } from "@/components/Text";
import { useReadableSnapshot } from "@/features/simulation/stores/simulationStore";

/** Lines are drawn in blocks, so that a flood lays out only the first and the last again. */
const BLOCK_LINES = 25;

export interface Log {
  lines: string[];
  start: number;
}

function blocksOf({ lines, start }: Log): { number: number; text: string }[] {
  const blocks = [];
  for (let from = 0; from < lines.length; ) {
    const number = Math.floor((start + from) / BLOCK_LINES);
    const to = (number + 1) * BLOCK_LINES - start;
    // An empty last line would have no height.
    blocks.push({
      number,
      text: lines
        .slice(from, to)
        .join("\n")
        .replace(/(^|\n)$/, "$1 "),
    });
    from = to;
  }
  return blocks;
}

const Block = memo(function Block({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" selectable>
      {text}
    </Text>
  );
});

interface Props {
  /** Is shown in place of the board's log. */
  held: Log | null;
  onDrawn?(): void;
}

export function LogLines({ held, onDrawn }: Props): ReactNode {
  const lines = useReadableSnapshot(({ serialLog }) => held?.lines ?? serialLog);
  const start = useReadableSnapshot(({ serialStart }) => held?.start ?? serialStart);
  useLayoutEffect(() => onDrawn?.());
  return blocksOf({ lines, start }).map(({ number, text }) => <Block key={number} text={text} />);
}
