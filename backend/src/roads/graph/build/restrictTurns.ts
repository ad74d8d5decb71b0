import { NONE, signOf, type Network } from '../format';
import { exitsOf, headOf } from '../topology';
import { intList } from './lists';
import type { Manoeuvre, Roads } from './traceRestrictions';

/** The first edges of some manoeuvres. A search remembers the longest that it has just driven. */
interface Prefix {
  edges: number[];
  manoeuvres: Manoeuvre[];
  state: number;
}

function listPrefixes(manoeuvres: Manoeuvre[]): Map<string, Prefix> {
  const prefixes = new Map<string, Prefix>();
  for (const manoeuvre of manoeuvres) {
    for (let length = 1; length < manoeuvre.edges.length; length++) {
      const edges = manoeuvre.edges.slice(0, length);
      const key = edges.join();
      if (!prefixes.has(key))
        prefixes.set(key, { edges, manoeuvres: [], state: edges[0] });
      prefixes.get(key)!.manoeuvres.push(manoeuvre);
    }
  }
  return prefixes;
}

function signsAfter(
  { edges: driven, manoeuvres }: Prefix,
  onto: number
): number[] {
  return manoeuvres.flatMap(({ rule, edges }) => {
    if (edges[driven.length] !== onto) return [signOf(rule, 1)];
    return edges.length === driven.length + 1 ? [signOf(rule, 0)] : [];
  });
}

/** An Aho-Corasick automaton over edges, so that restrictions may overlap in any way. */
export function restrictTurns(
  roads: Roads,
  manoeuvres: Manoeuvre[]
): Network['restrictions'] {
  const edgeCount = roads.edges.tail.length;
  const prefixes = listPrefixes(manoeuvres);
  const lastEdge = ({ edges }: Prefix): number => edges[edges.length - 1];
  /** Longest first. */
  const prefixesEnding = (edges: number[]): Prefix[] =>
    edges.flatMap((_, start) => prefixes.get(edges.slice(start).join()) ?? []);

  const further = [...prefixes.values()]
    .filter(({ edges }) => edges.length > 1)
    .sort((a, b) => lastEdge(a) - lastEdge(b));
  further.forEach((prefix, index) => (prefix.state = edgeCount + index));

  const isRestricted = new Uint8Array(edgeCount + further.length);
  const [from, onto, to, sign] = [intList(), intList(), intList(), intList()];
  for (const prefix of [...prefixes.values()].sort(
    (a, b) => a.state - b.state
  )) {
    isRestricted[prefix.state] = 1;
    const underWay = prefixesEnding(prefix.edges);
    for (const edge of exitsOf(roads, headOf(roads, lastEdge(prefix)))) {
      const next = prefixesEnding([...prefix.edges, edge]).at(0)?.state ?? edge;
      const signs = underWay.flatMap((each) => signsAfter(each, edge));
      if (signs.length === 0 && next !== edge) signs.push(NONE);
      for (const each of signs) {
        from.push(prefix.state);
        onto.push(edge);
        to.push(next);
        sign.push(each);
      }
    }
  }
  return {
    viaEdge: Int32Array.from(further, lastEdge),
    isRestricted,
    from: from.view(),
    onto: onto.view(),
    to: to.view(),
    sign: sign.view(),
  };
}
