PHONE = "+919800000012"


async def request_code(client, phone=PHONE):
    return await client.post("/auth/request-code", json={"phone": phone})


async def receive_code(client, sms_gateway, phone=PHONE):
    await request_code(client, phone)
    return sms_gateway.find_last_message().code


async def verify_code(client, code, phone=PHONE):
    return await client.post("/auth/verify", json={"phone": phone, "code": code})


async def sign_in(client, sms_gateway, phone=PHONE):
    return await verify_code(client, await receive_code(client, sms_gateway, phone), phone)
