import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile, type IconAppearance} from '../../components/IconTile';
import {Text} from '../../components/Text';
import type {ImportItem, RowProblem} from '../../services/generated/api';
import {formatCount} from '../../utils/text';
import {itemTypes} from '../Library/itemTypes';

interface PreviewRowProps extends IconAppearance {
  title: string;
  children: ReactNode;
}

function PreviewRow({icon, tone, title, children}: PreviewRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

function describeContent({status, type, versions}: ImportItem): string {
  if (status === 'extended') {
    return formatCount(versions.filter(version => version.isNew).length, 'new version');
  }
  return versions.length > 1 ? `${versions.length} versions` : itemTypes[type].label;
}

export function ImportItemRow({item}: {item: ImportItem}): ReactElement {
  const version = item.versions.find(({isNew}) => isNew) ?? item.versions.at(0);
  return (
    <PreviewRow {...itemTypes[item.type]} title={item.title}>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {`${item.category} · ${describeContent(item)}`}
      </Text>
      <Text numberOfLines={2}>{item.url ?? version?.body ?? item.guideBody}</Text>
    </PreviewRow>
  );
}

export function ProblemRow({problem}: {problem: RowProblem}): ReactElement {
  const {sheetName, rowNumber, message} = problem;
  const title = sheetName ? `Row ${rowNumber} in ${sheetName}` : `Row ${rowNumber}`;
  return (
    <PreviewRow icon={CircleAlert} tone="warning" title={title}>
      <Text color="textMuted">{message}</Text>
    </PreviewRow>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingVertical: 12},
  texts: {flex: 1, gap: 2},
});
