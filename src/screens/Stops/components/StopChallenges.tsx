import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import {
  CHALLENGE_STATUS_BADGES,
  CHALLENGE_TYPES,
  formatTypeAndXp,
} from "../../../components/ui/challengeBadges";
import IconTile from "../../../components/ui/IconTile";
import QueryContent from "../../../components/ui/QueryContent";
import Section from "../../../components/ui/Section";
import Skeleton from "../../../components/ui/Skeleton";
import StatusBadge from "../../../components/ui/StatusBadge";
import {
  useListStopChallengesQuery,
  type HuntResponse,
} from "../../../services/data/generatedApi";
import { isHuntReadOnly } from "../../../services/data/huntStatus";
import { layout } from "../../../theme/layout";

type Props = { hunt: HuntResponse; stopId: string };

export default function StopChallenges({ hunt, stopId }: Props) {
  const navigation = useNavigation();
  const challenges = useListStopChallengesQuery({ stopId });

  function openEditor(challengeId?: string): void {
    navigation.navigate("ChallengeEditor", {
      huntId: hunt.id,
      stopId,
      challengeId,
    });
  }

  return (
    <Section title="Challenges" icon="trophy-outline">
      {challenges.data?.items.length === 0 && (
        <AppText color="secondary">
          Each stop needs an approved challenge before the hunt can be
          published.
        </AppText>
      )}
      <QueryContent query={challenges} skeleton={<Skeleton lineCounts={[1]} />}>
        {({ items }) =>
          items.map((challenge) => (
            <ListRow
              key={challenge.id}
              title={challenge.title}
              leading={
                <IconTile
                  icon={CHALLENGE_TYPES[challenge.type].icon}
                  tone="neutral"
                />
              }
              onPress={() => openEditor(challenge.id)}
            >
              <View style={layout.wrappingRow}>
                <AppText variant="detail" color="secondary">
                  {formatTypeAndXp(challenge)}
                </AppText>
                <StatusBadge {...CHALLENGE_STATUS_BADGES[challenge.status]} />
              </View>
              {challenge.rejectReason !== null && (
                <AppText variant="detail" color="danger">
                  {challenge.rejectReason}
                </AppText>
              )}
            </ListRow>
          ))
        }
      </QueryContent>
      {!isHuntReadOnly(hunt) && (
        <Button
          label="Add challenge"
          icon="add"
          variant="secondary"
          onPress={openEditor}
        />
      )}
    </Section>
  );
}
