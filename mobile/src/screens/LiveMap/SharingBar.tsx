import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, sizes, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { stopSharing } from '../../services/locationSharing.service.ts';
import { showErrorToast } from '../../stores/toastStore.ts';
import { useSharingStatus } from './sharingStatus.ts';

/** Sits above the tabs while sharing is on, and opens the Live Map. */
export function SharingBar(): ReactElement | null {
  const navigation = useAppNavigation();
  const status = useSharingStatus();
  if (!status) return null;

  const { share, interruptionText, isForegroundOnly } = status;
  const title = isForegroundOnly ? 'Sharing while the app is open' : 'Sharing your location';
  const subtitle = interruptionText ?? share.walkTitle;
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${title}. ${subtitle}. Open the Live Map`}
        pressedScale={0.98}
        onPress={() => navigation.navigate('LiveMap', { walkId: share.walkId })}
        style={styles.link}
      >
        <IconTile icon="navigate" color={interruptionText === null ? 'highlight' : 'warning'} size={36} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <Button
        label="Stop"
        accessibilityLabel="Stop sharing"
        variant="link"
        size="small"
        onPress={() => void stopSharing().catch(showErrorToast)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.field },
  text: { flex: 1 },
});
