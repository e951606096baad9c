import { Children, Fragment, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { Divider } from '../../components/Divider.tsx';
import type { IconName } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { spacing, type ColorName } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';

export const ROW_PICTURE_SIZE = 36;

export function SettingsScrollView({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomPadding();
  return <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>;
}

export function SettingsIntroduction({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

/** A card with one child per row. */
export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="secondaryText">
          {title}
        </AppText>
      )}
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider leftInset={spacing.lg + ROW_PICTURE_SIZE + spacing.md} />}
            <View style={styles.row}>{row}</View>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface SettingsRowProps extends Omit<ComponentProps<typeof ListRow>, 'leading' | 'style'> {
  icon: IconName;
  iconColor?: ColorName;
}

export function SettingsRow({ icon, iconColor, ...rowProps }: SettingsRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} color={iconColor} size={ROW_PICTURE_SIZE} />}
      style={rowProps.subtitle !== undefined && styles.tallRow}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  group: { gap: spacing.sm },
  row: { paddingHorizontal: spacing.lg },
  tallRow: { paddingVertical: spacing.md },
});
