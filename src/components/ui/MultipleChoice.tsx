import { AnswerButton } from './AnswerButton';
import { Column } from './Flex';
import { Notice } from './Notice';

interface MultipleChoiceProps {
  choices: readonly string[];
  /** Indexes into `choices`, in the order to show them. */
  displayOrder: readonly number[];
  answerIndex: number;
  explanation: string;
  /** Null until the learner answers. */
  selectedIndex: number | null;
  onSelect(index: number): void;
}

/** A question's choices. Once one is selected, it marks the answer and shows the explanation. */
export function MultipleChoice({
  choices,
  displayOrder,
  answerIndex,
  explanation,
  selectedIndex,
  onSelect,
}: MultipleChoiceProps) {
  const isAnswered = selectedIndex !== null;

  function getMark(index: number) {
    if (isAnswered && index === answerIndex) return 'correct';
    return index === selectedIndex ? 'incorrect' : undefined;
  }

  return (
    <Column>
      {displayOrder.map((index) => (
        <AnswerButton
          key={index}
          text={choices[index] ?? ''}
          mark={getMark(index)}
          isDisabled={isAnswered}
          onPress={() => onSelect(index)}
        />
      ))}
      {selectedIndex === answerIndex && (
        <Notice
          isAnnounced
          tone="good"
          icon="checkmark-circle"
          title="That's it"
          message={explanation}
        />
      )}
      {isAnswered && selectedIndex !== answerIndex && (
        <Notice isAnnounced tone="okay" icon="bulb" title="Not quite" message={explanation} />
      )}
    </Column>
  );
}
