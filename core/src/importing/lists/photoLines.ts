import { hasPostcode, hasStreet, looksLikeAddress } from '../cells/address';
import { continuesAddress, isNameLine, isNumberedName } from './addressLines';
import { listMarkOf, withoutListMark } from './listMarks';
import type { ListEntry } from './entries';
import { splitTimes } from './hoursInLine';
import { withMisreadingsFixed } from './misreadings';

/** A line of recognized text and where it stands in the image. */
interface PlacedLine {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ChecklistEntry extends ListEntry {
  isAddress: boolean;
}

const MAX_LINES_BELOW = 4;
/** In heights of a line's letters, which without a `g` or `y` are little over a third of a generous line. */
const MAX_LINE_STEP = 2.8;

function isBelow(line: PlacedLine, upper: PlacedLine): boolean {
  const size = Math.max(line.height, upper.height);
  const step = line.top - upper.top;
  const overlaps =
    line.left < upper.left + upper.width && upper.left < line.left + line.width;
  return overlaps && step > size * 0.5 && step < size * MAX_LINE_STEP;
}

function isBeside(line: PlacedLine, start: PlacedLine): boolean {
  return (
    Math.abs(line.top + line.height / 2 - (start.top + start.height / 2)) <
    Math.max(line.height, start.height) * 0.7
  );
}

function isTimes(text: string): boolean {
  return splitTimes(`(${text})`).text === '';
}

/** Joins the lines of each label, or the cells of each table row, into one address with any times in brackets. Other lines stay, unticked. */
export function checklistOf(recognized: PlacedLine[]): ChecklistEntry[] {
  const texts = recognized.map(({ text }) => withMisreadingsFixed(text));
  const mark = listMarkOf(texts);
  const lines = recognized
    .map((line, index) => ({
      ...line,
      text: withoutListMark(texts[index], mark),
    }))
    .filter(({ text }) => text);
  const free = new Set(lines);
  const timeCells = new Set(lines.filter(({ text }) => isTimes(text)));
  const found = new Map<PlacedLine, ChecklistEntry>();

  function below(upper: PlacedLine): PlacedLine | undefined {
    return lines.find((line) => isBelow(line, upper));
  }

  function linesBelow(street: PlacedLine): PlacedLine[] {
    const taken: PlacedLine[] = [];
    for (
      let line = below(street);
      line && free.has(line) && taken.length < MAX_LINES_BELOW;
      line = below(line)
    ) {
      const next = below(line);
      const isFinished = [street, ...taken].some(({ text }) =>
        hasPostcode(text)
      );
      // A bare name is the town, unless a street follows it: then it is the next recipient.
      const isTown =
        isNameLine(line.text) &&
        !isFinished &&
        !street.text.includes(',') &&
        !(next && startsAddress(next));
      if (
        !isTown &&
        !(
          continuesAddress(line.text) && !(isFinished && hasPostcode(line.text))
        )
      )
        break;
      taken.push(line);
    }
    return taken;
  }

  function rightOf(start: PlacedLine): PlacedLine[] {
    return lines
      .filter((line) => line.left > start.left && isBeside(line, start))
      .sort((a, b) => a.left - b.left);
  }

  function cellsAfter(street: PlacedLine): PlacedLine[] {
    const cells = rightOf(street).filter((line) => !timeCells.has(line));
    const end = cells.findIndex(
      (line) =>
        !free.has(line) ||
        startsAddress(line) ||
        !(
          continuesAddress(line.text) ||
          isNameLine(line.text) ||
          /^\d{4,5}$/.test(line.text)
        )
    );
    const row = end < 0 ? cells : cells.slice(0, end);
    const postcode = row.findIndex(({ text }) => /\d/.test(text));
    return row.slice(
      0,
      Math.max(1, postcode + 1, /^\d+$/.test(row[0]?.text ?? '') ? 2 : 0)
    );
  }

  /** The times in a table's row, or under a label. Two lone times are a window's ends. */
  function takeTimes(
    street: PlacedLine,
    lastBelow: PlacedLine | undefined
  ): string {
    const nextAddress = rightOf(street).find(startsAddress)?.left ?? Infinity;
    const cells = [...timeCells]
      .filter(
        (line) =>
          free.has(line) &&
          ((isBeside(line, street) && line.left < nextAddress) ||
            (lastBelow && line === below(lastBelow)))
      )
      .sort((a, b) => a.left - b.left);
    const texts = cells.map(({ text }) => text);
    const times = [texts.join(', '), texts.join(' - ')].find(isTimes);
    if (!times) return '';
    for (const cell of cells) free.delete(cell);
    return ` (${times})`;
  }

  for (const street of lines.filter(startsAddress)) {
    if (!free.delete(street)) continue;
    const under = linesBelow(street);
    const rest =
      under.length > 0 || hasPostcode(street.text) ? under : cellsAfter(street);
    const names = [...free].filter(
      (line) =>
        isNameLine(line.text) &&
        (under.length > 0
          ? isBelow(street, line)
          : line.left < street.left && isBeside(line, street))
    );
    const name = names[names.length - 1];
    for (const line of [name, ...rest]) free.delete(line);
    const isSender = [...free].some(
      (line) =>
        /^(?:from|sender|return to|absender)\b/i.test(line.text) &&
        isBelow(name ?? street, line)
    );
    found.set(street, {
      address:
        [street, ...rest].map(({ text }) => text).join(', ') +
        takeTimes(street, under[under.length - 1]),
      label: name?.text ?? '',
      isAddress: !isSender,
    });
  }
  return lines.flatMap<ChecklistEntry>(
    (line) =>
      found.get(line) ??
      (free.has(line)
        ? [{ address: line.text, label: '', isAddress: false }]
        : [])
  );

  function startsAddress(line: PlacedLine): boolean {
    if (continuesAddress(line.text)) return false;
    if (hasStreet(line.text) || looksLikeAddress(line.text)) return true;
    return (
      isNumberedName(line.text) &&
      [below(line), rightOf(line)[0]].some(
        (town) => town && hasPostcode(town.text) && continuesAddress(town.text)
      )
    );
  }
}
