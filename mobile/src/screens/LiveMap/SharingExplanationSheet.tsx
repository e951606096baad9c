import type { PublishedWalk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import type { IconName } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { spacing } from '../../config/theme.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import { formatEndTime } from '../../utils/timeFormat.ts';
import { SharingIllustration } from './SharingIllustration.tsx';

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 780;
const ALWAYS_OPTION_NAME = Platform.OS === 'android' ? 'Allow all the time' : 'Always';

interface SharingExplanationSheetProps {
  walk: PublishedWalk;
  onContinue: (isBackgroundRequested: boolean) => void;
  onClose: () => void;
}

/**
 * Precedes the system's prompts. Google Play requires the disclosure to name location, the feature and use while the
 * app is closed, with a way to decline. Apple rejects a button that is worded as consent, hence "Continue".
 */
export function SharingExplanationSheet({ walk, onContinue, onClose }: SharingExplanationSheetProps): ReactElement {
  const hasIllustration = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION;
  const isPromptExpected = useLocationAccess()?.background === 'promptable';
  const facts: { icon: IconName; title: string; subtitle: string }[] = [
    { icon: 'lock-closed', title: 'Works while your phone is locked', subtitle: 'Your status bar shows when it’s on.' },
    { icon: 'people', title: 'Only this group sees you', subtitle: 'Your location isn’t kept after the walk.' },
    {
      icon: 'time',
      title: `Stops by itself at ${formatEndTime(walk)}`,
      subtitle: 'Or switch it off whenever you like.',
    },
  ];

  return (
    <Sheet label="About sharing your location" onClose={onClose}>
      {hasIllustration && <SharingIllustration walk={walk} />}
      <View style={styles.section}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.title}>
            Pocket your phone,{'\n'}stay on the map
          </AppText>
          <IconButton icon="close" label="Don’t share" onPress={onClose} />
        </View>
        <AppText variant="caption" weight="regular" color="bodyText">
          Sidelight collects your location to show you on the live map to people on your walk, even when the app is
          closed or not in use. Sharing stops when the walk ends.
        </AppText>
        <View>
          {facts.map(({ icon, ...text }) => (
            <ListRow key={icon} leading={<IconTile icon={icon} color="primaryTint" />} {...text} />
          ))}
        </View>
      </View>
      <View style={styles.section}>
        {isPromptExpected && (
          <AppText variant="caption" color="secondaryText" isCentered>
            Your phone will ask next. Choose{' '}
            <AppText variant="caption" weight="bold">
              {ALWAYS_OPTION_NAME}
            </AppText>
            .
          </AppText>
        )}
        <Button label="Continue" onPress={() => onContinue(true)} />
        <Button
          label="Share only while the app is open"
          variant="link"
          size="small"
          onPress={() => onContinue(false)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
