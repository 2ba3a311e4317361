import {readFileSync} from 'node:fs';
import {API_DOCS_FILE, buildApiDocs} from '../../scripts/apiDocs/buildApiDocs';

test('docs/api.md matches the output of `npm run generate:api-docs`', () => {
  expect(readFileSync(API_DOCS_FILE, 'utf8')).toBe(buildApiDocs());
});
