import {formatCount} from '../../format.ts';
import {ApiError} from '../../http/ApiError.ts';
import {limits} from '../../limits.ts';

export function createShareNotFoundError(shareId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'share_not_found',
    title: 'That share no longer exists.',
    detail: `The user has no share with id ${shareId}`,
  });
}

export function createVersionNotFoundError(itemId: string, versionId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'version_not_found',
    title: 'That version is no longer in the library.',
    detail: `Item ${itemId} has no version with id ${versionId}`,
  });
}

export function createDailyLimitError(): ApiError {
  return new ApiError({
    status: 429,
    code: 'rate_limited',
    title: `You can send ${formatCount(limits.sharesPerDay)} shares a day. Please try again tomorrow.`,
    detail: `The user created ${limits.sharesPerDay} shares in the last 24 hours`,
  });
}

export function createShareIdTakenError(shareId: string): ApiError {
  return new ApiError({
    status: 409,
    code: 'share_id_taken',
    title: "We couldn't create that link. Please try again.",
    detail: `body.id ${shareId} belongs to another user's share`,
  });
}

export function createShareDeletedError(shareId: string): ApiError {
  return new ApiError({
    status: 410,
    code: 'share_deleted',
    title: 'That share was removed.',
    detail: `The user deleted the share with id ${shareId}`,
  });
}

export function createShareOpenedError(shareId: string, openCount: number): ApiError {
  return new ApiError({
    status: 409,
    code: 'share_opened',
    title: "Someone has opened this link, so it can't be removed.",
    detail: `Share ${shareId} has openCount ${openCount}; expected 0`,
  });
}

export function createShareNotSentError(shareId: string): ApiError {
  return new ApiError({
    status: 409,
    code: 'share_not_sent',
    title: "You haven't sent this yet.",
    detail: `Share ${shareId} has isSent false; expected true`,
  });
}
