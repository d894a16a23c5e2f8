import type { components } from '../../src/api/schema';
import type { Random } from './random';

export type MutationResult = components['schemas']['MutationResult'];

/** The address that devices use. Nothing connects to it: requests are passed to `targetUrl`. */
export const SERVER_URL = 'https://mastline.test';

export const FAULT_WEIGHTS = {
  none: 24,
  droppedRequest: 2,
  lostResponse: 3,
  delayedResponse: 3,
  concurrentReplay: 1,
  unavailable: 1,
  gatewayTimeout: 1,
  rateLimited: 1,
  tooLarge: 1,
  captivePortal: 1,
  itemError: 3,
};
export type Fault = keyof typeof FAULT_WEIGHTS;

interface Exchange {
  sender: string;
  request: Request;
  /** Set if the server has answered, and the response is still on its way. */
  response?: Response;
  resolve(response: Response): void;
  reject(error: Error): void;
}

interface SyncBody {
  mutations: { id: string }[];
}

export interface NetworkObserver {
  recordResults(results: MutationResult[]): void;
  recordPhotoRefusal(errorJson: string): void;
  recordEvent(description: string): void;
  recordViolation(description: string): void;
}

/** Holds every request until the simulation delivers it, so that the seed decides their order. */
export class SimulatedNetwork {
  private readonly exchanges: Exchange[] = [];

  constructor(
    public targetUrl: string,
    private readonly random: Random,
    private readonly observer: NetworkObserver,
  ) {}

  get isIdle(): boolean {
    return this.exchanges.length === 0;
  }

  enqueueRequest(sender: string, request: Request): Promise<Response> {
    return new Promise((resolve, reject) => {
      this.exchanges.push({ sender, request, resolve, reject });
    });
  }

  /** Delivers one request or response, even if its sender has timed out or been killed. */
  async deliverMessage(fault: Fault): Promise<void> {
    const [exchange] = this.exchanges.splice(
      this.random.getInteger(0, this.exchanges.length - 1),
      1,
    );
    if (exchange === undefined) {
      return;
    }
    const { request, sender } = exchange;
    const description = `${sender} ${request.method} ${new URL(request.url).pathname}`;
    if (exchange.response) {
      this.observer.recordEvent(`${description}: delayed response arrives`);
      exchange.resolve(exchange.response);
      return;
    }
    this.observer.recordEvent(`${description}: fault=${fault}`);
    const response = await this.createResponse(request, fault);
    if (response === null) {
      exchange.reject(new TypeError('Network request failed'));
    } else if (fault === 'delayedResponse') {
      this.exchanges.push({ ...exchange, response });
    } else {
      exchange.resolve(response);
    }
  }

  private async createResponse(
    request: Request,
    fault: Fault,
  ): Promise<Response | null> {
    const body =
      request.method === 'GET'
        ? undefined
        : Buffer.from(await request.arrayBuffer());
    const syncBody: SyncBody | null = request.url.endsWith('/sync')
      ? JSON.parse(String(body))
      : null;
    switch (fault) {
      case 'droppedRequest':
        return null;
      case 'unavailable':
        return new Response('Service Unavailable', { status: 503 });
      case 'rateLimited':
        return new Response('Too Many Requests', {
          status: 429,
          headers: { 'Retry-After': '90' },
        });
      case 'captivePortal':
        return new Response('<html>Sign in to Wi-Fi</html>', {
          headers: { 'Content-Type': 'text/html' },
        });
    }
    if (syncBody && fault === 'itemError') {
      return this.failOneItem(request, syncBody);
    }
    if (syncBody && fault === 'tooLarge' && syncBody.mutations.length > 1) {
      return new Response('Request Entity Too Large', { status: 413 });
    }
    const response = await this.forwardRequest(
      request,
      body,
      fault === 'concurrentReplay' && body ? 2 : 1,
    );
    if (fault === 'gatewayTimeout') {
      return new Response('Gateway Timeout', { status: 504 });
    }
    return fault === 'lostResponse' ? null : response;
  }

  /** Answers as the server does when a handler throws: the batch ends at that item's 500. */
  private async failOneItem(
    request: Request,
    body: SyncBody,
  ): Promise<Response> {
    const index = this.random.getInteger(0, body.mutations.length - 1);
    const response = await this.forwardRequest(
      request,
      JSON.stringify({ ...body, mutations: body.mutations.slice(0, index) }),
      1,
    );
    if (!response.ok) {
      return response;
    }
    const { results } = await response.json();
    return Response.json({
      results: [...results, { id: body.mutations[index]?.id, statusCode: 500 }],
    });
  }

  private async forwardRequest(
    request: Request,
    body: BodyInit | undefined,
    copyCount: number,
  ): Promise<Response> {
    const { method, headers } = request;
    const path = request.url.slice(SERVER_URL.length);
    const sendCopy = async () => {
      const response = await fetch(this.targetUrl + path, {
        method,
        headers,
        body,
      });
      const text = await response.text();
      if (response.status >= 500) {
        this.observer.recordViolation(
          `${method} ${path} returned status=${response.status}`,
        );
      }
      return { text, status: response.status };
    };
    const replies = await Promise.all(
      Array.from({ length: copyCount }, sendCopy),
    );
    if (path === '/sync') {
      this.observer.recordResults(
        replies.flatMap(({ text }) => JSON.parse(text).results ?? []),
      );
    }
    const [{ text, status }] = replies as [(typeof replies)[number]];
    if (path === '/photos' && status >= 400 && status !== 401) {
      this.observer.recordPhotoRefusal(text);
    }
    return new Response(text || null, {
      status,
      headers: { 'Content-Type': 'application/json' },
    });
  }
}
