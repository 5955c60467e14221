import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from waychime.log_format import RedactingFormatter


def format_record(message, error=None):
    exc_info = (type(error), error, error.__traceback__) if error else None
    record = logging.makeLogRecord({"msg": message, "exc_info": exc_info})
    return RedactingFormatter().format(record)


def test_query_string_is_redacted():
    line = format_record("Error handling request /places?lat=60.17&lon=24.94")

    assert line == "Error handling request /places?[redacted]"


def test_database_error_is_logged_by_type_without_the_value_it_quotes(session):
    parameters = {"value": "60.17,24.94"}
    with pytest.raises(DataError, match=r"60\.17") as raised:
        session.execute(text("SELECT CAST(:value AS integer)"), parameters)

    line = format_record("Exception on /places", raised.value)

    assert "psycopg.errors.InvalidTextRepresentation" in line
    assert "test_log_format.py" in line
    assert "60.17" not in line
