import type {Response} from 'express';
import type {Config} from '../../config.ts';
import {fillText} from '../../placeholders.ts';
import {DEFAULT_TEAM_COLOR, teamColors} from '../../teamColors.ts';
import {hasStaticFile} from '../../web/assets.ts';
import {getInitials, renderTemplate, sendPage} from '../../web/pages.ts';
import {createTranslator, type Translate} from '../../web/translations.ts';
import {getPicturePath} from '../media/pictures.ts';
import {getMediaPath} from '../media/service.ts';
import {signPath} from '../media/signedUrls.ts';
import {getCardPath} from './cards/cardPath.ts';
import {markdown} from './markdown.ts';
import {getPageActions} from './pageActions.ts';
import type {PageContent} from './pageContent.ts';
import {getPageTitle, getPlaceholderValues} from './pageText.ts';
import {renderMessage} from './renderMessage.ts';
import {viewBuilders} from './views/index.ts';

/** One load of a share's link. */
interface TrackedOpen {
  slug: string;
  /** Undefined for a known bot, whose event can then never become an open. */
  openId?: string;
  /** The page's script turns the event into an open once the page is displayed. */
  needsConfirmation?: boolean;
}

export interface PageVisit {
  recipientName: string | null;
  /** A page without it is the sender's untracked preview. */
  open?: TrackedOpen;
  /** The page answers the form of "I'm interested". */
  isInterested?: boolean;
}

function getPreviewTags(
  {PUBLIC_URL}: Config,
  content: PageContent,
  slug: string,
  translate: Translate,
): object {
  const action = translate(`cardAction.${content.item.type}`);
  return {
    url: `${PUBLIC_URL}/s/${slug}`,
    description: translate('cardDescription', {action, teamName: content.teamName ?? ''}),
    imageUrl: PUBLIC_URL + getCardPath(content),
  };
}

export function sendItemPage(
  response: Response,
  config: Config,
  content: PageContent,
  {recipientName, open, isInterested}: PageVisit,
): void {
  const {item, senderName} = content;
  const language = content.language ?? 'en';
  const color = content.color ?? DEFAULT_TEAM_COLOR;
  const translate = createTranslator(language);
  const values = getPlaceholderValues(content, recipientName);
  const signKey = (key: string | null): string | null =>
    key && signPath(config.SECRET_KEY, getMediaPath(key)).signedPath;
  const senderFirstName = senderName?.split(/\s/, 1)[0] ?? translate('someone');
  const actions = getPageActions(content, values);
  const buttonsHtml = actions?.buttons.length ? renderTemplate('share/buttons', actions) : '';
  sendPage(response, 'share/page', {
    language,
    t: translate,
    itemType: item.type,
    view: viewBuilders[item.type](item, {signKey, values}),
    stylesheet: hasStaticFile(`${item.type}.css`) && `${item.type}.css`,
    color,
    themeColor: teamColors[color].primary,
    title: getPageTitle(item, values, translate),
    // Previews, tabs and histories keep this title, so it never holds the recipient's name.
    previewTitle: getPageTitle(item, getPlaceholderValues(content, null), translate),
    messageHtml: renderMessage(fillText(content.body ?? '', values)),
    senderNameHtml: `<bdi>${markdown.utils.escapeHtml(senderFirstName)}</bdi>`,
    senderInitials: getInitials(senderName ?? ''),
    noticeKey: `senderSees.${item.type === 'video' || item.type === 'pdf' ? item.type : 'default'}`,
    isSenderDeleted: content.senderDeletedAt !== null,
    photoPath: getPicturePath(content.photoKey),
    logoPath: getPicturePath(content.logoKey),
    teamName: content.teamName,
    recipientName,
    actions,
    buttonsHtml,
    endScreenButtonsHtml: buttonsHtml,
    isInterested,
    open,
    previewTags: open && getPreviewTags(config, content, open.slug, translate),
  });
}
