"""The status code that each caller gets for a request that names the target's records."""

NON_USERS = ("anonymous", "api_key", "foreign_api_key", "deactivated_user")
TECHNICIANS = ("technician", "colleague", "outside_technician")
SUPERVISORS = ("supervisor", "outside_supervisor")
USERS = (*TECHNICIANS, *SUPERVISORS, "admin", "foreign_admin")
OUTSIDE_USERS = ("outside_technician", "outside_supervisor", "foreign_admin")

ANYONE = dict.fromkeys((*NON_USERS, *USERS), 200)
API_KEY = {**dict.fromkeys(ANYONE, 401), "api_key": 200, "foreign_api_key": 404}
ANY_USER = {**ANYONE, **dict.fromkeys(NON_USERS, 401)}
ANY_SUPERVISOR = {**ANY_USER, **dict.fromkeys(TECHNICIANS, 403)}
ANY_ADMIN = {**ANY_SUPERVISOR, **dict.fromkeys(SUPERVISORS, 403)}
ORGANISATION_SUPERVISOR = {**ANY_SUPERVISOR, "foreign_admin": 404}
ORGANISATION_ADMIN = {**ANY_ADMIN, "foreign_admin": 404}
MEMBER_MANAGER = {**ORGANISATION_SUPERVISOR, "outside_supervisor": 403}
SITE_USER = {**ANY_USER, **dict.fromkeys(OUTSIDE_USERS, 404)}
# The role is checked before the scope, or after it.
SITE_SUPERVISOR = {**SITE_USER, **dict.fromkeys(TECHNICIANS, 403)}
SITE_USER_IF_SUPERVISOR = {**SITE_USER, "technician": 403, "colleague": 403}
ASSIGNEE_OR_SUPERVISOR = {**SITE_USER, "colleague": 403}
AUTHOR = {**SITE_SUPERVISOR, "admin": 403}
PROFILE_OWNER = {**ANY_USER, **dict.fromkeys(USERS, 403), "technician": 200}
RECIPIENT = {**ANY_USER, **dict.fromkeys(USERS, 404), "technician": 200}
