import { useState } from "react";
import { View } from "react-native";
import ListFilters from "../../components/list/ListFilters";
import QueryList from "../../components/list/QueryList";
import EmptyView from "../../components/ui/EmptyView";
import FilterChips from "../../components/ui/FilterChips";
import QueryContent from "../../components/ui/QueryContent";
import Screen from "../../components/ui/Screen";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import {
  useGetLocationOptionsQuery,
  type AuditEventResponse,
  type ListAuditEventsApiArg,
} from "../../services/data/generatedApi";
import { createPagedQuery } from "../../services/data/pagedQuery";
import { useServerClock } from "../../store/hooks";
import { layout } from "../../theme/layout";
import { ENTITY_TYPES } from "./auditActions";
import { listAuditPeriods } from "./auditPeriods";
import AuditEventCard from "./components/AuditEventCard";
import FilterPicker from "./components/FilterPicker";
import { useActorOptions } from "./useActorOptions";

const useAuditEventPages = createPagedQuery<
  AuditEventResponse,
  ListAuditEventsApiArg
>({
  name: "listAuditEventPages",
  tags: ["audit"],
  buildRequest: (params) => ({ url: "/audit-events", params }),
});

const ENTITY_TYPE_OPTIONS = [
  { value: undefined, label: "All" },
  ...ENTITY_TYPES,
];

const EMPTY_VIEWS = {
  filtered: (
    <EmptyView
      icon="search"
      title="No changes match"
      message="Try another type, person or date."
    />
  ),
  unfiltered: (
    <EmptyView
      icon="document-text-outline"
      title="No changes yet"
      message="Every change to a hunt, sale or staff member is listed here."
    />
  ),
};

export default function AuditLogScreen() {
  const getServerTime = useServerClock();
  const [entityType, setEntityType] = useState<string>();
  const [actorId, setActorId] = useState<string>();
  const [periods] = useState(() => listAuditPeriods(new Date(getServerTime())));
  const [periodLabel, setPeriodLabel] = useState<string>();
  const period = periods.find(({ label }) => label === periodLabel);
  const events = useAuditEventPages({ entityType, actorId, ...period?.filter });
  useAutoRefetch(events.refetch);
  const actorOptions = useActorOptions();
  const locationOptions = useGetLocationOptionsQuery();

  return (
    <Screen title="Audit log" subtitle="In your time zone">
      <ListFilters>
        <FilterChips
          label="Record type"
          options={ENTITY_TYPE_OPTIONS}
          value={entityType}
          onChange={setEntityType}
        />
        <View style={layout.row}>
          <FilterPicker
            label="Changed by"
            unfilteredLabel="Anyone"
            options={actorOptions}
            value={actorId}
            onChange={setActorId}
          />
          <FilterPicker
            label="Date"
            unfilteredLabel="Any day"
            options={periods.map(({ label }) => ({ value: label, label }))}
            value={periodLabel}
            onChange={setPeriodLabel}
          />
        </View>
      </ListFilters>
      <QueryContent query={locationOptions}>
        {({ currencies }) => (
          <QueryList
            query={events}
            renderItem={(event) => (
              <AuditEventCard event={event} currencies={currencies} />
            )}
            emptyView={
              entityType || actorId || period
                ? EMPTY_VIEWS.filtered
                : EMPTY_VIEWS.unfiltered
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
