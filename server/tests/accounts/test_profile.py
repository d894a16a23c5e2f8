def test_user_changes_their_own_name(admin, technician):
    technician.apply("user.update", {"id": technician.id, "name": "Musa B."})

    assert admin.get_record("user", technician.id)["name"] == "Musa B."


def test_user_cannot_change_another_profile(admin, technician):
    result = technician.send("user.update", {"id": admin.id, "name": "Renamed"})

    assert result["error"]["code"] == "not_own_profile"


def test_profile_update_cannot_raise_rights(technician):
    technician.apply("user.update", {"id": technician.id, "role": "supervisor", "isAdmin": True})

    user = technician.get_record("user", technician.id)
    assert (user["role"], user["isAdmin"]) == ("technician", False)


def test_muted_kinds_cannot_outnumber_the_kinds(technician):
    payload = {"id": technician.id, "mutedNotificationKinds": ["critical_alarm"] * 100}

    assert technician.send("user.update", payload)["statusCode"] == 422
