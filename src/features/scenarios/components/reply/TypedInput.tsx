import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Icon,
  LabelledInput,
  Row,
  Text,
  Touchable,
  useSubmit,
} from '../../../../components/ui';
import { countCharacters } from '../../../../lib/text';
import { MAX_TYPED_REPLY_LENGTH, validateTypedReply } from '../../../../rules/scenarioReply';
import { useStoreSelector } from '../../../../store/hooks';
import { selectIsVoiceAvailable } from '../../../../store/selectors';
import { cornerRadius, createStyleHook, layoutStyles } from '../../../../theme';
import { DoubleTapGuard } from '../DoubleTapGuard';
import type { FreeInputProps } from './types';

export function TypedInput({
  draftText,
  hintButton,
  onDraftChange,
  onInputMethodChange,
  onStart,
  onSubmit,
}: FreeInputProps) {
  const styles = useStyles();
  const isVoiceAvailable = useStoreSelector(selectIsVoiceAvailable);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const characterCount = countCharacters(draftText.trim());
  const error = validateTypedReply(draftText);

  const sendDraft = useSubmit(async () => {
    setHasSubmitted(true);
    if (!error) await onSubmit(draftText.trim());
  });

  return (
    <>
      <Row align="flex-start">
        <View style={layoutStyles.fill}>
          <LabelledInput
            label="Your reply"
            isLabelHidden
            multiline
            placeholder="What would you say?"
            value={draftText}
            onChangeText={onDraftChange}
            onFocus={onStart}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={() => sendDraft()}
            error={hasSubmitted || characterCount > MAX_TYPED_REPLY_LENGTH ? error : undefined}
            style={styles.input}
          />
        </View>
        <DoubleTapGuard>
          <Touchable
            aria-label="Send"

            onPress={sendDraft}
            style={styles.sendButton}
          >
            <Icon name="arrow-up" size={24} color="onBrand" />
          </Touchable>
        </DoubleTapGuard>
      </Row>
      <Row canWrap>
        {isVoiceAvailable && (
          <Button
            isCompact
            variant="secondary"
            icon="mic-outline"
            label="Speak"
            onPress={() => onInputMethodChange('voice')}
          />
        )}
        <Button {...hintButton} isCompact variant="secondary" icon="bulb-outline" />
        <Text variant="caption" color="softText" align="right" style={layoutStyles.grow}>
          {characterCount}/{MAX_TYPED_REPLY_LENGTH}
        </Text>
      </Row>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: { minHeight: 48, maxHeight: 116 },
  sendButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.brand.foreground,
  },
}));
