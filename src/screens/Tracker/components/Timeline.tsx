import { useState } from "react";
import ReasonSheet from "../../../components/form/ReasonSheet";
import AppText from "../../../components/ui/AppText";
import Section from "../../../components/ui/Section";
import { useProfile } from "../../../context/ProfileContext";
import {
  useRevokeCompletionMutation,
  type CompletionDetailResponse,
  type HuntResponse,
} from "../../../services/data/generatedApi";
import { canModerateHunt } from "../trackerRules";
import PhotoViewer from "./PhotoViewer";
import TimelineEntry from "./TimelineEntry";

type Props = { hunt: HuntResponse; completions: CompletionDetailResponse[] };

type OpenModal = {
  type: "photo" | "revoke";
  completion: CompletionDetailResponse;
};

export default function Timeline({ hunt, completions }: Props) {
  const canModerate = canModerateHunt(hunt, useProfile().role);
  const [revokeCompletion] = useRevokeCompletionMutation();
  const [modal, setModal] = useState<OpenModal | null>(null);

  return (
    <Section title="Timeline" icon="time-outline">
      {completions.length === 0 && (
        <AppText color="secondary">No challenge completed yet.</AppText>
      )}
      {completions.map((completion) => (
        <TimelineEntry
          key={completion.id}
          completion={completion}
          timezone={hunt.timezone}
          canRevoke={canModerate && completion.revokedAt === null}
          onOpenPhoto={() => setModal({ type: "photo", completion })}
          onRevoke={() => setModal({ type: "revoke", completion })}
        />
      ))}
      {modal?.type === "photo" && (
        <PhotoViewer
          completion={modal.completion}
          timezone={hunt.timezone}
          onClose={() => setModal(null)}
        />
      )}
      {modal?.type === "revoke" && (
        <ReasonSheet
          title={`Revoke “${modal.completion.challengeTitle}”`}
          explanation={`This takes ${modal.completion.xpAwarded} XP from ${modal.completion.participantName} and can't be undone. They can try the challenge again.`}
          submitLabel="Revoke completion"
          successMessage="Completion revoked"
          onSubmit={(revokeCompletionRequest) =>
            revokeCompletion({
              completionId: modal.completion.id,
              revokeCompletionRequest,
            }).unwrap()
          }
          onClose={() => setModal(null)}
        />
      )}
    </Section>
  );
}
