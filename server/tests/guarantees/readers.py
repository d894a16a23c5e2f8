"""Runs everything that reads stored input: a value that was accepted must not fail later."""

from datetime import UTC, datetime

from mastline.reports.registry import REPORTS
from mastline.scheduler import JOBS, run_job_now
from tests.guarantees.sending import send_request


def assert_stored_data_is_readable(installation):
    admin = installation.callers["admin"]
    erp_settings = {"erpExportEnabled": True, "url": installation.target.erp_url}
    admin.request("PUT", "/erp/settings", erp_settings).raise_for_status()
    for job in JOBS.values():
        run_job_now(job)

    assert admin.get("/erp/exports").json()["exports"][0]["status"] == "sent"
    query = {"month": f"{datetime.now(UTC):%Y-%m}"}
    report_paths = [f"/console/reports/{name}.csv" for name in REPORTS]
    for path in ["/changes", "/console/tickets", *report_paths]:
        assert send_request(admin, f"GET {path}", {"query": query}).status_code == 200, path
