import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ChipTabs} from '../../components/Chip';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import type {Item, Version} from '../../services/generated/api';
import {useIsTextLarge} from '../../theme';
import {formatDay, lowerCaseRelativeTime} from '../../utils/time';
import {hasPoster, ItemPoster} from '../ItemPreview/ItemPoster';
import {describeItemType, itemTypes} from '../Library/itemTypes';
import {usePlaceholderValues} from '../MemberFields/usePlaceholderValues';
import {UploadStatus} from '../Uploads/UploadStatus';
import {MessagePreview} from './MessagePreview';
import {ContentButton} from './PreviewButtons';

interface Props {
  item: Item;
  version: Version | undefined;
  recipientName: string;
  onSelectVersion: (versionId: string) => void;
  onEdit: () => void;
}

export function ItemCard({
  item,
  version,
  recipientName,
  onSelectVersion,
  onEdit,
}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  const values = usePlaceholderValues(recipientName);
  const updatedDay = lowerCaseRelativeTime(formatDay(item.updatedAt, useNow()));
  return (
    <Card>
      <ItemPoster item={item} />
      <View style={styles.summary}>
        {!isTextLarge && !hasPoster(item) && <IconTile {...itemTypes[item.type]} />}
        <View style={styles.texts}>
          <Text variant="header" role="heading">
            {item.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${describeItemType(item)} · Updated\u00a0${updatedDay}`}
          </Text>
        </View>
      </View>
      <UploadStatus item={item} uploadType="item" onChooseFile={onEdit} />
      <UploadStatus item={item} uploadType="thumbnail" />
      {item.status === 'published' && <ContentButton item={item} values={values} />}
      {item.versions.length > 1 && (
        <ChipTabs
          options={item.versions.map(({id, label}) => ({value: id, label}))}
          value={version?.id}
          onChange={onSelectVersion}
        />
      )}
      <MessagePreview item={item} body={version?.body} values={values} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  texts: {flex: 1},
});
