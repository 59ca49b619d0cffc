import FieldFrame from "../../../components/form/FieldFrame";
import TextField from "../../../components/form/TextField";
import { useFormField } from "../../../components/form/useFormField";
import { CHALLENGE_TYPES } from "../../../components/ui/challengeBadges";
import Section from "../../../components/ui/Section";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import type { ChallengeType } from "../../../services/data/generatedApi";
import { buildOptions } from "../../../utils/options";

const TYPE_OPTIONS = buildOptions(CHALLENGE_TYPES);

const TYPE_HINTS: Record<ChallengeType, string> = {
  photo: "Players send a photo of something they find.",
  pose: "Players send a photo of themselves in a pose.",
  question: "Players type the answer.",
  checkin: "Players check in inside the stop's circle.",
};

export default function ChallengeFields() {
  const type = useFormField<ChallengeType>("type");
  return (
    <Section title="Challenge" icon={CHALLENGE_TYPES[type.value].icon}>
      <TextField name="title" label="Title" />
      <FieldFrame label="Type" hint={TYPE_HINTS[type.value]} error={type.error}>
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={type.value}
          onChange={type.setValue}
          isDisabled={type.isReadOnly}
        />
      </FieldFrame>
      <TextField
        name="instructions"
        label="Instructions"
        placeholder="What players should do"
        multiline
      />
      {type.value === "question" && (
        <TextField
          name="answer"
          label="Answer"
          hint="Capitals, accents and extra spaces don't matter."
          autoCorrect={false}
        />
      )}
      <TextField
        name="xp"
        label="XP"
        hint="From 1 to 1000."
        inputMode="numeric"
      />
    </Section>
  );
}
