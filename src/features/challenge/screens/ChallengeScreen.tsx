import { useState } from 'react';

import { QueryFallback } from '../../../components/ui';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { loadTodayChallenge } from '../../../store/thunks/today';
import type { ChallengeDay } from '../../../types/records';
import { ChallengeLayout } from '../components/ChallengeLayout';
import { DoneChallenge } from '../components/DoneChallenge';
import { ExpiredChallenge } from '../components/ExpiredChallenge';
import { OpenChallenge } from '../components/OpenChallenge';

export function ChallengeScreen() {
  const dispatch = useStoreDispatch();
  const hasFailed = useStoreSelector((state) => state.today.hasChallengeFailed);
  const [expiredDay, setExpiredDay] = useState<ChallengeDay | null>(null);

  // An open form stays on its own day, so that midnight cannot move its input to the next one.
  const [formDay, setFormDay] = useState<ChallengeDay | null>(null);
  const day = useStoreSelector((state) => formDay ?? state.today.challengeDay);
  if (day && !day.done && !formDay) setFormDay(day);

  function showToday() {
    setFormDay(null);
    setExpiredDay(null);
  }

  if (expiredDay) return <ExpiredChallenge day={expiredDay} onShowToday={showToday} />;
  if (!day) {
    return (
      <ChallengeLayout>
        <QueryFallback query={{ hasFailed, reloadData: () => dispatch(loadTodayChallenge()) }} />
      </ChallengeLayout>
    );
  }
  if (day.done) return <DoneChallenge day={day} />;
  return (
    <OpenChallenge key={day.date} day={day} onExpired={setExpiredDay} onShowToday={showToday} />
  );
}
