import { StyleSheet } from 'react-native';

export const spacing = { none: 0, xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const cornerRadius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const durationMs = { fast: 120, normal: 200, slow: 320 } as const;

/** Minimum width and height of a touch target, in points. */
export const MIN_TARGET_SIZE = 44;

/** Width of the single centred column on tablets. */
const MAX_CONTENT_WIDTH = 600;

export const layoutStyles = StyleSheet.create({
  centredColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  /** Takes the remaining space, whatever the content's size. */
  fill: { flex: 1, minWidth: 0 },
  /** Starts at the content's size and takes a share of any spare space. */
  grow: { flexGrow: 1 },
  /** Lets text in a row wrap instead of overflowing. */
  shrink: { flexShrink: 1 },
});
