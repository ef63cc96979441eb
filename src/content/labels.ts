/** Display names for enum values that several features show. */
import type { Difficulty, Setting } from '../types/enums';
import type { IconName } from '../types/icons';

export const SETTING_LABELS: Record<Setting, string> = {
  work: 'Work',
  party: 'Party',
  conference: 'Conference',
  date: 'Date',
  neighbour: 'Neighbour',
  family: 'Family',
  general: 'General',
};

/** Plural subjects for sentences such as "Parties feel hardest". */
export const SETTING_PLURAL_LABELS: Record<Setting, string> = {
  work: 'Work chats',
  party: 'Parties',
  conference: 'Conferences',
  date: 'Dates',
  neighbour: 'Chats with neighbours',
  family: 'Family chats',
  general: 'Everyday chats',
};

export const SETTING_ICONS: Record<Setting, IconName> = {
  work: 'briefcase',
  party: 'balloon',
  conference: 'id-card',
  date: 'heart',
  neighbour: 'home',
  family: 'people',
  general: 'cafe',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};
