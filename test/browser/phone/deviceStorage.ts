import type { Page } from "@playwright/test";
import { COPY_NAMES } from "../../../packages/sync/src/copy/copyLayouts";
import { expect } from "../../support/browser";

interface StorageAccess {
  pattern: string;
  /** Replaces each matching text. Null deletes it. */
  newText?: string | null;
}

/** Runs in the page. Returns the texts whose keys match `pattern`, then applies any `newText`. */
async function accessStorage({ pattern, newText }: StorageAccess) {
  const awaitResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await awaitResult(indexedDB.open("hourtide"));
  const [storeName] = database.objectStoreNames;
  const store = database.transaction(storeName, "readwrite").objectStore(storeName);
  const keys = (await awaitResult(store.getAllKeys())).filter((key) => key.match(pattern));
  const texts = await Promise.all(keys.map((key) => awaitResult(store.get(key))));
  if (newText) keys.forEach((key) => store.put(newText, key));
  if (newText === null) keys.forEach((key) => store.delete(key));
  await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  return texts;
}

/** A download is on screen before it is in storage, so a restart must wait for this. */
export async function waitForStoredDownload(page: Page) {
  async function countDownloadedCollections() {
    const texts = await page.evaluate(accessStorage, { pattern: "/manifest$" });
    return texts.filter((text) => JSON.parse(text).value.isDownloaded).length;
  }
  await expect.poll(countDownloadedCollections).toBeGreaterThanOrEqual(COPY_NAMES.length);
}

/** Makes every stored shard of `collectionName` unreadable. */
export async function damageCollection(page: Page, collectionName: string) {
  await waitForStoredDownload(page);
  const texts = await page.evaluate(accessStorage, {
    pattern: `/${collectionName}/\\d`,
    newText: "{",
  });
  expect(texts).not.toEqual([]);
}

/** Leaves storage as it is before the first download, with the user and their memberships. */
export async function deleteStoredDownload(page: Page) {
  await waitForStoredDownload(page);
  await page.evaluate(accessStorage, { pattern: "/copy/[^/]+/", newText: null });
}
