"""Requests and responses of sign-in."""

from marshmallow import fields, validate

from waychime.presentation.schemas import CamelCaseSchema, LanguageQuerySchema, Text

MAX_EMAIL_LENGTH = 320
MAX_CODE_LENGTH = 64


class EmailAddressSchema(CamelCaseSchema):
    email = Text(
        required=True,
        validate=validate.Length(max=MAX_EMAIL_LENGTH),
        metadata={"description": "Case and spaces are ignored. Responses hold the normal form."},
    )


class CodeRequestSchema(EmailAddressSchema, LanguageQuerySchema):
    pass


class CodeVerificationSchema(EmailAddressSchema):
    code = Text(
        required=True,
        validate=validate.Length(max=MAX_CODE_LENGTH),
        metadata={"description": "Everything except digits is ignored."},
    )


class SessionSchema(EmailAddressSchema):
    token = fields.String(required=True)
    user_id = fields.UUID(required=True)
