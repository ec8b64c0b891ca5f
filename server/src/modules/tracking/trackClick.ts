import {eq} from 'drizzle-orm';
import type {Request} from 'express';
import {z} from 'zod';
import {clickKind} from '../../db/schema/clicks.ts';
import {shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {idSchema} from '../../http/validation.ts';
import {confirmOpen} from '../shares/confirmOpen.ts';
import {recordClick} from '../shares/recordClick.ts';
import {createButtonNotFoundError} from '../teamPages/buttons.ts';
import {isKnownBot} from './classifyRequest.ts';
import {listPageButtons} from './pageActions.ts';
import {findLinkPages, hasItem, type LinkPage} from './pageContent.ts';
import {getPlaceholderValues} from './pageText.ts';
import {refuseUnknownSlug} from './rateLimits.ts';

export const clickReportSchema = z
  .object({
    kind: z.enum(clickKind.enumValues),
    buttonId: idSchema.nullish().describe('Required for the kind `button`'),
    openId: idSchema.nullish(),
  })
  .refine(({kind, buttonId}) => kind !== 'button' || !!buttonId, {path: ['buttonId']})
  .meta({id: 'ClickReport'});

type ClickReport = z.output<typeof clickReportSchema>;

const BUILT_IN_LABELS = {interest: "I'm interested", message: 'Message'};

/** The label as the sender reads it: untranslated, and without the recipient's name. */
function getClickLabel(page: LinkPage, {kind, buttonId}: ClickReport): string {
  if (kind !== 'button') {
    return BUILT_IN_LABELS[kind];
  }
  const buttons = hasItem(page)
    ? listPageButtons(page, getPlaceholderValues(page, null), null)
    : [];
  const button = buttons.find(({id}) => id === buttonId);
  if (!button) {
    throw createButtonNotFoundError(String(buttonId));
  }
  return button.label;
}

/** Stores the tap and returns the link's page. A tap also proves that its page load was a person's. */
export async function trackClick(
  dependencies: Dependencies,
  request: Request,
  slug: string,
  report: ClickReport,
): Promise<LinkPage> {
  const {database} = dependencies;
  const [share] = await database.select().from(shares).where(eq(shares.slug, slug));
  const page = share && (await findLinkPages(dependencies, [slug])).get(slug);
  if (!share || !page) {
    return refuseUnknownSlug(dependencies, request);
  }
  const {kind, buttonId = null, openId = null} = report;
  const label = getClickLabel(page, report);
  // First, so that the share's one push of the hour is about the tap rather than the open.
  await recordClick(dependencies, share, {
    kind,
    buttonId: kind === 'button' ? buttonId : null,
    label,
    openId,
  });
  if (openId && !isKnownBot(request.headers)) {
    await confirmOpen(dependencies, slug, openId);
  }
  return page;
}
