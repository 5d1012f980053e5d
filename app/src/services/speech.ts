import type { PlaybackListener, StopPlayback } from './audio';

export interface Speech {
  speakText(
    text: string,
    languageTag: string,
    listener: Pick<PlaybackListener, 'onEnd' | 'onError'>,
  ): StopPlayback;
}
