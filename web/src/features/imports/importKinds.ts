import type { ImportKind } from "@hourtide/files";
import { CalendarHeart, FolderKanban, History, Users, type LucideIcon } from "lucide-react";

export interface ImportKindDetails {
  kind: ImportKind;
  label: string;
  summary: string;
  icon: LucideIcon;
  fileHint: string;
  extensions: string[];
  /** The page that shows what was imported. */
  destination: { to: string; label: string };
}

const TABLE_EXTENSIONS = [".csv", ".xlsx", ".tsv", ".txt"];

export const IMPORT_KINDS: readonly [ImportKindDetails, ...ImportKindDetails[]] = [
  {
    kind: "people",
    label: "People",
    summary: "With supervisors, schedules and opening balances",
    icon: Users,
    fileHint: "One row for each person. Only a name and an email address are needed.",
    extensions: TABLE_EXTENSIONS,
    destination: { to: "/people", label: "View people" },
  },
  {
    kind: "projects",
    label: "Projects",
    summary: "Accounts and the projects under them",
    icon: FolderKanban,
    fileHint: "One row for each project, with the account or client that it belongs to.",
    extensions: TABLE_EXTENSIONS,
    destination: { to: "/projects", label: "View projects" },
  },
  {
    kind: "holidays",
    label: "Holidays",
    summary: "By country, or from a calendar or table",
    icon: CalendarHeart,
    fileHint: "An ICS calendar, or a table with a date and a name for each holiday.",
    extensions: [".ics", ...TABLE_EXTENSIONS],
    destination: { to: "/holidays", label: "View holidays" },
  },
  {
    kind: "hours",
    label: "Past hours",
    summary: "From Toggl Track, Clockify, Harvest or Kimai",
    icon: History,
    fileHint:
      "A detailed export from Toggl Track, Clockify, Harvest, Kimai or Hourtide, just as it was downloaded.",
    extensions: TABLE_EXTENSIONS,
    destination: { to: "/reports", label: "View reports" },
  },
];
