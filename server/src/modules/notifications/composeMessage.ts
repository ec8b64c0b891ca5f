import type {ItemType} from '../../db/schema/library.ts';
import type {PushMessage} from './schemas.ts';

export interface PushSubject {
  /** The share's ID. */
  id: string;
  userId: string;
  recipientName: string | null;
  /** Null if the item was deleted. */
  itemType: ItemType | null;
}

const nounByItemType: Record<ItemType, string> = {
  script: 'message',
  video: 'video',
  guide: 'guide',
  pdf: 'PDF',
  link: 'link',
};

/** Runs on every delivery, so that no stored message holds a name. */
export function composeMessage(share: PushSubject, createdAt: Date): PushMessage {
  return {
    id: `${share.id}_${createdAt.getTime()}`,
    userId: share.userId,
    shareId: share.id,
    title: `${share.recipientName ?? 'Someone'} opened your ${nounByItemType[share.itemType ?? 'link']}`,
    body: 'Now is a good time to follow up.',
  };
}
