import pptx
import pytest
from pptx.chart.data import CategoryChartData
from pptx.enum.chart import XL_CHART_TYPE

from ninefold.media.extraction.pptx import extract_file

BOUNDS = (0, 0, 100, 100)


@pytest.fixture
def presentation():
    return pptx.Presentation()


@pytest.fixture
def slide(presentation):
    return presentation.slides.add_slide(presentation.slide_layouts[0])


@pytest.fixture
def extract_text(presentation, tmp_path):
    def extract_saved_presentation():
        presentation.save(tmp_path / "file")
        return extract_file(tmp_path / "file").text

    return extract_saved_presentation


def test_slides_are_read_in_presentation_order(presentation, extract_text):
    titles = [f"Title{index}" for index in range(12)]
    for title in titles:
        presentation.slides.add_slide(presentation.slide_layouts[0]).shapes.title.text = title

    assert extract_text().split() == titles


def test_speaker_notes_are_extracted(slide, extract_text):
    slide.notes_slide.notes_text_frame.text = "Pause for questions"

    assert extract_text() == "Pause for questions"


def test_grouped_text_box_is_extracted(slide, extract_text):
    slide.shapes.add_group_shape().shapes.add_textbox(*BOUNDS).text = "Grouped"

    assert extract_text() == "Grouped"


def test_table_cells_are_extracted(slide, extract_text):
    table = slide.shapes.add_table(1, 2, *BOUNDS).table
    table.cell(0, 0).text = "North"
    table.cell(0, 1).text = "South"

    assert extract_text() == "North\tSouth"


def test_chart_labels_are_extracted(slide, extract_text):
    chart_data = CategoryChartData()
    chart_data.categories = ["North"]
    chart_data.add_series("Revenue", [12])
    slide.shapes.add_chart(XL_CHART_TYPE.PIE, *BOUNDS, chart_data)

    assert extract_text().split() == ["Revenue", "North"]


def test_text_box_on_the_master_is_extracted(presentation, slide, extract_text):
    text_box = slide.shapes.add_textbox(*BOUNDS)
    text_box.text = "Confidential"
    presentation.slide_master.shapes.element.append(text_box.element)

    assert extract_text() == "Confidential"
