import type { Warning } from '../candidate';
import { hasStreet } from '../cells/address';
import { otherColumns } from '../columns/columnSummary';
import { headersOf } from '../columns/headerRow';
import { SECOND_ADDRESS, type Header } from '../columns/headers';
import type { Layout } from '../columns/fields';
import { hasStreetColumn } from '../columns/sampledColumns';
import type { Sheet } from '../sheet';

/** What is doubtful about the choice of columns. */
export function layoutWarnings(sheet: Sheet, layout: Layout): Warning[] {
  const { headerRow, columns } = layout;
  const row = (headerRow ?? 0) + 1;
  const headers = headersOf(sheet, headerRow);

  const warnings: Warning[] = [];

  const party = headers[columns.address[0]]?.party;
  if (party === 'payer' || party === 'sender') {
    const message = `The stops use the ${party === 'payer' ? 'billing' : "sender's"} address, not a delivery address.`;
    warnings.push({ row, code: 'billing_address', message });
  }

  const weight = headers[columns.weightKg[0]];
  const hasQuantities =
    headers.some(({ meaning }) => meaning === 'item') &&
    headers.some(
      ({ meaning, values }) =>
        meaning === 'parcels' && values.some((value) => Number(value) > 1)
    );
  if (hasQuantities && weight && !/total|order|gesamt/.test(weight.key)) {
    const message =
      "Each weight is read as its whole row's, and is not multiplied by the quantity.";
    warnings.push({ row, code: 'bad_load', message });
  }

  const usedHeaders = Object.values(columns)
    .flat()
    .flatMap((column) => headers[column] ?? []);
  const isGuessed = !headers[columns.address[0]]?.meaning;
  const others = otherColumns(sheet, layout);
  const depot = others.find(
    ({ column }) =>
      headers[column]?.party === 'pickup' && hasStreetColumn([headers[column]])
  );
  if (depot) {
    const message = `The collection at "${depot.samples[0]}" is no stop. Start the route there, or choose ${depot.title} for "Collect from".`;
    warnings.push({ row, code: 'unread_column', message });
  }
  const unread = others.filter(
    ({ column, samples }) =>
      headerRow === null ||
      isRival(headers[column], usedHeaders) ||
      (isGuessed && !headers[column]?.meaning && samples.every(hasStreet))
  );
  if (unread.length > 0) {
    const cause =
      headerRow === null
        ? 'With no header to say what they hold'
        : 'As they rival the address or window that was chosen';
    const message = `${cause}, these are only kept as text: ${unread.map(({ title }) => title).join(', ')}.`;
    warnings.push({ row, code: 'unread_column', message });
  }
  return warnings;
}

/** A second window, a second list beside the first, or a second address that no header ranks. */
function isRival(unread: Header | undefined, used: Header[]): boolean {
  const peers = used.filter(
    ({ meaning, party }) =>
      meaning === unread?.meaning && party === unread.party
  );
  switch (unread?.meaning) {
    case 'windowStart':
    case 'windowEnd':
      return peers.length > 0;
    case 'line1':
    case 'fullAddress':
      return (
        unread.group === SECOND_ADDRESS ||
        peers.some(({ key }) => key === unread.key)
      );
    default:
      return false;
  }
}
