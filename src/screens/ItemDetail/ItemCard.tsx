import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Chip, ChipRow} from '../../components/Chip';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import type {Item, Version} from '../../services/generated/api';
import {formatDay} from '../../utils/time';
import {describeItemType, itemTypeAppearances} from '../common/appearances';
import {MessagePreview} from './MessagePreview';

interface Props {
  item: Item;
  version: Version | undefined;
  recipientName: string;
  onSelectVersion: (versionId: string) => void;
}

export function ItemCard({item, version, recipientName, onSelectVersion}: Props): ReactElement {
  const updatedDay = formatDay(item.updatedAt, useNow()).replace(/Today|Yesterday/, day =>
    day.toLowerCase(),
  );
  return (
    <Card>
      <View style={styles.summary}>
        <IconTile {...itemTypeAppearances[item.type]} />
        <View style={styles.texts}>
          <Text variant="caption" color="textMuted">
            {describeItemType(item)} · Updated {updatedDay}
          </Text>
          <Text variant="header" role="heading">
            {item.title}
          </Text>
        </View>
      </View>
      {item.versions.length > 1 && (
        <ChipRow>
          {item.versions.map(({id, label}) => (
            <Chip
              key={id}
              label={label}
              selected={id === version?.id}
              onPress={() => onSelectVersion(id)}
            />
          ))}
        </ChipRow>
      )}
      <MessagePreview
        body={version?.body}
        recipientName={recipientName}
        linkTitle={item.recipientTitle ?? item.title}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
