import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { IconTile } from '../../components/IconTile.tsx';

/** Sits at the top of the list instead of its centre, which the keyboard covers. */
export function NoMatchesState({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <View>
      <EmptyState
        picture={<IconTile icon="search" color="primaryTint" size={64} />}
        title="Nobody matches"
        message="Try fewer words: a name, a camera or a word from a walk’s title."
      >
        <Button label="Show everyone" variant="secondary" onPress={onClear} />
      </EmptyState>
    </View>
  );
}
