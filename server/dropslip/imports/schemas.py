from marshmallow import fields

from dropslip.api.fields import ResponseSchema, build_enum_field
from dropslip.api.pagination import PageSchema
from dropslip.errors import ErrorCode
from dropslip.geocoding.matches import Precision
from dropslip.imports.input_schemas import EDITABLE_FIELDS
from dropslip.imports.models import ImportGrouping, ImportPinStatus, ImportStatus, ImportStopState
from dropslip.imports.reader.cell_errors import CellErrorCode
from dropslip.imports.reader.dates import DateOrder
from dropslip.imports.reader.fields import ImportField
from dropslip.imports.reader.stop_rows import SkipReason
from dropslip.imports.review import ImportQuestion
from dropslip.members.schemas import MemberReferenceSchema
from dropslip.tasks.models import ReceiptMode

ImportValuesSchema = ResponseSchema.from_dict(
    {field.value: fields.String() for field in EDITABLE_FIELDS}, name="ImportValuesSchema"
)


class ImportSummarySchema(ResponseSchema):
    id = fields.UUID()
    file_name = fields.String()
    status = build_enum_field(ImportStatus)
    created_at = fields.AwareDateTime()
    created_task_count = fields.Integer()
    created_stop_count = fields.Integer()
    created_customer_count = fields.Integer()
    first_delivery_date = fields.Date(allow_none=True)


class ImportPageSchema(PageSchema):
    items = fields.List(fields.Nested(ImportSummarySchema))


class ImportColumnSchema(ResponseSchema):
    header = fields.String()
    sample_value = fields.String()
    field = build_enum_field(ImportField, allow_none=True)


class ImportShipperSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class ImportCountsSchema(ResponseSchema):
    total_count = fields.Integer()
    checked_count = fields.Integer(metadata={"description": "With total_count, the progress of checking."})
    ready_count = fields.Integer()
    to_check_count = fields.Integer()
    to_fix_count = fields.Integer(metadata={"description": "Stops with an error, or with no pin."})
    skipped_count = fields.Integer()
    invalid_count = fields.Integer(metadata={"description": "Stops with an error. These also block saving drafts."})
    unconfirmed_pin_count = fields.Integer()
    task_count = fields.Integer()
    no_driver_task_count = fields.Integer()
    taken_ref_task_count = fields.Integer()


class ImportDetailSchema(ImportSummarySchema):
    error_code = build_enum_field(ErrorCode, allow_none=True)
    error_row_number = fields.Integer(allow_none=True)
    sheet_name = fields.String(allow_none=True)
    sheet_names = fields.List(fields.String())
    columns = fields.List(fields.Nested(ImportColumnSchema))
    grouping = build_enum_field(ImportGrouping, allow_none=True)
    groupings = fields.List(build_enum_field(ImportGrouping))
    date_order = build_enum_field(DateOrder, allow_none=True)
    default_date = fields.Date(allow_none=True)
    default_receipt_modes = fields.List(build_enum_field(ReceiptMode))
    shipper = fields.Nested(ImportShipperSchema, allow_none=True)
    questions = fields.List(build_enum_field(ImportQuestion))
    ambiguous_date = fields.String(allow_none=True, metadata={"description": "An example for the date_order question."})
    counts = fields.Nested(ImportCountsSchema)
    earlier_upload = fields.Nested(ImportSummarySchema, allow_none=True)


class ImportCellErrorSchema(ResponseSchema):
    row_number = fields.Integer()
    field = build_enum_field(ImportField, allow_none=True)
    column_name = fields.String(allow_none=True)
    cell_value = fields.String()
    error_code = build_enum_field(CellErrorCode)


class ImportStopSchema(ResponseSchema):
    row_number = fields.Integer()
    state = build_enum_field(ImportStopState)
    skip_reason = build_enum_field(SkipReason, allow_none=True)
    values = fields.Nested(ImportValuesSchema)
    errors = fields.List(fields.Nested(ImportCellErrorSchema))
    duplicate_code = fields.String(allow_none=True)
    duplicate_row_number = fields.Integer(allow_none=True)
    pin_status = build_enum_field(ImportPinStatus)
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)
    precision = build_enum_field(Precision, allow_none=True)
    match_label = fields.String(allow_none=True)
    task_id = fields.UUID(allow_none=True)
    task_ref = fields.String(allow_none=True)
    delivery_date = fields.Date(allow_none=True)


class ImportStopPageSchema(PageSchema):
    items = fields.List(fields.Nested(ImportStopSchema))


class ImportTaskSchema(ResponseSchema):
    id = fields.UUID(attribute="task.id")
    ref = fields.String(attribute="task.ref")
    delivery_date = fields.Date(attribute="task.delivery_date")
    driver = fields.Nested(MemberReferenceSchema, attribute="task.driver", allow_none=True)
    unmatched_drivers = fields.List(fields.String(), attribute="task.unmatched_drivers")
    stop_count = fields.Integer()
    is_ref_taken = fields.Boolean()
    needs_driver = fields.Boolean()


class ImportTaskPageSchema(PageSchema):
    items = fields.List(fields.Nested(ImportTaskSchema))
