import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Section from "../../../components/ui/Section";
import StatusBadge, { type Badge } from "../../../components/ui/StatusBadge";
import type { ServiceStatus } from "../../../services/data/generatedApi";
import { SERVICE_LABELS } from "../../../services/data/serviceLabels";
import { layout } from "../../../theme/layout";
import { formatDeviceDateTime } from "../../../utils/deviceTime";

type Props = {
  services: ServiceStatus[];
  /** The last request failed, as it does without MySQL, so `services` comes from the cache. */
  isStale: boolean;
};

const OUTAGE_EFFECTS: Record<ServiceStatus["name"], string> = {
  mysql: "Nothing can be loaded or saved.",
  redis: "Live tracking is delayed. Emails and figures wait.",
  worker: "Emails aren't sent and figures don't update.",
};

function getBadge({ isAvailable }: ServiceStatus, isStale: boolean): Badge {
  if (isStale) {
    return { label: "Unknown", tone: "neutral" };
  }
  return isAvailable
    ? { label: "Running", tone: "success" }
    : { label: "Down", tone: "danger" };
}

export default function ServicesSection({ services, isStale }: Props) {
  return (
    <Section title="Services" icon="server-outline" tone="neutral">
      {services.map((service) => (
        <View key={service.name} accessible>
          <View style={layout.spreadRow}>
            <AppText variant="strong">{SERVICE_LABELS[service.name]}</AppText>
            <StatusBadge {...getBadge(service, isStale)} />
          </View>
          {!isStale && !service.isAvailable && (
            <AppText variant="detail" color="danger">
              {OUTAGE_EFFECTS[service.name]}
              {service.lastSeenAt &&
                ` Last seen ${formatDeviceDateTime(service.lastSeenAt)}.`}
            </AppText>
          )}
        </View>
      ))}
    </Section>
  );
}
