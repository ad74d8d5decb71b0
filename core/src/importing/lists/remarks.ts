import { looksLikeAddress } from '../cells/address';
import { folded } from '../sheet';

const TOTAL =
  /^(?:(?:sub|grand) ?)?(?:totals?|sum|summe|gesamt|gesamtsumme|zwischensumme|insgesamt|count|anzahl)(?: (?:stops|orders|rows))?:?(?: \(?[\d.,]+(?: [a-z]+)?\)?)?$/;
const REPORT_LINE =
  /^(?:(?:printed|generated|exported|created|downloaded|erstellt|gedruckt|exportiert)(?: ?[:,]| (?:on|at|by|from|with|using|am|von|mit)\b| .*\d|$)|(?:source|note|quelle|stand|seller id) ?:|(?:page|seite) \d+(?! [a-z]{4})|end of (?:the )?(?:report|list|file|data|export|manifest|route|orders|records)\b|\d+ (?:records?|rows?|orders?|stops?)\b(?!.*,)|# |\/\/)/;
const WHAT_A_LIST_HOLDS =
  /\b(?:deliveries|pickups|collections|drops|stops|orders|addresses|customers|visits|list|report|route|manifest|itinerary|schedule|lieferungen|auftrage|adressen|kunden|\w*liste|tourenplan)\b(.*)$/;
const WHEN_OR_WHOSE =
  /^(?: ?[-–—:,(]| (?:for|of|on|fur|vom|am|today|tomorrow|week|[a-z]+day|[a-z]+tag|mittwoch)\b| \d+[./-]\d| \d+\w* (?:jan|feb|mar|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz])|$)/;
const TIME_OR_VEHICLE =
  /^(?:(?:mon|tues|wednes|thurs|fri|satur|sun|to)day|(?:mon|diens|donners|frei|sams|sonn|vormit|nachmit)tag|mittwoch|tomorrow|heute|morgen|morning|afternoon|evening|am|pm|week|kw|day|van|truck|driver|run|round|tour|fahrer|january?|februar(?:y)?|march|marz|april|ma[iy]|june|juni|jul[iy]|august|september|o[ck]tober|november|de[cz]ember|jan|feb|mar|apr|jun|jul|aug|sept?|o[ck]t|nov|de[cz]|st|nd|rd|th)$/;
const GREETING =
  /^(?:(?:hi|hello|hey|dear|hallo)(?: \w+)?|(?:ok(?:ay)?,? )?(?:thanks|thank you)|ok(?:ay)?|cheers|(?:best |kind )?regards|danke|(?:viele )?grusse)[.!]?$/;

export function isTotal(text: string): boolean {
  return TOTAL.test(folded(text));
}

/** `Total: 12`, `Printed 2 March`, `Page 1 of 2`. */
export function isReportLine(text: string): boolean {
  const words = folded(text);
  return TOTAL.test(words) || REPORT_LINE.test(words);
}

/**
 * `Tuesday deliveries` or `Van 2, afternoon` among addresses. A named place may stand there too, such as
 * `Route 66 Museum` or `Ruby Tuesday`, so only words for a list, a time or a vehicle make a heading.
 */
export function isHeading(line: string): boolean {
  const text = folded(line);
  const rest = WHAT_A_LIST_HOLDS.exec(text)?.[1];
  const words = text.match(/[^\W\d]+|[^\0-\x7f–—]+/g) ?? [];
  const isWorded =
    (rest !== undefined && !/^\d/.test(text) && WHEN_OR_WHOSE.test(rest)) ||
    (words.length > 0 && words.every((word) => TIME_OR_VEHICLE.test(word))) ||
    /^\d+([./-])\d\d?\1\d+$|^\D*:$/.test(text) ||
    GREETING.test(text);
  return isWorded && !looksLikeAddress(line);
}

/** `Lantern Falls Viewpoint`, but not `Thank you for driving safely`. */
export function readsAsName(text: string): boolean {
  return !/(?:^| )[a-z]{4}|[:!?]/.test(text);
}
