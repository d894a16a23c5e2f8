/** @jest-environment node */
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createErpReceiver, type ErpReceiver } from './erpReceiver';

const SIGNING_SECRET = 'receiver-test-secret';
let receiver: ErpReceiver;

async function postPart({
  secret = SIGNING_SECRET,
  ageSeconds = 0,
  version = 1,
  idempotencyKey = 'export-1:1',
} = {}) {
  const body = JSON.stringify({
    exportId: 'export-1',
    partNumber: 1,
    records: [
      { entity: 'asset', id: 'a1', version, state: 'current', data: {} },
    ],
  });
  const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
  const digest = createHmac('sha256', secret)
    .update(`${timestamp}.${body}`)
    .digest('hex');
  const clientRequest = request({
    host: '127.0.0.1',
    port: (receiver.server.address() as AddressInfo).port,
    method: 'POST',
    agent: false,
    headers: {
      'Idempotency-Key': idempotencyKey,
      'X-Mastline-Timestamp': timestamp,
      'X-Mastline-Signature': `sha256=${digest}`,
    },
  }).end(body);
  const [response] = (await once(clientRequest, 'response')) as [
    IncomingMessage,
  ];
  return response.resume().statusCode;
}

beforeEach(async () => {
  receiver = createErpReceiver(SIGNING_SECRET);
  await once(receiver.server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => once(receiver.server.close(), 'close'));

test('stores the records of a correctly signed part', async () => {
  const statusCode = await postPart();

  expect([statusCode, [...receiver.records.keys()]]).toEqual([
    204,
    ['asset:a1'],
  ]);
});

test('refuses a part signed with another secret', async () => {
  const statusCode = await postPart({ secret: 'another-secret' });

  expect([statusCode, receiver.records.size]).toEqual([401, 0]);
});

test('refuses a signature older than five minutes', async () => {
  expect(await postPart({ ageSeconds: 600 })).toBe(401);
});

test('ignores a repeated idempotency key', async () => {
  await postPart({ version: 1 });

  await postPart({ version: 2 });

  expect(receiver.records.get('asset:a1')?.version).toBe(1);
});

test('keeps the later version of a record', async () => {
  await postPart({ version: 7 });

  await postPart({ version: 3, idempotencyKey: 'export-2:1' });

  expect(receiver.records.get('asset:a1')?.version).toBe(7);
});
