import {z} from 'zod';
import {createRequiredTextSchema} from './http/validation.ts';
import {limits} from './limits.ts';

export const chatApps = ['whatsapp', 'sms', 'instagram', 'messenger', 'email'] as const;

export type ChatApp = (typeof chatApps)[number];

export interface Chat {
  app: ChatApp;
  /** A phone number, username or email address, as the user typed it. */
  handle: string;
}

interface ChatAppDefinition {
  pattern: RegExp;
  invalidMessage: string;
  /** Removes what people type only for readability. */
  normalizeHandle(handle: string): string;
  formatUrl(normalizedHandle: string): string;
}

/** Phones put invisible direction marks around a copied number. */
function normalizeNumber(handle: string): string {
  return handle.replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
}

function normalizeUsername(handle: string): string {
  return handle.replace(/^@/, '');
}

const definitions: Record<ChatApp, ChatAppDefinition> = {
  whatsapp: {
    pattern: /^(\+|00)[1-9]\d{6,14}$/,
    invalidMessage: 'Enter the number with its country code, like +1 555 010 0199.',
    normalizeHandle: normalizeNumber,
    formatUrl: number => `https://wa.me/${number.replace(/^(\+|00)/, '')}`,
  },
  sms: {
    pattern: /^\+?\d{5,17}$/,
    invalidMessage: 'Enter a phone number, like +1 555 010 0199.',
    normalizeHandle: normalizeNumber,
    formatUrl: number => `sms:${number}`,
  },
  instagram: {
    pattern: /^\w[\w.]{0,29}$/,
    invalidMessage: 'Enter an Instagram username, like @maria.yoga.',
    normalizeHandle: normalizeUsername,
    formatUrl: username => `https://ig.me/m/${username}`,
  },
  messenger: {
    pattern: /^\w[\w.]{0,49}$/,
    invalidMessage: 'Enter a Messenger username, like maria.yoga.',
    normalizeHandle: normalizeUsername,
    formatUrl: username => `https://m.me/${username}`,
  },
  email: {
    pattern: z.regexes.email,
    invalidMessage: 'Enter an email address, like maria@example.com.',
    normalizeHandle: address => address,
    formatUrl: address => `mailto:${address}`,
  },
};

export const chatSchema = z
  .object({
    app: z.enum(chatApps).meta({id: 'ChatApp'}),
    handle: createRequiredTextSchema('The number or username', limits.emailLength),
  })
  .superRefine(({app, handle}, context) => {
    const {pattern, invalidMessage, normalizeHandle} = definitions[app];
    if (!pattern.test(normalizeHandle(handle))) {
      context.addIssue({code: 'custom', path: ['handle'], message: invalidMessage});
    }
  });

/** The address that opens the conversation. `chat` must have passed `chatSchema`. */
export function buildChatUrl({app, handle}: Chat): string {
  const {normalizeHandle, formatUrl} = definitions[app];
  return formatUrl(normalizeHandle(handle));
}
