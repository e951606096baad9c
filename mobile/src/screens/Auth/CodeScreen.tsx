import type { StackScreenProps } from '@react-navigation/stack';
import { SIGN_IN_CODE_LENGTH } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequestCode, useVerifyCode, type CodeDelivery } from '../../api/auth.ts';
import { getErrorMessage, hasErrorCode, isRefusal } from '../../api/requestError.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { FieldError } from '../../components/FieldError.tsx';
import { sizes, spacing } from '../../config/theme.ts';
import type { AuthStackParams } from '../../navigation/routes.ts';
import { showErrorToast, showSuccessToast } from '../../stores/toastStore.ts';
import { AuthStep } from './AuthStep.tsx';
import { CodeInput } from './CodeInput.tsx';
import { ResendButton } from './ResendButton.tsx';

function getErrorHint(error: unknown): string | undefined {
  if (hasErrorCode(error, 'CODE_INCORRECT')) return 'Check the newest email and try again.';
  if (hasErrorCode(error, 'CODE_EXPIRED', 'CODE_ATTEMPTS_EXCEEDED')) return 'Ask for a new one below.';
  return undefined;
}

export function CodeScreen({ navigation, route }: StackScreenProps<AuthStackParams, 'Code'>): ReactElement {
  const { email, delivery } = route.params;
  const [code, setCode] = useState('');
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate({ email, code: nextCode });
  }

  function handleDelivery(nextDelivery: CodeDelivery): void {
    navigation.setParams({ delivery: nextDelivery });
    if (!nextDelivery.isNewCode) return;
    setCode('');
    verification.reset();
    showSuccessToast('A new code is on its way.');
  }

  return (
    <AuthStep
      headerTitle="Sign in"
      title="Check your email"
      description={
        <>
          We sent a six-digit code to{'\n'}
          <AppText weight="semibold">{email}</AppText>
        </>
      }
      footer={
        <>
          <View style={styles.links}>
            <ResendButton
              key={delivery.resendAtMs}
              resendAtMs={delivery.resendAtMs}
              isBusy={codeRequest.isPending}
              onPress={() => codeRequest.mutate(email, { onSuccess: handleDelivery, onError: showErrorToast })}
            />
            <Button label="Change email" variant="link" size="small" onPress={() => navigation.goBack()} />
          </View>
          <Button
            label="Continue"
            isBusy={verification.isPending}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            onPress={() => verification.mutate({ email, code })}
          />
        </>
      }
    >
      <View style={styles.field}>
        <CodeInput code={code} isInvalid={isRefusal(verification.error)} onChange={changeCode} />
        {verification.isError && (
          <FieldError message={getErrorMessage(verification.error)} hint={getErrorHint(verification.error)} />
        )}
      </View>
    </AuthStep>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
});
