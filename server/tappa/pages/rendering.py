import base64
import hashlib

from jinja2 import Environment, PackageLoader, StrictUndefined

from tappa.core.settings import Settings
from tappa.pages.formatting import TEMPLATE_FILTERS
from tappa.pages.localization import Catalog

environment = Environment(
    loader=PackageLoader("tappa.pages"),
    autoescape=True,
    auto_reload=False,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(TEMPLATE_FILTERS)


def _hash_stylesheet() -> str:
    stylesheet = environment.get_template("styles.css").render()
    return base64.b64encode(hashlib.sha256(stylesheet.encode()).digest()).decode()


# The stylesheet is inline, so that a page displays after one round trip.
CONTENT_SECURITY_POLICY = (
    f"default-src 'none'; style-src 'sha256-{_hash_stylesheet()}'; img-src 'self'; "
    "font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


def render_template(
    template_name: str, settings: Settings, catalog: Catalog, **values: object
) -> str:
    return environment.get_template(template_name).render(
        text=catalog,
        origin=str(settings.public_url).rstrip("/"),
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
        play_store_url=settings.play_store_url,
        app_store_url=settings.app_store_url,
        **values,
    )
