import type { TalliedRoute } from '@route-optimizer/core/history';
import {
  formatCount,
  type RouteStatus,
  type Units,
} from '@route-optimizer/core/model';
import { formatDay, formatDistance } from '@route-optimizer/core/wording';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import RouteIcon from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { SwipeToDelete } from '@/features/delete-route';
import { useColors, type Color } from '@/shared/config';
import { Badge } from '@/shared/ui/Badge';
import { Icon, type Glyph } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Progress } from '@/shared/ui/Progress';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

export interface RouteActions {
  onPressRoute: (listed: TalliedRoute) => void;
  onPressDelete: (listed: TalliedRoute) => void;
}

interface RouteCardProps extends TalliedRoute, RouteActions {
  units: Units;
}

const TILES: Record<RouteStatus, { glyph: Glyph; fill: Color; ink: Color }> = {
  draft: { glyph: Pencil, fill: 'neutral', ink: 'secondary' },
  optimized: { glyph: RouteIcon, fill: 'accent-tint', ink: 'action' },
  active: { glyph: Navigation, fill: 'action', ink: 'surface' },
  completed: { glyph: Check, fill: 'done-tint', ink: 'done' },
};
const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

function Outcome({ tally }: Pick<TalliedRoute, 'tally'>): ReactElement | null {
  if (tally.status === 'draft') return null;
  if (tally.status === 'active')
    return (
      <View className="mt-1 flex-row items-center gap-2">
        <View className="flex-1">
          <Progress
            share={tally.done / (tally.visits || 1)}
            label="Stops done"
          />
        </View>
        <Text variant="strong">{`${tally.done}/${tally.visits}`}</Text>
      </View>
    );
  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      {tally.status === 'optimized' ? (
        <Badge label="Optimized" tone="done" />
      ) : (
        <Badge label={`${tally.delivered} delivered`} tone="done" />
      )}
      {tally.failed > 0 && (
        <Badge label={`${tally.failed} failed`} tone="danger" />
      )}
      {tally.skipped > 0 && <Badge label={`${tally.skipped} skipped`} />}
    </View>
  );
}

export const RouteCard = memo(function RouteCard({
  route,
  tally,
  units,
  onPressRoute,
  onPressDelete,
}: RouteCardProps): ReactElement {
  const colors = useColors();
  const { glyph, fill, ink } = TILES[tally.status];
  const facts = [
    formatDay(route.date),
    formatCount(tally.visits, 'stop'),
    tally.status !== 'draft' && formatDistance(tally.km, units),
  ];
  return (
    <View className="pb-2">
      <SwipeToDelete
        onPressDelete={() => onPressDelete({ route, tally })}
        testID={`routes-list-delete-${route.id}`}
      >
        {(isSwiped) => (
          <View
            className={`flex-row items-center rounded-card border bg-surface ${tally.status === 'active' ? 'border-accent' : 'border-hairline'}`}
          >
            <Touchable
              className="flex-1 flex-row items-center gap-3 p-3"
              disabled={isSwiped}
              accessibilityActions={DELETE_ACTION}
              onAccessibilityAction={() => onPressDelete({ route, tally })}
              onPress={() => onPressRoute({ route, tally })}
              testID={`routes-list-route-${route.id}`}
            >
              <View
                className="size-12 items-center justify-center rounded-control"
                style={{ backgroundColor: colors[fill] }}
              >
                <Icon glyph={glyph} size={22} color={ink} />
              </View>
              <View className="flex-1 gap-0.5">
                <Text variant="title" numberOfLines={2}>
                  {route.name}
                </Text>
                <Text variant="label">{facts.filter(Boolean).join(' · ')}</Text>
                <Outcome tally={tally} />
              </View>
            </Touchable>
            {/* A browser has no custom actions for a screen reader, and a mouse does not think to swipe. */}
            {Platform.OS === 'web' && (
              <View className="-ml-3">
                <IconButton
                  icon={Trash}
                  color="field"
                  label={`Delete ${route.name}`}
                  onPress={() => !isSwiped && onPressDelete({ route, tally })}
                  testID={`routes-list-trash-${route.id}`}
                />
              </View>
            )}
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
});
