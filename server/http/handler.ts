import type {IncomingHttpHeaders} from 'node:http';
import type {Readable} from 'node:stream';
import type {
  Route,
  RouteRequest,
  RouteResponse,
  RouteTable,
} from '../../domain/api/route';
import type {ServerContext} from '../context';

export interface Caller {
  id: string;
  sessionId: string;
}

/** The body of a route with a `bodyFormat`. For `multipart`, `bytes` is the uploaded file. */
interface RawBody {
  bytes: Uint8Array;
  headers: IncomingHttpHeaders;
}

/** Plain data, so that it can be sent to the writer thread. */
type HandlerRequest<R extends Route> = RouteRequest<R> &
  (R extends {bodyFormat: string} ? {body: RawBody} : unknown) &
  (R['access'] extends 'public' ? unknown : {caller: Caller});

/** A Buffer or a Readable is a response body that is already serialised. */
type HandlerResult<R extends Route> = RouteResponse<R> | Buffer | Readable;

/** One handler for each route of `Table`. */
export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    context: ServerContext,
    request: HandlerRequest<Table[Name]>,
  ) => HandlerResult<Table[Name]> | Promise<HandlerResult<Table[Name]>>;
};

/** A handler's serialised result. It is empty for a route without a response. */
export type ResponseBody = string | Buffer | Readable;
