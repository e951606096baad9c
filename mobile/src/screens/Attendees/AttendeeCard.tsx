import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { FlairTags } from '../../components/people/FlairTags.tsx';
import { spacing } from '../../config/theme.ts';
import { formatOrdinal } from '../../utils/numberFormat.ts';
import { AttendeeIdentity } from './AttendeeIdentity.tsx';
import type { AttendeeProps } from './attendeeList.ts';
import { useHostDecision } from './useHostDecision.tsx';

export function AttendeeCard({ walk, attendee, canDecide }: AttendeeProps & { canDecide: boolean }): ReactElement {
  const { options, pendingDecision, startDecision, sheet } = useHostDecision({ walk, attendee });
  const { user, flair, walkCount, waitlistPosition } = attendee;

  return (
    <Card style={styles.card}>
      {waitlistPosition !== null && (
        <AppText variant="overline" color="warning">
          {formatOrdinal(waitlistPosition)} in line
        </AppText>
      )}
      <View style={styles.header}>
        <AttendeeIdentity walk={walk} attendee={attendee} />
        {user.id !== walk.hostId && <WalkCount walkCount={walkCount} />}
      </View>
      {attendee.state !== 'confirmed' && <FlairTags flair={flair} maxCount={4} />}
      {canDecide && options.length > 0 && (
        <View style={styles.actions}>
          {options.map(({ decision, label, icon, variant }) => (
            <Button
              key={decision}
              label={label}
              accessibilityLabel={`${label} ${user.displayName}`}
              icon={decision === 'confirmed' ? icon : undefined}
              variant={variant}
              size="small"
              isBusy={pendingDecision === decision}
              isDisabled={pendingDecision !== null && pendingDecision !== decision}
              onPress={() => startDecision(decision)}
              style={styles.action}
            />
          ))}
        </View>
      )}
      {sheet}
    </Card>
  );
}

function WalkCount({ walkCount }: { walkCount: number }): ReactElement {
  if (walkCount === 0) return <Badge label="New" color="bodyText" />;
  return (
    <View accessible style={styles.walkCount}>
      <AppText variant="heading" weight="extrabold">
        {walkCount}
      </AppText>
      <AppText variant="badge" weight="medium" color="secondaryText">
        {walkCount === 1 ? 'walk' : 'walks'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  walkCount: { alignItems: 'center', minWidth: 40 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
