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
  onPressBlocker: () => void;
  onPressAdd: () => void;
  onPressImport: () => void;
  onPressOptimize: () => void;
}

export function EditorActions({
  blocker,
  onPressBlocker,
  onPressAdd,
  onPressImport,
  onPressOptimize,
}: EditorActionsProps): ReactElement {
  const isFault =
    blocker?.reason === 'failed' || blocker?.reason === 'ambiguous';
  const ink = isFault ? 'danger' : 'secondary';
  return (
    <View>
      {blocker && (
        <Touchable
          className="-mt-3 min-h-touch flex-row items-center gap-2"
          onPress={onPressBlocker}
          testID="route-editor-blocker"
        >
          <Icon glyph={isFault ? CircleAlert : Info} size={16} color={ink} />
          <Text variant="label" color={ink} className="flex-1">
            {blocker.message}
          </Text>
          {blocker.stopId && (
            <Text variant="strong" color="link">
              Show
            </Text>
          )}
        </Touchable>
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
