from tests.localities import KOTHRUD

PROFILE = {
    "displayName": "Rohan Deshmukh",
    "role": "all_rounder",
    "battingStyle": "right",
    "bowlingStyle": "right_arm_off_spin",
    "achievements": ["Best bowler, Ganesh Cup 2026"],
    "homeLat": KOTHRUD.lat + 0.001,
    "homeLng": KOTHRUD.lng,
}


async def update_profile(client, user, **fields):
    return await client.put("/me/profile", json=PROFILE | fields, headers=user.headers)
