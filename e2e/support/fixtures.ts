import { test as baseTest, expect } from "@playwright/test";
import { createStaff, DIRECTOR_EMAIL, signInThroughApi } from "./api.ts";
import { createLocation } from "./factories.ts";

/** Each test gets a new location and a new Operator, so tests share only the seeded Director. */
export const test = baseTest.extend({
  director: async ({}, provide) =>
    provide(await signInThroughApi(DIRECTOR_EMAIL)),
  location: async ({ director }, provide) =>
    provide(await createLocation(director)),
  operator: async ({ director, location }, provide) =>
    provide(await createStaff(director, "operator", [location])),
  context: async ({ context }, provide) => {
    const pageErrors = [];
    context.on("weberror", (webError) => pageErrors.push(webError.error()));
    await provide(context);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
