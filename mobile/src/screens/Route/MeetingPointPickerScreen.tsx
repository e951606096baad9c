import { toCoordinate, type Point } from '@sidelight/contracts';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { AppMap } from '../../components/map/AppMap.tsx';
import { MapControlRow } from '../../components/map/MapControlRow.tsx';
import { MAP_CONTROL_STYLE } from '../../components/map/mapControlStyle.ts';
import { MapPanel } from '../../components/map/MapPanel.tsx';
import { MapTopBar, useMapTopBarHeight } from '../../components/map/MapTopBar.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { sizes } from '../../config/theme.ts';
import type { MapHandle } from '../../device/map/mapAdapter.ts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useWalkEditorStore } from '../../stores/walkEditorStore.ts';
import { MapHint, MapHintStack } from './MapHint.tsx';
import { CenterPin } from './picker/CenterPin.tsx';
import { MeetingPointForm } from './picker/MeetingPointForm.tsx';
import { createPin, createPinAtPlace, movePin, type Pin } from './picker/pinState.ts';
import { PlaceResults } from './picker/PlaceResults.tsx';
import { useMeetingPointSave } from './picker/useMeetingPointSave.tsx';
import { useOwnLocation } from './picker/useOwnLocation.tsx';

/** Sets the meeting point of the open walk editor. */
export function MeetingPointPickerScreen({ navigation }: ScreenProps<'MeetingPointPicker'>): ReactElement {
  const mapRef = useRef<MapHandle>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const insets = { top: useMapTopBarHeight(), bottom: panelHeight };
  const [isPanning, setIsPanning] = useState(false);
  const [hasPanned, setHasPanned] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [isSearching, setIsSearching] = useState(false);

  const [savedPoint] = useState(() => useWalkEditorStore.getState().meetingPoint);
  const [initialPin, setInitialPin] = useState(() => savedPoint && createPin(savedPoint, savedPoint));
  const [changedPin, setChangedPin] = useState<Pin | null>(null);
  const savedNote = savedPoint?.note ?? '';
  const [note, setNote] = useState(savedNote);
  const pin = changedPin ?? initialPin;

  function closeSearch(): void {
    setIsSearching(false);
    Keyboard.dismiss();
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    setIsSearching(true);
  }

  function showPin(newPin: Pin): void {
    closeSearch();
    setIsPanning(false);
    setChangedPin(newPin);
    mapRef.current?.fitCoordinates([toCoordinate(newPin.point)]);
  }

  function handlePanStart(): void {
    closeSearch();
    setIsPanning(true);
    setHasPanned(true);
  }

  function movePinTo(point: Point): void {
    setIsPanning(false);
    if (pin) setChangedPin(movePin(pin, point));
  }

  function handleMapPress(point: Point): void {
    if (isSearching || Keyboard.isVisible()) return closeSearch();
    movePinTo(point);
    mapRef.current?.centerOnPoint(point);
  }

  const { position, isLocating, locateDevice, failureSheet } = useOwnLocation((point) => showPin(createPin(point)));
  if (!pin && position) setInitialPin(createPin(position));

  const { discardSheet, allowRemoval } = useDiscardConfirmation(changedPin !== null || note !== savedNote);
  const { saveMeetingPoint, isSaving, relocationSheet } = useMeetingPointSave(() => {
    allowRemoval();
    navigation.goBack();
  });

  return (
    <View style={styles.screen}>
      {pin ? (
        <>
          <AppMap
            ref={mapRef}
            accessibilityLabel="Meeting point map"
            initialCoordinates={[toCoordinate(pin.point)]}
            insets={insets}
            isInteractive={!isSaving}
            onPress={handleMapPress}
            onPanStart={handlePanStart}
            onPanEnd={movePinTo}
          />
          <CenterPin insets={insets} isLifted={isPanning} />
          {!hasPanned && (
            <MapHintStack>
              <MapHint icon="move" color="primaryTint" message="Drag the map to move the pin" />
            </MapHintStack>
          )}
          <MapControlRow panelHeight={panelHeight}>
            <IconButton
              icon="locate"
              label="Use my location"
              variant="map"
              isBusy={isLocating}
              onPress={() => void locateDevice()}
            />
          </MapControlRow>
          <MapPanel
            onHeightChange={setPanelHeight}
            isAboveKeyboard={!isSearching}
            onTouchStart={() => setIsSearching(false)}
          >
            <MeetingPointForm
              pin={pin}
              note={note}
              isPinMoving={isPanning}
              isSaving={isSaving}
              onPinChange={setChangedPin}
              onNoteChange={setNote}
              onSubmit={saveMeetingPoint}
            />
          </MapPanel>
        </>
      ) : (
        <EmptyState
          picture="flag"
          color="highlight"
          title="Where do you meet?"
          message="Search for a place, a street or a city, or start from where you are."
        >
          <Button label="Use my location" icon="locate" isBusy={isLocating} onPress={() => void locateDevice()} />
        </EmptyState>
      )}
      <MapTopBar>
        <SearchField
          label="Search for a place"
          value={searchText}
          onChangeText={changeSearchText}
          onFocus={() => setIsSearching(true)}
          style={styles.search}
        />
      </MapTopBar>
      {isSearching && searchText.trim() !== '' && (
        <PlaceResults
          searchText={searchText}
          origin={pin?.point ?? null}
          onSelect={(place) => showPin(createPinAtPlace(place))}
          onClose={closeSearch}
        />
      )}
      {failureSheet}
      {relocationSheet}
      {discardSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { ...MAP_CONTROL_STYLE, flex: 1, height: sizes.touchTarget },
});
