import type { City } from '@sidelight/contracts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCitySearch } from '../../api/geo.ts';
import { getErrorMessage } from '../../api/requestError.ts';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { KeyboardAvoidingBody } from '../../components/KeyboardAvoidingBody.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RetryNotice } from '../../components/RetryNotice.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { radii, sizes, spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { selectCity, useDiscoverStore } from '../../stores/discoverStore.ts';
import { CityList } from './CityList.tsx';
import { DeviceLocationRow } from './DeviceLocationRow.tsx';
import { DiscoverIllustration } from './DiscoverIllustration.tsx';

interface CityPickerProps {
  autoFocus?: boolean;
  /** Called after the search area has changed. */
  onSelect?: () => void;
  /** Shown above the search field. */
  children?: ReactNode;
}

export function CityPicker({ autoFocus, onSelect, children }: CityPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const recentCities = useDiscoverStore((state) => state.recentCities);
  const paddingBottom = useBottomPadding();
  const isSearching = searchText.trim() !== '';

  function handleSelect(city: City): void {
    selectCity(city);
    onSelect?.();
  }

  return (
    <KeyboardAvoidingBody>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
        <SearchField
          label="Search for a city"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus={autoFocus}
          style={styles.field}
        />
        {isSearching ? (
          <CityResults searchText={searchText.trim()} onSelect={handleSelect} />
        ) : (
          <DeviceLocationRow onSelect={onSelect} />
        )}
        {!isSearching && recentCities.length > 0 && (
          <>
            <AppText role="heading" variant="overline" color="secondaryText" style={styles.recentHeading}>
              Recent
            </AppText>
            <CityList cities={recentCities} onSelect={handleSelect} />
          </>
        )}
        <View style={styles.remainingSpace}>
          {!isSearching && recentCities.length === 0 && <DiscoverIllustration />}
        </View>
        <AppText variant="caption" weight="regular" color="secondaryText" isCentered>
          Cities from GeoNames, CC BY 4.0
        </AppText>
      </ScrollView>
    </KeyboardAvoidingBody>
  );
}

function CityResults({ searchText, onSelect }: { searchText: string; onSelect: (city: City) => void }): ReactElement {
  const { data: cities, error, refetch } = useCitySearch(searchText);

  if (error) return <RetryNotice title="The search didn’t work" message={getErrorMessage(error)} onRetry={refetch} />;
  if (!cities) {
    return (
      <Card>
        <RowListSkeleton rowCount={3} pictureRadius={radii.smallButton} />
      </Card>
    );
  }
  if (cities.length === 0) {
    return (
      <Notice
        icon="search"
        color="secondaryText"
        title="No city by that name"
        message="Check the spelling, or try the nearest larger town."
      />
    );
  }
  return <CityList cities={cities} searchText={searchText} onSelect={onSelect} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  field: { minHeight: sizes.field, borderRadius: radii.field },
  remainingSpace: { flexGrow: 1, justifyContent: 'center' },
  recentHeading: { marginTop: spacing.sm },
});
