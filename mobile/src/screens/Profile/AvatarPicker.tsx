import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useChangeAvatar } from '../../api/profiles.ts';
import { pickImage } from '../../api/imageUpload.ts';
import { Avatar } from '../../components/Avatar.tsx';
import { Icon } from '../../components/Icon.tsx';
import { MenuSheet } from '../../components/MenuSheet.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, radii } from '../../config/theme.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { showSuccessToast } from '../../stores/toastStore.ts';

/** Saves a new or removed photo at once, independently of the form around it. */
export function AvatarPicker(): ReactElement {
  const user = useCurrentUser();
  const avatarChange = useChangeAvatar();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function choosePhoto(): Promise<void> {
    const photo = await pickImage();
    if (photo) avatarChange.mutate(photo, { onSuccess: () => showSuccessToast('Your new photo is saved.') });
  }

  function removePhoto(): void {
    avatarChange.mutate(null, { onSuccess: () => showSuccessToast('Your photo is removed.') });
  }

  return (
    <View style={styles.picker}>
      <Touchable
        aria-label={user.avatarUrl === null ? 'Add a profile photo' : 'Change profile photo'}
        aria-busy={avatarChange.isPending}
        disabled={avatarChange.isPending}
        onPress={() => (user.avatarUrl === null ? void choosePhoto() : setIsMenuOpen(true))}
      >
        <Avatar user={user} size={96} />
        <View style={styles.badge}>
          {avatarChange.isPending ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <Icon name="camera" size={18} />
          )}
        </View>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title="Profile photo"
          items={[
            { icon: 'images-outline', label: 'Choose a new photo', onPress: () => void choosePhoto() },
            { icon: 'trash-outline', label: 'Remove photo', isDestructive: true, onPress: removePhoto },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    right: -12,
    bottom: -6,
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.surfaceRaised,
  },
});
