import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/ui';
import type { ChallengeDay } from '../../../types/records';
import { createReflectionValues } from '../lib/reflectionValues';

interface ReflectButtonProps {
  day: ChallengeDay;
  variant: 'primary' | 'secondary';
}

export function ReflectButton({ day, variant }: ReflectButtonProps) {
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="create-outline"
      label="Reflect on this"
      onPress={() =>
        navigation.navigate('JournalEditor', { initialValues: createReflectionValues(day) })
      }
    />
  );
}
