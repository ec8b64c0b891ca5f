import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import type {Share} from '../../services/generated/api';
import {useShowsAvatars} from '../../theme';

/** Leads to the page of the share's person. A share without a name has none. */
export function ContactLinkCard({share}: {share: Share}): ReactElement | null {
  const navigation = useNavigation();
  const showsAvatar = useShowsAvatars();
  const {contactId, recipientName} = share;
  return contactId === null ? null : (
    <Card style={styles.card}>
      <ListRow
        title={`Everything with ${recipientName}`}
        subtitle="All shares, your note and a reminder"
        leading={showsAvatar && <Avatar name={recipientName} />}
        onPress={() => navigation.navigate('Contact', {contactId}, {pop: true})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 4}});
