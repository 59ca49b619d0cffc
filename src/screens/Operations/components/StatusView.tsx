import { useNavigation } from "@react-navigation/native";
import ListRow from "../../../components/list/ListRow";
import Card from "../../../components/ui/Card";
import IconTile from "../../../components/ui/IconTile";
import QueryContent from "../../../components/ui/QueryContent";
import ScrollContent from "../../../components/ui/ScrollContent";
import { useAutoRefetch } from "../../../hooks/useAutoRefetch";
import { useGetOperationsQuery } from "../../../services/data/generatedApi";
import AttentionSections from "./AttentionSections";
import LiveHuntsSection from "./LiveHuntsSection";
import ServicesSection from "./ServicesSection";

export default function StatusView() {
  const navigation = useNavigation();
  const query = useGetOperationsQuery();
  useAutoRefetch(query.refetch);
  return (
    <QueryContent query={query}>
      {(operations) => (
        <ScrollContent onRefresh={query.refetch}>
          <ServicesSection
            services={operations.services}
            isStale={query.error !== undefined}
          />
          <Card>
            <ListRow
              title="Audit log"
              description="Who changed what, and when"
              leading={<IconTile icon="document-text-outline" />}
              onPress={() => navigation.navigate("AuditLog")}
            />
          </Card>
          <AttentionSections operations={operations} />
          <LiveHuntsSection
            hunts={operations.liveHunts}
            totalCount={operations.liveHuntCount}
          />
        </ScrollContent>
      )}
    </QueryContent>
  );
}
