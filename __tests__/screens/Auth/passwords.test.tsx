import { screen } from "@testing-library/react-native";
import { ErrorReply } from "../../support/fakeServer";
import { fillField, pressControl, renderApp } from "../../support/renderApp";

async function requestResetLink(reply) {
  await renderApp({
    role: null,
    routes: { "POST /auth/password-resets": reply },
  });
  await fillField("Email", "omar@example.com");
  await pressControl("Forgot password?");
  await pressControl("Send link");
}

async function submitPasswordChange(reply) {
  const app = await renderApp({ routes: { "PUT /me/password": reply } });
  await pressControl("More", "tab");
  await pressControl(/Change password/);
  await fillField("Current password", " old test password");
  await fillField("New password", "new test password ");
  await pressControl("Save");
  return app;
}

test("Forgot Password uses the email typed on Sign-in", async () => {
  await requestResetLink("");

  expect(
    await screen.findByText(/If omar@example.com has a staff account/),
  ).toBeVisible();
});

test("a refused reset request shows the reason and no confirmation", async () => {
  await requestResetLink(new ErrorReply(429, "rate_limited", "Too many"));

  expect(await screen.findByText("Too many")).toBeVisible();
  expect(screen.queryByText(/on its way/)).toBeNull();
});

test("Change Password sends both passwords as typed", async () => {
  const { server } = await submitPasswordChange("");

  await screen.findByText("Password changed");
  expect(server.getRequests("PUT /me/password")[0].body).toEqual({
    currentPassword: " old test password",
    newPassword: "new test password ",
  });
});

test("a wrong current password is reported under its field", async () => {
  const fields = { currentPassword: "This isn't your current password" };

  await submitPasswordChange(
    new ErrorReply(409, "incorrect_password", "Incorrect", fields),
  );

  expect(await screen.findByText(fields.currentPassword)).toBeVisible();
});
