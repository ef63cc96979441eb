import { Card, ChoiceGroup, Column, SwitchRow, Text, useSubmit } from '../../../components/ui';
import { useHaptics, useStoreDispatch } from '../../../store/hooks';
import { updateProfile } from '../../../store/thunks/profile';
import type { Appearance } from '../../../types/enums';
import type { Profile } from '../../../types/records';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function AppearanceCard({ profile }: { profile: Profile }) {
  const dispatch = useStoreDispatch();
  const playHaptic = useHaptics();
  const saveChanges = useSubmit(async (changes: Partial<Profile>) => {
    await dispatch(updateProfile(changes));
    playHaptic('selection');
  });

  return (
    <Card overline="Look and feel">
      <Column>
        <Text variant="heading">Appearance</Text>
        <ChoiceGroup
          label="Appearance"
          options={APPEARANCE_LABELS}
          value={profile.appearance}
          onChange={(appearance) => saveChanges({ appearance })}
        />
      </Column>
      <SwitchRow
        label="Haptics"
        description="A gentle tap when you answer"
        isOn={profile.hapticsEnabled}
        onChange={(hapticsEnabled) => saveChanges({ hapticsEnabled })}
      />
    </Card>
  );
}
