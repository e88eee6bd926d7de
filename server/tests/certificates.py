"""Generates keys and certificate chains shaped like the App Store's."""

import base64
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    def encode_certificate(self) -> bytes:
        return self.certificate.public_bytes(serialization.Encoding.DER)


class CertificateChain:
    def __init__(self, leaf_oid: str = APPLE_LEAF_OID) -> None:
        self.root = _create_signer("Test root", None, is_authority=True)
        self.intermediate = _create_signer(
            "Test intermediate", self.root, is_authority=True, marker_oid=APPLE_INTERMEDIATE_OID
        )
        self.leaf = _create_signer(
            "Test leaf", self.intermediate, is_authority=False, marker_oid=leaf_oid
        )

    def sign_payload(self, payload: dict[str, object]) -> str:
        x5c = [
            base64.b64encode(signer.encode_certificate()).decode()
            for signer in (self.leaf, self.intermediate, self.root)
        ]
        return jwt.encode(payload, self.leaf.key, "ES256", headers={"x5c": x5c})


def encode_private_key(key) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def encode_public_key(key) -> str:
    pem = serialization.Encoding.PEM
    return key.public_bytes(pem, serialization.PublicFormat.SubjectPublicKeyInfo).decode()


def _create_signer(common_name, issuer, *, is_authority, marker_oid=None) -> Signer:
    key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
            critical=False,
        )
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer_key, hashes.SHA256()))
