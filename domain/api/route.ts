import type * as z from 'zod';

/** One row of the routes table. The client, the server's validation and the API reference read it. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** `user` requires an access token; `owner` also requires the owner role. */
  access: 'public' | 'user' | 'owner';
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set when the request body is not JSON validated by `body`. */
  bodyFormat?: 'raw' | 'multipart';
  /** Without a response schema, a successful request returns 204. */
  response?: z.ZodType;
  /** Set when the response is text of this media type instead of JSON. */
  responseType?: string;
  status?: 201;
}

export type RouteTable = Record<string, Route>;

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client writes it. */
export type RouteInput<R extends Route> = {
  [Part in Extract<keyof R, RequestPart>]: z.input<R[Part]>;
};

/** The request after validation. */
export type RouteRequest<R extends Route> = {
  [Part in Extract<keyof R, RequestPart>]: z.output<R[Part]>;
};

export type RouteResponse<R extends Route> = R extends {response: z.ZodType}
  ? z.output<R['response']>
  : void;

/** Response header with the server's clock in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';
