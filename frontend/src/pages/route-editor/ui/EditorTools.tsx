import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import type { Tool } from '../model/useVisitList';

interface EditorToolsProps {
  tool: Tool;
  hasPins: boolean;
  hasStops: boolean;
  onChange: (tool: Tool) => void;
  onPressDelete: () => void;
}

export function EditorTools({
  tool,
  hasPins,
  hasStops,
  onChange,
  onPressDelete,
}: EditorToolsProps): ReactElement {
  return (
    <>
      {(hasPins || tool === 'map') && (
        <Button
          compact
          variant="outline"
          icon={tool === 'map' ? undefined : MapIcon}
          label={tool === 'map' ? 'Hide map' : 'Map'}
          onPress={() => onChange(tool === 'map' ? null : 'map')}
          testID="route-editor-map"
        />
      )}
      {(hasStops || tool === 'search') && (
        <IconButton
          icon={tool === 'search' ? SearchX : Search}
          label={tool === 'search' ? 'Close the search' : 'Search the stops'}
          onPress={() => onChange(tool === 'search' ? null : 'search')}
          testID="route-editor-find"
        />
      )}
      <IconButton
        icon={Trash}
        color="secondary"
        label="Delete route"
        onPress={onPressDelete}
        testID="route-editor-delete"
      />
    </>
  );
}
