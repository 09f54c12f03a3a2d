import { REFUSAL_MESSAGES, RESEND_DELAY_MILLISECONDS } from "@hourtide/domain";
import {
  callOperation,
  createTestCompany,
  expect,
  NETWORK_ERRORS,
  REFUSAL_ERRORS,
  signIn,
  submitCredentials,
  test,
  waitForPasswordLink,
  waitForTwoStepCode,
} from "../../support/browser";
import { expectFieldError, fillFields, getButton, getField, getRow, openPage } from "./pageActions";

const NEW_PASSWORD = "seven gulls at dawn";
const NO_COMPANY_HEADING = "The back office is for administrators";

async function submitNewPassword(page, password) {
  await fillFields(page, { "New password": password });
  await getButton(page, "Set password").click();
}

async function signOut(page) {
  await getButton(page, /^Signed in as/).click();
  await page.getByRole("menuitem", { name: "Sign out" }).click();
}

test("sign-in opens the requested page and survives a reload", async ({ page, company }) => {
  await openPage(page, company.administrator, "/projects");
  await expect(getRow(page, "Website")).toBeVisible();

  await page.reload();

  await expect(getRow(page, "Website")).toBeVisible();
  await expect(page).toHaveTitle("Projects · Hourtide");
});

test("a wrong password shows at its field and keeps the address", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  const { email } = company.administrator;

  await submitCredentials(page, { email, password: "not the password" });

  await expectFieldError(page, "Password", REFUSAL_MESSAGES["wrong-credentials"]);
  await expect(getField(page, "Email")).toHaveValue(email);
});

test("sign-in without a connection says so", async ({ page, company, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  await page.goto("/");
  await expect(getField(page, "Email")).toBeVisible();
  await page.context().setOffline(true);

  await submitCredentials(page, company.administrator);

  await expect(page.getByRole("alert")).toHaveText(REFUSAL_MESSAGES["no-connection"]);
});

test("a two-step company opens only with the mailed code", async ({ page, allowErrors }) => {
  allowErrors(REFUSAL_ERRORS);
  const { administrator } = await createTestCompany({ requireTwoStep: true });
  await openPage(page, administrator, "/projects");
  const code = await waitForTwoStepCode(administrator.email);

  await fillFields(page, { Code: code === "000000" ? "111111" : "000000" });
  await getButton(page, "Verify").click();
  await expectFieldError(page, "Code", REFUSAL_MESSAGES["wrong-code"]);

  await fillFields(page, { Code: code });
  await getButton(page, "Verify").click();
  await expect(getRow(page, "Website")).toBeVisible();
});

test("a resent code signs in", async ({ page }) => {
  const { administrator } = await createTestCompany({ requireTwoStep: true });
  await openPage(page, administrator, "/projects");

  await getButton(page, "Send a new code").click({ timeout: 2 * RESEND_DELAY_MILLISECONDS });
  await fillFields(page, { Code: await waitForTwoStepCode(administrator.email, 2) });
  await getButton(page, "Verify").click();

  await expect(getRow(page, "Website")).toBeVisible();
});

test("a supervisor is directed to the phone app", async ({ page, company }) => {
  await signIn(page, company.supervisor);

  await expect(page.getByRole("heading", { name: NO_COMPANY_HEADING })).toBeVisible();
  await expect(page.getByText("Hourtide app on your phone")).toBeVisible();
});

test("an administrator who loses the flag loses the open page", async ({ page, company }) => {
  await openPage(page, company.administrator, "/people");
  await expect(getRow(page, "Emma Ellis")).toBeVisible();

  await company.updateRecord("memberships", company.administrator.id, { isAdministrator: false });

  await expect(page.getByRole("heading", { name: NO_COMPANY_HEADING })).toBeVisible();
});

test("the next user of the browser sees only their own company", async ({ page, company }) => {
  const otherCompany = await createTestCompany({ name: "Contoso" });
  await company.addProject({ name: "Confidential merger" });
  await openPage(page, company.administrator, "/projects");
  await expect(getRow(page, "Confidential merger")).toBeVisible();

  await signOut(page);
  await signIn(page, otherCompany.administrator);

  await expect(getRow(page, "Website")).toBeVisible();
  await expect(getRow(page, "Confidential merger")).toBeHidden();
});

test("a forgotten password is replaced through the mailed link", async ({ page, company }) => {
  const { email } = company.administrator;
  await page.goto("/");
  await page.getByRole("link", { name: "Forgot password?" }).click();
  await expect(page.getByRole("heading", { name: "Forgot your password?" })).toBeVisible();
  await fillFields(page, { Email: email });
  await getButton(page, "Send link").click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();

  await page.goto((await waitForPasswordLink(email)).url);
  await submitNewPassword(page, NEW_PASSWORD);
  await expect(page.getByText(`on your phone and sign in as ${email}`)).toBeVisible();

  await page.getByRole("link", { name: "sign in to the back office" }).click();
  await signIn(page, { email, password: NEW_PASSWORD });
  await expect(getButton(page, "Northwind, switch company")).toBeVisible();
});

test("a short new password is refused at its field", async ({ page }) => {
  await page.goto(`/#/set-password/${"a".repeat(43)}`);

  await submitNewPassword(page, "short");

  await expectFieldError(page, "New password", "Use at least 10 characters.");
});

test("a used password link offers a new one", async ({ page, company, allowErrors }) => {
  allowErrors(REFUSAL_ERRORS);
  const { email } = company.employee;
  await callOperation(null, "requestPasswordReset", { email });
  const { url, token } = await waitForPasswordLink(email);
  await callOperation(null, "setPassword", { token, password: NEW_PASSWORD });

  await page.goto(url);
  await submitNewPassword(page, NEW_PASSWORD);

  await expect(page.getByText(REFUSAL_MESSAGES["link-expired"])).toBeVisible();
  await expect(page.getByRole("link", { name: "Get a new link" })).toBeVisible();
});
