import askingAndListening from '../../assets/content/quiz/asking-and-listening.json';
import firstWords from '../../assets/content/quiz/first-words.json';
import groupsAndNetworking from '../../assets/content/quiz/groups-and-networking.json';
import keepingItGoing from '../../assets/content/quiz/keeping-it-going.json';
import leavingAndFollowingUp from '../../assets/content/quiz/leaving-and-following-up.json';
import makingFriends from '../../assets/content/quiz/making-friends.json';
import readyToTalk from '../../assets/content/quiz/ready-to-talk.json';
import steadyNerves from '../../assets/content/quiz/steady-nerves.json';
import type { QuizQuestion } from './types';

const QUESTIONS: QuizQuestion[] = [
  ...firstWords,
  ...steadyNerves,
  ...readyToTalk,
  ...askingAndListening,
  ...keepingItGoing,
  ...groupsAndNetworking,
  ...makingFriends,
  ...leavingAndFollowingUp,
];

const QUESTIONS_BY_ID = new Map(QUESTIONS.map((question) => [question.id, question]));

export function listQuizQuestions(): readonly QuizQuestion[] {
  return QUESTIONS;
}

/** For ids from stored records, which may refer to a question that this version lacks. */
export function findQuizQuestion(questionId: string): QuizQuestion | undefined {
  return QUESTIONS_BY_ID.get(questionId);
}
