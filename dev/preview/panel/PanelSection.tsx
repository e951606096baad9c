import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../mobile/src/components/AppText.tsx';
import { Card } from '../../../mobile/src/components/Card.tsx';
import { spacing } from '../../../mobile/src/config/theme.ts';

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card style={styles.section}>
      <AppText variant="overline" color="secondaryText">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
