from flask_smorest.fields import Upload
from marshmallow import Schema, fields, validate

from dropslip.api.fields import (
    Text,
    build_client_id_field,
    build_date_field,
    build_enum_field,
    build_latitude_field,
    build_longitude_field,
)
from dropslip.api.pagination import PageQuerySchema
from dropslip.imports.models import ImportGrouping, ImportStopState
from dropslip.imports.reader.dates import DateOrder
from dropslip.imports.reader.fields import ImportField
from dropslip.imports.reader.limits import MAX_COLUMN_COUNT
from dropslip.localization.languages import Language
from dropslip.tasks.input_schemas import MAX_REF_LENGTH
from dropslip.tasks.models import ReceiptMode

# The other fields are joined into these, or are set through the stop's pin and task.
EDITABLE_FIELDS = (
    ImportField.TASK_REF,
    ImportField.DELIVERY_DATE,
    ImportField.ORDER_REFERENCE,
    ImportField.CUSTOMER_NAME,
    ImportField.ACCOUNT_NUMBER,
    ImportField.RECIPIENT_NAME,
    ImportField.RECIPIENT_EMAIL,
    ImportField.CONTACT_PHONE,
    ImportField.ADDRESS,
    ImportField.EXPECTED_CODES,
    ImportField.RECEIPT_MODES,
    ImportField.WINDOW,
    ImportField.WINDOW_START,
    ImportField.WINDOW_END,
    ImportField.NOTES,
)
MAX_EDIT_LENGTH = 30_000

ImportEditsSchema = Schema.from_dict(
    {field.value: Text(MAX_EDIT_LENGTH) for field in EDITABLE_FIELDS}, name="ImportEditsSchema"
)


class ImportUploadQuerySchema(Schema):
    client_id = build_client_id_field(required=True)
    file_name = Text(1000, metadata={"description": "Replaces the part's file name, which phones percent-encode."})


class ImportFileSchema(Schema):
    file = Upload(required=True)


class TemplateQuerySchema(Schema):
    language = build_enum_field(Language, load_default=Language.EN)


class ImportSettingsSchema(Schema):
    """An omitted setting stays as it is."""

    sheet_name = Text(200)
    column_fields = fields.List(
        build_enum_field(ImportField, allow_none=True),
        validate=validate.Length(max=MAX_COLUMN_COUNT),
        metadata={"description": "The field of each column, or null for a column that is not imported."},
    )
    grouping = build_enum_field(ImportGrouping)
    date_order = build_enum_field(DateOrder)
    default_date = build_date_field()
    default_receipt_modes = fields.List(build_enum_field(ReceiptMode), validate=validate.Length(1, len(ReceiptMode)))
    shipper_id = fields.UUID(allow_none=True, metadata={"description": "The customer of every stop, if there is one."})


class ImportStopQuerySchema(PageQuerySchema):
    state = fields.List(build_enum_field(ImportStopState))
    task_id = fields.UUID()


class ImportPinSchema(Schema):
    lat = build_latitude_field(required=True)
    lng = build_longitude_field(required=True)
    is_approximate = fields.Boolean(required=True)


class ImportStopChangeSchema(Schema):
    values = fields.Nested(ImportEditsSchema, metadata={"description": "Cell text, read like the file's own."})
    pin = fields.Nested(ImportPinSchema)
    is_skipped = fields.Boolean()
    task_id = fields.UUID()


class ImportTaskInputSchema(Schema):
    ref = Text(MAX_REF_LENGTH, 1, required=True)
    delivery_date = build_date_field(required=True)
    driver_id = fields.UUID(required=True, allow_none=True)


class ImportCommitSchema(Schema):
    publish = fields.Boolean(required=True)
    skip_invalid = fields.Boolean(load_default=False, metadata={"description": "Leave out the stops that have errors."})
