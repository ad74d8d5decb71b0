import type { OsmTags } from '../../common';

/** From `key=value & key=value`. */
export function tagsOf(text: string): OsmTags {
  return Object.fromEntries(
    text.split(' & ').map((tag) => tag.split(/=(.*)/, 2))
  );
}
