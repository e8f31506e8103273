from tests.support.factories import build_auth_headers, create_org, create_user


def test_user_list_excludes_other_orgs(client, user):
    create_user(create_org())

    response = client.get("/users", headers=build_auth_headers(user))

    assert [item["id"] for item in response.json["items"]] == [user.id]


def test_pages_cover_each_user_once(client, org):
    users = [create_user(org) for _ in range(3)]
    headers = build_auth_headers(users[0])

    first_page = client.get("/users?limit=2", headers=headers).json
    last_page = client.get(
        f"/users?limit=2&cursor={first_page['nextCursor']}", headers=headers
    ).json

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(user.id for user in users)
    assert last_page["nextCursor"] is None
