import type { IsoDate } from '@route-optimizer/core/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** `Tuesday route` */
export function defaultRouteName(date: IsoDate): string {
  return format(parseISO(date), "EEEE 'route'");
}
