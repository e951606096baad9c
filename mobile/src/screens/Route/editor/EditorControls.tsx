import type { Dispatch, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.tsx';
import { Icon, type IconName } from '../../../components/Icon.tsx';
import { MAP_CONTROL_STYLE } from '../../../components/map/mapControlStyle.ts';
import { Touchable } from '../../../components/Touchable.tsx';
import { colors, sizes, spacing } from '../../../config/theme.ts';
import type { EditorAction, EditorState } from './editorState.ts';

interface HistoryButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function HistoryButton({ icon, label, isDisabled, onPress }: HistoryButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.historyButton, isDisabled && styles.disabled]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

interface EditorControlsProps {
  state: EditorState;
  isLoopClosed: boolean;
  dispatch: Dispatch<EditorAction>;
}

export function EditorControls({ state, isLoopClosed, dispatch }: EditorControlsProps): ReactElement {
  const loopLabel = isLoopClosed ? 'Open loop' : 'Close loop';
  return (
    <>
      <View style={styles.history}>
        <HistoryButton
          icon="arrow-undo"
          label="Undo"
          isDisabled={state.undoStack.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        <View style={styles.separator} />
        <HistoryButton
          icon="arrow-redo"
          label="Redo"
          isDisabled={state.redoStack.length === 0}
          onPress={() => dispatch({ type: 'redo' })}
        />
      </View>
      {state.waypoints.length > 1 && (
        <Touchable
          aria-label={loopLabel}
          onPress={() => dispatch({ type: isLoopClosed ? 'openLoop' : 'closeLoop' })}
          style={styles.loopButton}
        >
          <Icon name={isLoopClosed ? 'cut-outline' : 'repeat'} size={18} color="primaryTint" />
          <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.3}>
            {loopLabel}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  history: { ...MAP_CONTROL_STYLE, height: sizes.touchTarget, marginRight: 'auto' },
  historyButton: { width: 47, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  separator: { width: 1, height: 20, backgroundColor: colors.borderStrong },
  loopButton: { ...MAP_CONTROL_STYLE, gap: 6, paddingHorizontal: spacing.lg },
});
