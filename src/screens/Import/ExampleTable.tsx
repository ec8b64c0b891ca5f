import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {createStyles, radius} from '../../theme';

const HEADER = ['category', 'title', 'message'];
const ROWS = [
  ['Curious', 'Hello', 'Hi [Name]!'],
  ['Price', 'Too much', 'I hear you.'],
];

/** A picture of a spreadsheet with the required columns. */
export function ExampleTable(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="A spreadsheet with the columns category, title and message"
      style={styles.table}>
      {[HEADER, ...ROWS].map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.dataRow]}>
          {cells.map((cell, columnIndex) => (
            <Text
              key={cell}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              tone={rowIndex === 0 ? 'info' : undefined}
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.cell, columnIndex === 2 ? styles.lastCell : styles.narrowCell]}>
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
  },
  row: {flexDirection: 'row'},
  header: {backgroundColor: colors.tones.info.fill},
  dataRow: {borderTopWidth: 1, borderColor: colors.border},
  cell: {paddingVertical: 8, paddingLeft: 10, paddingRight: 4},
  narrowCell: {width: 80, borderRightWidth: 1, borderColor: colors.border},
  lastCell: {flex: 1},
}));
