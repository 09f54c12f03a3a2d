import type { Credentials } from "@hourtide/domain";
import {
  test as baseTest,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import type { AppName } from "../../../dev/addresses";
import { createTestCompany } from "../createTestCompany";
import type { TestCompany } from "../TestCompany";
import { APP_OPTIONS } from "./appOptions";
import { signIn } from "./signIn";

/** What Chromium and the Firestore SDK log while the backend is unreachable. */
export const NETWORK_ERRORS =
  /net::ERR_|Could not reach Cloud Firestore backend|HTTP error has no status/;
/** What Chromium logs for a refused callable or sign-in. */
export const REFUSAL_ERRORS = /the server responded with a status of 4\d\d/;
/**
 * The emulator answers 400 to a request on a Firestore stream that has ended, as during a reload.
 * The SDK then probes the network with an image, and reconnects.
 */
const ENDED_STREAM_ERRORS = /status of 400 .*\/channel\?|\/images\/cleardot\.gif/;

/** Opens an app in a new browser context, signed in as `person` if one is given. */
type OpenApp = (person?: Credentials | null, options?: BrowserContextOptions) => Promise<Page>;

class BrowserErrorLog {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [ENDED_STREAM_ERRORS];

  watchContext(context: BrowserContext) {
    context.on("weberror", (webError) => {
      const { message, stack } = webError.error();
      this.messages.push(stack || message);
    });
    context.on("console", (message) => {
      if (message.type() !== "error") return;
      this.messages.push(`${message.text()} (${message.location().url})`);
    });
  }

  allowErrors = (...patterns: RegExp[]) => {
    this.allowedPatterns.push(...patterns);
  };

  listUnexpectedErrors() {
    return this.messages.filter(
      (text) => !this.allowedPatterns.some((pattern) => pattern.test(text)),
    );
  }
}

/** The first request of a run makes the server build the app. */
async function waitForBuild(appUrl: string) {
  const response = await fetch(appUrl);
  if (!response.ok) throw new Error(`The app at ${appUrl} did not build. ${await response.text()}`);
}

async function provideOpenApp(
  appName: AppName,
  browser: Browser,
  errorLog: BrowserErrorLog,
  provide: (openApp: OpenApp) => Promise<void>,
) {
  await waitForBuild(APP_OPTIONS[appName].baseURL);
  const contexts: BrowserContext[] = [];
  await provide(async (person, options) => {
    const context = await browser.newContext({ ...APP_OPTIONS[appName], ...options });
    contexts.push(context);
    errorLog.watchContext(context);
    const page = await context.newPage();
    await page.goto("/");
    if (person) await signIn(page, person);
    return page;
  });
  await Promise.all(contexts.map((context) => context.close()));
}

/** A fixture with its own timeout does not count towards the test's. */
const BUILD_FIXTURE_OPTIONS = { timeout: 300_000 };

export const test = baseTest.extend<{
  errorLog: BrowserErrorLog;
  /** Declares console or page errors that this test expects. Any other fails it. */
  allowErrors: BrowserErrorLog["allowErrors"];
  company: TestCompany;
  openPhone: OpenApp;
  openOffice: OpenApp;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  errorLog: async ({}, provide) => {
    const errorLog = new BrowserErrorLog();
    await provide(errorLog);
    expect(errorLog.listUnexpectedErrors(), "console and page errors").toEqual([]);
  },
  allowErrors: ({ errorLog }, provide) => provide(errorLog.allowErrors),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  company: async ({}, provide) => provide(await createTestCompany()),
  context: [
    async ({ context, baseURL, errorLog }, provide) => {
      await waitForBuild(baseURL);
      errorLog.watchContext(context);
      await provide(context);
    },
    BUILD_FIXTURE_OPTIONS,
  ],
  openPhone: [
    ({ browser, errorLog }, provide) => provideOpenApp("phone", browser, errorLog, provide),
    BUILD_FIXTURE_OPTIONS,
  ],
  openOffice: [
    ({ browser, errorLog }, provide) => provideOpenApp("office", browser, errorLog, provide),
    BUILD_FIXTURE_OPTIONS,
  ],
});
