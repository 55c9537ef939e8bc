from ninefold.members.service import add_member


def test_email_outside_the_domain_is_refused(flow):
    assert flow.authorise_user("mia@sub.example.com")["error"] == "email_domain_mismatch"


def test_missing_email_is_refused(flow):
    assert flow.authorise_user(email=None)["error"] == "email_not_verified"


def test_email_without_a_verified_claim_is_refused(flow):
    assert flow.authorise_user(email_verified=None)["error"] == "email_not_verified"


def test_trusted_issuer_needs_no_verified_claim(flow):
    flow.configure_provider(trust_email=True)

    assert "code" in flow.authorise_user(email_verified=None)


def test_new_person_has_no_membership(client, flow):
    account = client.get("/me", headers=flow.sign_in("new@example.com")).json()

    assert account["membership"] is None


def test_new_person_takes_the_name_claim(client, flow):
    account = client.get("/me", headers=flow.sign_in("new@example.com", name="Nia Park")).json()

    assert account["user"]["displayName"] == "Nia Park"


def test_operator_can_turn_on_membership_at_first_sign_in(client, flow, organisation):
    flow.configure_provider(create_members=True)

    account = client.get("/me", headers=flow.sign_in("new@example.com")).json()

    assert account["membership"]["orgId"] == str(organisation.id)


def test_role_never_comes_from_a_claim(client, flow):
    flow.configure_provider(create_members=True)

    headers = flow.sign_in("new@example.com", role="admin", roles=["admin"], groups=["admin"])

    assert client.get("/me", headers=headers).json()["membership"]["role"] == "member"


def test_suspended_member_is_refused(flow, suspended_member):
    assert flow.authorise_user(suspended_member.email)["error"] == "membership_suspended"


def test_subject_keeps_its_account_when_the_email_changes(client, flow, member):
    flow.sign_in(member.email)

    account = client.get("/me", headers=flow.sign_in("renamed@example.com")).json()

    assert account["user"]["id"] == str(member.user.id)


def test_second_subject_cannot_take_a_linked_account(flow, member):
    flow.sign_in(member.email)

    assert flow.authorise_user(member.email, sub="subject-2")["error"] == "account_conflict"


def test_accounts_are_linked_afresh_for_a_new_client_id(flow, member):
    flow.sign_in(member.email)

    flow.configure_provider(client_id="new-client")

    assert "code" in flow.authorise_user(member.email, sub="subject-2", aud="new-client")


def test_provider_cannot_sign_in_a_member_of_another_organisation(
    flow, create_member, other_organisation
):
    create_member("contractor@example.com", organisation=other_organisation)

    assert flow.authorise_user("contractor@example.com")["error"] == "account_conflict"


def test_linked_identity_is_refused_after_joining_another_organisation(
    session, flow, other_organisation
):
    flow.sign_in("new@example.com")

    add_member(session, other_organisation.id, "new@example.com", "New")
    session.commit()

    assert flow.authorise_user("new@example.com")["error"] == "account_conflict"


def test_tokens_are_refused_after_joining_another_organisation(
    client, session, flow, other_organisation
):
    headers = flow.sign_in("new@example.com")

    add_member(session, other_organisation.id, "new@example.com", "New")
    session.commit()

    assert client.get("/apps", headers=headers).status_code == 401


def test_tokens_work_after_joining_the_providers_organisation(client, session, flow, organisation):
    headers = flow.sign_in("new@example.com")

    add_member(session, organisation.id, "new@example.com", "New")
    session.commit()

    assert client.get("/apps", headers=headers).status_code == 200
