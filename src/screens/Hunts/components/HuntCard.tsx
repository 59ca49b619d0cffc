import { useNavigation } from "@react-navigation/native";
import ListCard from "../../../components/list/ListCard";
import { getHuntBadge } from "../../../components/ui/huntBadges";
import IconText from "../../../components/ui/IconText";
import type { HuntResponse } from "../../../services/data/generatedApi";
import { formatTimeRange } from "../../../utils/dates";
import { formatCount } from "../../../utils/numbers";

type Props = { hunt: HuntResponse };

export default function HuntCard({ hunt }: Props) {
  const navigation = useNavigation();
  return (
    <ListCard
      title={hunt.name}
      badge={getHuntBadge(hunt)}
      onPress={() => navigation.navigate("HuntDetail", { huntId: hunt.id })}
      footer={
        <>
          <IconText
            icon="flag-outline"
            text={formatCount(hunt.stopCount, "stop")}
          />
          <IconText
            icon="people-outline"
            text={formatCount(hunt.participantCount, "participant")}
          />
        </>
      }
    >
      <IconText icon="location-outline" text={hunt.locationName} />
      <IconText
        icon="time-outline"
        text={formatTimeRange(hunt.startsAt, hunt.endsAt, hunt.timezone)}
      />
    </ListCard>
  );
}
