from pathlib import Path
from typing import Literal

from fastapi import Request
from fastapi.responses import FileResponse, HTMLResponse, JSONResponse

from tappa import pages
from tappa.api.dependencies import Context
from tappa.api.page_responses import create_page_router, render_page
from tappa.pages.app_links import build_android_association, build_apple_association
from tappa.pages.localization import CATALOGS
from tappa.pages.policies import POLICY_VALUES

STATIC_DIRECTORY = Path(pages.__file__).parent / "static"
STATIC_HEADERS = {"Cache-Control": "public, max-age=604800"}

StaticFileName = Literal[
    "archivo-400.woff2",
    "archivo-800.woff2",
    "ball.svg",
    "link-preview.jpg",
    "noto-sans-devanagari-400.woff2",
    "noto-sans-devanagari-700.woff2",
]

router = create_page_router()


@router.get("/terms")
async def get_terms_page(request: Request) -> HTMLResponse:
    return _render_legal_page(request, "legal/terms.html")


@router.get("/privacy")
async def get_privacy_page(request: Request) -> HTMLResponse:
    return _render_legal_page(request, "legal/privacy.html")


@router.get("/credits")
async def get_credits_page(request: Request) -> HTMLResponse:
    return _render_legal_page(request, "legal/credits.html")


@router.get("/contact")
async def get_contact_page(request: Request) -> HTMLResponse:
    return render_page(request, "contact.html")


@router.get("/static/{file_name}")
async def get_static_file(file_name: StaticFileName) -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / file_name, headers=STATIC_HEADERS)


@router.get("/.well-known/assetlinks.json")
async def get_android_association(context: Context) -> JSONResponse:
    return JSONResponse(build_android_association(context.settings))


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(context: Context) -> JSONResponse:
    return JSONResponse(build_apple_association(context.settings))


def _render_legal_page(request: Request, template_name: str) -> HTMLResponse:
    """The legal texts exist only in English."""
    return render_page(request, template_name, catalog=CATALOGS["en"], policy=POLICY_VALUES)
