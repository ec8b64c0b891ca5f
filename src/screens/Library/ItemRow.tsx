import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectCategory} from '../../services/library/library.slice';
import {useColors, useIsTextLarge} from '../../theme';
import {useUploadState} from '../Uploads/uploadState';
import {getPictureLabel, useItemExcerpt} from './itemExcerpt';
import {ItemThumbnail} from './ItemThumbnail';
import {describeItemType, itemTypes} from './itemTypes';
import {PictureLabel} from './PictureLabel';

const MAX_PICTURE_WIDTH = 128;

interface Props {
  item: Item;
  showsCategory?: boolean;
  /** If defined, the row is a checkbox, and a tap calls `onToggle` instead of `onOpen`. */
  isSelected?: boolean;
  /** Both must be stable, or every row re-renders with its list. */
  onOpen: (itemId: string) => void;
  onToggle?: (itemId: string) => void;
}

function LargePicture({item}: {item: Item}): ReactElement {
  const width = Math.min(Math.round(useWindowDimensions().width / 3), MAX_PICTURE_WIDTH);
  const label = getPictureLabel(item);
  return (
    <ItemThumbnail type={item.type} path={item.thumbnailPath} width={width} height={width * 0.66}>
      {label !== undefined && <PictureLabel text={label} inset={5} />}
    </ItemThumbnail>
  );
}

function SmallPicture({item: {type, thumbnailPath}}: {item: Item}): ReactElement {
  return thumbnailPath ? (
    <ItemThumbnail type={type} path={thumbnailPath} width={44} height={44} />
  ) : (
    <IconTile {...itemTypes[type]} />
  );
}

function Checkmark({isSelected}: {isSelected: boolean}): ReactElement {
  const colors = useColors();
  return isSelected ? (
    <CircleCheck size={26} color={colors.onBrand} fill={colors.primary} />
  ) : (
    <Circle size={26} strokeWidth={1.5} color={colors.inputBorder} />
  );
}

export const ItemRow = memo(function ItemRowView({
  item,
  showsCategory,
  isSelected,
  onOpen,
  onToggle,
}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  const categoryName = useAppSelector(state =>
    showsCategory ? selectCategory(state, item.categoryId)?.name : undefined,
  );
  const excerpt = useItemExcerpt(item);
  const fileState = useUploadState(item.id, 'item');
  const thumbnailState = useUploadState(item.id, 'thumbnail');
  const uploadState = fileState ?? thumbnailState;
  const hasLargePicture = itemTypes[item.type].hasLargePicture && !isTextLarge;
  // A large picture carries the duration itself.
  const typeText = hasLargePicture ? itemTypes[item.type].label : describeItemType(item);

  const badges = [
    uploadState && <Badge key="upload" label={uploadState.label} tone={uploadState.tone} />,
    item.isTeamOnly && <Badge key="teamOnly" label="Team only" tone="accent" icon={Lock} />,
    categoryName !== undefined && <Badge key="category" label={categoryName} tone="neutral" />,
  ].filter(Boolean);

  const rowProps = {
    title: item.title,
    subtitle: excerpt || typeText,
    leading: hasLargePicture ? <LargePicture item={item} /> : <SmallPicture item={item} />,
    status: badges.length > 0 ? <View style={styles.badges}>{badges}</View> : undefined,
  };
  if (isSelected === undefined) {
    return <ListRow {...rowProps} onPress={() => onOpen(item.id)} />;
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={item.title}
      aria-checked={isSelected}
      onPress={() => onToggle?.(item.id)}>
      <ListRow {...rowProps} trailing={<Checkmark isSelected={isSelected} />} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  badges: {maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 4},
});
