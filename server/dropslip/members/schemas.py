from typing import Any

from marshmallow import Schema, fields

from dropslip.api.fields import Email, ResponseSchema, Text, build_enum_field
from dropslip.api.pagination import PageQuerySchema, PageSchema
from dropslip.localization.languages import Language
from dropslip.members.models import Role
from dropslip.tasks.models import TaskStatus


def build_display_name_field(**options: Any) -> Text:
    return Text(80, min_length=1, **options)


class MemberQuerySchema(PageQuerySchema):
    role = fields.List(build_enum_field(Role))
    active = fields.Boolean()
    customer_id = fields.UUID()
    search = Text(100)


class RoleChangeSchema(Schema):
    role = build_enum_field(Role, required=True)
    customer_id = fields.UUID(allow_none=True, metadata={"description": "Required for the customer role."})


class InvitationSchema(RoleChangeSchema):
    email = Email(required=True)
    display_name = build_display_name_field(metadata={"description": "Defaults to the address's local part."})


class MemberReferenceSchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()
    active = fields.Boolean()


class MemberSchema(MemberReferenceSchema):
    email = fields.String()
    role = build_enum_field(Role)
    customer_id = fields.UUID(allow_none=True)
    customer_name = fields.String(attribute="customer.name", allow_none=True, dump_default=None)
    push_enabled = fields.Boolean()
    language = build_enum_field(Language, allow_none=True)
    has_signed_in = fields.Boolean()


class MemberPageSchema(PageSchema):
    items = fields.List(fields.Nested(MemberSchema))


class OpenTaskSchema(ResponseSchema):
    id = fields.UUID()
    ref = fields.String()
    delivery_date = fields.Date()
    status = build_enum_field(TaskStatus)


class OpenTaskPageSchema(PageSchema):
    items = fields.List(fields.Nested(OpenTaskSchema))
