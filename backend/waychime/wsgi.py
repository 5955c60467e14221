"""The production entry point, which gunicorn loads in each of its processes."""

import gc

from gunicorn.errors import AppImportError

from waychime.app import create_app
from waychime.config import ConfigurationError
from waychime.presentation.describe import preload_text_reader

try:
    app = create_app()
except ConfigurationError as error:
    # After any other kind of exit, gunicorn would restart the process forever.
    raise AppImportError(str(error)) from error

preload_text_reader(app)

# Otherwise each full collection scans every imported module, which stalls a request.
gc.freeze()
