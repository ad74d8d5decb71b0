import { textAfterPick } from '@route-optimizer/core/addressing';
import {
  locatedAt,
  type Place,
  type Suggestion,
} from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SuggestionRow } from './SuggestionRow';

interface MatchesProps {
  place: Required<Place>;
  onPick: (place: Required<Place>) => void;
  /** Each row adds its index to this. */
  testID: string;
}

/** What an address in doubt may mean. A pick keeps the text as it is, unless that has a typo. */
export function Matches({
  place: { address, location },
  onPick,
  testID,
}: MatchesProps): ReactElement | null {
  if (location.status !== 'ambiguous') return null;
  function pick(match: Suggestion): void {
    onPick({
      address: match.readAs ? textAfterPick(address, match.address) : address,
      location: locatedAt(match),
    });
  }
  return (
    <View>
      {location.suggestions.map((match, index) => (
        <SuggestionRow
          key={index}
          suggestion={match}
          number={index + 1}
          onPress={() => pick(match)}
          testID={`${testID}-${index}`}
        />
      ))}
    </View>
  );
}
