import { isSameFlairTag, MAX_FLAIR_TAG_COUNTS, mergeFlairTags } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { spacing } from '../../config/theme.ts';
import { AddTagSheet } from './AddTagSheet.tsx';
import type { FlairList } from './flairLists.ts';
import { MoreChip, TagChip } from './TagChip.tsx';

interface FlairListFieldProps {
  list: FlairList;
  selectedTags: string[];
  onChange: (tags: string[]) => void;
}

export function FlairListField({ list, selectedTags, onChange }: FlairListFieldProps): ReactElement {
  // The order is fixed on mount, so that a chip neither moves nor disappears when it is pressed.
  const [options, setOptions] = useState(() => mergeFlairTags([...selectedTags, ...list.suggestions]));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxCount = MAX_FLAIR_TAG_COUNTS[list.name];
  const isFull = selectedTags.length >= maxCount;

  function toggleTag(tag: string): void {
    onChange(selectedTags.includes(tag) ? selectedTags.filter((other) => other !== tag) : [...selectedTags, tag]);
  }

  function addTag(text: string): void {
    const tag = [...options, ...list.moreSuggestions].find((knownTag) => isSameFlairTag(knownTag, text)) ?? text;
    setOptions(mergeFlairTags([...options, tag]));
    onChange(mergeFlairTags([...selectedTags, tag]));
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.field}>
      <SectionHeader title={list.title} detail={`${selectedTags.length} of ${maxCount}`} />
      <View style={styles.chips}>
        {options.map((tag) => {
          const isSelected = selectedTags.includes(tag);
          return (
            <TagChip
              key={tag}
              label={tag}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() => toggleTag(tag)}
            />
          );
        })}
        {!isFull && (
          <MoreChip accessibilityLabel={`More ${list.title.toLowerCase()}`} onPress={() => setIsSheetOpen(true)} />
        )}
      </View>
      {isSheetOpen && (
        <AddTagSheet
          fieldLabel={list.fieldLabel}
          suggestions={list.moreSuggestions.filter((tag) => !selectedTags.includes(tag))}
          onAdd={addTag}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
