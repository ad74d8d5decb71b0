import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { routeFiles } from '@/shared/storage';
import { Icon } from '@/shared/ui/Icon';

interface ProofPhotoProps {
  routeId: string;
  name: string;
  label: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent. The file is found anew each time, as the app's folder can move. */
export function ProofPhoto({
  routeId,
  name,
  label,
  fit = 'cover',
}: ProofPhotoProps): ReactElement {
  const uri = useQuery({
    queryKey: ['photo', routeId, name],
    queryFn: () => routeFiles.uriOf(routeId, name),
    gcTime: 0,
  });
  return (
    <View className="flex-1 items-center justify-center overflow-hidden rounded-control bg-neutral">
      {uri.isError && <Icon glyph={ImageOff} color="secondary" />}
      {uri.data && (
        // No disk cache: a copy there would outlive the route.
        <Image
          source={{ uri: uri.data }}
          accessibilityLabel={label}
          contentFit={fit}
          cachePolicy="none"
          testID="proof-photo"
          style={{ width: '100%', height: '100%' }}
        />
      )}
    </View>
  );
}
