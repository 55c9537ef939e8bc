"""Harbourline's fonts and colours, shared by its reports and illustrations."""

from reportlab.lib.colors import HexColor

REGULAR_FONT = "Helvetica"
BOLD_FONT = "Helvetica-Bold"

NAVY = HexColor("#12355B")
BLUE = HexColor("#4A7FDF")
LIGHT_BLUE = HexColor("#DCE9FB")
TEAL = HexColor("#1FA39A")
LIGHT_TEAL = HexColor("#D7F1EC")
AMBER = HexColor("#F4B23E")
LIGHT_AMBER = HexColor("#FDEBCB")
RED = HexColor("#E4604E")
DARK_GREY = HexColor("#566173")
LIGHT_GREY = HexColor("#DDE3EB")
WHITE = HexColor("#FFFFFF")

SERIES_COLORS = (BLUE, TEAL, AMBER, RED, NAVY)
