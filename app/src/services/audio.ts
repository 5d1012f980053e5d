export interface Recorder {
  /** Needs the `microphone` permission. */
  startRecording(): Promise<void>;
  /** Resolves with the URI of the clip, or null if there is none. */
  stopRecording(): Promise<string | null>;
  /** `levelDb` is the input level in dBFS, so 0 is the loudest. */
  getStatus(): { durationSec: number; levelDb: number };
}

export interface PlaybackListener {
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
  onError: () => void;
}

/** Stops the sound and releases its resources. Call it once, also after the sound has ended. */
export type StopPlayback = () => void;

export interface Audio {
  /** The recorder releases the microphone when its component unmounts. */
  useRecorder(): Recorder;
  playClip(
    source: { uri: string; headers: Record<string, string> },
    listener: PlaybackListener,
  ): StopPlayback;
}
