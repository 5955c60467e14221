"""Recognizes text with the models inside RapidOCR's package."""

import math
import os
from functools import cache
from typing import Any

from PIL import Image

from waychime.domain.signs import TextLine

# Recognition costs time per line, and a poster has hundreds.
MAX_LINE_COUNT = 16
# Leaves the other cores to directions and search.
THREAD_COUNT = 2
VERTICAL_TEXT_ASPECT_RATIO = 1.5

# The corners of a line, clockwise from the top left.
Quadrilateral = list[list[float]]


def read_text_lines(image: Image.Image) -> list[TextLine]:
    """Return every line of text. Only the largest are recognized. Not thread-safe."""
    boxes = _load_engine()(image, use_det=True, use_rec=False).boxes
    quadrilaterals = [] if boxes is None else boxes.tolist()
    quadrilaterals.sort(key=lambda corners: -min(_measure_size(corners)))
    lines = []
    for index, corners in enumerate(quadrilaterals):
        # A skipped line counts as illegible, so that the rest of its sign is not spoken alone.
        text, confidence = _recognize_line(image, corners) if index < MAX_LINE_COUNT else ("", 0.0)
        xs, ys = zip(*corners, strict=True)
        lines.append(TextLine(text, confidence, min(xs), min(ys), max(xs), max(ys)))
    return lines


def load_models() -> None:
    """RapidOCR loads each model at its first use, so this runs both. Not thread-safe."""
    blank_image = Image.new("RGB", (64, 32))
    _load_engine()(blank_image, use_det=True, use_rec=False)
    _load_engine()(blank_image, use_det=False, use_rec=True)


@cache
def _load_engine() -> Any:
    """Not loaded at import: the worker and the commands never need it."""
    # Unless this is set before its import, ONNX Runtime reports telemetry to Microsoft.
    os.environ["ORT_DISABLE_TELEMETRY"] = "1"
    from rapidocr import RapidOCR

    # Choosing any model other than the defaults would make RapidOCR download it.
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "Global.use_cls": False,
            "Global.text_score": 0.0,
            "Det.limit_type": "max",
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
        }
    )


def _recognize_line(image: Image.Image, corners: Quadrilateral) -> tuple[str, float]:
    """Return the text and its confidence."""
    top_left, top_right, bottom_right, bottom_left = corners
    width, height = _measure_size(corners)
    source_corners = (*top_left, *bottom_left, *bottom_right, *top_right)
    crop = image.transform(
        (width, height), Image.Transform.QUAD, source_corners, Image.Resampling.BICUBIC
    )
    if height >= VERTICAL_TEXT_ASPECT_RATIO * width:
        crop = crop.transpose(Image.Transpose.ROTATE_90)
    result = _load_engine()(crop, use_det=False, use_rec=True)
    return (result.txts[0], result.scores[0]) if result.txts else ("", 0.0)


def _measure_size(corners: Quadrilateral) -> tuple[int, int]:
    top_left, top_right, _, bottom_left = corners
    return math.ceil(math.dist(top_left, top_right)), math.ceil(math.dist(top_left, bottom_left))
