import { formatCount } from '@route-optimizer/core/model';
import Contact from 'lucide-react-native/icons/contact';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { CheckRow } from '@/shared/ui/CheckRow';
import { Notice } from '@/shared/ui/Notice';
import { TextField } from '@/shared/ui/TextField';
import { searchContacts, type ContactAddress } from '../model/contacts';
import { ContinueBar } from './ContinueBar';

interface ContactsStepProps {
  addresses: ContactAddress[];
  chosen: ReadonlySet<string>;
  onToggle: (id: string) => void;
  onPressContinue: () => void;
}

/** A contact with several addresses has a row for each. */
export function ContactsStep({
  addresses,
  chosen,
  onToggle,
  onPressContinue,
}: ContactsStepProps): ReactElement {
  const [query, setQuery] = useState('');
  const found = useMemo(
    () => searchContacts(addresses, query),
    [addresses, query]
  );
  if (addresses.length === 0) {
    return (
      <View className="p-4">
        <Notice
          kind="empty"
          icon={Contact}
          title="No contact has a postal address"
          message="Add addresses to your contacts, or go back and use another source."
        />
      </View>
    );
  }
  return (
    <>
      <TextField
        label="Search contacts"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        inputMode="search"
        className="px-4 pt-2"
        testID="stop-import-contact-search"
      />
      <FlatList
        data={found}
        extraData={chosen}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, padding: 16 }}
        ListEmptyComponent={
          <Notice
            kind="empty"
            icon={Contact}
            title="No contact matches"
            message="Try another name, street or town."
          />
        }
        renderItem={({ item: { id, label, kind, address } }) => (
          <CheckRow
            label={[label || 'No name', kind].filter(Boolean).join(' · ')}
            hint={address}
            checked={chosen.has(id)}
            onChange={() => onToggle(id)}
            testID={`stop-import-contact-${id}`}
          />
        )}
      />
      <ContinueBar
        missing={chosen.size === 0 && 'Tick at least one address.'}
        label={`Preview ${formatCount(chosen.size, 'stop')}`}
        onPress={onPressContinue}
      />
    </>
  );
}
