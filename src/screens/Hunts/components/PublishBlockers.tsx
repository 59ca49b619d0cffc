import { useNavigation } from "@react-navigation/native";
import ListRow from "../../../components/list/ListRow";
import Section from "../../../components/ui/Section";
import type {
  HuntDetailResponse,
  PublishBlocker,
} from "../../../services/data/generatedApi";

type Props = { hunt: HuntDetailResponse };

export default function PublishBlockers({ hunt }: Props) {
  const navigation = useNavigation();

  function openEditor({ code, stopId }: PublishBlocker): void {
    if (code === "end_time_passed") {
      navigation.navigate("HuntEditor", { huntId: hunt.id });
    } else {
      navigation.navigate("StopEditor", {
        huntId: hunt.id,
        stopId: stopId ?? undefined,
      });
    }
  }

  return (
    <Section
      title="Before you can publish"
      icon="warning-outline"
      tone="warning"
    >
      {hunt.publishBlockers.map((blocker) => (
        <ListRow
          key={blocker.stopId ?? blocker.code}
          title={blocker.message}
          onPress={() => openEditor(blocker)}
        />
      ))}
    </Section>
  );
}
