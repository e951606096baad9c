import {
  getFieldErrors,
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  userUpdateSchema,
  type FieldErrors,
  type Flair,
  type Medium,
} from '@sidelight/contracts';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useUpdateCurrentUser } from '../../api/currentUser.ts';
import { BottomBar } from '../../components/BottomBar.tsx';
import { Button } from '../../components/Button.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl.tsx';
import { TextField } from '../../components/TextField.tsx';
import { sizes, spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { showErrorToast, showSuccessToast } from '../../stores/toastStore.ts';
import { AvatarPicker } from './AvatarPicker.tsx';
import { FlairListField } from './FlairListField.tsx';
import { FLAIR_LISTS } from './flairLists.ts';

const MEDIUM_SEGMENTS: Segment<Medium>[] = [
  { value: 'film', label: 'Film', icon: 'film-outline' },
  { value: 'digital', label: 'Digital', icon: 'hardware-chip-outline' },
  { value: 'both', label: 'Both', icon: 'aperture-outline' },
];

/** Above the keyboard, where the bar needs no padding for the home indicator. */
const SAVE_BAR_HEIGHT = sizes.field + 2 * spacing.md;

interface ProfileForm {
  displayName: string;
  bio: string;
  flair: Flair;
}

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { displayName, bio, flair } = useCurrentUser();
  const savedForm: ProfileForm = { displayName: displayName ?? '', bio, flair };
  const [form, setForm] = useState(savedForm);
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const bottomPadding = useBottomPadding();
  const userUpdate = useUpdateCurrentUser();
  const { discardSheet, allowRemoval } = useDiscardConfirmation(JSON.stringify(form) !== JSON.stringify(savedForm));

  function changeText(changes: Partial<ProfileForm>): void {
    setForm({ ...form, ...changes });
    setFieldErrors({});
  }

  function changeFlair(changes: Partial<Flair>): void {
    setForm({ ...form, flair: { ...form.flair, ...changes } });
  }

  function closeAfterSave(): void {
    allowRemoval();
    showSuccessToast('Profile saved.');
    navigation.goBack();
  }

  function saveProfile(): void {
    const result = userUpdateSchema.safeParse(form);
    if (!result.success) {
      setFieldErrors(getFieldErrors(result.error));
      scrollViewRef.current?.scrollTo({ y: 0 });
      return;
    }
    userUpdate.mutate(result.data, { onSuccess: closeAfterSave, onError: showErrorToast });
  }

  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <OfflineBanner message="Save when you’re back online." />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={SAVE_BAR_HEIGHT + spacing.xl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AvatarPicker />
        <TextField
          label="Display name"
          value={form.displayName}
          lengthLimit={MAX_DISPLAY_NAME_LENGTH}
          error={fieldErrors.displayName}
          onChangeText={(text) => changeText({ displayName: text })}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <TextField
          label="Bio"
          placeholder="What do you like to point your camera at?"
          value={form.bio}
          lengthLimit={MAX_BIO_LENGTH}
          error={fieldErrors.bio}
          onChangeText={(text) => changeText({ bio: text })}
          multiline
        />
        <View style={styles.mediumField}>
          <SectionHeader title="What do you shoot?" />
          <SegmentedControl
            segments={MEDIUM_SEGMENTS}
            selectedValue={form.flair.medium}
            onSelect={(medium) => changeFlair({ medium: medium === form.flair.medium ? null : medium })}
          />
        </View>
        {FLAIR_LISTS.map((list) => (
          <FlairListField
            key={list.name}
            list={list}
            selectedTags={form.flair[list.name]}
            onChange={(tags) => changeFlair({ [list.name]: tags })}
          />
        ))}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomPadding - spacing.md }}>
        <BottomBar>
          <Button label="Save" isBusy={userUpdate.isPending} onPress={saveProfile} style={styles.saveButton} />
        </BottomBar>
      </KeyboardStickyView>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  mediumField: { gap: spacing.md },
  saveButton: { flex: 1 },
});
