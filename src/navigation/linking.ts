import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';

/** The app's scheme, or any web origin: the system delivers only the hosts that the app claims. */
const PREFIX_PATTERN = /^(pitchkey:\/\/|https?:\/\/[^/]+)/i;

const linkingConfig: LinkingOptions<{JoinTeam: {inviteToken: string}}>['config'] = {
  screens: {JoinTeam: 'join/:inviteToken([\\w-]+)'},
};

/** Returns the invite token of `pitchkey://join/<token>` or `<serverUrl>/join/<token>`. */
export function parseInviteLink(url: string): string | undefined {
  // Drops the query, the fragment and any punctuation that a messaging app included.
  const path = url.replace(PREFIX_PATTERN, '').replace(/[^\w/-].*$/s, '');
  const params = getStateFromPath(path, linkingConfig)?.routes[0]?.params;
  return params && 'inviteToken' in params ? String(params.inviteToken) : undefined;
}
