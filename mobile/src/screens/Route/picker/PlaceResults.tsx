import { normalizeSearchText, type Place, type PlaceCategory, type Point } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { usePlaceSearch } from '../../../api/geo.ts';
import { getErrorMessage, hasErrorCode } from '../../../api/requestError.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Button } from '../../../components/Button.tsx';
import type { IconName } from '../../../components/Icon.tsx';
import { IconTile } from '../../../components/IconTile.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { useMapTopBarHeight } from '../../../components/map/MapTopBar.tsx';
import { RowListSkeleton } from '../../../components/Skeleton.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { applyOpacity, colors, radii, sizes, spacing } from '../../../config/theme.ts';
import { useHardwareBack } from '../../../hooks/useHardwareBack.ts';
import { formatDistance } from '../../../utils/numberFormat.ts';

const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  address: 'home',
  city: 'business',
  coordinates: 'locate',
  culture: 'library',
  education: 'school',
  food: 'cafe',
  landmark: 'flag',
  park: 'leaf',
  shop: 'bag-handle',
  street: 'trail-sign',
  transit: 'train',
  other: 'location',
};

/** Ends in the middle of a row, which shows that the list scrolls. */
const MAX_LIST_HEIGHT = 268;
const TILE_SIZE = 36;
/** The search needs an origin even before the map has a position; distances from this one are not shown. */
const FALLBACK_ORIGIN = { lat: 0, lng: 0 };

interface PlaceRowProps {
  place: Place;
  searchText: string;
  hasDistance: boolean;
  onPress: () => void;
}

function PlaceRow({ place, searchText, hasDistance, onPress }: PlaceRowProps): ReactElement {
  const searchWords = normalizeSearchText(searchText).split(' ');

  function isMatch(word: string): boolean {
    return searchWords.some((searchWord) => normalizeSearchText(word).startsWith(searchWord));
  }

  return (
    <Touchable aria-label={`${place.name}, ${place.address}`} onPress={onPress} pressedScale={0.98} style={styles.row}>
      <IconTile icon={CATEGORY_ICONS[place.category]} size={TILE_SIZE} />
      <View style={styles.rowText}>
        <AppText numberOfLines={1}>
          {place.name.split(/( )/).map((word, index) => (
            <AppText key={index} weight={isMatch(word) ? 'bold' : 'regular'}>
              {word}
            </AppText>
          ))}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {place.address.replace(`${place.name}, `, '')}
        </AppText>
      </View>
      {hasDistance && (
        <AppText variant="caption" color="secondaryText">
          {formatDistance(place.distanceM)}
        </AppText>
      )}
    </Touchable>
  );
}

function SearchError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const isInvalidInput = hasErrorCode(error, 'VALIDATION_FAILED');
  return (
    <ListRow
      leading={<IconTile icon="alert-circle" color="warning" size={TILE_SIZE} />}
      title={isInvalidInput ? 'Check what you typed' : 'Search didn’t work'}
      subtitle={getErrorMessage(error)}
      trailing={!isInvalidInput && <Button label="Retry" variant="link" size="small" onPress={onRetry} />}
    />
  );
}

interface PlaceResultsProps {
  searchText: string;
  origin: Point | null;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function PlaceResults({ searchText, origin, onSelect, onClose }: PlaceResultsProps): ReactElement {
  const { data: places, error, refetch } = usePlaceSearch(searchText, origin ?? FALLBACK_ORIGIN);
  const top = useMapTopBarHeight() + spacing.sm;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const availableHeight = useWindowDimensions().height - top - keyboardHeight - spacing.sm;
  useHardwareBack(onClose);

  return (
    <View style={[styles.card, { top, maxHeight: Math.min(MAX_LIST_HEIGHT, availableHeight) }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!places && !error && <RowListSkeleton rowCount={3} pictureSize={TILE_SIZE} pictureRadius={12} />}
        {!places && error && <SearchError error={error} onRetry={() => void refetch()} />}
        {places?.length === 0 && (
          <ListRow
            leading={<IconTile icon="search" size={TILE_SIZE} />}
            title="Nothing by that name"
            subtitle="Search for the city, then drag the map."
          />
        )}
        {places?.map((place) => (
          <PlaceRow
            key={`${place.category},${place.name},${place.lat},${place.lng}`}
            place={place}
            searchText={searchText}
            hasDistance={origin !== null}
            onPress={() => onSelect(place)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: `0 8px 24px ${applyOpacity(colors.black, 0.4)}`,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.field },
  rowText: { flex: 1 },
});
