import { useState } from 'react';

import { Button, Entrance, ScreenLayout, StepBar } from '../../../components/ui';
import { getCyclicItem } from '../../../lib/arrays';
import { isCorrectResponse, type QuizItem, type QuizResponse } from '../../../rules/quiz';
import { useHaptics } from '../../../store/hooks';
import { UnsavedAnswersGuard } from '../../rewards';
import { QuestionCard } from './QuestionCard';

interface QuizPlayerProps {
  items: readonly QuizItem[];
  /** Resolves once the save has succeeded or failed. */
  onFinish(responses: QuizResponse[]): Promise<void>;
}

export function QuizPlayer({ items, onFinish }: QuizPlayerProps) {
  const playHaptic = useHaptics();
  const [itemIndex, setItemIndex] = useState(0);
  const [responses, setResponses] = useState<QuizResponse[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const item = getCyclicItem(items, itemIndex);
  const selectedIndex = responses[itemIndex]?.selectedIndex ?? null;

  function answerQuestion(choiceIndex: number) {
    const response = { question: item.question, selectedIndex: choiceIndex };
    playHaptic(isCorrectResponse(response) ? 'correct' : 'incorrect');
    setResponses([...responses, response]);
  }

  async function submitResponses() {
    setIsSaving(true);
    await onFinish(responses);
    setIsSaving(false);
  }

  const nextAction =
    itemIndex === items.length - 1
      ? { label: isSaving ? 'Saving' : 'Finish quiz', onPress: submitResponses }
      : { label: 'Next question', onPress: () => setItemIndex(itemIndex + 1) };

  return (
    <>
      <ScreenLayout
        title="Quiz"
        exitButton="close"
        footer={<Button {...nextAction} isDisabled={selectedIndex === null} />}
        scrollKey={itemIndex}
        shouldScrollToEnd={selectedIndex !== null}
      >
        <StepBar label="Quiz question" stepCount={items.length} filledCount={itemIndex + 1} />
        <Entrance from="right">
          <QuestionCard
            item={item}
            positionLabel={`Question ${itemIndex + 1} of ${items.length}`}
            selectedIndex={selectedIndex}
            onSelect={answerQuestion}
          />
        </Entrance>
      </ScreenLayout>
      {responses.length > 0 && <UnsavedAnswersGuard title="Leave this quiz?" />}
    </>
  );
}
