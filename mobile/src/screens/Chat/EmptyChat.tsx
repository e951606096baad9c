import { getWalkPhase, type Walk, type WalkPhase } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.tsx';
import { spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';

const TEXTS_BY_PHASE: Record<WalkPhase, { title: string; message: string }> = {
  draft: { title: 'No messages', message: 'Everyone with a spot will be able to write here.' },
  upcoming: { title: 'Say hello', message: 'Ask about the route, or tell the group what you’re bringing.' },
  live: { title: 'Say hello', message: 'Running late, or found the shot? Let the group know.' },
  ended: { title: 'How did it go?', message: 'The chat stays open for thanks, tips and scans.' },
  cancelled: { title: 'No messages', message: 'Nobody wrote before the walk was called off.' },
};

const UNLOADED_TEXT = {
  title: 'Write now, send later',
  message: 'Earlier messages will load when you’re back online.',
};

/** Rendered outside the inverted list, which would flip it. */
export function EmptyChat({ walk, isLoaded }: { walk: Walk; isLoaded: boolean }): ReactElement {
  const phase = getWalkPhase(walk, useCurrentTime());
  return (
    <ScrollView tabIndex={0} keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <EmptyState picture="chatbubbles" color="blueHour" {...(isLoaded ? TEXTS_BY_PHASE[phase] : UNLOADED_TEXT)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
