import { expect, test } from "vitest";
import { renderMailboxPage } from "./renderMailboxPage";

const BACK_OFFICE_URL = "http://127.0.0.1:5174";

function renderMail(fields) {
  const mail = { to: "a@example.test", subject: "Hello", text: "", receivedAt: 0, ...fields };
  return renderMailboxPage([mail], BACK_OFFICE_URL);
}

test.each(["to", "subject", "text"])("markup in a mail's %s stays text", (fieldName) => {
  const page = renderMail({ [fieldName]: "<b>Ann</b>" });
  expect(page).toContain("&lt;b&gt;Ann&lt;/b&gt;");
  expect(page).not.toContain("<b>");
});

test("a back-office address becomes a link", () => {
  const url = `${BACK_OFFICE_URL}/#/set-password/token`;
  expect(renderMail({ text: `Open\n${url}\ntoday` })).toContain(`<a href="${url}">`);
});

test("any other address stays text", () => {
  expect(renderMail({ text: "https://example.test/" })).not.toContain('href="https:');
});
