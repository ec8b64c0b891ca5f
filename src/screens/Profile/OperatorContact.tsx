import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {openUrl} from '../../components/openUrl';
import {SettingsRow} from '../../components/SettingsRow';
import {useAppSelector} from '../../hooks/useStore';
import {selectAccount} from '../../services/session/session.slice';

export function OperatorContact(): ReactElement | null {
  const operator = useAppSelector(selectAccount)?.operator;
  return operator ? (
    <SettingsRow
      icon={Mail}
      tone="neutral"
      title={`Contact ${operator.name}`}
      subtitle={operator.email}
      onPress={() => openUrl(`mailto:${operator.email}`)}
    />
  ) : null;
}
