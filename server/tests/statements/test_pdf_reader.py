import io

import pytest
from reportlab.pdfgen.canvas import Canvas

from plusvalo.statements.parse import extract_text_lines
from tests.support.statement_files import build_pdf


def test_cells_drawn_by_column_are_read_by_line():
    content = build_pdf([{200: "10,00\n20,00", 20: "Compra\nVenta"}])
    assert extract_text_lines(content) == ["Compra 10,00", "Venta 20,00"]


def test_hyphen_at_the_end_of_a_line_does_not_join_the_next_line():
    content = build_pdf(["FTSE ALL-", "WORLD ETF"])
    assert extract_text_lines(content) == ["FTSE ALL-", "WORLD ETF"]


def test_digits_set_apart_by_character_spacing_are_two_numbers():
    canvas = Canvas(io.BytesIO())
    canvas.drawString(20, 500, "21", charSpace=40)
    assert extract_text_lines(canvas.getpdfdata()) == ["2 1"]


@pytest.mark.parametrize("rotation_degrees", [90, 180, 270])
def test_rotated_page_is_read_as_it_is_displayed(rotation_degrees):
    canvas = Canvas(io.BytesIO(), pagesize=(600, 600))
    canvas.setPageRotation(rotation_degrees)
    canvas.translate(300, 300)
    canvas.rotate(rotation_degrees)
    canvas.drawString(0, 0, "Venta 20,00")
    canvas.drawString(0, 20, "Compra 10,00")
    assert extract_text_lines(canvas.getpdfdata()) == ["Compra 10,00", "Venta 20,00"]
