import type { Photographer } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar.tsx';
import { Chip } from '../../components/Chip.tsx';
import { spacing } from '../../config/theme.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { formatShortName } from '../../utils/peopleFormat.ts';

interface PhotographerFilterProps {
  photographers: Photographer[];
  /** Undefined selects everyone. */
  selectedId: string | undefined;
  onSelect: (photographerId: string | undefined) => void;
}

export function PhotographerFilter({ photographers, selectedId, onSelect }: PhotographerFilterProps): ReactElement {
  const viewer = useCurrentUser();
  return (
    <View role="radiogroup" aria-label="Photographer">
      <FlatList
        horizontal
        data={photographers}
        keyExtractor={({ user }) => user.id}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        ListHeaderComponent={
          <Chip label="Everyone" isSelected={selectedId === undefined} onPress={() => onSelect(undefined)} />
        }
        renderItem={({ item: { user, photoCount } }) => (
          <Chip
            label={formatShortName(user, viewer.id)}
            leading={<Avatar user={user} size={26} />}
            count={photoCount}
            isSelected={user.id === selectedId}
            onPress={() => onSelect(user.id)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The vertical padding holds the chips' hit slop.
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
