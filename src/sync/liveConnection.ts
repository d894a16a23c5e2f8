import type { Network } from '../services/types';
import { MINUTE_MS } from '../utils/durations';
import type { Environment } from '../utils/environment';
import { isObject } from '../utils/objects';
import { getBackoffMs } from './retryingTask';

const INVALID_SESSION_CLOSE_CODE = 4401;
/** The server sends a heartbeat every 25 s; a minute without one means a half-open socket. */
const SILENCE_TIMEOUT_MS = MINUTE_MS;

export interface LiveConnectionOptions {
  network: Network;
  environment: Environment;
  getServerUrl(): string;
  onLiveChange(isLive: boolean): void;
  /** The server has changes, or the connection is new and may have missed some. */
  onPullRequested(): void;
}

function parseMessageType(data: unknown): unknown {
  try {
    const message: unknown = JSON.parse(String(data));
    return isObject(message) ? message.type : undefined;
  } catch {
    return undefined;
  }
}

/** The `/live` WebSocket. It reconnects until `disconnect` is called. */
export class LiveConnection {
  private readonly options: LiveConnectionOptions;
  private socket: WebSocket | null = null;
  private socketToken: string | null = null;
  private failureCount = 0;
  private cancelTimer = () => {};

  constructor(options: LiveConnectionOptions) {
    this.options = options;
  }

  /** Connects now, unless a socket with this `token` is open or opening. */
  connect(token: string): void {
    if (this.socket !== null && this.socketToken === token) {
      return;
    }
    this.disconnect();
    const { network, getServerUrl } = this.options;
    const url = `${getServerUrl().replace(/^http/, 'ws')}/live`;
    const socket = network.createWebSocket(url);
    this.socket = socket;
    this.socketToken = token;
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = event => this.handleMessage(event.data, token);
    socket.onerror = () => this.scheduleReconnect(token);
    socket.onclose = event => {
      this.scheduleReconnect(token);
      if (event.code === INVALID_SESSION_CLOSE_CODE) {
        // The pull's 401 says whether the session expired or the user was deactivated.
        this.options.onPullRequested();
      }
    };
    this.setTimer(() => this.scheduleReconnect(token), SILENCE_TIMEOUT_MS);
  }

  disconnect(): void {
    const { socket } = this;
    this.cancelTimer();
    if (socket === null) {
      return;
    }
    this.socket = null;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    // Closing a socket that is still connecting raises an error event, which needs a handler.
    socket.onerror = () => {};
    socket.close();
    this.options.onLiveChange(false);
  }

  private handleMessage(data: unknown, token: string): void {
    this.setTimer(() => this.scheduleReconnect(token), SILENCE_TIMEOUT_MS);
    const type = parseMessageType(data);
    if (type === 'ready') {
      this.failureCount = 0;
      this.options.onLiveChange(true);
    }
    if (type === 'ready' || type === 'pull') {
      this.options.onPullRequested();
    }
  }

  private scheduleReconnect(token: string): void {
    this.disconnect();
    this.failureCount += 1;
    const random = this.options.environment.getRandom();
    this.setTimer(
      () => this.connect(token),
      getBackoffMs(this.failureCount, random),
    );
  }

  private setTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer();
    this.cancelTimer = this.options.environment.setTimer(callback, delayMs);
  }
}
