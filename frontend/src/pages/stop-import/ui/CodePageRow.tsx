import { CODE_PAGES, type CodePage } from '@route-optimizer/core/importing';
import { useState, type ReactElement } from 'react';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';
import type { Encoding } from '../model/steps';

interface CodePageRowProps {
  encoding: Encoding;
  onChoose: (codePage: CodePage) => void;
}

/** The file does not say what its accented letters are, so the user picks the spelling that is right. */
export function CodePageRow({
  encoding: { codePage, spellings },
  onChoose,
}: CodePageRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={spellings(codePage)}
        detail="Letters wrong? Choose another encoding"
        onPress={() => setIsOpen(true)}
        testID="stop-import-encoding"
      />
      {isOpen && (
        <Sheet
          title="Which is spelled right?"
          subtitle="The file does not name its encoding."
          onClose={() => setIsOpen(false)}
        >
          {(Object.keys(CODE_PAGES) as CodePage[]).map((page) => (
            <ListRow
              key={page}
              title={spellings(page)}
              detail={CODE_PAGES[page]}
              onPress={() => {
                setIsOpen(false);
                if (page !== codePage) onChoose(page);
              }}
              testID={`stop-import-encoding-${page}`}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
