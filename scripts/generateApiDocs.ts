import {writeFileSync} from 'node:fs';
import {API_DOCS_FILE, buildApiDocs} from './apiDocs/buildApiDocs';

writeFileSync(API_DOCS_FILE, buildApiDocs());
