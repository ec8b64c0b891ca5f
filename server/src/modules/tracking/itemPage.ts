import type {Response} from 'express';
import type {Config} from '../../config.ts';
import {formatDuration} from '../../format.ts';
import {itemTypes} from '../../itemTypes.ts';
import {getInitials, sendPage} from '../../web/pages.ts';
import {getMediaPath} from '../media/service.ts';
import {signPath} from '../media/signedUrls.ts';
import {personalizeBody} from '../shares/shareText.ts';
import type {PageContent} from './pageContent.ts';
import {renderGuide} from './renderGuide.ts';

/** One load of a share's link. A page without it is the sender's untracked preview. */
interface TrackedOpen {
  slug: string;
  openId: string;
  recipientName: string | null;
}

/** The preview tags describe the item alone, so they hold no name. */
function getPreviewTags({PUBLIC_URL}: Config, content: PageContent, slug: string): object {
  const {cardAction} = itemTypes[content.itemType];
  return {
    url: `${PUBLIC_URL}/s/${slug}`,
    description: `${cardAction} from ${content.teamName}`,
    imageUrl: `${PUBLIC_URL}/cards/${content.itemId}/${content.itemUpdatedAt.getTime()}.jpg`,
  };
}

export function sendItemPage(
  response: Response,
  config: Config,
  content: PageContent,
  open?: TrackedOpen,
): void {
  const {itemType, senderName, guideBody, durationSec} = content;
  const signKey = (key: string | null): string | null =>
    key && signPath(config.SECRET_KEY, getMediaPath(key)).signedPath;
  sendPage(response, 'share/page', {
    itemType,
    noun: itemTypes[itemType].noun,
    title: content.title,
    message: personalizeBody(content.body ?? '', open?.recipientName ?? null),
    senderFirstName: senderName?.split(/\s/, 1)[0],
    senderInitials: getInitials(senderName ?? ''),
    teamName: content.teamName,
    guideHtml: guideBody && renderGuide(guideBody),
    linkUrl: content.linkUrl,
    mediaUrl: signKey(content.mediaKey),
    thumbnailUrl: signKey(content.thumbnailKey),
    posterUrl: signKey(content.posterKey),
    duration: durationSec && formatDuration(durationSec),
    videoWidth: content.videoWidth,
    videoHeight: content.videoHeight,
    open,
    previewTags: open && getPreviewTags(config, content, open.slug),
  });
}
