import { useState } from 'react';

import { ExitGuard } from '../../../../components/ui';
import type { ScenarioNode } from '../../../../content/types';
import { useDevice } from '../../../../device/deviceContext';
import { shuffleItems } from '../../../../lib/random';
import type { Reply } from '../../../../rules/scenarioReply';
import type { InputMethod } from '../../../../types/enums';
import { ReplyHint } from './ReplyHint';
import { TapInput } from './TapInput';
import { TypedInput } from './TypedInput';
import { VoiceInput } from './VoiceInput';

interface ReplyPanelProps {
  node: ScenarioNode;
  inputMethod: InputMethod;
  onInputMethodChange(inputMethod: InputMethod): void;
  /** Called when the learner starts to record, starts to type or asks for a hint. */
  onReplyStart(): void;
  onReply(reply: Reply): Promise<void>;
}

/** The controls for one turn. The option order, draft and hint survive a change of input method. */
export function ReplyPanel({
  node,
  inputMethod,
  onInputMethodChange,
  onReplyStart,
  onReply,
}: ReplyPanelProps) {
  const { getRandom } = useDevice();
  const [shuffledOptions] = useState(() => shuffleItems(node.options, getRandom));
  const [draft, setDraft] = useState({ text: '', isSpoken: false });
  const [isHintVisible, setIsHintVisible] = useState(false);

  const hintButton = {
    label: isHintVisible ? 'Hide' : 'Hint',
    onPress() {
      setIsHintVisible(!isHintVisible);
      onReplyStart();
    },
  };
  const sharedProps = { hintButton, onInputMethodChange, onStart: onReplyStart };

  return (
    <>
      {isHintVisible && inputMethod !== 'tap' && <ReplyHint node={node} />}
      {inputMethod === 'tap' && (
        <TapInput
          options={shuffledOptions}
          onSubmit={(option) => onReply({ inputMethod, optionIndex: node.options.indexOf(option) })}
        />
      )}
      {inputMethod === 'voice' && (
        <VoiceInput
          {...sharedProps}
          vocabularyHints={[...new Set(node.options.flatMap(({ keywords }) => keywords))]}
          draftText={draft.isSpoken ? draft.text : ''}
          onDraftChange={(text) => setDraft({ text, isSpoken: true })}
          onSubmit={(text) => onReply({ inputMethod, text })}
        />
      )}
      {inputMethod === 'text' && (
        <TypedInput
          {...sharedProps}
          draftText={draft.text}
          onDraftChange={(text) => setDraft({ text, isSpoken: false })}
          onSubmit={(text) => onReply({ inputMethod, text })}
        />
      )}
      <ExitGuard
        isEnabled={draft.text.trim() !== ''}
        title="Leave without sending?"
        message="The reply you've started won't be kept."
        confirmLabel="Leave"
        cancelLabel="Keep my reply"
      />
    </>
  );
}
