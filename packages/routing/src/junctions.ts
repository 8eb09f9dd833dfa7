import { distanceToSegment, samePoint } from "@uno/routing/path";
import { groupsOf, headingOf } from "@uno/routing/plan/link";
import type { Point } from "@uno/routing/scene";

function armsAt(point: Point, paths: Point[][]): number {
  const arms = new Set<number>();
  for (const path of paths) {
    for (let i = 1; i < path.length; i++) {
      if (distanceToSegment(point, path[i - 1], path[i]) > 0) continue;
      if (!samePoint(point, path[i - 1])) arms.add(headingOf(point, path[i - 1]));
      if (!samePoint(point, path[i])) arms.add(headingOf(point, path[i]));
    }
  }
  return arms.size;
}

/**
 * Where wires that are joined end to end branch. Each point is listed once, under the last path
 * that touches it, so a dot drawn with that path lies on top.
 */
export function junctionsOf(paths: Point[][]): Point[][] {
  const junctions = paths.map((): Point[] => []);
  const drawn = paths.flatMap((path, i) => (path.length > 1 ? [i] : []));
  const members = new Map<number, number[]>();
  groupsOf(drawn.map((i) => [paths[i][0], paths[i][paths[i].length - 1]])).forEach((group, at) => {
    members.set(group, [...(members.get(group) ?? []), drawn[at]]);
  });
  for (const indices of members.values()) {
    if (indices.length < 2) continue;
    const joined = indices.map((i) => paths[i]);
    for (const corner of joined.flatMap((path) => path.slice(1, -1))) {
      if (armsAt(corner, joined) < 3) continue;
      const top = Math.max(...indices.filter((i) => armsAt(corner, [paths[i]]) > 0));
      if (!junctions[top].some((known) => samePoint(known, corner))) junctions[top].push(corner);
    }
  }
  return junctions;
}
