import {useNavigation} from '@react-navigation/native';
import Braces from 'lucide-react-native/icons/braces';
import type {ReactElement} from 'react';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {useAppSelector} from '../../hooks/useStore';
import {selectItemsWithProblems} from '../../services/memberFields/memberFields';
import {formatNumber} from '../../utils/text';

/** For a leader: opens the next stored item that has an unknown or unclosed placeholder. */
export function PlaceholderProblemsCard(): ReactElement | null {
  const navigation = useNavigation();
  const [item, ...otherItems] = useAppSelector(selectItemsWithProblems);
  if (!item) {
    return null;
  }
  const others = otherItems.length > 0 ? ` and ${formatNumber(otherItems.length)} more` : '';
  return (
    <SettingsGroup>
      <SettingsRow
        icon={Braces}
        tone="warning"
        title="Fix a mistyped placeholder"
        subtitle={`In “${item.title}”${others}`}
        onPress={() => navigation.navigate('ItemEditor', {itemId: item.id})}
      />
    </SettingsGroup>
  );
}
