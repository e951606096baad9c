import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, spacing, type ColorName } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import type { IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';

const VIEWFINDER_PATH =
  'M2 30V18Q2 2 18 2H30M138 2h12q16 0 16 16v12M166 106v12q0 16-16 16h-12M30 134H18q-16 0-16-16v-12';

interface EmptyStateProps {
  /** An icon is drawn inside a viewfinder; an element is shown as it is. */
  picture: IconName | ReactElement;
  color?: ColorName;
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({
  picture,
  color = 'primaryTint',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {typeof picture === 'string' ? (
        <View aria-hidden style={styles.viewfinder}>
          <Svg width={168} height={136} style={StyleSheet.absoluteFill}>
            <Circle cx={84} cy={68} r={60} fill={colors[color]} opacity={0.05} />
            <Path
              d={VIEWFINDER_PATH}
              fill="none"
              stroke={colors.secondaryText}
              strokeOpacity={0.6}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </Svg>
          <IconTile icon={picture} color={color} size={76} />
        </View>
      ) : (
        picture
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  viewfinder: { width: 168, height: 136, alignItems: 'center', justifyContent: 'center' },
  text: { gap: spacing.sm, maxWidth: 270 },
  actions: { gap: spacing.sm, width: 270 },
});
