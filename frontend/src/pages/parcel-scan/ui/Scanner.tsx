import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  CameraView,
} from 'expo-camera';
import { openSettings } from 'expo-linking';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, View } from 'react-native';
import { useCameraAccess } from '@/shared/lib/useCameraAccess';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { attempt } from '@/shared/ui/prompts';
import { TextField } from '@/shared/ui/TextField';
import { CAN_SCAN } from '../lib/canScan';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'code128',
    'code39',
    'code93',
    'codabar',
    'itf14',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'qr',
    'datamatrix',
    'aztec',
    'pdf417',
  ],
};
/** A label has several codes, and the camera reports each for as long as it is in view. */
const SAME_LABEL_MS = 2000;

interface ScannerProps {
  opensCamera: boolean;
  isKnown: (code: string) => boolean;
  onCode: (code: string) => void;
}

/** Takes a code from the camera, the keyboard, or a hand scanner that types. */
export function Scanner(props: ScannerProps): ReactElement {
  const access = useCameraAccess();
  const [camera, setCamera] = useState<'off' | 'on' | 'broken'>('off');
  const [typed, setTyped] = useState('');
  const seen = useRef({ code: '', at: -Infinity });
  // In a browser, expo-camera goes on calling the listener that it was first given.
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));

  const openCamera = (): void =>
    void attempt(async () => {
      if (await access.request()) setCamera('on');
    }, 'Could not open the camera');
  const begin = useEffectEvent(
    () => CAN_SCAN && props.opensCamera && openCamera()
  );
  useEffect(() => void begin(), []);

  function read({ data: code }: BarcodeScanningResult): void {
    const { isKnown, onCode } = latest.current;
    const at = Date.now();
    const isSame = code === seen.current.code;
    const isInView = at - seen.current.at < SAME_LABEL_MS;
    if (isInView && !isSame && !isKnown(code)) return;
    seen.current = { code, at };
    if (!isInView || !isSame) onCode(code);
  }

  function submit(): void {
    if (typed.trim() !== '') props.onCode(typed);
    setTyped('');
  }

  return (
    <View className="gap-2">
      {camera === 'on' && (
        <View className="h-40 overflow-hidden rounded-card bg-ink">
          <CameraView
            facing="back"
            barcodeScannerSettings={SETTINGS}
            onBarcodeScanned={read}
            onMountError={() => setCamera('broken')}
            style={{ flex: 1 }}
            testID="scanner-camera"
          />
        </View>
      )}
      {camera === 'broken' && (
        <Banner
          title="The camera did not start"
          message="Close other apps that use it, or type the code."
        />
      )}
      {CAN_SCAN && access.refused && (
        <Banner
          tone="neutral"
          title="The camera is turned off"
          message="Allow it in settings to scan, or type the code."
          action={
            Platform.OS === 'web'
              ? undefined
              : {
                  label: 'Open settings',
                  onPress: () =>
                    void attempt(openSettings, 'Could not open settings'),
                }
          }
        />
      )}
      <View className="flex-row items-end gap-2">
        <TextField
          label="Parcel code"
          placeholder="Type it, or use a hand scanner"
          value={typed}
          onChangeText={setTyped}
          // The keyboard needs the camera's room.
          onFocus={() => setCamera('off')}
          onSubmitEditing={submit}
          blurOnSubmit={false}
          enterKeyHint="search"
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
          testID="scanner-code"
        />
        {CAN_SCAN && !access.refused && camera !== 'on' && (
          <Button
            icon={ScanBarcode}
            label="Scan"
            onPress={openCamera}
            testID="scanner-open"
          />
        )}
      </View>
    </View>
  );
}
