"""Builds participants and their completions."""

from datetime import datetime

from dev.seed.context import SeedContext, SeededHunt
from dev.seed.photos import PHOTO_FILE_NAMES
from huntdesk.models.challenges import Challenge
from huntdesk.models.hunts import Hunt
from huntdesk.models.participants import Completion, Participant
from huntdesk.models.sales import UnlockCode, UnlockCodeStatus

REDEMPTION_PROBABILITY = 0.95
# By stop index. The third stop loses the most players, which shows in the stop funnel.
DROPOUT_PROBABILITIES = {0: 0.02, 2: 0.15}
DEFAULT_DROPOUT_PROBABILITY = 0.05


def get_play_end_time(context: SeedContext, hunt: Hunt) -> datetime:
    return min(hunt.ends_at, hunt.interrupted_at or context.current_time)


def add_completion(
    context: SeedContext, participant: Participant, challenge: Challenge, completed_at: datetime
) -> None:
    file_names = PHOTO_FILE_NAMES.get(challenge.type)
    context.add_record(
        Completion(
            id=context.generate_id(),
            participant_id=participant.id,
            challenge_id=challenge.id,
            hunt_id=participant.hunt_id,
            stop_id=challenge.stop_id,
            xp_awarded=challenge.xp,
            media_file_name=context.random.choice(file_names) if file_names else None,
            completed_at=completed_at,
        )
    )
    participant.xp_total += challenge.xp
    participant.xp_reached_at = participant.last_active_at = participant.updated_at = completed_at


def add_completions(context: SeedContext, seeded: SeededHunt, participant: Participant) -> None:
    """Play the stops in order, until a dropout, the start of a pause or the current time."""
    completed_at = participant.joined_at
    for index, challenges in enumerate(seeded.challenges_by_stop):
        if context.sample_boolean(DROPOUT_PROBABILITIES.get(index, DEFAULT_DROPOUT_PROBABILITY)):
            return
        for challenge in challenges:
            completed_at += context.sample_duration(2, 6)
            if completed_at > get_play_end_time(context, seeded.hunt):
                return
            add_completion(context, participant, challenge, completed_at)
        participant.completed_stop_count += 1
        completed_at += context.sample_duration(8, 20)
    participant.finished_at = participant.last_active_at


def add_participant(
    context: SeedContext, code: UnlockCode, display_name: str, joined_at: datetime
) -> Participant:
    code.status = UnlockCodeStatus.REDEEMED
    code.redeemed_at = joined_at
    return context.add_record(
        Participant(
            id=context.generate_id(),
            hunt_id=code.hunt_id,
            display_name=display_name,
            unlock_code_id=code.id,
            client_ref=context.generate_id(),
            xp_total=0,
            xp_reached_at=joined_at,
            completed_stop_count=0,
            joined_at=joined_at,
            last_active_at=joined_at,
            updated_at=joined_at,
        )
    )


def add_group_play(
    context: SeedContext, seeded: SeededHunt, codes: list[UnlockCode], sold_at: datetime
) -> None:
    """Redeem and play most of the `codes` of one sale."""
    display_names = context.random.sample(context.company.player_names, len(codes))
    for code, display_name in zip(codes, display_names, strict=True):
        if context.sample_boolean(REDEMPTION_PROBABILITY):
            joined_at = sold_at + context.sample_duration(1, 8)
            add_completions(
                context, seeded, add_participant(context, code, display_name, joined_at)
            )
