FLASK_APP=waychime.app:create_cli_app
