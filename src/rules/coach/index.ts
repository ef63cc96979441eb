export { classifyReply, type ReplyKind } from './analyzeReply';
export { coachReply, type CoachFeedback, type CoachInput, type Strength } from './coachReply';
export type { QuestionForm } from './questionForm';
export type { Suggestion } from './suggestions';
