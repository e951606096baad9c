import { METERS_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '@sidelight/contracts';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../mobile/src/components/AppText.tsx';
import { Chip } from '../../../mobile/src/components/Chip.tsx';
import { IconButton } from '../../../mobile/src/components/IconButton.tsx';
import { Toggle } from '../../../mobile/src/components/Toggle.tsx';
import { spacing } from '../../../mobile/src/config/theme.ts';
import { startRouteSimulation } from '../device/routeSimulation.ts';
import {
  updateSimulatedLocation,
  useSimulatedLocationStore,
  type SimulatedLocation,
} from '../device/simulatedLocationStore.ts';
import { PanelSection } from './PanelSection.tsx';

const STEP_M = 50;

const DIRECTIONS = [
  { name: 'west', icon: 'arrow-back', eastM: -STEP_M, northM: 0 },
  { name: 'north', icon: 'arrow-up', eastM: 0, northM: STEP_M },
  { name: 'south', icon: 'arrow-down', eastM: 0, northM: -STEP_M },
  { name: 'east', icon: 'arrow-forward', eastM: STEP_M, northM: 0 },
] as const;

const PROMPT_ANSWERS: Record<string, Pick<SimulatedLocation, 'foregroundAnswer' | 'backgroundAnswer'>> = {
  Always: { foregroundAnswer: 'granted', backgroundAnswer: 'granted' },
  'In use': { foregroundAnswer: 'granted', backgroundAnswer: 'denied' },
  Never: { foregroundAnswer: 'denied', backgroundAnswer: 'denied' },
};

function movePosition(eastM: number, northM: number): void {
  useSimulatedLocationStore.setState(({ lat, lng }) => ({
    lat: lat + northM / METERS_PER_LATITUDE_DEGREE,
    lng: lng + eastM / (METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)),
  }));
}

export function LocationControls(): ReactElement {
  const { lat, lng, isPrecise, isServiceEnabled, foregroundAnswer, backgroundAnswer } = useSimulatedLocationStore();
  const [isFollowingRoute, setIsFollowingRoute] = useState(false);

  useEffect(() => (isFollowingRoute ? startRouteSimulation() : undefined), [isFollowingRoute]);

  return (
    <PanelSection title="Simulated location">
      <AppText variant="caption" color="secondaryText">
        {lat.toFixed(5)}, {lng.toFixed(5)}
      </AppText>
      <View style={styles.row}>
        {DIRECTIONS.map(({ name, icon, eastM, northM }) => (
          <IconButton
            key={name}
            icon={icon}
            label={`Move ${STEP_M} m ${name}`}
            onPress={() => movePosition(eastM, northM)}
          />
        ))}
      </View>
      <ToggleRow label="Follow the open walk’s route" isOn={isFollowingRoute} onChange={setIsFollowingRoute} />
      <ToggleRow
        label="Location services"
        isOn={isServiceEnabled}
        onChange={(isOn) => updateSimulatedLocation({ isServiceEnabled: isOn })}
      />
      <ToggleRow
        label="Precise location"
        isOn={isPrecise}
        onChange={(isOn) => updateSimulatedLocation({ isPrecise: isOn })}
      />
      <AppText variant="caption" color="secondaryText">
        Reset the permission, and answer the next prompt with:
      </AppText>
      <View role="radiogroup" aria-label="Answer to the permission prompt" style={styles.row}>
        {Object.entries(PROMPT_ANSWERS).map(([label, answers]) => (
          <Chip
            key={label}
            label={label}
            isSelected={answers.foregroundAnswer === foregroundAnswer && answers.backgroundAnswer === backgroundAnswer}
            onPress={() => updateSimulatedLocation({ ...answers, foreground: 'promptable', background: 'promptable' })}
          />
        ))}
      </View>
    </PanelSection>
  );
}

function ToggleRow(props: { label: string; isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.toggleLabel}>
        {props.label}
      </AppText>
      <Toggle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  toggleLabel: { flex: 1 },
});
