import { useState } from 'react';

import { useStoreSelector } from '../../../store/hooks';
import { selectIsVoiceAvailable } from '../../../store/selectors';
import type { InputMethod } from '../../../types/enums';

interface InputMethodState {
  inputMethod: InputMethod;
  /** From tapping, whichever of voice and typing was used last. From either of those, tapping. */
  alternativeMethod: InputMethod;
  setInputMethod(inputMethod: InputMethod): void;
}

/** Typing replaces voice for as long as voice is unavailable. */
export function useInputMethod(initialMethod: InputMethod): InputMethodState {
  const isVoiceAvailable = useStoreSelector(selectIsVoiceAvailable);
  const [isTapping, setIsTapping] = useState(initialMethod === 'tap');
  const [prefersTyping, setPrefersTyping] = useState(initialMethod === 'text');
  const freeMethod = isVoiceAvailable && !prefersTyping ? 'voice' : 'text';

  return {
    inputMethod: isTapping ? 'tap' : freeMethod,
    alternativeMethod: isTapping ? freeMethod : 'tap',
    setInputMethod(inputMethod) {
      setIsTapping(inputMethod === 'tap');
      if (inputMethod !== 'tap') setPrefersTyping(inputMethod === 'text');
    },
  };
}
