import { formatCoordinates } from '@route-optimizer/core/geo';
import type { Proof } from '@route-optimizer/core/model';
import type { IsoDate } from '@route-optimizer/core/time';
import {
  formatEta,
  type Formats,
  type StopRow,
} from '@route-optimizer/core/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProofPhoto, Signature } from '@/entities/proof';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface StopRecordProps {
  row: StopRow;
  proof: Proof | undefined;
  day: IsoDate;
  formats: Formats;
  onPressPhoto: (name: string) => void;
}

export function StopRecord({
  row,
  proof,
  day,
  formats,
  onPressPhoto,
}: StopRecordProps): ReactElement {
  const position = proof?.position;
  const record = [
    row.arrivedAt && `Arrived ${formatEta(row.arrivedAt, day, formats)}`,
    proof?.recipientName && `Received by ${proof.recipientName}`,
    position && `Recorded at ${formatCoordinates(position)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const remark = row.failReason ?? proof?.comment;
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
          {row.arrivedAt && (
            <Text variant="strong" color="body">
              {row.time.text}
            </Text>
          )}
        </View>
        <Text variant="label">{row.detail}</Text>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {row.badges
          .filter(({ topic }) => topic !== 'request')
          .map(({ label, tone }) => (
            <Badge key={label} label={label} tone={tone} />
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
                routeId={row.stop.routeId}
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
