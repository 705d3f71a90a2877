rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions use the Admin SDK, which skips the rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token stays valid for up to an hour after its revocation or its account's deletion.
    function isTokenRevoked() {
      let uidHash = hashing.sha256(request.auth.uid).toHexString().lower();
      let revocation = /databases/$(database)/documents/tokenRevocations/$(uidHash);
      return exists(revocation)
        && request.auth.token.auth_time < get(revocation).data.minAuthTimeSeconds;
    }

    function isSignedIn() {
      return request.auth != null && !isTokenRevoked();
    }

    match /users/{uid} {
      function isOwner() {
        return isSignedIn() && request.auth.uid == uid;
      }

      function isText(value, maxLength) {
        return value is string && value.trim().size() > 0 && value.size() <= maxLength;
      }

      function isValidConsent(consent) {
        return consent is map
          && consent.keys().hasOnly(['granted', 'providerName', 'updatedAt'])
          && consent.granted is bool
          && isText(consent.providerName, 100)
          && consent.updatedAt.matches('\\d{4}-\\d{2}-\\d{2}T\\d{2}:\\d{2}:\\d{2}(\\.\\d{3})?Z');
      }

      // Roles, entitlements and every other field belong to the server.
      function isValidChange(previousUser) {
        let user = request.resource.data;
        return user.diff(previousUser).affectedKeys().hasOnly(['displayName', 'aiConsent'])
          && (!('displayName' in user) || isText(user.displayName, 30))
          && (!('aiConsent' in user) || isValidConsent(user.aiConsent));
      }

      allow get: if isOwner();
      allow create: if isOwner() && isValidChange({});
      allow update: if isOwner() && isValidChange(resource.data);
    }

    match /partnerships/{partnershipId} {
      function isActiveMember(partnership) {
        return partnership.status == 'active' && request.auth.uid in partnership.memberUids;
      }

      function canReadSubcollection() {
        let partnership = /databases/$(database)/documents/partnerships/$(partnershipId);
        return isSignedIn() && isActiveMember(get(partnership).data);
      }

      allow read: if isSignedIn() && isActiveMember(resource.data);

      match /commitments/{commitmentId} {
        allow read: if canReadSubcollection();
      }

      match /events/{eventId} {
        allow read: if canReadSubcollection();
      }
    }
  }
}
