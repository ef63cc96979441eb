import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { ScreenLayout } from '../../../components/ui';

/** The header that every state of the challenge screen shares. */
export function ChallengeLayout(
  props: Pick<ComponentProps<typeof ScreenLayout>, 'footer' | 'isScrollable' | 'children'>,
) {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      {...props}
      title="Daily challenge"
      exitButton="back"
      isFooterRaised
      action={{
        icon: 'calendar-outline',
        label: 'Past challenges',
        onPress: () => navigation.navigate('ChallengeHistory'),
      }}
    />
  );
}
