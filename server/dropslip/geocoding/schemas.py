from marshmallow import Schema, fields

from dropslip.api.fields import ResponseSchema, Text, build_enum_field
from dropslip.geocoding.matches import Precision


class AddressQuerySchema(Schema):
    query = Text(500, required=True, metadata={"description": "An address, its beginning, or coordinates."})


class AddressMatchSchema(ResponseSchema):
    label = fields.String()
    lat = fields.Float()
    lng = fields.Float()
    precision = build_enum_field(Precision)
    needs_confirmation = fields.Boolean(
        metadata={"description": "False only when the match is the one building that the whole query names."}
    )
    delivery_count = fields.Integer(metadata={"description": "The company's deliveries at a confirmed pin."})


class AddressMatchListSchema(ResponseSchema):
    items = fields.List(fields.Nested(AddressMatchSchema))


class TownSchema(ResponseSchema):
    label = fields.String()
    lat = fields.Float()
    lng = fields.Float()


class MainTownSchema(ResponseSchema):
    town = fields.Nested(TownSchema, allow_none=True)
