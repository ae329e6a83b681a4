rules_version = '2';

// Everything not allowed here is denied. Clients write only the preferences in their own user
// document; every other write goes through a callable function.
service cloud.firestore {
  match /databases/{database}/documents {
    // A session that release 1.0.0 began has no sessionId claim.
    function getSessionId() {
      return request.auth.token.get('sessionId', string(request.auth.token.auth_time));
    }

    // A change of number revokes the other sessions. Keep equal to functions/src/core/caller.ts.
    function isSessionValid(user) {
      return !('revocation' in user)
        || request.auth.token.get('sessionVersion', 0) == user.revocation.sessionVersion
        || getSessionId() == user.revocation.exemptSessionId;
    }

    // An ID token outlives its deleted account by up to an hour, so the user document must exist.
    function isOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && isSessionValid(get(/databases/$(database)/documents/users/$(request.auth.uid)).data);
    }

    function getProvider(providerId) {
      return get(/databases/$(database)/documents/providers/$(providerId)).data;
    }

    function canReadProvider(provider) {
      return provider.status == 'Verified' || isOwner(provider.userId);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isValidUserUpdate(user, changedKeys) {
      return changedKeys.hasOnly([
          'cityId', 'language', 'isProviderMode', 'areNotificationsEnabled', 'pushToken',
          'unreadSupportCount'
        ])
        && (!('unreadSupportCount' in changedKeys) || user.unreadSupportCount == 0)
        && (user.cityId == null || isText(user.cityId, 1, 64))
        && (user.pushToken == null || isText(user.pushToken, 1, 256))
        && user.language in ['fa', 'en']
        && user.isProviderMode is bool
        && user.areNotificationsEnabled is bool;
    }

    // Not isOwner: a deleted account may observe that its document is missing, and so sign out.
    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId
        && (resource == null || isSessionValid(resource.data));
      allow update: if request.auth != null && request.auth.uid == userId
        && isSessionValid(resource.data)
        && isValidUserUpdate(request.resource.data, request.resource.data.diff(resource.data).affectedKeys());
    }

    match /cities/{cityId} {
      allow read: if true;
    }

    match /categories/{categoryId} {
      allow read: if true;
    }

    match /listingShards/{shardId} {
      allow read: if true;
    }

    match /nameListings/{providerId} {
      allow read: if true;
    }

    match /providers/{providerId} {
      allow read: if canReadProvider(resource.data);
    }

    match /portfolio/{itemId} {
      allow read: if canReadProvider(getProvider(resource.data.providerId));
    }

    match /reviews/{reviewId} {
      allow read: if (resource.data.hidden == false && canReadProvider(getProvider(resource.data.providerId)))
        || isOwner(resource.data.authorId);
    }

    match /profileChanges/{providerId} {
      allow get: if isOwner(getProvider(providerId).userId);
    }

    match /callStatistics/{providerId} {
      allow get: if isOwner(getProvider(providerId).userId);
    }

    match /identityDocuments/{documentId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /licenses/{licenseId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /supportMessages/{messageId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /followUps/{followUpId} {
      allow read: if isOwner(resource.data.customerId) || isOwner(resource.data.providerUserId);
    }

    // The server sets readerId to the provider's user id only while the follow-up is Confirmed.
    match /followUpAddresses/{followUpId} {
      allow read: if isOwner(resource.data.customerId) || isOwner(resource.data.readerId);
    }

    match /agendaEntries/{entryId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.recipientId);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.providerUserId);
    }
  }
}
