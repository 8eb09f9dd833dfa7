import type { Circuit } from "@uno/circuit/model";

export interface Project {
  id: string;
  kind: "free" | "task" | "exercise";
  /** The id of the task or exercise that it belongs to. */
  taskId: string | null;
  /** Empty until someone names it. */
  name: string;
  circuit: Circuit;
  code: string;
  updatedAt: string;
  /** Saved parts and wires that this version cannot show. They are written back untouched. */
  hidden: Circuit;
}

/** What a new project starts from. Wire paths may be empty. */
export type Draft = Partial<Pick<Project, "name" | "circuit" | "code">>;

export interface Lesson {
  kind: "task" | "exercise";
  taskId: string;
}

export const BLANK_SKETCH = "void setup() {\n  \n}\n\nvoid loop() {\n  \n}\n";
