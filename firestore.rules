rules_version = '2';

// A path without a rule is denied. The limits mirror domain/src/logbook/schemas.ts.
// Reading an absent field is an error, which denies the request, so required fields need no list.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isNumber(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isCount(value) {
      return value is int && value >= 1 && value <= 99;
    }

    function isUuid(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isInstant(value) {
      return isDate(value[0:10])
        && value.matches('.{10}T([01][0-9]|2[0-3])(:[0-5][0-9]){2}([.][0-9]{1,9})?Z');
    }

    // A phone uses the key as a file name.
    function isPhotoKey(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9._-]{0,199}');
    }

    // Rules have no loops. The list equals its joined and split form only if it holds strings.
    function isLicenceNumberList(value) {
      return value == []
        || (value.size() <= 99
          && value.join(',').matches('[^,]{1,32}(,[^,]{1,32})*')
          && value.join(',').split(',') == value);
    }

    function hasSyncFields(data, documentId) {
      return isUuid(documentId)
        && data.id == documentId
        && isInstant(data.updatedAt)
        && data.syncedAt == request.time;
    }

    function isTombstone(data, parentIdField) {
      return data.keys().hasOnly(['id', parentIdField, 'updatedAt', 'deletedAt', 'syncedAt'])
        && isInstant(data.deletedAt);
    }

    function isTrip(data) {
      return data.keys().hasOnly([
          'id', 'userId', 'date', 'areaId', 'subareaId', 'startTime', 'endTime', 'anglers',
          'guided', 'clientLicenceNumbers', 'guideStatus', 'updatedAt', 'syncedAt'
        ])
        && isDate(data.date)
        && isText(data.areaId, 1, 64)
        && (!('subareaId' in data) || isText(data.subareaId, 1, 64))
        && isInstant(data.startTime)
        && (!('endTime' in data) || isInstant(data.endTime))
        && isCount(data.anglers)
        && data.guided is bool
        && isLicenceNumberList(data.clientLicenceNumbers)
        && data.guideStatus in ['draft', 'due', 'failed'];
    }

    function isEnhancedData(data) {
      return data.keys().hasOnly([
          'adiposeClipped', 'hatcheryMark', 'depthM', 'gear', 'scaleSample', 'sharedAt'
        ])
        && data.adiposeClipped in ['yes', 'no', 'unknown']
        && (!('hatcheryMark' in data) || isText(data.hatcheryMark, 0, 100))
        && (!('depthM' in data) || isNumber(data.depthM, 0, 1000))
        && data.gear in ['troll', 'mooch', 'jig', 'fly', 'other']
        && data.scaleSample is bool
        && (!('sharedAt' in data) || data.sharedAt is string);
    }

    function isCatch(data) {
      return data.keys().hasOnly([
          'id', 'tripId', 'speciesId', 'disposition', 'count', 'lengthCm', 'weightKg', 'time',
          'lat', 'lon', 'areaId', 'subareaId', 'origin', 'photoKey', 'notes', 'enhanced',
          'updatedAt', 'syncedAt'
        ])
        && isText(data.speciesId, 1, 64)
        && data.disposition in ['kept', 'released']
        && isCount(data.count)
        && (!('lengthCm' in data) || isNumber(data.lengthCm, 1, 300))
        && (!('weightKg' in data) || (data.weightKg > 0 && data.weightKg <= 500))
        && isInstant(data.time)
        && (!('lat' in data) || isNumber(data.lat, -90, 90))
        && (!('lon' in data) || isNumber(data.lon, -180, 180))
        && (!('areaId' in data) || isText(data.areaId, 1, 64))
        && (!('subareaId' in data) || isText(data.subareaId, 1, 64))
        && (!('origin' in data) || data.origin in ['hatchery', 'wild'])
        && (!('photoKey' in data) || isPhotoKey(data.photoKey))
        && isText(data.notes, 0, 1000)
        && (!('enhanced' in data) || isEnhancedData(data.enhanced));
    }

    function isSubmitted(trip) {
      return trip.get('guideStatus', null) == 'submitted';
    }

    function isSharedAtUnchanged(data, storedData) {
      let fieldPath = ['enhanced', 'sharedAt'];
      return !('enhanced' in data) || data.get(fieldPath, null) == storedData.get(fieldPath, null);
    }

    match /users/{userId} {
      // An ID token outlives its account by up to an hour.
      function isOwner() {
        return request.auth != null
          && request.auth.uid == userId
          && !exists(/databases/$(database)/documents/deletionRequests/$(userId));
      }

      function isGuide() {
        return get(/databases/$(database)/documents/users/$(userId)).data.role == 'guide';
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['enhancedOptIn'])
        && request.resource.data.enhancedOptIn is bool;

      match /{collectionName}/{documentId} {
        allow read: if isOwner()
          && collectionName in [
            'trips', 'catches', 'photos', 'licences', 'surveyAssignments', 'reminders',
            'researchRecords'
          ];
      }

      // Trips and catches are deleted by writing a tombstone, which other phones can pull.
      match /trips/{tripId} {
        function canWriteTrip(data) {
          return isOwner()
            && hasSyncFields(data, tripId)
            && data.userId == userId
            && (isTombstone(data, 'userId') || (isTrip(data) && (!data.guided || isGuide())));
        }

        allow create: if canWriteTrip(request.resource.data);
        allow update: if canWriteTrip(request.resource.data) && !isSubmitted(resource.data);
      }

      // `enhanced` needs no opt-in here: a catch logged before a withdrawal must still sync.
      match /catches/{catchId} {
        function canWriteCatch(data) {
          let trip = getAfter(
            /databases/$(database)/documents/users/$(userId)/trips/$(data.tripId)
          ).data;
          return hasSyncFields(data, catchId)
            && !isSubmitted(trip)
            && (isTombstone(data, 'tripId') || (isCatch(data) && !('deletedAt' in trip)));
        }

        allow create: if isOwner()
          && canWriteCatch(request.resource.data)
          && isSharedAtUnchanged(request.resource.data, {});
        allow update: if isOwner()
          && canWriteCatch(request.resource.data)
          && isSharedAtUnchanged(request.resource.data, resource.data)
          && request.resource.data.tripId == resource.data.tripId;
      }

      match /photos/{photoKey} {
        allow create, update: if isOwner()
          && isPhotoKey(photoKey)
          && request.resource.data.keys().hasOnly(['bytes'])
          && request.resource.data.bytes is bytes
          && request.resource.data.bytes.size() <= 1000000;
        allow delete: if isOwner();
      }
    }
  }
}
