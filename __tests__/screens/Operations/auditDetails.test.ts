import { formatAuditDetails } from "../../../src/screens/Operations/auditDetails";

const CURRENCIES = [
  { currency: "USD", currencyDecimals: 2 },
  { currency: "JPY", currencyDecimals: 0 },
];

test.each([
  [
    "Amount: ¥3,000 · 2 tickets · Cash",
    "sale",
    {
      quantity: 2,
      amountCents: 3000,
      currency: "JPY",
      method: "cash",
      sellerId: "staff-1",
    },
  ],
  [
    "Amount: $15.00 · 1 ticket · Reason: Rain",
    "sale",
    { ticketCount: 1, amountCents: 1500, currency: "USD", reason: "Rain" },
  ],
  ["Opening cash: $0.00", "shift", { openingCashCents: 0, currency: "USD" }],
  [
    "Expected: $50.00 · Counted: $49.50",
    "shift",
    { countedCashCents: 4950, expectedCashCents: 5000, currency: "USD" },
  ],
  [
    "Location changed · Capacity: 1,200",
    "hunt",
    { locationId: "location-2", capacity: 1200 },
  ],
  ["Price changed", "hunt", { priceCents: 1500 }],
  [
    "Ends: Wed 4 Mar 2020, 18:30 your time",
    "hunt",
    { endsAt: new Date(2020, 2, 4, 18, 30).toISOString() },
  ],
  [
    "Stop: Cloud Gate · Pin moved",
    "hunt",
    { stop: "Cloud Gate", lat: 41.9, lng: -87.6 },
  ],
  ["Concierges: none", "hunt", { concierges: [] }],
  ["", "hunt", { sourceHuntId: "hunt-1" }],
  [
    "Hunt: Loop Landmarks",
    "challenge",
    { huntId: "hunt-1", hunt: "Loop Landmarks", reason: null },
  ],
  [
    "Role: Partner · Locations: London, Tokyo",
    "staff",
    { role: "partner", locations: ["London", "Tokyo"] },
  ],
  [
    "Time zone: America/New York · Currency: USD",
    "location",
    { currency: "USD", timezone: "America/New_York" },
  ],
])(
  "%j describes the details of a %s event",
  (expected, entityType, details) => {
    expect(formatAuditDetails({ entityType, details }, CURRENCIES)).toBe(
      expected,
    );
  },
);
