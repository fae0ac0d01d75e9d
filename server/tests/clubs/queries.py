from tappa.clubs.models import Membership
from tests.rows import get_row


async def get_membership(database, member):
    return await get_row(database, Membership, (member.club_id, member.id))
