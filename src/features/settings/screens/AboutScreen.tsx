import { StyleSheet } from 'react-native';

import appConfig from '../../../../app.config';
import {
  Card,
  Column,
  InsetLink,
  ListItem,
  ScreenLayout,
  Tag,
  Text,
  type ListItemProps,
} from '../../../components/ui';
import { listSources } from '../../../content/sources';
import { spacing } from '../../../theme';
import type { RootScreenProps } from '../../../types/routes';

const PRIVACY_FACTS: ListItemProps[] = [
  {
    icon: 'lock-closed',
    tone: 'good',
    title: 'It all stays on this phone',
    subtitle: 'Thaw never goes online. It has no account, tracking or adverts.',
  },
  {
    icon: 'mic',
    tone: 'accent',
    title: 'Your voice is never saved',
    subtitle: 'Your phone turns it into text, and Thaw keeps only that text.',
  },
  {
    icon: 'share',
    title: 'Only you make copies',
    subtitle: 'Phone backups leave Thaw out. Export before you change phones or remove the app.',
  },
  {
    icon: 'eye',
    tone: 'okay',
    title: 'Thaw has no lock of its own',
    subtitle: 'Anyone who can unlock this phone, or open an export, can read your journal.',
  },
];

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  return (
    <ScreenLayout title="About" exitButton="back">
      <Column gap="xs" align="center" style={styles.header}>
        <Text variant="display" color="brand">
          Thaw
        </Text>
        <Text color="softText" align="center">
          Small talk, one small step at a time
        </Text>
        <Tag label={`Version ${appConfig.version}`} />
      </Column>
      <Card overline="Your privacy">
        {PRIVACY_FACTS.map((fact) => (
          <ListItem key={fact.title} {...fact} />
        ))}
      </Card>
      <Card overline="Practice, not therapy">
        <Text>
          Thaw helps you practise everyday conversation. It can't diagnose or treat anything. If
          worry about people is making life hard, a doctor or a therapist can help.
        </Text>
      </Card>
      <Card overline="Where the lessons come from">
        <Text>
          The lessons, scenarios and questions were written by an AI language model, drawing on
          published research and books. They may contain mistakes, and what feels polite differs
          from place to place.
        </Text>
        <InsetLink
          icon="library-outline"
          title={`The ${listSources().length} sources`}
          subtitle="What each one says, and its limits"
          onPress={() => navigation.navigate('Sources')}
        />
      </Card>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
});
