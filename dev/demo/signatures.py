"""Draws the demo's proof: signatures that look handwritten, and photographed delivery slips."""

import io
import math
from functools import cache
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageFont

Point = tuple[float, float]

INK = (26, 26, 46)
SIGNATURE_SIZE = (640, 280)
POINTS_PER_LETTER = 18
TALL_LETTERS = set("bdfhklt")
DESCENDING_LETTERS = set("gjpqy")


def get_letter_height(letter: str, random: Random) -> float:
    if letter.isupper():
        return random.uniform(95, 130)
    if letter in TALL_LETTERS:
        return random.uniform(60, 85)
    if letter in DESCENDING_LETTERS:
        return -random.uniform(45, 65)
    return random.uniform(14, 34)


def build_word_stroke(word: str, start_x: float, random: Random) -> list[Point]:
    """Returns one pen stroke, with the baseline at y=0. Each letter is a slanted loop, or an arch when it is short."""
    points: list[Point] = []
    x = start_x
    for letter in word:
        height = get_letter_height(letter, random)
        width = random.uniform(42, 56) if letter.isupper() else random.uniform(16, 28)
        loop_width = abs(height) * random.uniform(0.12, 0.3) if abs(height) > 40 else random.uniform(-3, 9)
        for index in range(POINTS_PER_LETTER):
            progress = index / POINTS_PER_LETTER
            rise = height * math.sin(math.pi * progress) ** 2
            points.append((x + width * progress + loop_width * math.sin(2 * math.pi * progress) + 0.35 * rise, -rise))
        x += width
    return [*points, (x + 14, -5)]


def build_signature_strokes(name: str) -> list[list[Point]]:
    random = Random(name)
    strokes: list[list[Point]] = []
    end_x = 0.0
    for word in name.split():
        strokes.append(build_word_stroke(word, end_x, random))
        end_x = strokes[-1][-1][0] + 16
    underline = [(end_x * index / 30, 38 - 16 * math.sin(math.pi * index / 40)) for index in range(3, 31)]
    return [*strokes, underline]


def draw_signature(image: Image.Image, name: str, box: tuple[int, int, int, int]) -> None:
    left, top, right, bottom = box
    strokes = build_signature_strokes(name)
    width = max(x for stroke in strokes for x, _ in stroke)
    scale = min((right - left) / width, (bottom - top) / 220)
    origin_x, origin_y = (left + right - width * scale) / 2, top + (bottom - top) * 0.7
    for stroke in strokes:
        points = [(origin_x + x * scale, origin_y + (y - 0.06 * x) * scale) for x, y in stroke]
        ImageDraw.Draw(image).line(points, fill=INK, width=max(2, round(3.5 * scale)), joint="curve")


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format)
    return output.getvalue()


@cache
def create_signature_png(name: str) -> bytes:
    # Drawn at twice the size, since Pillow does not anti-alias lines.
    width, height = SIGNATURE_SIZE[0] * 2, SIGNATURE_SIZE[1] * 2
    image = Image.new("RGB", (width, height), "white")
    draw_signature(image, name, (80, 40, width - 80, height - 40))
    return encode_image(image.reduce(2), "PNG")


def create_slip_jpeg(company_name: str, lines: list[str], receiver_name: str) -> bytes:
    slip = Image.new("RGB", (560, 620), (250, 248, 240))
    draw = ImageDraw.Draw(slip)
    draw.text((36, 32), company_name, fill=INK, font=ImageFont.load_default(32))
    draw.line((36, 88, 524, 88), fill=INK, width=2)
    for index, line in enumerate(lines):
        draw.text((36, 112 + index * 38), line, fill=(70, 74, 84), font=ImageFont.load_default(21))
    draw_signature(slip, receiver_name, (60, 380, 500, 540))
    draw.line((36, 548, 524, 548), fill=(120, 124, 130))
    draw.text((36, 560), "Received in good condition", fill=(100, 104, 112), font=ImageFont.load_default(18))
    table_color = (122, 96, 70)
    photo = Image.new("RGB", (720, 800), table_color)
    photo.paste(slip, (80, 90))
    return encode_image(photo.rotate(-3, Image.Resampling.BICUBIC, fillcolor=table_color), "JPEG")


def create_damaged_box_jpeg() -> bytes:
    photo = Image.new("RGB", (720, 540), (206, 208, 204))
    draw = ImageDraw.Draw(photo)
    draw.rectangle((0, 330, 720, 540), fill=(150, 150, 146))
    draw.polygon([(150, 210), (430, 240), (430, 470), (150, 425)], fill=(190, 146, 96))
    draw.polygon([(430, 240), (590, 175), (590, 385), (430, 470)], fill=(158, 117, 74))
    draw.polygon([(150, 210), (320, 155), (590, 175), (430, 240)], fill=(212, 170, 120))
    draw.polygon([(360, 232), (445, 200), (490, 216), (462, 290), (425, 335), (392, 280)], fill=(104, 74, 46))
    draw.polygon([(185, 300), (295, 314), (295, 384), (185, 367)], fill=(244, 244, 240))
    return encode_image(photo.filter(ImageFilter.GaussianBlur(1)), "JPEG")
