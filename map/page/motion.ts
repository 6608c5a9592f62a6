export interface Motion {
  /** Asks for one frame. */
  redraw(): void;
  /** Calls `step` with 0 to 1 over the duration, in place of any animation of the same name. */
  animate(name: string, millis: number, step: (progress: number) => void): void;
  stop(name: string): void;
  /** While true, animations jump to their end. */
  instant: boolean;
  /** While true, nothing is drawn. Animations keep their time, and the next frame catches up. */
  paused: boolean;
}

/** Draws only when asked or while something moves, so a map at rest costs no battery. */
export function createMotion(draw: (moving: boolean) => void): Motion {
  const running = new Map<string, (now: number) => void>();
  let requested = false;

  function frame() {
    requested = false;
    if (motion.paused) return;
    const now = performance.now();
    for (const advance of running.values()) advance(now);
    draw(running.size > 0);
    if (running.size) motion.redraw();
  }

  const motion: Motion = {
    instant: false,
    paused: false,
    redraw() {
      if (!requested) requestAnimationFrame(frame);
      requested = true;
    },
    animate(name, millis, step) {
      running.delete(name);
      motion.redraw();
      if (motion.instant || !millis) return step(1);
      const start = performance.now();
      running.set(name, (now) => {
        const progress = Math.min(1, (now - start) / millis);
        if (progress === 1) running.delete(name);
        step(1 - (1 - progress) ** 3);
      });
    },
    stop: (name) => void running.delete(name),
  };
  return motion;
}
