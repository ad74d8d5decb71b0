import {
  formatCount,
  lateVisits,
  type Plan,
  routeTotalsOf,
} from '@route-optimizer/core/model';
import {
  formatDistance,
  formatEta,
  formatLoad,
} from '@route-optimizer/core/wording';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
import { type Color, useColors } from '@/shared/config';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

interface FleetRouteCardProps {
  plan: Plan;
  color: Color;
  onPress: () => void;
  testID: string;
}

export function FleetRouteCard({
  plan,
  color,
  ...card
}: FleetRouteCardProps): ReactElement {
  const formats = useSettings();
  const colors = useColors();
  const { km, finishAt } = routeTotalsOf(plan);
  const late = lateVisits(plan).length;
  const facts = [
    formatCount(plan.visits.length, 'stop'),
    finishAt && formatDistance(km, formats.units),
    plan.schedule && formatLoad(plan.schedule.peakLoad, formats.units),
    finishAt
      ? `until ${formatEta(finishAt, plan.route.date, formats)}`
      : 'draft',
  ];
  return (
    <Card className="flex-row items-center gap-3" {...card}>
      <View
        className="w-1.5 self-stretch rounded-full"
        style={{ backgroundColor: colors[color] }}
      />
      <View className="flex-1">
        <Text variant="title">{plan.route.name}</Text>
        <Text variant="label">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
      {late > 0 && <Badge label={`${late} late`} tone="late" />}
      <Icon glyph={ChevronRight} size={18} color="secondary" />
    </Card>
  );
}
