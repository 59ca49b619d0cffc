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
import { getRoleWarnings } from "../staffRules";

type Props = {
  member: StaffResponse | undefined;
  locations: LocationResponse[];
};

const ROLE_OPTIONS = buildOptions(STAFF_ROLES).map(({ value }) => ({
  value,
  ...STAFF_ROLES[value],
}));

export default function RoleSection({ member, locations }: Props) {
  const ownStaffId = useProfile().id;
  const role = useFormField<StaffRole>("role").value;
  const locationIds = useFormField<string[]>("locationIds").value;
  const warnings = getRoleWarnings({ role, locationIds }, member, ownStaffId);
  useAnnouncement(warnings.join(" "));
  return (
    <Section title="Role and locations" icon="id-card-outline">
      <SelectField
        name="role"
        label="Role"
        placeholder="Choose a role"
        hint={STAFF_ROLES[role].description}
        options={ROLE_OPTIONS}
      />
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {role !== "director" && (
        <SelectField
          name="locationIds"
          label="Locations"
          placeholder="Choose locations"
          hint={
            role === "concierge"
              ? "Optional. Hunts are assigned in the hunt editor."
              : undefined
          }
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
