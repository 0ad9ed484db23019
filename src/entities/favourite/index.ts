export {
  useAddFavouriteMutation,
  useDeleteFavouriteMutation,
  useFavouriteIds,
  useListFavouritesQuery
} from './api/favourite-api';
export type { Favourite } from './api/favourite-repository';
export { FavouriteButton } from './ui/FavouriteButton';
