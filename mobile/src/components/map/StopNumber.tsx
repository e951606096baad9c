import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, mapColors, radii } from '../../config/theme.ts';
import { AppText } from '../AppText.tsx';

/** A disc of 26 points in a dark ring, which separates it from the route line. */
export const STOP_NUMBER_SIZE = { width: 30, height: 30 };

interface StopNumberProps {
  number: number;
  color?: string;
  ringColor?: string;
}

export function StopNumber({
  number,
  color = colors.text,
  ringColor = mapColors.routeCasing,
}: StopNumberProps): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: color, borderColor: ringColor }]}>
      <AppText variant="caption" weight="extrabold" color="onPrimary" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    ...STOP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
  },
});
