/** The first and last temperature of an annealing, in mean detours of the tour's drives. */
export interface Heat {
  hot: number;
  cold: number;
}

export const HEAT = {
  coarse: { hot: 3.8, cold: 0.28 },
  /** From cheapest insertion. */
  fresh: { hot: 1.5, cold: 0.4 },
  /** From a coarse tour, a beam or the current order. */
  shaped: { hot: 0.8, cold: 0.4 },
  finalist: { hot: 1.1, cold: 0.3 },
  winner: { hot: 0.6, cold: 0.05 },
  polish: { hot: 0.25, cold: 0.05 },
  openings: { hot: 3, cold: 0.4 },
  /** In drives between neighbours, times the number of sites. */
  chain: { hot: 0.035, cold: 0.01 },
} satisfies Record<string, Heat>;

/**
 * A share is from 0 to 1. Work is counted in the loops that do it, in about the nanoseconds that
 * each takes under Hermes.
 */
export const TUNING = {
  // The contract
  /** Up to this many stops, the optimum is proven. */
  exactVisits: 9,
  /** Up to this many sites, the plain method is run on the true clock as well. */
  plainMethodSites: 40,
  /** A warm start's order is kept unless another saves this share of its cost. */
  worthChanging: 0.01,

  // The budget
  /** Work between two chances to pause. */
  stepWork: 250_000,
  /** No step begins after this share of a slice. */
  sliceShare: 0.6,
  /** More than enoughWork × nodes ^ enoughWorkGrowth gains next to nothing. */
  enoughWork: 20_000,
  enoughWorkGrowth: 2.5,
  /** Repeating openings need this multiple of it. */
  openingsWork: 3,
  /** The search ends once this many rounds come to the same cost. */
  agreeingRounds: 4,
  rounds: 5,
  roundsShare: 0.55,
  overloadedRoundsShare: 0.82,
  finalists: 2,
  coarseRoundShare: 0.53,
  /** Each of these three is a share of what the round has left. */
  probeShare: 0.04,
  beamRoundShare: 0.82,
  chainRoundShare: 0.45,
  timetablePolishShare: 0.15,
  doorsPolishShare: 0.05,
  /** The share of the budget between two updates of the best order within a round. */
  publishGap: 0.03,

  // Neighbours
  neighbours: 13,
  /** What a unit of forced waiting or lateness adds to the drive when neighbours are chosen. */
  forcedWaitWeight: 0.6,
  forcedLateWeight: 1,

  // Descent
  /** The driving that a move's first steps may add, where priority can repay it. */
  priorityLeeway: 60,
  /** In steps. */
  longestDescent: 400,
  relativeRounding: 1e-11,

  // Kicks
  maxStrings: 3.2,
  maxStringLength: 13,
  /** The share of ruins around a high or low stop that take others of its priority instead of its neighbours. */
  samePriorityShare: 0.7,
  samePriorityStrings: 2,
  samePriorityNeighbours: 6,
  /** The share of ruins that begin at a late stop, and the same once a little lateness has proved hard to lose. */
  stubbornLateSeedShare: 0.5,
  /** The late weight that shows it. */
  stubbornLateWeight: 3,
  lateSeedShare: 0.05,
  /** An insertion passes over one in this many places. */
  blinkGap: 60,
  /** An insertion scans the tour when lateness is more than this share of its best cost. */
  scanAboveLateShare: 0.28,
  /** Against the width of a narrow window. */
  harmlessDelayShare: 0.08,
  bridgeShare: 0.3,
  /** Steps from neighbour to neighbour between two cuts of a bridge. */
  bridgeHops: 3,

  // Acceptance
  firstLateWeight: 0.4,
  leastLateWeight: 0.025,
  lateWeightFall: 0.975,
  lateWeightRise: 1.027,
  /** After this many late tours in a row, the weight rises faster. */
  longLateStreak: 20,
  urgentLateWeightRise: 1.06,
  /** Added to the temperature's factor for each multiple of the driving that lateness costs. */
  latenessHeat: 0.5,
  /** Accepted tours between two splices into the round's best. */
  spliceGap: 20,

  // Coarse problems
  coarseShare: 0.6,
  mostCoarseShare: 0.75,
  leastCoarseSites: 30,
  /** The share of the drive to a merged neighbour and back that counts as service. */
  mergedDetourShare: 0.44,
  /** A site takes in a neighbour only if that costs at most this share of its window. */
  mergedWindowShare: 0.04,
  /** The nearest sites that each may be merged into. */
  mergeChoices: 4,
  mergeNoise: 0.15,
  /** By round. */
  priorityBoosts: [1, 1.7, 2.4],

  // Overloaded days
  /** A day is overloaded when its lateness is more than this multiple of its driving. */
  overloadedLateness: 0.6,
  /** The beam is given the round if a narrow one costs at most this multiple of the best so far. */
  probeDoubt: 1.3,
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
  /** A site's credit is its service, and `creditShare` of the drive to each of its nearest unserved neighbours. */
  creditShare: 0.23,
  creditCounted: 3,
  creditNeighbours: 8,
  /** It also has this share of the drive to its second nearest, served or not. */
  creditFixedShare: 0.23,
  /** Neighbours' windows should overlap by this share of the horizon, and each unit short adds the weight to their drive. */
  creditOverlapShare: 0.11,
  creditMismatchWeight: 0.045,
  /** A path may go on to at least this many sites, however long the wait. */
  leastBeamChoices: 3,
  /** A layer is trimmed when it holds this multiple of the beam's width. */
  beamSurplus: 2,
  /** The share of the beam that may end at one site. */
  beamSiteShare: 0.08,
  leastBeamWidth: 10,
  mostBeamWidth: 1500,
  chainNeighbours: 10,
  /** What a unit between two deadlines adds to the drive when a chain's neighbours are chosen. */
  chainDeadlineWeight: 0.08,
  /** The chance that a moved run takes in one more site. */
  chainLongerShare: 0.75,
  /** A move is priced exactly if its estimate is within this multiple of what is allowed. */
  chainDoubt: 2,

  // Repeating openings
  /** Of the budget, for the short tours that guide the sweeps. */
  openingsGuideShare: 0.08,
  sweepShare: 0.75,
  sweeps: 6,
  /** The later ones follow the best order so far. */
  freshSweeps: 4,
  mostSweepWidth: 300,
  /** A path may go on to this many of the guide's first unserved sites, and of its own nearest. */
  sweepAhead: 3,
  sweepNearby: 4,
  sweepDrivePrice: 1.8,
  sweepNoise: 0.4,
  /** How much of the drive back to the guide counts against a path. */
  sweepLinkShare: 0.6,
  /** The shares of the beam that may end at one site, and within one span of time. */
  sweepSiteShare: 0.2,
  sweepTimeShare: 0.5,
  sweepTimeSpan: 7200,

  // The true clock
  polishKickShare: 0.35,
  polishDescentShare: 0.5,
  /** The driving that a nudge may add on average, in mean detours. */
  nudgeAllowance: 4,
  /** Below this many sites there is time to try moves that add more. */
  boldNudgeSites: 80,
  nudgeReverseShare: 0.3,
  /** The share of nudges that swap two long runs. */
  nudgeLongShare: 0.2,
  /** The chance that a moved run takes in one more site. */
  nudgeLongerShare: 0.4,
};
