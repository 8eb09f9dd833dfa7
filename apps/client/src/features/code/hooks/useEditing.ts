import { useMemo, useRef, useState } from "react";
import { adopt, type Draft, shift, type, withCaret } from "@/features/code/editing";
import { TypingHistory } from "@/features/code/history";

export type Selection = Pick<Draft, "start" | "end">;

export interface EditingActions {
  /** The field has changed its text. */
  adopt(text: string, caret?: number): void;
  /** The field has moved its selection. */
  select(selection: Selection): void;
  type(piece: string): void;
  shift(direction: "right" | "left"): void;
  undo(): void;
  redo(): void;
  setFocused(isFocused: boolean): void;
  current(): Draft;
}

export interface Editing {
  text: string;
  /** Where the last edit wants the selection. A new object for each edit, null before the first. */
  placed: Draft | null;
  isFocused: boolean;
  actions: EditingActions;
}

/** Edits a text that somebody else keeps. Pass a history to have undo outlive the editor. */
export function useEditing(
  text: string,
  onChange: (text: string) => void,
  kept?: TypingHistory,
): Editing {
  const [own] = useState(() => new TypingHistory());
  const [placed, setPlaced] = useState<Draft | null>(null);
  const [isFocused, setFocused] = useState(false);
  const history = kept ?? own;
  const latest = useRef({ draft: withCaret(text, 0), onChange });
  const { draft } = latest.current;
  latest.current = {
    draft: draft.text === text ? draft : withCaret(text, Math.min(draft.end, text.length)),
    onChange,
  };

  const actions = useMemo((): EditingActions => {
    const current = () => latest.current.draft;
    const show = (next: Draft | undefined) => {
      if (!next) return;
      latest.current.draft = next;
      latest.current.onChange(next.text);
      setPlaced({ ...next });
    };
    const edit = (next: Draft) => {
      if (next.text !== current().text) history.record(current(), next);
      show(next);
    };
    return {
      current,
      setFocused,
      adopt: (changed, caret) => edit(adopt(current(), changed, caret)),
      select(selection) {
        latest.current.draft = { ...current(), ...selection };
      },
      type: (piece) => edit(type(current(), piece)),
      shift: (direction) => edit(shift(current(), direction)),
      undo: () => show(history.undo(current())),
      redo: () => show(history.redo(current())),
    };
  }, [history]);

  return { text, placed, isFocused, actions };
}
