import type { Profile } from '../../types/records';
import type { Thunk } from '../createStore';
import { profileLoaded } from '../slices/profileSlice';
import { syncReminder } from './reminder';
import { loadTodayChallenge } from './today';

export type OnboardingAnswers = Pick<
  Profile,
  'displayName' | 'goal' | 'reminderEnabled' | 'reminderTime'
>;

export function completeOnboarding(answers: OnboardingAnswers): Thunk {
  return async (dispatch, _getState, { repository, device }) => {
    const profile: Profile = {
      ...answers,
      onboardedAt: device.clock.getNow().timestamp,
      appearance: 'system',
      hapticsEnabled: true,
      introduction: '',
      lastExportAt: null,
      exportPromptDismissedAt: null,
    };
    await repository.runTransaction(async (tables) => {
      await tables.profile.saveProfile(profile);
      await tables.milestones.saveMilestones({ longestStreak: 0, highestLevel: 1 });
    });
    dispatch(profileLoaded(profile));
    // The profile is committed; a scheduling failure is retried on the next foreground.
    await Promise.allSettled([dispatch(loadTodayChallenge()), dispatch(syncReminder())]);
  };
}
