import { useEffect } from 'react';
import { create } from 'zustand';

const MAX_LOG_LENGTH = 6;

/** What the phone said, newest first. Many browsers have no voice installed. */
export const useSpeechLog = create<{ entries: { id: string; text: string }[] }>(() => ({
  entries: [],
}));

export function speakText(text: string): void {
  useSpeechLog.setState(({ entries }) => ({
    entries: [{ id: crypto.randomUUID(), text }, ...entries].slice(0, MAX_LOG_LENGTH),
  }));
  speechSynthesis.speak(new SpeechSynthesisUtterance(text));
}

/** Speaks `text` on mounting, and again whenever it changes. */
export function useSpokenText(text: string | undefined): void {
  useEffect(() => {
    if (text) speakText(text);
  }, [text]);
}
