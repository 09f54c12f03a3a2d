import { useEffect, useState, type ReactElement } from "react";
import { Logo } from "../ui/Logo";

const SLOW_START_MILLISECONDS = 8000;

export function SplashPage(): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_START_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-4 bg-sidebar p-6">
      <Logo />
      <p role="status" className="text-center text-sidebar-text-muted">
        {isSlow ? "Still trying to reach the server. Check your connection." : "Loading…"}
      </p>
    </main>
  );
}
