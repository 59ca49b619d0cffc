import sys

import pytest
from PIL import ExifTags, Image

from huntdesk.media import uploads
from tests.support.factories import create_challenge
from tests.support.images import build_photo, decode_image, encode_image
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("media_directory")

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
SIZE_LIMIT = 15 * 1024 * 1024
UNREADABLE_CONTENTS = {
    "empty": b"",
    "text": b"not an image",
    "svg": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "gif": build_photo("GIF"),
    **{f"truncated {name}": build_photo(name)[:-40] for name in FORMATS},
}


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


@pytest.fixture
def store_photo(operator, participant, photo_challenge):
    def upload_and_download(content):
        completion = participant.upload_photo(photo_challenge, content).json()
        return operator.get(completion["mediaUrl"]).content

    return upload_and_download


@pytest.mark.parametrize("challenge_type", ["photo", "pose"])
def test_upload_awards_xp(participant, stop, challenge_type):
    challenge = create_challenge(stop, type=challenge_type, answer=None, xp=80)

    response = participant.upload_photo(challenge, build_photo())

    assert (response.status_code, participant.get_progress()["xpTotal"]) == (201, 80)


@pytest.mark.parametrize("image_format", FORMATS)
def test_rotated_photo_is_stored_as_upright_jpeg(store_photo, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = decode_image(store_photo(build_photo(image_format, exif=exif.tobytes())))

    top_value, bottom_value = (image.convert("L").getpixel((32, y)) for y in (10, 118))
    assert (image.format, image.size) == ("JPEG", (64, 128))
    assert (top_value, bottom_value) == pytest.approx((0, 255), abs=5)


def test_stored_photo_has_no_exif_xmp_or_comment(store_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    content = store_photo(build_photo(exif=exif, xmp=b"private", comment="private"))

    assert b"private" not in content
    assert not decode_image(content).getexif()


def test_large_photo_is_scaled_to_2048_pixels(store_photo):
    assert decode_image(store_photo(build_photo(size=(4096, 3072)))).size == (2048, 1536)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_value"),
    [("RGBA", (0, 0, 0, 0), "PNG", 255), ("I;16", 32768, "PNG", 128), ("CMYK", 0, "JPEG", 255)],
)
def test_color_mode_keeps_its_brightness(store_photo, mode, color, image_format, expected_value):
    content = store_photo(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert decode_image(content).getpixel((4, 4)) == (expected_value,) * 3


@pytest.mark.parametrize("name", UNREADABLE_CONTENTS)
def test_unreadable_upload_returns_422_and_leaves_no_file(
    participant, photo_challenge, media_directory, name
):
    response = participant.upload_photo(photo_challenge, UNREADABLE_CONTENTS[name])

    assert response.status_code == 422
    assert "JPEG, PNG, WebP or HEIC" in response.json()["fields"]["file"]
    assert list_files(media_directory) == []


def test_photo_at_size_limit_is_accepted(participant, photo_challenge):
    content = build_photo().ljust(SIZE_LIMIT, b"\0")

    assert participant.upload_photo(photo_challenge, content).status_code == 201


@pytest.mark.parametrize("size", [SIZE_LIMIT + 1, 2 * SIZE_LIMIT])
def test_photo_over_size_limit_returns_413_and_leaves_no_file(
    participant, photo_challenge, media_directory, size
):
    response = participant.upload_photo(photo_challenge, build_photo().ljust(size, b"\0"))

    assert get_error(response) == (413, "payload_too_large")
    assert "15 MB" in response.json()["message"]
    assert list_files(media_directory) == []


def test_photo_at_pixel_limit_is_accepted(participant, photo_challenge):
    content = encode_image(Image.new("1", (8000, 8000)), "PNG")

    assert participant.upload_photo(photo_challenge, content).status_code == 201


@pytest.mark.parametrize("size", [(8001, 8000), (12000, 12000)])
def test_photo_over_pixel_limit_returns_422(participant, photo_challenge, size):
    response = participant.upload_photo(photo_challenge, encode_image(Image.new("1", size), "PNG"))

    assert response.json()["fields"] == {"file": "A photo can have at most 64 megapixels"}


def test_converter_crash_returns_422(monkeypatch, participant, photo_challenge):
    script = "import signal; signal.raise_signal(signal.SIGKILL)"
    monkeypatch.setattr(uploads, "CONVERTER_COMMAND", (sys.executable, "-c", script))

    assert participant.upload_photo(photo_challenge, build_photo()).status_code == 422


def test_converter_timeout_returns_422(monkeypatch, participant, photo_challenge):
    monkeypatch.setattr(uploads, "CONVERSION_TIMEOUT_SECONDS", 0)

    response = participant.upload_photo(photo_challenge, build_photo())

    assert "took too long" in response.json()["fields"]["file"]


def test_upload_for_question_returns_422(participant, question):
    response = participant.upload_photo(question, build_photo())

    assert list(response.json()["fields"]) == ["challengeId"]


def test_repeated_upload_returns_existing_completion(participant, photo_challenge, media_directory):
    completion = participant.upload_photo(photo_challenge, build_photo()).json()

    response = participant.upload_photo(photo_challenge, build_photo())

    assert (response.status_code, response.json()) == (200, completion)
    assert len(list_files(media_directory)) == 1


def test_pause_during_conversion_leaves_no_file(
    monkeypatch, operator, hunt, participant, photo_challenge, media_directory
):
    def pause_and_convert(_upload):
        operator.post(f"/hunts/{hunt.id}/pause")
        return build_photo()

    monkeypatch.setattr(uploads, "convert_photo", pause_and_convert)

    response = participant.upload_photo(photo_challenge, build_photo())

    assert get_error(response) == (409, "hunt_not_live")
    assert list_files(media_directory) == []


def test_stored_path_ignores_uploaded_file_name(participant, photo_challenge, media_directory):
    participant.upload_photo(photo_challenge, build_photo(), file_name="../holiday.html")

    [path] = list_files(media_directory)
    assert (path.parent.name, path.suffix) == ("photos", ".jpg")
