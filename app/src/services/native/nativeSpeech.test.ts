import { speak, stop } from 'expo-speech';

import { nativeSpeech } from './nativeSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const listener = { onEnd: jest.fn(), onError: jest.fn() };

test('text is spoken in the given language', () => {
  nativeSpeech.speakText('Olá', 'pt-PT', listener);

  expect(speak).toHaveBeenCalledWith(
    'Olá',
    expect.objectContaining({ language: 'pt-PT', onDone: listener.onEnd }),
  );
});

test('the returned function stops the speech', () => {
  const stopPlayback = nativeSpeech.speakText('Hello', 'en-US', listener);

  stopPlayback();

  expect(stop).toHaveBeenCalled();
});
