import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconButton,
  ListItem,
  Overline,
  Row,
  Text,
  TextEditSheet,
} from '../../../components/ui';
import { MAX_TEXT_LENGTH, validateTextLength } from '../../../rules/textLimits';
import { layoutStyles, spacing } from '../../../theme';

interface EditableTextCardProps {
  /** A lower-case noun that completes "Your …", "Add your …" and "Edit your …". */
  subject: string;
  text: string;
  /** Shown on the card while `text` is empty. */
  emptyHint: string;
  fieldLabel: string;
  fieldDescription: string;
  placeholder: string;
  onSave(text: string): Promise<unknown>;
}

/** A pocket card section in the learner's own words. */
export function EditableTextCard({
  subject,
  text,
  emptyHint,
  fieldLabel,
  fieldDescription,
  placeholder,
  onSave,
}: EditableTextCardProps) {
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);
  const title = `Your ${subject}`;

  return (
    <>
      {text === '' ? (
        <ListItem
          isCard
          icon="add"
          tone="accent"
          title={`Add your ${subject}`}
          subtitle={emptyHint}
          trailing={false}
          onPress={openEditor}
        />
      ) : (
        <Card>
          <Row>
            <View style={layoutStyles.fill}>
              <Overline>{title}</Overline>
            </View>
            <View style={styles.editButton}>
              <IconButton
                icon="create-outline"
                label={`Edit your ${subject}`}
                onPress={openEditor}
              />
            </View>
          </Row>
          <Text variant="titleSmall">{text}</Text>
        </Card>
      )}
      {isEditing && (
        <TextEditSheet
          multiline
          title={title}
          description={fieldDescription}
          label={fieldLabel}
          placeholder={placeholder}
          initialText={text}
          validateText={(editedText) => validateTextLength(editedText, MAX_TEXT_LENGTH)}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Lets the button's touch target extend into the card's padding.
  editButton: { marginVertical: -spacing.smd, marginRight: -spacing.smd },
});
