import { StackActions, useNavigation } from "@react-navigation/native";
import FormScreen from "../../../components/form/FormScreen";
import ScrollContent from "../../../components/ui/ScrollContent";
import { useEditSnapshot } from "../../../hooks/useEditSnapshot";
import {
  useCreateHuntMutation,
  useUpdateHuntMutation,
  type HuntDetailResponse,
  type LocationResponse,
} from "../../../services/data/generatedApi";
import { getHuntReadOnlyReason } from "../../../services/data/huntStatus";
import { requireValue } from "../../../utils/assertions";
import {
  buildCreateRequest,
  buildUpdateRequest,
  getHuntValues,
  getNewHuntValues,
  validateHuntValues,
  type HuntValues,
} from "../huntFormRules";
import HuntFields from "./HuntFields";
import StatusSection from "./StatusSection";
import StopOrderList from "./StopOrderList";

type Props = {
  title: string;
  hunt: HuntDetailResponse | undefined;
  locations: LocationResponse[];
};

export default function HuntForm({ title, hunt, locations }: Props) {
  const navigation = useNavigation();
  const { snapshot, ...snapshotHandlers } = useEditSnapshot(hunt);
  const [createHunt] = useCreateHuntMutation();
  const [updateHunt] = useUpdateHuntMutation();

  function findLocation(values: HuntValues): LocationResponse | undefined {
    return locations.find(({ id }) => id === values.locationId);
  }

  function saveHunt(values: HuntValues): Promise<HuntDetailResponse> {
    const location = requireValue(findLocation(values), "location");
    return snapshot
      ? updateHunt({
          huntId: snapshot.id,
          updateHuntRequest: buildUpdateRequest(values, location, snapshot),
        }).unwrap()
      : createHunt({
          createHuntRequest: buildCreateRequest(values, location),
        }).unwrap();
  }

  const fields = <HuntFields hunt={hunt} locations={locations} />;
  return (
    <FormScreen
      {...snapshotHandlers}
      title={title}
      subtitle={hunt?.name ?? "Stops come next"}
      initialValues={
        snapshot ? getHuntValues(snapshot) : getNewHuntValues(locations)
      }
      validate={(values) => validateHuntValues(values, findLocation(values))}
      readOnlyReason={hunt && getHuntReadOnlyReason(hunt)}
      successMessage="Hunt saved"
      onSubmit={saveHunt}
      onSaved={({ id }) =>
        navigation.dispatch(StackActions.popTo("HuntDetail", { huntId: id }))
      }
    >
      {hunt ? (
        <StopOrderList
          hunt={hunt}
          header={fields}
          footer={<StatusSection hunt={hunt} />}
        />
      ) : (
        <ScrollContent>{fields}</ScrollContent>
      )}
    </FormScreen>
  );
}
