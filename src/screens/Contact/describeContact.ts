import moment from 'moment';
import type {ChatApp, ContactSummary} from '../../services/generated/api';
import {formatClockTime, formatDay, lowerCaseRelativeTime} from '../../utils/time';

export const chatAppNames: Record<ChatApp, string> = {
  whatsapp: 'WhatsApp',
  sms: 'Text',
  instagram: 'Instagram',
  messenger: 'Messenger',
  email: 'Email',
};

/** What tells the contact from another with its name: the label, or else when it was last sent to. */
export function describeDistinction(contact: ContactSummary, now: number): string {
  const time = contact.lastSharedAt ?? contact.createdAt;
  const isToday = moment(time).isSame(now, 'day');
  return contact.label ?? (isToday ? formatClockTime(time) : formatDay(time, now));
}

/** "from yoga · Last sent Friday". */
export function describeContact(contact: ContactSummary, now: number): string {
  const day = formatDay(contact.lastSharedAt ?? contact.createdAt, now);
  const activity = `${contact.lastSharedAt ? 'Last sent' : 'Added'} ${lowerCaseRelativeTime(day)}`;
  return contact.label ? `${contact.label} · ${activity}` : activity;
}

/** "Today", "Tomorrow", "Thu 14" within a week, otherwise "Feb 2". */
export function formatReminderDate(date: string, now: number): string {
  return moment(date).calendar(now, {
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    nextWeek: 'ddd D',
    lastDay: '[Yesterday]',
    lastWeek: 'MMM D',
    sameElse: moment(date).isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY',
  });
}
