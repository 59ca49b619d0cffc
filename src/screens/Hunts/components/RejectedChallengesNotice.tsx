import { useNavigation } from "@react-navigation/native";
import Notice from "../../../components/ui/Notice";
import { useAutoRefetch } from "../../../hooks/useAutoRefetch";
import { useOwnRejectedChallenges } from "../../../hooks/useChallengePages";

export default function RejectedChallengesNotice() {
  const navigation = useNavigation();
  const challenges = useOwnRejectedChallenges();
  useAutoRefetch(challenges.refetch);
  const count = challenges.currentData?.items.length ?? 0;
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={`${count}${challenges.hasNextPage ? "+" : ""} of your challenges ${count === 1 ? "was" : "were"} rejected`}
      onPress={() => navigation.navigate("RejectedChallenges")}
    />
  );
}
