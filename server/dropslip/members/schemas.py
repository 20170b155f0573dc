from marshmallow import fields

from dropslip.api.fields import ResponseSchema


class MemberReferenceSchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()
    active = fields.Boolean()
