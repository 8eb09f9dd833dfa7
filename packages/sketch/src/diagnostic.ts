/** Something to tell the learner. The words for each code live with the translations. */
export interface Message {
  code: string;
  values?: Record<string, string | number>;
}

/** A message about one line of the sketch, counted from 1. */
export interface Diagnostic extends Message {
  line: number;
}
