async def test_api_response_forbids_caching(client, player):
    response = await client.get("/me", headers=player.headers)

    assert response.headers["Cache-Control"] == "no-store"
