import { looksLikeAddress } from './address';
import { folded } from './sheet';

const WHAT_A_LIST_HOLDS =
  /\b(?:deliveries|pickups|collections|drops|stops|orders|addresses|customers|visits|list|report|route|manifest|itinerary|schedule|lieferungen|auftrage|adressen|kunden|\w*liste|tourenplan)\b(.*)$/;
const WHEN_OR_WHOSE =
  /^(?: ?[-–—:,(]| (?:for|of|on|fur|vom|am|today|tomorrow|week|[a-z]+day|[a-z]+tag|mittwoch)\b| \d+[./-]\d| \d+\w* (?:jan|feb|mar|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz])|$)/;

/**
 * `Tuesday deliveries` above a list of addresses. A named place may stand there too, such as
 * `Route 66 Museum`, so only words for a list make a title.
 */
export function isListTitle(line: string): boolean {
  const rest = WHAT_A_LIST_HOLDS.exec(folded(line))?.[1];
  return (
    rest !== undefined &&
    !/^\d/.test(line) &&
    WHEN_OR_WHOSE.test(rest) &&
    !looksLikeAddress(line)
  );
}
