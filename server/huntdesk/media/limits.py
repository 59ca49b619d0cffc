"""Limits of an uploaded photo, and the exit codes with which the converter reports them."""

MAX_PHOTO_MEGABYTES = 15
MAX_PHOTO_MEGAPIXELS = 64

UNREADABLE_EXIT_CODE = 3
TOO_MANY_PIXELS_EXIT_CODE = 4
