import {existsSync} from 'node:fs';
import {resolvePackagePath} from '../src/paths.ts';

/** Reads the repository's optional `.env`. Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  const filePath = resolvePackagePath('../.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}
