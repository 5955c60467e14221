"""Sign-in, sync and live updates."""

from flask import Flask
from flask_compress import Compress
from flask_smorest import Api

from waychime.presentation.accounts import auth_views, sync_views
from waychime.presentation.accounts.authentication import SECURITY_SCHEME_NAME
from waychime.presentation.accounts.jobs import init_celery
from waychime.presentation.accounts.live_updates import register_socket_handlers


def register_accounts(app: Flask, api: Api) -> None:
    """Add this package's blueprints, socket handlers and jobs to the app."""
    api.spec.components.security_scheme(
        SECURITY_SCHEME_NAME, {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    api.register_blueprint(auth_views.blueprint)
    api.register_blueprint(sync_views.blueprint)
    register_socket_handlers(app)
    init_celery(app)

    app.config.update(COMPRESS_REGISTER=False, COMPRESS_ALGORITHM="gzip", COMPRESS_LEVEL=1)
    app.after_request_funcs[sync_views.blueprint.name].append(Compress(app).after_request)
