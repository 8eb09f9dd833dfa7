import { Occupancy } from "@uno/routing/plan/occupancy";
import { expect, it } from "vitest";

it("gives a slot back to the one group that is left on it", () => {
  const owners = new Int16Array(1);
  const occupancy = new Occupancy(owners, new Uint16Array(1));
  for (const group of [1, 1, 2, 3]) occupancy.claim(0, group);
  const ownerAfterRelease = (group: number): number => {
    occupancy.release(0, group);
    return owners[0];
  };
  expect([1, 3, 2, 1].map(ownerAfterRelease)).toEqual([-1, -1, 1, 0]);
});
