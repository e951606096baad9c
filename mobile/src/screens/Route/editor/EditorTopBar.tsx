import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText.tsx';
import { Button } from '../../../components/Button.tsx';
import { Icon } from '../../../components/Icon.tsx';
import { MAP_CONTROL_STYLE } from '../../../components/map/mapControlStyle.ts';
import { MapTopBar } from '../../../components/map/MapTopBar.tsx';
import { radii, spacing } from '../../../config/theme.ts';
import { formatDistance } from '../../../utils/numberFormat.ts';
import { formatEstimate } from '../routeFormat.ts';

/** On a narrower screen the duration goes below the distance. */
const MIN_WIDTH_FOR_ONE_LINE = 390;

interface EditorTopBarProps {
  hasRoute: boolean;
  distanceM: number;
  durationMinutes: number;
  isSaving: boolean;
  onSave: () => void;
}

export function EditorTopBar({
  hasRoute,
  distanceM,
  durationMinutes,
  isSaving,
  onSave,
}: EditorTopBarProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isOneLine = width / fontScale >= MIN_WIDTH_FOR_ONE_LINE;
  return (
    <MapTopBar>
      <View accessible style={styles.summary}>
        <Icon name="walk" size={18} color="primaryTint" />
        <AppText
          variant="label"
          weight="bold"
          maxFontSizeMultiplier={1.1}
          numberOfLines={isOneLine ? 1 : 2}
          style={styles.text}
        >
          {hasRoute ? formatDistance(distanceM) : 'New route'}
          {hasRoute && (
            <AppText variant="label" weight="regular" color="bodyText" maxFontSizeMultiplier={1.1}>
              {isOneLine ? ' · ' : '\n'}
              {formatEstimate(durationMinutes)}
            </AppText>
          )}
        </AppText>
      </View>
      <Button
        label="Done"
        size="small"
        isDisabled={!hasRoute}
        isBusy={isSaving}
        onPress={onSave}
        style={styles.button}
      />
    </MapTopBar>
  );
}

const styles = StyleSheet.create({
  summary: { ...MAP_CONTROL_STYLE, flex: 1, justifyContent: 'center', gap: 6, paddingHorizontal: spacing.sm },
  text: { flexShrink: 1 },
  button: { paddingHorizontal: spacing.gutter, borderRadius: radii.round },
});
