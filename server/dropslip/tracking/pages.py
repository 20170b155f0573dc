"""The HTML pages that need no account. The token in the path is their only credential."""

import secrets
from typing import Any, NoReturn

from flask import Blueprint, Response, abort, g, make_response, render_template, request

from dropslip.companies.models import Company
from dropslip.database import db
from dropslip.deliveries.listing import find_current_stop
from dropslip.deliveries.view import Delivery, build_delivery
from dropslip.localization.languages import Language
from dropslip.localization.translator import Translator
from dropslip.media.models import Media
from dropslip.media.storage import send_media_file
from dropslip.tasks.models import Stop
from dropslip.tracking import opt_outs, wording
from dropslip.tracking.links import TrackingLinkStatus, describe_link, find_link

pages = Blueprint("pages", __name__)


@pages.before_request
def create_nonce() -> None:
    g.nonce = secrets.token_urlsafe()


@pages.after_request
def add_privacy_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = (
        f"default-src 'none'; style-src 'nonce-{g.nonce}'; script-src 'nonce-{g.nonce}'; img-src 'self' data:; "
        "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )
    response.headers["Cache-Control"] = "private, no-cache"
    response.headers["Referrer-Policy"] = "no-referrer"
    response.headers["X-Robots-Tag"] = "noindex, nofollow"
    response.vary.add("Accept-Language")
    return response


def create_translator(company: Company | None) -> Translator:
    """Uses the browser's first language that the pages are written in, or else the company's."""
    supported_codes = {language.value for language in Language}
    codes = (tag.partition("-")[0].lower() for tag, quality in request.accept_languages if quality > 0)
    code = next((code for code in codes if code in supported_codes), company.language if company else Language.EN)
    language = Language(code)
    return Translator(language, company.time_zone, company.phone_region) if company else Translator(language)


def render_page(template_name: str, translator: Translator, **context: Any) -> str:
    return render_template(
        f"pages/{template_name}.html", translator=translator, translate=translator.translate, **context
    )


def abort_with_page(status_code: int, reason: str) -> NoReturn:
    abort(make_response(render_page("unavailable", create_translator(None), reason=reason), status_code))


def get_tracked_stop(token: str) -> Stop:
    link = find_link(token)
    if link is None:
        abort_with_page(404, "invalid")
    if describe_link(link).status == TrackingLinkStatus.EXPIRED:
        abort_with_page(410, "expired")
    return find_current_stop(link.stop)


def list_image_keys(delivery: Delivery) -> list[str | None]:
    return [attempt.receipt.image_key for attempt in delivery.attempts if attempt.receipt]


@pages.get("/track/<token>")
def show_tracking_page(token: str) -> str:
    stop = get_tracked_stop(token)
    company, delivery = db.session.get_one(Company, stop.company_id), build_delivery(stop)
    translator = create_translator(company)
    return render_page("tracking", translator, company=company, token=token, delivery=delivery, wording=wording)


@pages.get("/track/<token>/<key>")
def show_receipt_image(token: str, key: str) -> Response:
    if key not in list_image_keys(build_delivery(get_tracked_stop(token))):
        abort_with_page(404, "invalid")
    return send_media_file(db.session.get_one(Media, key))


@pages.route("/unsubscribe/<token>", methods=["GET", "POST"])
def show_unsubscribe_page(token: str) -> str:
    """Only POST changes anything, because mail scanners open every link. It also serves RFC 8058's one click."""
    key = opt_outs.parse_unsubscribe_token(token)
    if key is None:
        abort_with_page(404, "invalid")
    if request.method == "POST":
        if "resubscribe" in request.form:
            opt_outs.opt_in(key)
        else:
            opt_outs.opt_out(key)
        db.session.commit()
    company_id, _email_hash = key
    company = db.session.get_one(Company, company_id)
    return render_page(
        "unsubscribe", create_translator(company), company=company, is_opted_out=opt_outs.is_opted_out(key)
    )
