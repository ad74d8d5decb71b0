import { type Plan, statusOf } from '@route-optimizer/core/model';
import {
  stopsWithPlainWindows,
  treatWindowsAsOpeningHours,
} from '@route-optimizer/core/planning';
import { askAboutOpeningHours } from '@route-optimizer/core/wording';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { changePlan } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { attempt } from '@/shared/ui/prompts';
import { isSameBasis } from '../model/basis';
import {
  IDLE,
  useOptimizerState,
  type OptimizerState,
  type PlanRequest,
} from '../model/optimizerState';
import { describeSetback } from '../model/setbackNotice';
import type { Optimizer } from '../model/useOptimizer';
import { OptimizeProgress } from './OptimizeProgress';
import { ShareOffer } from './ShareOffer';

interface OptimizeStatusProps {
  plan: Plan;
  optimizer: Optimizer;
  /** The one kind of request whose failure belongs on this screen. */
  only?: PlanRequest['kind'];
  /** The screen's own buttons, which give way to the progress bar. */
  children?: ReactNode;
}

/** A list of road problems must leave room for the stops that it names. */
const MAX_HEIGHT_SHARE = 0.35;

/** For an action bar: the step, its progress and Cancel while a route is planned, and the way out when that fails. */
export function OptimizeStatus(props: OptimizeStatusProps): ReactElement {
  const state = useOptimizerState(props.plan.route.id);
  const isForeign =
    props.only && state.kind === 'failed' && state.request.kind !== props.only;
  return <OptimizeStatusView {...props} state={isForeign ? IDLE : state} />;
}

export function OptimizeStatusView({
  plan,
  state,
  optimizer: { run },
  children,
}: OptimizeStatusProps & { state: OptimizerState }): ReactElement {
  const { units } = useSettings();
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const routeId = plan.route.id;
  if (state.kind === 'working')
    return <OptimizeProgress routeId={routeId} onCancel={state.cancel} />;
  // A refusal is about the route as it was, and goes when the route changes.
  if (state.kind === 'idle' || !isSameBasis(state.basis, plan))
    return <>{children}</>;

  const { remedy, ...words } = describeSetback(state.setback, plan, units);
  function applyRemedy(): void {
    if (remedy?.kind === 'fix')
      navigation.navigate('StopEditor', { routeId, stopId: remedy.stopId });
    else if (state.kind === 'failed')
      run(
        remedy?.kind === 'split'
          ? { kind: 'split', edit: state.request.edit }
          : state.request
      );
  }
  // Racing to windows that closed days ago can double a route's length.
  const offersOpeningHours =
    state.setback.kind === 'too-long' &&
    !state.setback.atLeast &&
    statusOf(plan) === 'draft' &&
    stopsWithPlainWindows(plan).length > 0;
  async function repeatDaily(): Promise<void> {
    await changePlan(routeId, treatWindowsAsOpeningHours);
    run();
  }
  return (
    <>
      <ScrollView
        style={{ maxHeight: height * MAX_HEIGHT_SHARE, flexGrow: 0 }}
        contentContainerClassName="gap-2"
      >
        {state.setback.kind === 'no-room' &&
          state.request.kind === 'optimize' &&
          !plan.record &&
          !plan.route.fleetId && <ShareOffer plan={plan} />}
        {offersOpeningHours && (
          <Banner
            tone="info"
            title="Opening hours may shorten it"
            message={askAboutOpeningHours(plan)}
            action={{
              label: 'Repeat daily',
              onPress: () => void attempt(repeatDaily),
              testID: 'optimize-opening-hours',
            }}
          />
        )}
        <Banner
          {...words}
          action={
            remedy && {
              label: remedy.label,
              onPress: applyRemedy,
              testID: `optimize-${remedy.kind}`,
            }
          }
          testID="optimize-failure"
        />
      </ScrollView>
      {children}
    </>
  );
}
