"""Describes a photo with the vision model if there is one, and otherwise by its signs."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from gevent.lock import BoundedSemaphore
from gevent.threadpool import ThreadPoolExecutor

from waychime.application.scene.photo import decode_photo, encode_photo
from waychime.application.scene.text_reader import load_models, read_text_lines
from waychime.application.scene.vision_model import VisionModel
from waychime.domain.errors import ServiceUnavailableError
from waychime.domain.locales import LOCALES
from waychime.domain.signs import select_signs

# Per process. One more would be answered after the app's timeout of 8 s.
MAX_PENDING_PHOTO_COUNT = 4

logger = logging.getLogger(__name__)


class SceneDescriber:
    def __init__(self, vision_model: VisionModel | None) -> None:
        self._vision_model = vision_model
        self._slots = BoundedSemaphore(MAX_PENDING_PHOTO_COUNT)
        # In the request's own greenlet, this work would block every other request of the process.
        self._executor = ThreadPoolExecutor(MAX_PENDING_PHOTO_COUNT)
        self._text_reader_lock = BoundedSemaphore(1)

    def load_text_reader(self) -> None:
        """A failure is only logged, because directions must work without this feature."""
        try:
            with self._text_reader_lock:
                self._executor.submit(load_models).result()
        except Exception:
            logger.exception("The text recognition models failed to load.")
        else:
            logger.info("The text recognition models are loaded.")

    def describe_photo(self, jpeg: bytes, language: str) -> str:
        """Return sentences in `language`, or "" if there is nothing to say."""
        with self._reserve_slot():
            image = self._executor.submit(decode_photo, jpeg).result()
            if self._vision_model and (
                caption := self._vision_model.request_caption(encode_photo(image), language)
            ):
                return caption
            with self._text_reader_lock:
                signs = select_signs(self._executor.submit(read_text_lines, image).result())
        return LOCALES[language].signs_sentence.format(signs="; ".join(signs)) if signs else ""

    @contextmanager
    def _reserve_slot(self) -> Iterator[None]:
        if not self._slots.acquire(blocking=False):
            raise ServiceUnavailableError(f"{MAX_PENDING_PHOTO_COUNT} photos are already pending.")
        try:
            yield
        finally:
            self._slots.release()
