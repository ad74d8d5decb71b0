import { LOAD_MEASURES, NO_LOAD, type Load } from '../../model';
import type { Warn } from '../candidate';
import { decimalMarkOf, readAmount, type DecimalMark } from '../cells/loads';
import type { Layout } from '../columns/fields';
import type { Header } from '../columns/headers';
import { cellLine, folded } from '../sheet';

export function createLoadReader(
  { columns, weightUnit }: Layout,
  headers: Header[],
  sample: string[][]
): (cells: string[], warn: Warn) => Load {
  const unitColumn = headers.findIndex(
    ({ meaning }) => meaning === 'weightUnit'
  );
  const measures = LOAD_MEASURES.filter(
    (measure) => columns[measure].length > 0
  );
  const proven = new Set(
    measures.flatMap((measure) =>
      sample.flatMap(
        (row) => decimalMarkOf(cellLine(row[columns[measure][0]])) ?? []
      )
    )
  );

  function decimalMarkUnder(header: Header | undefined): DecimalMark | null {
    if (proven.size > 0) return proven.size === 1 ? [...proven][0] : null;
    return header?.meaning &&
      !header.isTranslated &&
      !/gewicht|volumen/.test(header.key)
      ? '.'
      : null;
  }

  return (cells, warn) => {
    const load = { ...NO_LOAD };
    for (const measure of measures) {
      const [column] = columns[measure];
      const header: Header | undefined = headers[column];
      const text = cellLine(cells[column]);
      const isWeight = measure === 'weightKg';
      const ownUnit =
        isWeight && /\d$/.test(text) ? folded(cellLine(cells[unitColumn])) : '';
      const unit = header?.unit || (isWeight && weightUnit) || '';
      load[measure] = readAmount(
        measure,
        `${text} ${ownUnit}`.trim(),
        { unit, decimalMark: decimalMarkUnder(header) },
        warn
      );
    }
    return load;
  };
}
