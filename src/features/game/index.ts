export { GameScreen } from './screens/GameScreen';
