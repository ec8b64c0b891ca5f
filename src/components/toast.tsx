import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {createStyles, metrics, radius} from '../theme';
import {announceMessage} from './announcements';
import {Banner} from './Banner';

const NO_ANIMATION = {type: 'timing', duration: 0} as const;

export function showErrorToast(message: string): void {
  Toast.show({type: 'error', text1: message, visibilityTime: 6000});
}

export function showSuccessToast(message: string): void {
  announceMessage(message);
  Toast.show({type: 'success', text1: message, visibilityTime: 2500});
}

/** For something that neither failed nor is done. */
export function showPendingToast(message: string): void {
  announceMessage(message);
  Toast.show({type: 'pending', text1: message, visibilityTime: 4000});
}

export function hideToast(): void {
  Toast.hide();
}

function ToastView({
  message,
  ...props
}: Partial<ComponentProps<typeof Banner>>): ReactElement | null {
  const styles = useStyles();
  return message ? (
    <View style={styles.toast}>
      <Banner message={message} {...props} />
    </View>
  ) : null;
}

const toastConfig: ToastConfig = {
  error: ({text1}) => <ToastView message={text1} />,
  success: ({text1}) => <ToastView message={text1} tone="success" icon={CircleCheck} />,
  pending: ({text1}) => <ToastView message={text1} tone="warning" icon={Clock} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={toastConfig}
      swipeable={false}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={insets.top + metrics.headerHeight + metrics.offlineNoticeHeight + 4}
    />
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    // A toast slides across the header, where it would take a tap that was meant for Back.
    pointerEvents: 'none',
    alignSelf: 'stretch',
    marginHorizontal: metrics.gutter,
    borderRadius: radius.panel,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
}));
