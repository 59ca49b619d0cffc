import { StackActions, useNavigation } from "@react-navigation/native";
import FormSheet from "../../../components/form/FormSheet";
import AppText from "../../../components/ui/AppText";
import {
  useDuplicateHuntMutation,
  type HuntResponse,
} from "../../../services/data/generatedApi";
import {
  buildScheduleRequest,
  getNextWeeklySchedule,
  validateSchedule,
  type ScheduleValues,
} from "../scheduleRules";
import ScheduleFields from "./ScheduleFields";

type Props = { hunt: HuntResponse; onClose: () => void };

export default function DuplicateHuntSheet({ hunt, onClose }: Props) {
  const navigation = useNavigation();
  const [duplicateHunt] = useDuplicateHuntMutation();

  async function createCopy(values: ScheduleValues): Promise<void> {
    const scheduleRequest = buildScheduleRequest(values, hunt.timezone);
    const copy = await duplicateHunt({
      huntId: hunt.id,
      scheduleRequest,
    }).unwrap();
    navigation.dispatch(
      StackActions.replace("HuntDetail", { huntId: copy.id }),
    );
  }

  return (
    <FormSheet
      title="Duplicate this hunt"
      submitLabel="Create draft"
      successMessage="Draft created"
      initialValues={getNextWeeklySchedule(hunt)}
      validate={(values) => validateSchedule(values, hunt.timezone)}
      onSubmit={createCopy}
      onClose={onClose}
    >
      <AppText color="secondary">
        The copy has the same stops, challenges and concierges. Approved
        challenges stay approved.
      </AppText>
      <ScheduleFields timezone={hunt.timezone} />
    </FormSheet>
  );
}
