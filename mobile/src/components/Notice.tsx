import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, spacing, type ColorName } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import type { IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';

interface NoticeProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message?: string;
  /** A small button at the end of the row. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted status card. It is opaque, so it can float over a map. */
export function Notice({ icon, color, title, message, action, style }: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { borderColor: applyOpacity(colors[color], 0.35) }, style]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(colors[color], 0.1) }]} />
      <IconTile icon={icon} color={color} />
      <View accessible style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {message ? (
          <AppText variant="caption" weight="regular" color="bodyText">
            {message}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: 20,
    borderWidth: 1,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
