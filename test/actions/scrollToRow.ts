import { fireEvent, screen } from '@testing-library/react-native';

/** The height that FlashList's Jest set-up reports for every row. */
const ROW_HEIGHT = 100;
const ROWS_PER_STEP = 5;

/** Scrolls the visible `PagedList` from the top in steps, so that each page has time to load. */
export async function scrollToRow(app, rowIndex) {
  for (let index = 0; index < rowIndex; index += ROWS_PER_STEP) {
    const y = Math.min(index + ROWS_PER_STEP, rowIndex) * ROW_HEIGHT;
    await fireEvent.scroll(screen.getByTestId('paged-list'), {
      nativeEvent: { contentOffset: { x: 0, y } },
    });
    await app.advanceTime(200);
  }
}
