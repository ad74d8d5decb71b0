// SheetJS holds a whole workbook in memory, which a long history does not fit on a phone.
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { formatNumber } from '../model';
import { DAY } from '../time';
import type { Cell, SheetWriter } from './sheet';
import { xmlText } from './xml';

const MAX_ROWS = 1_048_576;
/** Spreadsheets count days from 30 December 1899. */
const DAYS_BEFORE_1970 = 25_569;

const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA = 'application/vnd.openxmlformats';
/** Positions in `cellXfs`. */
const STYLES = { text: 1, date: 2, time: 3 };

function relations(targets: Record<string, string>): string {
  const links = Object.entries(targets).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${RELATIONS}/${type}" Target="${target}"/>`
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

function partType(name: string, type: string): string {
  return `<Override PartName="/xl/${name}.xml" ContentType="${MEDIA}-officedocument.spreadsheetml.${type}+xml"/>`;
}

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="${MEDIA}-package.relationships+xml"/>
    ${partType('workbook', 'sheet.main')}${partType('styles', 'styles')}${partType('worksheets/sheet1', 'worksheet')}</Types>`,
  '_rels/.rels': relations({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relations({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
  }),
  'xl/workbook.xml': `<workbook ${SPREADSHEET} xmlns:r="${RELATIONS}"><sheets><sheet name="Stops" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet ${SPREADSHEET}>
    <numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/><numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd\\ hh:mm:ss"/></numFmts>
    <fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border/></borders>
    <cellStyleXfs count="1"><xf/></cellStyleXfs>
    <cellXfs count="4">${[0, 49, 164, 165].map((format) => `<xf numFmtId="${format}" xfId="0" applyNumberFormat="1"/>`).join('')}</cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`,
};

function sheetStart(columns: number): string {
  return `<worksheet ${SPREADSHEET}><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols><col min="1" max="${columns}" width="20" customWidth="1"/></cols><sheetData>`;
}

/** `A` for 0, `AA` for 26. */
function columnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnName(Math.floor(index / 26) - 1) + letter;
}

function cellXml(cell: Cell, at: string): string {
  if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
  if (!cell) return '';
  if (typeof cell === 'string') {
    // A spreadsheet would read `_x0041_` as the letter A.
    const text = xmlText(cell).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
    return `<c r="${at}" s="${STYLES.text}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
  }
  if ('plain' in cell) return cellXml(cell.plain, at);
  const hasTime = cell.local.includes('T');
  const days = Date.parse(hasTime ? `${cell.local}Z` : cell.local) / 1000 / DAY;
  return `<c r="${at}" s="${hasTime ? STYLES.time : STYLES.date}"><v>${DAYS_BEFORE_1970 + days}</v></c>`;
}

export function xlsxWriter(): SheetWriter {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  function begin(name: string): ZipDeflate {
    const part = new ZipDeflate(name, { level: 1 });
    zip.add(part);
    part.push(strToU8('<?xml version="1.0" encoding="UTF-8"?>\n'));
    return part;
  }
  for (const [name, xml] of Object.entries(FIXED_PARTS))
    begin(name).push(strToU8(xml), true);
  const sheet = begin('xl/worksheets/sheet1.xml');
  let count = 0;

  function rowXml(row: Cell[]): string {
    if (++count > MAX_ROWS)
      throw new Error(
        `A workbook holds at most ${formatNumber(MAX_ROWS)} rows. Export as CSV.`
      );
    const cells = row.map((cell, at) => cellXml(cell, columnName(at) + count));
    return `${count === 1 ? sheetStart(row.length) : ''}<row r="${count}">${cells.join('')}</row>`;
  }

  return {
    add(rows) {
      sheet.push(strToU8(rows.map(rowXml).join('')));
      return ready.splice(0);
    },
    end() {
      sheet.push(strToU8('</sheetData></worksheet>'), true);
      zip.end();
      return ready.splice(0);
    },
  };
}
