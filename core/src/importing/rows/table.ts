import { hasLoad } from '../../model';
import type { Warning } from '../candidate';
import { collectionColumns } from '../columns/columnsByHeader';
import { usedColumns } from '../columns/columnSummary';
import type { Layout } from '../columns/fields';
import { headersOf } from '../columns/headerRow';
import { isBareNumber, UNKNOWN_HEADER } from '../columns/headers';
import type { OrderRow, RowStyle } from '../orders/orderBook';
import type { Sheet } from '../sheet';
import { createRowReader, type RowReader } from './rowReader';

/** The rows under one header. */
interface Table {
  layout: Layout;
  header: string[] | null;
  reader: RowReader;
  style: RowStyle;
  /** A row that also says where or what to collect is two stops. */
  withCollection(delivery: OrderRow, cells: string[]): OrderRow[];
}

export function tableOf(sheet: Sheet, layout: Layout): Table {
  const { headerRow, columns } = layout;
  const headers = headersOf(sheet, headerRow);
  const used = usedColumns(sheet, layout);
  const collected = collectionColumns(headers, columns);
  const collections =
    collected &&
    createRowReader(sheet, { ...layout, columns: collected }, used);

  function withCollection(delivery: OrderRow, cells: string[]): OrderRow[] {
    const { row, address, shipment, externalId, load, joinedRows } =
      delivery.candidate;
    if (!collections) return [delivery];
    const warnings: Warning[] = [];
    const candidate = collections.read(cells, row, (code, message) =>
      warnings.push({ row, code, message })
    );
    if (!candidate.address) return [delivery];
    candidate.task = 'collection';
    const isOneDoor = columns.collectFrom.length === 0;
    if (!address || (isOneDoor && hasLoad(candidate.load) && !hasLoad(load)))
      return [{ candidate: { ...candidate, joinedRows }, warnings }];
    delivery.warnings.push(
      ...warnings.filter(
        ({ message }) =>
          !delivery.warnings.some((known) => known.message === message)
      )
    );
    if (isOneDoor) {
      // The row's service time is for the whole visit.
      const collection = {
        candidate: { ...candidate, serviceMin: 0 },
        warnings: [],
      };
      return hasLoad(candidate.load) ? [delivery, collection] : [delivery];
    }
    candidate.shipment = delivery.candidate.shipment =
      shipment || (externalId ? `${externalId}, row ${row}` : `Row ${row}`);
    return [{ candidate, warnings: [] }, delivery];
  }

  const id = headers[columns.externalId[0]] ?? UNKNOWN_HEADER;
  const listsItems = headers.some(({ meaning }) => meaning === 'item');
  const loads = [...columns.weightKg, ...columns.volumeM3, ...columns.parcels];
  return {
    layout,
    header: headerRow === null ? null : sheet.rows[headerRow],
    reader: createRowReader(sheet, layout, used),
    style: {
      listsItems,
      countsStops: !listsItems && (isBareNumber(id) || /^stopn/.test(id.key)),
      repeatsLoad: loads.some((column) =>
        /^(?:total|order|gesamt)/.test(headers[column]?.key)
      ),
    },
    withCollection,
  };
}
