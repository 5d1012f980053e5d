import { useState } from 'react';

/** Returns `presets` in ascending order, with the first render's `value` if it is not a preset. */
export function useOptions(presets: number[], value: number): number[] {
  const [initialValue] = useState(value);
  return [...new Set([...presets, initialValue])].sort((first, second) => first - second);
}
