import EmailField from "../../../components/form/EmailField";
import FormScreen from "../../../components/form/FormScreen";
import TextField from "../../../components/form/TextField";
import { validateRequired } from "../../../components/form/validators";
import ScrollContent from "../../../components/ui/ScrollContent";
import Section from "../../../components/ui/Section";
import {
  useInviteStaffMemberMutation,
  useUpdateStaffMemberMutation,
  type LocationResponse,
  type StaffResponse,
} from "../../../services/data/generatedApi";
import { getChangedValues } from "../../../utils/changedValues";
import { getStaffValues, type StaffValues } from "../staffRules";
import AccessCard from "./AccessCard";
import RoleSection from "./RoleSection";

type Props = {
  title: string;
  member: StaffResponse | undefined;
  locations: LocationResponse[];
};

export default function StaffForm({ title, member, locations }: Props) {
  const [inviteStaffMember] = useInviteStaffMemberMutation();
  const [updateStaffMember] = useUpdateStaffMemberMutation();

  function saveMember(values: StaffValues): Promise<StaffResponse> {
    return member
      ? updateStaffMember({
          staffId: member.id,
          updateStaffRequest: getChangedValues(values, member),
        }).unwrap()
      : inviteStaffMember({ inviteStaffRequest: values }).unwrap();
  }

  return (
    <FormScreen
      title={title}
      initialValues={getStaffValues(member)}
      validate={({ name, email }) => ({
        name: validateRequired(name),
        email: validateRequired(email),
      })}
      submitLabel={member ? "Save" : "Send invitation"}
      successMessage={member ? "Changes saved" : "Invitation on its way"}
      onSubmit={saveMember}
    >
      <ScrollContent>
        {member && <AccessCard member={member} />}
        <Section title="Person" icon="person-outline">
          <TextField
            name="name"
            label="Name"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
          {!member && <EmailField autoComplete="off" />}
        </Section>
        <RoleSection member={member} locations={locations} />
      </ScrollContent>
    </FormScreen>
  );
}
