"""Draws the demo's images. Coordinates are in points, from the bottom left corner."""

from io import BytesIO

import pypdfium2
from reportlab.lib.colors import Color
from reportlab.pdfgen.canvas import Canvas

from dev.demo import style

WIDTH = 800
HEIGHT = 600
PIXELS_PER_POINT = 1.5


def render_illustration(name: str) -> bytes:
    """Return the PNG for `name`, drawn as vectors and then rasterised for anti-aliased edges."""
    draw_illustration = {
        "container_ship": _draw_container_ship,
        "floor_plan": _draw_floor_plan,
        "logo": _draw_logo,
        "route_diagram": _draw_route_diagram,
        "spending_chart": _draw_spending_chart,
    }[name]
    pdf_file = BytesIO()
    canvas = Canvas(pdf_file, pagesize=(WIDTH, HEIGHT))
    draw_illustration(canvas)
    canvas.save()

    png_file = BytesIO()
    with pypdfium2.PdfDocument(pdf_file.getvalue()) as document:
        document[0].render(scale=PIXELS_PER_POINT).to_pil().save(png_file, "PNG")
    return png_file.getvalue()


def _draw_container_ship(canvas: Canvas) -> None:
    canvas.linearGradient(0, 200, 0, HEIGHT, (style.LIGHT_AMBER, style.LIGHT_BLUE))
    _fill_circle(canvas, style.AMBER, 640, 400, 80)

    _fill_rectangle(canvas, style.RED, 140, 370, 26, 50)
    _fill_rectangle(canvas, style.WHITE, 120, 230, 80, 155)
    for window_y in range(275, 370, 28):
        _fill_rectangle(canvas, style.NAVY, 132, window_y, 56, 9)
    for column, stack_height in enumerate((3, 4, 4, 3, 4, 3, 2)):
        for row in range(stack_height):
            color = style.SERIES_COLORS[(column * 2 + row * 3) % len(style.SERIES_COLORS)]
            _fill_rectangle(canvas, color, 216 + column * 64, 243 + row * 31, 61, 28)

    hull = canvas.beginPath()
    hull.moveTo(90, 240)
    for x, y in ((730, 240), (670, 160), (115, 160)):
        hull.lineTo(x, y)
    canvas.setFillColor(style.NAVY)
    canvas.drawPath(hull, stroke=0, fill=1)
    _draw_label(canvas, style.WHITE, 600, 208, 16, "MAAS TRADER")

    _fill_rectangle(canvas, style.BLUE, 0, 0, WIDTH, 175)
    for x, y, length in ((60, 130, 170), (330, 105, 240), (620, 138, 110), (150, 60, 130)):
        _fill_rectangle(canvas, style.LIGHT_BLUE, x, y, length, 4)


def _draw_floor_plan(canvas: Canvas) -> None:
    _draw_label(canvas, style.NAVY, WIDTH / 2, 535, 30, "Leeds office, second floor")
    canvas.setStrokeColor(style.NAVY)
    canvas.setLineWidth(4)
    for name, color, x, y, width, height in (
        ("Open office", style.WHITE, 50, 200, 500, 300),
        ("Kitchen", style.LIGHT_AMBER, 550, 290, 200, 210),
        ("Call booths", style.LIGHT_TEAL, 550, 200, 200, 90),
        ("Aire", style.LIGHT_BLUE, 50, 50, 170, 150),
        ("Calder", style.LIGHT_BLUE, 220, 50, 165, 150),
        ("Wharfe", style.LIGHT_BLUE, 385, 50, 165, 150),
        ("Reception", style.LIGHT_GREY, 550, 50, 200, 150),
    ):
        canvas.setFillColor(color)
        canvas.rect(x, y, width, height, fill=1)
        _draw_label(canvas, style.NAVY, x + width / 2, y + height - 32, 18, name)

    for desk_x in range(85, 500, 90):
        for desk_y in range(240, 420, 56):
            _fill_rectangle(canvas, style.BLUE, desk_x, desk_y, 70, 26)
            _fill_circle(canvas, style.DARK_GREY, desk_x + 35, desk_y - 11, 8)
    for table_x, table_y in ((135, 105), (302, 105), (467, 105), (608, 400), (692, 350)):
        _fill_circle(canvas, style.WHITE, table_x, table_y, 34)


def _draw_logo(canvas: Canvas) -> None:
    _fill_rectangle(canvas, style.NAVY, 0, 0, WIDTH, HEIGHT)
    canvas.setLineWidth(18)
    canvas.setLineCap(1)
    for color, y in ((style.WHITE, 400), (style.BLUE, 345)):
        canvas.setStrokeColor(color)
        canvas.bezier(300, y, 390, y + 90, 410, y - 90, 500, y)
    _draw_label(canvas, style.WHITE, WIDTH / 2, 190, 76, "Harbourline")


def _draw_route_diagram(canvas: Canvas) -> None:
    origin_x, origin_y = 120, 260
    _fill_rectangle(canvas, style.NAVY, 0, 0, WIDTH, HEIGHT)
    _draw_label(canvas, style.WHITE, 175, 535, 30, "North Sea routes")
    canvas.setStrokeColor(style.BLUE)
    canvas.setLineWidth(4)
    for port_name, x, y in (
        ("Bergen", 420, 500),
        ("Gothenburg", 620, 430),
        ("Esbjerg", 520, 320),
        ("Gdansk", 720, 230),
        ("Rotterdam", 400, 140),
        ("Dunkirk", 270, 80),
    ):
        canvas.bezier(origin_x, origin_y, origin_x + 120, origin_y, x - 140, y, x, y)
        _fill_circle(canvas, style.WHITE, x, y, 10)
        _draw_label(canvas, style.WHITE, x, y - 36, 20, port_name)
    _fill_circle(canvas, style.AMBER, origin_x, origin_y, 20)
    _draw_label(canvas, style.AMBER, origin_x, origin_y - 52, 26, "Hull")


def _draw_spending_chart(canvas: Canvas) -> None:
    percentages = {"People": 65, "Premises": 15, "Marketing": 9, "Leeds": 6, "Software": 5}
    _draw_label(canvas, style.NAVY, WIDTH / 2, 525, 34, "Where the budget goes")
    start_angle = 90.0
    for index, (category, percentage) in enumerate(percentages.items()):
        color = style.SERIES_COLORS[index]
        sweep_angle = -3.6 * percentage
        canvas.setFillColor(color)
        canvas.wedge(60, 70, 460, 470, start_angle, sweep_angle, stroke=0, fill=1)
        start_angle += sweep_angle

        legend_y = 390 - index * 60
        _fill_circle(canvas, color, 535, legend_y, 13)
        canvas.setFillColor(style.NAVY)
        canvas.setFont(style.REGULAR_FONT, 26)
        canvas.drawString(562, legend_y - 9, f"{category} {percentage}%")
    _fill_circle(canvas, style.WHITE, 260, 270, 120)
    _draw_label(canvas, style.NAVY, 260, 254, 46, "£638k")


def _fill_rectangle(
    canvas: Canvas, color: Color, x: float, y: float, width: float, height: float
) -> None:
    canvas.setFillColor(color)
    canvas.rect(x, y, width, height, stroke=0, fill=1)


def _fill_circle(canvas: Canvas, color: Color, x: float, y: float, radius: float) -> None:
    canvas.setFillColor(color)
    canvas.circle(x, y, radius, stroke=0, fill=1)


def _draw_label(
    canvas: Canvas, color: Color, center_x: float, y: float, font_size: float, text: str
) -> None:
    canvas.setFillColor(color)
    canvas.setFont(style.BOLD_FONT, font_size)
    canvas.drawCentredString(center_x, y, text)
