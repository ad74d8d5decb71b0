import { EMPTY_PROOF_ENTRY } from '@route-optimizer/core/running';
import type { ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import {
  ProofCaptureScreen,
  type ProofCaptureScreenProps,
} from './ProofCaptureScreen';

const EMPTY = { ...EMPTY_PROOF_ENTRY, signatureStrokes: null };
const SIGNED = {
  ...EMPTY,
  signatureSvg:
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 100"><path d="M20 70C60 0 70 100 110 50S170 90 280 30" fill="none" stroke="black" stroke-width="3"/></svg>',
  recipientName: 'The front desk',
  comment: 'Two boxes, one of them dented.',
};

function ignore(): void {}

function Sample(props: Partial<ProofCaptureScreenProps>): ReactElement {
  return (
    <ProofCaptureScreen
      title="Proof of delivery"
      routeId="preview"
      stop={{
        title: '12 · Wholesale Flowers and Garden Supplies',
        detail: '14 Karl-Liebknecht-Straße, 10178 Berlin · A-1013',
      }}
      parcels={null}
      distance={null}
      draft={EMPTY}
      cameraRefused={false}
      problem={null}
      onChange={ignore}
      onPressAddPhoto={ignore}
      onPressRemovePhoto={ignore}
      onPressSign={ignore}
      onPressSettings={ignore}
      onPressSave={ignore}
      onPressFail={ignore}
      onPressBack={ignore}
      {...props}
    />
  );
}

export const states: PreviewStates = {
  empty: () => <Sample />,
  signed: () => <Sample draft={SIGNED} />,
  far: () => <Sample distance="2.4 km from the door" />,
  'camera-refused': () => <Sample cameraRefused />,
  'disk-full': () => (
    <Sample
      draft={SIGNED}
      problem={{
        title: 'Not saved yet',
        message: 'The device has no space left. Free some, then try again.',
      }}
    />
  ),
};
