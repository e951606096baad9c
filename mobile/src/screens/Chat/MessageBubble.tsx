import type { Message } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { colors, gradients } from '../../config/theme.ts';
import { playPressHaptic } from '../../utils/haptics.ts';
import { formatTime } from '../../utils/timeFormat.ts';
import { bubbleStyles, JOINED_CORNER_RADIUS } from './bubbleStyles.ts';

/** A non-breaking space as wide as a digit. */
const FIGURE_SPACE = '\u2007';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Show options' }];

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  isFirstInGroup: boolean;
  hasTime: boolean;
  onSelect: (message: Message) => void;
}

export function getMessageText({ body, status }: Message): string {
  return body ?? (status === 'blocked' ? 'Message from someone you blocked' : 'Message removed');
}

export function MessageBubble({ message, isOwn, isFirstInGroup, hasTime, onSelect }: MessageBubbleProps): ReactElement {
  const isPlaceholder = message.status !== 'visible';
  const hasGradient = isOwn && !isPlaceholder;
  const text = getMessageText(message);
  const time = formatTime(message.sentAt);
  // The time is drawn over the end of the last line. These spaces reserve its width, and wrap if the line is full.
  const timeSpacer = hasTime ? ` ${FIGURE_SPACE.repeat(Math.ceil(time.length * 0.75))}` : '';

  function selectMessage(): void {
    playPressHaptic();
    onSelect(message);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${isOwn ? 'You' : message.user.displayName}: ${text}, ${time}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectMessage}
      onLongPress={selectMessage}
      delayLongPress={350}
      hitSlop={2}
      disabled={message.status === 'removed'}
      style={({ pressed }) => [
        bubbleStyles.bubble,
        isOwn ? bubbleStyles.ownBubble : styles.incoming,
        !isFirstInGroup && (isOwn ? styles.joinedOwn : styles.joinedIncoming),
        isPlaceholder && styles.placeholder,
        pressed && styles.pressed,
      ]}
    >
      {hasGradient && (
        <LinearGradient colors={gradients.ownMessage} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      )}
      <AppText color={isPlaceholder ? 'secondaryText' : 'text'}>{text + timeSpacer}</AppText>
      {hasTime && (
        <AppText variant="badge" weight="medium" color={hasGradient ? 'text' : 'secondaryText'} style={styles.time}>
          {time}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  incoming: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    borderBottomLeftRadius: JOINED_CORNER_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  joinedOwn: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  joinedIncoming: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  placeholder: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.background },
  pressed: { opacity: 0.8 },
  time: { position: 'absolute', right: 14, bottom: 9, fontSize: 11 },
});
