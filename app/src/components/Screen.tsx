import type { PropsWithChildren } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

// Keeps the focused field and its error clear of the footer, which rides on the keyboard.
const KEYBOARD_CLEARANCE = 140;

/** A scrolling screen. A long list uses `ScreenFrame` and `useScrollProps` instead. */
export function Screen({ children, ...frame }: PropsWithChildren<ScreenFrameProps>) {
  const scrollProps = useScrollProps(frame);
  return (
    <ScreenFrame {...frame}>
      <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_CLEARANCE}>
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
