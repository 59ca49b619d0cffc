import { useState } from "react";
import ReasonSheet from "../../components/form/ReasonSheet";
import ListRow from "../../components/list/ListRow";
import QueryList from "../../components/list/QueryList";
import Button from "../../components/ui/Button";
import ButtonRow from "../../components/ui/ButtonRow";
import EmptyView from "../../components/ui/EmptyView";
import Screen from "../../components/ui/Screen";
import Sheet from "../../components/ui/Sheet";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { useChallengePages } from "../../hooks/useChallengePages";
import {
  useGetReviewQueueQuery,
  useReviewChallengeMutation,
  type ChallengeResponse,
} from "../../services/data/generatedApi";
import { formatCount } from "../../utils/numbers";
import ReviewCard from "./components/ReviewCard";
import { useChallengeApproval } from "./useChallengeApproval";

export default function ChallengeReviewScreen() {
  const queue = useChallengePages({ status: "pending" });
  useAutoRefetch(queue.refetch);
  // Keeps the tab's badge equal to the list.
  useAutoRefetch(useGetReviewQueueQuery().refetch);
  const challenges = queue.currentData?.items ?? [];
  const [reviewChallenge] = useReviewChallengeMutation();
  const { isApproving, failures, approveChallenges, clearFailures } =
    useChallengeApproval(queue.refetch);
  const [selection, setSelection] = useState<ChallengeResponse[]>([]);
  const [challengeToReject, setChallengeToReject] =
    useState<ChallengeResponse | null>(null);

  function toggleSelection(challenge: ChallengeResponse): void {
    const others = selection.filter(({ id }) => id !== challenge.id);
    setSelection(
      others.length < selection.length ? others : [...selection, challenge],
    );
  }

  async function approveSelection(): Promise<void> {
    await approveChallenges(selection);
    setSelection([]);
  }

  return (
    <Screen
      title="Challenge Review"
      subtitle={
        selection.length > 0 ? `${selection.length} selected` : "Oldest first"
      }
      actions={
        challenges.length > 1
          ? [
              {
                label: "Select all",
                icon: "checkbox-outline",
                onPress: () => setSelection(challenges),
              },
            ]
          : []
      }
      footer={
        selection.length > 0 && (
          <ButtonRow>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={() => setSelection([])}
            />
            <Button
              label={`Approve ${selection.length}`}
              icon="checkmark-done"
              variant="success"
              isBusy={isApproving}
              onPress={approveSelection}
            />
          </ButtonRow>
        )
      }
    >
      <QueryList
        query={queue}
        emptyView={
          <EmptyView
            icon="checkmark-done"
            title="Nothing to review"
            message="Challenges appear here when an Operator saves them."
          />
        }
        renderItem={(challenge) => (
          <ReviewCard
            challenge={challenge}
            isSelecting={selection.length > 0}
            isSelected={selection.some(({ id }) => id === challenge.id)}
            isDisabled={isApproving}
            onToggleSelection={() => toggleSelection(challenge)}
            onApprove={() => approveChallenges([challenge])}
            onReject={() => setChallengeToReject(challenge)}
          />
        )}
      />
      {challengeToReject && (
        <ReasonSheet
          title={`Reject “${challengeToReject.title}”`}
          explanation={`${challengeToReject.authorName} sees your reason, and can change the challenge and send it again.`}
          submitLabel="Reject challenge"
          successMessage="Challenge rejected"
          onSubmit={({ reason }) =>
            reviewChallenge({
              challengeId: challengeToReject.id,
              reviewChallengeRequest: {
                decision: "rejected",
                reason,
                version: challengeToReject.version,
              },
            }).unwrap()
          }
          onClose={() => setChallengeToReject(null)}
        />
      )}
      {failures.length > 0 && (
        <Sheet
          title={`${formatCount(failures.length, "challenge")} not approved`}
          onClose={clearFailures}
          footer={<Button label="Back to the queue" onPress={clearFailures} />}
        >
          {failures.map(({ challenge, message }) => (
            <ListRow
              key={challenge.id}
              title={challenge.title}
              description={message}
            />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
