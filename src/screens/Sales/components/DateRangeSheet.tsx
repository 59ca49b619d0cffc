import DateTimeField from "../../../components/form/DateTimeField";
import FormSheet from "../../../components/form/FormSheet";
import {
  generatedApi,
  type GetSalesReportApiArg,
} from "../../../services/data/generatedApi";
import type { DateRange } from "../reportRules";

type Props = {
  filter: GetSalesReportApiArg;
  onChange: (range: DateRange) => void;
  onClose: () => void;
};

export default function DateRangeSheet({ filter, onChange, onClose }: Props) {
  const [fetchReport] = generatedApi.useLazyGetSalesReportQuery();

  /** Fetches first, so that the server's refusal of `range` appears under its field. */
  async function applyRange(range: DateRange): Promise<void> {
    await fetchReport({ ...filter, ...range }).unwrap();
    onChange(range);
  }

  return (
    <FormSheet<DateRange>
      title="Custom period"
      submitLabel="Show report"
      successMessage="Report updated"
      initialValues={{ startDate: filter.startDate, endDate: filter.endDate }}
      onSubmit={applyRange}
      onClose={onClose}
    >
      <DateTimeField isDateOnly name="startDate" label="First day" />
      <DateTimeField
        isDateOnly
        name="endDate"
        label="Last day"
        hint="Each location's days follow its own clock."
      />
    </FormSheet>
  );
}
