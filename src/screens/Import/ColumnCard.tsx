import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Select} from '../../components/Select';
import {Text} from '../../components/Text';
import type {ColumnRole} from '../../services/generated/api';
import {createStyles, radius} from '../../theme';
import {roleLabels} from './mappingForm';

const roleOptions = Object.entries(roleLabels).map(([role, label]) => ({
  value: role as ColumnRole,
  label,
}));

interface Props {
  index: number;
  /** The column's first cells, the header included. */
  cells: string[];
  hasHeader: boolean;
  role: ColumnRole;
  onChange: (role: ColumnRole) => void;
}

/** A strip of the sheet, with the choice of what it holds. */
export function ColumnCard({index, cells, hasHeader, role, onChange}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Select
        label={`Column ${index + 1}`}
        options={roleOptions}
        value={role}
        onChange={onChange}
      />
      <View style={styles.cells}>
        {cells.map((cell, rowIndex) => {
          const isHeader = hasHeader && rowIndex === 0;
          return (
            <Text
              key={rowIndex}
              variant={isHeader ? 'captionStrong' : 'caption'}
              tone={isHeader ? 'info' : undefined}
              color={cell ? 'text' : 'textMuted'}
              numberOfLines={1}
              style={[styles.cell, isHeader && styles.header, rowIndex > 0 && styles.laterCell]}>
              {cell.replace(/\s+/g, ' ') || 'Empty'}
            </Text>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  cells: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
  },
  cell: {paddingVertical: 6, paddingHorizontal: 12},
  header: {backgroundColor: colors.tones.info.fill},
  laterCell: {borderTopWidth: 1, borderColor: colors.border},
}));
