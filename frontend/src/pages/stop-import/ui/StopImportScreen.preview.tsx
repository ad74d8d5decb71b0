import { readEntries, type Reading } from '@route-optimizer/core/importing';
import { locatedAt } from '@route-optimizer/core/model';
import { BERLIN, draftPlan } from '@route-optimizer/core/planningFixtures';
import type { ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import { selectRows } from '../model/selection';
import { mappingStep, type Step } from '../model/steps';
import type { ImportFlow } from '../model/useImportFlow';
import { PreviewList } from './PreviewList';
import { StopImportScreen } from './StopImportScreen';

const ENTRIES = [
  { address: '14 Quill Lane, Apt 3, Amherst, MA 01002', label: 'Orla Penwick' },
  {
    address:
      '1200 North Industrial Park Boulevard, Building C, Unit 14, Springfield, IL 62704',
    label: 'Wholesale bakery, goods entrance',
  },
  { address: 'Lantern Falls Viewpoint', label: '' },
];
const ROWS = [
  ['Van 2, Tuesday'],
  [
    'Order',
    'Customer',
    'Street',
    'City',
    'Date',
    'Window',
    'Priority',
    'Phone',
  ],
  [
    '007',
    'Orla Penwick',
    '14 Quill Lane',
    'Amherst',
    '03/04/2027',
    '9-12',
    '1',
    '555-0100',
  ],
  ['008', 'Tobin Marrow', '9 Salt Court', 'Boise', '03/04/2027', '', '3', ''],
];
const MAPPING = mappingStep({
  source: 'xlsx',
  sheets: ['Orders', 'Last week'].map((name) => ({ name, rows: ROWS })),
  encoding: null,
});
const TROUBLED: Reading = {
  ...readEntries(ENTRIES),
  skippedRows: [4, 7],
  warnings: [
    {
      row: 2,
      code: 'bad_time',
      message: '"soon" is not a time, so the window has no end.',
    },
  ],
  notices: ['Left out as a title, total or footer: "Total" (row 8).'],
};
const UNTICKED = new Set<string>();
const LOCATIONS = new Map([
  [ENTRIES[0].address, { ...locatedAt(BERLIN), readAs: 'Quail Lane' }],
]);

function ignore(): void {}

function screen(
  flow: Partial<ImportFlow>,
  preview: { visitCount?: number; onPressRetry?: () => void } = {}
): ReactElement {
  const plan = draftPlan({
    visits: Array.from({ length: preview.visitCount ?? 0 }, () => BERLIN),
  });
  return (
    <StopImportScreen
      flow={{
        steps: [],
        activity: null,
        failure: null,
        cameraRefused: false,
        contactsProblem: null,
        unticked: UNTICKED,
        setUnticked: ignore,
        open: ignore,
        change: ignore,
        pasteClipboard: ignore,
        chooseCodePage: ignore,
        advance: ignore,
        back: async () => undefined,
        cancel: ignore,
        ...flow,
      }}
      renderPreview={({ reading }) => (
        <PreviewList
          reading={reading}
          selection={selectRows(reading, UNTICKED, plan)}
          unticked={UNTICKED}
          repeated={[]}
          onPressLeaveOut={ignore}
          locations={LOCATIONS}
          keepsOverflow={false}
          saving={false}
          onToggle={ignore}
          onChangeOverflow={ignore}
          onPressRetry={preview.onPressRetry}
          onPressAdd={ignore}
        />
      )}
      onPressBack={ignore}
      onPressSettings={ignore}
    />
  );
}

function at(step: Step): Partial<ImportFlow> {
  return { steps: [step] };
}

const PREVIEW = at({ kind: 'preview', source: 'csv', reading: TROUBLED });

export const states: PreviewStates = {
  sources: () => screen({}),
  refused: () => screen({ cameraRefused: true, contactsProblem: 'refused' }),
  'wrong-file': () =>
    screen({
      failure: {
        title: 'Cannot import this',
        message:
          'This is a PDF. Import a .csv or .xlsx file, or a photo of the page.',
      },
    }),
  reading: () =>
    screen({ activity: { label: 'Reading the file', share: 0.4 } }),
  paste: () => screen(at({ kind: 'text', source: 'paste', text: '' })),
  voice: () =>
    screen(
      at({
        kind: 'text',
        source: 'voice',
        text: '14 Quill Lane next stop 9 Salt Court',
      })
    ),
  checklist: () =>
    screen(
      at({
        kind: 'checklist',
        entries: ENTRIES.map((entry) => ({
          ...entry,
          isAddress: entry.label !== '',
        })),
      })
    ),
  contacts: () =>
    screen(
      at({
        kind: 'contacts',
        addresses: ENTRIES.map((entry, index) => ({
          ...entry,
          id: `${index}`,
          kind: 'Work',
        })),
        chosen: new Set(['0']),
      })
    ),
  'no-contacts': () =>
    screen(at({ kind: 'contacts', addresses: [], chosen: new Set() })),
  mapping: () => screen(at(MAPPING)),
  columns: () => screen(at({ ...MAPPING, pickingFor: 'address' })),
  preview: () => screen(PREVIEW),
  'full-and-offline': () =>
    screen(PREVIEW, { visitCount: 198, onPressRetry: ignore }),
};
