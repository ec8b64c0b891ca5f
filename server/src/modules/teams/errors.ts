import {ApiError} from '../../http/ApiError.ts';

export function createAlreadyOnTeamError(userId: string): ApiError {
  return new ApiError({
    status: 409,
    code: 'already_on_a_team',
    title: "You're already on a team. Leave it first.",
    detail: `User ${userId} has an active membership`,
  });
}

export function createMemberNotFoundError(userId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'member_not_found',
    title: "That person isn't on your list any more.",
    detail: `The team has no matching membership for userId ${userId}`,
  });
}

export function createLeaderRequiredError(userId: string): ApiError {
  return new ApiError({
    status: 409,
    code: 'team_needs_leader',
    title: 'You lead this team. Hand it over or delete it first.',
    detail: `User ${userId} is the team's leader`,
  });
}
