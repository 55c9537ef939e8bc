"""Typesets the demo's PDF files."""

from io import BytesIO
from xml.sax.saxutils import escape

from reportlab.graphics.charts.barcharts import VerticalBarChart
from reportlab.graphics.shapes import Drawing
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph, SimpleDocTemplate, Table

from dev.demo import style
from dev.demo.schemas import Report

PAGE_MARGIN = 48
CONTENT_WIDTH = 486
CHART_HEIGHT = 210
AXIS_LABEL_HEIGHT = 24

TITLE_STYLE = ParagraphStyle(
    "title", fontName=style.BOLD_FONT, fontSize=30, leading=46, textColor=style.NAVY
)
HEADING_STYLE = ParagraphStyle("heading", TITLE_STYLE, fontSize=16, leading=24, spaceBefore=22)
BODY_STYLE = ParagraphStyle(
    "body", fontName=style.REGULAR_FONT, fontSize=14, leading=21, textColor=style.DARK_GREY
)


def render_report(title: str, report: Report) -> bytes:
    """Return a PDF. Equal arguments give equal bytes, so a reload starts no extraction job."""
    flowables: list[Flowable] = [
        Paragraph(escape(title), TITLE_STYLE),
        Paragraph(escape(report.summary), BODY_STYLE),
    ]
    if report.chart:
        flowables.append(_build_chart(report.chart))
    flowables.append(_build_table(report.table))
    for heading, text in report.sections.items():
        flowables.append(Paragraph(escape(heading), HEADING_STYLE))
        flowables.append(Paragraph(escape(text), BODY_STYLE))

    output = BytesIO()
    SimpleDocTemplate(
        output,
        pagesize=A4,
        leftMargin=PAGE_MARGIN,
        rightMargin=PAGE_MARGIN,
        topMargin=PAGE_MARGIN,
        title=title,
        invariant=1,
    ).build(flowables)
    return output.getvalue()


def _build_chart(values_by_label: dict[str, float]) -> Drawing:
    chart = VerticalBarChart()
    chart.x = 0
    chart.y = AXIS_LABEL_HEIGHT
    chart.width = CONTENT_WIDTH
    chart.height = CHART_HEIGHT - 3 * AXIS_LABEL_HEIGHT
    chart.data = [list(values_by_label.values())]
    chart.groupSpacing = 3
    chart.bars.strokeColor = None
    chart.bars[0].fillColor = style.BLUE
    chart.barLabelFormat = "{:,g}".format
    chart.barLabels.nudge = 10
    chart.valueAxis.visible = False
    chart.valueAxis.valueMin = 0
    chart.categoryAxis.categoryNames = list(values_by_label)
    chart.categoryAxis.visibleTicks = False
    chart.categoryAxis.strokeColor = style.LIGHT_GREY
    for labels in (chart.barLabels, chart.categoryAxis.labels):
        labels.fontName = style.REGULAR_FONT
        labels.fontSize = 12
        labels.fillColor = style.DARK_GREY
    return Drawing(CONTENT_WIDTH, CHART_HEIGHT, chart)


def _build_table(values_by_label: dict[str, str]) -> Table:
    return Table(
        list(values_by_label.items()),
        colWidths=CONTENT_WIDTH / 2,
        rowHeights=36,
        spaceBefore=14,
        style=[
            ("FONT", (0, 0), (0, -1), style.REGULAR_FONT, 14),
            ("FONT", (1, 0), (1, -1), style.BOLD_FONT, 14),
            ("ALIGN", (1, 0), (1, -1), "RIGHT"),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("TEXTCOLOR", (0, 0), (-1, -1), style.NAVY),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("LINEBELOW", (0, 0), (-1, -1), 1, style.LIGHT_GREY),
        ],
    )
