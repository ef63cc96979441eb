import askingAndListening from '../../assets/content/lessons/asking-and-listening.json';
import firstWords from '../../assets/content/lessons/first-words.json';
import groupsAndNetworking from '../../assets/content/lessons/groups-and-networking.json';
import keepingItGoing from '../../assets/content/lessons/keeping-it-going.json';
import leavingAndFollowingUp from '../../assets/content/lessons/leaving-and-following-up.json';
import makingFriends from '../../assets/content/lessons/making-friends.json';
import readyToTalk from '../../assets/content/lessons/ready-to-talk.json';
import steadyNerves from '../../assets/content/lessons/steady-nerves.json';
import type { Lesson } from './types';

const LESSONS = [
  ...firstWords,
  ...steadyNerves,
  ...readyToTalk,
  ...askingAndListening,
  ...keepingItGoing,
  ...groupsAndNetworking,
  ...makingFriends,
  ...leavingAndFollowingUp,
] as Lesson[];

const LESSONS_BY_ID = new Map(LESSONS.map((lesson) => [lesson.id, lesson]));

/** In course order. */
export function listLessons(): readonly Lesson[] {
  return LESSONS;
}

export function listTrackLessons(trackId: string): Lesson[] {
  return LESSONS.filter((lesson) => lesson.trackId === trackId);
}

/** For ids from stored records, which may refer to a lesson that this version lacks. */
export function findLesson(lessonId: string): Lesson | undefined {
  return LESSONS_BY_ID.get(lessonId);
}

/** For ids from bundled content, which the content tests guarantee to resolve. */
export function getLesson(lessonId: string): Lesson {
  const lesson = findLesson(lessonId);
  if (!lesson) throw new Error(`Unknown lessonId "${lessonId}"`);
  return lesson;
}
