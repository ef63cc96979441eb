export const DRAFT_KEPT_MESSAGE = 'Draft kept in your journal.';
export const DRAFT_DISCARDED_MESSAGE = 'Draft discarded.';

export function getCreatedMessage(earnedXp: number): string {
  return earnedXp > 0
    ? `Reflection saved. +${earnedXp} XP`
    : "Reflection saved. Two a day earn XP, and you have today's two.";
}

export function getUpdatedMessage(hasXpToday: boolean): string {
  return hasXpToday
    ? 'Changes saved. Edits earn no XP.'
    : 'Changes saved. Edits earn no XP, but a new reflection does.';
}

export function getDeletedMessage(removedXp: number): string {
  return removedXp > 0
    ? `Reflection deleted, along with its ${removedXp} XP.`
    : 'Reflection deleted.';
}
