import type { Point } from '@sidelight/contracts';
import { memo, useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import type { AvatarUser } from '../../components/Avatar.tsx';
import { AppMapMarker } from '../../components/map/AppMap.tsx';
import { applyOpacity, colors, radii, type ColorName } from '../../config/theme.ts';
import { MarkerAvatar } from './MarkerAvatar.tsx';

const LABEL_HEIGHT = 20;
const LABEL_OVERLAP = 4;
const STALE_OPACITY = 0.85;

interface MarkerStyle {
  avatarSize: number;
  /** The height of the area that holds the avatar with its badge or halo. */
  frameHeight: number;
  width: number;
  zIndex: number;
  ringColor: ColorName;
  /** A filled label; without it the label is dark. */
  labelColor?: ColorName;
}

const VARIANT_STYLES: Record<'compact' | 'regular' | 'viewer' | 'host' | 'selected', MarkerStyle> = {
  compact: { avatarSize: 26, frameHeight: 26, width: 56, zIndex: 11, ringColor: 'background' },
  regular: { avatarSize: 40, frameHeight: 40, width: 56, zIndex: 11, ringColor: 'text' },
  viewer: {
    avatarSize: 42,
    frameHeight: 66,
    width: 66,
    zIndex: 13,
    ringColor: 'primaryTint',
    labelColor: 'primaryTint',
  },
  host: { avatarSize: 40, frameHeight: 52, width: 104, zIndex: 15, ringColor: 'text', labelColor: 'text' },
  selected: { avatarSize: 48, frameHeight: 60, width: 150, zIndex: 17, ringColor: 'text', labelColor: 'text' },
};

export type MarkerVariant = keyof typeof VARIANT_STYLES;

interface PersonMarkerProps {
  user: AvatarUser;
  point: Point;
  variant: MarkerVariant;
  label: string | null;
  accessibilityLabel: string;
  isHost: boolean;
  isStale?: boolean;
  onSelect?: (userId: string) => void;
}

/** Memoized, so that one person's fix renders one marker. Every prop must be a primitive or keep its identity. */
export const PersonMarker = memo(function PersonMarker({
  user,
  point,
  variant,
  label,
  accessibilityLabel,
  isHost,
  isStale = false,
  onSelect,
}: PersonMarkerProps): ReactElement {
  const [imageLoadCount, countImageLoad] = useReducer((count: number) => count + 1, 0);
  const { avatarSize, frameHeight, width, zIndex, ringColor, labelColor } = VARIANT_STYLES[variant];
  const labelTop = (frameHeight + avatarSize) / 2 - LABEL_OVERLAP;
  const height = labelTop + LABEL_HEIGHT;
  const fillColor = isStale ? undefined : labelColor;

  return (
    <AppMapMarker
      point={{ lat: point.lat, lng: point.lng }}
      accessibilityLabel={accessibilityLabel}
      size={{ width, height }}
      anchor={{ x: 0.5, y: frameHeight / 2 / height }}
      zIndex={isStale ? zIndex - 1 : zIndex}
      opacity={isStale ? STALE_OPACITY : 1}
      redrawKey={[variant, label, isStale, user.displayName, user.avatarUrl, imageLoadCount].join()}
      onPress={onSelect && (() => onSelect(user.id))}
    >
      <View style={[styles.frame, { height: frameHeight }, variant === 'viewer' && styles.halo]}>
        <MarkerAvatar
          user={user}
          size={avatarSize}
          ringColor={isStale ? 'secondaryText' : ringColor}
          isHost={isHost}
          isStale={isStale}
          onImageLoad={countImageLoad}
        />
      </View>
      {label !== null && (
        <View
          style={[
            styles.label,
            { marginTop: labelTop - frameHeight },
            fillColor && { backgroundColor: colors[fillColor] },
          ]}
        >
          <AppText
            variant="badge"
            color={fillColor ? 'onPrimary' : 'bodyText'}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.labelText}
          >
            {label}
          </AppText>
        </View>
      )}
    </AppMapMarker>
  );
});

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  halo: {
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: applyOpacity(colors.primaryTint, 0.4),
    backgroundColor: applyOpacity(colors.primaryTint, 0.18),
  },
  label: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    height: LABEL_HEIGHT,
    paddingHorizontal: 7,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  labelText: { fontSize: 11 },
});
