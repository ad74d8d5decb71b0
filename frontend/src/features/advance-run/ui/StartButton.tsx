import type { Plan } from '@route-optimizer/core/model';
import { dateToMoveTo } from '@route-optimizer/core/running';
import type { IsoDate } from '@route-optimizer/core/time';
import { formatDay } from '@route-optimizer/core/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { attempt } from '@/shared/ui/prompts';
import { recordAction } from '../model/runActions';

interface StartButtonProps {
  plan: Plan;
  className?: string;
  testID: string;
}

/** Starts an optimized route, and first offers to move one of another day. */
export function StartButton({
  plan,
  ...button
}: StartButtonProps): ReactElement {
  const [offered, setOffered] = useState<IsoDate | null>(null);
  const day = formatDay(plan.route.date);

  function start(date?: IsoDate): void {
    setOffered(null);
    void attempt(
      () => recordAction(plan, { kind: 'start', date }),
      'Could not start the route'
    );
  }

  function press(): void {
    const date = dateToMoveTo(plan, new Date().toISOString());
    if (date) setOffered(date);
    else start();
  }

  return (
    <>
      <Button label="Start route" onPress={press} {...button} />
      {offered && (
        <Dialog
          title="Move it to today?"
          message={`This route is planned for ${day}. Moved to today, it keeps its order, and its time windows count for today.`}
          onDismiss={() => setOffered(null)}
          testID="start-offer"
        >
          <Button
            label="Move to today and start"
            onPress={() => start(offered)}
            testID="start-today"
          />
          <Button
            variant="outline"
            label={`Keep ${day} and start`}
            onPress={() => start()}
            testID="start-keep-date"
          />
        </Dialog>
      )}
    </>
  );
}
