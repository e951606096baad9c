import { SECOND_MS } from '@sidelight/contracts';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Icon } from '../../components/Icon.tsx';

interface ResendButtonProps {
  resendAtMs: number;
  isBusy: boolean;
  onPress: () => void;
}

/** Counts down to `resendAtMs`, then becomes a button. */
export function ResendButton({ resendAtMs, isBusy, onPress }: ResendButtonProps): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const remainingS = Math.ceil((resendAtMs - nowMs) / SECOND_MS);
  if (remainingS <= 0)
    return <Button label="Resend code" icon="refresh" variant="link" size="small" isBusy={isBusy} onPress={onPress} />;
  return (
    <View style={styles.countdown}>
      <Icon name="time-outline" size={17} color="secondaryText" />
      <AppText variant="label" weight="medium" color="secondaryText">
        Resend in {Math.floor(remainingS / 60)}:{String(remainingS % 60).padStart(2, '0')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
