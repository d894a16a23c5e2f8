const ABNORMAL_CLOSE_CODE = 1006;
export const INVALID_SESSION_CLOSE_CODE = 4401;

/** The client's end of `/live`: the part of `WebSocket` that the app uses. */
export class MemorySocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  onerror: (() => void) | null = null;
  state: 'connecting' | 'ready' | 'closed' = 'connecting';

  private readonly isTokenValid: (token: string) => boolean;

  constructor(isReachable: boolean, isTokenValid: (token: string) => boolean) {
    this.isTokenValid = isTokenValid;
    Promise.resolve().then(() => (isReachable ? this.onopen?.() : this.drop()));
  }

  send(data: string): void {
    Promise.resolve().then(() => {
      if (this.state !== 'connecting') {
        return;
      }
      if (this.isTokenValid(JSON.parse(data).token)) {
        this.state = 'ready';
        this.deliver('ready');
      } else {
        this.drop(INVALID_SESSION_CLOSE_CODE);
      }
    });
  }

  close(): void {
    this.state = 'closed';
  }

  deliver(type: 'ready' | 'pull' | 'heartbeat'): void {
    if (this.state === 'ready') {
      this.onmessage?.({ data: JSON.stringify({ type }) });
    }
  }

  /** Closes the connection from the server's side. */
  drop(code = ABNORMAL_CLOSE_CODE): void {
    if (this.state !== 'closed') {
      this.state = 'closed';
      this.onclose?.({ code });
    }
  }
}
