import {Router} from 'express';
import type {SmsRelay} from '../../test/standIns/sms';

const INBOX_SIZE = 50;

/** Serves the SMS stand-in's latest messages, newest first, for the dev entry's on-screen inbox. */
export function createDevRouter(smsRelay: Pick<SmsRelay, 'messages'>): Router {
  return Router().get('/dev/sms', (_request, response) => {
    response.json({items: smsRelay.messages.slice(-INBOX_SIZE).reverse()});
  });
}
