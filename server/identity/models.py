import uuid

from django.db import models


class Install(models.Model):
    """One installation of the app. Its install id is a credential, so only a digest is stored."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    install_id_digest = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)
