import { useNavigation } from "@react-navigation/native";
import ListCard from "../../../components/list/ListCard";
import IconText from "../../../components/ui/IconText";
import { useProfile } from "../../../context/ProfileContext";
import type { StaffResponse } from "../../../services/data/generatedApi";
import { STAFF_ROLES } from "../../../services/data/staffRoles";
import { formatScope, getAccessState } from "../staffRules";

type Props = { member: StaffResponse };

export default function StaffCard({ member }: Props) {
  const navigation = useNavigation();
  const isOwnProfile = useProfile().id === member.id;
  return (
    <ListCard
      title={isOwnProfile ? `${member.name} (you)` : member.name}
      badge={getAccessState(member)}
      onPress={() => navigation.navigate("StaffEditor", { staffId: member.id })}
      footer={
        <>
          <IconText
            icon="id-card-outline"
            text={STAFF_ROLES[member.role].label}
          />
          <IconText icon="location-outline" text={formatScope(member)} />
        </>
      }
    >
      <IconText icon="mail-outline" text={member.email} />
    </ListCard>
  );
}
