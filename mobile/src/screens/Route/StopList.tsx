import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { STOP_NUMBER_SIZE, StopNumber } from '../../components/map/StopNumber.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, sizes, spacing } from '../../config/theme.ts';
import { formatKilometers } from '../../utils/numberFormat.ts';
import type { ScheduledStop } from './stopSchedule.ts';

function StopSummary({ stop }: { stop: ScheduledStop }): ReactElement {
  return (
    <>
      <StopNumber number={stop.number} ringColor={colors.surface} />
      <AppText weight="semibold" numberOfLines={2} style={styles.name}>
        {stop.name}
      </AppText>
      {stop.sunEventLabel !== null && <Badge label={stop.sunEventLabel} color="sunset" />}
      <AppText variant="caption" color="secondaryText">
        {formatKilometers(stop.distanceM)} km
      </AppText>
    </>
  );
}

interface StopListProps {
  stops: ScheduledStop[];
  onSelect?: (stop: ScheduledStop) => void;
}

export function StopList({ stops, onSelect }: StopListProps): ReactElement {
  return (
    <View>
      <View style={styles.connector} />
      {stops.map((stop) =>
        onSelect ? (
          <Touchable key={stop.number} onPress={() => onSelect(stop)} pressedScale={0.98} style={styles.row}>
            <StopSummary stop={stop} />
          </Touchable>
        ) : (
          <View key={stop.number} accessible style={styles.row}>
            <StopSummary stop={stop} />
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  connector: {
    position: 'absolute',
    top: sizes.touchTarget / 2,
    bottom: sizes.touchTarget / 2,
    left: STOP_NUMBER_SIZE.width / 2 - 1,
    width: 2,
    backgroundColor: colors.primary,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
});
