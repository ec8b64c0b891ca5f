import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {RateLimit, RateLimitUse} from '../../http/rateLimiter.ts';
import type {ReportContent} from './schemas.ts';

const reportsPerReporter: RateLimit = {
  name: 'reports_per_reporter',
  maxCount: 20,
  windowSec: 3600,
  formatTitle: maxCount => `You've sent ${maxCount} reports in an hour. Please try again later.`,
};

/** Keeps many reporters of one thing from flooding the mailbox, and the mail server that sends codes. */
const reportsPerSubject: RateLimit = {
  name: 'reports_per_subject',
  maxCount: 20,
  windowSec: 24 * 3600,
  formatTitle: maxCount =>
    `This was reported ${maxCount} times today, so we already know about it.`,
};

interface ReportedSubject {
  noun: 'item' | 'post' | 'link';
  id: string;
  /** By label. Users' text is quoted, so that it cannot pose as another line of the email. */
  facts: Record<string, string | null | undefined>;
  /** The arguments of `npm run moderate` that apply. */
  commands: string[];
}

function composeText({facts, commands}: ReportedSubject, {reason, details}: ReportContent): string {
  const factLines = Object.entries({Reason: reason, Details: details, ...facts})
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${JSON.stringify(value)}`);
  const commandLines = commands.map(command => `  npm run moderate -- ${command}`);
  return [...factLines, '', 'To act on it:', ...commandLines, ''].join('\n');
}

/** Mails the report to the operator. `reporterKey` is a user's ID or a client's network. */
export async function mailReport(
  {config, logger, mailer, rateLimiter}: Dependencies,
  reporterKey: string,
  subject: ReportedSubject,
  reportContent: ReportContent,
): Promise<void> {
  const limitUses: RateLimitUse[] = [
    [reportsPerReporter, reporterKey],
    [reportsPerSubject, subject.id],
  ];
  await rateLimiter.consumeAll(limitUses);
  try {
    await mailer.sendEmail({
      to: config.OPERATOR_EMAIL,
      subject: `Pitchkey report: ${subject.noun}, ${reportContent.reason}`,
      text: composeText(subject, reportContent),
    });
  } catch (error) {
    logger.error({error}, 'Report was not sent');
    await rateLimiter.refundAll(limitUses);
    throw new ApiError({
      status: 503,
      code: 'report_not_sent',
      title: "We couldn't send your report. Please try again in a moment.",
      detail: 'The server at SMTP_URL did not accept the message',
    });
  }
}
