import type {AxiosRequestConfig} from 'axios';
import type {
  Route,
  RouteInput,
  RouteResponse,
  RouteTable,
} from '../../../domain/api/route';
import {httpClient} from './httpClient';
import {sendAuthorized} from './sendAuthorized';

interface RequestParts {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

type RouteCall<R extends Route> = keyof RouteInput<R> extends never
  ? () => Promise<RouteResponse<R>>
  : (input: RouteInput<R>) => Promise<RouteResponse<R>>;

type Service<Table extends RouteTable> = {
  [Name in keyof Table]: RouteCall<Table[Name]>;
};

export async function callRoute<R extends Route>(
  route: R,
  {params = {}, query, body}: RequestParts = {},
  options: Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress'> = {},
): Promise<RouteResponse<R>> {
  const config: AxiosRequestConfig = {
    ...options,
    method: route.method,
    url: route.path.replace(/:(\w+)/g, (_match, name: string) =>
      encodeURIComponent(String(params[name])),
    ),
    params: query,
    data: body,
    // On phones axios labels a FormData body as URL-encoded unless the type is set.
    headers:
      route.bodyFormat === 'multipart'
        ? {'Content-Type': 'multipart/form-data'}
        : {},
  };
  const response = await (route.access === 'public'
    ? httpClient.request(config)
    : sendAuthorized(config));
  return response.data;
}

/** Returns one typed function per route, which takes `{params, query, body}` as the route declares them. */
export function createService<Table extends RouteTable>(
  table: Table,
): Service<Table> {
  const calls = Object.entries(table).map(([name, route]) => [
    name,
    (input?: RequestParts) => callRoute(route, input),
  ]);
  return Object.fromEntries(calls);
}
