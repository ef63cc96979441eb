import { useState } from 'react';

import { InsetLink } from '../../../components/ui';
import { formatShortCitation, getSource } from '../../../content/sources';
import { getFindingHeading, SourceSheet } from '../../sources';

export function Citation({ sourceId }: { sourceId: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const source = getSource(sourceId);
  return (
    <>
      <InsetLink
        icon="library-outline"
        title={formatShortCitation(source)}
        subtitle={`${getFindingHeading(source)}, and its limits`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SourceSheet source={source} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
