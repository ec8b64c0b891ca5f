import type {Problem} from './generated/api';

export function isProblem(value: unknown): value is Problem {
  return typeof value === 'object' && value !== null && 'code' in value && 'title' in value;
}

/** `network_error` means that no response arrived, so the request may still have succeeded. */
export function hasProblemCode(error: unknown, code: string): boolean {
  return isProblem(error) && error.code === code;
}

/** The text to show for a failed request or any other error. */
export function getErrorMessage(error: unknown): string {
  return isProblem(error) ? error.title : 'Something went wrong. Please try again.';
}
