export { LessonLink } from './components/LessonLink';
export { LearnScreen } from './screens/LearnScreen';
export { LessonScreen } from './screens/LessonScreen';
export { TrackScreen } from './screens/TrackScreen';
