import { findTags } from '@route-optimizer/core/history';
import type { IsoDate } from '@route-optimizer/core/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { DateField } from '@/shared/ui/DateField';
import { Dialog } from '@/shared/ui/Dialog';
import { FieldRow } from '@/shared/ui/FieldRow';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { rangeOf, type HistoryChoice, type Period } from '../model/historyView';

export interface HistoryFiltersProps {
  choice: HistoryChoice;
  tags: string[];
  today: IsoDate;
  onChoose: (choice: HistoryChoice) => void;
}

const PERIODS: [Period['kind'], string][] = [
  ['week', '7 days'],
  ['month', '30 days'],
  ['all', 'All'],
  ['dates', 'Dates'],
];
const MOST_TAGS_SHOWN = 12;

export function HistoryFilters({
  choice: { period, tag },
  tags,
  today,
  onChoose,
}: HistoryFiltersProps): ReactElement {
  const [choosingTag, setChoosingTag] = useState(false);
  const setPeriod = (next: Period): void => onChoose({ period: next, tag });

  function setTag(next: string | null): void {
    setChoosingTag(false);
    onChoose({ period, tag: next });
  }

  function pick(kind: Period['kind']): void {
    const { from, to } = rangeOf(period, today);
    setPeriod(
      kind === 'dates'
        ? { kind, from: from ?? today, to: to ?? today }
        : { kind }
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-2">
        <View
          role="radiogroup"
          aria-label="Period"
          className="shrink flex-row flex-wrap gap-x-2"
        >
          {PERIODS.map(([kind, label]) => (
            <Chip
              key={kind}
              role="radio"
              label={label}
              selected={kind === period.kind}
              onPress={() => pick(kind)}
              testID={`history-period-${kind}`}
            />
          ))}
        </View>
        {tag !== null && (
          <Chip
            selected
            label={tag}
            spokenLabel={`Only routes tagged ${tag}`}
            trailingIcon={X}
            onPress={() => setTag(null)}
            testID="history-tag"
          />
        )}
        {tag === null && tags.length > 0 && (
          <Chip
            label="Tag"
            trailingIcon={ChevronDown}
            onPress={() => setChoosingTag(true)}
            testID="history-tag"
          />
        )}
      </View>
      {period.kind === 'dates' && (
        <FieldRow>
          <DateField
            label="From"
            value={period.from}
            onChange={(from) => setPeriod({ ...period, from })}
            testID="history-from"
          />
          <DateField
            label="To"
            value={period.to}
            error={
              period.to < period.from
                ? 'This is before the first day.'
                : undefined
            }
            onChange={(to) => setPeriod({ ...period, to })}
            testID="history-to"
          />
        </FieldRow>
      )}
      {choosingTag && <TagDialog tags={tags} onPick={setTag} />}
    </View>
  );
}

function TagDialog({
  tags,
  onPick,
}: {
  tags: string[];
  onPick: (tag: string | null) => void;
}): ReactElement {
  const [query, setQuery] = useState('');
  const found = findTags(tags, query).slice(0, MOST_TAGS_SHOWN);
  return (
    <Dialog
      title="Routes with a tag"
      onDismiss={() => onPick(null)}
      testID="history-tags"
    >
      <TextField
        label="Find a tag"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        testID="history-tag-query"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {found.map((tag) => (
          <Chip key={tag} label={tag} onPress={() => onPick(tag)} />
        ))}
      </View>
      {found.length === 0 && <Text variant="label">No tag is like that.</Text>}
      <Button variant="outline" label="Cancel" onPress={() => onPick(null)} />
    </Dialog>
  );
}
