from mastline.core.jobs import Job

JOBS: list[Job] = []
