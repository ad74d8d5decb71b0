import type { OsmTags } from '../../common';
import { byRuleTags } from './byRuleTags';
import { readClauses, type Direction } from './readClauses';
import { heightBarSign, narrowSign, sizeSigns } from './readLimits';
import {
  accessClauses,
  admitsDeliveries,
  BARRED_IF_YES,
  hazmatSigns,
  motorTagsOnly,
  openingHoursSign,
  SIGN_KEY,
  signOf,
  tollSign,
} from './readSigns';
import type { Access, Sign, TwoSided } from './signs';

/** What makes a vehicle wait or slow down. */
export type Control =
  | 'signals'
  | 'crossingSignals'
  | 'stop'
  | 'giveWay'
  | 'calming'
  | 'levelCrossing'
  | 'gate'
  | 'tollBooth'
  | 'border';

export interface NodeRules extends TwoSided {
  /** There is room for a truck to turn. */
  isTurningPlace: boolean;
  control?: Control;
  /** The one direction of its way that the control holds for. */
  faces?: Direction;
}

const NODE_KEY =
  /^(highway|railway|barrier|bollard|height|kerb|crossing|traffic_calming|ford|(traffic_signals:)?direction)$/;
const GATE =
  /^(gate|(lift|swing|sliding|bump|hampshire)_gate|sliding_beam|sally_port|checkpoint)$/;
const PASSABLE =
  /^(no|entrance|toll_booth|border_control|cattle_grid|height_restrictor|arch|chicane|coupure|spikes|kerb)$/;
const MOVABLE = /^(chain|rope|bar|yes|rising|removable|foldable)$/;
const TURNING_PLACE = /^(turning_circle|turning_loop|mini_roundabout)$/;

function usualAccess({ barrier = 'no', bollard, kerb }: OsmTags): Access {
  if (barrier === 'kerb' && kerb === 'raised') return 'barred';
  if (GATE.test(barrier) || PASSABLE.test(barrier)) return 'open';
  return barrier === 'yes' || bollard === 'rising' ? 'last-resort' : 'barred';
}

function signsOf(tags: OsmTags, direction: Direction): Sign[] {
  const { barrier, bollard, highway } = tags;
  const usual = usualAccess(tags);
  const isFixed =
    usual === 'barred' &&
    !MOVABLE.test(bollard ?? barrier ?? '') &&
    !(barrier === 'bollard' && !bollard && admitsDeliveries(tags));
  const access = accessClauses(
    isFixed ? motorTagsOnly(tags) : tags,
    direction,
    usual
  );
  const limits = [
    ...sizeSigns(tags, direction),
    ...hazmatSigns(tags, direction),
    ...tollSign(
      barrier === 'toll_booth' ? { toll: 'yes', ...tags } : tags,
      direction
    ),
  ];
  const isBareBar =
    barrier === 'height_restrictor' &&
    !limits.some(({ kind }) => kind === 'height');
  // The access tags of a crossing are those of the path across the road.
  if (!barrier)
    return highway === 'crossing'
      ? limits
      : [...signOf('vehicleBan', access), ...limits];
  return [
    ...signOf('barrier', access),
    ...signOf('barrier', readClauses(tags, 'locked', direction, BARRED_IF_YES)),
    ...(GATE.test(barrier)
      ? [...openingHoursSign(tags, 'barrier'), ...narrowSign(tags)]
      : []),
    ...(isBareBar ? heightBarSign(tags) : []),
    ...limits,
  ];
}

function controlOf(tags: OsmTags): Control | undefined {
  const {
    barrier = '',
    highway,
    crossing,
    traffic_calming: calming = 'no',
  } = tags;
  if (barrier === 'border_control') return 'border';
  if (barrier === 'toll_booth') return 'tollBooth';
  if (GATE.test(barrier)) return 'gate';
  if (highway === 'traffic_signals') return 'signals';
  if (crossing === 'traffic_signals') return 'crossingSignals';
  if (highway === 'stop') return 'stop';
  if (highway === 'give_way' || highway === 'mini_roundabout') return 'giveWay';
  if (tags.railway === 'level_crossing') return 'levelCrossing';
  const slows =
    !/^(no|island)$/.test(calming) ||
    barrier === 'cattle_grid' ||
    tags.ford === 'yes';
  return slows ? 'calming' : undefined;
}

/** Null for a node that changes nothing. */
export const readNode = byRuleTags(
  [NODE_KEY, SIGN_KEY],
  (tags): NodeRules | null => {
    const [forward, backward] = [
      signsOf(tags, 'forward'),
      signsOf(tags, 'backward'),
    ];
    const control = controlOf(tags);
    const isTurningPlace = TURNING_PLACE.test(tags.highway ?? '');
    if (forward.length + backward.length === 0 && !control && !isTurningPlace)
      return null;
    const faces = tags['traffic_signals:direction'] ?? tags.direction;
    return {
      forward: { signs: forward },
      backward: { signs: backward },
      isTurningPlace,
      control,
      structure:
        control === 'gate' || tags.barrier === 'height_restrictor'
          ? 'gate'
          : undefined,
      faces: faces === 'forward' || faces === 'backward' ? faces : undefined,
    };
  }
);
