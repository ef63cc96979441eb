export { QuizScreen } from './screens/QuizScreen';
