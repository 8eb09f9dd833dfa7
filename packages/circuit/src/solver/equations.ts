/** Kirchhoff's current law at each free node, made linear around the present voltages. */
export class Equations {
  /** One row a node: the slopes, then the current that is left over. */
  private readonly rows: Float64Array[];

  constructor(readonly size: number) {
    this.rows = Array.from({ length: size }, () => new Float64Array(size + 1));
  }

  /** Starts afresh, with conductances from every node: `leak` to 0 V, `inertia` to where it is. */
  reset(leak: number, inertia: number, volts: Float64Array): void {
    for (let node = 0; node < this.size; node++) {
      const row = this.rows[node].fill(0);
      row[node] = leak + inertia;
      row[this.size] = -leak * volts[node];
    }
  }

  flow(from: number, to: number, amps: number): void {
    if (from === to) return;
    if (from < this.size) this.rows[from][this.size] -= amps;
    if (to < this.size) this.rows[to][this.size] += amps;
  }

  /** The current from `from` to `to` rises by `slope` for each volt of `plus` over `minus`. */
  slope(from: number, to: number, plus: number, minus: number, slope: number): void {
    if (from === to || plus === minus) return;
    this.add(from, plus, slope);
    this.add(from, minus, -slope);
    this.add(to, plus, -slope);
    this.add(to, minus, slope);
  }

  /** Gaussian elimination. Circuits are sparse, so zeros are skipped. */
  solve(steps: Float64Array): void {
    const { rows, size } = this;
    const filled: number[] = [];
    for (let column = 0; column < size; column++) {
      const pivot = this.takePivot(column);
      filled.length = 0;
      for (let k = column + 1; k <= size; k++) if (pivot[k] !== 0) filled.push(k);
      for (let below = column + 1; below < size; below++) {
        const row = rows[below];
        if (row[column] === 0) continue;
        const factor = row[column] / pivot[column];
        for (let k = 0; k < filled.length; k++) row[filled[k]] -= factor * pivot[filled[k]];
      }
    }
    for (let node = size - 1; node >= 0; node--) {
      const row = rows[node];
      let rest = row[size];
      for (let k = node + 1; k < size; k++) rest -= row[k] * steps[k];
      const step = rest / row[node];
      steps[node] = Number.isFinite(step) ? step : 0;
    }
  }

  private takePivot(column: number): Float64Array {
    const { rows } = this;
    let best = column;
    for (let row = column + 1; row < this.size; row++) {
      if (Math.abs(rows[row][column]) > Math.abs(rows[best][column])) best = row;
    }
    const pivot = rows[best];
    rows[best] = rows[column];
    rows[column] = pivot;
    return pivot;
  }

  private add(row: number, column: number, slope: number): void {
    if (row < this.size && column < this.size) this.rows[row][column] += slope;
  }
}
