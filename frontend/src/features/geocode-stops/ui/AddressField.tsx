import { placeAfterPick } from '@route-optimizer/core/addressing';
import type { Point } from '@route-optimizer/core/geo';
import {
  locatedAt,
  MAX_LENGTH,
  type Place,
  type Suggestion,
} from '@route-optimizer/core/model';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCorrections } from '@/entities/correction';
import { useServerStatus } from '@/shared/api';
import { Text } from '@/shared/ui/Text';
import { TextField, type TextFieldProps } from '@/shared/ui/TextField';
import { useSuggestions } from '../model/useSuggestions';
import { SuggestionRow } from './SuggestionRow';

type AddressFieldProps = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  onPick: (picked: Required<Place>) => void;
  near?: Point | null;
  /** Offered while the field is empty. */
  lastUsed?: Suggestion | null;
};

function NoMatch({ testID }: { testID: string }): ReactElement {
  const region = useServerStatus().data?.region.name;
  return (
    <Text variant="label" className="pt-2" testID={testID}>
      {region
        ? `No match in ${region}, the region that this server covers.`
        : 'No match yet.'}
    </Text>
  );
}

/** Suggests while the user types. The list stays until a pick or Enter, since a tap on it blurs the field. */
export function AddressField({
  value,
  onChangeText,
  onPick,
  near = null,
  lastUsed,
  className,
  testID = 'address',
  ...field
}: AddressFieldProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const corrections = useCorrections();
  const state = useSuggestions(typed === value ? value : '', near);
  return (
    <View className={className}>
      <TextField
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_LENGTH.address}
        placeholder="Street and number, a place, or lat, lon"
        onSubmitEditing={() => setTyped(null)}
        {...field}
        value={value}
        testID={testID}
        onChangeText={(text) => {
          setTyped(text);
          onChangeText(text);
        }}
      />
      {lastUsed && value === '' && (
        <SuggestionRow
          suggestion={lastUsed}
          note="Last used"
          testID={`${testID}-last-used`}
          onPress={() =>
            onPick({ address: lastUsed.address, location: locatedAt(lastUsed) })
          }
        />
      )}
      {state.kind === 'offline' && (
        <Text variant="label" className="pt-2" testID={`${testID}-offline`}>
          Suggestions need a connection. The address is kept and looked up
          later.
        </Text>
      )}
      {state.kind === 'found' && state.suggestions.length === 0 && (
        <NoMatch testID={`${testID}-no-match`} />
      )}
      {state.kind === 'found' &&
        state.suggestions.map((suggestion, index) => (
          <SuggestionRow
            key={`${suggestion.address} ${suggestion.lat} ${suggestion.lon}`}
            suggestion={suggestion}
            note={suggestion.exact ? undefined : 'Approximate'}
            disabled={state.isStale}
            testID={`${testID}-suggestion-${index}`}
            onPress={() => {
              setTyped(null);
              onPick(
                placeAfterPick(
                  value,
                  suggestion,
                  state.suggestions,
                  corrections
                )
              );
            }}
          />
        ))}
    </View>
  );
}
