import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ChipTabs} from '../../components/Chip';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import type {Item, Version, VersionResult} from '../../services/generated/api';
import {useIsTextLarge} from '../../theme';
import {formatDay} from '../../utils/time';
import {describeItemType, itemTypes} from '../Library/itemTypes';
import {UploadStatus} from '../Uploads/UploadStatus';
import {FavoriteButton} from './FavoriteButton';
import {MessagePreview} from './MessagePreview';
import {ContentButton} from './PreviewButtons';
import {SelectedVersionResult} from './VersionResults';

interface Props {
  item: Item;
  version: Version | undefined;
  result: VersionResult | undefined;
  recipientName: string;
  onSelectVersion: (versionId: string) => void;
  onEdit: () => void;
}

export function ItemCard({
  item,
  version,
  result,
  recipientName,
  onSelectVersion,
  onEdit,
}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isPublished = item.status === 'published';
  const updatedDay = formatDay(item.updatedAt, useNow()).replace(/Today|Yesterday/, day =>
    day.toLowerCase(),
  );
  return (
    <Card>
      <View style={styles.summary}>
        {!isTextLarge && <IconTile {...itemTypes[item.type]} />}
        <View style={styles.texts}>
          <View style={styles.captionLine}>
            <Text variant="caption" color="textMuted">
              {`${describeItemType(item)} · Updated\u00a0${updatedDay}`}
            </Text>
            {isPublished && <FavoriteButton itemId={item.id} />}
          </View>
          <Text variant="header" role="heading">
            {item.title}
          </Text>
        </View>
      </View>
      <UploadStatus item={item} uploadType="item" onChooseFile={onEdit} />
      <UploadStatus item={item} uploadType="thumbnail" />
      {isPublished && <ContentButton item={item} />}
      {item.url !== null && (
        <Text variant="caption" color="textMuted" centered numberOfLines={2}>
          Opens {item.url}
        </Text>
      )}
      {item.versions.length > 1 && (
        <ChipTabs
          options={item.versions.map(({id, label}) => ({value: id, label}))}
          value={version?.id}
          onChange={onSelectVersion}
        />
      )}
      <MessagePreview item={item} body={version?.body} recipientName={recipientName} />
      {result && result.shareCount > 0 && <SelectedVersionResult result={result} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  texts: {flex: 1, gap: 2},
  // The favorite button's touch target overlaps the title, and stays above it.
  captionLine: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
});
