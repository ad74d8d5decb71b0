import {
  formatCoordinates,
  formatEta,
  formatWindow,
  pointOf,
  stopName,
  type IsoDate,
  type Proof,
  type Stop,
} from '@route-optimizer/core/planning';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { outcomesOf, ProofPhoto, Signature } from '@/entities/proof';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface StopRecordProps {
  stop: Stop;
  proof: Proof | undefined;
  routeDate: IsoDate;
  onPressPhoto: (name: string) => void;
}

export function StopRecord({
  stop,
  proof,
  routeDate,
  onPressPhoto,
}: StopRecordProps): ReactElement {
  const position = proof && pointOf(proof);
  const facts = [
    stop.label && stop.address,
    stop.externalId,
    formatWindow(stop),
    ...stop.tags,
  ]
    .filter(Boolean)
    .join(' · ');
  const record = [
    stop.arrivedAt && `Arrived ${formatEta(stop.arrivedAt, routeDate)}`,
    proof?.recipientName && `Received by ${proof.recipientName}`,
    position && `Recorded at ${formatCoordinates(position)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const remark = stop.failReason ?? proof?.comment;
  return (
    <Card className="mt-3 gap-2" testID={`route-detail-stop-${stop.sequence}`}>
      <View className="gap-0.5">
        <View className="flex-row gap-2">
          <Text variant="title" color="secondary">
            {stop.sequence ?? '+'}
          </Text>
          <Text variant="title" className="flex-1">
            {stopName(stop)}
          </Text>
          {stop.arrivedAt && stop.completedAt && (
            <Text variant="strong" color="body">
              {formatEta(stop.completedAt, routeDate)}
            </Text>
          )}
        </View>
        {facts ? <Text variant="label">{facts}</Text> : null}
      </View>
      <View className="flex-row flex-wrap gap-1">
        {outcomesOf(stop).map((outcome) => (
          <Badge key={outcome.label} {...outcome} />
        ))}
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
                routeId={stop.routeId}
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
      {remark ? (
        <Text className="rounded-tile bg-panel px-3 py-2">{remark}</Text>
      ) : null}
      {record ? <Text variant="caption">{record}</Text> : null}
    </Card>
  );
}
