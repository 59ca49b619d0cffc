"""Reduces an error report to the parts that come from the app's code."""

import re

MAX_FRAME_COUNT = 20
DEFAULT_ERROR_TYPE = "Error"

ERROR_TYPE_PATTERN = re.compile(r"[A-Z][A-Za-z]{0,40}(?:Error|Exception)")
# A Hermes or V8 frame in a script, such as "    at save (address at /…/main.jsbundle:1:5120)".
FRAME_PATTERN = re.compile(
    r" {4}at (?=.*\.(?:js|bundle))(?:async |new )?"
    r"(?:(?P<function>[\w$.<>]{1,80}) \()?.*:(?P<position>\d{1,8}:\d{1,8})\)?",
    re.ASCII,
)


def sanitize_error_type(error_type: str) -> str:
    return error_type if ERROR_TYPE_PATTERN.fullmatch(error_type) else DEFAULT_ERROR_TYPE


def sanitize_stack(stack: str) -> str:
    """Keep the function name, line and column of each frame.

    The message can quote user text, and a script's path holds a host or an installation id.
    """
    frames = [
        f"{match['function'] or 'anonymous'}:{match['position']}"
        for line in stack.splitlines()
        if (match := FRAME_PATTERN.fullmatch(line))
    ]
    return "\n".join(frames[:MAX_FRAME_COUNT])
