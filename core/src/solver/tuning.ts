/** The first and last temperature of an annealing, in mean detours of the tour's drives. */
export interface Heat {
  hot: number;
  cold: number;
}

export const HEAT = {
  coarse: { hot: 4, cold: 0.3 },
  fresh: { hot: 1.5, cold: 0.4 },
  shaped: { hot: 0.8, cold: 0.45 },
  finalist: { hot: 0.9, cold: 0.3 },
  winner: { hot: 0.6, cold: 0.05 },
  beamed: { hot: 0.2, cold: 0.05 },
  polish: { hot: 0.25, cold: 0.05 },
} satisfies Record<string, Heat>;

/** A share is from 0 to 1. */
export const TUNING = {
  // The budget
  /** Times sites ^ 2.5, the work past which a search gains next to nothing. */
  enoughWork: 20_000,
  rounds: 6,
  tripRounds: 1,
  tripFinalists: 0,
  roundsShare: 0.55,
  finalists: 2,
  /** The search ends once this many rounds come to the same cost. */
  agreeingRounds: 3,
  polishShare: 0.15,
  /** A change is put to the true clock if it is within this multiple of the fixed times' usual error. */
  clockDoubt: 3,

  // Neighbours
  neighbours: 16,
  /** What a unit of forced waiting adds to the drive when neighbours are chosen. */
  forcedWaitWeight: 0.6,

  // Kicks
  mostStrings: 3,
  mostStringLength: 9,
  /** The share of ruins around a high or low stop that take others of its priority instead of its neighbours. */
  samePriorityShare: 0.7,
  /** With several trips, the share of recreations that begin with the largest or the farthest. */
  sortedShare: 0.5,
  /** An insertion passes over one in this many better places. */
  blinkGap: 50,
  /** An insertion looks past its neighbours when penalties are more than this share of its best cost. */
  scanAboveShare: 0.28,
  /** With several trips, the share of insertions that do so anyway. */
  scanShare: 0.04,
  /** Against the width of a narrow window. */
  harmlessDelayShare: 0.1,
  bridgeShare: 0.3,
  turnShare: 0.05,
  crossShare: 0.1,
  reloadShare: 0.03,

  // Descent
  /** The most that a descent is taken to win back after a kick, in mean detours. */
  descentHope: 8,
  /** The driving that a swap's first steps may add, where priority can repay it. */
  priorityLeeway: 60,

  // Acceptance
  firstLateWeight: 0.5,
  firstLoadWeight: 2.5,
  rise: 0.035,
  fall: 0.025,
  loadRise: 0.012,
  loadFall: 0.014,
  /** What the cost of lateness for each site adds to the temperature's scale. */
  latenessHeat: 0.22,
  /** How far into the pause before its next opening a site may be late instead of waiting. */
  overstayShare: 0.25,
  /** Accepted tours between two splices into the round's best. */
  spliceGap: 20,

  // Coarse problems
  coarseShare: 0.5,
  /** A site takes in a neighbour only if that costs at most this share of its window. */
  mergedWindowShare: 0.06,
  /** The share of the drive to a merged neighbour and back that counts as service. */
  mergedDriveShare: 0.38,
  priorityBoost: 0.7,

  // Overloaded days
  /** A day is overloaded when its lateness is more than this multiple of its driving. */
  overloadedLateness: 0.6,
  /** A wide beam runs if a narrow one costs at most this multiple of the best so far. */
  probeDoubt: 1.3,
  beamShare: 0.7,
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
