import X from 'lucide-react-native/icons/x';
import {useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode} from 'react';
import {Modal, Platform, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, metrics, radius} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props {
  visible: boolean;
  title: string;
  /** The user tapped Close or outside the sheet, or pressed Android's back button. */
  onRequestClose: () => void;
  /** The sheet is gone. iOS cannot present another modal, such as the share sheet, before that. */
  onClosed?: () => void;
  children: ReactNode;
}

export function Sheet({visible, title, onRequestClose, onClosed, children}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wasVisible = useRef(visible);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // Modal calls `onDismiss` on iOS only.
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS !== 'ios') {
      notifyClosed();
    }
    wasVisible.current = visible;
  }, [visible]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onRequestClose}
        />
        <View style={[styles.sheet, {marginTop: insets.top + 24}]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + 16}]}>
            <View style={styles.titleRow}>
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={X}
                label="Close"
                style={styles.closeButton}
                onPress={onRequestClose}
              />
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  titleRow: {flexDirection: 'row', alignItems: 'flex-start'},
  title: {flex: 1},
  closeButton: {marginVertical: -8, marginRight: -10},
  content: {gap: 12, paddingTop: 24, paddingHorizontal: metrics.cardPadding},
}));
