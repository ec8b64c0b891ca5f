import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/connected/AppScreen';
import {PageHeading} from '../../components/PageHeading';
import {ScrollBody} from '../../components/ScreenBody';
import {showErrorToast} from '../../components/toast';
import {usePlatform} from '../../hooks/useEnvironment';
import {isKeyboardReady, useGetKeyboardStatusQuery} from '../../services/keyboard/keyboard.api';
import {guides} from './guides';
import {PrivacyCard} from './PrivacyCard';
import {StepsCard} from './StepsCard';
import {TryItCard} from './TryItCard';

/** On iOS the status changes when the keyboard first appears, and no event reports that. */
const STATUS_POLLING_INTERVAL_MS = 1000;

export function KeyboardSetupContainer(): ReactElement {
  const {keyboardBridge} = usePlatform();
  const guide = guides[keyboardBridge.operatingSystem];
  const {data, error, refetch} = useGetKeyboardStatusQuery(undefined, {
    pollingInterval: STATUS_POLLING_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });
  const status = error ? undefined : data;

  function openSettings(): void {
    keyboardBridge
      .openSettings()
      .catch(() => showErrorToast("Settings didn't open. Open it from your home screen."));
  }

  return (
    <StackScreen title="Keyboard">
      <ScrollBody onRefresh={refetch}>
        <PageHeading
          title={status && isKeyboardReady(status) ? "You're all set" : 'Send from any chat'}
          subtitle="Your library, one tap away."
        />
        {error !== undefined && (
          <Banner
            tone="warning"
            message="We couldn't check your keyboard."
            action={
              <Button label="Try again" variant="plain" tone="warning" onPress={() => refetch()} />
            }
          />
        )}
        <StepsCard guide={guide} status={status} onOpenSettings={openSettings} />
        <TryItCard instruction={guide.switchInstruction} />
        <PrivacyCard />
      </ScrollBody>
    </StackScreen>
  );
}
