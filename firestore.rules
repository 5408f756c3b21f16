rules_version = '2';

// Everything not allowed here is denied. A client writes only documents that it owns; the server
// writes the rest, roles included.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isMember(teamId) {
      return isSignedIn() && exists(getPath('teamCoaches', teamId + '_' + request.auth.uid));
    }

    function isOwner(data) {
      return isCaller(data.ownerId) && isMember(data.teamId);
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // Counts code points, as the app's schemas do; size() would count an emoji twice.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // Composite ids use "_" as their separator, so a client-chosen id has none.
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    // Rules have no loops. Only a list of strings is unchanged by joining and splitting.
    function isIdList(value) {
      return value is list && value.join(',').split(',') == value
        && (value.join(',') + ',').matches('([A-Za-z0-9-]{1,64},)+');
    }

    function hasRevisionFields(data) {
      return isId(data.editId) && isCaller(data.editedBy)
        && (data.baseEditId == null || isId(data.baseEditId));
    }

    function isLibraryCreation(itemId, data, fields) {
      return isId(itemId) && isOwner(data) && data.archived == false && hasRevisionFields(data)
        && hasExactKeys(data, fields.concat(['teamId', 'ownerId', 'archived', 'editId', 'baseEditId', 'editedBy']));
    }

    // An edit that is not based on the stored revision goes through the server, which applies it
    // and records whose edit it replaced.
    function isRevision(data, fields) {
      return hasRevisionFields(data) && resource.data.editId in [data.baseEditId, data.editId]
        && changesOnly(fields.concat(['editId', 'baseEditId', 'editedBy']));
    }

    function isLibraryRevision(data, fields) {
      return isOwner(resource.data) && !resource.data.archived && isRevision(data, fields);
    }

    match /coaches/{coachId} {
      function isValidCoach(data) {
        return hasExactKeys(data, ['email', 'displayName', 'createdAt'])
          && data.email == request.auth.token.email
          && isText(data.displayName, 1, 60) && data.createdAt is timestamp;
      }

      allow get: if isCaller(coachId);
      allow create, update: if isCaller(coachId) && isValidCoach(request.resource.data);

      match /editReceipts/{editId} {
        allow get: if isCaller(coachId);
        allow create: if isCaller(coachId)
          && hasExactKeys(request.resource.data, ['didOverwrite', 'expiresAt'])
          && request.resource.data.didOverwrite == false
          && request.resource.data.expiresAt is timestamp;
      }
    }

    match /teams/{teamId} {
      allow get: if isMember(teamId);
      allow update: if isMember(teamId) && isCaller(resource.data.headCoachId)
        && isRevision(request.resource.data, ['name', 'season'])
        && isText(request.resource.data.name, 2, 40)
        && isText(request.resource.data.season, 1, 20);
    }

    match /teamCoaches/{membershipId} {
      allow read: if isCaller(resource.data.coachId) || isMember(resource.data.teamId);
    }

    match /invites/{inviteId} {
      allow read: if isSignedIn() && request.auth.token.email_verified == true
        && resource.data.email == request.auth.token.email.lower();
      allow read: if isMember(resource.data.teamId);
    }

    // Only a query that fixes playerCode to a value satisfies this condition.
    match /players/{playerId} {
      allow list: if isSignedIn() && resource.data.playerCode.size() == 8;
    }

    match /rosterEntries/{rosterEntryId} {
      allow read: if isMember(resource.data.teamId);
    }

    match /drills/{drillId} {
      function getDrillFields() {
        return ['name', 'zone', 'shotType', 'targetAttempts', 'timeLimitMin', 'notes'];
      }

      function isValidDrill(data) {
        return isText(data.name, 1, 60) && isText(data.notes, 0, 500)
          && data.zone in ['paint', 'midrange', 'corner3', 'wing3', 'top3', 'freethrow']
          && data.shotType in ['catch', 'offdribble', 'freethrow']
          && (data.zone == 'freethrow') == (data.shotType == 'freethrow')
          && isInteger(data.targetAttempts, 1, 500)
          && (data.timeLimitMin == null || isInteger(data.timeLimitMin, 1, 120));
      }

      allow read: if isMember(resource.data.teamId);
      allow create: if isLibraryCreation(drillId, request.resource.data, getDrillFields())
        && isValidDrill(request.resource.data);
      allow update: if isLibraryRevision(request.resource.data, getDrillFields())
        && isValidDrill(request.resource.data);
    }

    match /workouts/{workoutId} {
      function getWorkoutFields() {
        return ['name', 'description', 'drillIds', 'version'];
      }

      function isValidWorkout(data, version) {
        return isText(data.name, 1, 60) && isText(data.description, 0, 500)
          && isIdList(data.drillIds) && isInteger(data.drillIds.size(), 1, 20)
          && data.version == version;
      }

      allow read: if isMember(resource.data.teamId);
      allow create: if isLibraryCreation(workoutId, request.resource.data, getWorkoutFields())
        && isValidWorkout(request.resource.data, 1);
      allow update: if isLibraryRevision(request.resource.data, getWorkoutFields())
        && isValidWorkout(request.resource.data, resource.data.version + 1);
    }

    // An item's id is {workoutId}_{position}, and it belongs to the workout's owner.
    match /workoutItems/{itemId} {
      function getWorkout() {
        return getAfter(getPath('workouts', itemId.split('_')[0])).data;
      }

      function isListedItem(data, workout) {
        return isOwner(workout)
          && hasExactKeys(data, ['teamId', 'workoutId', 'drillId', 'position'])
          && data.teamId == workout.teamId && isId(data.workoutId) && data.position is int
          && itemId == data.workoutId + '_' + string(data.position)
          && data.drillId == workout.drillIds[data.position];
      }

      function isSurplusItem(workout) {
        return isOwner(workout) && int(itemId.split('_')[1]) >= workout.drillIds.size();
      }

      allow read: if isMember(resource.data.teamId);
      allow create, update: if isListedItem(request.resource.data, getWorkout());
      allow delete: if isSurplusItem(getWorkout());
    }

    // The items of `drills` and `playerIds` exceed the rules' evaluation limit; a trigger checks them.
    match /assignments/{assignmentId} {
      function isAssignable(collection, itemId, teamId) {
        let item = get(getPath(collection, itemId)).data;
        return item.teamId == teamId && !item.archived;
      }

      function hasAssignableItem(data) {
        return data.workoutId == null
          ? data.workoutVersion == null && isAssignable('drills', data.drillId, data.teamId)
          : data.drillId == null && data.workoutVersion is int
            && isAssignable('workouts', data.workoutId, data.teamId);
      }

      function isValidAssignment(data) {
        return hasExactKeys(data, ['teamId', 'createdBy', 'workoutId', 'workoutVersion', 'drillId',
            'name', 'drills', 'playerIds', 'dueAt', 'status', 'seriesId', 'seriesIndex', 'seriesLength'])
          && isText(data.name, 1, 60) && data.status in ['scheduled', 'open']
          && data.drills is list && isInteger(data.drills.size(), 1, 20)
          && data.playerIds is list && isInteger(data.playerIds.size(), 1, 30)
          && data.dueAt is timestamp && isInteger(data.dueAt.year(), 2000, 2099)
          && data.dueAt > request.time - duration.value(24, 'h')
          && (data.seriesId == null || isId(data.seriesId))
          && isInteger(data.seriesLength, 1, 12) && isInteger(data.seriesIndex, 0, data.seriesLength - 1);
      }

      allow read: if isMember(resource.data.teamId);
      // Lets a screen listen to an assignment that is still in the outbox.
      allow get: if isSignedIn() && resource == null;
      allow create: if isCaller(request.resource.data.createdBy)
        && isMember(request.resource.data.teamId) && isId(assignmentId)
        && isValidAssignment(request.resource.data) && hasAssignableItem(request.resource.data);
    }

    match /assignmentTargets/{targetId} {
      allow read: if isMember(resource.data.teamId);
    }

    match /ledgers/{ledgerId} {
      allow read: if isMember(resource.data.teamId);
    }

    match /feedEvents/{eventId} {
      allow read: if isMember(resource.data.teamId);
    }

    // Values are left to the trigger, which rejects a bad result with a reason and logs it.
    match /shotResults/{resultId} {
      allow read: if isMember(resource.data.teamId);
      allow create: if isCaller(request.resource.data.playerId)
        && exists(getPath('players', request.auth.uid))
        && hasExactKeys(request.resource.data, ['assignmentId', 'playerId', 'drillId', 'zone',
            'made', 'attempted', 'isThree', 'recordedAt']);
    }
  }
}
