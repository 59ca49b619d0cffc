import { screen } from "@testing-library/react-native";
import { buildLocation, buildPage } from "../../support/factories";
import { ErrorReply, NO_RESPONSE } from "../../support/fakeServer";
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
} from "../../support/renderApp";
import { buildStaffMember } from "../../support/staffFactories";

const OWN_PROFILE = { id: "staff-1", role: "director" };

/** Opens Staff with one member, whom the fake server updates in place. */
async function openStaff(overrides = {}) {
  const member = buildStaffMember(overrides);
  const updateMember = (changes) => ({ ...Object.assign(member, changes) });
  const app = await renderApp({
    role: "director",
    routes: {
      "GET /locations": buildPage([
        buildLocation(),
        buildLocation({ id: "location-2", name: "Tokyo Asakusa" }),
      ]),
      "GET /staff": () => buildPage([{ ...member }]),
      [`GET /staff/${member.id}`]: () => ({ ...member }),
      [`PATCH /staff/${member.id}`]: ({ body }) => updateMember(body),
      [`POST /staff/${member.id}/invitation`]: () =>
        updateMember({ invitationStatus: "pending" }),
    },
  });
  await pressControl("More", "tab");
  await pressControl(/Staff/);
  return { ...app, member };
}

async function openMember(overrides = {}) {
  const app = await openStaff(overrides);
  await pressControl(/Omar Haddad/);
  await screen.findByLabelText("Name");
  return app;
}

async function selectRole(name) {
  await pressControl(/^Role:/);
  await pressControl(name, "radio");
}

test("the search and both filters are sent to the server", async () => {
  const { server } = await openStaff();

  await pressControl("Partner", "radio");
  await pressControl("Suspended", "radio");
  await fillField("Search name or email", " omar ");
  await advanceTime(1000);

  expect(server.getRequests("GET /staff").at(-1).params).toEqual({
    role: "partner",
    status: "suspended",
    search: "omar",
  });
});

test("a taken email is reported under its field and the input is kept", async () => {
  const { server } = await openStaff();
  const fields = { email: "A staff member already has this email" };
  server.routes["POST /staff"] = new ErrorReply(409, "email_taken", "", fields);
  await pressControl("Invite");
  await fillField("Name", "Omar");
  await fillField("Email", "omar@example.com");

  await pressControl("Send invitation");

  expect(await screen.findByText(fields.email)).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Omar");
});

test("a failed invitation shows the mail server's reason", async () => {
  await openMember({
    invitationStatus: "mail_failed",
    mailFailureReason: "No such mailbox",
  });

  expect(screen.getByText("No such mailbox")).toBeVisible();
});

test("resending makes an expired invitation pending", async () => {
  await openMember({ invitationStatus: "expired" });

  await pressControl("Resend invitation");

  expect(await screen.findByText("Invited")).toBeVisible();
});

test("Reactivate restores a suspended member", async () => {
  await openMember({ status: "suspended" });

  await pressControl("Reactivate");

  expect(await screen.findByText("Can sign in.")).toBeVisible();
});

test("Save sends only the changed fields", async () => {
  const { server } = await openMember();
  await pressControl(/^Locations:/);
  await pressControl(/Tokyo Asakusa/, "checkbox");
  await pressControl("Done");

  await pressControl("Save");

  await screen.findByText("Changes saved");
  expect(server.getRequests("PATCH /staff/staff-2")[0].body).toEqual({
    locationIds: ["location-1", "location-2"],
  });
});

test("a Director who changes their own role returns to that role's tabs", async () => {
  const { server, member } = await openMember(OWN_PROFILE);
  server.routes["GET /me"] = () => ({ ...member });
  await selectRole(/Operator/);

  await pressControl("Save");

  expect(await screen.findByRole("tab", { name: "More" })).toBeVisible();
  expect(screen.queryByRole("tab", { name: "Dashboard" })).toBeNull();
});

test("the last Director sees why their role cannot change", async () => {
  const { server } = await openMember(OWN_PROFILE);
  const reply = new ErrorReply(409, "last_director", "The only Director");
  server.routes["PATCH /staff/staff-1"] = reply;
  await selectRole(/Operator/);

  await pressControl("Save");

  expect(await screen.findByText(reply.message)).toBeVisible();
});

test("a Director has no Suspend button on their own profile", async () => {
  await openMember(OWN_PROFILE);

  expect(screen.queryByRole("button", { name: "Suspend" })).toBeNull();
});

test("Suspend is disabled while the server is unreachable", async () => {
  const { server } = await openMember();
  for (const route of Object.keys(server.routes)) {
    server.routes[route] = NO_RESPONSE;
  }

  await pressControl("Save");

  expect(
    await screen.findByRole("button", { name: "Suspend", disabled: true }),
  ).toBeVisible();
});

test("a forced sign-out closes the confirmation that names a member", async () => {
  const { server } = await openMember();
  await pressControl("Suspend");
  await screen.findByText("Suspend Omar Haddad?");
  server.routes["GET /me"] = new ErrorReply(403, "no_staff_access");

  await advanceTime(60_000);

  await screen.findByRole("button", { name: "Sign in" });
  expect(screen.queryByText(/Omar Haddad/)).toBeNull();
});
