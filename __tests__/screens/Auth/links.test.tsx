import { act, screen } from "@testing-library/react-native";
import { TOKENS } from "../../support/dependencies";
import { buildHunt, buildPage, buildProfile } from "../../support/factories";
import { ErrorReply, NO_RESPONSE } from "../../support/fakeServer";
import { fillField, pressControl, renderApp } from "../../support/renderApp";

const TOKEN = "a".repeat(64);
const PASSWORD = "a new test password";
const INVITATION_LINK = `huntdesk://accept-invitation?token=${TOKEN}`;
const RESET_LINK = `huntdesk://reset-password?token=${TOKEN}`;
const SSO_LINK = "huntdesk://sso?token=header.claims.signature";
const NEXT_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };
const NEXT_PROFILE = buildProfile({ id: "staff-2" });
const INVALID_LINK = new ErrorReply(401, "invalid_link", "Get a new one");

/** Every link is valid unless `routes` overrides it. */
async function openLink(url, { role = null, routes = {} } = {}) {
  const app = await renderApp({
    role,
    routes: {
      "POST /auth/sso": NEXT_TOKENS,
      "POST /auth/invitations/accept": NEXT_TOKENS,
      "POST /auth/password-resets/confirm": "",
      ...routes,
    },
  });
  await screen.findAllByRole("heading");
  const [listener] = app.dependencies.subscribeToLinks.mock.lastCall;
  await act(async () => listener(url));
  return app;
}

async function submitNewPassword(buttonName) {
  await fillField("New password", PASSWORD);
  await pressControl(buttonName);
}

test("a launch link is used once", async () => {
  const { server } = await renderApp({
    role: null,
    routes: { "POST /auth/sso": NEXT_TOKENS },
    dependencies: {
      subscribeToLinks(listener) {
        listener(SSO_LINK);
        return () => {};
      },
    },
  });

  expect(await screen.findByRole("tab", { name: "More" })).toBeVisible();
  expect(server.getRequests("POST /auth/sso")).toHaveLength(1);
});

test("a truncated link shows a message", async () => {
  await openLink(INVITATION_LINK.slice(0, -10));

  expect(await screen.findByText(/link is incomplete/)).toBeOnTheScreen();
});

test("accepting an invitation sets the password and signs in", async () => {
  const { server } = await openLink(INVITATION_LINK);

  await submitNewPassword("Accept invitation");

  expect(await screen.findByRole("tab", { name: "More" })).toBeVisible();
  expect(server.getRequests("POST /auth/invitations/accept")[0].body).toEqual({
    token: TOKEN,
    password: PASSWORD,
  });
});

test("a refused password keeps the form and shows the server's message", async () => {
  const fields = { password: "Use 12 to 128 characters" };
  const reply = new ErrorReply(422, "invalid_input", "Invalid", fields);
  await openLink(INVITATION_LINK, {
    routes: { "POST /auth/invitations/accept": reply },
  });

  await submitNewPassword("Accept invitation");

  expect(await screen.findByText(fields.password)).toBeVisible();
  expect(screen.getByLabelText("New password")).toHaveDisplayValue(PASSWORD);
});

test("an expired reset link leads to Forgot Password", async () => {
  await openLink(RESET_LINK, {
    routes: { "POST /auth/password-resets/confirm": INVALID_LINK },
  });
  await submitNewPassword("Reset password");

  await pressControl("Get a new link");

  expect(await screen.findByText("Forgot your password?")).toBeVisible();
});

test("an SSO link can be retried after a network failure", async () => {
  const { server } = await openLink(SSO_LINK, {
    routes: { "POST /auth/sso": NO_RESPONSE },
  });
  await screen.findByText(/Can't reach Huntdesk/);
  server.routes["POST /auth/sso"] = NEXT_TOKENS;

  await pressControl("Retry");

  expect(await screen.findByRole("tab", { name: "More" })).toBeVisible();
});

test("a used SSO link shows the server's advice and no Retry", async () => {
  await openLink(SSO_LINK, { routes: { "POST /auth/sso": INVALID_LINK } });

  expect(await screen.findByText(INVALID_LINK.message)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

describe("while someone is signed in", () => {
  const role = "operator";

  test("an SSO link names them and waits for a tap", async () => {
    const { server } = await openLink(SSO_LINK, { role });

    expect(await screen.findByText(/Test Operator is signed in/)).toBeVisible();
    expect(server.getRequests("POST /auth/sso")).toEqual([]);
  });

  test("a used link leaves them signed in", async () => {
    await openLink(INVITATION_LINK, {
      role,
      routes: { "POST /auth/invitations/accept": INVALID_LINK },
    });
    await submitNewPassword("Accept invitation");
    await screen.findByText(INVALID_LINK.message);

    await pressControl("Back to the app");

    expect(await screen.findByRole("tab", { name: "More" })).toBeVisible();
  });

  test("a password reset returns to Sign-in", async () => {
    await openLink(RESET_LINK, { role });

    await submitNewPassword("Reset password");

    expect(
      await screen.findByRole("button", { name: "Sign in" }),
    ).toBeVisible();
  });

  test("a valid link revokes their sign-in", async () => {
    const { server } = await openLink(SSO_LINK, { role });
    server.routes["GET /me"] = NEXT_PROFILE;

    await pressControl("Continue");

    await screen.findByRole("tab", { name: "More" });
    expect(server.getRequests("POST /auth/logout")).toMatchObject([
      { body: { refreshToken: TOKENS.refreshToken } },
    ]);
  });

  test("the next user sees none of their cached hunts", async () => {
    const { server } = await openLink(SSO_LINK, {
      role,
      routes: { "GET /hunts": buildPage([buildHunt()]) },
    });
    await screen.findByText("Loop Landmarks", { includeHiddenElements: true });
    server.routes["GET /me"] = NEXT_PROFILE;
    server.routes["GET /hunts"] = new ErrorReply(500, "internal_error");

    await pressControl("Continue");

    expect(await screen.findByText("Couldn't load this")).toBeVisible();
    expect(screen.queryByText("Loop Landmarks")).toBeNull();
  });

  test("Sign-in says why the next user's profile did not load", async () => {
    const { server } = await openLink(SSO_LINK, { role });
    server.routes["GET /me"] = NO_RESPONSE;

    await pressControl("Continue");

    expect(await screen.findByText(/Can't reach Huntdesk/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
  });
});
