import {rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {createTemporaryDirectory} from '../support/server';
import {setUpServer} from '../support/serverFixture';

const SCRIPT = 'start();';
const webDirectory = createTemporaryDirectory();

beforeAll(() => {
  const scriptPath = path.join(webDirectory, 'main.js');
  writeFileSync(scriptPath, SCRIPT);
  writeFileSync(`${scriptPath}.gz`, gzipSync(SCRIPT));
  writeFileSync(`${scriptPath}.br`, brotliCompressSync(SCRIPT));
});

afterAll(() => rmSync(webDirectory, {recursive: true}));

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])(
  'a client that accepts %s receives a script with the encoding %s',
  async (acceptedEncodings, expectedEncoding) => {
    const server = await setUpServer({webDirectory});

    const response = await fetch(`${server.url}/app/main.js`, {
      headers: {'Accept-Encoding': acceptedEncodings},
    });

    expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
    expect(response.headers.get('content-type')).toContain('text/javascript');
    expect(await response.text()).toBe(SCRIPT);
  },
);
