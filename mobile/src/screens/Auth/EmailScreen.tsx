import type { StackScreenProps } from '@react-navigation/stack';
import { emailSchema } from '@sidelight/contracts';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import heroImage from '../../../assets/sign-in-hero.jpg';
import { useRequestCode } from '../../api/auth.ts';
import { getErrorMessage } from '../../api/requestError.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { TextField } from '../../components/TextField.tsx';
import { Wordmark } from '../../components/Wordmark.tsx';
import { spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import type { AuthStackParams } from '../../navigation/routes.ts';

export function EmailScreen({ navigation }: StackScreenProps<AuthStackParams, 'Email'>): ReactElement {
  const [emailText, setEmailText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const codeRequest = useRequestCode();
  const paddingBottom = useBottomPadding();

  function changeEmail(text: string): void {
    setEmailText(text);
    setErrorMessage(undefined);
  }

  function submitEmail(): void {
    if (codeRequest.isPending) return;
    const { data: email, error: validationError } = emailSchema.safeParse(emailText);
    setErrorMessage(validationError?.issues[0].message);
    if (!email) return;
    codeRequest.mutate(email, {
      onSuccess: (delivery) => navigation.navigate('Code', { email, delivery }),
      onError: (error) => setErrorMessage(getErrorMessage(error)),
    });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Image source={heroImage} accessibilityLabel="" contentPosition="bottom" style={styles.hero} />
        <View style={styles.form}>
          <View style={styles.introduction}>
            <Wordmark fontSize={46} />
            <AppText variant="strong" weight="medium" color="bodyText">
              Photo walks, good light, good company.
            </AppText>
          </View>
          <TextField
            label="Your email"
            isLabelHidden
            placeholder="Your email"
            icon="mail-outline"
            value={emailText}
            error={errorMessage}
            onChangeText={changeEmail}
            onSubmitEditing={submitEmail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Button label="Send code" isBusy={codeRequest.isPending} onPress={submitEmail} />
          <AppText variant="caption" color="secondaryText" isCentered style={styles.footnote}>
            No password. We’ll email you a six-digit code.
          </AppText>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { flex: 1, minHeight: 72, marginBottom: -spacing.xl },
  form: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  introduction: { gap: spacing.sm, marginBottom: spacing.lg },
  footnote: { marginTop: spacing.xs, marginBottom: spacing.md },
});
