import { formatCount, getTextLength } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme.ts';
import { useBottomPadding } from '../hooks/useBottomPadding.ts';
import { AppText } from './AppText.tsx';
import { AppTextInput } from './AppTextInput.tsx';
import { IconButton } from './IconButton.tsx';

const CONTROL_HEIGHT = 48;
const MAX_FIELD_HEIGHT = 136;
/** The counter appears when this many characters are left. */
const COUNTER_THRESHOLD = 50;

interface ComposerProps {
  /** Names the input for screen readers, such as "Message". */
  label: string;
  placeholder: string;
  value: string;
  /** In code points. Longer text can be typed or pasted, but not sent. */
  maxLength: number;
  onChangeText: (text: string) => void;
  onSend: () => void;
  isBusy?: boolean;
}

/** A growing text input with a send button. It is the last child of a `KeyboardAvoidingBody`. */
export function Composer({
  label,
  placeholder,
  value,
  maxLength,
  onChangeText,
  onSend,
  isBusy,
}: ComposerProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const textLength = getTextLength(value);
  const remainingLength = maxLength - textLength;
  const isTooLong = remainingLength < 0;

  return (
    <View style={[styles.composer, { paddingBottom }]}>
      {remainingLength <= COUNTER_THRESHOLD && (
        <AppText
          aria-live="polite"
          variant="caption"
          color={isTooLong ? 'danger' : 'secondaryText'}
          style={styles.counter}
        >
          {`${formatCount(Math.abs(remainingLength), 'character')} ${isTooLong ? 'too many' : 'left'}`}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          {/* This invisible copy sets the height, so that the field also resizes when `value` is set by code. */}
          <AppText aria-hidden textBreakStrategy="simple" style={[styles.text, styles.sizer]}>
            {`${value}\u200B`}
          </AppText>
          <AppTextInput
            aria-label={label}
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            multiline
            textAlignVertical="top"
            style={[StyleSheet.absoluteFill, styles.text]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isBusy={isBusy}
          isDisabled={textLength === 0 || isTooLong}
          onPress={onSend}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  counter: { marginLeft: 18 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: MAX_FIELD_HEIGHT,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  text: { paddingHorizontal: 18, paddingTop: 13, paddingBottom: 13, fontSize: 16, lineHeight: 22 },
  sizer: { opacity: 0 },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
