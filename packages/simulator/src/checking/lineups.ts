import {
  BOARD_UID,
  type Circuit,
  type PinRef,
  type PlacedComponent,
  pinRef,
  splitPinRef,
  uidOf,
} from "@uno/circuit/model";
import type { Nets } from "@uno/circuit/nets";
import { IO_REFS } from "@uno/circuit/uno";
import {
  fitsRole,
  type Roles,
  type Team,
  turnedLeg,
  turnsRound,
  type WiringRule,
} from "@uno/simulator/checking/roles";
import { netsOf } from "@uno/simulator/electronics/nets";
import { definitionOf } from "@uno/simulator/parts/registry";

interface Seat {
  part: PlacedComponent;
  isTurned: boolean;
  /** The nets that its wired legs are on. */
  nets: number[];
}

/** One way to fill a team's roles. A role without a seat gets a spare part at the end. */
export interface Lineup {
  seats: Record<string, Seat | undefined>;
  exchange?: Team["exchange"];
  /** The rules that hold within the team and to the board, less what does not fit. */
  score: number;
}

/** Less than a rule, so that a wired part of the wrong value still plays its role. */
export const MISFIT = 0.4;
/** Breaks ties: a wire to a numbered pin says more about a part's role than one to GND. */
const ANCHORED = 0.001;
/** How many parts of a kind are tried with a partner that they are not wired to. */
const LOOSE_PARTNERS = 8;

export const namesAPart = ({ from, to }: WiringRule): boolean =>
  uidOf(from) !== BOARD_UID || uidOf(to) !== BOARD_UID;

export function placedPin(ref: PinRef, lineup: Lineup | undefined): PinRef | null {
  if (uidOf(ref) === BOARD_UID) return ref;
  const { uid: role, pin } = splitPinRef(lineup?.exchange?.[ref] ?? ref);
  const seat = lineup?.seats[role];
  if (!seat) return null;
  return pinRef(seat.part.uid, seat.isTurned ? turnedLeg(seat.part.defId, pin) : pin);
}

/** Tries a circuit's parts in the roles of one team at a time. */
export class Auditions {
  private readonly nets: Nets;

  constructor(
    private readonly circuit: Circuit,
    private readonly roles: Roles,
    private readonly rules: WiringRule[],
  ) {
    this.nets = netsOf(circuit);
  }

  holds({ from, to }: WiringRule, lineupOf: (ref: PinRef) => Lineup | undefined): boolean {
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

  /** The best first. */
  lineupsFor(team: Team): Lineup[] {
    const isOwn = (ref: PinRef) => uidOf(ref) === BOARD_UID || team.roles.includes(uidOf(ref));
    const own = this.rules.filter((rule) => isOwn(rule.from) && isOwn(rule.to) && namesAPart(rule));
    const linking = this.rules.filter((rule) => isOwn(rule.from) !== isOwn(rule.to));
    const seatings = this.seatings(team);
    const lineups = (team.exchange ? [undefined, team.exchange] : [undefined]).flatMap((exchange) =>
      seatings.flatMap((seats) => {
        const lineup: Lineup = { seats, exchange, score: 0 };
        const held = own.filter((rule) => this.holds(rule, () => lineup));
        const ends = [...held, ...linking].flatMap(({ from, to }) => [from, to]);
        const useful = ends.map((ref) => uidOf(exchange?.[ref] ?? ref));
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
}
