// How a peer tells the server that it is still in a call, or has left it.
import type { SocketClient } from '@/api/socketClient';

const KEEPALIVE_INTERVAL_MS = 10_000;
const KEEPALIVE_TIMEOUT_MS = 30_000;
// Three acknowledgement timeouts last as long as the server's own keepalive timeout.
const MAX_END_ATTEMPTS = 3;

/**
 * Calls `onCallLost` once the server no longer has the call, or has been unreachable for so long
 * that it has ended it. Returns the function that stops the keepalives.
 */
export function startKeepalives(
  socket: SocketClient,
  callId: string,
  onCallLost: () => void,
): () => void {
  let confirmedAt = Date.now();

  async function sendKeepalive() {
    const sentAt = Date.now();
    const error = await socket.send('video:keepalive', { callId });
    if (!error) confirmedAt = sentAt;
    else if (error.code === 'notFound' || error.code === 'unauthenticated') onCallLost();
  }

  const timer = setInterval(() => {
    if (Date.now() - confirmedAt >= KEEPALIVE_TIMEOUT_MS) onCallLost();
    else sendKeepalive().catch(() => undefined);
  }, KEEPALIVE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Retries, so that a hang-up during a short outage does not leave the phone ringing or busy. */
export async function sendCallEnd(socket: SocketClient, callId: string): Promise<void> {
  for (let attempt = 0; attempt < MAX_END_ATTEMPTS; attempt++) {
    const isAcknowledged = await socket.send('video:end', { callId }).then(
      () => true,
      () => false,
    );
    if (isAcknowledged) return;
  }
}
