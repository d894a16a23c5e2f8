from uuid import UUID, uuid4

import pytest

from mastline.changes.context import WriteContext
from mastline.core.database import open_session
from mastline.fuel.audits import record_fuel_audit
from mastline.fuel.sync import select_expired_audit_ids
from mastline.sites.lookup import lock_sites
from tests.support.fuel import create_fill, get_hours_ago, run_fuel_analysis


def create_audit(site, hours_ago, fuel_level_pct, hour_meter):
    with open_session() as session:
        [locked_site] = lock_sites(session, [UUID(site["id"])]).values()
        context = WriteContext(session=session, org_id=locked_site.org_id)
        audit = record_fuel_audit(
            context,
            task_id=uuid4(),
            site=locked_site,
            at=get_hours_ago(hours_ago),
            fuel_level_pct=fuel_level_pct,
            hour_meter=hour_meter,
        )
        context.commit()
    return audit.id


def get_ledger(device, audit_id):
    return device.get_record("fuelAudit", audit_id)["ledger"]


def test_first_audit_is_the_baseline(supervisor, metered_site):
    assert get_ledger(supervisor, create_audit(metered_site, 1, 60, 1000)) is None


@pytest.mark.parametrize(
    ("closing_pct", "unexplained_l", "is_finding"), [(30, 300, True), (54, 60, False)]
)
def test_audit_is_reconciled_with_the_approved_fills(
    technician, supervisor, metered_site, closing_pct, unexplained_l, is_finding
):
    create_audit(metered_site, 700, 60, 1000)
    for hours_ago in (800, 500, 200):
        fill = create_fill(technician, metered_site, at=get_hours_ago(hours_ago), litres=750)
        supervisor.apply("fuelFill.approve", {"id": fill["id"]})

    audit_id = create_audit(metered_site, 1, closing_pct, 1600)

    result = get_ledger(supervisor, audit_id)["result"]
    assert (result["unexplainedLitres"], result["isFinding"]) == (unexplained_l, is_finding)
    assert result["toleranceLitres"] == 244.6


def test_undecided_fill_makes_the_ledger_provisional(technician, supervisor, metered_site):
    create_audit(metered_site, 700, 60, 1000)
    audit_id = create_audit(metered_site, 1, 30, 1200)

    create_fill(technician, metered_site, at=get_hours_ago(300))

    ledger = get_ledger(supervisor, audit_id)
    assert (ledger["isProvisional"], ledger["filledLitres"], len(ledger["fills"])) == (True, 0, 1)


@pytest.mark.parametrize(("verb", "filled_l"), [("approve", 300), ("reject", 0)])
def test_decision_settles_the_ledger(technician, supervisor, metered_site, verb, filled_l):
    create_audit(metered_site, 700, 60, 1000)
    fill = create_fill(technician, metered_site, at=get_hours_ago(300))
    audit_id = create_audit(metered_site, 1, 30, 1200)

    supervisor.apply(f"fuelFill.{verb}", {"id": fill["id"], "reason": "No delivery"})

    ledger = get_ledger(supervisor, audit_id)
    assert (ledger["isProvisional"], ledger["filledLitres"]) == (False, filled_l)


def test_earlier_audit_that_arrives_late_becomes_the_baseline(supervisor, metered_site):
    audit_id = create_audit(metered_site, 1, 30, 1100)

    create_audit(metered_site, 700, 60, 1000)

    assert get_ledger(supervisor, audit_id)["result"]["unexplainedLitres"] == 50


def test_ledger_without_a_burn_rate_shows_consumption_only(supervisor, site):
    create_audit(site, 700, 60, 1000)

    ledger = get_ledger(supervisor, create_audit(site, 1, 30, 1100))

    assert (ledger["consumedLitres"], ledger["missingInput"]) == (300, "no_burn_rate")


def test_new_burn_rate_completes_an_old_ledger(supervisor, site):
    create_audit(site, 2000, 60, 1000)
    audit_id = create_audit(site, 1000, 30, 1100)
    run_fuel_analysis()

    supervisor.apply("site.update", {"id": site["id"], "burnRateLph": 2.5})
    run_fuel_analysis()

    assert get_ledger(supervisor, audit_id)["result"]["unexplainedLitres"] == 50


def test_lower_hour_meter_gives_no_result(supervisor, metered_site):
    create_audit(metered_site, 700, 60, 1000)

    ledger = get_ledger(supervisor, create_audit(metered_site, 1, 30, 20))

    assert (ledger["result"], ledger["missingInput"]) == (None, "hour_meter_unusable")


def test_last_two_audits_never_expire(site, db_session):
    audit_ids = [create_audit(site, hours_ago, 50, 1000) for hours_ago in (3000, 2000, 1000)]

    assert db_session.exec(select_expired_audit_ids(get_hours_ago(0))).all() == audit_ids[:1]
