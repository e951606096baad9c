import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText.tsx';
import type { IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { ListRow } from './ListRow.tsx';
import { Sheet } from './Sheet.tsx';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Also called before an item's `onPress`, which may then open another sheet. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {title}
      </AppText>
      <View>
        {items.map((item) => {
          const color = item.isDestructive ? 'danger' : undefined;
          return (
            <ListRow
              key={item.label}
              leading={<IconTile icon={item.icon} color={color} />}
              title={item.label}
              titleColor={color}
              subtitle={item.description}
              onPress={() => selectItem(item)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
