import { useNavigation } from '@react-navigation/native';

import { Card, ListItem, Text } from '../../../components/ui';
import { CHALLENGE_XP } from '../../../rules/xp';
import { useStoreSelector } from '../../../store/hooks';
import { selectHasXpToday } from '../../../store/selectors';

/** Explains a result that paid nothing and, if today has no XP yet, offers a way to earn some. */
export function NoXpNote({ reason }: { reason: string }) {
  const navigation = useNavigation();
  const hasXpToday = useStoreSelector(selectHasXpToday);
  return (
    <Card overline="No XP this time">
      <Text color="softText">{reason}</Text>
      {!hasXpToday && (
        <ListItem
          icon="flame"
          tone="okay"
          title="Try today's challenge"
          subtitle={`Earns ${CHALLENGE_XP} XP and makes today count`}
          onPress={() => navigation.navigate('Challenge')}
        />
      )}
    </Card>
  );
}
