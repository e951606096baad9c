import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { IconButton, type IconButtonVariant } from './IconButton.tsx';

export function BackButton({ variant, onPress }: { variant?: IconButtonVariant; onPress?: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-back" label="Back" variant={variant} onPress={onPress ?? (() => navigation.goBack())} />
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  onBack?: () => void;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** The header of a stacked screen. */
export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

/** The header of one of the four tabs. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.1} style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
  tabTitle: { flexGrow: 1 },
});
