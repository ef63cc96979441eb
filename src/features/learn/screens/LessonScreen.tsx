import { StyleSheet } from 'react-native';

import {
  Button,
  Entrance,
  MultipleChoice,
  Notice,
  Row,
  ScreenLayout,
  StepBar,
  useSubmit,
  useToast,
} from '../../../components/ui';
import { getLesson } from '../../../content/lessons';
import { useStoreDispatch } from '../../../store/hooks';
import { completeLesson } from '../../../store/thunks/lessons';
import { layoutStyles } from '../../../theme';
import type { RootScreenProps } from '../../../types/routes';
import { LessonCardView } from '../components/LessonCardView';
import { useLessonSession } from '../hooks/useLessonSession';

export function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>) {
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const lesson = getLesson(route.params.lessonId);
  const { card, cardIndex, choiceOrder, selectedChoiceIndex, openCard, answerCheck } =
    useLessonSession(lesson);
  const isLastCard = cardIndex === lesson.cards.length - 1;

  const markComplete = useSubmit(async () => {
    const earnedXp = await dispatch(completeLesson(lesson.id));
    showToast({
      message:
        earnedXp > 0
          ? `Lesson complete. +${earnedXp} XP`
          : 'Reviewed. A lesson earns XP only the first time.',
    });
    if (route.params.shouldReturnToCaller) {
      navigation.goBack();
      return;
    }
    navigation.popTo('Tabs', {
      screen: 'LearnTab',
      params: { screen: 'Track', params: { trackId: lesson.trackId }, initial: false },
    });
  });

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
        <Button label="Complete lesson" onPress={markComplete} style={layoutStyles.grow} />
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
