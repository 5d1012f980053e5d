import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createSocketClient } from '@/api/socketClient';

import { API_URL } from './addresses';
import type { TestAccount } from './api';
import type { TestPhone } from './fixtures';

const MAX_VIDEO_CALLS_PER_HOUR = 30;

export async function expectDecodedFrames(page: Page, label: string): Promise<void> {
  const countFrames = (video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames;
  await expect.poll(() => page.getByLabel(label).evaluate(countFrames)).toBeGreaterThan(3);
}

/** Starts and ends calls until the next one from `caller` would be rate-limited. */
export async function exhaustVideoCallLimit(caller: TestAccount, phone: TestPhone): Promise<void> {
  const socket = createSocketClient({
    url: API_URL,
    getToken: () => caller.token,
    onConnectionChange: () => undefined,
    onUnauthenticated: () => undefined,
  });
  socket.connect();
  try {
    for (let index = 0; index < MAX_VIDEO_CALLS_PER_HOUR; index += 1) {
      const callId = randomUUID();
      const error = await socket.send('video:start', { callId, phoneId: phone.id });
      expect(error).toBeUndefined();
      await socket.send('video:end', { callId });
    }
  } finally {
    socket.disconnect();
  }
}
