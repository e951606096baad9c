import type { Exposure, Photo } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatDay, formatTime } from '../../utils/timeFormat.ts';
import { formatExposureSettings } from './albumFormat.ts';
import { PhotoPager, type PhotoSequence } from './PhotoPager.tsx';

const MIN_PHOTO_HEIGHT = 160;
/** Of the window's height, so that the author and a comment stay in view below a portrait photo. */
const MAX_PHOTO_HEIGHT_RATIO = 0.52;

interface PhotoDetailsProps {
  sequence: PhotoSequence;
  onOpenFullScreen: () => void;
}

/** The uncropped photo, its author and its camera line. */
export function PhotoDetails({ sequence, onOpenFullScreen }: PhotoDetailsProps): ReactElement {
  const { photo } = sequence;
  const { width, height: windowHeight } = useWindowDimensions();
  const fullWidthHeight = Math.round((width * photo.height) / photo.width);
  const height = Math.min(
    Math.max(fullWidthHeight, MIN_PHOTO_HEIGHT),
    Math.round(windowHeight * MAX_PHOTO_HEIGHT_RATIO),
  );
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height) }));

  return (
    <View>
      <Animated.View style={[styles.stage, heightStyle]}>
        <PhotoPager sequence={sequence} viewport={{ width, height }} onPress={onOpenFullScreen} />
      </Animated.View>
      <View style={styles.details}>
        <View style={styles.row}>
          <PhotoAuthor photo={photo} />
          {!photo.isHidden && <IconButton icon="expand" label="Full screen" onPress={onOpenFullScreen} />}
        </View>
        {photo.exposure && <CameraLine exposure={photo.exposure} />}
        {photo.isHidden && (
          <Notice
            icon="eye-off"
            color="secondaryText"
            title="Hidden from you"
            message="You blocked this person. As the host you can still remove their photo."
          />
        )}
      </View>
    </View>
  );
}

function PhotoAuthor({ photo: { author, createdAt } }: { photo: Photo }): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  return (
    <Touchable
      accessibilityHint="Opens their profile"
      pressedScale={0.98}
      onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
      style={[styles.row, styles.flexible]}
    >
      <Avatar user={author} />
      <View style={styles.flexible}>
        <AppText variant="strong" weight="bold" numberOfLines={1}>
          {author.displayName}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {`${formatDay(createdAt, now)} · ${formatTime(createdAt)}`}
        </AppText>
      </View>
    </Touchable>
  );
}

function CameraLine({ exposure }: { exposure: Exposure }): ReactElement {
  const { camera, lens } = exposure;
  // Non-breaking spaces keep each value with its unit.
  const settings = formatExposureSettings(exposure).map((setting) => setting.replace(' ', '\u00A0'));
  return (
    <View accessible style={styles.cameraLine}>
      <Icon name="aperture-outline" size={16} color="secondaryText" />
      <View style={styles.flexible}>
        <AppText variant="badge" weight="medium" color="bodyText">
          {camera !== undefined && <AppText variant="badge">{camera}</AppText>}
          {camera !== undefined && settings.length > 0 && ' · '}
          {settings.join(' · ')}
        </AppText>
        {lens !== undefined && (
          <AppText variant="badge" weight="medium" color="secondaryText" numberOfLines={1}>
            {lens}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.black },
  details: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  cameraLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: spacing.md,
    backgroundColor: colors.surface,
  },
});
