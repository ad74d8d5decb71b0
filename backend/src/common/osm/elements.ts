export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  refs: number[];
  tags: OsmTags;
}

export const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

export interface OsmRelation {
  id: number;
  members: { type: (typeof MEMBER_TYPES)[number]; ref: number; role: string }[];
  tags: OsmTags;
}

export type LonLat = [lon: number, lat: number];

/** OpenStreetMap keeps seven decimals. */
export const UNITS_PER_DEGREE = 1e7;
