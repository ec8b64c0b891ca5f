import X from 'lucide-react-native/icons/x';
import {useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode} from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, metrics, radius} from '../theme';
import {IconButton} from './IconButton';
import {ignoreDoubleTap} from './ignoreDoubleTap';
import {Text} from './Text';

/** The space above a focused field that stays visible, for its label. */
const FIELD_CLEARANCE = 96;

interface Props {
  visible: boolean;
  title: string;
  /** The user tapped Close or outside the sheet, or pressed Android's back button. */
  onRequestClose: () => void;
  /** The sheet is gone. iOS cannot present another modal, such as the share sheet, before that. */
  onClosed?: () => void;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard makes the sheet shorter than its content. */
function SheetScrollView({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<HostInstance>(undefined);

  function revealFocusedField(): void {
    if (content.current) {
      focusedField.current?.measureLayout(content.current, (_x, y) =>
        scrollView.current?.scrollTo({y: Math.max(0, y - FIELD_CLEARANCE), animated: false}),
      );
    }
  }

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
      <View
        ref={content}
        onFocus={({target}) => {
          focusedField.current = target;
        }}
        onBlur={() => {
          focusedField.current = undefined;
        }}
        style={[styles.content, {paddingBottom: insets.bottom + 16}]}>
        {children}
      </View>
    </ScrollView>
  );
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
          onPress={ignoreDoubleTap(onRequestClose)}
        />
        <View style={[styles.sheet, {marginTop: insets.top + 8}]}>
          <SheetScrollView>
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
          </SheetScrollView>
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
