import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/ui/Button";
import IconText from "../../../components/ui/IconText";
import type { HuntResponse } from "../../../services/data/generatedApi";
import { getStopsReadOnlyReason } from "../../../services/data/huntStatus";

type Props = { hunt: HuntResponse };

/** Opens the Stop Editor, or says why no stop can be added. */
export default function AddStopButton({ hunt }: Props) {
  const navigation = useNavigation();
  const readOnlyReason = getStopsReadOnlyReason(hunt);
  return readOnlyReason ? (
    <IconText icon="lock-closed-outline" text={readOnlyReason} />
  ) : (
    <Button
      label="Add stop"
      icon="add"
      variant="secondary"
      onPress={() => navigation.navigate("StopEditor", { huntId: hunt.id })}
    />
  );
}
