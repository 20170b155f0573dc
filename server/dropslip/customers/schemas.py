from marshmallow import Schema, fields

from dropslip.api.fields import Email, ResponseSchema, Text, build_clock_time_field
from dropslip.api.pagination import PageQuerySchema, PageSchema


class CustomerQuerySchema(PageQuerySchema):
    search = Text(100, metadata={"description": "Words of the name, phone or account number."})


class CustomerInputSchema(Schema):
    name = Text(200, min_length=1, required=True)
    phone = Text(40, allow_none=True)
    email = Email(allow_none=True)
    account_number = Text(64, allow_none=True)


class CustomerCreationSchema(CustomerInputSchema):
    id = fields.UUID(metadata={"description": "Chosen by the client. A retry with the same id saves the same record."})


class CustomerSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    account_number = fields.String(allow_none=True)


class CustomerPageSchema(PageSchema):
    items = fields.List(fields.Nested(CustomerSchema))


class PastAddressSchema(ResponseSchema):
    """The fields of the latest stop at one address, with which to fill in a new stop."""

    address = fields.String()
    lat = fields.Float()
    lng = fields.Float()
    pin_is_approximate = fields.Boolean()
    contact_phone = fields.String(allow_none=True)
    recipient_name = fields.String(allow_none=True)
    recipient_email = fields.String(allow_none=True)
    window_start = build_clock_time_field(allow_none=True)
    window_end = build_clock_time_field(allow_none=True)
    notes = fields.String(allow_none=True)
    delivery_date = fields.Date(attribute="task.delivery_date")


class PastAddressListSchema(ResponseSchema):
    items = fields.List(fields.Nested(PastAddressSchema))
