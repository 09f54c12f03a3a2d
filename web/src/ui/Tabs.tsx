import * as RadixTabs from "@radix-ui/react-tabs";
import type { ReactElement, ReactNode } from "react";
import { formatCount } from "./formatCount";

interface TabsProps<Value extends string> {
  label: string;
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The panel of the selected tab. */
  children: ReactNode;
}

export function Tabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
  children,
}: TabsProps<Value>): ReactElement {
  function selectTab(tabValue: string): void {
    const selectedTab = tabs.find((tab) => tab.value === tabValue);
    if (selectedTab) onChange(selectedTab.value);
  }

  return (
    <RadixTabs.Root value={value} onValueChange={selectTab} className="flex flex-col gap-4">
      <RadixTabs.List
        aria-label={label}
        className="flex overflow-x-auto shadow-[inset_0_-1px_var(--color-border)]"
      >
        {tabs.map((tab) => (
          <RadixTabs.Trigger
            key={tab.value}
            value={tab.value}
            className="flex min-h-11 shrink-0 items-center gap-2 rounded-t-sm border-b-2 border-transparent justify-center px-1.5 max-sm:grow sm:px-4 text-body-strong text-text-muted -outline-offset-2 hover:text-text aria-selected:border-primary aria-selected:text-primary"
          >
            {tab.label}
            {tab.count !== undefined && (
              <span className="rounded-full bg-surface-muted px-2 py-0.5 text-label tabular-nums">
                {formatCount(tab.count)}
              </span>
            )}
          </RadixTabs.Trigger>
        ))}
      </RadixTabs.List>
      <RadixTabs.Content key={value} value={value} className="flex flex-col gap-4 rounded-card">
        {children}
      </RadixTabs.Content>
    </RadixTabs.Root>
  );
}
