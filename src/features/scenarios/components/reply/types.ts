import type { InputMethod } from '../../../../types/enums';

/** Shared by the voice and typing controls. */
export interface FreeInputProps {
  /** Words that were captured or typed but not sent. */
  draftText: string;
  hintButton: { label: string; onPress(): void };
  onDraftChange(text: string): void;
  onInputMethodChange(inputMethod: InputMethod): void;
  /** Called when the learner starts to record or type. */
  onStart(): void;
  onSubmit(text: string): Promise<void>;
}
