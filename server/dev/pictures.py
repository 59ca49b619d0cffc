"""Draws the pictures that simulated participants upload."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 1600, 1200
HORIZON_Y = 900

SKY_GRADIENTS = [("#3f8efc", "#d7ecff"), ("#5b4b8a", "#ffb88c"), ("#14213d", "#6c8ebf")]
BUILDING_COLORS = ["#33415c", "#46536b", "#5c677d", "#7d8597"]
SHIRT_COLORS = ["#e63946", "#f4a261", "#2a9d8f", "#ffd166", "#8338ec", "#3a86ff"]
SKIN_COLORS = ["#8d5524", "#c68642", "#e0ac69", "#ffdbac"]


def draw_skyline(canvas: ImageDraw.ImageDraw, random: Random) -> None:
    left = 0
    while left < WIDTH:
        right, top = left + random.randrange(120, 260), random.randrange(260, 700)
        canvas.rectangle((left, top, right, HORIZON_Y), random.choice(BUILDING_COLORS))
        for x in range(left + 22, right - 34, 44):
            for y in range(top + 30, HORIZON_Y - 50, 64):
                canvas.rectangle((x, y, x + 20, y + 32), random.choice(["#ffe8a3", "#222b3d"]))
        left = right + 12
    canvas.rectangle((0, HORIZON_Y, WIDTH, HEIGHT), "#c9c2b4")


def draw_person(canvas: ImageDraw.ImageDraw, random: Random, x: int, is_posing: bool) -> None:
    shirt_color, skin_color = random.choice(SHIRT_COLORS), random.choice(SKIN_COLORS)
    shoulder_y = random.randrange(730, 790)
    hand_y = shoulder_y + (-130 if is_posing else 190)
    for side in (-1, 1):
        canvas.line((x + side * 28, 950, x + side * 40, 1130), "#1d3557", width=46)
        canvas.line((x + side * 48, shoulder_y + 30, x + side * 115, hand_y), shirt_color, width=34)
        canvas.circle((x + side * 115, hand_y), 22, skin_color)
    canvas.rounded_rectangle((x - 60, shoulder_y, x + 60, 980), 36, shirt_color)
    canvas.circle((x, shoulder_y - 54), 52, skin_color)


def draw_team_picture(seed: str, is_posing: bool) -> bytes:
    """Return a JPEG of a few people before a skyline. The same `seed` gives the same picture."""
    random = Random(seed)
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    image = ImageOps.colorize(gradient, *random.choice(SKY_GRADIENTS))
    canvas = ImageDraw.Draw(image)
    canvas.circle((random.randrange(200, WIDTH - 200), 170), 80, "#fff4cc")
    draw_skyline(canvas, random)
    person_count = random.randint(2, 4)
    for index in range(person_count):
        draw_person(canvas, random, WIDTH // 2 + 145 * (2 * index + 1 - person_count), is_posing)
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()
