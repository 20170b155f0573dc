from marshmallow import Schema, fields, validate

from dropslip.api.fields import Email, ResponseSchema, Text, build_enum_field
from dropslip.auth.codes import CODE_LENGTH
from dropslip.companies.schemas import CompanySchema
from dropslip.localization.languages import Language
from dropslip.members.models import Role
from dropslip.members.schemas import MemberSchema, build_display_name_field


class CodeRequestSchema(Schema):
    email = Email(required=True)
    language = build_enum_field(Language)


class CodeVerificationSchema(CodeRequestSchema):
    code = Text(CODE_LENGTH, required=True, validate=validate.Regexp(f"^[0-9]{{{CODE_LENGTH}}}$"))


class MembershipChoiceSchema(Schema):
    member_id = fields.UUID(required=True)


class ProfileUpdateSchema(Schema):
    display_name = build_display_name_field()
    push_enabled = fields.Boolean()
    language = build_enum_field(Language)


class TokenSchema(ResponseSchema):
    token = fields.String()


class MembershipSchema(ResponseSchema):
    id = fields.UUID(metadata={"description": "The member id."})
    role = build_enum_field(Role)
    company_id = fields.UUID()
    company_name = fields.String(attribute="company.name")


class MeSchema(ResponseSchema):
    email = fields.String()
    member = fields.Nested(MemberSchema, allow_none=True)
    company = fields.Nested(CompanySchema, allow_none=True)
    memberships = fields.List(fields.Nested(MembershipSchema))
