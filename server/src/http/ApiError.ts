import {z} from 'zod';

export const problemSchema = z
  .object({
    status: z.int(),
    code: z.string().describe('Stable identifier for programs'),
    title: z.string().describe('Text to show to the user'),
    detail: z.string().describe('Technical cause'),
    fieldErrors: z.array(z.object({field: z.string(), message: z.string()})).optional(),
    retryAfterSec: z.int().optional(),
    isSameTeam: z
      .boolean()
      .optional()
      .describe("With `already_on_a_team`: whether the invite is to the caller's own team"),
  })
  .meta({id: 'Problem'});

export type Problem = z.output<typeof problemSchema>;

/** A refusal that the client receives as RFC 9457 problem details. */
export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail);
  }
}
