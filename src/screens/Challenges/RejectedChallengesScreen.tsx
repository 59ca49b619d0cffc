import ListCard from "../../components/list/ListCard";
import QueryList from "../../components/list/QueryList";
import { CHALLENGE_STATUS_BADGES } from "../../components/ui/challengeBadges";
import EmptyView from "../../components/ui/EmptyView";
import IconText from "../../components/ui/IconText";
import Screen from "../../components/ui/Screen";
import { useOwnRejectedChallenges } from "../../hooks/useChallengePages";
import type { StackScreenProps } from "../../types/routes";

export default function RejectedChallengesScreen({
  navigation,
}: StackScreenProps<"RejectedChallenges">) {
  const challenges = useOwnRejectedChallenges();
  return (
    <Screen title="Your challenges" subtitle="Change and resubmit">
      <QueryList
        query={challenges}
        emptyView={
          <EmptyView
            icon="checkmark-done"
            title="Nothing left to fix"
            message="None of your challenges is rejected."
          />
        }
        renderItem={({
          id,
          huntId,
          stopId,
          title,
          huntName,
          stopTitle,
          rejectReason,
        }) => (
          <ListCard
            title={title}
            badge={CHALLENGE_STATUS_BADGES.rejected}
            footer={
              <IconText
                icon="chatbox-outline"
                text={rejectReason ?? ""}
                color="danger"
              />
            }
            onPress={() =>
              navigation.navigate("ChallengeEditor", {
                huntId,
                stopId,
                challengeId: id,
              })
            }
          >
            <IconText icon="map-outline" text={huntName} />
            <IconText icon="flag-outline" text={stopTitle} />
          </ListCard>
        )}
      />
    </Screen>
  );
}
