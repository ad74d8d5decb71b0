import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readPlansAhead } from '@/entities/route';
import { shadows, useScheme } from '@/shared/config';
import { whenCalm } from '@/shared/lib/turns';
import type { TabParams } from '@/shared/navigation';
import { Icon, type Glyph } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { loadPages } from './pages';

const GLYPHS: Record<keyof TabParams, Glyph> = {
  Routes: Route,
  History: ChartColumn,
  Settings,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const scheme = useScheme();
  // What the first taps would otherwise wait for.
  const prepare = useEffectEvent(async () => {
    await readPlansAhead();
    await loadPages();
    await whenCalm();
    navigation.preload('Settings');
  });
  useEffect(() => void prepare(), []);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center px-[30px]"
      style={{ paddingBottom: 12 + insets.bottom }}
    >
      <View className="w-full max-w-sm rounded-full" style={shadows.tabBar}>
        <View className="overflow-hidden rounded-full border border-frost-edge">
          <BlurView
            intensity={70}
            tint={scheme}
            style={StyleSheet.absoluteFill}
          />
          <View role="tablist" className="flex-row bg-frost px-2">
            {state.routes.map(({ key, name }, index) => {
              const selected = index === state.index;
              return (
                <Touchable
                  key={key}
                  role="tab"
                  aria-selected={selected}
                  testID={`tab-${name.toLowerCase()}`}
                  onPress={() => navigation.navigate(name)}
                  className="min-h-[62px] flex-1 items-center justify-center gap-[3px]"
                >
                  <Icon
                    glyph={GLYPHS[name as keyof TabParams]}
                    size={25}
                    color={selected ? 'accent' : 'secondary'}
                  />
                  <Text
                    variant={selected ? 'badge' : 'caption'}
                    color={selected ? 'action' : 'secondary'}
                    maxFontSizeMultiplier={1.4}
                    style={{ fontSize: 11, lineHeight: 14 }}
                  >
                    {name}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </View>
      </View>
    </View>
  );
}
