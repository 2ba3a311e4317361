import {parse, type ParsedUrlQuery} from 'node:querystring';

/** Omits empty parameters, so that `lat=` is reported as missing instead of being coerced to 0. */
export function parseQueryString(text: string): ParsedUrlQuery {
  const query = parse(text);
  for (const name in query) {
    if (query[name] === '') {
      delete query[name];
    }
  }
  return query;
}
