import { useEffect, useState } from 'react';

import { Card, useSubmit } from '../../../components/ui';
import { useStoreDispatch } from '../../../store/hooks';
import { saveReminder, syncReminder, type Reminder } from '../../../store/thunks/reminder';
import type { Profile } from '../../../types/records';
import { DEFAULT_REMINDER_TIME, ReminderFields } from '../../profile';

export function ReminderCard({ profile }: { profile: Profile }) {
  const dispatch = useStoreDispatch();
  // The time picker is controlled, and would jump back to the stored time during each write.
  const [pendingReminder, setPendingReminder] = useState<Reminder | null>(null);
  const storedReminder = {
    isEnabled: profile.reminderEnabled,
    time: profile.reminderTime ?? DEFAULT_REMINDER_TIME,
  };

  const changeReminder = useSubmit(
    async (reminder: Reminder) => {
      setPendingReminder(reminder);
      try {
        await dispatch(saveReminder(reminder));
      } finally {
        setPendingReminder((latest) => (latest === reminder ? null : latest));
      }
    },
    "Couldn't change the reminder.",
    { canOverlap: true },
  );

  // Scheduling fails silently at launch and after onboarding, so a lasting failure is shown here.
  const verifySchedule = useSubmit(
    () => dispatch(syncReminder()),
    "Your phone couldn't update the reminder.",
  );
  useEffect(() => {
    void verifySchedule();
  }, [verifySchedule]);

  return (
    <Card overline="Reminder">
      <ReminderFields {...(pendingReminder ?? storedReminder)} onChange={changeReminder} />
    </Card>
  );
}
