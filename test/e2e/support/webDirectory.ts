import {resolve} from 'node:path';

export const WEB_DIRECTORY = resolve(__dirname, '../../../.cache/web-test');
