from uuid import UUID

from fastapi import Request
from fastapi.responses import HTMLResponse

from tappa.api.dependencies import ClientAddress, Context, Now
from tappa.api.page_responses import create_page_router, render_page
from tappa.api.rate_limits import INVITE_PAGE_RATE_LIMIT
from tappa.clubs.invite_codes import normalize_invite_code
from tappa.pages import public_items

router = create_page_router()


@router.get("/c/{club_id}")
async def get_club_page(club_id: UUID, request: Request, context: Context) -> HTMLResponse:
    club = await context.database.run_read(
        lambda session: public_items.get_public_club(session, club_id)
    )
    return render_page(request, "share/club.html", club=club, link_path=f"c/{club_id}")


@router.get("/join/{code}")
async def get_invite_page(
    code: str, request: Request, context: Context, client_address: ClientAddress
) -> HTMLResponse:
    context.rate_limiter.count_request(INVITE_PAGE_RATE_LIMIT, client_address)
    code = normalize_invite_code(code)
    club = await context.database.run_read(
        lambda session: public_items.get_inviting_club(session, code)
    )
    return render_page(request, "share/invite.html", club=club, code=code, link_path=f"join/{code}")


@router.get("/ch/{challenge_id}")
async def get_challenge_page(
    challenge_id: UUID, request: Request, context: Context, now: Now
) -> HTMLResponse:
    challenge = await context.database.run_read(
        lambda session: public_items.get_public_challenge(session, challenge_id, now)
    )
    return render_page(
        request, "share/challenge.html", challenge=challenge, link_path=f"ch/{challenge_id}"
    )


@router.get("/m/{match_id}")
async def get_match_page(match_id: UUID, request: Request, context: Context) -> HTMLResponse:
    match = await context.database.run_read(
        lambda session: public_items.get_public_match(session, match_id)
    )
    template_name = "share/result.html" if match.result else "share/match.html"
    return render_page(request, template_name, match=match, link_path=f"m/{match_id}")
