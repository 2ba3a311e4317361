import type http from 'node:http';
import {Server} from 'socket.io';
import {idSchema} from '../../domain/api/fields';
import type {ClientEvents, ServerEvents} from '../../domain/api/live';
import {authenticateCaller} from '../auth/sessions';
import type {ServerContext} from '../context';
import type {Caller} from '../http/handler';

const MAX_ROOMS_PER_SOCKET = 50;
const MAX_MESSAGE_BYTES = 4096;

export type SocketServer = Server<ClientEvents, ServerEvents, object, Caller>;

export const getTurfRoom = (turfId: string): string => `turf:${turfId}`;
export const getUserRoom = (userId: string): string => `user:${userId}`;
export const getSessionRoom = (sessionId: string): string =>
  `session:${sessionId}`;

export function createSocketServer(
  context: ServerContext,
  httpServer: http.Server,
): SocketServer {
  const socketServer: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });

  // Socket.IO otherwise keeps each connection's handshake request in memory.
  socketServer.engine.on('connection', connection => {
    connection.request = null;
  });

  socketServer.use((socket, next) => {
    try {
      socket.data = authenticateCaller(context, socket.handshake.auth.token);
    } catch {
      return next(new Error('unauthenticated'));
    }
    next();
  });

  socketServer.on('connection', socket => {
    socket.join([
      getUserRoom(socket.data.id),
      getSessionRoom(socket.data.sessionId),
    ]);
    socket.on('watchTurf', turfId => {
      if (
        idSchema.safeParse(turfId).success &&
        socket.rooms.size < MAX_ROOMS_PER_SOCKET
      ) {
        socket.join(getTurfRoom(turfId));
      }
    });
    socket.on('unwatchTurf', turfId => {
      if (idSchema.safeParse(turfId).success) {
        socket.leave(getTurfRoom(turfId));
      }
    });
  });

  return socketServer;
}
