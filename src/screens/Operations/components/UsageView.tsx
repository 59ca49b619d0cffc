import { View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import EmptyView from "../../../components/ui/EmptyView";
import Notice from "../../../components/ui/Notice";
import QueryContent from "../../../components/ui/QueryContent";
import ScrollContent from "../../../components/ui/ScrollContent";
import Section from "../../../components/ui/Section";
import StatusBadge from "../../../components/ui/StatusBadge";
import {
  useGetTelemetrySummaryQuery,
  type AppPlatform,
  type AppVersionUsage,
  type ErrorSummary,
  type ScreenUsage,
} from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatDay } from "../../../utils/dates";
import { formatCount, formatNumber } from "../../../utils/numbers";

const PERIOD_DAYS = 30;
const VISIBLE_FRAME_COUNT = 3;

const PLATFORM_LABELS: Record<AppPlatform, string> = {
  ios: "iOS",
  android: "Android",
  other: "other devices",
};

function formatVersion({
  appVersion,
  platform,
}: AppVersionUsage | ErrorSummary): string {
  return `${appVersion} on ${PLATFORM_LABELS[platform]}`;
}

function renderVersion(usage: AppVersionUsage) {
  return (
    <View key={formatVersion(usage)} accessible>
      <View style={layout.spreadRow}>
        <AppText variant="strong" style={layout.shrink}>
          {formatVersion(usage)}
        </AppText>
        <StatusBadge
          label={formatCount(usage.errorCount, "error")}
          tone={usage.errorCount > 0 ? "danger" : "success"}
        />
      </View>
      <AppText variant="detail" color="secondary">
        {formatCount(usage.screenViewCount, "screen view")}, last on{" "}
        {formatDay(usage.lastSeenDay)}
      </AppText>
    </View>
  );
}

function renderError(error: ErrorSummary, index: number) {
  return (
    <ListRow
      key={index}
      title={`${error.errorType} in ${formatVersion(error)}`}
      description={`${formatCount(error.errorCount, "time")}, last on ${formatDay(error.lastSeenDay)}`}
    >
      <AppText
        selectable
        variant="caption"
        color="muted"
        numberOfLines={VISIBLE_FRAME_COUNT}
      >
        {error.stack}
      </AppText>
    </ListRow>
  );
}

function renderScreenUsage({ screenName, viewCount }: ScreenUsage) {
  return (
    <View key={screenName} accessible style={layout.row}>
      <AppText style={layout.fill}>
        {screenName.replace(/\B[A-Z]/g, " $&")}
      </AppText>
      <AppText variant="strong">{formatNumber(viewCount)}</AppText>
    </View>
  );
}

export default function UsageView() {
  const query = useGetTelemetrySummaryQuery({ days: PERIOD_DAYS });
  return (
    <QueryContent query={query}>
      {({ versions, topErrors, topScreens }) => (
        <ScrollContent onRefresh={query.refetch}>
          <Notice
            tone="info"
            icon="eye-off-outline"
            message={`The last ${PERIOD_DAYS} days. Nothing here is linked to a person or a phone.`}
          />
          {versions.length > 0 ? (
            <Section title="App versions" icon="phone-portrait-outline">
              {versions.map(renderVersion)}
            </Section>
          ) : (
            <EmptyView
              icon="phone-portrait-outline"
              title="No usage yet"
              message="Each phone reports after a minute of use. Check back soon."
            />
          )}
          {topErrors.length > 0 && (
            <Section title="Top errors" icon="bug-outline" tone="danger">
              {topErrors.map(renderError)}
            </Section>
          )}
          {topScreens.length > 0 && (
            <Section title="Most viewed screens" icon="eye-outline" tone="info">
              {topScreens.map(renderScreenUsage)}
            </Section>
          )}
        </ScrollContent>
      )}
    </QueryContent>
  );
}
