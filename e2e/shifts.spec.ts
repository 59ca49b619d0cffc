import { fillFields, pressButton } from "./support/actions.ts";
import { createCashSale } from "./support/factories.ts";
import {
  createPaidCardSale,
  expectFacts,
  openFromMore,
  openReport,
  test,
} from "./support/salesScreens.ts";

test("a shift with cash, card, a refund and a late offline sale closes with the right expected cash", async ({
  page,
  operator,
  hunt,
}) => {
  await openFromMore(page, operator, "Register shift");
  await pressButton(page, "Start a shift");
  await fillFields(page, { "Opening cash": "100" });
  await pressButton(page, "Open shift");
  await expectFacts(page, "Expected cash: $100.00");
  await pressButton(page, "Back");
  const queuedAt = new Date();
  const sale = await createCashSale(operator, hunt, 3, { tenderedCents: 5000 });
  await createPaidCardSale(operator, hunt);
  await operator.api.post(`/sales/${sale.id}/refund`, {
    reason: "One player is ill",
    codeIds: [sale.codes[0].id],
  });
  await createCashSale(operator, hunt, 2, { queuedAt });

  await pressButton(page, "Register shift");
  await pressButton(page, "Count and close");
  await fillFields(page, { "Counted cash": "159,50" });
  await pressButton(page, "Close shift");

  await expectFacts(
    page,
    "Counted cash: $159.50",
    "Expected cash: $160.00",
    "Difference: $0.50 short",
    "Card total: $15.00",
  );
});

test("a Director opens a seller's shift from the report", async ({
  page,
  director,
  operator,
  location,
}) => {
  const { id } = await operator.api.post("/shifts", {
    locationId: location.id,
    openingCashCents: 10_000,
  });
  await operator.api.post(`/shifts/${id}/close`, { countedCashCents: 10_200 });
  await openReport(page, director, location);

  await pressButton(page, new RegExp(operator.name));

  await expectFacts(page, "Difference: $2.00 over");
});
