import {limits} from '../../limits.ts';
import {createMergedNoteTooLongError} from './errors.ts';
import type {Contact, ContactChange} from './schemas.ts';

/** The details of `target` after `source` is merged into it. What has no field left joins the note. */
export function combineDetails(target: Contact, source: Contact): ContactChange {
  const label = target.label ?? source.label;
  const chat = target.chat ?? source.chat;
  const paragraphs = new Set([
    target.note,
    source.note,
    source.label === label ? null : source.label,
    source.chat?.handle === chat?.handle ? null : source.chat?.handle,
  ]);
  const note = [...paragraphs].filter(Boolean).join('\n');
  const noteLength = Array.from(note).length;
  if (noteLength > limits.contactNoteLength) {
    throw createMergedNoteTooLongError(noteLength);
  }
  const [earliestReminderDate] = [target.reminderDate, source.reminderDate].filter(Boolean).sort();
  return {label, chat, note, reminderDate: earliestReminderDate};
}
