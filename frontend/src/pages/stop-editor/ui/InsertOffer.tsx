import { stopsNeedingAttention } from '@route-optimizer/core/addressing';
import {
  optimizeBlocker,
  type Plan,
  type Stop,
  stopName,
} from '@route-optimizer/core/model';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { LookupBanner, useGeocodePending } from '@/features/geocode-stops';
import { OptimizeStatus, useOptimizer } from '@/features/optimize-route';
import { useAppNavigation } from '@/shared/navigation';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';

/** Follows a stop's addition to a route that was optimized. */
export function InsertOffer({
  plan,
  stop,
}: {
  plan: Plan;
  stop: Stop;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id: stopId, routeId, location } = stop;
  const lookup = useGeocodePending(plan);
  const optimizer = useOptimizer(routeId, () =>
    navigation.popTo('OptimizedRoute', { routeId })
  );
  const needsReview = stopsNeedingAttention(plan).includes(stop);
  const blocker = optimizeBlocker(plan);
  const isHalfPair = blocker?.reason === 'unmatched';
  return (
    <Screen title="Stop added" onPressBack={navigation.goBack}>
      <ScreenScroll>
        <Notice
          kind="empty"
          icon={RouteIcon}
          title={stopName(stop)}
          message={
            needsReview
              ? 'Check this address first. It can then be fitted in without moving the other stops.'
              : isHalfPair
                ? `${blocker.message}. Complete the pair, then optimize the route.`
                : 'Fit it in at its best place, and the other stops keep their order. Or optimize the whole route later.'
          }
        />
        <LookupBanner lookup={lookup} testID="stop-editor-lookup" />
      </ScreenScroll>
      <ActionBar>
        <OptimizeStatus plan={plan} optimizer={optimizer}>
          {needsReview ? (
            <Button
              label="Check the address"
              onPress={() =>
                navigation.navigate('AddressReview', { routeId, stopId })
              }
              testID="stop-editor-review"
            />
          ) : (
            !isHalfPair && (
              <Button
                label="Insert at its best place"
                disabled={location.status !== 'ok'}
                onPress={() =>
                  optimizer.run({ kind: 'insert', stopIds: [stopId] })
                }
                testID="stop-editor-insert"
              />
            )
          )}
          <Button
            variant="outline"
            label={isHalfPair ? 'Back to the route' : 'Not now'}
            onPress={navigation.goBack}
            testID="stop-editor-insert-later"
          />
        </OptimizeStatus>
      </ActionBar>
    </Screen>
  );
}
