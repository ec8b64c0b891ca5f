import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {reportFailure} from '../../hooks/reportFailure';
import {
  useAddFavoriteMutation,
  useGetSuggestionsQuery,
  useRemoveFavoriteMutation,
} from '../../services/suggestions/suggestions.api';

export function FavoriteButton({itemId}: {itemId: string}): ReactElement {
  const isFavorite = useGetSuggestionsQuery().data?.favoriteItemIds.includes(itemId);
  const [addFavorite] = useAddFavoriteMutation();
  const [removeFavorite] = useRemoveFavoriteMutation();

  return (
    <IconButton
      icon={Star}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      color={isFavorite ? 'favorite' : 'onBrand'}
      filled={isFavorite}
      onPress={() => reportFailure(isFavorite ? removeFavorite(itemId) : addFavorite(itemId))}
    />
  );
}
