import { StyleSheet } from 'react-native';

import {
  Button,
  Entrance,
  MultipleChoice,
  Notice,
  Row,
  ScreenLayout,
  StepBar,
} from '../../../components/ui';
import type { Lesson } from '../../../content/types';
import { layoutStyles } from '../../../theme';
import { useLessonSession } from '../hooks/useLessonSession';
import { LessonCardView } from './LessonCardView';

interface LessonPlayerProps {
  lesson: Lesson;
  onComplete(): void;
}

export function LessonPlayer({ lesson, onComplete }: LessonPlayerProps) {
  const { card, cardIndex, choiceOrder, selectedChoiceIndex, openCard, answerCheck } =
    useLessonSession(lesson);
  const isLastCard = cardIndex === lesson.cards.length - 1;

  const footer = (
    <Row gap="smd" canWrap>
      {cardIndex > 0 && (
        <Button
          variant="secondary"
          label="Back"
          onPress={() => openCard(cardIndex - 1)}
          style={styles.backButton}
        />
      )}
      {isLastCard ? (
        <Button label="Complete lesson" onPress={onComplete} style={layoutStyles.grow} />
      ) : (
        <Button label="Next" onPress={() => openCard(cardIndex + 1)} style={layoutStyles.grow} />
      )}
    </Row>
  );

  return (
    <ScreenLayout
      title={lesson.title}
      exitButton="close"
      footer={footer}
      scrollKey={cardIndex}
      shouldScrollToEnd={card.type === 'check' && selectedChoiceIndex !== null}
    >
      <StepBar label="Lesson card" stepCount={lesson.cards.length} filledCount={cardIndex + 1} />
      <Entrance from="right">
        <LessonCardView card={card}>
          {card.type === 'check' && (
            <MultipleChoice
              choices={card.choices}
              displayOrder={choiceOrder}
              answerIndex={card.answer}
              explanation={card.explanation}
              selectedIndex={selectedChoiceIndex}
              onSelect={answerCheck}
            />
          )}
        </LessonCardView>
      </Entrance>
      {isLastCard && (
        <Notice icon="walk" tone="brand" title="Try it today" message={lesson.tryToday} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  backButton: { minWidth: 96 },
});
