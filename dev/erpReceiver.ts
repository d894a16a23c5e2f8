/**
 * A minimal ERP endpoint, for trying the export and as an example for integrators:
 *
 *   ERP_SIGNING_SECRET=<secret> npx tsx dev/erpReceiver.ts
 */
import { createHmac, timingSafeEqual } from 'node:crypto';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { buffer } from 'node:stream/consumers';

const DEFAULT_PORT = 9100;
const MAX_SIGNATURE_AGE_SECONDS = 300;

export interface ErpRecord {
  entity: string;
  id: string;
  version: number;
  state: string;
  data: Record<string, unknown> | null;
}

export interface ErpPart {
  exportId: string;
  partNumber: number;
  records: ErpRecord[];
}

export interface ErpReceiver {
  server: Server;
  /** The latest version of each record, by `<entity>:<id>`. */
  records: Map<string, ErpRecord>;
}

function hasValidSignature(
  request: IncomingMessage,
  body: Buffer,
  signingSecret: string,
): boolean {
  const timestamp = String(request.headers['x-mastline-timestamp']);
  const digest = createHmac('sha256', signingSecret)
    .update(`${timestamp}.`)
    .update(body)
    .digest('hex');
  const expected = Buffer.from(`sha256=${digest}`);
  const actual = Buffer.from(String(request.headers['x-mastline-signature']));
  const ageSeconds = Math.abs(Date.now() / 1000 - Number(timestamp));
  return (
    ageSeconds <= MAX_SIGNATURE_AGE_SECONDS &&
    actual.length === expected.length &&
    timingSafeEqual(actual, expected)
  );
}

export function createErpReceiver(
  signingSecret: string,
  onPart?: (part: ErpPart) => void,
): ErpReceiver {
  const records = new Map<string, ErpRecord>();
  const idempotencyKeys = new Set<string>();

  async function handleRequest(request: IncomingMessage): Promise<number> {
    const body = await buffer(request);
    if (!hasValidSignature(request, body, signingSecret)) {
      return 401;
    }
    const idempotencyKey = String(request.headers['idempotency-key']);
    if (idempotencyKeys.has(idempotencyKey)) {
      return 204;
    }
    const part: ErpPart = JSON.parse(body.toString());
    for (const record of part.records) {
      const key = `${record.entity}:${record.id}`;
      if (record.version >= (records.get(key)?.version ?? 0)) {
        records.set(key, record);
      }
    }
    idempotencyKeys.add(idempotencyKey);
    onPart?.(part);
    return 204;
  }

  const server = createServer(async (request, response) => {
    const statusCode = await handleRequest(request).catch(() => 400);
    response.writeHead(statusCode).end();
  });
  return { server, records };
}

function runReceiver(): void {
  const signingSecret = process.env.ERP_SIGNING_SECRET;
  if (!signingSecret) {
    console.error(
      'Set ERP_SIGNING_SECRET to the signing secret shown in the ERP export settings.',
    );
    process.exit(1);
  }
  const port = Number(process.env.ERP_RECEIVER_PORT ?? DEFAULT_PORT);
  const { server } = createErpReceiver(signingSecret, part =>
    console.log(
      `Export ${part.exportId}, part ${part.partNumber}: ${part.records.length} records`,
    ),
  );
  server.listen(port, '127.0.0.1', () =>
    console.log(`ERP receiver: http://127.0.0.1:${port}/`),
  );
}

if (require.main === module) {
  runReceiver();
}
