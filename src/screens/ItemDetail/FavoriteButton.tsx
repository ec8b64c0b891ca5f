import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {showErrorToast} from '../../components/toast';
import {Touchable} from '../../components/Touchable';
import {getErrorMessage} from '../../services/problem';
import {
  useAddFavoriteMutation,
  useGetSuggestionsQuery,
  useRemoveFavoriteMutation,
} from '../../services/suggestions.api';
import {metrics, useColors} from '../../theme';

export function FavoriteButton({itemId}: {itemId: string}): ReactElement {
  const colors = useColors();
  const isFavorite = useGetSuggestionsQuery().data?.favoriteItemIds.includes(itemId);
  const [addFavorite] = useAddFavoriteMutation();
  const [removeFavorite] = useRemoveFavoriteMutation();
  const color = isFavorite ? colors.tones.warning.text : colors.textMuted;

  async function toggleFavorite(): Promise<void> {
    const {error} = await (isFavorite ? removeFavorite(itemId) : addFavorite(itemId));
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <Touchable
      aria-label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      style={styles.button}
      onPress={toggleFavorite}>
      <Star size={24} color={color} fill={isFavorite ? color : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -10,
  },
});
