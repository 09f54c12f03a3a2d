import {
  Building2,
  CalendarDays,
  CalendarHeart,
  ChartColumn,
  ClipboardCheck,
  FileUp,
  FolderKanban,
  LayoutDashboard,
  Scale,
  ScrollText,
  Tags,
  TreePalm,
  Users,
  type LucideIcon,
} from "lucide-react";

export interface NavigationGroup {
  label: string;
  links: { path: string; label: string; icon: LucideIcon }[];
}

export const NAVIGATION_GROUPS: NavigationGroup[] = [
  {
    label: "Time and pay",
    links: [
      { path: "/", label: "Dashboard", icon: LayoutDashboard },
      { path: "/periods", label: "Period close", icon: ClipboardCheck },
      { path: "/reports", label: "Reports", icon: ChartColumn },
      { path: "/leave", label: "Leave", icon: TreePalm },
      { path: "/calendar", label: "Calendar", icon: CalendarDays },
      { path: "/balances", label: "Balances", icon: Scale },
    ],
  },
  {
    label: "Set-up",
    links: [
      { path: "/people", label: "People", icon: Users },
      { path: "/projects", label: "Projects", icon: FolderKanban },
      { path: "/leave-types", label: "Leave types", icon: Tags },
      { path: "/holidays", label: "Holidays", icon: CalendarHeart },
      { path: "/imports", label: "Import", icon: FileUp },
      { path: "/company", label: "Company", icon: Building2 },
      { path: "/audit-log", label: "Audit log", icon: ScrollText },
    ],
  },
];
