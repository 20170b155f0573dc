from marshmallow import fields

from dropslip.api.fields import ResponseSchema, build_enum_field
from dropslip.tracking.links import TrackingLinkStatus


class TrackingLinkSchema(ResponseSchema):
    status = build_enum_field(TrackingLinkStatus)
    url = fields.String(allow_none=True, metadata={"description": "Set while the link is active."})
    expires_at = fields.AwareDateTime(allow_none=True, metadata={"description": "Null until the stop ends."})
