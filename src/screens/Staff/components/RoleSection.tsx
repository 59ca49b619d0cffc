import SelectField from "../../../components/form/SelectField";
import { useFormField } from "../../../components/form/useFormField";
import Notice from "../../../components/ui/Notice";
import Section from "../../../components/ui/Section";
import { useProfile } from "../../../context/ProfileContext";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import type {
  LocationResponse,
  StaffResponse,
  StaffRole,
} from "../../../services/data/generatedApi";
import { buildOptions } from "../../../utils/options";
import { STAFF_ROLES } from "../../../services/data/staffRoles";
import { getRoleWarnings, isScopedByLocation } from "../staffRules";

type Props = {
  member: StaffResponse | undefined;
  locations: LocationResponse[];
};

export default function RoleSection({ member, locations }: Props) {
  const ownStaffId = useProfile().id;
  const role = useFormField<StaffRole>("role").value;
  const locationIds = useFormField<string[]>("locationIds").value;
  const warnings = getRoleWarnings({ role, locationIds }, member, ownStaffId);
  useAnnouncement(warnings.join(" "));
  return (
    <Section title="Access" icon="id-card-outline">
      <SelectField
        name="role"
        label="Role"
        placeholder="Choose a role"
        hint={STAFF_ROLES[role].description}
        options={buildOptions(STAFF_ROLES)}
      />
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {isScopedByLocation(role) && (
        <SelectField
          name="locationIds"
          label="Locations"
          placeholder="Choose locations"
          emptyMessage="There are no locations yet. Add one under More, Locations."
          options={locations.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
        />
      )}
    </Section>
  );
}
