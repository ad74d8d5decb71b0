import { z } from 'zod';
import { TILE_ZOOMS, type PageMessage } from './messages';

const index = z.int().nonnegative();

const pageMessage: z.ZodType<PageMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['ready', 'failed']) }),
  z.object({ type: z.literal('pin'), id: z.string() }),
  z.object({
    type: z.literal('picked'),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
  }),
  z.object({
    type: z.literal('tile'),
    request: index,
    set: z.enum(['world', 'streets']),
    z: index.max(TILE_ZOOMS.streets.max),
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
