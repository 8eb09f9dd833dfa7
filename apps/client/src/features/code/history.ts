import type { Draft } from "@/features/code/editing";

const MOST_STEPS = 200;

/** The steps of typing that can be undone. A word that is typed or rubbed out is one step. */
export class TypingHistory {
  private past: Draft[] = [];
  private future: Draft[] = [];
  private run: { growth: number; caret: number } | null = null;

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get canRedo(): boolean {
    return this.future.length > 0;
  }

  record(before: Draft, after: Draft): void {
    const growth = after.text.length - before.text.length;
    const continues = growth === this.run?.growth && after.end - growth === this.run.caret;
    if (!continues) this.past = [...this.past.slice(1 - MOST_STEPS), before];
    const endsWord = growth === 1 && /\s/.test(after.text[after.end - 1]);
    this.run = Math.abs(growth) === 1 && !endsWord ? { growth, caret: after.end } : null;
    this.future = [];
  }

  undo(current: Draft): Draft | undefined {
    return this.move(current, this.past, this.future);
  }

  redo(current: Draft): Draft | undefined {
    return this.move(current, this.future, this.past);
  }

  private move(current: Draft, from: Draft[], to: Draft[]): Draft | undefined {
    const step = from.pop();
    if (step) to.push(current);
    this.run = null;
    return step;
  }
}
