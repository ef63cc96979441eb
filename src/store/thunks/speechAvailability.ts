import type { Thunk } from '../createStore';
import { speechAvailabilityChecked } from '../slices/capabilitiesSlice';

export function checkSpeechAvailability(): Thunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(speechAvailabilityChecked(await device.speech.getAvailability()));
  };
}
