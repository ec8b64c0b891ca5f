import moment from 'moment-timezone';
import {formatPages} from '../../format.ts';

const MAX_NOTE_EXCERPT_LENGTH = 80;

interface Engagement {
  maxWatchPct: number;
  viewedPageCount: number;
  pageCount: number | null;
  openCount: number;
}

/** "Watched 84%, read 9 of 12 pages". It names the two strongest signals. */
export function describeEngagement(engagement: Engagement): string {
  const {maxWatchPct, viewedPageCount, pageCount, openCount} = engagement;
  const signals = [
    maxWatchPct > 0 && `watched ${maxWatchPct}%`,
    viewedPageCount > 0 && pageCount && `read ${formatPages(viewedPageCount, pageCount)}`,
    `opened ${['once', 'twice'][openCount - 1] ?? `${openCount} times`}`,
  ];
  const text = signals.filter(Boolean).slice(0, 2).join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Due today · Call after payday", with the first line of `note`. */
export function describeReminder(reminderDate: string, today: string, note: string | null): string {
  const dueText =
    reminderDate === today ? 'Due today' : `Due since ${moment.utc(reminderDate).format('MMM D')}`;
  const excerpt = Array.from(note?.split('\n')[0] ?? '').slice(0, MAX_NOTE_EXCERPT_LENGTH);
  return excerpt.length > 0 ? `${dueText} · ${excerpt.join('')}` : dueText;
}

export function describeUnopenedShare(sentAt: Date): string {
  return `Not opened in ${moment.utc().diff(sentAt, 'days')} days`;
}
