from tappa.core.schemas import Schema


class DevLogin(Schema):
    phone: str
    display_name: str
    description: str


DEV_LOGINS: list[DevLogin] = []
