import type { Flair } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { FlairTag, hasFlair, MediumTag } from '../../components/people/FlairTags.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { spacing } from '../../config/theme.ts';
import { StockSwatch } from './StockSwatch.tsx';

interface FlairSectionProps {
  flair: Flair;
  /** Given on the user's own profile. */
  onEdit?: () => void;
}

export function FlairSection({ flair, onEdit }: FlairSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title="Flair">
        {onEdit && hasFlair(flair) && (
          <Button
            label="Edit"
            accessibilityLabel="Edit flair"
            variant="link"
            size="small"
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </SectionHeader>
      {hasFlair(flair) ? (
        <Card style={styles.groups}>
          <TagGroup
            title="Shoots"
            tags={flair.medium ? [<MediumTag key={flair.medium} medium={flair.medium} isLarge />] : []}
          />
          <TagGroup
            title="Cameras"
            tags={flair.cameraBrands.map((brand) => (
              <FlairTag key={brand} label={brand} isLarge />
            ))}
          />
          <TagGroup
            title="Subjects"
            tags={flair.subjects.map((subject) => (
              <FlairTag key={subject} label={subject} isLarge />
            ))}
          />
          <TagGroup
            title="Favourite stocks"
            tags={flair.favoriteStocks.map((stock) => (
              <FlairTag key={stock} label={stock} leading={<StockSwatch stock={stock} />} isLarge />
            ))}
          />
        </Card>
      ) : (
        <Card accessibilityLabel="Add flair" onPress={onEdit}>
          <ListRow
            leading={<IconTile icon="camera" color="primaryTint" size={44} />}
            title="What do you shoot?"
            subtitle="Cameras, subjects and film stocks help people find you again."
            hasChevron
          />
        </Card>
      )}
    </View>
  );
}

function TagGroup({ title, tags }: { title: string; tags: ReactElement[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <View style={styles.group}>
      <AppText variant="overline" color="secondaryText">
        {title}
      </AppText>
      <View style={styles.tags}>{tags}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  editButton: { marginVertical: -10, justifyContent: 'flex-end' },
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, rowGap: spacing.lg },
  group: { gap: spacing.sm, maxWidth: '100%' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
