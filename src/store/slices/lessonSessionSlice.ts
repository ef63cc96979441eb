import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LessonSessionState {
  cardIndex: number;
  /** The authored index of the choice selected on the check card. */
  selectedChoiceIndex: number | null;
}

const initialState: LessonSessionState = { cardIndex: 0, selectedChoiceIndex: null };

/** The learner's position in the open lesson. */
export const lessonSessionSlice = createSlice({
  name: 'lessonSession',
  initialState,
  reducers: {
    lessonCardOpened(state, action: PayloadAction<number>) {
      state.cardIndex = action.payload;
    },
    lessonCheckAnswered(state, action: PayloadAction<number>) {
      state.selectedChoiceIndex ??= action.payload;
    },
    lessonSessionReset: () => initialState,
  },
});

export const { lessonCardOpened, lessonCheckAnswered, lessonSessionReset } =
  lessonSessionSlice.actions;
