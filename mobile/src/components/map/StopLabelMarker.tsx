import type { Point } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme.ts';
import { AppText } from '../AppText.tsx';
import { AppMapMarker } from './AppMap.tsx';

const LABEL_SIZE = { width: 132, height: 36 };
const LABEL_ANCHOR = { x: 0.5, y: 1 };

export function StopLabelMarker({ point, name }: { point: Point; name: string }): ReactElement {
  return (
    <AppMapMarker point={point} accessibilityLabel={name} size={LABEL_SIZE} anchor={LABEL_ANCHOR} redrawKey={name}>
      <View style={styles.label}>
        <AppText variant="badge" numberOfLines={1} allowFontScaling={false}>
          {name}
        </AppText>
      </View>
    </AppMapMarker>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
