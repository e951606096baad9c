import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText.tsx';
import { BottomBar } from '../BottomBar.tsx';
import { IconTile } from '../IconTile.tsx';

/** Replaces a `Composer` where nothing can be sent. */
export function ReadOnlyBar({ reason }: { reason: string }): ReactElement {
  return (
    <BottomBar>
      <IconTile icon="lock-closed" />
      <AppText variant="label" weight="medium" color="secondaryText" style={styles.reason}>
        {reason}
      </AppText>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1 },
});
