import {
  Building2,
  CalendarHeart,
  FolderKanban,
  ScrollText,
  Tags,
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
    links: [],
  },
  {
    label: "Set-up",
    links: [
      { path: "/people", label: "People", icon: Users },
      { path: "/projects", label: "Projects", icon: FolderKanban },
      { path: "/leave-types", label: "Leave types", icon: Tags },
      { path: "/holidays", label: "Holidays", icon: CalendarHeart },
      { path: "/company", label: "Company", icon: Building2 },
      { path: "/audit-log", label: "Audit log", icon: ScrollText },
    ],
  },
];
