import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { pickAlbumPhotos } from '../../services/album.service.ts';

const MAX_PHOTOS_PER_PICK = 10;

interface AddPhotosButtonProps {
  walkId: string;
  /** At least 1. */
  remainingCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Busy until the picker returns, which can take a while for photos in a cloud library. */
export function AddPhotosButton({ walkId, remainingCount, style }: AddPhotosButtonProps): ReactElement {
  const pickPhotos = useMutation({
    mutationFn: () => pickAlbumPhotos(walkId, Math.min(remainingCount, MAX_PHOTOS_PER_PICK)),
  });
  return (
    <Button
      label={remainingCount < MAX_PHOTOS_PER_PICK ? `Add photos · ${remainingCount} left` : 'Add photos'}
      icon="add"
      isBusy={pickPhotos.isPending}
      onPress={() => pickPhotos.mutate()}
      style={style}
    />
  );
}
