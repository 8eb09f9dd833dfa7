const RANKS = 1 << 17;

/** A priority queue for small whole ranks. Among equals the newest comes first. */
export class BucketQueue {
  /** The rank of the value that `pop` returned last. */
  rank = RANKS;
  private highest = 0;
  private size = 1;
  private readonly heads = new Int32Array(RANKS);
  /** Pairs of a value and the index of the next pair in its bucket. Index 0 ends a bucket. */
  private entries = new Int32Array(1 << 14);

  clear(): void {
    this.heads.fill(0, this.rank, this.highest + 1);
    this.rank = RANKS;
    this.highest = 0;
    this.size = 1;
  }

  push(value: number, wanted: number): void {
    const rank = wanted < RANKS ? wanted : RANKS - 1;
    const entry = this.size++ * 2;
    if (entry === this.entries.length) {
      const grown = new Int32Array(entry * 2);
      grown.set(this.entries);
      this.entries = grown;
    }
    this.entries[entry] = value;
    this.entries[entry + 1] = this.heads[rank];
    this.heads[rank] = entry;
    if (rank < this.rank) this.rank = rank;
    if (rank > this.highest) this.highest = rank;
  }

  /** The value of lowest rank, or -1 when none is left. */
  pop(): number {
    const { heads, highest } = this;
    let { rank } = this;
    while (rank <= highest && !heads[rank]) rank++;
    this.rank = rank;
    if (rank > highest) return -1;
    const entry = heads[rank];
    heads[rank] = this.entries[entry + 1];
    return this.entries[entry];
  }
}
