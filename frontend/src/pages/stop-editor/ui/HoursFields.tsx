import { MAX_WINDOWS, validateWindow } from '@route-optimizer/core/model';
import type { IsoDate } from '@route-optimizer/core/time';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { DateField } from '@/shared/ui/DateField';
import { LinkButton } from '@/shared/ui/LinkButton';
import {
  BLANK_WINDOW,
  hasTimes,
  type HoursForm,
  type WindowForm,
  windowOfForm,
} from '../model/hoursForm';
import { WindowFields } from './WindowFields';

const DAYS = [
  { value: 'route', label: 'Route’s date' },
  { value: 'date', label: 'Another date' },
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Some weekdays' },
] as const;

interface HoursFieldsProps {
  hours: HoursForm;
  error?: string;
  routeDate: IsoDate;
  onChange: (hours: HoursForm) => void;
}

function isSound(window: WindowForm): boolean {
  return Object.keys(validateWindow(windowOfForm(window))).length === 0;
}

/** One plain window, and the rest once a time has been typed. */
export function HoursFields({
  hours,
  error,
  routeDate,
  onChange,
}: HoursFieldsProps): ReactElement {
  const { appliesOn, windows } = hours;
  const date = hours.date ?? routeDate;
  const areSeveral = windows.length > 1;

  function replace(index: number, ...others: WindowForm[]): void {
    onChange({
      ...hours,
      windows: [
        ...windows.slice(0, index),
        ...others,
        ...windows.slice(index + 1),
      ],
    });
  }

  return (
    <View className="gap-2">
      {windows.map((window, index) => (
        <WindowFields
          key={index}
          name={areSeveral ? `Window ${index + 1}` : 'Window'}
          window={window}
          hasWeekdays={appliesOn === 'weekdays'}
          showsErrors={error !== undefined}
          onChange={(changes) => replace(index, { ...window, ...changes })}
          onPressRemove={areSeveral ? () => replace(index) : undefined}
          testID={`stop-editor-window${index > 0 ? index + 1 : ''}`}
        />
      ))}
      {(windows.some(hasTimes) || appliesOn !== 'route') && (
        <>
          {windows.length < MAX_WINDOWS && (
            <LinkButton
              icon={Plus}
              label="Add another window"
              onPress={() => replace(windows.length, BLANK_WINDOW)}
              testID="stop-editor-add-window"
            />
          )}
          <ChoiceField
            label={areSeveral ? 'Windows apply on' : 'Window applies on'}
            hint="Times are local to the stop."
            error={windows.every(isSound) ? error : undefined}
            choices={DAYS}
            value={appliesOn}
            onChange={(choice) =>
              onChange({ ...hours, date, appliesOn: choice })
            }
            testID="stop-editor-window-day"
          />
          {appliesOn === 'date' && (
            <DateField
              label="Window date"
              value={date}
              onChange={(chosen) => onChange({ ...hours, date: chosen })}
              testID="stop-editor-window-date"
            />
          )}
        </>
      )}
    </View>
  );
}
