"""Writes the production app's OpenAPI document to backend/openapi.json."""

import json

from dev.environment import BACKEND_DIRECTORY, load_dev_environment
from waychime.app import create_app

OPENAPI_PATH = BACKEND_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    load_dev_environment()
    document = create_app().test_client().get("/openapi.json").json
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
