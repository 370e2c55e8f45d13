rules_version = '2';

// A collection or an operation that is not listed here is denied. The server and the office bypass these rules.
// docs/security.md describes the access model.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- The caller

    function getDocument(collectionId, documentId) {
      return get(/databases/$(database)/documents/$(collectionId)/$(documentId)).data;
    }

    function getSession() {
      return getDocument('sessions', request.auth.token.sessionId);
    }

    // An ID token stays valid for an hour after sign-out, so the session document decides.
    function hasSession() {
      return request.auth != null && getSession().userId == request.auth.uid;
    }

    function isCaller(userId) {
      return hasSession() && userId == request.auth.uid;
    }

    function getMembership(unitId) {
      return getDocument('memberships', request.auth.uid + '_' + unitId);
    }

    function isUnitMember(unitId) {
      return hasSession() && getMembership(unitId).userId == request.auth.uid;
    }

    function isProjectMember(projectId) {
      return hasSession() && getDocument('projectMembers', request.auth.uid + '_' + projectId).userId == request.auth.uid;
    }

    // A new occupant must not see the previous occupant's records.
    function isInCallerHistory(unitId, time) {
      return isUnitMember(unitId) && time >= getMembership(unitId).historyStartAt;
    }

    // `chatId` is room_{projectId} or office_{membershipId}.
    function isChatMember(chatId) {
      return chatId.matches('room_.+')
        ? isProjectMember(chatId['room_'.size():chatId.size()])
        : chatId.matches('office_.+') && isCaller(getDocument('memberships', chatId['office_'.size():chatId.size()]).userId);
    }

    // Without this, reading or deleting a missing document is denied, and a retry could not tell that from a refusal.
    function isMissing() {
      return resource == null && hasSession();
    }

    function isVisible(content) {
      return content.hidden == false || content.authorId == request.auth.uid;
    }

    // ---- Client writes

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isUnchanged(fieldName) {
      return !(fieldName in getChangedFields());
    }

    function isString(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    // The character class is the one that isBlankText in domain/src/text.ts ignores.
    function isNonBlankString(value, maxLength) {
      return isString(value, maxLength)
        && !value.matches('[\\s\\v\\p{Z}\\x{00AD}\\x{200B}-\\x{200F}\\x{202A}-\\x{202E}\\x{2060}\\x{FEFF}]*');
    }

    function isPhotoKeyAt(photoKeys, index) {
      return photoKeys.size() <= index || isNonBlankString(photoKeys[index], 200);
    }

    function hasTextOrPhotos(content) {
      return content.photoKeys is list
        && content.photoKeys.size() <= 4
        && isPhotoKeyAt(content.photoKeys, 0)
        && isPhotoKeyAt(content.photoKeys, 1)
        && isPhotoKeyAt(content.photoKeys, 2)
        && isPhotoKeyAt(content.photoKeys, 3)
        && (content.photoKeys.size() > 0 ? isString(content.text, 2000) : isNonBlankString(content.text, 2000));
    }

    function isNewContentByCaller(content) {
      return content.authorId == request.auth.uid
        && content.authorName == getDocument('users', request.auth.uid).displayName
        && content.authorName != ''
        && content.createdAt == request.time
        && content.hidden == false;
    }

    // ---- Accounts

    match /users/{userId} {
      function isChannelPreference(preferences, kind) {
        return !(kind in preferences)
          || (preferences[kind].size() == 2
            && preferences[kind].isAlertEnabled is bool
            && preferences[kind].isEmailEnabled is bool);
      }

      function isNotificationPreferences(preferences) {
        return preferences is map
          && preferences.keys().hasOnly(['invoice', 'payment', 'package', 'announcement', 'office_message', 'booking', 'repair'])
          && isChannelPreference(preferences, 'invoice')
          && isChannelPreference(preferences, 'payment')
          && isChannelPreference(preferences, 'package')
          && isChannelPreference(preferences, 'announcement')
          && isChannelPreference(preferences, 'office_message')
          && isChannelPreference(preferences, 'booking')
          && isChannelPreference(preferences, 'repair');
      }

      allow get: if isCaller(userId);
      allow update: if isCaller(userId)
        && getChangedFields().hasOnly(['displayName', 'locale', 'lockMode', 'notificationPreferences'])
        && (isUnchanged('displayName') || isNonBlankString(request.resource.data.displayName, 60))
        && request.resource.data.locale in ['th', 'en']
        && request.resource.data.lockMode in ['off', 'pin', 'biometric']
        && isNotificationPreferences(request.resource.data.get('notificationPreferences', {}));
    }

    // The only rule without hasSession(): a device learns of its sign-out by reading that its session is gone.
    match /sessions/{sessionId} {
      allow get: if request.auth != null && request.auth.token.sessionId == sessionId;
    }

    match /devices/{deviceId} {
      function isPushToken(pushToken) {
        return pushToken == null || isString(pushToken, 1024);
      }

      allow read: if isCaller(resource.data.userId);
      allow update: if isCaller(resource.data.userId)
        && getSession().deviceId == deviceId
        && getChangedFields().hasOnly(['lastSeen', 'pushToken'])
        && (isUnchanged('lastSeen') || request.resource.data.lastSeen == request.time)
        && isPushToken(request.resource.data.get('pushToken', null));
    }

    match /notifications/{notificationId} {
      allow read: if isCaller(resource.data.userId);
      allow update: if isCaller(resource.data.userId)
        && getChangedFields().hasOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /memberships/{membershipId} {
      allow read: if isCaller(resource.data.userId);
    }

    match /projectMembers/{projectMemberId} {
      allow read: if isCaller(resource.data.userId);
    }

    // ---- Records of a unit

    match /units/{unitId} {
      allow get: if isUnitMember(unitId);
    }

    match /invoices/{invoiceId} {
      allow read: if isUnitMember(resource.data.unitId);
    }

    match /paymentReports/{reportId} {
      allow read: if isUnitMember(resource.data.unitId);
    }

    match /receipts/{receiptId} {
      allow read: if isUnitMember(resource.data.unitId);
    }

    match /bookings/{bookingId} {
      allow read: if isUnitMember(resource.data.unitId);
    }

    match /packages/{packageId} {
      allow read: if resource.data.status == 'waiting' && isUnitMember(resource.data.unitId);
      allow read: if isInCallerHistory(resource.data.unitId, resource.data.collectedAt);
    }

    match /vehicleVisits/{visitId} {
      allow read: if isInCallerHistory(resource.data.unitId, resource.data.entryAt);
    }

    match /repairRequests/{requestId} {
      allow read: if isInCallerHistory(resource.data.unitId, resource.data.createdAt);
    }

    // ---- Records of a project

    match /projects/{projectId} {
      allow get: if isProjectMember(projectId);
    }

    match /announcements/{announcementId} {
      allow read: if isProjectMember(resource.data.projectId);
    }

    match /facilities/{facilityId} {
      allow read: if isProjectMember(resource.data.projectId);
    }

    match /facilityAvailability/{availabilityId} {
      allow get: if isMissing();
      allow read: if isProjectMember(resource.data.projectId);
    }

    // ---- Chat and community

    match /chats/{chatId}/messages/{messageId} {
      allow get: if resource == null && isChatMember(chatId);
      allow read: if isChatMember(chatId) && isVisible(resource.data);
      allow create: if isChatMember(chatId)
        && hasExactFields(request.resource.data, ['authorId', 'authorName', 'senderType', 'text', 'photoKeys', 'createdAt', 'hidden'])
        && isNewContentByCaller(request.resource.data)
        && hasTextOrPhotos(request.resource.data)
        && request.resource.data.senderType == 'resident';
    }

    // A uid has no underscore, so the prefix of `markerId` identifies its owner even when the document is missing.
    match /readMarkers/{markerId} {
      allow get: if hasSession() && markerId.matches(request.auth.uid + '_.+');
      allow list: if isCaller(resource.data.userId);
      allow create, update: if isCaller(request.resource.data.userId)
        && hasExactFields(request.resource.data, ['userId', 'chatId', 'lastReadAt'])
        && markerId == request.auth.uid + '_' + request.resource.data.chatId
        && isChatMember(request.resource.data.chatId)
        && request.resource.data.lastReadAt == request.time;
    }

    match /posts/{postId} {
      allow get, delete: if isMissing();
      allow read: if isProjectMember(resource.data.projectId) && isVisible(resource.data);
      allow create: if isProjectMember(request.resource.data.projectId)
        && hasExactFields(request.resource.data, ['projectId', 'authorId', 'authorName', 'text', 'photoKeys', 'createdAt', 'hidden', 'commentCount'])
        && isNewContentByCaller(request.resource.data)
        && hasTextOrPhotos(request.resource.data)
        && request.resource.data.commentCount is int
        && request.resource.data.commentCount == 0;
      allow delete: if isCaller(resource.data.authorId);
    }

    match /comments/{commentId} {
      function isOnVisiblePost(comment) {
        let post = getDocument('posts', comment.postId);
        return post.projectId == comment.projectId && post.hidden == false;
      }

      allow get, delete: if isMissing();
      allow read: if isProjectMember(resource.data.projectId) && isVisible(resource.data);
      allow create: if isProjectMember(request.resource.data.projectId)
        && hasExactFields(request.resource.data, ['projectId', 'postId', 'authorId', 'authorName', 'text', 'createdAt', 'hidden'])
        && isNewContentByCaller(request.resource.data)
        && isNonBlankString(request.resource.data.text, 2000)
        && isOnVisiblePost(request.resource.data);
      allow delete: if isCaller(resource.data.authorId);
    }

    // The id allows one report for each reporter and target, and its suffix identifies the reporter.
    match /contentReports/{reportId} {
      function hasTargetInProject(report) {
        return report.targetType == 'message'
          ? exists(/databases/$(database)/documents/chats/$('room_' + report.projectId)/messages/$(report.targetId))
          : getDocument({'post': 'posts', 'comment': 'comments'}[report.targetType], report.targetId).projectId == report.projectId;
      }

      allow get: if hasSession() && reportId.matches('.+_' + request.auth.uid);
      allow list: if isCaller(resource.data.reporterId);
      allow create: if isProjectMember(request.resource.data.projectId)
        && hasExactFields(request.resource.data, ['targetType', 'targetId', 'reporterId', 'projectId', 'reason', 'createdAt'])
        && request.resource.data.reporterId == request.auth.uid
        && reportId == request.resource.data.targetType + '_' + request.resource.data.targetId + '_' + request.auth.uid
        && isNonBlankString(request.resource.data.reason, 500)
        && request.resource.data.createdAt == request.time
        && hasTargetInProject(request.resource.data);
    }

    // The prefix of `blockId` decides `get` and `delete`, so that nobody can probe whether another user has blocked them.
    match /blocks/{blockId} {
      allow get, delete: if hasSession() && blockId.matches(request.auth.uid + '_.+');
      allow list: if isCaller(resource.data.blockerId);
      allow create, update: if isCaller(request.resource.data.blockerId)
        && hasExactFields(request.resource.data, ['blockerId', 'blockedId', 'blockedName'])
        && blockId == request.auth.uid + '_' + request.resource.data.blockedId
        && isNonBlankString(request.resource.data.blockedId, 128)
        && request.resource.data.blockedId != request.auth.uid
        && isString(request.resource.data.blockedName, 60);
    }
  }
}
