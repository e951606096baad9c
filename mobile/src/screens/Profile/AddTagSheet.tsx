import { flairTagSchema, MAX_FLAIR_TAG_LENGTH } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { TextField } from '../../components/TextField.tsx';
import { spacing } from '../../config/theme.ts';
import { TagChip } from './TagChip.tsx';

interface TagFormProps {
  fieldLabel: string;
  suggestions: string[];
  onAdd: (tag: string) => void;
}

export function AddTagSheet({ onClose, ...formProps }: TagFormProps & { onClose: () => void }): ReactElement {
  const title = `Add a ${formProps.fieldLabel.toLowerCase()}`;
  return (
    <Sheet label={title} onClose={onClose}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <TagForm {...formProps} />
    </Sheet>
  );
}

function TagForm({ fieldLabel, suggestions, onAdd }: TagFormProps): ReactElement {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submitTag(): void {
    const result = flairTagSchema.safeParse(text);
    if (result.success) onAdd(result.data);
    else setErrorMessage(result.error.issues[0].message);
  }

  return (
    <>
      <TextField
        label={fieldLabel}
        placeholder="Type your own, or pick one"
        value={text}
        lengthLimit={MAX_FLAIR_TAG_LENGTH}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitTag}
        autoCorrect={false}
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((tag) => (
            <TagChip key={tag} label={tag} isSelected={false} onPress={() => onAdd(tag)} />
          ))}
        </View>
      )}
      <Button label="Add" onPress={submitTag} />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
