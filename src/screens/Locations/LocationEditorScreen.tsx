import CoordinateFields from "../../components/form/CoordinateFields";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import LoadingScreen from "../../components/ui/LoadingScreen";
import ScrollContent from "../../components/ui/ScrollContent";
import Section from "../../components/ui/Section";
import { combineQueries } from "../../services/data/combineQueries";
import {
  useCreateLocationMutation,
  useGetLocationOptionsQuery,
  useListLocationsQuery,
  useUpdateLocationMutation,
  type LocationResponse,
} from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import { getChangedValues } from "../../utils/changedValues";
import RegionalSettingsSection from "./components/RegionalSettingsSection";
import {
  buildLocationRequest,
  getLocationValues,
  validateLocationValues,
  type LocationValues,
} from "./locationRules";

export default function LocationEditorScreen({
  route,
}: StackScreenProps<"LocationEditor">) {
  const query = combineQueries(
    useListLocationsQuery(),
    useGetLocationOptionsQuery(),
  );
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();
  const title = route.params ? "Edit location" : "New location";

  if (!query.currentData) {
    return <LoadingScreen title={title} query={query} />;
  }
  const [{ items: locations }, options] = query.currentData;
  const location = locations.find(({ id }) => id === route.params?.locationId);

  function saveLocation(values: LocationValues): Promise<LocationResponse> {
    const request = buildLocationRequest(values);
    return location
      ? updateLocation({
          locationId: location.id,
          updateLocationRequest: getChangedValues(request, location),
        }).unwrap()
      : createLocation({ createLocationRequest: request }).unwrap();
  }

  return (
    <FormScreen
      title={title}
      subtitle={location?.name}
      initialValues={getLocationValues(location)}
      validate={validateLocationValues}
      successMessage="Location saved"
      onSubmit={saveLocation}
    >
      <ScrollContent>
        <Section title="Place" icon="location-outline">
          <TextField name="name" label="Name" autoCapitalize="words" />
          <CoordinateFields defaultPoints={locations} />
        </Section>
        <RegionalSettingsSection
          location={location}
          locations={locations}
          options={options}
        />
      </ScrollContent>
    </FormScreen>
  );
}
