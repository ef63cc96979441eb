import type { SpeechAvailability } from '../../device/speech/types';
import type { Thunk } from '../createStore';
import { speechAvailabilityChecked } from '../slices/capabilitiesSlice';

export function checkSpeechAvailability(): Thunk<SpeechAvailability> {
  return async (dispatch, _getState, { device }) => {
    const availability = await device.speech.getAvailability();
    dispatch(speechAvailabilityChecked(availability));
    return availability;
  };
}
