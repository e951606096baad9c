import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Avatar, type AvatarUser } from '../Avatar.tsx';
import { Touchable } from '../Touchable.tsx';

interface AvatarButtonProps {
  user: AvatarUser;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** An avatar that opens the person's profile, unless the account is deleted. */
export function AvatarButton({ user, size = sizes.touchTarget, style }: AvatarButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const avatar = <Avatar user={user} size={size} />;
  if (user.isDeleted) return <View style={style}>{avatar}</View>;
  return (
    <Touchable
      aria-label={`${user.displayName}’s profile`}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      style={style}
    >
      {avatar}
    </Touchable>
  );
}
