import type { Lesson, Project } from "@/features/projects/project";
import {
  fromRecord,
  pointerSchema,
  projectSchema,
  type ShapeLookup,
  toRecord,
} from "@/features/projects/projectRecord";
import { type Archive, encodeRecord } from "@/lib/storage/archive";

const PREFIX = "project:";
const LAST_OPENED = "resume:last";
const pointerKey = (lesson?: Lesson): string =>
  lesson ? `resume:${lesson.kind}:${lesson.taskId}` : LAST_OPENED;

/** Reads and writes projects. What has not been written yet is served from memory. */
export interface ProjectShelf {
  read(id: string): Promise<Project | undefined>;
  /** The project last worked on, of one lesson or of all. */
  readLast(lesson?: Lesson): Promise<Project | undefined>;
  /** Newest first. */
  list(): Promise<Project[]>;
  save(project: Project): void;
  /** Makes it the one that reopens. */
  remember(project: Project): void;
  remove(id: string): Promise<void>;
  /** The stored project, if another window has changed it and this one has not. */
  readIfChanged(id: string): Promise<Project | undefined>;
  /** Call when a project that was read is opened: a later save must find it unchanged. */
  adopt(project: Project): void;
}

interface Options {
  archive: Archive;
  shapeOf: ShapeLookup;
  /** Another window saved this project first. Returns the copy that goes on in its place. */
  onConflict(project: Project): Project;
}

export function createProjectShelf({ archive, shapeOf, onConflict }: Options): ProjectShelf {
  const { store } = archive;
  const unsaved = new Map<string, Project>();
  const pointers = new Map<string, string>();
  /** The text that each project was read from, and the text that this window's edits build on. */
  const readFrom = new WeakMap<Project, string>();
  const baseText = new Map<string, string>();

  async function read(id: string): Promise<Project | undefined> {
    const waiting = unsaved.get(id);
    if (waiting) return waiting;
    const reading = await archive.read(PREFIX + id, projectSchema);
    if (reading.state !== "found") return undefined;
    const project = fromRecord({ ...reading.value, id }, shapeOf);
    readFrom.set(project, reading.text);
    return project;
  }

  async function write(id: string): Promise<void> {
    const stored = await store.get(PREFIX + id);
    const project = unsaved.get(id);
    if (!project) return;
    if (stored !== null && stored !== baseText.get(id)) {
      unsaved.delete(id);
      const copy = onConflict(project);
      save(copy);
      // The pointer to the copy follows at once, since the page may be closing.
      archive.saveNow();
      return write(copy.id);
    }
    const text = encodeRecord(toRecord(project));
    await store.set(PREFIX + id, text);
    baseText.set(id, text);
    if (unsaved.get(id) === project) unsaved.delete(id);
  }

  function save(project: Project): void {
    unsaved.set(project.id, project);
    archive.saveSoon(PREFIX + project.id, () => write(project.id));
  }

  function point(key: string, projectId: string): void {
    pointers.set(key, projectId);
    archive.saveSoon(key, async () => {
      // The old pointer is the only way back to saved work until the new project is safe.
      await write(projectId);
      await store.set(key, encodeRecord({ projectId }));
      if (pointers.get(key) === projectId) pointers.delete(key);
    });
  }

  return {
    read,
    save,
    async readLast(lesson) {
      const key = pointerKey(lesson);
      const waiting = pointers.get(key);
      if (waiting) return read(waiting);
      const pointer = await archive.read(key, pointerSchema);
      return pointer.state === "found" ? read(pointer.value.projectId) : undefined;
    },
    async list() {
      const storedIds = (await archive.keys(PREFIX)).map((key) => key.slice(PREFIX.length));
      const projects = await Promise.all([...new Set([...storedIds, ...unsaved.keys()])].map(read));
      return projects
        .filter((project) => project !== undefined)
        .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    },
    remember({ id, kind, taskId }) {
      point(LAST_OPENED, id);
      if (kind !== "free" && taskId !== null) point(pointerKey({ kind, taskId }), id);
    },
    remove(id) {
      unsaved.delete(id);
      archive.saveSoon(PREFIX + id, () => store.remove(PREFIX + id));
      return archive.saveNow();
    },
    async readIfChanged(id) {
      const project = await read(id);
      const text = project && readFrom.get(project);
      return text && text !== baseText.get(id) && !unsaved.has(id) ? project : undefined;
    },
    adopt(project) {
      const text = readFrom.get(project);
      if (text) baseText.set(project.id, text);
    },
  };
}
