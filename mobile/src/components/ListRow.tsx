import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, type ColorName } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface ListRowProps {
  leading?: ReactNode;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the whole row one button, so `trailing` must then be no control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  hasChevron,
  onPress,
  style,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} pressedScale={0.98} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
