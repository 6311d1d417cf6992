"""Registers every table on `metadata`, for Alembic and for code that walks all tables."""

from sqlmodel import SQLModel

import homestretch.auth.models
import homestretch.body.models
import homestretch.classes.models
import homestretch.devices.models
import homestretch.enrollments.models
import homestretch.exports.models
import homestretch.leaderboards.models
import homestretch.manuals.models
import homestretch.plans.models
import homestretch.push.models
import homestretch.sync.models
import homestretch.users.models
import homestretch.workouts.models  # noqa: F401

metadata = SQLModel.metadata
