import { estimateDurationMinutes, formatCount, type MeetingPoint, type Route } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { MeetingPin } from '../../components/map/MeetingPin.tsx';
import { RouteOutline } from '../../components/map/RouteOutline.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { mapColors, radii, spacing } from '../../config/theme.ts';
import { formatDistance } from '../../utils/numberFormat.ts';
import { formatEstimate } from '../Route/routeFormat.ts';
import { FormField, getFrameStyle } from './FormField.tsx';

const PICTURE_SIZE = 64;
const OUTLINE_SIZE = 48;

interface MapFieldProps {
  error: string | undefined;
  isLocked?: boolean;
  onPress: () => void;
}

interface MapFieldContent {
  label: string;
  picture: ReactElement;
  title: string;
  subtitle: string;
}

export function MeetingPointField({
  meetingPoint,
  ...fieldProps
}: MapFieldProps & { meetingPoint: MeetingPoint | null }): ReactElement {
  if (!meetingPoint) {
    return (
      <MapField
        label="Meeting point"
        picture={<Icon name="location-outline" size={28} color="primaryTint" />}
        title="Choose where to meet"
        subtitle="Search or drop a pin"
        {...fieldProps}
      />
    );
  }

  const { name, address, note } = meetingPoint;
  return (
    <MapField
      label="Meeting point"
      picture={<MeetingPin width={28} />}
      title={name || address}
      subtitle={name ? address : note}
      {...fieldProps}
    />
  );
}

export function RouteField({
  route,
  hasMeetingPoint,
  ...fieldProps
}: MapFieldProps & { route: Route | null; hasMeetingPoint: boolean }): ReactElement {
  if (!route || route.legs.length === 0) {
    return (
      <MapField
        label="Route"
        picture={<Icon name="analytics-outline" size={28} color="primaryTint" />}
        title="Draw the route"
        subtitle={hasMeetingPoint ? 'Tap the map to add points' : 'It starts at the meeting point'}
        {...fieldProps}
      />
    );
  }

  const stopCount = route.stops.length;
  const distance = formatDistance(route.distanceM);
  return (
    <MapField
      label="Route"
      picture={<RouteOutline coordinates={route.geometry} width={OUTLINE_SIZE} height={OUTLINE_SIZE} />}
      title={stopCount > 0 ? `${distance} · ${formatCount(stopCount, 'stop')}` : distance}
      subtitle={`Takes ${formatEstimate(estimateDurationMinutes(route.distanceM, stopCount))}`}
      {...fieldProps}
    />
  );
}

function MapField({
  label,
  picture,
  title,
  subtitle,
  error,
  isLocked,
  onPress,
}: MapFieldProps & MapFieldContent): ReactElement {
  return (
    <FormField label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${title}`}
        disabled={isLocked}
        onPress={onPress}
        pressedScale={0.98}
        style={[getFrameStyle(error !== undefined), styles.card]}
      >
        <View style={styles.picture}>{picture}</View>
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={18} color="secondaryText" />
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 9,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: mapColors.building,
  },
  text: { flex: 1 },
});
