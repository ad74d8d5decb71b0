import { MAX_PROOF_PHOTOS } from '@route-optimizer/core/running';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProofPhoto, Signature, type ProofDraft } from '@/entities/proof';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Field } from '@/shared/ui/Field';
import { Icon, type Glyph } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { Touchable } from '@/shared/ui/Touchable';

export interface ProofCaptureScreenProps {
  title: string;
  routeId: string;
  stop: { title: string; detail: string };
  /** Takes the stop's place at a door with several. */
  parcels: ReactElement | null;
  /** From the door, when that is far. */
  distance: string | null;
  draft: ProofDraft;
  cameraRefused: boolean;
  problem: { title: string; message: string } | null;
  onChange: (change: Partial<ProofDraft>) => void;
  onPressAddPhoto: () => void;
  onPressRemovePhoto: (name: string) => void;
  onPressSign: () => void;
  /** Absent where the app cannot open the system's settings. */
  onPressSettings?: () => void;
  onPressSave: () => void;
  onPressFail: () => void;
  onPressBack: () => void;
}

const MAX_NAME_LENGTH = 100;
const MAX_COMMENT_LENGTH = 1000;

export function ProofCaptureScreen(
  props: ProofCaptureScreenProps
): ReactElement {
  const { stop, draft, problem, onChange, onPressSettings } = props;
  return (
    <Screen
      title={props.title}
      onPressBack={props.onPressBack}
      testID="proof-capture"
    >
      <ScreenScroll>
        {props.parcels ?? (
          <View className="gap-0.5 rounded-control bg-panel p-3">
            <Text variant="title" numberOfLines={2}>
              {stop.title}
            </Text>
            {stop.detail ? (
              <Text variant="label" numberOfLines={2}>
                {stop.detail}
              </Text>
            ) : null}
          </View>
        )}
        {props.cameraRefused && (
          <Banner
            tone="neutral"
            title="The camera is turned off"
            message="Allow it in settings to add photos. A signature or a comment is proof too."
            action={
              onPressSettings && {
                label: 'Open settings',
                onPress: onPressSettings,
              }
            }
            testID="proof-camera-refused"
          />
        )}
        {(!props.cameraRefused || draft.photoUris.length > 0) && (
          <Photos {...props} />
        )}
        <Field label="Signature">
          {draft.signatureSvg ? (
            <Touchable
              aria-label="Change the signature"
              onPress={props.onPressSign}
              testID="proof-sign"
              className="h-[88px] rounded-control border border-outline p-1"
            >
              <Signature svg={draft.signatureSvg} />
            </Touchable>
          ) : (
            <AddTile
              icon={PenLine}
              label="Add signature"
              onPress={props.onPressSign}
              testID="proof-sign"
            />
          )}
        </Field>
        <TextField
          label="Recipient’s name"
          value={draft.recipientName}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={(recipientName) => onChange({ recipientName })}
          testID="proof-recipient"
        />
        <TextField
          multiline
          label="Comment"
          placeholder="Where you left it, or any remark"
          value={draft.comment}
          maxLength={MAX_COMMENT_LENGTH}
          onChangeText={(comment) => onChange({ comment })}
          testID="proof-comment"
        />
      </ScreenScroll>
      <ActionBar>
        {props.distance && (
          <Banner
            tone="late"
            title={`You are ${props.distance}`}
            message="Check the address. The record will show the distance."
            testID="proof-far"
          />
        )}
        {problem && <Banner {...problem} testID="proof-problem" />}
        <View className="flex-row gap-2">
          <Button
            variant="danger"
            label="Fail"
            onPress={props.onPressFail}
            className="basis-28"
            testID="proof-fail"
          />
          <Button
            label="Save"
            onPress={props.onPressSave}
            className="flex-1"
            testID="proof-save"
          />
        </View>
      </ActionBar>
    </Screen>
  );
}

function Photos({
  routeId,
  draft: { photoUris },
  cameraRefused,
  onPressAddPhoto,
  onPressRemovePhoto,
}: ProofCaptureScreenProps): ReactElement {
  return (
    <Field label={`Photos, ${photoUris.length} of ${MAX_PROOF_PHOTOS}`}>
      <View className="flex-row gap-2">
        {photoUris.map((name, index) => (
          <View key={name} className="h-[88px] flex-1">
            <ProofPhoto
              routeId={routeId}
              name={name}
              label={`Photo ${index + 1}`}
            />
            <View className="absolute right-0 top-0">
              <View className="absolute inset-2 rounded-full bg-surface" />
              <IconButton
                icon={X}
                label={`Remove photo ${index + 1}`}
                onPress={() => onPressRemovePhoto(name)}
              />
            </View>
          </View>
        ))}
        {photoUris.length < MAX_PROOF_PHOTOS && !cameraRefused && (
          <View className="flex-1">
            <AddTile
              icon={Camera}
              label="Add photo"
              onPress={onPressAddPhoto}
              testID="proof-add-photo"
            />
          </View>
        )}
      </View>
    </Field>
  );
}

interface AddTileProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  testID: string;
}

function AddTile({ icon, label, onPress, testID }: AddTileProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      testID={testID}
      className="min-h-[88px] items-center justify-center gap-1 rounded-control border-[1.5px] border-dashed border-field p-2"
    >
      <Icon glyph={icon} size={24} />
      <Text variant="strong" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
