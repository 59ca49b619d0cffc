import { screen } from "@testing-library/react-native";
import {
  buildAuditEvent,
  buildOperations,
} from "../../support/directorFactories";
import { buildPage, buildProfile } from "../../support/factories";
import { pressControl, renderApp } from "../../support/renderApp";

async function openAuditLog(events) {
  const { server } = await renderApp({
    role: "director",
    routes: {
      "GET /operations": buildOperations(),
      "GET /location-options": { timezones: [], currencies: [] },
      "GET /audit-events": buildPage(events),
      "GET /staff": ({ params }) =>
        params.cursor
          ? buildPage([buildProfile({ id: "staff-2", name: "Zoë Adams" })])
          : buildPage([buildProfile()], "next"),
    },
  });
  await pressControl("Open operations");
  await pressControl(/Audit log/);
  return server;
}

test("an empty log says what it will list", async () => {
  await openAuditLog([]);

  expect(await screen.findByText("No changes yet")).toBeVisible();
});

test("the type and a person from the second staff page filter on the server", async () => {
  const server = await openAuditLog([]);

  await pressControl("Sales", "radio");
  await pressControl("Changed by: Anyone");
  await pressControl(/Zoë Adams/, "radio");

  expect(await screen.findByText("No changes match")).toBeVisible();
  expect(server.getRequests("GET /audit-events").at(-1).params).toEqual({
    entityType: "sale",
    actorId: "staff-2",
  });
});

test("an event from the command line names the server administrator", async () => {
  await openAuditLog([buildAuditEvent({ actorId: null, actorName: null })]);

  expect(await screen.findByText(/^Server administrator/)).toBeVisible();
});

test("an unknown action is not shown as its key", async () => {
  await openAuditLog([
    buildAuditEvent({ action: "voucher.issued", entityType: "voucher" }),
  ]);

  expect(await screen.findByText("Change made")).toBeVisible();
});

test("returning from a record shows the change made there", async () => {
  const server = await openAuditLog([
    buildAuditEvent({ action: "sale.created", entityType: "sale" }),
  ]);
  await pressControl(/Sale recorded/);
  server.routes["GET /audit-events"] = buildPage([
    buildAuditEvent({ action: "sale.refunded", entityType: "sale" }),
  ]);

  await pressControl("Back");

  expect(await screen.findByText("Refund given")).toBeVisible();
});
