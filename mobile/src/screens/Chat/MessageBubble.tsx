import type { Message } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { LinkedText } from '../../components/people/LinkedText.tsx';
import { colors, gradients, MAX_FONT_SCALE, spacing } from '../../config/theme.ts';
import { playPressHaptic } from '../../utils/haptics.ts';
import { formatTime } from '../../utils/timeFormat.ts';
import { bubbleStyles, JOINED_CORNER_RADIUS } from './bubbleStyles.ts';

/** The average width of a character of the time, at the default text size. */
const TIME_CHARACTER_WIDTH = 6.4;
/** Hebrew, Arabic and the other scripts whose last line ends on the left. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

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
  const isTimeInline = hasTime && !RIGHT_TO_LEFT_PATTERN.test(text);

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
      <AppText color={isPlaceholder ? 'secondaryText' : 'text'}>
        <LinkedText text={text} onLongPress={selectMessage} />
        {isTimeInline && <TimeSpacer time={time} />}
      </AppText>
      {hasTime && (
        <AppText
          variant="badge"
          weight="medium"
          color={hasGradient ? 'text' : 'secondaryText'}
          style={[styles.time, isTimeInline && styles.inlineTime]}
        >
          {time}
        </AppText>
      )}
    </Pressable>
  );
}

/**
 * Reserves the end of the last line, over which the time is drawn, and wraps when that line is full. It is an inline
 * view, because a text engine may let trailing spaces overflow a line instead of wrapping them.
 */
function TimeSpacer({ time }: { time: string }): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return <View style={{ width: time.length * TIME_CHARACTER_WIDTH * fontScale + spacing.sm, height: 1 }} />;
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
  time: { alignSelf: 'flex-end', fontSize: 11 },
  inlineTime: { position: 'absolute', right: 14, bottom: 9 },
});
