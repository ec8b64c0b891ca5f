import type {Response} from 'express';
import type {Config} from '../../config.ts';
import {DEFAULT_TEAM_COLOR, teamColors} from '../../teamColors.ts';
import {hasStaticFile} from '../../web/assets.ts';
import {getInitials, sendPage} from '../../web/pages.ts';
import {createTranslator, type Translate} from '../../web/translations.ts';
import {getMediaPath} from '../media/service.ts';
import {signPath} from '../media/signedUrls.ts';
import {fillText} from '../../placeholders.ts';
import {markdown} from './markdown.ts';
import type {PageContent} from './pageContent.ts';
import {renderMessage} from './renderMessage.ts';
import {viewBuilders} from './views/index.ts';

/** One load of a share's link. A page without it is the sender's untracked preview. */
interface TrackedOpen {
  slug: string;
  openId: string;
  recipientName: string | null;
}

/** The preview tags describe the item alone, so they hold no name. */
function getPreviewTags(
  {PUBLIC_URL}: Config,
  content: PageContent,
  slug: string,
  translate: Translate,
): object {
  const action = translate(`cardAction.${content.itemType}`);
  return {
    url: `${PUBLIC_URL}/s/${slug}`,
    description: translate('cardDescription', {action, teamName: content.teamName ?? ''}),
    imageUrl: `${PUBLIC_URL}/cards/${content.itemId}/${content.itemUpdatedAt.getTime()}.jpg`,
  };
}

export function sendItemPage(
  response: Response,
  config: Config,
  content: PageContent,
  open?: TrackedOpen,
): void {
  const {itemType, senderName} = content;
  const language = 'en';
  const translate = createTranslator(language);
  const signKey = (key: string | null): string | null =>
    key && signPath(config.SECRET_KEY, getMediaPath(key)).signedPath;
  const senderFirstName = senderName?.split(/\s/, 1)[0] ?? translate('someone');
  sendPage(response, 'share/page', {
    language,
    t: translate,
    itemType,
    view: viewBuilders[itemType](content, {signKey}),
    stylesheet: hasStaticFile(`${itemType}.css`) && `${itemType}.css`,
    color: DEFAULT_TEAM_COLOR,
    themeColor: teamColors[DEFAULT_TEAM_COLOR].primary,
    title: content.title,
    previewTitle: content.title,
    messageHtml: renderMessage(fillText(content.body ?? '', {first_name: open?.recipientName})),
    senderNameHtml: `<bdi>${markdown.utils.escapeHtml(senderFirstName)}</bdi>`,
    senderInitials: getInitials(senderName ?? ''),
    teamName: content.teamName,
    noticeKey: `senderSees.${itemType === 'video' || itemType === 'pdf' ? itemType : 'default'}`,
    open,
    previewTags: open && getPreviewTags(config, content, open.slug, translate),
  });
}
