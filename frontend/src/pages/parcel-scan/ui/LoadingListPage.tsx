import { numberOf, type Plan } from '@route-optimizer/core/model';
import {
  loadingList,
  type Scan,
  scanForLoading,
  stopsWithCode,
} from '@route-optimizer/core/running';
import { describeParcel, numberedName } from '@route-optimizer/core/wording';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadedQuery, markLoaded, PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { CheckRow } from '@/shared/ui/CheckRow';
import { Chip } from '@/shared/ui/Chip';
import { attempt, describeFailure } from '@/shared/ui/prompts';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { Scanner } from './Scanner';
import { ScanResult } from './ScanResult';

export function LoadingListPage({
  routeId,
}: ScreenParams['LoadingList']): ReactElement {
  return (
    <PlanGate routeId={routeId}>
      {(plan) => <LoadingList plan={plan} />}
    </PlanGate>
  );
}

function LoadingList({ plan }: { plan: Plan }): ReactElement {
  const routeId = plan.route.id;
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const { units } = useSettings();
  const {
    data: loaded = new Set<string>(),
    error,
    refetch,
  } = useQuery(loadedQuery(routeId));
  const [scan, setScan] = useState<Scan | null>(null);
  const [showsAll, setShowsAll] = useState(true);
  const stops = loadingList(plan);
  const missing = stops.filter(({ id }) => !loaded.has(id));
  const mark = (stopId: string, isLoaded: boolean): void =>
    void attempt(() => markLoaded(routeId, stopId, isLoaded));

  function load(code: string): void {
    const next = scanForLoading(plan, code, loaded);
    setScan(next);
    if (next.verdict === 'load') mark(next.stop.id, true);
  }

  const header = (
    <View className="gap-2">
      <Scanner
        opensCamera={false}
        isKnown={(code) => stopsWithCode(plan.visits, code).length > 0}
        onCode={load}
      />
      {scan && <ScanResult plan={plan} scan={scan} />}
      {error && (
        <Banner
          title="Could not read what is loaded"
          message={describeFailure(error)}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      <View
        role="radiogroup"
        aria-label="Show"
        className="flex-row flex-wrap items-center gap-x-2"
      >
        <Chip
          role="radio"
          label={`All ${stops.length}`}
          selected={showsAll}
          onPress={() => setShowsAll(true)}
        />
        <Chip
          role="radio"
          label={`${missing.length} missing`}
          selected={!showsAll}
          onPress={() => setShowsAll(false)}
          testID="loading-missing"
        />
        <Text variant="label">The last stop goes in first.</Text>
      </View>
    </View>
  );

  return (
    <Screen
      title="Loading list"
      onPressBack={navigation.goBack}
      testID="loading-list"
    >
      <FlatList
        data={showsAll ? stops : missing}
        renderItem={({ item: stop }) => (
          <CheckRow
            label={numberedName(plan, stop)}
            hint={describeParcel(stop, units)}
            checked={loaded.has(stop.id)}
            onChange={(isLoaded) => mark(stop.id, isLoaded)}
            testID={`loading-stop-${numberOf(plan, stop.id)}`}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Banner
            tone="done"
            title={
              stops.length > 0
                ? 'Everything is aboard'
                : 'There is nothing to load'
            }
          />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: 16,
          paddingBottom: 16 + bottom,
        }}
      />
    </Screen>
  );
}
