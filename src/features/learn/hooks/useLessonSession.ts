import { useEffect, useState } from 'react';

import type { Lesson } from '../../../content/types';
import { useDevice } from '../../../device/deviceContext';
import { getCyclicItem } from '../../../lib/arrays';
import { shuffleItems } from '../../../lib/random';
import { useHaptics, useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import {
  lessonCardOpened,
  lessonCheckAnswered,
  lessonClosed,
  selectLessonSession,
} from '../../../store/slices/lessonSessionSlice';

/** The current card and check answer of `lesson`. Both reset when the screen unmounts. */
export function useLessonSession(lesson: Lesson) {
  const dispatch = useStoreDispatch();
  const playHaptic = useHaptics();
  const { getRandom } = useDevice();
  const { cardIndex, selectedChoiceIndex } = useStoreSelector((state) =>
    selectLessonSession(state, lesson.id),
  );
  const checkCard = lesson.cards.find((card) => card.type === 'check');
  const [choiceOrder] = useState(() =>
    shuffleItems([...(checkCard?.choices.keys() ?? [])], getRandom),
  );

  useEffect(() => {
    return () => {
      dispatch(lessonClosed(lesson.id));
    };
  }, [dispatch, lesson.id]);

  return {
    card: getCyclicItem(lesson.cards, cardIndex),
    cardIndex,
    choiceOrder,
    selectedChoiceIndex,
    openCard: (index: number) =>
      dispatch(lessonCardOpened({ lessonId: lesson.id, cardIndex: index })),
    answerCheck(choiceIndex: number) {
      playHaptic(choiceIndex === checkCard?.answer ? 'correct' : 'incorrect');
      dispatch(lessonCheckAnswered({ lessonId: lesson.id, choiceIndex }));
    },
  };
}
