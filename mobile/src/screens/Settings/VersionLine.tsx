import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAwardSecretMilestone, useOwnMilestones } from '../../api/milestones.ts';
import { AppText } from '../../components/AppText.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { LogoMark } from '../../components/Wordmark.tsx';
import { sizes, spacing } from '../../config/theme.ts';
import { getDevice } from '../../device/device.ts';
import { showToast } from '../../stores/toastStore.ts';

const SECRET_TAP_COUNT = 7;

export function VersionLine(): ReactElement {
  const tapCountRef = useRef(0);
  const secretAward = useAwardSecretMilestone();
  const secret = useOwnMilestones().data?.items.find(({ key }) => key === 'secret');

  function countTap(): void {
    tapCountRef.current += 1;
    if (tapCountRef.current % SECRET_TAP_COUNT !== 0) return;
    if (secret?.isEarned) showToast({ icon: 'film-outline', message: `${secret.shortName} is already on your shelf.` });
    else secretAward.mutate();
  }

  return (
    <Touchable onPress={countTap} style={styles.line}>
      <LogoMark size={22} />
      <AppText variant="caption" color="secondaryText">
        Sidelight {getDevice().appVersion}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
  },
});
