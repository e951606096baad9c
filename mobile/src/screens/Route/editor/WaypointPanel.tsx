import { stopNameSchema, toPoint, type AddressLookup } from '@sidelight/contracts';
import type { Dispatch, ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAddressLookup } from '../../../api/geo.ts';
import { AppText } from '../../../components/AppText.tsx';
import { AppTextInput } from '../../../components/AppTextInput.tsx';
import { FieldError } from '../../../components/FieldError.tsx';
import { Icon } from '../../../components/Icon.tsx';
import { IconTile } from '../../../components/IconTile.tsx';
import { STOP_NUMBER_SIZE } from '../../../components/map/StopNumber.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { applyOpacity, colors, radii, sizes, spacing } from '../../../config/theme.ts';
import { formatDistance } from '../../../utils/numberFormat.ts';
import type { EditorAction, EditorWaypoint } from './editorState.ts';
import { WaypointSymbol } from './WaypointSymbol.tsx';

/** Null outside the imported regions, where the address is only a city. */
function getStreet({ address, city }: AddressLookup): string | null {
  const [firstPart] = address.split(', ');
  return firstPart === city ? null : firstPart;
}

interface WaypointPanelProps {
  waypoint: EditorWaypoint;
  stopNumber: number | null;
  distanceM: number;
  dispatch: Dispatch<EditorAction>;
}

export function WaypointPanel({ waypoint, stopNumber, distanceM, dispatch }: WaypointPanelProps): ReactElement {
  const { id, coordinate, stopName } = waypoint;
  const { data: lookup } = useAddressLookup(toPoint(coordinate));
  const street = lookup ? getStreet(lookup) : null;
  const suggestedName = lookup?.placeName ?? null;
  const nameError = stopNumber === null ? undefined : stopNameSchema.safeParse(stopName).error?.issues[0].message;

  function setStopName(name: string): void {
    dispatch({ type: 'nameStop', id, stopName: name });
  }

  function startMove(): void {
    Keyboard.dismiss();
    dispatch({ type: 'startMove' });
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.headerText}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {stopNumber === null ? 'Make it a stop' : `Stop ${stopNumber}`}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {formatDistance(distanceM)} from the start{street === null ? '' : ` · ${street}`}
          </AppText>
        </View>
        <Touchable aria-label="Move point" onPress={startMove}>
          <IconTile icon="move" size={sizes.touchTarget} />
        </Touchable>
        <Touchable aria-label="Delete point" onPress={() => dispatch({ type: 'deleteWaypoint', id })}>
          <IconTile icon="trash-outline" color="danger" size={sizes.touchTarget} />
        </Touchable>
      </View>
      <View style={[styles.field, nameError !== undefined && styles.invalidField]}>
        <View aria-hidden style={styles.symbol}>
          <WaypointSymbol stopNumber={stopNumber} isSelected />
        </View>
        <AppTextInput
          aria-label="Stop name"
          placeholder="Stop name"
          value={stopName}
          onChangeText={setStopName}
          autoCapitalize="words"
          enterKeyHint="done"
          style={styles.input}
        />
        {stopName !== '' && (
          <Touchable aria-label="Clear stop name" onPress={() => setStopName('')} style={styles.clearButton}>
            <Icon name="close-circle" color="secondaryText" />
          </Touchable>
        )}
        {stopName === '' && suggestedName !== null && (
          <Touchable
            aria-label={`Name it ${suggestedName}`}
            hitSlop={spacing.xs}
            onPress={() => setStopName(suggestedName)}
            style={styles.suggestion}
          >
            <Icon name="add" size={16} color="primaryTint" />
            <AppText
              variant="caption"
              weight="semibold"
              color="primaryTint"
              numberOfLines={1}
              style={styles.suggestionText}
            >
              {suggestedName}
            </AppText>
          </Touchable>
        )}
      </View>
      <FieldError message={nameError} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerText: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  invalidField: { borderColor: colors.danger },
  symbol: { width: STOP_NUMBER_SIZE.width, alignItems: 'center' },
  input: { minHeight: sizes.field - 2 },
  clearButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '52%',
    minHeight: sizes.chip,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.primary, 0.15),
  },
  suggestionText: { flexShrink: 1 },
});
