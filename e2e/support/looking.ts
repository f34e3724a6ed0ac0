import { expectAccessible, screenshot } from ".";

export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

/** Checks the screen's accessibility, and saves its picture. */
export async function inspect(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}
