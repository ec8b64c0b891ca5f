import {useFocusEffect} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {useCallback, useState, type ReactElement} from 'react';
import {AppState, Linking, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {usePlatform} from '../../hooks/useEnvironment';

const promptsBySubject = {
  opens: {
    dismissalKey: 'notificationPrompt.dismissed',
    title: 'Know when they open it',
    reason: "Get notified and follow up while it's fresh.",
  },
  posts: {
    dismissalKey: 'notificationPrompt.posts.dismissed',
    title: 'Never miss a team call',
    reason: 'Get notified when your leader posts.',
  },
};

interface Props {
  subject?: keyof typeof promptsBySubject;
  dismissible?: boolean;
}

/** Explains notifications before the system asks. It renders nothing once they are allowed. */
export function NotificationPrompt({subject = 'opens', dismissible}: Props): ReactElement | null {
  const {keyValueStorage, notifications} = usePlatform();
  const {dismissalKey, title, reason} = promptsBySubject[subject];
  const [isVisible, setIsVisible] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);

  useFocusEffect(
    useCallback(() => {
      async function updateVisibility(): Promise<void> {
        const isDismissed = dismissible && (await keyValueStorage.getItem(dismissalKey)) !== null;
        setIsVisible(!isDismissed && !(await notifications.hasPermission()));
      }
      updateVisibility();
      // The user may return from the system's settings.
      const subscription = AppState.addEventListener('change', updateVisibility);
      return () => subscription.remove();
    }, [dismissalKey, dismissible, keyValueStorage, notifications]),
  );

  async function requestPermission(): Promise<void> {
    const isGranted = await notifications.requestPermission();
    setIsVisible(!isGranted);
    setWasRefused(!isGranted);
  }

  async function dismissPrompt(): Promise<void> {
    setIsVisible(false);
    await keyValueStorage.setItem(dismissalKey, 'true');
  }

  if (!isVisible) {
    return null;
  }
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={BellRing} tone="info" />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {wasRefused
              ? "Notifications are off. Allow them for Pitchkey in your phone's settings."
              : reason}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        {dismissible && <Button label="Not now" variant="plain" onPress={dismissPrompt} />}
        <Button
          label={wasRefused ? 'Open settings' : 'Notify me'}
          variant="tinted"
          compact
          style={styles.mainButton}
          onPress={wasRefused ? () => Linking.openSettings() : requestPermission}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  mainButton: {flexGrow: 1},
});
