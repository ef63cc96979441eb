import { AnswerButton, Overline, useSubmit } from '../../../../components/ui';
import type { ScenarioOption } from '../../../../content/types';
import { DoubleTapGuard } from '../DoubleTapGuard';

interface TapInputProps {
  options: readonly ScenarioOption[];
  onSubmit(option: ScenarioOption): Promise<void>;
}

export function TapInput({ options, onSubmit }: TapInputProps) {
  const submitOption = useSubmit(onSubmit);
  return (
    <DoubleTapGuard>
      <Overline>Your reply</Overline>
      {options.map((option) => (
        <AnswerButton
          key={option.text}
          text={option.text}

          onPress={() => submitOption(option)}
        />
      ))}
    </DoubleTapGuard>
  );
}
