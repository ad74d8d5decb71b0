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
  /** A row that also says where its goods are collected is a pair of stops. */
  withCollection(delivery: OrderRow, cells: string[]): OrderRow[];
}

export function tableOf(sheet: Sheet, layout: Layout): Table {
  const { headerRow, columns } = layout;
  const headers = headersOf(sheet, headerRow);
  const used = usedColumns(sheet, layout);
  const collections =
    columns.collectFrom.length > 0 &&
    createRowReader(
      sheet,
      { ...layout, columns: collectionColumns(headers, columns) },
      used
    );

  function withCollection(delivery: OrderRow, cells: string[]): OrderRow[] {
    const { row, address, shipment, externalId } = delivery.candidate;
    if (!collections) return [delivery];
    const warnings: Warning[] = [];
    const candidate = collections.read(cells, row, (code, message) => {
      if (
        !address ||
        !delivery.warnings.some((known) => known.message === message)
      )
        warnings.push({ row, code, message });
    });
    if (!candidate.address) return [delivery];
    candidate.task = 'collection';
    if (!address) return [{ candidate, warnings }];
    candidate.shipment = delivery.candidate.shipment =
      shipment || (externalId ? `${externalId}, row ${row}` : `Row ${row}`);
    return [{ candidate, warnings }, delivery];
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
