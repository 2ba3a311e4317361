import path from 'node:path';

export function getDataPaths(dataDirectory: string): {
  databaseFile: string;
  photoDirectory: string;
} {
  return {
    databaseFile: path.resolve(dataDirectory, 'pitchlight.db'),
    photoDirectory: path.resolve(dataDirectory, 'photos'),
  };
}
