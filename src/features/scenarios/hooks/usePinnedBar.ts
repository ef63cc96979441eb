import { useEffect, useState } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';

const MAX_PINNED_HEIGHT = 100;

/** A bar stays pinned unless large text or the keyboard would leave too little room below it. */
export function usePinnedBar() {
  const [isTooTall, setIsTooTall] = useState(false);
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return {
    isBarPinned: !isTooTall && !isKeyboardVisible,
    handleBarLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setIsTooTall(nativeEvent.layout.height > MAX_PINNED_HEIGHT),
  };
}
