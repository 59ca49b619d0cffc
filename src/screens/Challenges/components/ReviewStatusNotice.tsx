import { CHALLENGE_STATUS_BADGES } from "../../../components/ui/challengeBadges";
import Notice from "../../../components/ui/Notice";
import type { ChallengeResponse } from "../../../services/data/generatedApi";

type Props = { challenge: ChallengeResponse };

export default function ReviewStatusNotice({ challenge }: Props) {
  const { label, tone } = CHALLENGE_STATUS_BADGES[challenge.status];
  const explanations = {
    draft: "Save sends it to a Director for review.",
    pending: "players see it once a Director approves it.",
    approved:
      "if you save it again, players won't see it until it is approved again.",
    rejected: challenge.rejectReason,
  };
  return (
    <Notice
      tone={tone}
      message={`${label}: ${explanations[challenge.status]}`}
    />
  );
}
