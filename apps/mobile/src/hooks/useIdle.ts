/** Whether the screen has gone untouched for a while. */

import { useCallback, useEffect, useRef, useState } from 'react';
import { onForeground } from '../services/device/foreground';

export function useIdle(afterMs: number): { isIdle: boolean; wake: () => void } {
  const [isIdle, setIsIdle] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const wake = useCallback(() => {
    clearTimeout(timer.current);
    setIsIdle(false);
    timer.current = setTimeout(() => setIsIdle(true), afterMs);
  }, [afterMs]);
  useEffect(() => {
    wake();
    const stopWatching = onForeground(wake);
    return () => {
      clearTimeout(timer.current);
      stopWatching();
    };
  }, [wake]);
  return { isIdle, wake };
}
