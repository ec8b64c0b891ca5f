import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';

export function PrivacyCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={ShieldCheck} tone="success" size={36} round />
      <View style={styles.texts}>
        <Text variant="label" role="heading">
          What you type stays private
        </Text>
        <Text color="textMuted">
          Pitchkey never stores or sends what you type in other apps. It only records the item you
          share and the name you add.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  texts: {flex: 1, gap: 2},
});
