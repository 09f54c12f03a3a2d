import { useEffect, useState } from "react";

/** Returns true once `flag` has been true for `delayMilliseconds` without a break. */
export function useDelayedFlag(flag: boolean, delayMilliseconds: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!flag) return;
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMilliseconds);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [flag, delayMilliseconds]);

  return flag && hasElapsed;
}
