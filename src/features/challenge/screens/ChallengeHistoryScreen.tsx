import { PagedList } from '../../../components/list';
import { EmptyView, ScreenLayout } from '../../../components/ui';
import { loadChallengeHistoryPage } from '../../../store/thunks/challenge';
import { usePagedQuery } from '../../../store/usePagedQuery';
import type { ChallengeDay } from '../../../types/records';
import type { RootScreenProps } from '../../../types/routes';
import { HistoryCard } from '../components/HistoryCard';

const getDayKey = (day: ChallengeDay) => day.date;
const renderDay = ({ item }: { item: ChallengeDay }) => <HistoryCard day={item} />;

export function ChallengeHistoryScreen({ navigation }: RootScreenProps<'ChallengeHistory'>) {
  const query = usePagedQuery(loadChallengeHistoryPage);
  return (
    <ScreenLayout title="Past challenges" exitButton="back" isScrollable={false}>
      <PagedList
        query={query}
        getKey={getDayKey}
        renderItem={renderDay}
        emptyView={
          <EmptyView
            icon="calendar"
            title="Your challenges will collect here"
            message="Each one is kept with anything you noted about it."
            action={{ label: "Back to today's challenge", onPress: navigation.goBack }}
          />
        }
      />
    </ScreenLayout>
  );
}
