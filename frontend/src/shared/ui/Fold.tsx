import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FoldProps {
  title: string;
  /** What is inside. */
  detail: string;
  startsOpen?: boolean;
  /** Opens it, so that no error is out of sight. */
  hasError?: boolean;
  children: ReactNode;
  testID: string;
}

/** Keeps what few people need out of the way until they ask. */
export function Fold({
  title,
  detail,
  startsOpen = false,
  hasError = false,
  children,
  testID,
}: FoldProps): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  if (hasError && !isOpen) setOpen(true);
  return (
    <View className="gap-3 border-t border-hairline pt-2">
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-touch flex-row items-center gap-3"
        testID={testID}
      >
        <View className="flex-1">
          <Text variant="title">{title}</Text>
          <Text variant="caption">{detail}</Text>
        </View>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="secondary" />
      </Touchable>
      {isOpen && children}
    </View>
  );
}
