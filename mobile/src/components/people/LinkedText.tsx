import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { openExternalUrl, splitAtLinks } from '../../utils/links.ts';

interface LinkedTextProps {
  text: string;
  /** A link takes the touches on it, so a surrounding control passes its own handler here too. */
  onLongPress?: () => void;
}

/** The content of an `AppText` that shows a user's text, with each web address as a link. */
export function LinkedText({ text, onLongPress }: LinkedTextProps): ReactNode {
  return splitAtLinks(text).map(({ text: segmentText, url }, index) =>
    url === null ? (
      segmentText
    ) : (
      <Text key={index} onPress={() => openExternalUrl(url)} onLongPress={onLongPress} style={styles.link}>
        {segmentText}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
