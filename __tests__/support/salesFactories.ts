import { buildPage } from "./factories";

const AT_CHICAGO = {
  locationId: "location-1",
  locationName: "Chicago Loop",
  timezone: "America/Chicago",
  currency: "USD",
  currencyDecimals: 2,
  staffId: "staff-1",
  sellerName: "Test Operator",
  localDay: "2027-01-15",
};

export function buildUnlockCode(overrides = {}) {
  return {
    id: "code-1",
    saleId: "sale-1",
    huntId: "hunt-1",
    code: "ABCD2345",
    status: "issued",
    redeemedAt: null,
    ...overrides,
  };
}

/** A paid cash sale of two $15.00 tickets. */
export function buildSaleDetail(overrides = {}) {
  return {
    ...AT_CHICAGO,
    id: "sale-1",
    huntId: "hunt-1",
    huntName: "Loop Landmarks",
    quantity: 2,
    unitPriceCents: 1500,
    amountCents: 3000,
    refundedCents: 0,
    method: "cash",
    tenderedCents: 4000,
    changeCents: 1000,
    paymentRef: null,
    status: "paid",
    conflictReason: null,
    reservedUntil: null,
    clientRef: "client-ref-1",
    createdAt: "2027-01-16T01:30:00Z",
    codes: [
      buildUnlockCode(),
      buildUnlockCode({ id: "code-2", code: "EFGH6789" }),
    ],
    refunds: [],
    ...overrides,
  };
}

export function buildConflict(overrides = {}) {
  return buildSaleDetail({
    status: "pending",
    conflictReason: "capacity_exceeded",
    codes: [],
    ...overrides,
  });
}

export function buildRefund(overrides = {}) {
  return {
    id: "refund-1",
    staffId: "staff-1",
    staffName: "Test Operator",
    ticketCount: 1,
    amountCents: 1500,
    reason: "One player is ill",
    createdAt: "2027-01-16T02:00:00Z",
    ...overrides,
  };
}

export function buildCurrencyTotal(overrides = {}) {
  return {
    currency: "USD",
    currencyDecimals: 2,
    saleCount: 1,
    grossCents: 3000,
    refundedCents: 0,
    netCents: 3000,
    cashNetCents: 3000,
    cardNetCents: 0,
    ...overrides,
  };
}

export function buildDailyTotal(overrides = {}) {
  return {
    day: "2027-01-15",
    currency: "USD",
    method: "cash",
    saleCount: 1,
    grossCents: 3000,
    refundedCents: 0,
    netCents: 3000,
    ...overrides,
  };
}

export function buildSalesReport(overrides = {}) {
  return {
    ...buildPage([buildDailyTotal()]),
    totals: [buildCurrencyTotal()],
    locationTotals: [
      buildCurrencyTotal({
        locationId: "location-1",
        locationName: "Chicago Loop",
      }),
    ],
    ...overrides,
  };
}

/** An open shift that expects $130.00. */
export function buildShift(overrides = {}) {
  return {
    ...AT_CHICAGO,
    id: "shift-1",
    openedAt: "2027-01-15T15:00:00Z",
    closedAt: null,
    openingCashCents: 10_000,
    countedCashCents: null,
    saleCount: 1,
    cashGrossCents: 3000,
    cashRefundedCents: 0,
    cardGrossCents: 0,
    cardRefundedCents: 0,
    expectedCashCents: 13_000,
    differenceCents: null,
    ...overrides,
  };
}
