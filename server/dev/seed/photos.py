"""The photos of seeded completions. They share a few files, which keeps seeding fast."""

from dev.pictures import draw_team_picture
from huntdesk.media.storage import get_photo_path, write_file_atomically
from huntdesk.media.tasks import create_thumbnail
from huntdesk.models.challenges import ChallengeType

PHOTO_COUNT_PER_TYPE = 10

PHOTO_FILE_NAMES = {
    challenge_type: [f"seed-{challenge_type}-{index}.jpg" for index in range(PHOTO_COUNT_PER_TYPE)]
    for challenge_type in (ChallengeType.PHOTO, ChallengeType.POSE)
}


def write_photo_files() -> None:
    for challenge_type, file_names in PHOTO_FILE_NAMES.items():
        for file_name in file_names:
            picture = draw_team_picture(file_name, is_posing=challenge_type == ChallengeType.POSE)
            write_file_atomically(get_photo_path(file_name), picture)
            create_thumbnail(file_name)
