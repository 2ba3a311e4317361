import type {Request} from 'express';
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
  isOwner: boolean;
}

type HandlerRequest<R extends Route> = RouteRequest<R> & {
  /** For routes with a `bodyFormat`, which read the body themselves. */
  httpRequest: Request;
} & (R['access'] extends 'public' ? unknown : {caller: Caller});

/** A Buffer is a response body that is already serialised. */
type HandlerResult<R extends Route> = RouteResponse<R> | Buffer;

/** One handler for each route of `Table`. */
export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    context: ServerContext,
    request: HandlerRequest<Table[Name]>,
  ) => HandlerResult<Table[Name]> | Promise<HandlerResult<Table[Name]>>;
};
