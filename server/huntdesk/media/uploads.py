"""Completes a photo or pose challenge with an uploaded image."""

import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import ExitStack
from uuid import UUID, uuid4

from fastapi import Depends, UploadFile
from sqlalchemy.orm import Session

from huntdesk.database import begin_transaction
from huntdesk.errors import InvalidInputError, PayloadTooLargeError
from huntdesk.media import limits
from huntdesk.media.storage import get_photo_path, write_file_atomically
from huntdesk.media.tasks import create_thumbnail
from huntdesk.middleware import KILOBYTE, MEGABYTE
from huntdesk.models.challenges import ChallengeType
from huntdesk.participants.attempts import Attempt, begin_attempt
from huntdesk.participants.completions import create_completion, get_completion
from huntdesk.participants.schemas import CompletionResponse
from huntdesk.worker import enqueue_after_commit

MAX_PHOTO_SIZE = limits.MAX_PHOTO_MEGABYTES * MEGABYTE
# Leaves space for the multipart headers and the challengeId field.
MAX_UPLOAD_BODY_SIZE = MAX_PHOTO_SIZE + 16 * KILOBYTE

CONVERTER_COMMAND = (sys.executable, "-m", "huntdesk.media.converter")
CONVERSION_TIMEOUT_SECONDS = 30


async def acquire_conversion_slot() -> AsyncIterator[None]:
    yield


# A decoded image takes hundreds of megabytes, so each API process converts one at a time.
SERIALIZED_CONVERSION = Depends(acquire_conversion_slot, scope="function", max_concurrency=1)


def convert_photo(upload: UploadFile) -> bytes:
    content = upload.file.read()
    if len(content) > MAX_PHOTO_SIZE:
        raise PayloadTooLargeError(f"A photo can be at most {limits.MAX_PHOTO_MEGABYTES} MB")
    try:
        process = subprocess.run(
            CONVERTER_COMMAND,
            input=content,
            capture_output=True,
            timeout=CONVERSION_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        message = "This photo took too long to process. Try a smaller one."
        raise InvalidInputError({"file": message}) from error
    if process.returncode == limits.TOO_MANY_PIXELS_EXIT_CODE:
        message = f"A photo can have at most {limits.MAX_PHOTO_MEGAPIXELS} megapixels"
        raise InvalidInputError({"file": message})
    # A negative return code is a signal: the image crashed its decoder.
    if process.returncode == limits.UNREADABLE_EXIT_CODE or process.returncode < 0:
        message = "This file is damaged or isn't a JPEG, PNG, WebP or HEIC photo"
        raise InvalidInputError({"file": message})
    process.check_returncode()
    return process.stdout


def begin_photo_attempt(session: Session, participant_id: UUID, challenge_id: UUID) -> Attempt:
    attempt = begin_attempt(session, participant_id, challenge_id)
    takes_photo = attempt.challenge_type in (ChallengeType.PHOTO, ChallengeType.POSE)
    if not takes_photo and attempt.completion_id is None:
        raise InvalidInputError({"challengeId": "This challenge doesn't take a photo"})
    return attempt


def commit_photo_completion(
    participant_id: UUID, challenge_id: UUID, jpeg: bytes
) -> tuple[CompletionResponse, bool]:
    file_name = f"{uuid4().hex}.jpg"
    write_file_atomically(get_photo_path(file_name), jpeg)
    with ExitStack() as cleanup:
        cleanup.callback(get_photo_path(file_name).unlink)
        with begin_transaction() as session:
            attempt = begin_photo_attempt(session, participant_id, challenge_id)
            if attempt.completion_id:
                return get_completion(session, attempt.completion_id), False
            completion = create_completion(session, attempt, file_name)
            enqueue_after_commit(session, create_thumbnail.s(file_name))
            # Keep the file from here on: a commit whose reply is lost may have succeeded.
            cleanup.pop_all()
    return completion, True


def submit_photo(
    participant_id: UUID, challenge_id: UUID, upload: UploadFile
) -> tuple[CompletionResponse, bool]:
    """Return the completion and whether it is new.

    The attempt is checked before and after the conversion, which holds no database connection.
    """
    with begin_transaction() as session:
        attempt = begin_photo_attempt(session, participant_id, challenge_id)
        if attempt.completion_id:
            return get_completion(session, attempt.completion_id), False
    return commit_photo_completion(participant_id, challenge_id, convert_photo(upload))
