import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LessonSession {
  cardIndex: number;
  /** The authored index of the choice selected on the check card. */
  selectedChoiceIndex: number | null;
}

const NEW_SESSION: LessonSession = { cardIndex: 0, selectedChoiceIndex: null };

/** The learner's position in each open lesson, keyed by lesson id. */
export const lessonSessionSlice = createSlice({
  name: 'lessonSession',
  initialState: {} as Record<string, LessonSession>,
  reducers: {
    lessonCardOpened(state, { payload }: PayloadAction<{ lessonId: string; cardIndex: number }>) {
      const session = state[payload.lessonId] ?? NEW_SESSION;
      state[payload.lessonId] = { ...session, cardIndex: payload.cardIndex };
    },
    lessonCheckAnswered(
      state,
      { payload }: PayloadAction<{ lessonId: string; choiceIndex: number }>,
    ) {
      const session = state[payload.lessonId] ?? NEW_SESSION;
      if (session.selectedChoiceIndex !== null) return;
      state[payload.lessonId] = { ...session, selectedChoiceIndex: payload.choiceIndex };
    },
    lessonClosed(state, { payload: lessonId }: PayloadAction<string>) {
      delete state[lessonId];
    },
  },
  selectors: {
    selectLessonSession: (state, lessonId: string) => state[lessonId] ?? NEW_SESSION,
  },
});

export const { lessonCardOpened, lessonCheckAnswered, lessonClosed } = lessonSessionSlice.actions;
export const { selectLessonSession } = lessonSessionSlice.selectors;
