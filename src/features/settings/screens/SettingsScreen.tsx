import { ListItem, ScreenLayout } from '../../../components/ui';
import { useStoreSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/selectors';
import type { RootScreenProps } from '../../../types/routes';
import { AppearanceCard } from '../components/AppearanceCard';
import { DataCard } from '../components/DataCard';
import { ProfileCard } from '../components/ProfileCard';
import { ReminderCard } from '../components/ReminderCard';
import { VoiceCard } from '../components/VoiceCard';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const profile = useStoreSelector(selectProfile);
  if (!profile) return null;

  return (
    <ScreenLayout title="Settings" exitButton="back">
      <ProfileCard profile={profile} />
      <ReminderCard profile={profile} />
      <AppearanceCard profile={profile} />
      <VoiceCard />
      <DataCard />
      <ListItem
        isCard
        icon="information-circle"
        title="About Thaw"
        subtitle="Privacy, sources and version"
        onPress={() => navigation.navigate('About')}
      />
    </ScreenLayout>
  );
}
