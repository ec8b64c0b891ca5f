import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {RowsCard} from '../../components/RowsCard';
import type {ContactDetail, ContactSummary} from '../../services/generated/api';
import {describeContact} from './describeContact';

interface Props {
  contact: ContactDetail;
  now: number;
  onOpen: (contactId: string) => void;
  onMerge: (namesake: ContactSummary) => void;
}

function haveDifferentLabels(contact: ContactDetail, namesake: ContactSummary): boolean {
  return contact.label !== null && namesake.label !== null && contact.label !== namesake.label;
}

/** Offers to merge the other contacts with this name, unless their labels tell them apart. */
export function NamesakesCard({contact, now, onOpen, onMerge}: Props): ReactElement | null {
  const namesakes = contact.namesakes.filter(namesake => !haveDifferentLabels(contact, namesake));
  if (namesakes.length === 0) {
    return null;
  }
  return (
    <RowsCard title="Same person?">
      {namesakes.map(namesake => (
        <View key={namesake.id} style={styles.row}>
          <View style={styles.person}>
            <ListRow
              title={namesake.name}
              subtitle={describeContact(namesake, now)}
              trailing={null}
              onPress={() => onOpen(namesake.id)}
            />
          </View>
          <Button
            label="Merge"
            aria-label={`Merge with ${namesake.name}, ${describeContact(namesake, now)}`}
            variant="tinted"
            compact
            onPress={() => onMerge(namesake)}
          />
        </View>
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  person: {flex: 1},
});
