import { StyleSheet } from 'react-native';

export const AVATAR_SIZE = 32;
export const BUBBLE_RADIUS = 20;
/** The radius of a corner that touches the next bubble of a group or points at the author. */
export const JOINED_CORNER_RADIUS = 6;

/** Shared by saved and pending messages, so that a bubble keeps its shape when it is delivered. */
export const bubbleStyles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: BUBBLE_RADIUS,
    overflow: 'hidden',
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: JOINED_CORNER_RADIUS },
});
