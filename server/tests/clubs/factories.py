from tests.factories import create_member


async def create_members(database, *, club_id, member_count, **membership_columns):
    return [
        await create_member(database, club_id=club_id, **membership_columns)
        for _ in range(member_count)
    ]
