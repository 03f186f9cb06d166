import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runTool } from './run-tool';

const PROJECT_FILES = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'tsconfig.json',
  'assets',
  'modules',
  'plugins',
];

/** Generates `ios/` and `android/` in a temporary copy of the project, with build variables `env`. */
export function prebuildProject(env = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'yoroz-prebuild-'));
  for (const name of PROJECT_FILES.filter(existsSync))
    cpSync(name, path.join(directory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], { cwd: directory, env });
  return {
    directory,
    readFile: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
