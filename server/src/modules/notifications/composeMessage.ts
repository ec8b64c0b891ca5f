import type {ClickRow} from '../../db/schema/clicks.ts';
import type {ItemType} from '../../db/schema/library.ts';
import {itemTypes} from '../../itemTypes.ts';
import type {PushMessage} from './schemas.ts';

export interface PushSubject {
  /** The share's ID. */
  id: string;
  userId: string;
  recipientName: string | null;
  /** Null if the item was deleted. */
  itemType: ItemType | null;
  /** Without it, the message is about an open. */
  click?: Pick<ClickRow, 'kind' | 'label'> | null;
}

function describeEvent({click, itemType}: PushSubject): string {
  if (!click) {
    return `opened your ${itemTypes[itemType ?? 'link'].noun}`;
  }
  return click.kind === 'interest' ? 'is interested' : `tapped ${click.label}`;
}

/** Runs on every delivery, so that no stored message holds a name. */
export function composeMessage(share: PushSubject, createdAt: Date): PushMessage {
  return {
    id: `${share.id}_${createdAt.getTime()}`,
    userId: share.userId,
    shareId: share.id,
    title: `${share.recipientName ?? 'Someone'} ${describeEvent(share)}`,
    body: 'Now is a good time to follow up.',
  };
}
