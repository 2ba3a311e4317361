// The child process of renderPictures. Its argument and its output are JSON.
import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, renameSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {drawPicture, type PictureOptions} from './drawPicture';

const CACHE_DIRECTORY = path.join(__dirname, '../../../.cache/pictures');

/** The cache is keyed by the drawing, so a change to the code renders it again. */
async function renderPicture(options: PictureOptions): Promise<string> {
  const svg = Buffer.from(drawPicture(options));
  const digest = createHash('sha256').update(svg).digest('hex');
  const file = path.join(CACHE_DIRECTORY, `${digest}.jpg`);
  if (!existsSync(file)) {
    const partialFile = `${file}.${process.pid}`;
    await sharp(svg)
      .jpeg({quality: 95, chromaSubsampling: '4:4:4'})
      .toFile(partialFile);
    renameSync(partialFile, file);
  }
  return file;
}

async function renderAlbums(albums: PictureOptions[][]): Promise<void> {
  mkdirSync(CACHE_DIRECTORY, {recursive: true});
  const files: string[][] = [];
  for (const album of albums) {
    files.push(await Promise.all(album.map(renderPicture)));
  }
  console.log(JSON.stringify(files));
}

void renderAlbums(JSON.parse(process.argv[2] ?? '[]'));
