import {
  type Circuit,
  emptyCircuit,
  MAX_PARTS,
  MAX_WIRES,
  type PartProps,
} from "@uno/circuit/model";
import { createStore, type StoreApi } from "zustand/vanilla";
import { BLANK_SKETCH, type Draft, type Lesson, type Project } from "@/features/projects/project";
import type { ShapeLookup } from "@/features/projects/projectRecord";
import { createProjectShelf } from "@/features/projects/projectShelf";
import type { Archive } from "@/lib/storage/archive";

const UNDO_STEPS = 200;

export interface ProjectState {
  project: Project;
  /** Counts the projects opened. Unlike the id, it stays when a conflict makes the project a copy. */
  opening: number;
  loading: boolean;
  past: Circuit[];
  future: Circuit[];
}

export interface ProjectActions {
  /** One undo step. Wires are routed afterwards. False when a limit refuses it. */
  editCircuit(change: (circuit: Circuit) => Circuit): boolean;
  /** Saves where a knob, slider or switch stands. Undo leaves it there. */
  saveControl(uid: string, props: PartProps): void;
  setCode(code: string): void;
  undo(): void;
  redo(): void;
  /** At start-up: reopens the project last worked on. */
  restore(): Promise<void>;
  /** Takes over what another window has saved, unless this one has changes of its own. */
  refresh(): Promise<void>;
  open(id: string): Promise<void>;
  /** Opens a new project. It is saved at its first change. */
  create(draft?: Draft, lesson?: Lesson): void;
  /** Reopens the lesson's project, or starts it from the draft. */
  openLesson(lesson: Lesson, draft: Draft): Promise<void>;
  list(): Promise<Project[]>;
  rename(name: string): void;
  duplicate(project: Project): Project;
  remove(id: string): Promise<void>;
  putBack(project: Project): void;
}

interface Options {
  archive: Archive;
  shapeOf: ShapeLookup;
  withRoutes(circuit: Circuit): Circuit;
  newId(): string;
  copyName(project: Project): string;
  onLimit(limit: "parts" | "wires"): void;
}

const withProps = (circuit: Circuit, props: Map<string, PartProps>): Circuit => ({
  ...circuit,
  components: circuit.components.map((part) =>
    props.has(part.uid) ? { ...part, props: { ...part.props, ...props.get(part.uid) } } : part,
  ),
});

function limitPassed(before: Circuit, after: Circuit): "parts" | "wires" | undefined {
  // The board does not count.
  if (after.components.length > Math.max(MAX_PARTS + 1, before.components.length)) return "parts";
  if (after.wires.length > Math.max(MAX_WIRES, before.wires.length)) return "wires";
}

export function createProjectStore(options: Options): {
  store: StoreApi<ProjectState>;
  actions: ProjectActions;
} {
  const { archive, shapeOf, withRoutes, newId } = options;
  const now = (): string => new Date().toISOString();
  const fresh = (draft: Draft = {}, lesson?: Lesson): Project => ({
    id: newId(),
    kind: "free",
    taskId: null,
    name: "",
    circuit: emptyCircuit(),
    code: BLANK_SKETCH,
    updatedAt: now(),
    hidden: { components: [], wires: [] },
    ...draft,
    ...lesson,
  });
  const copyOf = (project: Project): Project => ({
    ...project,
    id: newId(),
    name: options.copyName(project),
  });

  const store = createStore<ProjectState>(() => ({
    project: fresh(),
    opening: 0,
    loading: true,
    past: [],
    future: [],
  }));
  const current = (): Project => store.getState().project;
  const controls = new Map<string, PartProps>();
  /** Counts edits and openings, so that a slow read can tell that it has been overtaken. */
  let moves = 0;

  const shelf = createProjectShelf({
    archive,
    shapeOf,
    onConflict(project) {
      const copy = copyOf(project);
      if (current().id === project.id) {
        store.setState({ project: copy });
        shelf.save(copy);
        shelf.remember(copy);
      }
      archive.report("copied");
      return copy;
    },
  });

  function change(fields: Partial<Project>, history?: Pick<ProjectState, "past" | "future">): void {
    moves++;
    const project = { ...current(), ...fields, updatedAt: now() };
    shelf.save(project);
    shelf.remember(project);
    store.setState({ project, loading: false, ...history });
  }

  function show(project: Project): void {
    moves++;
    controls.clear();
    shelf.adopt(project);
    if (project.hidden.components.length + project.hidden.wires.length > 0)
      archive.report("unknownParts");
    store.setState(({ opening }) => ({
      project: { ...project, circuit: withRoutes(project.circuit) },
      opening: opening + 1,
      loading: false,
      past: [],
      future: [],
    }));
  }

  /** The result of a read, or null if the learner has moved on meanwhile. */
  async function unlessOvertaken<T>(read: () => Promise<T>): Promise<T | null> {
    const move = ++moves;
    const result = await read();
    return move === moves ? result : null;
  }

  function reopen(project: Project): void {
    show(project);
    shelf.remember(project);
  }

  function create(draft?: Draft, lesson?: Lesson): void {
    show(fresh(draft, lesson));
    // An untouched blank project is not worth a place in the list.
    if (draft) change({});
  }

  const actions: ProjectActions = {
    create,
    editCircuit(edit) {
      const before = current().circuit;
      const after = edit(before);
      const limit = limitPassed(before, after);
      if (limit) options.onLimit(limit);
      else if (after !== before) {
        const past = [...store.getState().past.slice(1 - UNDO_STEPS), before];
        const uids = new Set(before.components.map(({ uid }) => uid));
        // A new part may take the uid of a deleted one, but not its knob position.
        for (const { uid } of after.components) if (!uids.has(uid)) controls.delete(uid);
        change({ circuit: withRoutes(after) }, { past, future: [] });
      }
      return !limit;
    },
    saveControl(uid, props) {
      controls.set(uid, { ...controls.get(uid), ...props });
      change({ circuit: withProps(current().circuit, new Map([[uid, props]])) });
    },
    setCode(code) {
      if (code !== current().code) change({ code });
    },
    undo() {
      const { past, future, project } = store.getState();
      const circuit = past.at(-1);
      if (!circuit) return;
      change(
        { circuit: withProps(circuit, controls) },
        { past: past.slice(0, -1), future: [project.circuit, ...future] },
      );
    },
    redo() {
      const { past, future, project } = store.getState();
      const [circuit, ...later] = future;
      if (!circuit) return;
      change(
        { circuit: withProps(circuit, controls) },
        { past: [...past, project.circuit], future: later },
      );
    },
    async restore() {
      const project = await unlessOvertaken(() => shelf.readLast());
      if (project) show(project);
      store.setState({ loading: false });
    },
    async refresh() {
      const move = moves;
      const project = await shelf.readIfChanged(current().id);
      if (project && move === moves) show(project);
    },
    async open(id) {
      if (id === current().id) return;
      const project = await unlessOvertaken(() => shelf.read(id));
      if (project) reopen(project);
    },
    async openLesson(lesson, draft) {
      if (current().kind === lesson.kind && current().taskId === lesson.taskId) return;
      const project = await unlessOvertaken(() => shelf.readLast(lesson));
      if (project) reopen(project);
      else if (project === undefined) create(draft, lesson);
    },
    list: shelf.list,
    rename: (name) => change({ name }),
    duplicate(project) {
      const copy: Project = { ...copyOf(project), kind: "free", taskId: null, updatedAt: now() };
      shelf.save(copy);
      return copy;
    },
    remove(id) {
      if (id === current().id) create();
      return shelf.remove(id);
    },
    putBack: shelf.save,
  };
  return { store, actions };
}
