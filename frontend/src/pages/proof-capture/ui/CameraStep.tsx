import { CameraView, type CameraCapturedPicture } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { attempt } from '@/shared/ui/prompts';
import { Screen } from '@/shared/ui/Screen';

interface CameraStepProps {
  onCapture: (picture: CameraCapturedPicture) => Promise<void>;
  onClose: () => void;
}

export function CameraStep({
  onCapture,
  onClose,
}: CameraStepProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>(
    'starting'
  );
  const [torch, setTorch] = useState(false);
  const [busy, exclusively] = useOneAtATime();

  async function shoot(): Promise<void> {
    const picture = await camera.current?.takePictureAsync({
      quality: 0.9,
      imageType: 'jpg',
    });
    if (!picture) return;
    await onCapture(picture);
    onClose();
  }

  return (
    <Screen
      title="Photo"
      onPressBack={onClose}
      headerAction={
        <IconButton
          icon={torch ? FlashlightOff : Flashlight}
          label={torch ? 'Turn the light off' : 'Turn the light on'}
          onPress={() => setTorch(!torch)}
        />
      }
      testID="camera"
    >
      <View className="flex-1 gap-3 p-4 pt-2">
        {state === 'broken' && (
          <Banner
            title="The camera did not start"
            message="Close other apps that use it, or go back and take a signature or a comment."
          />
        )}
        <View className="flex-1 overflow-hidden rounded-card bg-ink">
          <CameraView
            ref={camera}
            facing="back"
            enableTorch={torch}
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('broken')}
            style={{ flex: 1 }}
          />
        </View>
      </View>
      <ActionBar>
        <Button
          icon={Camera}
          label="Take photo"
          disabled={state !== 'ready'}
          busy={busy}
          onPress={() =>
            void exclusively(() => attempt(shoot, 'Could not keep the photo'))
          }
          testID="camera-shoot"
        />
      </ActionBar>
    </Screen>
  );
}
