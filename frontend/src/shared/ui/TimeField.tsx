import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';
import {
  halfNamedIn,
  maskClock,
  onTwelveHourClock,
  readClock,
  type DayHalf,
} from './typedClock';

/** True has every time field below it show and take a 12-hour clock. */
export const Hour12Context = createContext(false);

interface TimeFieldProps extends Omit<
  TextFieldProps,
  'onChangeText' | 'onBlur'
> {
  /** `13:30` on either clock. Text that is no time is passed on as it stands. */
  value: string;
  onChangeText: (clock: string) => void;
  /** An edit has ended: the field was left, or AM or PM was tapped. */
  onBlur?: () => void;
}

/** A clock time, typed as digits. */
export function TimeField({
  value,
  onChangeText,
  onBlur,
  ...field
}: TimeFieldProps): ReactElement {
  const hour12 = use(Hour12Context);
  const [typing, setTyping] = useState<{ text: string; clock: string } | null>(
    null
  );
  const [lastHalf, setLastHalf] = useState<DayHalf>('AM');
  const { text, half } = (hour12 && onTwelveHourClock(value)) || {
    text: value,
    half: lastHalf,
  };

  // While typing, the half stays: "13" may be on its way to "130".
  function change(
    typed: string,
    newHalf = halfNamedIn(typed) ?? (typing ? lastHalf : half)
  ): void {
    const masked = maskClock(typed);
    const clock = readClock(masked, hour12 ? newHalf : halfNamedIn(typed));
    // A 24-hour field shows at once what "pm" made of the time.
    setTyping(!hour12 && halfNamedIn(typed) ? null : { text: masked, clock });
    setLastHalf(newHalf);
    onChangeText(clock);
  }

  const otherHalf = half === 'AM' ? 'PM' : 'AM';
  const [switches, setSwitches] = useState(0);
  function switchHalf(): void {
    change(text, otherHalf);
    setTyping(null);
    setSwitches(switches + 1);
  }
  // In an effect, so that the form has the new value by then.
  const endEdit = useEffectEvent(() => onBlur?.());
  useEffect(() => {
    if (switches > 0) endEdit();
  }, [switches]);

  return (
    <TextField
      placeholder={hour12 ? 'H:MM' : 'HH:MM'}
      inputMode="numeric"
      selectTextOnFocus
      value={typing?.clock === value ? typing.text : text}
      onChangeText={(typed) => change(typed)}
      onBlur={() => {
        setTyping(null);
        onBlur?.();
      }}
      accessory={
        hour12 && (
          <Touchable
            aria-label={`${field.label}: ${half}. Change to ${otherHalf}`}
            onPress={switchHalf}
            className="flex-1 items-center justify-center"
            testID={field.testID && `${field.testID}-half`}
          >
            <Text variant="strong" color="action">
              {half}
            </Text>
          </Touchable>
        )
      }
      {...field}
    />
  );
}
