import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';
import { StopSearchField } from './StopSearchField';

export interface FoundStop {
  id: string;
  title: string;
  detail: string;
}

interface FindStopDialogProps {
  find: (query: string) => FoundStop[];
  onPick: (stopId: string) => void;
  onClose: () => void;
}

const MOST_SHOWN = 8;

/** For a screen whose list lies where the keyboard would cover it. */
export function FindStopDialog({
  find,
  onPick,
  onClose,
}: FindStopDialogProps): ReactElement {
  const [query, setQuery] = useState('');
  const found = query.trim() ? find(query) : [];
  return (
    <Dialog title="Find a stop" onDismiss={onClose}>
      <StopSearchField
        autoFocus
        query={query}
        onChange={setQuery}
        matches={found.length}
        testID="find-stop"
      />
      <View>
        {found.slice(0, MOST_SHOWN).map(({ id, ...words }) => (
          <ListRow
            key={id}
            {...words}
            onPress={() => {
              onClose();
              onPick(id);
            }}
            testID="find-stop-match"
          />
        ))}
      </View>
    </Dialog>
  );
}
