import fs from 'node:fs';
import path from 'node:path';

import { SetupError } from './devService';

const INSTALL_HINTS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'Install a JDK, version 17 or later. The Firestore emulator runs on it.',
  chromium: 'Install Chromium, or set CHROMIUM_PATH to the executable of Chrome or Chromium.',
};

export function findOnPath(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => fs.existsSync(candidate));
}

/** The path of a program on PATH. Throws with the way to install it if there is none. */
export function requireProgram(name: keyof typeof INSTALL_HINTS): string {
  const programPath = findOnPath(name);
  if (!programPath) throw new SetupError(`"${name}" is not on PATH. ${INSTALL_HINTS[name]}`);
  return programPath;
}
