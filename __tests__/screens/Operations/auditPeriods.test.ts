import { listAuditPeriods } from "../../../src/screens/Operations/auditPeriods";

test.each([
  ["Today", "2028-03-31", "2028-03-31"],
  ["Yesterday", "2028-03-30", "2028-03-30"],
  ["Last 7 days", "2028-03-25", "2028-03-31"],
  ["Feb 2028", "2028-02-01", "2028-02-29"],
])("late on 31 March 2028, %s is %s to %s", (label, startDate, endDate) => {
  const periods = listAuditPeriods(new Date(2028, 2, 31, 23, 50));

  expect(periods.find((period) => period.label === label).filter).toMatchObject(
    { startDate, endDate },
  );
});
