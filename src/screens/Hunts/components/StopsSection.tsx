import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import NumberPin from "../../../components/map/NumberPin";
import AppText from "../../../components/ui/AppText";
import Section from "../../../components/ui/Section";
import StatusBadge, { type Badge } from "../../../components/ui/StatusBadge";
import { isManager, useProfile } from "../../../context/ProfileContext";
import type {
  HuntResponse,
  StopResponse,
} from "../../../services/data/generatedApi";
import { isHuntReadOnly } from "../../../services/data/huntStatus";
import { layout } from "../../../theme/layout";
import AddStopButton from "./AddStopButton";

type Props = { hunt: HuntResponse; stops: StopResponse[] };

function getChallengeBadges(stop: StopResponse): Badge[] {
  const badges: (Badge | false)[] = [
    stop.approvedChallengeCount > 0
      ? { label: `${stop.approvedChallengeCount} approved`, tone: "success" }
      : { label: "No approved challenge", tone: "warning" },
    stop.pendingChallengeCount > 0 && {
      label: `${stop.pendingChallengeCount} in review`,
      tone: "info",
    },
    stop.rejectedChallengeCount > 0 && {
      label: `${stop.rejectedChallengeCount} rejected`,
      tone: "danger",
    },
    stop.draftChallengeCount > 0 && {
      label: `${stop.draftChallengeCount} in draft`,
      tone: "neutral",
    },
  ];
  return badges.filter((badge) => badge !== false);
}

/** Managers see each stop's review state. On-site staff see its clue, to help a player. */
export default function StopsSection({ hunt, stops }: Props) {
  const navigation = useNavigation();
  const canManage = isManager(useProfile().role);
  return (
    <Section title="Stops" icon="flag-outline">
      {stops.length === 0 && (
        <AppText color="secondary">This hunt has no stops yet.</AppText>
      )}
      {stops.map((stop) =>
        canManage ? (
          <ListRow
            key={stop.id}
            title={stop.title}
            leading={<NumberPin number={stop.order} />}
            onPress={() =>
              navigation.navigate("StopEditor", {
                huntId: hunt.id,
                stopId: stop.id,
              })
            }
          >
            <View style={layout.wrappingRow}>
              {getChallengeBadges(stop).map((badge) => (
                <StatusBadge key={badge.label} {...badge} />
              ))}
            </View>
          </ListRow>
        ) : (
          <ListRow
            key={stop.id}
            title={stop.title}
            description={stop.clue || undefined}
            leading={<NumberPin number={stop.order} />}
          />
        ),
      )}
      {canManage && !isHuntReadOnly(hunt) && <AddStopButton hunt={hunt} />}
    </Section>
  );
}
