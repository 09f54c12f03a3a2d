import { expect, signIn, test } from "../../support/browser";

const CLOSE_GESTURES = {
  "the close button": (page) => page.getByRole("button", { name: "Close" }).click(),
  "a tap on the backdrop": (page) => page.mouse.click(200, 5),
  "a swipe down": async (page) => {
    await page.getByRole("heading", { name: "Add hours" }).hover();
    await page.mouse.down();
    await page.mouse.move(200, page.viewportSize().height - 10, { steps: 10 });
    await page.mouse.up();
  },
};

test.beforeEach(async ({ page, company }) => {
  await signIn(page, company.employee);
  await page.getByRole("button", { name: "Add hours" }).click();
  await expect(page.getByRole("button", { name: "Save" })).toBeInViewport({ ratio: 1 });
});

for (const [gestureName, performGesture] of Object.entries(CLOSE_GESTURES)) {
  test(`${gestureName} closes an untouched sheet`, async ({ page }) => {
    await performGesture(page);

    await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  });

  test(`${gestureName} asks before it discards input`, async ({ page }) => {
    const hoursField = page.getByRole("textbox", { name: "Hours" });
    await hoursField.fill("2");

    await performGesture(page);
    await page.getByRole("button", { name: "Keep editing" }).click();

    await expect(hoursField).toHaveValue("2");
    await expect(hoursField).toBeInViewport();
  });
}
