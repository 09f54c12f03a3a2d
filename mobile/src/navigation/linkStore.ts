import { create } from "zustand";
import { showToast } from "../ui";
import { parseLink, type LinkTarget } from "./parseLink";

/** Holds a link until the user is signed in and its company is active. */
export const useLinkStore = create<{ target: LinkTarget | null }>(() => ({ target: null }));

export function openLink(url: string): void {
  const target = parseLink(url);
  if (target) useLinkStore.setState({ target });
  else showToast("That link can't be opened in Hourtide.", { tone: "danger" });
}

export function clearLink(): void {
  useLinkStore.setState({ target: null });
}
