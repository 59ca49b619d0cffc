import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Notice from "../../../components/ui/Notice";
import { useAutoRefetch } from "../../../hooks/useAutoRefetch";
import { useOwnRejectedChallenges } from "../../../hooks/useChallengePages";
import { spacing } from "../../../theme/metrics";

export default function RejectedChallengesNotice() {
  const navigation = useNavigation();
  const challenges = useOwnRejectedChallenges();
  useAutoRefetch(challenges.refetch);
  const count = challenges.currentData?.items.length ?? 0;
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <Notice
        tone="danger"
        message={`${count}${challenges.hasNextPage ? "+" : ""} of your challenges ${count === 1 ? "was" : "were"} rejected`}
        onPress={() => navigation.navigate("RejectedChallenges")}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingBottom: spacing.md } });
