"""Drawing primitives for the sample photos. Coordinates are pixels of a 1600 by 1200 canvas."""

from io import BytesIO
from itertools import pairwise
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageOps

WIDTH, HEIGHT = 1600, 1200
# Downscaling smooths the edges, which Pillow draws without antialiasing.
OUTPUT_SIZE = (1000, 750)

Point = tuple[float, float]


class Canvas:
    def __init__(self, seed: str) -> None:
        self.image = Image.new("RGB", (WIDTH, HEIGHT))
        self.draw = ImageDraw.Draw(self.image, "RGBA")
        self.random = Random(seed)

    def fill_gradient(self, colors: tuple[str, str, str], top: int, bottom: int) -> None:
        ramp = Image.linear_gradient("L").resize((WIDTH, bottom - top))
        self.image.paste(ImageOps.colorize(ramp, colors[0], colors[2], colors[1]), (0, top))

    def draw_circle(self, center: Point, radius: float, color: str) -> None:
        self.draw.circle(center, radius, fill=color)

    def draw_box(self, left: float, top: float, width: float, height: float, color: str) -> None:
        self.draw.rectangle((left, top, left + width, top + height), fill=color)

    def draw_glow(self, center: Point, radius: float, color: str) -> None:
        scale = 8
        mask = Image.new("L", (WIDTH // scale, HEIGHT // scale))
        ImageDraw.Draw(mask).circle((center[0] / scale, center[1] / scale), radius / scale, 210)
        mask = mask.filter(ImageFilter.GaussianBlur(radius / scale / 2))
        self.image.paste(color, mask=mask.resize((WIDTH, HEIGHT), Image.Resampling.BILINEAR))

    def draw_cloud(self, x: float, y: float, width: float, color: str) -> None:
        height = width / 7
        self.draw.rounded_rectangle((x, y, x + width, y + height), height / 2, fill=color)
        self.draw_circle((x + width * 0.38, y), height * 0.95, color)
        self.draw_circle((x + width * 0.62, y + height * 0.15), height * 0.7, color)

    def draw_ridge(self, y: float, roughness: float, color: str, snow_depth: float = 0) -> None:
        """Fill everything below a jagged line around `y`, with snow on its peaks."""
        line: list[Point] = [
            (x, y + (-1) ** index * self.random.uniform(0.2, 1) * roughness)
            for index, x in enumerate(range(-100, WIDTH + 300, 220))
        ]
        for level in (3, 7, 16):
            line = self._subdivide(line, roughness / level)
        self.draw.polygon([*line, (WIDTH, HEIGHT), (0, HEIGHT)], fill=color)
        if snow_depth:
            snow_line = [
                (x, max(top, top * 0.3 + y * 0.7 + snow_depth * self.random.uniform(0.4, 1)))
                for x, top in line
            ]
            self.draw.polygon([*line, *reversed(snow_line)], fill="#ffffffdd")

    def draw_foliage(self, center: Point, radius: float, colors: tuple[str, ...]) -> None:
        for layer, color in enumerate(colors):
            spread = radius * (0.75 - layer * 0.12)
            for _ in range(16):
                x = center[0] + self.random.uniform(-spread, spread)
                y = center[1] + self.random.uniform(-spread, spread) * 0.7 - layer * radius * 0.1
                self.draw_circle((x, y), radius * (0.4 - layer * 0.1), color)

    def draw_ripples(self, top: int, center_x: float, spread: float, color: str) -> None:
        for y in range(top + 10, HEIGHT, 14):
            depth = (y - top) / (HEIGHT - top)
            x = center_x + self.random.gauss(0, spread * (0.3 + depth))
            half_width = self.random.uniform(20, 70 + 110 * depth)
            self.draw.rounded_rectangle((x - half_width, y, x + half_width, y + 5), 3, fill=color)

    def draw_rain(self) -> None:
        for _ in range(420):
            x, y = self.random.uniform(0, WIDTH), self.random.uniform(-40, HEIGHT)
            self.draw.line((x, y, x - 12, y + 46), fill="#ffffff44", width=3)

    def encode_jpeg(self) -> bytes:
        buffer = BytesIO()
        self.image.resize(OUTPUT_SIZE, Image.Resampling.LANCZOS).save(buffer, "JPEG", quality=92)
        return buffer.getvalue()

    def _subdivide(self, line: list[Point], offset: float) -> list[Point]:
        points = [line[0]]
        for (x0, y0), (x1, y1) in pairwise(line):
            midpoint = ((x0 + x1) / 2, (y0 + y1) / 2 + self.random.uniform(-offset, offset))
            points += [midpoint, (x1, y1)]
        return points
