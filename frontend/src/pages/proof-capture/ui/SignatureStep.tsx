import { isSignature } from '@route-optimizer/core/running';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type { ProofDraft } from '@/entities/proof';
import { palettes } from '@/shared/config';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

type Signed = Pick<ProofDraft, 'signatureSvg' | 'signatureStrokes'>;

interface SignatureStepProps {
  signed: Signed;
  /** Called after every stroke, so that a half-written name survives a kill. */
  onChange: (change: Partial<Signed>) => void;
  /** Only this makes the strokes a signature. */
  onAccept: (svg: string) => void;
  onClose: () => void;
}

const BARE_PAD = `.m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; bottom: 0 }
.m-signature-pad--footer, img { display: none }`;

export function SignatureStep({
  signed,
  onChange,
  onAccept,
  onClose,
}: SignatureStepProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  const [loaded, setLoaded] = useState(false);
  const [drawn, setDrawn] = useState<string | null>(null);

  function redraw(): void {
    if (signed.signatureStrokes) {
      pad.current?.fromData(JSON.parse(signed.signatureStrokes));
      pad.current?.readSignature();
    }
    setLoaded(true);
  }

  function readPad(): void {
    pad.current?.getData();
    pad.current?.readSignature();
  }

  function takeImage(dataUri: string): void {
    setDrawn(atob(dataUri.slice(dataUri.indexOf(',') + 1)));
  }

  function clear(): void {
    setDrawn(null);
    onChange({ signatureSvg: null, signatureStrokes: null });
  }

  return (
    <Screen title="Signature" onPressBack={onClose} testID="signature">
      <View className="flex-1 justify-center gap-3 p-4">
        <View
          aria-busy={!loaded}
          testID="signature-pad"
          className="max-h-[320px] flex-1 overflow-hidden rounded-card border border-field bg-paper"
        >
          <SignatureCanvas
            ref={pad}
            imageType="image/svg+xml"
            penColor={palettes.light.ink}
            minWidth={1}
            maxWidth={2}
            webStyle={BARE_PAD}
            webviewProps={{ accessibilityLabel: 'Signature pad' }}
            onLoadEnd={redraw}
            onEnd={readPad}
            onGetData={(signatureStrokes) => onChange({ signatureStrokes })}
            onOK={takeImage}
            onClear={clear}
          />
          <View
            pointerEvents="none"
            className="absolute inset-x-6 bottom-14 h-px bg-disabled"
          />
        </View>
        <Text variant="label" className="text-center">
          {drawn && !isSignature(drawn)
            ? 'That is too little for a signature. Please go on.'
            : 'Sign above the line with a finger.'}
        </Text>
      </View>
      <ActionBar>
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            label="Clear"
            onPress={() => pad.current?.clearSignature()}
            className="w-[140px]"
            testID="signature-clear"
          />
          <Button
            label="Accept"
            disabled={!isSignature(drawn)}
            onPress={() => drawn && onAccept(drawn)}
            className="flex-1"
            testID="signature-accept"
          />
        </View>
      </ActionBar>
    </Screen>
  );
}
