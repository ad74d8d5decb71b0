/** The first and last temperature of an annealing, in mean detours of the tour's drives. */
export interface Heat {
  hot: number;
  cold: number;
}

export const HEAT = {
  coarse: { hot: 3.5, cold: 0.3 },
  fresh: { hot: 2, cold: 0.4 },
  shaped: { hot: 0.62, cold: 0.4 },
  winner: { hot: 0.6, cold: 0.05 },
  brief: { hot: 2, cold: 0.1 },
  beamed: { hot: 0.12, cold: 0.005 },
  // These two are in the mean cost of a site.
  polish: { hot: 0.1, cold: 0.02 },
  longPolish: { hot: 0.7, cold: 0.05 },
} satisfies Record<string, Heat>;

/** A share is from 0 to 1. */
export const TUNING = {
  // The budget
  /** Times sites ^ 2.5, the work past which a search gains next to nothing. */
  enoughWork: 14_000,
  /** For each site, the budget that is just enough for one round. */
  roundWork: 40_000,
  /** With less than this for each site, setting rounds up would leave no time to anneal. */
  leastRoundsWork: 600_000,
  roundsShare: 0.58,
  finalists: 2,
  /** The search ends once this many rounds come to the same cost. */
  agreeingRounds: 3,
  polishShare: 0.04,
  /** On a small problem, or a route of more than a day. */
  longPolishShare: 0.35,

  // Neighbours
  neighbours: 16,
  /** What a unit of forced waiting adds to the drive when neighbours are chosen. */
  forcedWaitWeight: 0.2,

  // Kicks
  mostStrings: 3,
  mostStringLength: 13,
  /** An insertion looks past its neighbours when penalties are more than this share of its best cost. */
  scanAboveShare: 0.28,
  /** Ahead of more late stops than these, a site with a deadline never does. */
  fewLateStops: 2,
  /** Against the width of a narrow window. */
  harmlessDelayShare: 0.25,
  /** The shares of kicks that make a double bridge, turn a loop round, and move a reload or a trip. */
  bridgeShare: 0.5,
  turnShare: 0.1,
  tripShare: 0.04,

  // Descent
  /** The most that a descent is taken to win back after a kick, in mean detours. */
  descentHope: 22,
  /** The driving that a swap's first steps may add, where priority can repay it. */
  priorityLeeway: 60,
  mostReliefs: 3,

  // Acceptance
  firstLateWeight: 0.3,
  /** In mean detours for a typical stop's load. */
  firstLoadWeight: 2.5,
  /** The share by which the weights move after a kick at first, and the kicks after which it begins to shrink. */
  weightStep: 0.035,
  settlingKicks: 50,
  /** What the cost of lateness for each site adds to the temperature's scale. */
  latenessHeat: 3.5,
  /** How many seconds into the pause before its next opening a site may be late instead of waiting. */
  overstay: 1200,

  // Coarse problems
  coarseShare: 0.48,
  /** A site takes in a neighbour only if that costs at most this share of its window. */
  mergedWindowShare: 0.06,
  /** The share of the round trip to a merged neighbour that serving it in passing takes. */
  mergedDriveShare: 0.35,
  priorityBoost: 0.7,

  // Overloaded days
  /** A day is overloaded when its lateness is more than this multiple of its driving. */
  overloadedLateness: 0.6,
  /** A wide beam runs if a narrow one costs at most this multiple of the best so far. */
  probeDoubt: 1.15,
  beamShare: 0.6,
  /** In stops. */
  beamHorizon: 22,
  /** A site's horizon grows by this power of its mean drive to the others. */
  beamHorizonGrowth: 0.62,
  /** The beam waits for a stop to open for at most this share of the horizon. */
  beamWaitShare: 0.22,
  /** The share of the unserved stops that a delay is taken to reach. */
  beamTimePrice: 0.58,
  /** That share falls by this power of the share still unserved. */
  beamPriceGrowth: 0.44,
  /** The share of the drive to a waiting site that is taken to add to its lateness. */
  beamDistanceShare: 0.25,
  /** A site's credit is its service, and this share of the drive to each of its nearest unserved neighbours. */
  creditShare: 0.23,
  /** It also has this share of the drive to its second nearest, served or not. */
  creditFixedShare: 0.23,
  /** Neighbours' windows should overlap by this share of the horizon, and each unit short adds the weight to their drive. */
  creditOverlapShare: 0.11,
  creditMismatchWeight: 0.045,
  /** The share of the beam that may end at one site. */
  beamSiteShare: 0.08,
};
