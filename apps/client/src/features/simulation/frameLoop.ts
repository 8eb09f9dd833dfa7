/** A shorter wait than this is not worth a timer. */
const FRAME_MS = 20;

export interface FrameLoop {
  /** Asks for one frame, at once or after so many ms. It replaces a later wish. */
  request(afterMs?: number): void;
  cancel(): void;
}

/** Calls back at most once a frame, and only when asked. A hidden app gets no frames. */
export function frameLoop(onFrame: () => void): FrameLoop {
  let frame: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function request(afterMs = 0): void {
    clearTimeout(timer);
    if (frame !== null) return;
    if (afterMs > FRAME_MS) {
      timer = setTimeout(() => request(), afterMs);
      return;
    }
    frame = requestAnimationFrame(() => {
      frame = null;
      onFrame();
    });
  }

  return {
    request,
    cancel() {
      clearTimeout(timer);
      if (frame !== null) cancelAnimationFrame(frame);
      frame = null;
    },
  };
}
