import type {KeyboardBridge, KeyboardStatus} from '../../platform/keyboard';
import type {Tone} from '../../theme';

export interface SetupStep {
  title: string;
  instruction: string;
  /** The status field that is true once the step is done. */
  statusField: keyof KeyboardStatus;
}

export interface SetupGuide {
  steps: SetupStep[];
  /** Shown below the steps until they are done. */
  note: string;
  switchInstruction: string;
}

export const guides: Record<KeyboardBridge['operatingSystem'], SetupGuide> = {
  android: {
    steps: [
      {
        title: 'Turn on Pitchkey',
        instruction: 'In the list of on-screen keyboards, switch on Pitchkey and come back.',
        statusField: 'isEnabled',
      },
    ],
    note: 'Android shows the same privacy warning for every keyboard you add.',
    switchInstruction:
      'Tap the field, then tap or hold the small keyboard or globe at the bottom of the screen and choose Pitchkey.',
  },
  ios: {
    steps: [
      {
        title: 'Turn on Pitchkey',
        instruction: 'In Settings, tap Keyboards and switch on Pitchkey.',
        statusField: 'isEnabled',
      },
      {
        title: 'Allow Full Access',
        instruction: "It's under Keyboards in Settings, and lets Pitchkey create your links.",
        statusField: 'hasFullAccess',
      },
    ],
    note: 'The steps are checked off once you open the keyboard below.',
    switchInstruction: 'Tap the field, then hold the globe key and choose Pitchkey.',
  },
};

export function describeStatus(status: KeyboardStatus): {label: string; tone: Tone} {
  if (!status.isEnabled) {
    return {label: 'Not set up', tone: 'warning'};
  }
  return status.hasFullAccess
    ? {label: 'Ready', tone: 'success'}
    : {label: 'Almost done', tone: 'warning'};
}
