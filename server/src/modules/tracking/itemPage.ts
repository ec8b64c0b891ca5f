import escapeHtml from 'escape-html';
import type {Response} from 'express';
import type {Config} from '../../config.ts';
import {itemTypes} from '../../itemTypes.ts';
import {memoize} from '../../memoize.ts';
import {fillText} from '../../placeholders.ts';
import {DEFAULT_TEAM_COLOR, teamColors} from '../../teamColors.ts';
import {assetPath, hasStaticFile} from '../../web/assets.ts';
import {iconElements} from '../../web/icons.ts';
import {getInitials, sendHtml} from '../../web/pages.ts';
import {renderTemplate} from '../../web/templates.ts';
import {getTranslator, type Translate} from '../../web/translations.ts';
import {getPicturePath} from '../media/pictures.ts';
import {getCardPath} from './cards/cardPath.ts';
import {getKeySigner} from './keySigner.ts';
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

const describeSender = memoize(10_000, name => ({
  firstNameHtml: `<bdi>${escapeHtml(name.split(/\s/, 1).join(''))}</bdi>`,
  initials: getInitials(name),
}));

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
  const translate = getTranslator(language);
  const values = getPlaceholderValues(content, recipientName);
  const signKey = getKeySigner(config);
  const sender = senderName ? describeSender(senderName) : undefined;
  const actions = getPageActions(content, values);
  const buttonsHtml = actions?.buttons.length ? renderTemplate('share/buttons', actions) : '';
  const data = {
    assetPath,
    icons: iconElements,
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
    senderNameHtml: sender?.firstNameHtml ?? translate('someone'),
    senderInitials: sender?.initials,
    noticeKey: `senderSees.${itemTypes[item.type].uploadKind ?? 'default'}`,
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
    contentHtml: '',
  };
  data.contentHtml = renderTemplate(`share/${item.type}`, data);
  sendHtml(response, renderTemplate('share/page', data));
}
