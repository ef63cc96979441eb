import { useDeferredValue, useState } from 'react';

import { ChoiceChip, Row, ScreenLayout, useAnnouncement } from '../../../components/ui';
import { listQuickHelpEntries } from '../../../content/quickHelp';
import type { QuickHelpEntry } from '../../../content/types';
import { QuickHelpCard } from '../components/QuickHelpCard';

/** Shows every situation in full. Selecting one moves it to the top, so no scrolling is needed. */
export function QuickHelpScreen() {
  const entries = listQuickHelpEntries();
  const [selectedEntry, setSelectedEntry] = useState<QuickHelpEntry | null>(null);
  const otherEntries = entries.filter((entry) => entry !== selectedEntry);
  const orderedEntries = selectedEntry ? [selectedEntry, ...otherEntries] : entries;
  // The first paint has one card. The rest follow in a background render.
  const cardCount = useDeferredValue(entries.length, 1);
  useAnnouncement(selectedEntry?.lines.join(' Or: '));

  return (
    <ScreenLayout title="Quick help" exitButton="back">
      <Row role="radiogroup" aria-label="Situation" canWrap>
        {entries.map((entry) => (
          <ChoiceChip
            key={entry.id}
            label={entry.title}
            isSelected={entry === orderedEntries[0]}
            onPress={() => setSelectedEntry(entry)}
          />
        ))}
      </Row>
      {orderedEntries.slice(0, cardCount).map((entry) => (
        <QuickHelpCard key={entry.id} entry={entry} />
      ))}
    </ScreenLayout>
  );
}
