import pytest

ANDROID_PATH = "/.well-known/assetlinks.json"
APPLE_PATH = "/.well-known/apple-app-site-association"


async def test_android_association_lists_certificates(client, isolated_context):
    isolated_context.settings.android_certificate_fingerprints = ["AB:CD"]

    response = await client.get(ANDROID_PATH)

    assert response.json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "app.tappa.cricket",
        "sha256_cert_fingerprints": ["AB:CD"],
    }


async def test_apple_association_lists_app_and_paths(client, isolated_context):
    isolated_context.settings.apple_team_id = "ABCDE12345"

    response = await client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.app.tappa.cricket"],
            "components": [{"/": "/c/*"}, {"/": "/ch/*"}, {"/": "/m/*"}, {"/": "/join/*"}],
        }
    ]


@pytest.mark.parametrize("path", [ANDROID_PATH, APPLE_PATH])
async def test_association_is_not_found_until_configured(client, path):
    response = await client.get(path)

    assert response.status_code == 404


async def test_share_page_links_only_to_configured_stores(client, captain, isolated_context):
    isolated_context.settings.play_store_url = "https://store.example/tappa"

    response = await client.get(f"/c/{captain.club_id}")

    assert 'href="https://store.example/tappa">Get it on Google Play' in response.text
    assert "App Store" not in response.text
