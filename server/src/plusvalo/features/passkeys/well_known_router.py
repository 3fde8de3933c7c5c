"""The files through which iOS and Android associate the app with the passkey domain."""

from fastapi import APIRouter

from plusvalo.features.passkeys.dependencies import RelyingPartyDependency

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(
    relying_party: RelyingPartyDependency,
) -> dict[str, object]:
    return {"webcredentials": {"apps": relying_party.apple_app_ids}}


@router.get("/assetlinks.json")
async def get_asset_links(relying_party: RelyingPartyDependency) -> list[dict[str, object]]:
    if not relying_party.android_fingerprints:
        return []
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": relying_party.android_package_name,
                "sha256_cert_fingerprints": relying_party.android_fingerprints,
            },
        }
    ]
