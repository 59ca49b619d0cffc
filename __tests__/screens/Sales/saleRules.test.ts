import { getRefundOutcome } from "../../../src/screens/Sales/refundRules";
import {
  canAcceptSale,
  canRefundSale,
  getSaleBadge,
} from "../../../src/screens/Sales/saleRules";
import { buildProfile } from "../../support/factories";
import {
  buildConflict,
  buildRefund,
  buildSaleDetail,
  buildUnlockCode,
} from "../../support/salesFactories";

const PROFILES = {
  director: buildProfile({ id: "staff-2", role: "director", locationIds: [] }),
  localOperator: buildProfile({ id: "staff-2" }),
  remoteOperatorWhoSold: buildProfile({ locationIds: ["location-2"] }),
  conciergeWhoSold: buildProfile({ role: "concierge" }),
  otherConcierge: buildProfile({ id: "staff-2", role: "concierge" }),
};

function listPermittedProfiles(isPermitted, sale) {
  return Object.keys(PROFILES).filter((name) =>
    isPermitted(sale, PROFILES[name]),
  );
}

test("only the location's managers accept a conflict", () => {
  expect(listPermittedProfiles(canAcceptSale, buildConflict())).toEqual([
    "director",
    "localOperator",
  ]);
});

test("only the location's managers refund a paid sale", () => {
  expect(listPermittedProfiles(canRefundSale, buildSaleDetail())).toEqual([
    "director",
    "localOperator",
  ]);
});

test("its seller also refunds a conflict", () => {
  expect(listPermittedProfiles(canRefundSale, buildConflict())).toEqual([
    "director",
    "localOperator",
    "remoteOperatorWhoSold",
    "conciergeWhoSold",
  ]);
});

test.each(["pending", "failed", "refunded"])(
  "nobody refunds a %s sale",
  (status) => {
    expect(
      listPermittedProfiles(canRefundSale, buildSaleDetail({ status })),
    ).toEqual([]);
  },
);

test.each([
  ["Needs attention", buildConflict()],
  ["Awaiting card", buildSaleDetail({ status: "pending", codes: [] })],
  [
    "Partly refunded",
    buildSaleDetail({
      codes: [buildUnlockCode({ status: "void" }), buildUnlockCode()],
    }),
  ],
])("the badge reads %s", (expectedLabel, sale) => {
  expect(getSaleBadge(sale).label).toBe(expectedLabel);
});

describe("the outcome of a refund of two tickets", () => {
  const COLLEAGUE = { staffId: "staff-2" };

  function getMessage(refunds, previousRefunds = []) {
    return getRefundOutcome({
      previousSale: buildSaleDetail({ refunds: previousRefunds }),
      sale: buildSaleDetail({ refunds: [...previousRefunds, ...refunds] }),
      staffId: "staff-1",
      requestedTicketCount: 2,
    }).message;
  }

  test("excludes earlier refunds", () => {
    expect(getMessage([buildRefund({ ticketCount: 2 })], [buildRefund()])).toBe(
      "Refund recorded. Return $30.00 in cash.",
    );
  });

  test("excludes a ticket that a colleague refunded first", () => {
    expect(getMessage([buildRefund(COLLEAGUE), buildRefund()])).toBe(
      "A colleague had already refunded some of these tickets. Return $15.00 in cash.",
    );
  });

  test("returns nothing if a colleague refunded both first", () => {
    expect(
      getMessage([buildRefund({ ...COLLEAGUE, ticketCount: 2 })]),
    ).toContain("Don't return the money again");
  });
});
