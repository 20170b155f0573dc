from uuid import UUID

from flask import Response, request

from dropslip.api.blueprint import Blueprint
from dropslip.api.downloads import FILE_SCHEMA, XLSX_CONTENT_TYPE, send_download
from dropslip.api.fields import Body
from dropslip.api.pagination import Page, PageQuerySchema, fetch_page
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.config import MULTIPART_OVERHEAD_BYTES
from dropslip.database import db
from dropslip.imports import commit, corrections, input_schemas, queries, schemas, service
from dropslip.imports.jobs import start_processing
from dropslip.imports.models import DeliveryImport, ImportStop, ImportStopState
from dropslip.imports.reader.limits import MAX_FILE_BYTES
from dropslip.imports.review import TaskReview
from dropslip.imports.template import build_template
from dropslip.imports.visibility import (
    get_import_stop,
    get_import_task,
    get_visible_import,
    lock_import_in_review,
    select_visible_imports,
)
from dropslip.members.models import OFFICE_ROLES

STOP_PATH = f"/imports/<uuid:import_id>/stops/<int(max={2**31 - 1}):row_number>"

blueprint = Blueprint("imports", __name__)


@blueprint.before_request
def raise_upload_limit() -> None:
    if request.endpoint == "imports.upload_import":
        request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/imports")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(input_schemas.ImportUploadQuerySchema, location="query")
@blueprint.arguments(input_schemas.ImportFileSchema, location="files")
@blueprint.response(201, schemas.ImportDetailSchema)
def upload_import(query: Body, files: Body) -> Body:
    """Starts the review of a CSV, tab-separated or XLSX file. Poll the import while it is reading or checking."""
    file_name = query.get("file_name") or files["file"].filename or ""
    delivery_import = service.create_import(get_current_member(), query["client_id"], file_name, files["file"].read())
    db.session.commit()
    start_processing(delivery_import)
    return queries.describe_import(delivery_import)


@blueprint.get("/imports")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ImportPageSchema)
def list_imports(query: Body) -> Page[DeliveryImport]:
    sort_keys = [DeliveryImport.created_at, DeliveryImport.id]
    return fetch_page(select_visible_imports(get_current_member()), sort_keys, query, descending=True)


@blueprint.get("/imports/template")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(input_schemas.TemplateQuerySchema, location="query")
@blueprint.response(200, FILE_SCHEMA, content_type=XLSX_CONTENT_TYPE)
def get_import_template(query: Body) -> Response:
    return send_download(build_template(query["language"]), "dropslip-template.xlsx", XLSX_CONTENT_TYPE)


@blueprint.get("/imports/<uuid:import_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, schemas.ImportDetailSchema)
def get_import(import_id: UUID) -> Body:
    return queries.describe_import(get_visible_import(get_current_member(), import_id))


@blueprint.patch("/imports/<uuid:import_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(input_schemas.ImportSettingsSchema)
@blueprint.response(200, schemas.ImportDetailSchema)
def change_import_settings(body: Body, import_id: UUID) -> Body:
    """Answers questions or corrects the mapping, and checks the file again."""
    delivery_import = lock_import_in_review(get_current_member(), import_id)
    service.change_settings(delivery_import, body)
    db.session.commit()
    start_processing(delivery_import)
    return queries.describe_import(delivery_import)


@blueprint.delete("/imports/<uuid:import_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.response(204)
def discard_import(import_id: UUID) -> None:
    service.discard_import(get_visible_import(get_current_member(), import_id, lock=True))
    db.session.commit()


@blueprint.get("/imports/<uuid:import_id>/stops")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(input_schemas.ImportStopQuerySchema, location="query")
@blueprint.response(200, schemas.ImportStopPageSchema)
def list_import_stops(query: Body, import_id: UUID) -> Page[Body]:
    return queries.list_stops(get_visible_import(get_current_member(), import_id), query)


@blueprint.get(STOP_PATH)
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, schemas.ImportStopSchema)
def get_import_row(import_id: UUID, row_number: int) -> Body:
    delivery_import = get_visible_import(get_current_member(), import_id)
    return queries.describe_stop(delivery_import, get_import_stop(delivery_import, row_number))


@blueprint.patch(STOP_PATH)
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(input_schemas.ImportStopChangeSchema)
@blueprint.response(200, schemas.ImportStopSchema)
def change_import_row(body: Body, import_id: UUID, row_number: int) -> Body:
    """Fixes, pins, skips or moves a stop. A value that is still wrong is kept, and reported in `errors`."""
    delivery_import = lock_import_in_review(get_current_member(), import_id)
    stop = get_import_stop(delivery_import, row_number)
    corrections.change_stop(delivery_import, stop, body)
    db.session.flush()
    db.session.refresh(stop)
    description = queries.describe_stop(delivery_import, stop)
    db.session.commit()
    return description


@blueprint.post(f"{STOP_PATH}/task")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(input_schemas.ImportTaskInputSchema)
@blueprint.response(204)
def add_import_task(body: Body, import_id: UUID, row_number: int) -> None:
    """Moves a stop to a new task of the import."""
    member = get_current_member()
    corrections.add_task(member, get_import_stop(lock_import_in_review(member, import_id), row_number), body)
    db.session.commit()


@blueprint.get("/imports/<uuid:import_id>/tasks")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ImportTaskPageSchema)
def list_import_tasks(query: Body, import_id: UUID) -> Page[TaskReview]:
    return queries.list_tasks(get_visible_import(get_current_member(), import_id), query)


@blueprint.put("/imports/<uuid:import_id>/tasks/<uuid:task_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(input_schemas.ImportTaskInputSchema)
@blueprint.response(204)
def change_import_task(body: Body, import_id: UUID, task_id: UUID) -> None:
    member = get_current_member()
    corrections.change_task(member, get_import_task(lock_import_in_review(member, import_id), task_id), body)
    db.session.commit()


@blueprint.post("/imports/<uuid:import_id>/accept-pins")
@require_roles(*OFFICE_ROLES)
@blueprint.response(204)
def accept_import_pins(import_id: UUID) -> None:
    """Accepts every unconfirmed pin as approximate."""
    corrections.accept_approximate_pins(lock_import_in_review(get_current_member(), import_id))
    db.session.commit()


@blueprint.post("/imports/<uuid:import_id>/skip-unfixed")
@require_roles(*OFFICE_ROLES)
@blueprint.response(204)
def skip_unfixed_import_rows(import_id: UUID) -> None:
    """Skips every stop that has an error or no pin."""
    delivery_import = lock_import_in_review(get_current_member(), import_id)
    corrections.skip_stops(delivery_import, ImportStop.state == ImportStopState.TO_FIX)
    db.session.commit()


@blueprint.post("/imports/<uuid:import_id>/commit")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(input_schemas.ImportCommitSchema)
@blueprint.response(200, schemas.ImportSummarySchema)
def commit_import(body: Body, import_id: UUID) -> DeliveryImport:
    """Creates all the tasks, as drafts or published, or none. Repeating the request creates nothing more."""
    member = get_current_member()
    delivery_import = get_visible_import(member, import_id, lock=True)
    commit.commit_import(member, delivery_import, **body)
    db.session.commit()
    return delivery_import
