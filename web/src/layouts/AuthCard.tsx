import type { ReactElement, ReactNode } from "react";
import { Logo } from "../ui/Logo";

const WAVE_PATHS = [
  "M0 90C240 10 480 20 720 80S1200 150 1440 60V320H0Z",
  "M0 170C260 230 500 200 760 150S1220 100 1440 180V320H0Z",
  "M0 250C280 190 520 210 760 250S1200 290 1440 230V320H0Z",
];

interface AuthCardProps {
  title: string;
  description?: ReactNode;
  children?: ReactNode;
}

/** The frame of every page outside a company. */
export function AuthCard({ title, description, children }: AuthCardProps): ReactElement {
  return (
    <main className="relative isolate flex min-h-dvh flex-col items-center justify-center gap-8 bg-sidebar px-4 pt-10 pb-20">
      <title>{`${title} · Hourtide`}</title>
      <svg
        aria-hidden
        viewBox="0 0 1440 320"
        preserveAspectRatio="none"
        className="absolute bottom-0 left-0 -z-10 h-[min(50%,55vw)] w-full fill-accent/10"
      >
        {WAVE_PATHS.map((path) => (
          <path key={path} d={path} />
        ))}
      </svg>
      <Logo />
      <div className="flex w-full max-w-md flex-col gap-5 rounded-sheet border bg-surface p-6 shadow-raised sm:p-8">
        <div aria-live="polite">
          <h1 className="text-title">{title}</h1>
          {description && <p className="mt-2 text-text-muted">{description}</p>}
        </div>
        {children}
      </div>
    </main>
  );
}
