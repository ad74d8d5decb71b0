import type { AttemptRow, StopRow } from '@route-optimizer/core/wording';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ProofPhoto, Signature } from '@/entities/proof';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface StopRecordProps {
  row: StopRow;
  attempts: AttemptRow[];
  action?: ReactNode;
  onPressPhoto: (name: string) => void;
}

export function StopRecord({
  row,
  attempts,
  action,
  onPressPhoto,
}: StopRecordProps): ReactElement {
  return (
    <Card className="mt-3 gap-2" testID={`route-detail-stop-${row.number}`}>
      <View className="gap-0.5">
        <View className="flex-row gap-2">
          <Text variant="title" color="secondary">
            {row.number}
          </Text>
          <Text variant="title" className="flex-1">
            {row.name}
          </Text>
        </View>
        <Text variant="label">
          {[row.detail, row.stop.phone].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {attempts.map((attempt, index) => (
        <View
          key={index}
          className={`gap-2 ${index > 0 ? 'border-t border-hairline pt-2' : ''}`}
        >
          <AttemptRecord
            attempt={attempt}
            routeId={row.stop.routeId}
            onPressPhoto={onPressPhoto}
          />
        </View>
      ))}
      {action}
    </Card>
  );
}

function AttemptRecord({
  attempt: { time, badges, proof, remarks, facts },
  routeId,
  onPressPhoto,
}: Pick<StopRecordProps, 'onPressPhoto'> & {
  attempt: AttemptRow;
  routeId: string;
}): ReactElement {
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1">
          {badges.map(({ label, tone }) => (
            <Badge key={label} label={label} tone={tone} />
          ))}
        </View>
        <Text variant="strong" color="body">
          {time}
        </Text>
      </View>
      {proof && (proof.photoUris.length > 0 || proof.signatureSvg !== null) && (
        <View className="flex-row flex-wrap gap-2">
          {proof.photoUris.map((name, index) => (
            <Touchable
              key={name}
              aria-label={`Enlarge photo ${index + 1}`}
              onPress={() => onPressPhoto(name)}
              className="size-[88px]"
            >
              <ProofPhoto
                routeId={routeId}
                name={name}
                label={`Photo ${index + 1}`}
              />
            </Touchable>
          ))}
          {proof.signatureSvg && (
            <View className="h-[88px] w-[136px] rounded-control border border-hairline p-1">
              <Signature svg={proof.signatureSvg} />
            </View>
          )}
        </View>
      )}
      {remarks.length > 0 && (
        <Text className="rounded-tile bg-panel px-3 py-2">
          {remarks.join('\n')}
        </Text>
      )}
      {facts.length > 0 && <Text variant="caption">{facts.join(' · ')}</Text>}
    </>
  );
}
