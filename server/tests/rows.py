"""Direct table access, for state that the API does not set or show."""

from sqlmodel import select


async def add_rows_in_order(session, *rows):
    """A row can refer to an earlier one."""
    for row in rows:
        session.add(row)
        await session.flush()


async def insert_row(database, row, *dependent_rows):
    await database.run_write(lambda session: add_rows_in_order(session, row, *dependent_rows))
    return row


async def get_row(database, model, primary_key):
    return await database.run_read(lambda session: session.get(model, primary_key))


async def list_rows(database, model, *conditions):
    async def select_rows(session):
        return (await session.exec(select(model).where(*conditions))).all()

    return await database.run_read(select_rows)


async def update_row(database, model, primary_key, **columns):
    async def set_columns(session):
        row = await session.get_one(model, primary_key)
        row.sqlmodel_update(columns)

    await database.run_write(set_columns)
