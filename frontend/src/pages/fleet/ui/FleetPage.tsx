import {
  formatCount,
  MAX_VISITS,
  type Plan,
  pointOf,
  routeTotalsOf,
  statusOf,
  stopMatcher,
  sumOf,
  wholeName,
} from '@route-optimizer/core/model';
import { formatDistance, itineraryOf } from '@route-optimizer/core/wording';
import Merge from 'lucide-react-native/icons/merge';
import Search from 'lucide-react-native/icons/search';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlanGate, useFleet } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useVehicle } from '@/entities/vehicle';
import { useRouteLines } from '@/features/optimize-route';
import { routeColor } from '@/shared/config';
import {
  ROUTE_SCREENS,
  showOverTabs,
  useAppNavigation,
  type ScreenParams,
} from '@/shared/navigation';
import { FindStopDialog } from '@/shared/ui/FindStopDialog';
import { IconButton } from '@/shared/ui/IconButton';
import { LinkButton } from '@/shared/ui/LinkButton';
import { Text } from '@/shared/ui/Text';
import { MapSheet, planPins } from '@/widgets/route-map';
import { askToMerge } from '../model/askToMerge';
import { FleetRouteCard } from './FleetRouteCard';
import { StopMover } from './StopMover';

export function FleetPage({
  routeId,
  stopId,
}: ScreenParams['Fleet']): ReactElement {
  return (
    <PlanGate routeId={routeId}>
      {(plan) => <Fleet member={plan} firstStopId={stopId} />}
    </PlanGate>
  );
}

/** Fetches one route's lines for the map, and so keeps them for driving offline. */
function LineLoader({
  plan,
  onLines,
}: {
  plan: Plan;
  onLines: (lines: string[]) => void;
}): null {
  const { lines } = useRouteLines(
    plan,
    useVehicle(plan.route.vehicleProfileId)
  );
  const report = useEffectEvent(onLines);
  useEffect(() => report(lines), [lines]);
  return null;
}

function Fleet({
  member,
  firstStopId,
}: {
  member: Plan;
  firstStopId?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const formats = useSettings();
  const { bottom } = useSafeAreaInsets();
  const plans = useFleet(member.route);
  const [lines, setLines] = useState<Record<string, string[]>>({});
  const [selectedId, setSelectedId] = useState(firstStopId);
  const [focusId, setFocusId] = useState<string>();
  const [isFinding, setIsFinding] = useState(false);
  const rows = useMemo(
    () =>
      plans.flatMap((plan) =>
        itineraryOf(plan, formats).stops.map((row) => ({
          id: row.id,
          stop: row.stop,
          title: row.name,
          detail: `${plan.route.name}, stop ${row.number} at ${row.time.text} · ${row.detail}`,
        }))
      ),
    [plans, formats]
  );
  const routes = useMemo(
    () =>
      plans.map((plan, index) => ({
        color: routeColor(index),
        pins: planPins(plan),
        lines: lines[plan.route.id] ?? [],
      })),
    [plans, lines]
  );
  const selected = rows.find(({ id }) => id === selectedId);
  const km = sumOf(plans, (plan) => routeTotalsOf(plan).km);
  const canMerge =
    plans.length > 0 &&
    rows.length <= MAX_VISITS &&
    plans.every(({ record }) => !record);

  return (
    <MapSheet
      map={{
        routes,
        selectedId,
        focus: rows.flatMap(
          ({ id, stop }) => (id === focusId && pointOf(stop)) || []
        ),
        onPressPin: (id) => setSelectedId(id === selectedId ? undefined : id),
      }}
      onRecenter={() => setFocusId(undefined)}
      onPressBack={navigation.goBack}
      actions={
        <IconButton
          floating
          icon={Search}
          label="Search the stops"
          onPress={() => setIsFinding(true)}
          testID="fleet-find"
        />
      }
      header={
        <>
          <Text variant="section" role="heading" numberOfLines={1}>
            {wholeName(member.route)}
          </Text>
          <Text variant="label" numberOfLines={1} testID="fleet-totals">
            {formatCount(plans.length, 'route')} ·{' '}
            {formatCount(rows.length, 'stop')} ·{' '}
            {formatDistance(km, formats.units)}
          </Text>
        </>
      }
      footer={
        selected && (
          <StopMover
            key={selected.id}
            stop={selected.stop}
            detail={selected.detail}
            plans={plans}
          />
        )
      }
      testID="fleet"
    >
      <ScrollView
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: 16,
          paddingBottom: 16 + bottom,
        }}
      >
        {plans.map((plan, index) => (
          <FleetRouteCard
            key={plan.route.id}
            plan={plan}
            color={routeColor(index)}
            onPress={() =>
              navigation.navigate(ROUTE_SCREENS[statusOf(plan)], {
                routeId: plan.route.id,
              })
            }
            testID="fleet-route"
          />
        ))}
        <Text variant="caption">
          To move a stop to another vehicle, tap its pin or search for it.
        </Text>
        {canMerge && (
          <LinkButton
            icon={Merge}
            label="Make one list again"
            onPress={() =>
              void askToMerge(plans, (routeId) =>
                navigation.dispatch(showOverTabs('RouteEditor', { routeId }))
              )
            }
            testID="fleet-merge"
          />
        )}
      </ScrollView>
      {plans.map((plan) => (
        <LineLoader
          key={plan.route.id}
          plan={plan}
          onLines={(own) =>
            setLines((all) => ({ ...all, [plan.route.id]: own }))
          }
        />
      ))}
      {isFinding && (
        <FindStopDialog
          find={(query) => {
            const matches = stopMatcher(query);
            return rows.filter(({ stop }) => matches(stop));
          }}
          onPick={(id) => {
            setSelectedId(id);
            setFocusId(id);
          }}
          onClose={() => setIsFinding(false)}
        />
      )}
    </MapSheet>
  );
}
