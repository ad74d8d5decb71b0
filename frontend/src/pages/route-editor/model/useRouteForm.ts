import { useFocusEffect } from '@react-navigation/native';
import { formatCoordinates } from '@route-optimizer/core/geo';
import {
  type EditContext,
  editRoute,
  type FieldErrors,
  type Place,
  type Plan,
  type RouteFields,
  setEnd,
  setStart,
  type Suggestion,
  validateRoute,
} from '@route-optimizer/core/model';
import { useCallback, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { changePlan, editContext } from '@/entities/route';
import { defaultRouteName } from '@/shared/lib/defaultRouteName';
import { freshPosition } from '@/shared/position';
import { attempt } from '@/shared/ui/prompts';
import { useLastStart } from './useLastStart';

export type PlaceName = 'start' | 'end';
type TextName = 'name' | 'departTime' | PlaceName;
type Texts = Record<TextName, string>;
type Edit = (plan: Plan, context: EditContext) => Plan;

export interface RouteForm {
  /** The plan as it will be once what is typed has been saved. */
  edited: Plan;
  texts: Texts;
  choices: RouteFields;
  errors: FieldErrors<TextName>;
  lastStart: Suggestion | null;
  location: 'idle' | 'asking' | 'unknown';
  type: (name: TextName, text: string) => void;
  /** Saves what is typed. False when that failed, or a field is at fault. */
  save: () => Promise<boolean>;
  change: (fields: Partial<RouteFields>) => void;
  pick: (name: PlaceName, place: Place) => void;
  locate: () => void;
}

const LOCATION_WAIT_MS = 15_000;
const SET_PLACE = { start: setStart, end: setEnd };

function faultsOf(typed: Partial<Texts>, { route }: Plan): RouteForm['errors'] {
  return validateRoute({ ...route, ...typed });
}

/** A field at fault keeps its saved value. */
function withTyped(
  plan: Plan,
  typed: Partial<Texts>,
  context: EditContext
): Plan {
  const faults = faultsOf(typed, plan);
  let next = editRoute(
    plan,
    {
      name: faults.name ? undefined : typed.name?.trim(),
      departTime: faults.departTime ? undefined : typed.departTime,
    },
    context
  );
  for (const name of ['start', 'end'] as const) {
    const address = typed[name]?.trim();
    if (address !== undefined)
      next = SET_PLACE[name](next, { address }, context);
  }
  return next;
}

/** A name that the user has not chosen follows the date. */
function withFields(
  plan: Plan,
  fields: Partial<RouteFields>,
  context: EditContext
): Plan {
  const { name, date } = plan.route;
  const renamed = name === defaultRouteName(date) && {
    name: defaultRouteName(fields.date ?? date),
  };
  return editRoute(plan, { ...renamed, ...fields }, context);
}

/** Holds text while it is typed, and saves it when the field, the screen or the app is left. */
export function useRouteForm(plan: Plan): RouteForm {
  const routeId = plan.route.id;
  const [typed, setTyped] = useState<Partial<Texts>>({});
  const newest = useRef(typed);
  const [chosen, setChosen] = useState<Partial<RouteFields>>({});
  const [errors, setErrors] = useState<RouteForm['errors']>({});
  const [location, setLocation] = useState<RouteForm['location']>('idle');

  const hold = useCallback((texts: Partial<Texts>) => {
    newest.current = texts;
    setTyped(texts);
  }, []);

  const save = useCallback(
    async (edit?: Edit): Promise<boolean> => {
      const sent = newest.current;
      if (!edit && Object.keys(sent).length === 0) return true;
      let faults: RouteForm['errors'] = {};
      const saved = await attempt(() =>
        changePlan(routeId, (current, context) => {
          faults = faultsOf(sent, current);
          const next = withTyped(current, sent, context);
          return edit ? edit(next, context) : next;
        })
      );
      if (!saved) return false;
      const unsaved = Object.entries(newest.current).filter(
        ([name, text]) => name in faults || text !== sent[name as TextName]
      );
      hold(Object.fromEntries(unsaved));
      setErrors(faults);
      return Object.keys(faults).length === 0;
    },
    [hold, routeId]
  );

  useFocusEffect(
    useCallback(() => {
      const watch = AppState.addEventListener('change', () => void save());
      return () => {
        watch.remove();
        void save();
      };
    }, [save])
  );

  function type(name: TextName, text: string): void {
    hold({ ...newest.current, [name]: text });
    setErrors({ ...errors, [name]: undefined });
    if (name === 'start') setLocation('idle');
  }

  // A choice shows while it is being saved, and goes back if that fails.
  async function change(fields: Partial<RouteFields>): Promise<void> {
    const shown = { ...chosen, ...fields };
    setChosen(shown);
    await save((current, context) => withFields(current, fields, context));
    setChosen((latest) => (latest === shown ? {} : latest));
  }

  function pick(name: PlaceName, place: Place): void {
    hold({ ...newest.current, [name]: place.address });
    void save((current, context) => SET_PLACE[name](current, place, context));
  }

  async function locate(): Promise<void> {
    setLocation('asking');
    const before = newest.current.start ?? plan.start.address;
    const point = await freshPosition(LOCATION_WAIT_MS);
    setLocation(point ? 'idle' : 'unknown');
    if (!point) return;
    // An address typed while the device was looking is the later wish.
    await save((current, context) =>
      current.start.address === before.trim()
        ? setStart(current, { address: formatCoordinates(point) }, context)
        : current
    );
  }

  return {
    edited: useMemo(() => withTyped(plan, typed, editContext()), [plan, typed]),
    texts: {
      name: plan.route.name,
      departTime: plan.route.departTime,
      start: plan.start.address,
      end: plan.end?.address ?? '',
      ...typed,
    },
    choices: { ...plan.route, ...chosen },
    errors,
    lastStart: useLastStart(plan),
    location,
    type,
    save: () => save(),
    change: (fields) => void change(fields),
    pick,
    locate: () => void locate(),
  };
}
