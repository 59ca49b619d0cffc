import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import QueryContent from "../../../components/ui/QueryContent";
import Skeleton from "../../../components/ui/Skeleton";
import { createThemedStyles } from "../../../context/PaletteContext";
import type { AnnouncementResponse } from "../../../services/data/generatedApi";
import type { ListResult } from "../../../services/data/pagedQuery";
import { radii, spacing } from "../../../theme/metrics";
import { formatEventTime } from "../trackerText";

type Props = { query: ListResult<AnnouncementResponse>; timezone: string };

export default function AnnouncementList({ query, timezone }: Props) {
  const styles = useStyles();
  return (
    <QueryContent query={query} skeleton={<Skeleton lineCounts={[1]} />}>
      {({ items }) => (
        <>
          {items.length === 0 && (
            <AppText color="secondary">No announcements yet.</AppText>
          )}
          {items.map(({ id, message, authorName, createdAt }) => (
            <View key={id} accessible style={styles.announcement}>
              <AppText>{message}</AppText>
              <AppText variant="caption" color="secondary">
                {authorName} · {formatEventTime(createdAt, timezone)}
              </AppText>
            </View>
          ))}
          {query.hasNextPage && (
            <Button
              label="Show earlier"
              variant="secondary"
              isBusy={query.isFetching}
              onPress={() => query.fetchNextPage?.()}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  announcement: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
}));
