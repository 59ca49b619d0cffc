import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Card from "../../../components/ui/Card";
import IconText from "../../../components/ui/IconText";
import Notice from "../../../components/ui/Notice";
import StatusBadge from "../../../components/ui/StatusBadge";
import { useProfile } from "../../../context/ProfileContext";
import { useActionRunner } from "../../../hooks/useActionRunner";
import {
  useResendInvitationMutation,
  useUpdateStaffMemberMutation,
  type StaffResponse,
  type StaffStatus,
} from "../../../services/data/generatedApi";
import { useIsOnline } from "../../../store/hooks";
import { layout } from "../../../theme/layout";
import { canResendInvitation, getAccessState } from "../staffRules";

type Props = { member: StaffResponse };

/** Shows whether `member` can sign in. Its actions apply at once, without Save. */
export default function AccessCard({ member }: Props) {
  const staffId = member.id;
  const isOwnProfile = useProfile().id === staffId;
  const [updateStaffMember] = useUpdateStaffMemberMutation();
  const [resendInvitation] = useResendInvitationMutation();
  const { runAction, isRunning } = useActionRunner();
  const isDisabled = !useIsOnline() || isRunning;
  const { description, ...badge } = getAccessState(member);

  function updateStatus(status: StaffStatus): Promise<StaffResponse> {
    const updateStaffRequest = { status };
    return updateStaffMember({ staffId, updateStaffRequest }).unwrap();
  }

  function handleResend(): void {
    runAction(() => resendInvitation({ staffId }).unwrap(), {
      successMessage: "A new invitation is on its way",
    });
  }

  function handleSuspend(): void {
    runAction(() => updateStatus("suspended"), {
      confirmation: {
        title: `Suspend ${member.name}?`,
        message:
          "They're signed out at once, and any invitation or reset link stops working. Their sales and history are kept.",
        confirmLabel: "Suspend",
        isDestructive: true,
      },
      successMessage: "Access suspended",
    });
  }

  function handleReactivate(): void {
    runAction(() => updateStatus("active"), {
      successMessage: "Access restored",
    });
  }

  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={3}
          style={layout.shrink}
        >
          {member.name}
        </AppText>
        <StatusBadge {...badge} />
      </View>
      <View style={layout.tightStack}>
        <IconText icon="mail-outline" text={member.email} />
        <IconText icon="key-outline" text={description} />
      </View>
      {member.mailFailureReason !== null && (
        <Notice tone="danger" message={member.mailFailureReason} />
      )}
      {!isOwnProfile && (
        <ButtonRow>
          {canResendInvitation(member) && (
            <Button
              label="Resend"
              accessibilityLabel="Resend invitation"
              icon="paper-plane-outline"
              variant="tinted"
              isDisabled={isDisabled}
              onPress={handleResend}
            />
          )}
          {member.status === "active" ? (
            <Button
              label="Suspend"
              icon="ban-outline"
              variant="secondaryDanger"
              isDisabled={isDisabled}
              onPress={handleSuspend}
            />
          ) : (
            <Button
              label="Reactivate"
              icon="refresh"
              variant="tinted"
              isDisabled={isDisabled}
              onPress={handleReactivate}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
