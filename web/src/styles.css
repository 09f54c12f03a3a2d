@import "tailwindcss" source(".");
@plugin "../tailwindTokens.ts";

@theme {
  --font-sans: "Figtree Variable", system-ui, sans-serif;
  --animate-rise: rise 180ms ease-out;

  @keyframes rise {
    from {
      translate: 0 0.75rem;
    }
  }
}

@layer base {
  :root {
    color-scheme: light dark;
    /* Keeps a focused control from scrolling under a sticky header or footer. */
    scroll-padding-block: 5rem;
  }

  * {
    @apply border-border outline-primary;
  }

  body {
    @apply bg-page text-body text-text wrap-break-word antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2;
  }

  button:enabled,
  select:enabled,
  summary {
    cursor: pointer;
  }
}

@utility card {
  @apply rounded-card bg-surface shadow-card border;
}

/* The box of a text input, select or combobox. 16px text keeps iOS from zooming in on focus. */
@utility control {
  @apply rounded-control border-control-border bg-surface text-text placeholder:text-text-muted min-h-11 w-full min-w-0 border px-3.5 py-2 font-normal;
  @apply aria-invalid:border-danger aria-invalid:outline-danger focus-visible:-outline-offset-1 disabled:opacity-45 max-sm:text-base;
}

@utility popup {
  @apply rounded-control bg-surface shadow-raised z-50 overflow-y-auto border p-1.5;
}

@utility popup-item {
  @apply data-highlighted:bg-surface-muted flex min-h-11 cursor-pointer items-center gap-3 rounded-sm px-3 py-1.5 outline-none;
}

@utility link {
  @apply text-primary font-semibold underline underline-offset-2;
}

@utility sidebar-item {
  @apply text-sidebar-text-muted outline-accent hover:bg-sidebar-active/60 hover:text-sidebar-text flex min-h-11 items-center gap-3 rounded-md px-3 font-medium -outline-offset-2;
}
