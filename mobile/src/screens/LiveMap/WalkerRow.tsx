import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { sizes, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatLastSeen, type Walker } from './walkers.ts';

interface WalkerRowProps extends Walker {
  onSelect: (userId: string) => void;
}

/** The avatar opens the profile. The rest of the row makes the map follow a person who is sharing. */
export const WalkerRow = memo(function WalkerRow({
  user,
  isHost,
  fix,
  ageMs,
  isStale,
  distanceText,
  onSelect,
}: WalkerRowProps): ReactElement {
  const navigation = useAppNavigation();
  const openProfile = (): void => navigation.navigate('UserProfile', { userId: user.id });
  const statusText = distanceText ?? (fix ? 'on the map' : 'not sharing');
  const labelParts = [user.displayName, isHost && 'host', statusText, fix && formatLastSeen(ageMs)];
  const isMuted = !fix || isStale;

  return (
    <View style={styles.row}>
      <Touchable aria-label={`${user.displayName}’s profile`} onPress={openProfile}>
        <Avatar user={user} isMuted={isMuted} />
      </Touchable>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        pressedScale={0.98}
        onPress={fix ? () => onSelect(user.id) : openProfile}
        style={styles.details}
      >
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText variant="strong" color={isMuted ? 'secondaryText' : 'text'} numberOfLines={1} style={styles.name}>
              {user.displayName}
            </AppText>
            {isHost && <Badge icon="star" label="Host" />}
          </View>
          <AppText variant="caption" color="secondaryText">
            {statusText[0].toUpperCase() + statusText.slice(1)}
          </AppText>
        </View>
        {isStale && <Icon name="time-outline" size={15} color="warning" />}
        {fix && (
          <AppText variant="caption" color={isStale ? 'warning' : 'secondaryText'}>
            {formatLastSeen(ageMs)}
          </AppText>
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.field },
  text: { flex: 1, marginRight: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
