from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.auth import codes, memberships, schemas, tokens
from dropslip.auth.guard import get_current_member, get_current_token, require_roles, require_token
from dropslip.auth.models import SessionToken
from dropslip.database import db
from dropslip.members.deletion import delete_member_data
from dropslip.members.models import Member, Role
from dropslip.members.service import update_member

blueprint = Blueprint("session", __name__)


def describe_session(email: str, member: Member | None) -> Body:
    return {
        "email": email,
        "member": member,
        "company": member.company if member else None,
        "memberships": memberships.list_memberships(email),
    }


@blueprint.post("/auth/code")
@blueprint.arguments(schemas.CodeRequestSchema)
@blueprint.response(204)
def request_code(body: Body) -> None:
    """E-mails a sign-in code, whether or not the address belongs to a member."""
    codes.send_code(body["email"], body.get("language") or memberships.find_language(body["email"]))


@blueprint.post("/auth/verify")
@blueprint.arguments(schemas.CodeVerificationSchema)
@blueprint.response(200, schemas.TokenSchema)
def verify_code(body: Body) -> Body:
    """Exchanges a code for a token, which is bound to a membership if the address has exactly one."""
    codes.redeem_code(body["email"], body["code"])
    token = memberships.start_session(body["email"], body.get("language"))
    db.session.commit()
    return {"token": token}


@blueprint.post("/auth/switch")
@require_token
@blueprint.arguments(schemas.MembershipChoiceSchema)
@blueprint.response(200, schemas.TokenSchema)
def switch_membership(body: Body) -> Body:
    """Returns a token for one of the address's memberships."""
    token = memberships.switch_session(get_current_token(), body["member_id"])
    db.session.commit()
    return {"token": token}


@blueprint.post("/auth/renew")
@require_token
@blueprint.response(200, schemas.TokenSchema)
def renew_token() -> Body:
    """Returns a token that lasts 30 days from now."""
    token = tokens.renew_token(get_current_token())
    db.session.commit()
    return {"token": token}


@blueprint.post("/auth/signout")
@require_token
@blueprint.response(204)
def sign_out() -> None:
    """Revokes every token that came from this sign-in."""
    tokens.revoke_tokens(SessionToken.sign_in_id == get_current_token().sign_in_id)
    db.session.commit()


@blueprint.get("/me")
@require_token
@blueprint.response(200, schemas.MeSchema)
def get_me() -> Body:
    return describe_session(get_current_token().email, get_current_token().member)


@blueprint.patch("/me")
@require_roles(*Role)
@blueprint.arguments(schemas.ProfileUpdateSchema)
@blueprint.response(200, schemas.MeSchema)
def update_profile(body: Body) -> Body:
    member = get_current_member()
    update_member(member, body)
    db.session.commit()
    return describe_session(member.email or "", member)


@blueprint.delete("/me")
@require_roles(*Role)
@blueprint.response(204)
def delete_my_data() -> None:
    """Deactivates this membership and erases its personal data. The company keeps its delivery records."""
    delete_member_data(get_current_member())
    db.session.commit()
