import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import type { CompletionDetailResponse } from "../../../services/data/generatedApi";
import { spacing } from "../../../theme/metrics";
import { formatCompletionContext } from "../trackerText";
import Thumbnail from "./Thumbnail";

type Props = {
  completion: CompletionDetailResponse;
  timezone: string;
  onOpen: (completion: CompletionDetailResponse) => void;
};

export default memo(function PhotoCard({
  completion,
  timezone,
  onOpen,
}: Props) {
  return (
    <Card style={styles.card}>
      <Thumbnail completion={completion} onPress={() => onOpen(completion)} />
      <View accessible style={styles.caption}>
        <AppText variant="label" numberOfLines={1}>
          {completion.participantName}
        </AppText>
        <AppText variant="detail" color="secondary" numberOfLines={1}>
          {formatCompletionContext(completion, timezone)}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  caption: { padding: spacing.sm },
});
