import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { KeyboardAvoidingBody } from '../../components/KeyboardAvoidingBody.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';

interface AuthStepProps {
  headerTitle: string;
  title: string;
  description: ReactNode;
  onBack?: () => void;
  /** Sits directly above the keyboard when the screen is tall enough, and scrolls otherwise. */
  footer: ReactNode;
  children: ReactNode;
}

export function AuthStep({ headerTitle, title, description, onBack, footer, children }: AuthStepProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScreenHeader title={headerTitle} onBack={onBack} />
      <KeyboardAvoidingBody>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
          <View style={styles.introduction}>
            <AppText role="heading" variant="display">
              {title}
            </AppText>
            <AppText color="secondaryText">{description}</AppText>
          </View>
          {children}
          <View style={styles.footer}>{footer}</View>
        </ScrollView>
      </KeyboardAvoidingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  introduction: { gap: spacing.sm },
  footer: { gap: spacing.sm, marginTop: 'auto' },
});
