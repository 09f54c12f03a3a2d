import { REFUSAL_MESSAGES } from "@hourtide/domain";
import {
  expect,
  NETWORK_ERRORS,
  REFUSAL_ERRORS,
  signIn,
  submitCredentials,
  test,
  waitForPasswordLink,
  waitForTwoStepCode,
  createTestCompany,
} from "../../support/browser";
import { getGreeting } from "./screenActions";

async function openCodeScreen(page) {
  const { employee } = await createTestCompany({ requireTwoStep: true });
  await signIn(page, employee);
  const code = await waitForTwoStepCode(employee.email);
  return { employee, code, wrongCode: code === "000000" ? "111111" : "000000" };
}

async function submitCode(page, code) {
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await page.getByRole("button", { name: "Verify" }).click();
}

test("acceptance 1: a valid password leads to the code screen, and the right code to Today", async ({
  page,
}) => {
  const { code } = await openCodeScreen(page);
  await expect(page.getByRole("heading", { name: "Two-step code" })).toBeVisible();

  await submitCode(page, code);

  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
  await expect(getGreeting(page)).toHaveText("Hello, Emma");
});

test("empty sign-in fields each show their own error", async ({ page }) => {
  await submitCredentials(page, { email: "", password: "" });

  await expect(page.getByRole("alert")).toHaveText([
    /Enter an email address/,
    "Enter your password.",
  ]);
});

test("a wrong password shows an error and keeps the email", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);

  await submitCredentials(page, { ...company.employee, password: "not the password" });

  await expect(page.getByRole("alert")).toHaveText(REFUSAL_MESSAGES["wrong-credentials"]);
  await expect(page.getByLabel("Email")).toHaveValue(company.employee.email);
});

test("signing in offline says that there is no connection", async ({
  page,
  context,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await page.goto("/");
  await context.setOffline(true);

  await submitCredentials(page, company.employee);

  await expect(page.getByRole("alert")).toHaveText(REFUSAL_MESSAGES["no-connection"]);
});

test("a wrong code shows an error, and the right one still works", async ({
  page,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  const { code, wrongCode } = await openCodeScreen(page);

  await submitCode(page, wrongCode);
  await expect(page.getByRole("alert")).toHaveText(REFUSAL_MESSAGES["wrong-code"]);

  await submitCode(page, code);
  await expect(getGreeting(page)).toBeVisible();
});

test("after five wrong codes even the right one must wait", async ({ page, allowErrors }) => {
  allowErrors(REFUSAL_ERRORS);
  const { code, wrongCode } = await openCodeScreen(page);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await submitCode(page, wrongCode);
    await expect(page.getByRole("alert")).toBeVisible();
  }

  await submitCode(page, code);

  await expect(page.getByRole("alert")).toHaveText(REFUSAL_MESSAGES["code-locked"]);
});

test("a new code can be requested only after the countdown", async ({ page }) => {
  const { employee } = await openCodeScreen(page);
  await expect(page.getByText(/^Resend code in \d+ s$/)).toBeVisible();

  await page.getByRole("button", { name: "Resend code", exact: true }).click({ timeout: 60_000 });
  await submitCode(page, await waitForTwoStepCode(employee.email, 2));

  await expect(getGreeting(page)).toBeVisible();
});

test("the code screen leads back to sign-in", async ({ page }) => {
  await openCodeScreen(page);

  await page.getByRole("button", { name: "Back to sign-in" }).click();

  await expect(page.getByLabel("Password")).toBeVisible();
});

test("Forgot password mails a link to the address already typed", async ({ page, company }) => {
  await page.goto("/");
  await page.getByLabel("Email").fill(company.employee.email);

  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("button", { name: "Send link" }).click();

  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
  expect((await waitForPasswordLink(company.employee.email)).token).toHaveLength(43);
});
