import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import IconTile from "../../../components/ui/IconTile";
import type { AuditEventResponse } from "../../../services/data/generatedApi";
import { spacing } from "../../../theme/metrics";
import { formatDeviceDateTime } from "../../../utils/deviceTime";
import type { Currency } from "../../../utils/money";
import { ENTITY_TYPES, getActionLabel } from "../auditActions";
import { formatAuditDetails } from "../auditDetails";

type Props = { event: AuditEventResponse; currencies: Currency[] };

/** Returns the function that opens the record of `event`, if it has a screen. */
function useEntityLink({
  action,
  entityType,
  entityId,
  details,
}: AuditEventResponse): (() => void) | undefined {
  const { navigate } = useNavigation();
  const linksByEntityType: Record<string, () => void> = {
    hunt: () => navigate("HuntDetail", { huntId: entityId }),
    challenge: () => navigate("HuntDetail", { huntId: String(details.huntId) }),
    sale: () => navigate("SaleDetail", { saleId: entityId }),
    staff: () => navigate("StaffEditor", { staffId: entityId }),
    location: () => navigate("LocationEditor", { locationId: entityId }),
  };
  return action === "hunt.deleted" ? undefined : linksByEntityType[entityType];
}

export default function AuditEventCard({ event, currencies }: Props) {
  const openEntity = useEntityLink(event);
  const entityType = ENTITY_TYPES.find(
    ({ value }) => value === event.entityType,
  );
  const details = formatAuditDetails(event, currencies);
  return (
    <Card style={styles.card}>
      <ListRow
        title={getActionLabel(event.action)}
        leading={entityType && <IconTile {...entityType} />}
        onPress={openEntity}
      >
        <AppText variant="label" color="secondary">
          {event.entityName}
        </AppText>
        {details !== "" && (
          <AppText variant="detail" color="secondary">
            {details}
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {event.actorName ?? "Server administrator"} ·{" "}
          {formatDeviceDateTime(event.createdAt)}
        </AppText>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
