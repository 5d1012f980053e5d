import type { ReminderResponse } from '@/api/types';

import { useAudioClip } from '../deviceQueries';
import { useSpokenText } from '../speech';

/** Plays the recording of `reminder`, or speaks its text, once on mounting. */
export function ReminderSound({ reminder }: { reminder: ReminderResponse }) {
  const { mode, audioSource, audioUrl, text } = reminder;
  const hasSound = mode === 'noteAudio';
  useSpokenText(hasSound && audioSource === 'speech' ? text : undefined);
  if (!hasSound || audioSource !== 'recording' || !audioUrl) return null;
  return <Recording url={audioUrl} fallbackText={text} />;
}

function Recording({ url, fallbackText }: { url: string; fallbackText: string }) {
  const { data: objectUrl, isError } = useAudioClip(url);
  useSpokenText(isError ? fallbackText : undefined);
  return objectUrl ? <audio aria-label="Reminder recording" autoPlay src={objectUrl} /> : null;
}
