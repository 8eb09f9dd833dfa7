import { type Circuit, type PinRef, type PlacedComponent, uidOf } from "@uno/circuit/model";
import {
  Auditions,
  type Lineup,
  MISFIT,
  namesAPart,
  placedPin,
} from "@uno/simulator/checking/lineups";
import {
  fitsRole,
  type Roles,
  type Team,
  teamsOf,
  type WiringRule,
} from "@uno/simulator/checking/roles";

export interface RuleMatch {
  holds: boolean;
  /** The rule by roles as this circuit needs it: a resistor may have changed sides with its LED. */
  rule: WiringRule;
  /** The placed pins to join. Null while the part is missing. */
  from: PinRef | null;
  to: PinRef | null;
}

export interface WiringMatch {
  /** By role. `fits` is false for a missing part, and for a wrong value or colour. */
  parts: Record<string, { uid: string | null; fits: boolean }>;
  /** In the order of the rules. */
  rules: RuleMatch[];
  complete: boolean;
}

interface Candidates {
  team: Team;
  lineups: Lineup[];
  /** The rules between this team and those before it. */
  links: WiringRule[];
}

/** Bounds the search for the closest match. A complete match is always found. */
const SEARCH_STEPS = 20_000;

class Matcher {
  private readonly auditions: Auditions;
  private readonly chosen = new Map<string, Lineup>();
  private readonly taken = new Set<PlacedComponent>();
  private best = new Map<string, Lineup>();
  private bestScore = 0;
  private stepsLeft = 0;

  constructor(
    private readonly circuit: Circuit,
    private readonly roles: Roles,
    private readonly rules: WiringRule[],
  ) {
    this.auditions = new Auditions(circuit, roles, rules);
  }

  match(): WiringMatch {
    const order = this.candidates();
    const reach = order.map(({ lineups, links }) => lineups[0].score + links.length);
    const ceilings = order.map((_, at) => reach.slice(at).reduce((sum, most) => sum + most, 0));
    const teamRules = this.rules.filter(namesAPart);
    // Asking for every rule first prunes so hard that this pass needs no bound.
    const isComplete = this.search(order, ceilings, teamRules.length - MISFIT / 2, Infinity);
    if (!isComplete) this.search(order, ceilings, -1, SEARCH_STEPS);
    return this.report();
  }

  /** The teams that are furthest along choose first. */
  private candidates(): Candidates[] {
    const earlier = new Set<string>();
    return teamsOf(this.roles, this.rules)
      .map((team) => ({ team, lineups: this.auditions.lineupsFor(team) }))
      .sort((a, b) => b.lineups[0].score - a.lineups[0].score)
      .map(({ team, lineups }) => {
        const leads = (a: PinRef, b: PinRef) =>
          team.roles.includes(uidOf(a)) && earlier.has(uidOf(b));
        const links = this.rules.filter(({ from, to }) => leads(from, to) || leads(to, from));
        for (const role of team.roles) earlier.add(role);
        return { team, lineups, links };
      });
  }

  private search(order: Candidates[], ceilings: number[], toBeat: number, steps: number): boolean {
    this.bestScore = toBeat;
    this.stepsLeft = steps;
    this.choose(order, ceilings, 0, 0);
    return this.bestScore > toBeat;
  }

  /** Branch and bound. Of equally good matches the first stays, so the result is steady. */
  private choose(order: Candidates[], ceilings: number[], at: number, score: number): void {
    if (at === order.length) {
      this.best = new Map(this.chosen);
      this.bestScore = score;
      return;
    }
    const { team, lineups, links } = order[at];
    const later = ceilings[at + 1] ?? 0;
    const canWin = (most: number) => most + later > this.bestScore + 1e-6;
    for (const lineup of lineups) {
      const isSpent = this.stepsLeft-- < 0 && this.best.size > 0;
      if (isSpent || !canWin(score + lineup.score + links.length)) return;
      const parts = Object.values(lineup.seats).flatMap((seat) => seat?.part ?? []);
      if (parts.some((part) => this.taken.has(part))) continue;
      for (const role of team.roles) this.chosen.set(role, lineup);
      const linked = links.filter((rule) =>
        this.auditions.holds(rule, (ref) => this.chosen.get(uidOf(ref))),
      );
      const total = score + lineup.score + linked.length;
      if (!canWin(total)) continue;
      for (const part of parts) this.taken.add(part);
      this.choose(order, ceilings, at + 1, total);
      for (const part of parts) this.taken.delete(part);
    }
  }

  private report(): WiringMatch {
    const seats: Lineup["seats"] = {};
    for (const [role, lineup] of this.best) seats[role] = lineup.seats[role];
    for (const mustFit of [true, false]) {
      for (const [name, role] of Object.entries(this.roles)) {
        if (seats[name]) continue;
        const seated = Object.values(seats).map((seat) => seat?.part);
        const part = this.circuit.components.find(
          (it) =>
            it.defId === role.defId && !seated.includes(it) && (!mustFit || fitsRole(it, role)),
        );
        if (part) seats[name] = { part, isTurned: false, nets: [] };
      }
    }
    const parts: WiringMatch["parts"] = {};
    for (const [name, role] of Object.entries(this.roles)) {
      const part = seats[name]?.part;
      parts[name] = { uid: part?.uid ?? null, fits: part ? fitsRole(part, role) : false };
    }
    const cast: Lineup = { seats, score: 0 };
    const needed = (ref: PinRef) => this.best.get(uidOf(ref))?.exchange?.[ref] ?? ref;
    const rules = this.rules.map(({ from, to }): RuleMatch => {
      const rule = { from: needed(from), to: needed(to) };
      const holds = this.auditions.holds(rule, () => cast);
      return { holds, rule, from: placedPin(rule.from, cast), to: placedPin(rule.to, cast) };
    });
    const allFit = Object.values(parts).every(({ fits }) => fits);
    return { parts, rules, complete: allFit && rules.every(({ holds }) => holds) };
  }
}

/** Gives each role the placed part that makes the most rules hold on the circuit's nets. */
export function matchWiring(circuit: Circuit, roles: Roles, rules: WiringRule[]): WiringMatch {
  return new Matcher(circuit, roles, rules).match();
}
