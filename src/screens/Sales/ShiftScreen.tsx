import QueuedSales from "../../components/sales/QueuedSales";
import Card from "../../components/ui/Card";
import EmptyView from "../../components/ui/EmptyView";
import QueryContent from "../../components/ui/QueryContent";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import Skeleton from "../../components/ui/Skeleton";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { useGetCurrentShiftQuery } from "../../services/data/generatedApi";
import CloseShiftButton from "./components/CloseShiftButton";
import OpenShiftButton from "./components/OpenShiftButton";
import ShiftFigures from "./components/ShiftFigures";
import ShiftSummary from "./components/ShiftSummary";

export default function ShiftScreen() {
  const query = useGetCurrentShiftQuery();
  useAutoRefetch(query.refetch);
  const openShift = query.currentData?.shift;
  const shift = openShift ?? query.currentData?.lastClosedShift;

  return (
    <Screen
      title="Register shift"
      subtitle="Cash drawer"
      offlineMessage={
        openShift
          ? "Offline — recent sales may be missing"
          : "Offline — reconnect to start a shift"
      }
      footer={
        query.currentData &&
        (openShift ? (
          <CloseShiftButton shift={openShift} />
        ) : (
          <OpenShiftButton />
        ))
      }
    >
      <QueryContent query={query} skeleton={<Skeleton lineCounts={[3, 6]} />}>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            {shift ? (
              <>
                <Card>
                  <ShiftSummary shift={shift} />
                </Card>
                {openShift && <QueuedSales />}
                <Card>
                  <ShiftFigures shift={shift} />
                </Card>
              </>
            ) : (
              <EmptyView
                icon="wallet-outline"
                title="No open shift"
                message="Count the drawer when you start and when you finish, and Huntdesk checks it against your sales. You can also sell without a shift."
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
