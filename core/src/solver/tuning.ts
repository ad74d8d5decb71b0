export const T = {
  neighbours: 13, forcedWait: 0.6, strings: 3.2, length: 13, blink: 60, scanShare: 0.28, harmless: 0.08,
  bridge: 0.3, cross: 0.1, reload: 0.03, shift: 0, lateSeed: 0.05, doubt: 8, descend: 1,
  firstLate: 0.4, fall: 0.975, rise: 1.027, urgent: 1.06, loadFall: 0.99, loadRise: 1.01,
  hot: 1.5, cold: 0.4, hot2: 1.1, cold2: 0.3, hot3: 0.6, cold3: 0.05, rounds: 5, roundsShare: 0.55,
  depotShare: 0.02, depotNear: 2, byLoad: 0.5, samePriority: 0.7, hop: 0, pairLength: 6, leeway: 60, timedBridge: 0, turn: 0, whole: 0.2, flip: 0.3,
  finalists: 2, firstLoad: 3, lateHeat: 0.25,
  tolerance: 0.25, sorted: 0.5, enough: 20000, agree: 4, polish: 0.15,
} as Record<string, number>;
