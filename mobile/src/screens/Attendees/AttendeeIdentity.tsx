import { formatCount, type Attendee } from '@sidelight/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { SharedHistory } from '../../components/people/SharedHistory.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { spacing, type ColorName } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import type { AttendeeProps } from './attendeeList.ts';

const AVATAR_SIZE = 46;
export const NAME_INSET = AVATAR_SIZE + spacing.md;

/** The avatar and name, which open the profile. `children` replace the person's history below the name. */
export function AttendeeIdentity({ walk, attendee, children }: AttendeeProps & { children?: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const { user } = attendee;
  const isCurrentUser = useCurrentUser().id === user.id;
  return (
    <Touchable
      disabled={user.isDeleted}
      onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      pressedScale={0.98}
      style={styles.identity}
    >
      <Avatar user={user} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="strong" weight="bold" numberOfLines={2} style={styles.lineText}>
            {isCurrentUser ? 'You' : user.displayName}
          </AppText>
          {user.id === walk.hostId && <Badge label="Host" color="primaryTint" />}
        </View>
        {children ?? <WalkHistory attendee={attendee} isCurrentUser={isCurrentUser} />}
      </View>
    </Touchable>
  );
}

function WalkHistory({ attendee, isCurrentUser }: { attendee: Attendee; isCurrentUser: boolean }): ReactElement {
  const { walkCount, sharedWalkCount } = attendee;
  if (walkCount === 0) return <AttendeeDetail icon="sparkles" text="First photo walk" />;
  if (sharedWalkCount > 0) return <SharedHistory sharedWalkCount={sharedWalkCount} />;
  return <AttendeeDetail text={isCurrentUser ? `${formatCount(walkCount, 'walk')} so far` : 'New to you'} />;
}

interface AttendeeDetailProps {
  text: string;
  icon?: IconName;
  iconColor?: ColorName;
}

export function AttendeeDetail({ text, icon, iconColor = 'secondaryText' }: AttendeeDetailProps): ReactElement {
  return (
    <View style={styles.line}>
      {icon && <Icon name={icon} size={14} color={iconColor} />}
      <AppText variant="caption" color="secondaryText" style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lineText: { flexShrink: 1 },
});
