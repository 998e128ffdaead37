import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/logs');
