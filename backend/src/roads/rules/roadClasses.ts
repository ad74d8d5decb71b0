/** From the most important down. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'track',
  'ferry',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

export const RANK = Object.fromEntries(
  ROAD_CLASSES.map((roadClass, rank) => [roadClass, rank])
) as Record<RoadClass, number>;

/** 0 for a motorway, and more for each lesser class. */
export function rankOf({ roadClass }: { roadClass: RoadClass }): number {
  return RANK[roadClass];
}
