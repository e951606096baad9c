import { normalizeSearchText, type City } from '@sidelight/contracts';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { Divider } from '../../components/Divider.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { sizes, spacing } from '../../config/theme.ts';

interface CityListProps {
  cities: City[];
  /** Emphasized in each name that starts with it. */
  searchText?: string;
  onSelect: (city: City) => void;
}

function formatRegion({ name, region, country }: City): string {
  return region === null || region === name ? country : `${region}, ${country}`;
}

function getMatchLength(name: string, searchText: string): number {
  const isPrefix = normalizeSearchText(name.slice(0, searchText.length)) === normalizeSearchText(searchText);
  return isPrefix ? searchText.length : 0;
}

export function CityList({ cities, searchText = '', onSelect }: CityListProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.card}>
      {cities.map((city, index) => {
        const matchLength = getMatchLength(city.name, searchText);
        return (
          <Fragment key={`${city.name},${city.lat},${city.lng}`}>
            {index > 0 && <Divider leftInset={sizes.touchTarget + spacing.md} />}
            <Touchable
              aria-label={`${city.name}, ${formatRegion(city)}`}
              onPress={() => onSelect(city)}
              pressedScale={0.98}
              style={styles.row}
            >
              <IconTile icon="business-outline" size={sizes.touchTarget} />
              <View style={styles.text}>
                <AppText variant="strong" weight="medium" color="bodyText">
                  <AppText variant="strong" weight="extrabold">
                    {city.name.slice(0, matchLength)}
                  </AppText>
                  {city.name.slice(matchLength)}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                  {formatRegion(city)}
                </AppText>
              </View>
              <Icon name="chevron-forward" size={18} color="secondaryText" />
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
