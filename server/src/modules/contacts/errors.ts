import {formatCount} from '../../format.ts';
import {ApiError} from '../../http/ApiError.ts';
import {limits} from '../../limits.ts';

export function createContactNotFoundError(contactId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'contact_not_found',
    title: 'That person is no longer in your list.',
    detail: `The user has no contact with id ${contactId}`,
  });
}

export function createMergedNoteTooLongError(noteLength: number): ApiError {
  return new ApiError({
    status: 409,
    code: 'merged_note_too_long',
    title: `Together, their notes are over ${formatCount(limits.contactNoteLength)} characters. Shorten one first.`,
    detail: `The merged note has ${noteLength} characters; expected at most ${limits.contactNoteLength}`,
  });
}
