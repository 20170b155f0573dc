from sqlalchemy.orm import selectinload

from dropslip.api.fields import Body
from dropslip.api.pagination import Page, fetch_page
from dropslip.members.models import Member
from dropslip.tasks.models import Task, TaskStatus
from dropslip.tasks.queries import select_task_summaries
from dropslip.tasks.visibility import build_task_visibility


def fetch_live_task_page(member: Member, query: Body) -> Page[Task]:
    statement = select_task_summaries(build_task_visibility(member), Task.status == TaskStatus.IN_PROGRESS)
    return fetch_page(statement.options(selectinload(Task.position)), [Task.ref, Task.id], query)
