import {buildWebhookRequest} from '../standIns/gateway/webhooks';
import type {TestServer} from '../support/server';
import {WEBHOOK_SECRET} from '../support/vendors';
import {listMissingOutcomes} from './outcomes';
import {runModel} from './runModel';

const OPTIONS = {seed: 1, stepCount: 2000};

function dropOverlapTrigger({db}: TestServer) {
  db.connection.exec('DROP TRIGGER blocks_reserve_on_insert');
}

function acceptAnySignature({context: {gateway}}: TestServer) {
  const {parseWebhook} = gateway;
  gateway.parseWebhook = body =>
    parseWebhook(
      body,
      buildWebhookRequest(WEBHOOK_SECRET, JSON.parse(String(body))).headers,
    );
}

function disableOrderLookups({context: {gateway}}: TestServer) {
  gateway.listOrderAttempts = async () => [];
}

test('generated steps keep every invariant and reach every required outcome', async () => {
  expect(listMissingOutcomes(await runModel(OPTIONS))).toEqual([]);
}, 180_000);

test.each([
  ['the overlap guard ignores blocks', dropOverlapTrigger, /Live rows overlap/],
  [
    'signatures are not checked',
    acceptAnySignature,
    /without a signed webhook/,
  ],
  ['orders are not looked up', disableOrderLookups, /The gateway retains/],
])('the model fails when %s', async (_name, prepareServer, violation) => {
  await expect(runModel({...OPTIONS, prepareServer})).rejects.toThrow(
    violation,
  );
});
