import type { Recorder } from '@/services/audio';

// A minute at this rate takes 2.9 MB, which is under the server's limit of 5 MB.
const SAMPLE_RATE = 24_000;
const BYTES_PER_SAMPLE = 2;

interface RecordingSession {
  mediaRecorder: MediaRecorder;
  context: AudioContext;
  analyser: AnalyserNode;
  startedAt: number;
}

/** Records from the microphone, and converts the browser's WebM, which the server refuses. */
export class WavRecorder implements Recorder {
  private microphone: Promise<MediaStream> | null = null;
  private session: RecordingSession | null = null;

  async startRecording(): Promise<void> {
    this.microphone = navigator.mediaDevices.getUserMedia({ audio: true });
    const stream = await this.microphone;
    const mediaRecorder = new MediaRecorder(stream);
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    mediaRecorder.start();
    this.session = { mediaRecorder, context, analyser, startedAt: performance.now() };
  }

  async stopRecording(): Promise<string | null> {
    if (!this.session) return null;
    const { mediaRecorder } = this.session;
    const webm = await new Promise<Blob>((resolve) => {
      mediaRecorder.ondataavailable = ({ data }) => resolve(data);
      mediaRecorder.stop();
    });
    this.releaseMicrophone();
    if (webm.size === 0) return null;
    const decoder = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE });
    const audioBuffer = await decoder.decodeAudioData(await webm.arrayBuffer());
    return URL.createObjectURL(encodeWav(audioBuffer.getChannelData(0)));
  }

  getStatus() {
    if (!this.session) return { durationSec: 0, levelDb: -Infinity };
    const { analyser, startedAt } = this.session;
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    return {
      durationSec: (performance.now() - startedAt) / 1000,
      levelDb: 20 * Math.log10(Math.max(...samples.map(Math.abs))),
    };
  }

  releaseMicrophone(): void {
    this.microphone?.then(
      (stream) => stream.getTracks().forEach((track) => track.stop()),
      // `startRecording` has reported the failure.
      () => undefined,
    );
    void this.session?.context.close();
    this.session = null;
  }
}

/** Encodes mono samples as 16-bit PCM. */
function encodeWav(samples: Float32Array): Blob {
  const pcm = Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff);
  const pcmFormatTag = 1;
  const channelCount = 1;
  const formatChunk = encodeChunk('fmt ', [
    Uint16Array.of(pcmFormatTag, channelCount),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
  ]);
  return encodeChunk('RIFF', ['WAVE', formatChunk, encodeChunk('data', [pcm])]);
}

function encodeChunk(chunkId: string, parts: BlobPart[]): Blob {
  const body = new Blob(parts);
  return new Blob([chunkId, Uint32Array.of(body.size), body]);
}
