from flask_smorest.fields import Upload
from marshmallow import Schema, fields

from dropslip.api.fields import ResponseSchema, build_client_id_field


class MediaFormSchema(Schema):
    client_id = build_client_id_field(required=True)


class MediaFileSchema(Schema):
    file = Upload(required=True)


class MediaKeySchema(ResponseSchema):
    key = fields.String()
