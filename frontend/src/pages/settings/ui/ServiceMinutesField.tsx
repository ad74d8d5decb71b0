import { defaultStopDetails, validateStop } from '@route-optimizer/core/model';
import { useState, type ReactElement } from 'react';
import { typedNumber } from '@/shared/lib/typedNumber';
import { TextField } from '@/shared/ui/TextField';

interface ServiceMinutesFieldProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

function faultOf(text: string): string | undefined {
  return validateStop(defaultStopDetails(typedNumber(text))).serviceMin;
}

export function ServiceMinutesField({
  minutes,
  onChange,
}: ServiceMinutesFieldProps): ReactElement {
  const [text, setText] = useState(String(minutes));
  // Typing "300" passes through "30", which must not be left behind as the setting.
  const [lastGood, setLastGood] = useState(minutes);
  return (
    <TextField
      label="Default service minutes"
      hint="For stops that you add from now on."
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      error={faultOf(text)}
      onFocus={() => setLastGood(minutes)}
      onChangeText={(typed) => {
        setText(typed);
        onChange(faultOf(typed) ? lastGood : typedNumber(typed));
      }}
      testID="settings-service"
    />
  );
}
