import type { OptimizeBlocker } from '@route-optimizer/core/model';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface EditorActionsProps {
  blocker: OptimizeBlocker | null;
  isTimed: boolean;
  onPressBlocker: () => void;
  onPressKeepOrder: () => void;
  onPressResult: () => void;
  onPressAdd: () => void;
  onPressImport: () => void;
  onPressOptimize: () => void;
}

interface StatusLineProps {
  text: string;
  isFault?: boolean;
  link: string | null;
  onPress: () => void;
  testID: string;
}

function StatusLine({
  text,
  isFault,
  link,
  ...touch
}: StatusLineProps): ReactElement {
  const ink = isFault ? 'danger' : 'secondary';
  return (
    <Touchable
      {...touch}
      className="-mt-3 min-h-touch flex-row items-center gap-2 py-1"
    >
      <Icon glyph={isFault ? CircleAlert : Info} size={16} color={ink} />
      <Text variant="label" color={ink} className="flex-1">
        {text}
      </Text>
      {link && (
        <Text variant="strong" color="link">
          {link}
        </Text>
      )}
    </Touchable>
  );
}

const FAULTS: OptimizeBlocker['reason'][] = [
  'failed',
  'ambiguous',
  'unmatched',
];

export function EditorActions({
  blocker,
  isTimed,
  onPressBlocker,
  onPressKeepOrder,
  onPressResult,
  onPressAdd,
  onPressImport,
  onPressOptimize,
}: EditorActionsProps): ReactElement {
  return (
    <View>
      {blocker ? (
        <StatusLine
          text={blocker.message}
          isFault={FAULTS.includes(blocker.reason)}
          link={blocker.stopId && 'Show'}
          onPress={onPressBlocker}
          testID="route-editor-blocker"
        />
      ) : isTimed ? (
        <StatusLine
          text="This route is planned"
          link="Show result"
          onPress={onPressResult}
          testID="route-editor-result"
        />
      ) : (
        <StatusLine
          text="Already in your order?"
          link="Keep this order"
          onPress={onPressKeepOrder}
          testID="route-editor-keep-order"
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label="Add stop"
          className="grow"
          onPress={onPressAdd}
          testID="route-editor-add"
        />
        <Button
          variant="outline"
          label="Import"
          className="grow"
          onPress={onPressImport}
          testID="route-editor-import"
        />
        <View className="grow-[4]">
          <Button
            label="Optimize"
            disabled={blocker !== null}
            onPress={onPressOptimize}
            testID="route-editor-optimize"
          />
          {/* A disabled button hears no tap, and this one should lead to its reason. */}
          {blocker && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0"
              onPress={onPressBlocker}
            />
          )}
        </View>
      </View>
    </View>
  );
}
