import { execFileSync } from 'node:child_process';
import path from 'node:path';

export default function buildServer() {
  execFileSync(process.execPath, ['scripts/build.js'], { cwd: path.join(import.meta.dirname, '../..') });
}
