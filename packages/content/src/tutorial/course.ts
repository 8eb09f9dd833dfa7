import type { Exercise, Listing } from "@uno/content/tutorial/exercise";
import { blink, firstLed, setupAndLoop } from "@uno/content/tutorial/exercises/blinking";
import { breadboard, button, markers, secondLed } from "@uno/content/tutorial/exercises/circuits";
import { dimmer, knob } from "@uno/content/tutorial/exercises/knob";
import { mistakes, serial, variable } from "@uno/content/tutorial/exercises/sketches";
import { BOARD_TOUR } from "@uno/content/tutorial/tour";

export const EXERCISES: Exercise[] = [
  firstLed,
  setupAndLoop,
  blink,
  markers,
  mistakes,
  breadboard,
  button,
  serial,
  variable,
  knob,
  dimmer,
  secondLed,
];

export const COURSE: Listing[] = [BOARD_TOUR, ...EXERCISES];

export const exerciseById = (id: string | null): Exercise | undefined =>
  EXERCISES.find((exercise) => exercise.id === id);

/** The first that is not done, looking on from this one and then from the top. */
export function nextInCourse(
  isDone: (id: string) => boolean,
  afterId?: string,
): Listing | undefined {
  const later = COURSE.slice(COURSE.findIndex(({ id }) => id === afterId) + 1);
  return [...later, ...COURSE].find(({ id }) => !isDone(id));
}
