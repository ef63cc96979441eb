import type { Profile } from '../../types/records';
import type { Thunk } from '../createStore';
import { profileLoaded } from '../slices/profileSlice';

/** Merges `changes` into the stored profile. No badge or total depends on the profile. */
export function updateProfile(changes: Partial<Profile>): Thunk {
  return async (dispatch, _getState, { repository }) => {
    const profile = await repository.runTransaction(async (tables) => {
      const storedProfile = await tables.profile.findProfile();
      if (!storedProfile) throw new Error('updateProfile requires a stored profile');
      const updatedProfile = { ...storedProfile, ...changes };
      await tables.profile.saveProfile(updatedProfile);
      return updatedProfile;
    });
    dispatch(profileLoaded(profile));
  };
}
