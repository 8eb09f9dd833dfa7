import {
  BOARD_UID,
  type Circuit,
  type PinRef,
  type PlacedComponent,
  pinRef,
  splitPinRef,
} from "@uno/circuit/model";
import type { Nets } from "@uno/circuit/nets";
import { IO_REFS } from "@uno/circuit/uno";
import {
  fitsRole,
  type Roles,
  type Team,
  teamsOf,
  turnedLeg,
  turnsRound,
  type WiringRule,
} from "@uno/simulator/checking/roles";
import { netsOf } from "@uno/simulator/electronics/nets";
import { definitionOf } from "@uno/simulator/parts/registry";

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

interface Seat {
  part: PlacedComponent;
  isTurned: boolean;
  /** The nets that its wired legs are on. */
  nets: number[];
}

/** One way to fill a team's roles. A role without a seat gets a spare part at the end. */
interface Lineup {
  seats: Record<string, Seat | undefined>;
  exchange?: Team["exchange"];
  /** The rules that hold within the team and to the board, less what does not fit. */
  score: number;
}

interface Candidates {
  team: Team;
  lineups: Lineup[];
  /** The rules between this team and those before it. */
  links: WiringRule[];
}

/** Less than a rule, so that a wired part of the wrong value still plays its role. */
const MISFIT = 0.4;
/** Breaks ties: a wire to a numbered pin says more about a part's role than one to GND. */
const ANCHORED = 0.001;
/** How many parts of a kind are tried with a partner that they are not wired to. */
const LOOSE_PARTNERS = 8;
/** Bounds the search for the closest match. A complete match is always found. */
const SEARCH_STEPS = 20_000;

const roleOf = (ref: PinRef): string => splitPinRef(ref).uid;

const namesAPart = ({ from, to }: WiringRule): boolean =>
  roleOf(from) !== BOARD_UID || roleOf(to) !== BOARD_UID;

function placedPin(ref: PinRef, lineup: Lineup | undefined): PinRef | null {
  if (roleOf(ref) === BOARD_UID) return ref;
  const { uid: role, pin } = splitPinRef(lineup?.exchange?.[ref] ?? ref);
  const seat = lineup?.seats[role];
  if (!seat) return null;
  return pinRef(seat.part.uid, seat.isTurned ? turnedLeg(seat.part.defId, pin) : pin);
}

class Matcher {
  private readonly nets: Nets;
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
    this.nets = netsOf(circuit);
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

  private holds({ from, to }: WiringRule, lineupOf: (ref: PinRef) => Lineup | undefined): boolean {
    const a = placedPin(from, lineupOf(from));
    const b = placedPin(to, lineupOf(to));
    return a !== null && b !== null && this.nets.joined(a, b);
  }

  private seatsFor(role: string): Seat[] {
    const { defId } = this.roles[role];
    const pins = definitionOf(defId)?.shape.pins ?? [];
    const ways = turnsRound(defId) ? [false, true] : [false];
    return this.circuit.components
      .filter((part) => part.defId === defId)
      .flatMap((part) => {
        const legs = pins.map(({ id }) => pinRef(part.uid, id));
        const nets = legs
          .filter((leg) => this.nets.isConnected(leg))
          .map((leg) => this.nets.netOf(leg));
        return nets.length > 0 ? ways.map((isTurned) => ({ part, isTurned, nets })) : [];
      });
  }

  private seatings({ roles: [first, second] }: Team): Lineup["seats"][] {
    const firsts = this.seatsFor(first);
    const seatings: Lineup["seats"][] = [{}, ...firsts.map((seat) => ({ [first]: seat }))];
    if (!second) return seatings;
    this.seatsFor(second).forEach((other, otherAt) => {
      seatings.push({ [second]: other });
      firsts.forEach((seat, at) => {
        const isEarly = at < 2 * LOOSE_PARTNERS && otherAt < LOOSE_PARTNERS;
        if (isEarly || seat.nets.some((net) => other.nets.includes(net)))
          seatings.push({ [first]: seat, [second]: other });
      });
    });
    return seatings;
  }

  private lineupsFor(team: Team): Lineup[] {
    const isOwn = (ref: PinRef) => roleOf(ref) === BOARD_UID || team.roles.includes(roleOf(ref));
    const own = this.rules.filter((rule) => isOwn(rule.from) && isOwn(rule.to) && namesAPart(rule));
    const linking = this.rules.filter((rule) => isOwn(rule.from) !== isOwn(rule.to));
    const seatings = this.seatings(team);
    const lineups = (team.exchange ? [undefined, team.exchange] : [undefined]).flatMap((exchange) =>
      seatings.flatMap((seats) => {
        const lineup: Lineup = { seats, exchange, score: 0 };
        const held = own.filter((rule) => this.holds(rule, () => lineup));
        const ends = [...held, ...linking].flatMap(({ from, to }) => [from, to]);
        const useful = ends.map((ref) => roleOf(exchange?.[ref] ?? ref));
        lineup.score = held.length + ends.filter((ref) => IO_REFS.includes(ref)).length * ANCHORED;
        for (const [role, seat] of Object.entries(seats)) {
          if (!useful.includes(role)) return [];
          if (seat && !fitsRole(seat.part, this.roles[role])) lineup.score -= MISFIT;
        }
        return lineup;
      }),
    );
    return lineups.sort((a, b) => b.score - a.score);
  }

  /** The teams that are furthest along choose first. */
  private candidates(): Candidates[] {
    const earlier = new Set<string>();
    return teamsOf(this.roles, this.rules)
      .map((team) => ({ team, lineups: this.lineupsFor(team) }))
      .sort((a, b) => b.lineups[0].score - a.lineups[0].score)
      .map(({ team, lineups }) => {
        const leads = (a: PinRef, b: PinRef) =>
          team.roles.includes(roleOf(a)) && earlier.has(roleOf(b));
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
        this.holds(rule, (ref) => this.chosen.get(roleOf(ref))),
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
    const needed = (ref: PinRef) => this.best.get(roleOf(ref))?.exchange?.[ref] ?? ref;
    const rules = this.rules.map(({ from, to }): RuleMatch => {
      const rule = { from: needed(from), to: needed(to) };
      const holds = this.holds(rule, () => cast);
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
