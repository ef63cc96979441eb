import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { GameBoard } from '../components/GameBoard';
import { GameIntro } from '../components/GameIntro';
import { GameResultView } from '../components/GameResultView';
import { useGameSession } from '../hooks/useGameSession';

export function GameScreen() {
  const { status, startGame, answerCard, pauseGame, resumeGame } = useGameSession();
  return (
    // Mounted here instead of at the app's root, which keeps Gesture Handler out of start-up.
    <GestureHandlerRootView>
      {status === 'idle' && <GameIntro onStart={startGame} />}
      {(status === 'playing' || status === 'paused') && (
        <GameBoard
          isPaused={status === 'paused'}
          onAnswer={answerCard}
          onPause={pauseGame}
          onResume={resumeGame}
        />
      )}
      {status === 'finished' && <GameResultView onRepeat={startGame} />}
    </GestureHandlerRootView>
  );
}
