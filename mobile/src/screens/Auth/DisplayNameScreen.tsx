import type { StackScreenProps } from '@react-navigation/stack';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useUpdateCurrentUser } from '../../api/currentUser.ts';
import { getErrorMessage } from '../../api/requestError.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { TextField } from '../../components/TextField.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { sizes, spacing } from '../../config/theme.ts';
import type { AuthStackParams } from '../../navigation/routes.ts';
import { signOut } from '../../services/session.service.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { AuthStep } from './AuthStep.tsx';
import { NamePreview } from './NamePreview.tsx';

/** Below this window height, the picture would push the field under the keyboard. */
const MIN_HEIGHT_FOR_PICTURE = 760;

export function DisplayNameScreen({ navigation }: StackScreenProps<AuthStackParams, 'DisplayName'>): ReactElement {
  const user = useCurrentUser();
  const [nameText, setNameText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const userUpdate = useUpdateCurrentUser();
  const { height, fontScale } = useWindowDimensions();

  function changeName(text: string): void {
    setNameText(text);
    setErrorMessage(undefined);
  }

  function submitName(): void {
    if (userUpdate.isPending) return;
    const { data: displayName, error: validationError } = displayNameSchema.safeParse(nameText);
    setErrorMessage(validationError?.issues[0].message);
    if (displayName)
      userUpdate.mutate({ displayName }, { onError: (error) => setErrorMessage(getErrorMessage(error)) });
  }

  return (
    <AuthStep
      headerTitle="One last thing"
      title="What’s your name?"
      description="So the group knows who to look out&nbsp;for."
      onBack={() => void signOut()}
      footer={
        <>
          <Touchable role="link" onPress={() => navigation.navigate('CommunityRules')} style={styles.rulesLink}>
            <AppText variant="caption" color="secondaryText" isCentered>
              By continuing you accept the{' '}
              <AppText variant="caption" weight="bold" color="primaryTint">
                community&nbsp;rules
              </AppText>
              .
            </AppText>
          </Touchable>
          <Button label="Find a walk" isBusy={userUpdate.isPending} onPress={submitName} />
        </>
      }
    >
      {height / fontScale >= MIN_HEIGHT_FOR_PICTURE && <NamePreview userId={user.id} displayName={nameText} />}
      <TextField
        label="Display name"
        value={nameText}
        lengthLimit={MAX_DISPLAY_NAME_LENGTH}
        error={errorMessage}
        onChangeText={changeName}
        onSubmitEditing={submitName}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus
      />
    </AuthStep>
  );
}

const styles = StyleSheet.create({
  rulesLink: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
