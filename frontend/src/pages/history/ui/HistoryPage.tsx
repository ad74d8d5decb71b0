import { tagsInUse } from '@route-optimizer/core/history';
import { format } from 'date-fns/format';
import { useMemo, useState, type ReactElement } from 'react';
import { useRoutes } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { ExportHistoryButton } from '@/features/export-history';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { describeFailure } from '@/shared/ui/prompts';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Skeleton } from '@/shared/ui/Skeleton';
import { historyViewOf, type HistoryChoice } from '../model/historyView';
import { EmptyHistoryScreen, HistoryScreen } from './HistoryScreen';

export function HistoryPage(): ReactElement {
  // It reads the clock as it draws, and React Compiler would keep the first day for good.
  'use no memo';
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const { data: rows, error, refetch } = useRoutes();
  const [choice, setChoice] = useState<HistoryChoice>({
    period: { kind: 'month' },
    tag: null,
  });
  const today = format(new Date(), 'yyyy-MM-dd');
  const completed = useMemo(
    () => rows?.filter(({ tally }) => tally.status === 'completed') ?? [],
    [rows]
  );
  const tags = useMemo(() => tagsInUse(completed), [completed]);
  const view = useMemo(
    () => historyViewOf(completed, choice, today, units),
    [completed, choice, today, units]
  );

  if (!rows) {
    return (
      <Screen title="History">
        <ScreenScroll inTab>
          {error ? (
            <Banner
              title="Could not read the routes"
              message={describeFailure(error)}
              action={{ label: 'Retry', onPress: () => void refetch() }}
            />
          ) : (
            <Skeleton />
          )}
        </ScreenScroll>
      </Screen>
    );
  }
  if (completed.length === 0)
    return (
      <EmptyHistoryScreen
        onPressRoutes={() => navigation.navigate('Tabs', { screen: 'Routes' })}
      />
    );
  return (
    <HistoryScreen
      completed={completed}
      view={view}
      filters={{ choice, tags, today, onChoose: setChoice }}
      units={units}
      exportButton={<ExportHistoryButton />}
      onPressRoute={(routeId) =>
        navigation.navigate('RouteDetail', { routeId })
      }
    />
  );
}
