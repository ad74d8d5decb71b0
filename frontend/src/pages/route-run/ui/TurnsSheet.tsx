import type { TurnStep } from '@route-optimizer/core/travel';
import { describeTurn } from '@route-optimizer/core/wording';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import Ship from 'lucide-react-native/icons/ship';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
import { Icon, type Glyph } from '@/shared/ui/Icon';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

const GLYPHS: Record<TurnStep['turn'], Glyph> = {
  depart: ArrowUp,
  straight: ArrowUp,
  'slight-left': ArrowUpLeft,
  'slight-right': ArrowUpRight,
  left: CornerUpLeft,
  right: CornerUpRight,
  'sharp-left': CornerUpLeft,
  'sharp-right': CornerUpRight,
  'u-turn': Undo2,
  roundabout: RefreshCcw,
  ferry: Ship,
  walk: Footprints,
  arrive: MapPin,
};

interface TurnsSheetProps {
  place: string;
  steps: TurnStep[] | undefined;
  onClose: () => void;
}

export function TurnsSheet({
  place,
  steps,
  onClose,
}: TurnsSheetProps): ReactElement {
  const { units } = useSettings();
  return (
    <Sheet
      title="The planned road"
      subtitle={`To ${place}`}
      onClose={onClose}
      testID="route-run-turn-list"
    >
      {!steps && (
        <Text>
          This leg is not on the device yet. Its turns will show here once the
          server can be reached.
        </Text>
      )}
      {steps?.length === 0 && (
        <Text>
          There are no turns for this leg. Follow the line on the map.
        </Text>
      )}
      {steps?.map((step, index) => {
        const { text, distance } = describeTurn(step, units);
        return (
          <View key={index} className="min-h-touch flex-row items-center gap-3">
            <Icon glyph={GLYPHS[step.turn]} size={22} />
            <Text variant="title" className="flex-1">
              {text}
            </Text>
            <Text variant="label">{distance}</Text>
          </View>
        );
      })}
    </Sheet>
  );
}
