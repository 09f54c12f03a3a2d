rules_version = '2';

// Clients write three things: their own time entries, their own personal holidays, and the read
// flag of their own notifications. Cloud Functions write everything else. Nothing is hard-deleted.
// A path without a match here (twoStepChallenges, passwordTokens, rateLimits, reminderRuns) is
// closed to all clients.
//
// Production allows 10 distinct document look-ups a request. The most that a rule here makes is 5,
// for an entry that moves to another period.
service cloud.firestore {
  match /databases/{database}/documents {
    // Evaluates to an error, which denies the request, for a signed-out caller.
    function isCaller(userId) {
      return request.auth.uid == userId;
    }

    // The field checks mirror the schemas in packages/domain/src/model, so that every stored
    // document can be parsed. A missing field, or a method of another type, denies the request.

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    // Patterns count code points, as the schemas do. `size()` would count an emoji twice.
    function isNote(value) {
      return value.matches('(?s).{0,500}');
    }

    // The first character is none of those that JavaScript's `trim` removes.
    function isName(value) {
      return value.matches('(?s)[^\\s\\v\\pZ\\x{FEFF}].{0,119}');
    }

    function isIntegerBetween(value, min, max) {
      return value is int
        && value >= min
        && value <= max;
    }

    // A day below the schema's maximum, so that a function can always write a later `updatedAt`.
    function isInstant(value) {
      return isIntegerBetween(value, 0, timestamp.date(2100, 1, 1).toMillis());
    }

    // `timestamp.date` denies the request for a day that the month does not have.
    function isDate(value) {
      return value.matches('(19[5-9][0-9]|20[0-9]{2})-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])) is timestamp;
    }

    function isTimeZoneName(value) {
      return value.matches('[A-Za-z0-9_+:/-]{1,64}');
    }

    function isStampedByServer() {
      return request.resource.data.changedAt == request.time;
    }

    // The fields that time entries and personal holidays share.
    function isCallersRecord(recordId, record) {
      return isId(recordId)
        && isCaller(record.userId)
        && record.deleted is bool
        && isInstant(record.updatedAt)
        && isStampedByServer();
    }

    // Last write wins. An equal `updatedAt` is a replay, which is harmless.
    function replacesCallersOlderVersion() {
      return isCaller(resource.data.userId)
        && request.resource.data.updatedAt >= resource.data.updatedAt;
    }

    match /users/{userId} {
      allow get: if isCaller(userId);
    }

    // A password alone reads one's own memberships, ended or not. They tell the app whether to ask
    // for a two-step code.
    match /{parentPath=**}/memberships/{userId} {
      allow get: if isCaller(userId);
      allow list: if isCaller(resource.data.userId);
    }

    match /companies/{companyId} {
      function getPath(collectionName, documentId) {
        return /databases/$(database)/documents/companies/$(companyId)/$(collectionName)/$(documentId);
      }

      function getMembership(userId) {
        return get(getPath('memberships', userId)).data;
      }

      function satisfiesTwoStep(membership) {
        return !membership.requireTwoStep
          || request.auth.token.get('twoStep', false) == true;
      }

      // Mirrors `toSessionClaims` in packages/domain.
      function getAuthTime() {
        return request.auth.token.get('codeTime', request.auth.token.auth_time);
      }

      // Mirrors `getAccessRefusal` in packages/domain.
      function hasAccess() {
        let membership = getMembership(request.auth.uid);
        return membership.active
          && getAuthTime() >= membership.minAuthTime
          && satisfiesTwoStep(membership);
      }

      function isAdministrator() {
        return getMembership(request.auth.uid).isAdministrator;
      }

      function isSupervisor() {
        return getMembership(request.auth.uid).role == 'supervisor';
      }

      function isSupervisorOf(membership) {
        return isSupervisor()
          && isCaller(membership.supervisorId);
      }

      function canReview(userId) {
        return isCaller(userId)
          || isAdministrator()
          || isSupervisorOf(getMembership(userId));
      }

      function canReadRecordsOf(userId) {
        return hasAccess()
          && canReview(userId);
      }

      function canReadOwnRecord(userId) {
        return hasAccess()
          && isCaller(userId);
      }

      // Lets a member confirm that a refused write of a new record was not committed.
      function canReadMissingDocument() {
        return resource == null
          && hasAccess();
      }

      function hasEditableStatus(timesheet) {
        return timesheet.status == 'open'
          || timesheet.status == 'rejected';
      }

      // An absent timesheet is open.
      function isCallersTimesheetEditable(periodId) {
        let timesheetPath = getPath('timesheets', request.auth.uid + '_' + periodId);
        return !exists(timesheetPath)
          || hasEditableStatus(get(timesheetPath).data);
      }

      function isInActivePeriod(entry) {
        let period = get(getPath('periods', entry.periodId)).data;
        return !period.retired
          && entry.date >= period.startDate
          && entry.date <= period.endDate;
      }

      function hasNoClockTimes(entry) {
        return entry.startAt == null
          && entry.endAt == null;
      }

      // One hundredth of an hour is 36,000 ms. The elapsed time rounds half-up.
      function matchesClockTimes(entry) {
        return isInstant(entry.startAt)
          && isInstant(entry.endAt)
          && entry.endAt - entry.startAt >= entry.hundredths * 36000 - 18000
          && entry.endAt - entry.startAt < entry.hundredths * 36000 + 18000;
      }

      function hasConsistentTimes(entry) {
        return hasNoClockTimes(entry)
          || matchesClockTimes(entry);
      }

      function hasValidEntryFields(entry) {
        let fieldNames = [
          'userId', 'projectId', 'periodId', 'date', 'hundredths', 'startAt', 'endAt', 'timeZone',
          'note', 'deleted', 'enteredBy', 'enteredByName', 'updatedAt', 'createdAt', 'changedAt'
        ];
        return entry.keys().hasOnly(fieldNames)
          && isDate(entry.date)
          && isIntegerBetween(entry.hundredths, 1, 2400)
          && hasConsistentTimes(entry)
          && isTimeZoneName(entry.timeZone)
          && isNote(entry.note)
          && isId(entry.projectId)
          && isId(entry.periodId)
          && isCaller(entry.enteredBy)
          && entry.enteredByName == null;
      }

      // An archived project is accepted, because entries may have been queued for it.
      function canWriteEntry(entryId, entry) {
        return hasAccess()
          && isCallersRecord(entryId, entry)
          && hasValidEntryFields(entry)
          && exists(getPath('projects', entry.projectId))
          && isInActivePeriod(entry)
          && isCallersTimesheetEditable(entry.periodId);
      }

      function canWriteHoliday(holidayId, holiday) {
        return hasAccess()
          && isCallersRecord(holidayId, holiday)
          && holiday.keys().hasOnly(['userId', 'date', 'name', 'deleted', 'updatedAt', 'changedAt'])
          && isDate(holiday.date)
          && isName(holiday.name);
      }

      function isReadMarkOnly() {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read', 'changedAt'])
          && request.resource.data.read == true
          && isStampedByServer();
      }

      allow get: if hasAccess();

      match /accounts/{accountId} {
        allow read: if hasAccess();
      }

      match /projects/{projectId} {
        allow read: if hasAccess();
      }

      match /periods/{periodId} {
        allow read: if hasAccess();
      }

      match /leaveTypes/{leaveTypeId} {
        allow read: if hasAccess();
      }

      match /companyHolidays/{holidayId} {
        allow read: if hasAccess();
      }

      match /auditEvents/{eventId} {
        allow read: if hasAccess()
          && isAdministrator();
      }

      match /memberships/{userId} {
        allow read: if hasAccess()
          && isAdministrator();
        allow read: if hasAccess()
          && isSupervisorOf(resource.data);
      }

      match /timesheets/{timesheetId} {
        // The id is `{userId}_{periodId}`. It authorizes reads, as the document may not exist.
        allow get: if canReadRecordsOf(timesheetId.split('_')[0]);
        allow list: if canReadRecordsOf(resource.data.userId);

        match /events/{revision} {
          allow read: if canReadRecordsOf(timesheetId.split('_')[0]);
        }
      }

      match /leaveRequests/{requestId} {
        allow get: if canReadMissingDocument();
        allow read: if canReadRecordsOf(resource.data.userId);
      }

      match /timeEntries/{entryId} {
        allow get: if canReadMissingDocument();
        allow read: if canReadRecordsOf(resource.data.userId);
        allow create: if canWriteEntry(entryId, request.resource.data)
          && request.resource.data.createdAt == request.time;
        allow update: if canWriteEntry(entryId, request.resource.data)
          && replacesCallersOlderVersion()
          && request.resource.data.createdAt == resource.data.createdAt
          && isCallersTimesheetEditable(resource.data.periodId);
      }

      match /personalHolidays/{holidayId} {
        allow get: if canReadMissingDocument();
        allow read: if canReadOwnRecord(resource.data.userId);
        allow create: if canWriteHoliday(holidayId, request.resource.data);
        allow update: if canWriteHoliday(holidayId, request.resource.data)
          && replacesCallersOlderVersion();
      }

      match /notifications/{notificationId} {
        allow read: if canReadOwnRecord(resource.data.userId);
        allow update: if canReadOwnRecord(resource.data.userId)
          && isReadMarkOnly();
      }
    }
  }
}
