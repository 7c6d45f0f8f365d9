import { useEffect, useState } from 'react';

interface FrameThrottle {
  /** Runs `callback` on the next frame, in place of any callback scheduled before it. */
  scheduleCall(callback: () => void): void;
  cancelCall(): void;
}

function createFrameThrottle(): FrameThrottle {
  let pendingCallback: (() => void) | undefined;

  function runPendingCallback(): void {
    pendingCallback?.();
    pendingCallback = undefined;
  }

  return {
    scheduleCall(callback) {
      if (!pendingCallback) {
        requestAnimationFrame(runPendingCallback);
      }
      pendingCallback = callback;
    },
    cancelCall() {
      pendingCallback = undefined;
    },
  };
}

export function useFrameThrottle(): FrameThrottle {
  const [throttle] = useState(createFrameThrottle);
  useEffect(() => throttle.cancelCall, [throttle]);
  return throttle;
}
