import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import type {PictureOptions} from './drawPicture';

/**
 * Returns the JPEG file of each picture in `albums`. They are rendered in a child process, because
 * the server turns off sharp's SVG decoder for its whole process to protect uploads.
 */
export async function renderPictures(
  albums: PictureOptions[][],
): Promise<string[][]> {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'renderProcess.ts', JSON.stringify(albums)],
    {cwd: __dirname},
  );
  return JSON.parse(stdout);
}
