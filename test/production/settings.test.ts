import { expect, test, vi } from "vitest";
import { createFunctions } from "../../backend/src/createFunctions";

vi.mock("../../backend/src/createFunctions", { spy: true });

vi.stubEnv("METADATA_SERVER_DETECTION", "none");
vi.stubEnv("BACK_OFFICE_URL", "https://time.example.com/");
vi.stubEnv("WEB_API_KEY", "");
vi.stubEnv("SMTP_URL", "");
await import("../../backend/index");
const [[dependencies]] = createFunctions.mock.calls;

test("the production entry names a missing setting", () => {
  expect(dependencies.getSettings).toThrow("WEB_API_KEY is missing");
});

test("the production mailer names a missing secret", async () => {
  const mail = { to: "ada@example.com", subject: "Subject", text: "Text" };
  await expect(dependencies.mailer.send(mail)).rejects.toThrow("SMTP_URL is missing");
});
