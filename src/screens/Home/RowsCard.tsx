import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';

interface Props {
  title: string;
  link?: {label: string; onPress: () => void};
  /** Each row needs a `key`. */
  rows: ReactElement[];
}

/** A titled card of a few rows with dividers. */
export function RowsCard({title, link, rows}: Props): ReactElement {
  return (
    <Card
      title={title}
      accessory={link && <Button {...link} variant="plain" style={styles.link} />}
      style={styles.card}>
      <View>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: 8},
  link: {marginVertical: -10, marginRight: -16},
});
