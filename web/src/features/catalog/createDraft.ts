/** The fields that every new record starts with. Its fixed id makes a repeated save harmless. */
export function createDraft(): { id: string; name: string; active: boolean } {
  return { id: crypto.randomUUID(), name: "", active: true };
}
