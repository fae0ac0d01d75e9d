from tappa.jobs.job import Job

JOBS: list[Job] = []
