const SEVERAL_GROUPS = -1;

/** Which group's wires run through each slot. */
export class Occupancy {
  /** Every claim on the few slots where groups lie on each other. */
  private readonly disputes = new Map<number, number[]>();

  constructor(
    /** By slot: the group, or 0 for none, or a number that is no group's. */
    private readonly owners: Int16Array,
    private readonly claims: Uint16Array,
  ) {}

  claim(slot: number, group: number): void {
    const { owners, disputes } = this;
    const earlier = this.claims[slot]++;
    if (earlier === 0) owners[slot] = group;
    if (owners[slot] === group) return;
    const groups = disputes.get(slot) ?? Array<number>(earlier).fill(owners[slot]);
    groups.push(group);
    disputes.set(slot, groups);
    owners[slot] = SEVERAL_GROUPS;
  }

  release(slot: number, group: number): void {
    const { owners, disputes } = this;
    if (--this.claims[slot] === 0) owners[slot] = 0;
    const groups = owners[slot] === SEVERAL_GROUPS && disputes.get(slot);
    if (!groups) return;
    groups.splice(groups.indexOf(group), 1);
    if (groups.some((other) => other !== groups[0])) return;
    owners[slot] = groups[0];
    disputes.delete(slot);
  }
}
