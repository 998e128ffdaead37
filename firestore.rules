rules_version = '2';

// Whatever no rule allows is denied: every delete, `deletedUsers`, and any other path.
// The shapes mirror lib/sync/documents.ts. Rules cannot inspect list entries; the app validates them.
service cloud.firestore {
  match /databases/{database}/documents/users/{uid} {
    // A deleted account's ID token stays valid for up to an hour.
    function isOwner() {
      return request.auth != null
        && request.auth.uid == uid
        && 'email' in request.auth.token
        && !exists(/databases/$(database)/documents/deletedUsers/$(uid));
    }

    // Only the verifyPurchase function sets this claim.
    function isPro() {
      return request.auth.token.get('proExpiresAtMs', 0) > request.time.toMillis();
    }

    function getStored(field, defaultValue) {
      return resource == null ? defaultValue : resource.data.get(field, defaultValue);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isList(value, maxCount) {
      return value is list && value.size() <= maxCount;
    }

    // Demanding `revision == stored + 1` would report an ordinary conflict as permission-denied.
    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.concat(['revision']).toSet()
        && data.revision is int
        && data.revision > 0;
    }

    function isDocument(data, fields) {
      return hasExactly(data, fields.concat(['schemaVersion']))
        && data.schemaVersion == 1
        && getStored('schemaVersion', 1) <= data.schemaVersion;
    }

    match /sites/{siteId} {
      function isTombstone(data) {
        return hasExactly(data, ['deleted']) && data.deleted == true;
      }

      function isSite(data) {
        return isDocument(data, [
            'domain', 'displayName', 'platform', 'createdAtMs', 'sortOrder', 'keywords', 'competitors'
          ])
          && isText(data.domain, 253)
          && data.domain.matches('[a-z0-9-]+([.][a-z0-9-]+)+')
          && (data.displayName == null || isText(data.displayName, 160))
          && data.platform in ['wordpress', 'shopify', 'wix', 'squarespace', 'webflow', 'other', 'unknown']
          && data.createdAtMs is int
          && data.sortOrder is int
          && isList(data.keywords, 10000)
          && isList(data.competitors, 1000)
          && (isPro() || getStored('competitors', []).hasAll(data.competitors));
      }

      allow read: if isOwner();
      allow create, update: if isOwner()
        && siteId.size() <= 64
        && !getStored('deleted', false)
        && (isTombstone(request.resource.data) || isSite(request.resource.data));
    }

    match /settings/{name} {
      function isPreferences(data) {
        return isDocument(data, ['language']) && data.language in ['en', 'tr'];
      }

      function isReport(data) {
        return isDocument(data, ['sections'])
          && isList(data.sections, 50)
          && data.sections.join('').size() <= 2000;
      }

      function isLogo(data) {
        return isDocument(data, ['logo'])
          && (data.logo == null || data.logo == getStored('logo', null)
            || (isPro() && isText(data.logo, 700000)));
      }

      allow read: if isOwner();
      allow create, update: if isOwner() && (
        (name == 'preferences' && isPreferences(request.resource.data))
        || (name == 'report' && isReport(request.resource.data))
        || (name == 'logo' && isLogo(request.resource.data)));
    }
  }
}
