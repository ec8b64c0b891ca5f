import {ApiError} from '../../http/ApiError.ts';

export function createShareNotFoundError(shareId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'share_not_found',
    title: 'That share no longer exists.',
    detail: `The user has no share with id ${shareId}`,
  });
}
