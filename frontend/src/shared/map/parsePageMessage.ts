import { z } from 'zod/mini';
import { TILE_ZOOMS, type PageMessage } from './messages';

const index = z.int().check(z.gte(0));

const pageMessage: z.ZodMiniType<PageMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['ready', 'failed']) }),
  z.object({ type: z.literal('pin'), id: z.string() }),
  z.object({
    type: z.literal('picked'),
    lat: z.number().check(z.gte(-90), z.lte(90)),
    lon: z.number().check(z.gte(-180), z.lte(180)),
  }),
  z.object({
    type: z.literal('tile'),
    request: index,
    set: z.enum(['world', 'streets', 'buildings']),
    z: index.check(z.lte(TILE_ZOOMS.buildings.max)),
    x: index,
    y: index,
  }),
]);

/** Null for anything that is not one of the page's messages. */
export function parsePageMessage(text: string): PageMessage | null {
  try {
    return pageMessage.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
