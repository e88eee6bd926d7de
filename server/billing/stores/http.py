from http import HTTPStatus
from typing import TypeVar

import requests
from django.conf import settings
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from billing.stores.base import InvalidReceiptError, StoreUnavailableError

UNKNOWN_PURCHASE_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class StoreModel(BaseModel):
    """A store's JSON object, whose keys are camelCase."""

    model_config = ConfigDict(alias_generator=to_camel)


Resource = TypeVar("Resource", bound=StoreModel)


def send_store_request(method: str, url: str, *, bearer_token: str) -> requests.Response:
    try:
        response = requests.request(
            method,
            url,
            headers={"Authorization": f"Bearer {bearer_token}"},
            timeout=settings.STORE_TIMEOUT_SECONDS,
        )
    except requests.RequestException as error:
        raise StoreUnavailableError("The store did not respond.") from error
    if response.status_code in UNKNOWN_PURCHASE_STATUSES:
        raise InvalidReceiptError("The store does not know this purchase.")
    if not response.ok:
        raise StoreUnavailableError(f"The store responded with status {response.status_code}.")
    return response


def fetch_store_resource(
    resource_class: type[Resource], url: str, *, bearer_token: str
) -> Resource:
    response = send_store_request("GET", url, bearer_token=bearer_token)
    try:
        return resource_class.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError("The store's response is malformed.") from error
