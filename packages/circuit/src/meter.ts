/** All times are in microseconds. Switching with a shorter period looks steady. */
const FAST_PERIOD = 40_000;
/** A shorter burst of switching, such as one byte of shiftOut, counts as a pulse. */
const SHORTEST_WAVE = 10_000;
const AVERAGING_SPAN = 60_000;
/** A mean that moves by less than this share of itself is the beat of the pattern, not a change. */
const STEADY_WITHIN = 0.08;
const BRIEF = 30_000;
const PULSE_SHOWN_FOR = 200_000;
const FLASH_SHOWN_FOR = 50_000;
const LONG_AGO = -1e12;

/** Watches a level or a light over time, to show it as an eye would see it. */
export class Meter {
  /** How long it last stayed on. */
  width = 0;
  /** When it took its present value. */
  since = 0;
  private area = 0;
  private roseAt = LONG_AGO;
  private fellAt = LONG_AGO;
  private period = 0;
  private waveBegan = 0;
  private spanBegan = 0;
  private mean = 0;
  private pulseEnded = LONG_AGO;
  private flash = 0;

  constructor(private value: number) {}

  set(value: number, now: number): void {
    const before = this.value;
    this.area += before * (now - this.since);
    this.since = now;
    this.value = value;
    if (before === 0 && value !== 0) this.rise(now);
    else if (before !== 0 && value === 0) {
      this.width = now - this.roseAt;
      this.fellAt = now;
      this.flash = before;
      if (this.width < BRIEF) this.pulseEnded = now;
    }
  }

  isFast(now: number): boolean {
    return now - this.roseAt <= FAST_PERIOD && this.roseAt - this.waveBegan >= SHORTEST_WAVE;
  }

  /** The mean while it switches fast, and otherwise the present value. */
  average(now: number): number {
    return this.isFast(now) ? this.mean : this.value;
  }

  /** As `average`, but a flash that fell between two frames lingers. */
  glow(now: number): number {
    const lingers = this.value === 0 && now - this.pulseEnded < FLASH_SHOWN_FOR;
    return lingers && !this.isFast(now) ? (this.flash * this.width) / BRIEF : this.average(now);
  }

  /** Whether it has just been at the other level, too briefly to see. */
  pulsed(now: number): boolean {
    return now - this.pulseEnded < PULSE_SHOWN_FOR;
  }

  hertz(now: number): number {
    return this.isFast(now) && this.period > 0 ? 1e6 / this.period : 0;
  }

  /** Averages are taken from rise to rise, over whole periods, so that they do not beat. */
  private rise(now: number): void {
    if (now - this.fellAt < BRIEF) this.pulseEnded = now;
    this.period = now - this.roseAt;
    this.roseAt = now;
    if (this.period > FAST_PERIOD) {
      this.waveBegan = now;
      this.spanBegan = now;
      this.area = 0;
      return;
    }
    const span = now - this.spanBegan;
    const isFirstSpan = this.spanBegan === this.waveBegan;
    if (span < (isFirstSpan ? SHORTEST_WAVE : AVERAGING_SPAN)) return;
    const mean = this.area / span;
    if (isFirstSpan || Math.abs(mean - this.mean) > STEADY_WITHIN * mean) this.mean = mean;
    if (span < AVERAGING_SPAN) return;
    this.spanBegan = now;
    this.area = 0;
  }
}
