import type {ReactElement} from 'react';
import {openUrl} from '../../components/openUrl';
import {Text} from '../../components/Text';
import {useEnvironment} from '../../hooks/useEnvironment';

function PageLink({label, path}: {label: string; path: string}): ReactElement {
  const {apiBaseUrl} = useEnvironment();
  return (
    <Text
      variant="captionStrong"
      color="link"
      role="link"
      onPress={() => openUrl(apiBaseUrl + path)}>
      {label}
    </Text>
  );
}

/** `introduction`, followed by "Terms and Privacy Policy." */
export function LegalLinks({introduction}: {introduction: string}): ReactElement {
  return (
    <Text variant="caption" color="textMuted" centered>
      {introduction} <PageLink label="Terms" path="/terms" /> and{' '}
      <PageLink label="Privacy Policy" path="/privacy" />.
    </Text>
  );
}
