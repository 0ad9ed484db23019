import Heart from 'lucide-react-native/icons/heart';

import { useTranslation } from '@/shared/i18n';
import { useDependencies } from '@/shared/store';
import type { ColorName } from '@/shared/theme';
import { IconButton, useSnackbar } from '@/shared/ui';

import {
  useAddFavouriteMutation,
  useDeleteFavouriteMutation,
  useFavouriteIds
} from '../api/favourite-api';

export function FavouriteButton({ speciesId, fill }: { speciesId: string; fill?: ColorName }) {
  const { t } = useTranslation(['records', 'common']);
  const { clock } = useDependencies().services;
  const showSnackbar = useSnackbar();
  const isFavourite = useFavouriteIds().has(speciesId);
  const [addFavourite] = useAddFavouriteMutation();
  const [deleteFavourite] = useDeleteFavouriteMutation();

  async function toggleFavourite() {
    const { error } = await (isFavourite
      ? deleteFavourite(speciesId)
      : addFavourite({ speciesId, addedAt: clock.getTime() }));
    if (error) showSnackbar(t('common:saveFailed'));
  }

  return (
    <IconButton
      testID="favourite-button"
      icon={Heart}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      color={isFavourite ? 'accent' : undefined}
      fill={fill}
      isIconFilled={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
