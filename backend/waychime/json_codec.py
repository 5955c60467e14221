"""JSON through msgspec, which converts a route's floats several times faster than `json`.

msgspec rejects a lone surrogate, which JSON can escape, so such a value falls back to `json`.
"""

import json
from typing import Any

import msgspec


def encode_json(value: Any) -> str:
    try:
        return msgspec.json.encode(value).decode()
    except UnicodeEncodeError:
        return json.dumps(value, default=str)


def decode_json(text: str | bytes) -> Any:
    try:
        return msgspec.json.decode(text)
    except msgspec.DecodeError:
        return json.loads(text)
