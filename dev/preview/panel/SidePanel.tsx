import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../mobile/src/components/AppText.tsx';
import { Wordmark } from '../../../mobile/src/components/Wordmark.tsx';
import { spacing } from '../../../mobile/src/config/theme.ts';
import type { SentSignInCode } from '../../backend/signInCodeLookup.ts';
import { DEMO_ACCOUNT_ENTRIES, getDemoEmail } from '../../seed/demoAccounts.ts';
import { LocationControls } from './LocationControls.tsx';
import { PanelSection } from './PanelSection.tsx';

const FEATURED_ACCOUNTS = DEMO_ACCOUNT_ENTRIES.filter(([, account]) => account.role);

export function SidePanel({ latestCode }: { latestCode: SentSignInCode | undefined }): ReactElement {
  return (
    <ScrollView role="complementary" style={styles.panel} contentContainerStyle={styles.content}>
      <Wordmark fontSize={28} />
      <PanelSection title="Latest sign-in code">
        <AppText variant="display" color="primaryTint" style={styles.code}>
          {latestCode?.code ?? '······'}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {latestCode ? `Sent to ${latestCode.to}` : 'Ask for a code on the phone.'}
        </AppText>
      </PanelSection>
      <PanelSection title="Demo accounts">
        {FEATURED_ACCOUNTS.map(([accountKey, account]) => (
          <View key={accountKey}>
            <AppText variant="label">{getDemoEmail(accountKey)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {account.role}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" color="secondaryText">
          Any other address signs up. Use a private window to be two people at once.
        </AppText>
      </PanelSection>
      <LocationControls />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 290, maxHeight: '97%' },
  content: { gap: spacing.lg },
  code: { letterSpacing: 4 },
});
