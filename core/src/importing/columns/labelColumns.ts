import type { Party } from './headers';
import type { Meaning } from './knownHeaders';
import type { Column } from './sampledColumns';

/** The recipient's name, or failing that the company. */
export function labelColumns(usable: Column[]): number[] {
  const filled = usable.filter(({ values }) => values.length > 0);
  function find(meaning: Meaning, parties: Party[]): Column | undefined {
    return filled.find(
      (column) => column.meaning === meaning && parties.includes(column.party)
    );
  }
  for (const parties of [
    ['recipient'],
    ['unnamed', 'work'],
    ['pickup', 'sender'],
    ['payer'],
  ] satisfies Party[][]) {
    const [name, first, last] = (
      ['name', 'firstName', 'lastName'] as const
    ).map((meaning) => find(meaning, parties));
    // German lists pair `Vorname` with `Name`, which is then the surname.
    const isSurname =
      first &&
      !last &&
      !name?.values.some((value) => value.includes(first.values[0]));
    // And `Nombre` or `Nome` beside a surname is the first name.
    const isForename =
      last &&
      !first &&
      name?.isTranslated &&
      !name.values[0].includes(last.values[0]);
    const person = isForename
      ? [name, last]
      : first && (last || isSurname)
        ? [first, last ?? name]
        : [name ?? last];
    const company = find('company', ['recipient', ...parties]);
    const columns = [...person, company].flatMap(
      (column) => column?.index ?? []
    );
    if (person.some(Boolean) || (company && parties[0] !== 'recipient'))
      return columns;
  }
  return [];
}
