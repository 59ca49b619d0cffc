import { StackActions, useNavigation } from "@react-navigation/native";
import FormScreen from "../../../components/form/FormScreen";
import TextField from "../../../components/form/TextField";
import {
  validateDecimal,
  validateRequired,
} from "../../../components/form/validators";
import ScrollContent from "../../../components/ui/ScrollContent";
import Section from "../../../components/ui/Section";
import { useEditSnapshot } from "../../../hooks/useEditSnapshot";
import {
  useCreateStopMutation,
  useDeleteStopMutation,
  useUpdateStopMutation,
  type HuntResponse,
  type StopResponse,
} from "../../../services/data/generatedApi";
import { getStopsReadOnlyReason } from "../../../services/data/huntStatus";
import type { Coordinates } from "../../../types/dependencies";
import { requireValue } from "../../../utils/assertions";
import { parseDecimal } from "../../../utils/numbers";
import PositionSection from "./PositionSection";
import StopChallenges from "./StopChallenges";

type Props = {
  title: string;
  hunt: HuntResponse;
  stop: StopResponse | undefined;
  nearbyPoints: Coordinates[];
};

type StopValues = {
  title: string;
  clue: string;
  lat: string;
  lng: string;
  radiusM: number;
};

const DEFAULT_RADIUS_M = 50;

function getStopValues(stop: StopResponse | undefined): StopValues {
  const {
    title = "",
    clue = "",
    lat = "",
    lng = "",
    radiusM = DEFAULT_RADIUS_M,
  } = stop ?? {};
  return { title, clue, lat: String(lat), lng: String(lng), radiusM };
}

export default function StopForm({ title, hunt, stop, nearbyPoints }: Props) {
  const navigation = useNavigation();
  const { snapshot, ...snapshotHandlers } = useEditSnapshot(stop);
  const [createStop] = useCreateStopMutation();
  const [updateStop] = useUpdateStopMutation();
  const [deleteStop] = useDeleteStopMutation();

  function saveStop(values: StopValues): Promise<StopResponse> {
    const request = {
      ...values,
      lat: requireValue(parseDecimal(values.lat), "lat"),
      lng: requireValue(parseDecimal(values.lng), "lng"),
    };
    return snapshot
      ? updateStop({
          stopId: snapshot.id,
          updateStopRequest: { ...request, version: snapshot.version },
        }).unwrap()
      : createStop({ huntId: hunt.id, createStopRequest: request }).unwrap();
  }

  function openCreatedStop({ id, huntId }: StopResponse): void {
    navigation.dispatch(
      StackActions.replace("StopEditor", { huntId, stopId: id }),
    );
  }

  return (
    <FormScreen
      {...snapshotHandlers}
      title={title}
      subtitle={stop?.title ?? hunt.name}
      initialValues={getStopValues(snapshot)}
      validate={(values) => ({
        title: validateRequired(values.title),
        lat: validateDecimal(values.lat),
        lng: validateDecimal(values.lng),
      })}
      readOnlyReason={getStopsReadOnlyReason(hunt)}
      deletion={
        stop && {
          recordName: "stop",
          consequence: "Its challenges are deleted too.",
          onDelete: () => deleteStop({ stopId: stop.id }).unwrap(),
        }
      }
      successMessage="Stop saved"
      onSubmit={saveStop}
      onSaved={stop ? undefined : openCreatedStop}
    >
      <ScrollContent>
        <Section title="Stop" icon="flag-outline">
          <TextField name="title" label="Title" autoCapitalize="words" />
          <TextField
            name="clue"
            label="Clue"
            placeholder="What leads players here"
            multiline
          />
        </Section>
        {stop && <StopChallenges hunt={hunt} stopId={stop.id} />}
        <PositionSection
          stopNumber={stop?.order ?? hunt.stopCount + 1}
          nearbyPoints={nearbyPoints}
        />
      </ScrollContent>
    </FormScreen>
  );
}
