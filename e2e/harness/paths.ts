import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/output/web');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/output/screenshots');
