import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { HapticEffect } from '../../../device/haptics/types';
import type { Conversation } from '../../../rules/scenarioConversation';
import { useHaptics } from '../../../store/hooks';
import type { Rating } from '../../../types/enums';
import { buildTurnAnnouncement } from '../lib/turnAnnouncement';

const HAPTIC_EFFECTS: Record<Rating, HapticEffect> = {
  good: 'correct',
  okay: 'selection',
  weak: 'incorrect',
};

/** Plays a haptic and an announcement for each turn added after mount. Memoise `conversation`. */
export function useTurnEffects(
  conversation: Conversation,
  partnerName: string,
  isScored: boolean,
): void {
  const playHaptic = useHaptics();
  const exchange = conversation.exchanges.at(-1);
  const nextPrompt = conversation.prompt;
  const [initialTurn] = useState(exchange?.turn);

  useEffect(() => {
    if (!exchange || exchange.turn === initialTurn) return;
    playHaptic(HAPTIC_EFFECTS[exchange.turn.rating ?? 'okay']);
    AccessibilityInfo.announceForAccessibility(
      buildTurnAnnouncement({ exchange, nextPrompt, partnerName, isScored }),
    );
  }, [exchange, initialTurn, isScored, nextPrompt, partnerName, playHaptic]);
}
