from uuid import UUID

from flask import Response

from dropslip.api.blueprint import Blueprint
from dropslip.api.downloads import FILE_SCHEMA, send_download
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.localization.translator import Translator
from dropslip.members.models import OFFICE_ROLES, Member, Role
from dropslip.proof.rendering import render_pdf
from dropslip.proof.service import build_stop_document, build_task_document

PDF_TYPE = "application/pdf"
FILE_NAME = "proof-of-delivery.pdf"

blueprint = Blueprint("proof", __name__)


def build_translator(member: Member) -> Translator:
    return Translator(member.language or member.company.language, member.company.time_zone, member.company.phone_region)


@blueprint.get("/stops/<uuid:stop_id>/proof")
@require_roles(*OFFICE_ROLES, Role.CUSTOMER)
@blueprint.response(200, FILE_SCHEMA, content_type=PDF_TYPE)
def get_stop_proof(stop_id: UUID) -> Response:
    """A customer's copy holds only what they may see."""
    member = get_current_member()
    translator = build_translator(member)
    return send_download(render_pdf(build_stop_document(member, stop_id, translator), translator), FILE_NAME, PDF_TYPE)


@blueprint.get("/tasks/<uuid:task_id>/proof")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, FILE_SCHEMA, content_type=PDF_TYPE)
def get_task_proof(task_id: UUID) -> Response:
    member = get_current_member()
    translator = build_translator(member)
    return send_download(render_pdf(build_task_document(member, task_id, translator), translator), FILE_NAME, PDF_TYPE)
