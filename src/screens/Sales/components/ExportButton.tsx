import Button from "../../../components/ui/Button";
import { useDependencies } from "../../../context/DependenciesContext";
import { useActionRunner } from "../../../hooks/useActionRunner";
import type { ExportSalesReportApiArg } from "../../../services/data/generatedApi";
import { useAppDispatch } from "../../../store/hooks";
import type { AppThunk } from "../../../store/types";

type Props = { filter: ExportSalesReportApiArg; isDisabled: boolean };

// A year of sales can be tens of megabytes.
const EXPORT_TIMEOUT_MS = 120_000;

/** Bypasses the generated query, which would keep the file in the read cache. */
function fetchReportCsv(
  params: ExportSalesReportApiArg,
): AppThunk<Promise<Blob>> {
  return (_dispatch, _getState, { httpClient }) =>
    httpClient.sendRequest({
      url: "/reports/sales.csv",
      params,
      responseType: "blob",
      timeoutMs: EXPORT_TIMEOUT_MS,
    });
}

export default function ExportButton({ filter, isDisabled }: Props) {
  const dispatch = useAppDispatch();
  const { shareCsv } = useDependencies();
  const { isRunning, runAction } = useActionRunner();

  async function exportReport(): Promise<void> {
    const fileName = `huntdesk-sales-${filter.startDate}-to-${filter.endDate}.csv`;
    await shareCsv(fileName, await dispatch(fetchReportCsv(filter)));
  }

  return (
    <Button
      label="Export CSV"
      icon="share-outline"
      isBusy={isRunning}
      isDisabled={isDisabled}
      onPress={() => runAction(exportReport)}
    />
  );
}
