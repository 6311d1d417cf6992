from uuid import UUID

from fastapi import APIRouter

from homestretch.auth.dependencies import CurrentUser
from homestretch.dependencies import DbSession
from homestretch.devices import service
from homestretch.devices.schemas import Device
from homestretch.errors import ApiError, ErrorCode

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("")
def list_devices(db_session: DbSession, user: CurrentUser) -> list[Device]:
    return service.list_devices(db_session, user.id)


@router.put("/{device_id}")
def save_device(
    device_id: UUID, device: Device, db_session: DbSession, user: CurrentUser
) -> Device:
    """Creates or replaces the device."""
    if device.id != device_id:
        message = f"body id {device.id} differs from device_id {device_id}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    service.save_device(db_session, user.id, device)
    return device


@router.delete("/{device_id}", status_code=204)
def delete_device(device_id: UUID, db_session: DbSession, user: CurrentUser) -> None:
    """Also succeeds for an id that is not stored, so that it can be retried."""
    service.delete_device(db_session, user.id, device_id)
