import {findDatabaseError, sqlStates} from './errors.ts';

/** Returns the row of a statement that always yields one, such as `INSERT ... RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return findDatabaseError(error, sqlStates.uniqueViolation)?.constraint === constraintName;
}

/** Repeats `operation`, which draws a new random value each time, while that value is taken. */
export async function retryOnCollision<Result>(
  constraintName: string,
  operation: () => Promise<Result>,
  remainingAttempts = 5,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (remainingAttempts > 1 && isUniqueViolation(error, constraintName)) {
      return retryOnCollision(constraintName, operation, remainingAttempts - 1);
    }
    throw error;
  }
}
