"""A client for a self-hosted vision model that implements the chat-completions format."""

import base64
import logging
from dataclasses import dataclass

import gevent
import requests

from waychime.domain.locales import LOCALES

# Leaves time to read the signs instead, within the app's timeout of 8 s.
TIMEOUT_S = 5.0
MAX_TOKEN_COUNT = 200

_PROMPT = (
    "This photo was taken from the chest of a blind pedestrian. In {language}, and in at most "
    "three short sentences of plain text, say what is ahead: the kind of place, obstacles and "
    "their side, doors, steps and legible signs. Mention only what is clearly visible. Never say "
    "that it is safe to walk or to cross, and do not report the colour of traffic lights."
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class VisionModel:
    base_url: str
    name: str
    api_key: str | None = None
    timeout_s: float = TIMEOUT_S

    def request_caption(self, jpeg: bytes, language: str) -> str | None:
        """Return None if the model fails, is too slow, or gives no complete caption."""
        try:
            # requests limits each read, and gevent the whole exchange.
            with gevent.Timeout(self.timeout_s, requests.Timeout):
                response = requests.post(
                    f"{self.base_url.rstrip('/')}/chat/completions",
                    json=self._build_body(jpeg, language),
                    headers={"Authorization": f"Bearer {self.api_key}"} if self.api_key else {},
                    timeout=self.timeout_s,
                    allow_redirects=False,
                )
            response.raise_for_status()
            choice = response.json()["choices"][0]
            caption = " ".join(choice["message"]["content"].split())
            is_truncated = choice.get("finish_reason") == "length"
        except (requests.RequestException, LookupError, TypeError, AttributeError) as error:
            logger.warning("The vision model gave no caption: %s", type(error).__name__)
            return None
        return caption if caption and not is_truncated else None

    def _build_body(self, jpeg: bytes, language: str) -> dict[str, object]:
        image_url = f"data:image/jpeg;base64,{base64.b64encode(jpeg).decode()}"
        content = [
            {"type": "text", "text": _PROMPT.format(language=LOCALES[language].english_name)},
            {"type": "image_url", "image_url": {"url": image_url}},
        ]
        return {
            "model": self.name,
            "messages": [{"role": "user", "content": content}],
            "max_tokens": MAX_TOKEN_COUNT,
            "temperature": 0,
            "stream": False,
        }
