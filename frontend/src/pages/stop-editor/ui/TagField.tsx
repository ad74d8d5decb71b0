import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/shared/ui/Chip';
import { TextField } from '@/shared/ui/TextField';
import { withTags, type StopForm } from '../model/stopForm';

interface TagFieldProps {
  form: StopForm;
  error?: string;
  onChange: (changes: Partial<StopForm>) => void;
}

export function TagField({
  form: { tags, newTag },
  error,
  onChange,
}: TagFieldProps): ReactElement {
  function add(typed: string): void {
    onChange({ tags: withTags(tags, typed), newTag: '' });
  }
  return (
    <View className="gap-1">
      <TextField
        label="Tags"
        placeholder="Fragile, chilled, back door"
        autoCapitalize="none"
        value={newTag}
        error={error}
        onChangeText={(text) =>
          text.endsWith(',') ? add(text) : onChange({ newTag: text })
        }
        onSubmitEditing={() => add(newTag)}
        testID="stop-editor-tag"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            spokenLabel={`Remove the tag ${tag}`}
            trailingIcon={X}
            onPress={() =>
              onChange({ tags: tags.filter((other) => other !== tag) })
            }
            testID={`stop-editor-tag-${tag}`}
          />
        ))}
        {newTag.trim() !== '' && (
          <Chip
            label="Add tag"
            trailingIcon={Plus}
            onPress={() => add(newTag)}
            testID="stop-editor-add-tag"
          />
        )}
      </View>
    </View>
  );
}
