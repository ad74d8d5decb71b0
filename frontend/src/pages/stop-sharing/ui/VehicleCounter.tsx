import type { Units, VehicleProfile } from '@route-optimizer/core/model';
import { formatLoad } from '@route-optimizer/core/wording';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

interface VehicleCounterProps {
  vehicle: VehicleProfile;
  count: number;
  canAdd: boolean;
  units: Units;
  onChange: (count: number) => void;
}

export function VehicleCounter({
  vehicle: { name, capacity },
  count,
  canAdd,
  units,
  onChange,
}: VehicleCounterProps): ReactElement {
  return (
    <Card className="flex-row items-center" testID="stop-sharing-vehicle">
      <View className="flex-1">
        <Text variant="title">{name}</Text>
        <Text variant="label">
          {formatLoad(capacity, units) || 'No limit on the load'}
        </Text>
      </View>
      <IconButton
        repeats
        icon={Minus}
        label={`One ${name} fewer`}
        disabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <Text
        variant="section"
        aria-live="polite"
        className="min-w-7 text-center"
      >
        {count}
      </Text>
      <IconButton
        repeats
        icon={Plus}
        label={`One ${name} more`}
        disabled={!canAdd}
        onPress={() => onChange(count + 1)}
      />
    </Card>
  );
}
