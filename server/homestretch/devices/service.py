from uuid import UUID

from sqlmodel import Session, col, select

from homestretch.devices.models import DeviceRow
from homestretch.devices.schemas import Device
from homestretch.users.ownership import find_owned_row
from homestretch.users.service import lock_user


def list_devices(db_session: Session, user_id: UUID) -> list[Device]:
    rows = db_session.exec(
        select(DeviceRow)
        .where(DeviceRow.user_id == user_id)
        .order_by(col(DeviceRow.name), col(DeviceRow.id))
    )
    return [Device.model_validate(row) for row in rows]


def save_device(db_session: Session, user_id: UUID, device: Device) -> None:
    lock_user(db_session, user_id)
    row = find_owned_row(db_session, DeviceRow, device.id, user_id)
    values = device.model_dump(by_alias=False)
    if row is None:
        db_session.add(DeviceRow(user_id=user_id, **values))
    else:
        row.sqlmodel_update(values)


def delete_device(db_session: Session, user_id: UUID, device_id: UUID) -> None:
    lock_user(db_session, user_id)
    row = find_owned_row(db_session, DeviceRow, device_id, user_id)
    if row is not None:
        db_session.delete(row)
