import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListItem } from '../ListItem';

test.each([
  { fontScale: 1, expectedIconCount: 1 },
  { fontScale: 2, expectedIconCount: 0 },
])(
  'at 320 points and text scale $fontScale a row has $expectedIconCount icons',
  async ({ fontScale, expectedIconCount }) => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
    await render(<ListItem icon="book" title="Networking" />);
    const glyph = String.fromCodePoint(Ionicons.glyphMap.book);
    expect(screen.queryAllByText(glyph, { includeHiddenElements: true })).toHaveLength(
      expectedIconCount,
    );
  },
);
