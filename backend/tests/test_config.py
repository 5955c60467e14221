import pytest

from waychime.config import ConfigurationError, load_config

VALID_ENVIRONMENT = {"DATABASE_URL": "postgresql://localhost/waychime", "SECRET_KEY": "k" * 32}


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_database_url_selects_the_psycopg_driver(scheme):
    config = load_config({**VALID_ENVIRONMENT, "DATABASE_URL": f"{scheme}://ada:pw@db:5433/maps"})

    assert config["SQLALCHEMY_DATABASE_URI"] == "postgresql+psycopg://ada:pw@db:5433/maps"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "k" * 31),
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///waychime.db"),
        ("DATABASE_URL", "localhost"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("MAIL_PORT", "smtp"),
        ("MAIL_SECURITY", "ssl3"),
    ],
)
def test_invalid_variable_is_refused_by_name(name, value):
    with pytest.raises(ConfigurationError, match=name):
        load_config({**VALID_ENVIRONMENT, name: value})


def test_vision_model_url_requires_a_model_name():
    with pytest.raises(ConfigurationError, match="VISION_MODEL_NAME"):
        load_config({**VALID_ENVIRONMENT, "VISION_MODEL_URL": "http://localhost:11434/v1"})
