import { DAY_MS, parseLocalTime, type LocalTime } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { spacing } from '../../config/theme.ts';
import { getDevice } from '../../device/device.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { getTimeWindowMinutes } from '../../stores/walkEditorStore.ts';
import { formatDuration } from '../../utils/numberFormat.ts';
import { formatDate, formatTime } from '../../utils/timeFormat.ts';
import { FieldHint, FormField, getFrameStyle } from './FormField.tsx';
import { LightHints } from './LightHints.tsx';
import type { WalkFormState } from './useWalkForm.ts';
import { moveTimeWindow } from './walkForm.ts';

const TIME_FIELDS = ['startAt', 'endAt'] as const;
const LABELS = { startAt: 'Start', endAt: 'End' };
const SUGGESTED_START_TIME = '10:00';

export function TimeField({ formState, hasHints }: { formState: WalkFormState; hasHints: boolean }): ReactElement {
  const { form, preview, errors, lockReasons, changeForm } = formState;
  const [openField, setOpenField] = useState<keyof typeof LABELS | null>(null);
  const now = useCurrentTime();
  const { DateTimePicker } = getDevice();
  const durationMinutes = getTimeWindowMinutes(form);
  const suggestedStart = `${formatDate(new Date(now.getTime() + DAY_MS), 'yyyy-MM-dd')}T${SUGGESTED_START_TIME}`;

  function confirmTime(value: LocalTime): void {
    changeForm(openField === 'startAt' ? moveTimeWindow(form, value) : { endAt: value });
    setOpenField(null);
  }

  return (
    <FormField
      label="When"
      accessory={
        durationMinutes !== null && <Badge label={formatDuration(durationMinutes)} icon="time" color="primaryTint" />
      }
      error={errors.startAt ?? errors.endAt}
      hint={
        hasHints && (
          <>
            {preview && <LightHints preview={preview} />}
            {form.startAt !== null && !form.meetingPoint && (
              <FieldHint icon="sunny-outline">Set the meeting point to see the light.</FieldHint>
            )}
            {lockReasons.startAt !== undefined && <FieldHint icon="lock-closed">{lockReasons.startAt}</FieldHint>}
          </>
        )
      }
    >
      <View style={styles.tiles}>
        {TIME_FIELDS.map((field) => (
          <TimeTile
            key={field}
            label={LABELS[field]}
            value={form[field]}
            now={now}
            isInvalid={field in errors}
            isLocked={field in lockReasons}
            onPress={() => setOpenField(field)}
          />
        ))}
      </View>
      {openField && (
        <DateTimePicker
          title={`${LABELS[openField]} of the walk`}
          initialValue={form[openField] ?? suggestedStart}
          onConfirm={confirmTime}
          onClose={() => setOpenField(null)}
        />
      )}
    </FormField>
  );
}

interface TimeTileProps {
  label: string;
  value: LocalTime | null;
  now: Date;
  isInvalid: boolean;
  isLocked: boolean;
  onPress: () => void;
}

function TimeTile({ label, value, now, isInvalid, isLocked, onPress }: TimeTileProps): ReactElement {
  const wallClock = value === null ? null : parseLocalTime(value);
  const datePattern = wallClock?.getUTCFullYear() === now.getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy';
  const time = wallClock ? formatTime(wallClock, 0) : 'Not set';
  const [digits, dayPeriod] = time.split(/(?=\s[AP]M$)/);
  const date = wallClock ? formatDate(wallClock, datePattern, 0) : 'Pick a time';
  const timeColor = wallClock && !isLocked ? 'text' : 'secondaryText';

  return (
    <Touchable
      aria-label={`${label}, ${wallClock ? `${date}, ${time}` : 'not set'}`}
      disabled={isLocked}
      onPress={onPress}
      style={[styles.tile, getFrameStyle(isInvalid)]}
    >
      <View style={styles.tileHeader}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <Icon name={isLocked ? 'lock-closed' : 'chevron-down'} size={16} color="secondaryText" />
      </View>
      <AppText variant="title" color={timeColor}>
        {digits}
        <AppText variant="title" weight="bold" color={timeColor} style={styles.dayPeriod}>
          {dayPeriod}
        </AppText>
      </AppText>
      <AppText variant="caption" color={wallClock ? 'text' : 'primaryTint'}>
        {date}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1, paddingHorizontal: 14, paddingTop: 10, paddingBottom: spacing.md },
  dayPeriod: { fontSize: 14, letterSpacing: 0 },
  tileHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
