import path from 'node:path';

/** Resolves `relativePath` against the package root, which is the parent of `src/` and `dist/`. */
export function resolvePackagePath(relativePath: string): string {
  return path.resolve(import.meta.dirname, '..', relativePath);
}
