"""The illustrations that stand in for photos."""

from collections.abc import Callable

from dev.sample_community.canvas import HEIGHT, WIDTH, Canvas

Scene = Callable[[Canvas], None]

HOUSE_COLORS = ("#e8590c", "#fab005", "#1c7ed6", "#e64980", "#12b886", "#f8f0e3", "#7950f2")
LEAF_COLORS = ("#1f5136", "#2d6f48", "#48925c")
FRUIT_COLORS = ("#f76707", "#e03131", "#fcc419", "#2f5d2a", "#82c91e", "#862e9c")


def render_scene(scene: Scene) -> bytes:
    canvas = Canvas(seed=scene.__name__)
    scene(canvas)
    return canvas.encode_jpeg()


def draw_snowy_andes(canvas: Canvas) -> None:
    canvas.fill_gradient(("#2f7fd1", "#8cc4f0", "#e9f4fb"), 0, 800)
    canvas.draw_cloud(150, 170, 330, "#f4f9fe")
    canvas.draw_cloud(1120, 120, 260, "#e6f1fb")
    canvas.draw_ridge(470, 170, "#7b93bd", snow_depth=130)
    canvas.draw_ridge(700, 70, "#5a74a0")
    _draw_skyline(canvas, ("#c9d6e8", "#a8bad3", "#e6ebf3"), "#3d5a8a77")
    for x in range(0, WIDTH + 1, 170):
        canvas.draw_foliage((x, 1170), 130, LEAF_COLORS)


def draw_city_dusk(canvas: Canvas) -> None:
    canvas.fill_gradient(("#30336b", "#c2629b", "#ffc48c"), 0, 700)
    canvas.draw_glow((330, 200), 90, "#f5c9e2")
    canvas.draw_circle((330, 200), 46, "#fff4e6")
    canvas.draw_ridge(590, 120, "#a2649a", snow_depth=40)
    canvas.draw_ridge(760, 60, "#5f437e")
    _draw_skyline(canvas, ("#272a54", "#1d2044", "#333665"), "#ffd98acc")


def draw_fallen_tree(canvas: Canvas) -> None:
    _draw_street(canvas)
    canvas.draw.ellipse((260, 985, 1400, 1090), fill="#00000033")
    canvas.draw.polygon([(250, 800), (215, 900), (1040, 985), (1050, 940)], fill="#6b4a32")
    canvas.draw.line((640, 885, 900, 760), fill="#6b4a32", width=28)
    canvas.draw_foliage((225, 860), 95, ("#3f2c1e", "#573c28"))
    canvas.draw_foliage((1040, 850), 270, LEAF_COLORS)
    canvas.draw_rain()


def draw_closed_lane(canvas: Canvas) -> None:
    _draw_street(canvas)
    for x in (560, 1020):
        canvas.draw_box(x, 800, 22, 230, "#e9ecef")
    for top in (810, 900):
        canvas.draw_box(520, top, 560, 56, "#f8f9fa")
        for x in range(520, 1040, 112):
            stripe = [(x + 30, top), (x + 86, top), (x + 56, top + 56), (x, top + 56)]
            canvas.draw.polygon(stripe, fill="#f76707")
    for x, y in ((330, 1090), (800, 1140), (1270, 1090)):
        canvas.draw.polygon(
            [(x - 14, y - 170), (x + 14, y - 170), (x + 56, y), (x - 56, y)], "#f60"
        )
        band = [(x - 28, y - 112), (x + 28, y - 112), (x + 38, y - 72), (x - 38, y - 72)]
        canvas.draw.polygon(band, fill="#f8f9fa")
        canvas.draw_box(x - 76, y, 152, 16, "#d9480f")
    canvas.draw_rain()


def draw_hillside_houses(canvas: Canvas) -> None:
    canvas.fill_gradient(("#4dabf7", "#a5d8ff", "#fff4e6"), 0, 520)
    canvas.draw_cloud(1050, 170, 340, "#ffffff")
    canvas.fill_gradient(("#4a9bd4", "#1c7ed6", "#1864ab"), 520, HEIGHT)
    canvas.draw_ripples(520, 1400, 160, "#ffffff55")
    canvas.draw.polygon([(0, 280), (420, 330), (1500, HEIGHT), (0, HEIGHT)], fill="#5c8a54")
    for row, top in enumerate(range(250, HEIGHT, 125)):
        for left in range(-60, 330 + row * 150, 175):
            x, y = left + canvas.random.uniform(-25, 25), top + canvas.random.uniform(-25, 25)
            _draw_house(canvas, x, y, 150, 150)


def draw_ocean_sunset(canvas: Canvas) -> None:
    canvas.fill_gradient(("#4c3f91", "#f0718a", "#ffd08a"), 0, 720)
    canvas.draw_glow((800, 640), 300, "#ffe8a3")
    canvas.draw_circle((800, 650), 115, "#fff6d6")
    canvas.draw_cloud(170, 330, 380, "#f9a3a8")
    canvas.draw_cloud(1090, 230, 300, "#d67fa5")
    canvas.fill_gradient(("#e58a8a", "#5b4b94", "#232a5c"), 720, HEIGHT)
    for _ in range(2):
        canvas.draw_ripples(720, 800, 90, "#ffe3a3aa")
    canvas.draw_ridge(1150, 60, "#161a3a")


def draw_market_stall(canvas: Canvas) -> None:
    canvas.fill_gradient(("#3b2a1e", "#6b4a32", "#8a6240"), 0, HEIGHT)
    for row, top in enumerate((380, 790)):
        for column, left in enumerate((50, 560, 1070)):
            canvas.draw_box(left, top + 60, 480, 220, "#2b1d14")
            for y in range(top + 50, top + 260, 62):
                for x in range(left + 50, left + 450, 76):
                    center = (x + canvas.random.uniform(-9, 9), y + canvas.random.uniform(-12, 12))
                    canvas.draw_circle((center[0] + 3, center[1] + 3), 47, "#00000055")
                    canvas.draw_circle(center, 44, FRUIT_COLORS[row * 3 + column])
                    canvas.draw_circle((center[0] - 14, center[1] - 16), 12, "#ffffff55")
            for y in (top + 240, top + 300):
                canvas.draw_box(left - 8, y, 496, 54, "#d9a96c")
    for index, x in enumerate(range(0, WIDTH, 160)):
        color = "#fff9f0" if index % 2 else "#2b8a3e"
        canvas.draw_box(x, 0, 160, 210, color)
        canvas.draw_circle((x + 80, 210), 80, color)


def draw_volcano(canvas: Canvas) -> None:
    canvas.fill_gradient(("#3b82c4", "#9fd0f0", "#fdeedc"), 0, 840)
    canvas.draw_cloud(830, 190, 260, "#f8f9fa")
    outline = [(0, 840), (430, 600), (755, 280), (845, 280), (1170, 600), (WIDTH, 840)]
    canvas.draw.polygon(outline, fill="#5c6f96")
    snow_line = [(x, canvas.random.uniform(500, 620)) for x in range(1040, 540, -40)]
    canvas.draw.polygon([(535, 496), *outline[2:4], (1065, 496), *snow_line], fill="#f8fbff")
    canvas.draw.polygon([(815, 280), *outline[3:], (930, 840)], fill="#1b2f5c2e")
    canvas.draw_ridge(800, 40, "#2f6350")
    canvas.fill_gradient(("#8fc3e3", "#3d8bc4", "#1c5a94"), 880, HEIGHT)
    canvas.draw_ripples(880, 800, 200, "#ffffff66")


def _draw_skyline(canvas: Canvas, wall_colors: tuple[str, ...], window_color: str) -> None:
    canvas.draw.polygon([(870, HEIGHT), (895, 520), (975, 490), (1000, HEIGHT)], wall_colors[1])
    for min_top, max_top in ((780, 900), (920, 1040)):
        for left in range(-30, WIDTH, 125):
            top = canvas.random.randrange(min_top, max_top)
            canvas.draw_box(left, top, 116, HEIGHT, canvas.random.choice(wall_colors))
            for y in range(top + 20, HEIGHT, 36):
                for x in canvas.random.sample(range(left + 14, left + 100, 25), 3):
                    canvas.draw_box(x, y, 13, 17, window_color)


def _draw_street(canvas: Canvas) -> None:
    canvas.fill_gradient(("#667a94", "#a9b8c9", "#d5dde6"), 0, 780)
    canvas.draw_ridge(330, 70, "#8b9cb3")
    for x in range(100, WIDTH, 330):
        canvas.draw_foliage((x + 150, 470), 150, ("#4d7565", "#5f8974"))
    for x in range(-70, WIDTH, 330):
        _draw_house(canvas, x, canvas.random.uniform(480, 540), 290, 300)
    canvas.draw_box(0, 0, WIDTH, 780, "#8b9cb355")
    canvas.draw_box(0, 760, WIDTH, 70, "#b4bcc6")
    canvas.fill_gradient(("#5b6675", "#47515f", "#343c48"), 830, HEIGHT)
    canvas.draw_ripples(830, 800, 450, "#ffffff1f")
    for x in range(30, WIDTH, 280):
        canvas.draw_box(x, 1050, 160, 14, "#e9ecefcc")


def _draw_house(canvas: Canvas, x: float, y: float, width: float, height: float) -> None:
    canvas.draw_box(x, y, width, height, canvas.random.choice(HOUSE_COLORS))
    canvas.draw_box(x + width * 0.86, y, width * 0.14, height, "#00000022")
    roof = [(x - 12, y), (x + width / 2, y - width * 0.26), (x + width + 12, y)]
    canvas.draw.polygon(roof, fill=canvas.random.choice(("#7a3b2e", "#495057", "#a4492f")))
    for offset in (0.14, 0.52):
        left, top = x + width * offset, y + height * 0.18
        window = (left, top, left + width * 0.22, top + height * 0.32)
        canvas.draw.rectangle(window, fill="#27415f", outline="#ffffff", width=5)
