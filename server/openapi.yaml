openapi: 3.0.3
info:
  title: Jikapay API
  version: 0.2.0
  description: |
    The API of the Jikapay app and of store terminals.

    Amounts are whole yen. Fields marked "as typed" are normalized by the server:
    full-width characters, spaces and dashes are accepted.

    A money call that is refused before its transaction exists returns a 4xx `Error`.
    After that it returns the transaction, whatever its `status`: 201 when the call
    created it, and 200 when the `Idempotency-Key` had been used before. After a 5xx,
    such as the 503 of an overloaded server, the result is unknown: finalize the key.

    Every other write takes an optional `Idempotency-Key` header. The repeat of a request
    that succeeded, with the same token, key and body, gets the first response and costs no
    attempt. That holds for 24 hours, or for 5 minutes if the response is a
    `VerificationChallenge` or a `SignInProgress`. A request that failed, or whose body
    differs, runs again.

    The app sends its version in an `App-Version` header. Below the server's minimum, every
    call is refused with 426 `APP_UPDATE_REQUIRED`. A call without the header is served.
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The server's database answers and accepts writes.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: probeHealth
      summary: The same check without a body, for reachability probes and load balancers.
      security: []
      responses:
        '200': { description: The server can reach its database. }
        default: { $ref: '#/components/responses/Error' }

  /auth/sms/start:
    post:
      operationId: startSmsVerification
      summary: Send a 6-digit code. The response is the same for known and unknown numbers.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone]
              properties:
                phone: { $ref: '#/components/schemas/TypedText' }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '200': { $ref: '#/components/responses/VerificationChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sms/verify:
    post:
      operationId: verifySmsCode
      summary: Exchange the code for a token that reads no account data until its PIN step is done.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone, code, deviceId]
              properties:
                phone: { $ref: '#/components/schemas/TypedText' }
                code: { $ref: '#/components/schemas/TypedText' }
                deviceId: { type: string, minLength: 1, maxLength: 128 }
                deviceName: { type: string, maxLength: 128, description: 'The model, for the recent activity.' }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '200': { $ref: '#/components/responses/SignInProgress' }
        default: { $ref: '#/components/responses/Error' }
  /auth/pin:
    post:
      operationId: createPin
      summary: Create the first PIN and complete the sign-up.
      security: [{ signInToken: [] }]
      requestBody: { $ref: '#/components/requestBodies/Pin' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /auth/pin/verify:
    post:
      operationId: verifySignInPin
      summary: Complete a sign-in. Every other device is signed out.
      security: [{ signInToken: [] }]
      requestBody: { $ref: '#/components/requestBodies/Pin' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /auth/pin-reset:
    get:
      operationId: getPinReset
      summary: Get the state of the PIN reset that this token submitted.
      security: [{ signInToken: [] }]
      responses:
        '200': { $ref: '#/components/responses/PinReset' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: submitPinReset
      summary: Submit an identity case for an operator to compare with the approved one.
      security: [{ signInToken: [] }]
      parameters:
        - $ref: '#/components/parameters/ReplacesPendingCase'
      requestBody: { $ref: '#/components/requestBodies/KycSubmission' }
      responses:
        '201': { $ref: '#/components/responses/PinReset' }
        default: { $ref: '#/components/responses/Error' }
  /auth/pin-reset/challenges:
    post:
      operationId: issuePinResetChallenge
      security: [{ signInToken: [] }]
      responses:
        '201': { $ref: '#/components/responses/CardChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/pin-reset/card-verifications:
    post:
      operationId: submitPinResetCard
      summary: Approve the reset at once if the card matches the approved identity. Otherwise an operator decides.
      security: [{ signInToken: [] }]
      requestBody: { $ref: '#/components/requestBodies/CardProof' }
      responses:
        '201': { $ref: '#/components/responses/PinReset' }
        default: { $ref: '#/components/responses/Error' }
  /auth/pin-reset/complete:
    post:
      operationId: completePinReset
      summary: Set the new PIN after approval and complete the sign-in.
      security: [{ signInToken: [] }]
      requestBody: { $ref: '#/components/requestBodies/Pin' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /auth/restart:
    post:
      operationId: restartSignUp
      summary: Replace a user who was never approved with a new user record.
      security: [{ signInToken: [] }]
      responses:
        '200': { $ref: '#/components/responses/SignInProgress' }
        default: { $ref: '#/components/responses/Error' }
  /auth/freezes:
    post:
      operationId: freezeUserByCredentials
      summary: Freeze a user without their phone. The number and PIN from before a change are accepted for seven days.
      description: A mismatch and an unknown number are both refused with `FREEZE_DETAILS_MISMATCH`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FreezeInput' }
      responses:
        '204': { description: The user is frozen. }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      security: [{ signInToken: [] }]
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getUser
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [language]
              properties:
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    post:
      operationId: deleteUser
      summary: Delete the user. Refused with `PENDING_TRANSACTIONS_EXIST` while a transaction is pending.
      requestBody: { $ref: '#/components/requestBodies/Pin' }
      responses:
        '204': { description: The user is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/pin:
    put:
      operationId: changePin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pin, newPin]
              properties:
                pin: { $ref: '#/components/schemas/Pin' }
                newPin: { $ref: '#/components/schemas/Pin' }
      responses:
        '204': { description: The PIN is changed and the biometric secret is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me/pin/verify:
    post:
      operationId: verifyPin
      summary: Check the PIN, for example to unlock the app. A wrong PIN counts toward the lockout.
      requestBody: { $ref: '#/components/requestBodies/Pin' }
      responses:
        '204': { description: The PIN is correct. }
        default: { $ref: '#/components/responses/Error' }
  /me/biometrics:
    post:
      operationId: enrollBiometrics
      requestBody: { $ref: '#/components/requestBodies/Pin' }
      responses:
        '201':
          description: The secret that the app can read only after a biometric check.
          content:
            application/json:
              schema:
                type: object
                required: [biometricSecret]
                properties:
                  biometricSecret: { type: string }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: disableBiometrics
      responses:
        '204': { description: The biometric secret is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me/freeze:
    post:
      operationId: freezeUser
      summary: Sign out every device and cancel codes and holds, until a PIN reset.
      responses:
        '204': { description: The user is frozen. }
        default: { $ref: '#/components/responses/Error' }
  /me/limits:
    get:
      operationId: getDailyLimits
      responses:
        '200': { $ref: '#/components/responses/DailyLimits' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateDailyLimits
      summary: Lower a limit at once, or schedule its raise or removal for 24 hours later.
      description: |
        A raise or removal needs `pin`. A lower or unchanged value cancels that limit's
        scheduled change. An omitted limit stays as it is.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DailyLimitsInput' }
      responses:
        '200': { $ref: '#/components/responses/DailyLimits' }
        default: { $ref: '#/components/responses/Error' }
  /me/activities:
    get:
      operationId: listActivities
      parameters:
        - $ref: '#/components/parameters/SequenceCursor'
      responses:
        '200':
          description: A page of sign-ins and security changes, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Activity' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /me/alerts:
    get:
      operationId: getAlerts
      responses:
        '200': { $ref: '#/components/responses/Alerts' }
        default: { $ref: '#/components/responses/Error' }
  /me/pin-reset-objections:
    post:
      operationId: objectToPinReset
      summary: Tell the reviewing operator that the user did not request the open PIN resets.
      responses:
        '200': { $ref: '#/components/responses/Alerts' }
        default: { $ref: '#/components/responses/Error' }
  /me/device-token:
    put:
      operationId: registerDeviceToken
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceToken' }
      responses:
        '204': { description: The device token is stored. }
        default: { $ref: '#/components/responses/Error' }

  /events:
    get:
      operationId: listEvents
      summary: Long-poll the user's events, oldest first.
      parameters:
        - name: cursor
          in: query
          description: |
            The previous `nextCursor`, which acknowledges the events up to it. Without it the
            list starts after the session's last acknowledged event.
          schema: { type: string, pattern: '^\d{1,15}$' }
        - name: waitSeconds
          in: query
          description: How long to wait when there is no event. Defaults to 0.
          schema: { type: integer, minimum: 0, maximum: 25 }
      responses:
        '200':
          description: Up to 100 events.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/UserEvent' } }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /inbox/events:
    get:
      operationId: listInboxEvents
      parameters:
        - $ref: '#/components/parameters/SequenceCursor'
      responses:
        '200':
          description: A page of the user's events, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/InboxEvent' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /inbox/announcements:
    get:
      operationId: listAnnouncements
      parameters:
        - $ref: '#/components/parameters/SequenceCursor'
      responses:
        '200':
          description: A page of announcements, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /inbox/read-marks:
    put:
      operationId: updateReadMarks
      summary: Mark the events and announcements up to these ids as read. A mark never moves back.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadMarks' }
      responses:
        '200': { $ref: '#/components/responses/Alerts' }
        default: { $ref: '#/components/responses/Error' }

  /claims:
    get:
      operationId: listClaims
      parameters:
        - { name: transactionId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of the user's claims, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Claim' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createClaim
      summary: Report a transaction. Refused with `CLAIM_ALREADY_OPEN` while it has a different claim that is not closed.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClaimInput' }
      responses:
        '201': { $ref: '#/components/responses/Claim' }
        default: { $ref: '#/components/responses/Error' }
  /claims/{id}:
    get:
      operationId: getClaim
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Claim' }
        default: { $ref: '#/components/responses/Error' }

  /kyc:
    get:
      operationId: getKycCase
      summary: Get the latest identity case. `NOT_FOUND` before the first submission.
      responses:
        '200': { $ref: '#/components/responses/KycCase' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: submitKycCase
      parameters:
        - $ref: '#/components/parameters/ReplacesPendingCase'
      requestBody: { $ref: '#/components/requestBodies/KycSubmission' }
      responses:
        '201': { $ref: '#/components/responses/KycCase' }
        default: { $ref: '#/components/responses/Error' }
  /auth/kyc-methods:
    get:
      operationId: listKycMethods
      security: [{ signInToken: [] }]
      responses:
        '200':
          description: The methods that are offered today.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/KycMethod' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /kyc/challenges:
    post:
      operationId: issueCardChallenge
      summary: Issue a challenge for this token. `purpose` defaults to `signUp`.
      parameters:
        - { name: purpose, in: query, schema: { $ref: '#/components/schemas/CardPurpose' } }
      responses:
        '201': { $ref: '#/components/responses/CardChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /kyc/card-verifications:
    post:
      operationId: submitCardVerification
      summary: Verify a new user by My Number card. It replaces a pending case.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardVerification' }
      responses:
        '201': { $ref: '#/components/responses/KycCase' }
        default: { $ref: '#/components/responses/Error' }
  /kyc/kana-names/normalize:
    post:
      operationId: normalizeKanaName
      summary: Validate the typed kana before the card is read. Stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/KanaName' }
      responses:
        '200':
          description: The kana as it would be stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KanaName' }
        default: { $ref: '#/components/responses/Error' }
  /auth/applicants/normalize:
    post:
      operationId: normalizeApplicant
      summary: Validate the typed details of an identity case before its photos are taken. Stores nothing.
      security: [{ signInToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Applicant' }
      responses:
        '200':
          description: The details as they would be stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Applicant' }
        default: { $ref: '#/components/responses/Error' }
  /auth/postal-codes/resolve:
    get:
      operationId: resolvePostalCode
      security: [{ signInToken: [] }]
      parameters:
        - { name: postalCode, in: query, required: true, schema: { $ref: '#/components/schemas/TypedText' } }
      responses:
        '200':
          description: The address, as far as the postal code determines it.
          content:
            application/json:
              schema:
                type: object
                required: [address]
                properties:
                  address: { type: string }
                  areas: { type: array, items: { type: string }, description: Present if several areas share the code. }
        default: { $ref: '#/components/responses/Error' }

  /me/profile:
    get:
      operationId: getProfile
      summary: Get the approved identity. `KYC_NOT_APPROVED` before there is one.
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /me/profile/cases:
    post:
      operationId: submitProfilePhotos
      summary: Ask an operator to change the name, kana or address. It replaces a pending change.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ProfileSubmission' }
      responses:
        '201': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /me/profile/card-verifications:
    post:
      operationId: submitProfileCard
      summary: Change the address at once, or ask an operator to change the name or kana. It replaces a pending change.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileCardVerification' }
      responses:
        '201': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /me/declaration:
    put:
      operationId: changeDeclaration
      summary: Store the declaration, and record that the current terms were accepted.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Declaration' }
      responses:
        '200':
          description: The stored declaration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Declaration' }
        default: { $ref: '#/components/responses/Error' }
  /me/device-verification:
    get:
      operationId: getDeviceVerification
      responses:
        '200': { $ref: '#/components/responses/ReviewState' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: verifyDevice
      summary: End the new-device limits if the card matches the approved identity. Otherwise an operator decides.
      requestBody: { $ref: '#/components/requestBodies/CardProof' }
      responses:
        '201': { $ref: '#/components/responses/ReviewState' }
        default: { $ref: '#/components/responses/Error' }
  /me/phone-verifications:
    post:
      operationId: startPhoneVerification
      summary: Send a code to a new mobile number.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone]
              properties:
                phone: { $ref: '#/components/schemas/TypedText' }
      responses:
        '200': { $ref: '#/components/responses/VerificationChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /me/phone:
    put:
      operationId: changePhone
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone, code, pin]
              properties:
                phone: { $ref: '#/components/schemas/TypedText' }
                code: { $ref: '#/components/schemas/TypedText' }
                pin: { $ref: '#/components/schemas/Pin' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }

  /banks:
    get:
      operationId: searchBanks
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
      responses:
        '200':
          description: The 100 best matches.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Bank' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /banks/{bankCode}/branches:
    get:
      operationId: searchBranches
      parameters:
        - { name: bankCode, in: path, required: true, schema: { $ref: '#/components/schemas/BankCode' } }
        - $ref: '#/components/parameters/SearchQuery'
      responses:
        '200':
          description: The 100 best matches.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Branch' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }

  /accounts:
    get:
      operationId: listAccounts
      responses:
        '200': { $ref: '#/components/responses/AccountList' }
        default: { $ref: '#/components/responses/Error' }
  /accounts/link:
    post:
      operationId: linkAccount
      summary: Reserve a slot and start the bank's authorization.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BankAccountInput' }
      responses:
        '201': { $ref: '#/components/responses/AccountLink' }
        default: { $ref: '#/components/responses/Error' }
  /accounts/order:
    put:
      operationId: reorderAccounts
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [accountIds]
              properties:
                accountIds:
                  type: array
                  description: The new order. Accounts that are not listed follow in their current order.
                  maxItems: 100
                  items: { $ref: '#/components/schemas/Id' }
      responses:
        '200': { $ref: '#/components/responses/AccountList' }
        default: { $ref: '#/components/responses/Error' }
  /accounts/{id}:
    patch:
      operationId: updateAccount
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                nickname: { $ref: '#/components/schemas/TypedText' }
                isDefault: { type: boolean, enum: [true] }
      responses:
        '200': { $ref: '#/components/responses/AccountList' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeAccount
      summary: Remove the account and its aliases, and revoke the bank's consent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/AccountList' }
        default: { $ref: '#/components/responses/Error' }
  /accounts/{id}/relink:
    post:
      operationId: relinkAccount
      summary: Start a new authorization for an account that is `suspended` or `linking`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201': { $ref: '#/components/responses/AccountLink' }
        default: { $ref: '#/components/responses/Error' }
  /accounts/{id}/cancel-link:
    post:
      operationId: cancelAccountLink
      summary: End the authorization of an account that is `linking`. One that was linked before returns to `suspended`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/AccountList' }
        default: { $ref: '#/components/responses/Error' }
  /account-links/{id}:
    get:
      operationId: getAccountLink
      summary: Get the link result. While it is pending, the server asks the bank.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/AccountLink' }
        default: { $ref: '#/components/responses/Error' }

  /merchants:
    get:
      operationId: listMerchants
      parameters:
        - name: query
          in: query
          description: Words of the store name or the address, or a postal code. Case, width and kana script do not count.
          allowEmptyValue: true
          allowReserved: true
          schema: { $ref: '#/components/schemas/TypedText' }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/MerchantCategory' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the stores that accept Jikapay, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ListedMerchant' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /merchants/resolve:
    get:
      operationId: resolveMerchant
      parameters:
        - $ref: '#/components/parameters/QrPayload'
      responses:
        '200':
          description: The active merchant that a JPQR code points to.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResolvedMerchant' }
        default: { $ref: '#/components/responses/Error' }
  /payments:
    post:
      operationId: createPayment
      parameters:
        - $ref: '#/components/parameters/IdempotencyKeyHeader'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/PaymentInput'
                - $ref: '#/components/schemas/Credential'
      responses:
        '200': { $ref: '#/components/responses/Transaction' }
        '201': { $ref: '#/components/responses/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /present-codes:
    post:
      operationId: createPresentCode
      summary: Issue a single-use code and cancel the user's earlier ones.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/AccountSelection'
                - $ref: '#/components/schemas/Credential'
      responses:
        '201': { $ref: '#/components/responses/PresentCode' }
        default: { $ref: '#/components/responses/Error' }
  /present-codes/{id}:
    get:
      operationId: getPresentCodeStatus
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The code's status, with its payment once it is `used`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PresentCodeStatus' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelPresentCode
      summary: Cancel the code and end its authorization to be replaced.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The code cannot be charged. }
        default: { $ref: '#/components/responses/Error' }
  /present-codes/{id}/replace:
    post:
      operationId: replacePresentCode
      summary: Replace the code without a credential.
      description: |
        One credential check pays once. After 15 minutes the call is refused with
        `CREDENTIAL_REQUIRED`, and after a charge with `PRESENT_CODE_USED`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody: { $ref: '#/components/requestBodies/AccountSelection' }
      responses:
        '201': { $ref: '#/components/responses/PresentCode' }
        default: { $ref: '#/components/responses/Error' }

  /providers:
    get:
      operationId: listProviders
      responses:
        '200':
          description: The payment providers that the transfer network reaches.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Provider' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /recipients/resolve:
    get:
      operationId: resolveRecipient
      summary: Look up the name at a destination. Takes the parameters of the given `method`.
      parameters:
        - { name: method, in: query, required: true, schema: { type: string, enum: [alias, account, providerId, request] } }
        - { name: aliasValue, in: query, allowReserved: true, schema: { $ref: '#/components/schemas/TypedText' } }
        - { name: bankCode, in: query, schema: { $ref: '#/components/schemas/BankCode' } }
        - { name: branchCode, in: query, schema: { $ref: '#/components/schemas/TypedText' } }
        - { name: accountType, in: query, schema: { $ref: '#/components/schemas/AccountType' } }
        - { name: accountNumber, in: query, schema: { $ref: '#/components/schemas/TypedText' } }
        - { name: passbookCode, in: query, schema: { $ref: '#/components/schemas/TypedText' } }
        - { name: passbookNumber, in: query, schema: { $ref: '#/components/schemas/TypedText' } }
        - { name: providerCode, in: query, schema: { type: string, maxLength: 32 } }
        - { name: providerUserId, in: query, allowReserved: true, schema: { $ref: '#/components/schemas/TypedText' } }
        - { name: requestToken, in: query, schema: { type: string, maxLength: 300 } }
      responses:
        '200':
          description: The name to confirm.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recipient' }
        default: { $ref: '#/components/responses/Error' }
  /transfers:
    post:
      operationId: createTransfer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKeyHeader'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/TransferInput'
                - $ref: '#/components/schemas/Credential'
      responses:
        '200': { $ref: '#/components/responses/Transaction' }
        '201': { $ref: '#/components/responses/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /payees:
    get:
      operationId: listPayees
      responses:
        '200':
          description: Saved payees, most recently used first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Payee' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /payees/{id}:
    delete:
      operationId: deletePayee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The payee is deleted. Its transfers remain. }
        default: { $ref: '#/components/responses/Error' }
  /payees/{id}/reminder:
    put:
      operationId: setPayeeReminder
      summary: Store a monthly reminder, which the app shows. Nothing is sent.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayeeReminderInput' }
      responses:
        '200': { $ref: '#/components/responses/PayeeReminderList' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePayeeReminder
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/PayeeReminderList' }
        default: { $ref: '#/components/responses/Error' }
  /payee-reminders:
    get:
      operationId: listPayeeReminders
      responses:
        '200': { $ref: '#/components/responses/PayeeReminderList' }
        default: { $ref: '#/components/responses/Error' }

  /payment-requests:
    get:
      operationId: listPaymentRequests
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the user's open requests, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PaymentRequest' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPaymentRequest
      summary: Issue a token that other users resolve and transfer to.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequestInput' }
      responses:
        '201': { $ref: '#/components/responses/PaymentRequest' }
        default: { $ref: '#/components/responses/Error' }
  /payment-requests/{id}:
    get:
      operationId: getPaymentRequest
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/PaymentRequest' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePaymentRequest
      summary: Set how many shares of a split were paid in cash.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [cashShareCount]
              properties:
                cashShareCount: { type: integer, minimum: 0, maximum: 19 }
      responses:
        '200': { $ref: '#/components/responses/PaymentRequest' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelPaymentRequest
      summary: Accept no more payments. A transfer that the network already has still completes.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/PaymentRequest' }
        default: { $ref: '#/components/responses/Error' }

  /aliases:
    get:
      operationId: listAliases
      responses:
        '200': { $ref: '#/components/responses/AliasList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAlias
      summary: Register the user's own number, or an e-mail address with the code sent to it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, accountId]
              properties:
                kind: { $ref: '#/components/schemas/AliasKind' }
                accountId: { $ref: '#/components/schemas/Id' }
                email: { $ref: '#/components/schemas/TypedText' }
                code: { $ref: '#/components/schemas/TypedText' }
      responses:
        '201': { $ref: '#/components/responses/AliasList' }
        default: { $ref: '#/components/responses/Error' }
  /aliases/email-verifications:
    post:
      operationId: startEmailVerification
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/TypedText' }
      responses:
        '200': { $ref: '#/components/responses/VerificationChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /aliases/{id}:
    patch:
      operationId: updateAlias
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody: { $ref: '#/components/requestBodies/AccountSelection' }
      responses:
        '200': { $ref: '#/components/responses/AliasList' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAlias
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/AliasList' }
        default: { $ref: '#/components/responses/Error' }

  /tax-slips:
    get:
      operationId: listSavedTaxSlips
      description: A slip leaves the list when it, or one that overlaps it, is paid by anyone, in Jikapay or elsewhere.
      responses:
        '200':
          description: The user's unpaid saved slips, by due date. All of them are on one page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedTaxSlipList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: saveTaxSlip
      description: |
        Saves a slip that can be paid now, up to 100 unpaid ones. It replaces a saved slip of the
        same bill and period.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [qrPayload]
              properties:
                qrPayload: { $ref: '#/components/schemas/QrPayload' }
      responses:
        '201':
          description: The saved slip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedTaxSlip' }
        default: { $ref: '#/components/responses/Error' }
  /tax-slips/search:
    get:
      operationId: searchTaxSlips
      description: Finds slips by the four parts of their eL番号, as typed.
      parameters:
        - { name: institutionCode, in: query, required: true, allowReserved: true, description: 収納機関番号, schema: { $ref: '#/components/schemas/TypedText' } }
        - { name: paymentNumber, in: query, required: true, allowReserved: true, description: 納付番号, schema: { $ref: '#/components/schemas/TypedText' } }
        - { name: confirmationNumber, in: query, required: true, allowReserved: true, description: 確認番号, schema: { $ref: '#/components/schemas/TypedText' } }
        - { name: taxItemNumber, in: query, required: true, allowReserved: true, description: 納付区分, schema: { $ref: '#/components/schemas/TypedText' } }
      responses:
        '200':
          description: At least one slip, by due date. Resolving a slip tells whether it can be paid.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/TaxSlipMatch' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /tax-slips/resolve:
    get:
      operationId: resolveTaxSlip
      parameters:
        - $ref: '#/components/parameters/QrPayload'
      responses:
        '200':
          description: A slip that can be paid now.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResolvedTaxSlip' }
        default: { $ref: '#/components/responses/Error' }
  /tax-slips/{id}:
    delete:
      operationId: deleteSavedTaxSlip
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The saved slip is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /tax-payments:
    post:
      operationId: createTaxPayment
      parameters:
        - $ref: '#/components/parameters/IdempotencyKeyHeader'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/TaxPaymentInput'
                - $ref: '#/components/schemas/Credential'
      responses:
        '200': { $ref: '#/components/responses/Transaction' }
        '201': { $ref: '#/components/responses/Transaction' }
        default: { $ref: '#/components/responses/Error' }

  /submissions/{idempotencyKey}/finalize:
    post:
      operationId: finalizeSubmission
      summary: Get the transaction of a money call whose response was lost.
      description: |
        If the server has none, the response is 404 `SUBMISSION_NOT_RECEIVED`, and a request
        with that key is refused for ever with `SUBMISSION_FINALIZED`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKeyPath'
      responses:
        '200': { $ref: '#/components/responses/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}:
    get:
      operationId: getTransaction
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}/cancel:
    post:
      operationId: cancelTransaction
      summary: Cancel a transaction that is under review.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}/memo:
    put:
      operationId: setMemo
      summary: Set the memo that only this user sees. An empty one removes it.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [memo]
              properties:
                memo: { $ref: '#/components/schemas/TypedText' }
      responses:
        '200': { $ref: '#/components/responses/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /history:
    get:
      operationId: listHistory
      parameters:
        - $ref: '#/components/parameters/HistoryType'
        - $ref: '#/components/parameters/HistoryStatus'
        - $ref: '#/components/parameters/HistoryAccountId'
        - $ref: '#/components/parameters/HistoryMonth'
        - $ref: '#/components/parameters/HistoryQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of transactions, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionPage' }
        default: { $ref: '#/components/responses/Error' }
  /history/export:
    get:
      operationId: exportHistory
      summary: Download each movement of money between two days in Japan time, both included.
      parameters:
        - { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - { name: to, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - $ref: '#/components/parameters/HistoryAccountId'
        - { name: language, in: query, description: Defaults to the user's., schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: UTF-8 with a byte order mark, oldest row first.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /history/account-totals:
    get:
      operationId: getAccountTotals
      responses:
        '200':
          description: The current month's spending, for each account that has any.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountTotals' }
        default: { $ref: '#/components/responses/Error' }
  /history/monthly-totals:
    get:
      operationId: listMonthlyTotals
      parameters:
        - $ref: '#/components/parameters/HistoryType'
        - $ref: '#/components/parameters/HistoryStatus'
        - $ref: '#/components/parameters/HistoryAccountId'
        - $ref: '#/components/parameters/HistoryMonth'
        - $ref: '#/components/parameters/HistoryQuery'
        - name: monthCount
          in: query
          description: Limits the totals to this many months, which end with `month` or the current one.
          schema: { type: integer, minimum: 1, maximum: 12 }
      responses:
        '200':
          description: One item for each month with a matching transaction, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/MonthlyTotal' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }

  /merchant/charges:
    post:
      operationId: createCharge
      summary: Charge the code that a payer presents.
      security: [{ merchantApiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKeyHeader'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, amountYen]
              properties:
                token: { $ref: '#/components/schemas/TypedText' }
                amountYen: { $ref: '#/components/schemas/AmountYen' }
      responses:
        '200': { $ref: '#/components/responses/MerchantPayment' }
        '201': { $ref: '#/components/responses/MerchantPayment' }
        default: { $ref: '#/components/responses/Error' }
  /merchant/submissions/{idempotencyKey}/finalize:
    post:
      operationId: finalizeMerchantSubmission
      summary: Get the payment of a charge or refund whose response was lost. Cancels a held charge.
      description: |
        If the server has none, the response is 404 `SUBMISSION_NOT_RECEIVED`, and a request
        with that key is refused for ever with `SUBMISSION_FINALIZED`.
      security: [{ merchantApiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKeyPath'
      responses:
        '200': { $ref: '#/components/responses/MerchantPayment' }
        default: { $ref: '#/components/responses/Error' }
  /merchant/payments:
    get:
      operationId: listMerchantPayments
      security: [{ merchantApiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the merchant's payments of both modes, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/MerchantPayment' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /merchant/payments/{id}:
    get:
      operationId: getMerchantPayment
      security: [{ merchantApiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/MerchantPayment' }
        default: { $ref: '#/components/responses/Error' }
  /merchant/payments/{id}/refund:
    post:
      operationId: refundPayment
      summary: Refund part of a completed payment, or all that remains of it.
      security: [{ merchantApiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKeyHeader'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              description: Without `amountYen`, the remainder is credited once, however often it is requested.
              type: object
              additionalProperties: false
              properties:
                amountYen: { $ref: '#/components/schemas/AmountYen' }
      responses:
        '200': { $ref: '#/components/responses/MerchantPayment' }
        '201': { $ref: '#/components/responses/MerchantPayment' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      description: A token whose PIN step is done.
    signInToken:
      type: http
      scheme: bearer
      description: The token of `verifySmsCode`, before or after its PIN step.
    merchantApiKey:
      type: http
      scheme: bearer

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    IdempotencyKeyHeader: { name: Idempotency-Key, in: header, required: true, schema: { $ref: '#/components/schemas/IdempotencyKey' } }
    IdempotencyKeyPath: { name: idempotencyKey, in: path, required: true, schema: { $ref: '#/components/schemas/IdempotencyKey' } }
    QrPayload: { name: qrPayload, in: query, required: true, allowReserved: true, schema: { $ref: '#/components/schemas/QrPayload' } }
    ReplacesPendingCase:
      name: replacesPendingCase
      in: query
      description: Without it, a pending case causes `KYC_ALREADY_SUBMITTED`.
      schema: { type: boolean }
    SearchQuery:
      name: query
      in: query
      description: Kanji, kana, romaji or a code.
      allowEmptyValue: true
      allowReserved: true
      schema: { $ref: '#/components/schemas/TypedText' }
    Cursor: { name: cursor, in: query, schema: { type: string, pattern: '^\d{1,14}_[0-9a-f-]{36}$' } }
    SequenceCursor: { name: cursor, in: query, schema: { type: string, pattern: '^\d{1,14}_\d{1,15}$' } }
    Limit:
      name: limit
      in: query
      description: The page size. Defaults to 30.
      schema: { type: integer, minimum: 1, maximum: 100 }
    HistoryType:
      name: type
      in: query
      description: '`transfer` matches both sent and received transfers.'
      schema: { type: string, enum: [payment, transfer, taxPayment] }
    HistoryStatus: { name: status, in: query, schema: { $ref: '#/components/schemas/TransactionStatus' } }
    HistoryAccountId: { name: accountId, in: query, schema: { $ref: '#/components/schemas/Id' } }
    HistoryQuery:
      name: query
      in: query
      description: Words of a store, person, message, memo or tax, an amount, or a transaction number.
      allowEmptyValue: true
      allowReserved: true
      schema: { type: string, maxLength: 100 }
    HistoryMonth: { name: month, in: query, schema: { $ref: '#/components/schemas/Month' } }

  requestBodies:
    Pin:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [pin]
            properties:
              pin: { $ref: '#/components/schemas/Pin' }
    AccountSelection:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AccountSelection' }
    CardProof:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CardProof' }
    KycSubmission:
      required: true
      content:
        multipart/form-data:
          schema: { $ref: '#/components/schemas/KycSubmission' }

  responses:
    Error:
      description: A refusal (4xx) or a server failure (5xx).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    VerificationChallenge:
      description: The code is sent.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/VerificationChallenge' }
    SignInProgress:
      description: A new token and its PIN step.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SignInProgress' }
    User:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    DailyLimits:
      description: The user's daily limits and today's use.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/DailyLimits' }
    Alerts:
      description: What Home points out to the user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Alerts' }
    Claim:
      description: A reported transaction and its answers.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Claim' }
    PinReset:
      description: The state of the PIN reset.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PinReset' }
    CardChallenge:
      description: A challenge that lasts 5 minutes and yields one case.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CardChallenge' }
    Profile:
      description: The registered details.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Profile' }
    ReviewState:
      description: The state of the latest case of this token.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ReviewState' }
    KycCase:
      description: An identity case.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/KycCase' }
    AccountList:
      description: The user's accounts that are not removed, in their order.
      content:
        application/json:
          schema:
            type: object
            required: [items, nextCursor]
            properties:
              items: { type: array, items: { $ref: '#/components/schemas/LinkedAccount' } }
              nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AccountLink:
      description: One authorization attempt at a bank.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AccountLink' }
    PayeeReminderList:
      description: The user's monthly reminders.
      content:
        application/json:
          schema:
            type: object
            required: [items, nextCursor]
            properties:
              items: { type: array, items: { $ref: '#/components/schemas/PayeeReminder' } }
              nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PaymentRequest:
      description: The request's current state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PaymentRequest' }
    AliasList:
      description: The user's receiving aliases.
      content:
        application/json:
          schema:
            type: object
            required: [items, nextCursor]
            properties:
              items: { type: array, items: { $ref: '#/components/schemas/ReceiveAlias' } }
              nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PresentCode:
      description: A code to present.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PresentCode' }
    Transaction:
      description: The transaction's current state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Transaction' }
    MerchantPayment:
      description: The payment's current state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/MerchantPayment' }

  schemas:
    Id: { type: string, pattern: '^[\w-]{1,36}$' }
    SequenceId: { type: string, pattern: '^\d{1,15}$' }
    IdempotencyKey: { type: string, pattern: '^[\w.:-]{1,64}$' }
    AmountYen: { type: integer, minimum: 1, maximum: 99999999999 }
    TypedText: { type: string, maxLength: 300, description: As typed. }
    QrPayload: { type: string, maxLength: 1024 }
    Pin: { type: string, pattern: '^\d{6}$' }
    Timestamp: { type: string, format: date-time }
    CalendarDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' }
    Month: { type: string, pattern: '^2\d{3}-(0[1-9]|1[0-2])$', description: A month in Japan time. }
    NextCursor: { type: string, nullable: true, description: Null on the last page. }
    Language: { type: string, enum: [ja, en] }
    Limits:
      description: The limits that both sides enforce. Each side declares a constant of this type.
      type: object
      required: [maxAccountCount, maxClaimCommentLength, maxTransferYen, maxParticipantCount, maxMessageLength, maxMemoLength, maxNicknameLength, maxNameLength, maxAddressLength]
      properties:
        maxAccountCount: { type: integer, enum: [8] }
        maxClaimCommentLength: { type: integer, enum: [500] }
        maxTransferYen: { type: integer, enum: [100000] }
        maxParticipantCount: { type: integer, enum: [20] }
        maxMessageLength: { type: integer, enum: [20] }
        maxMemoLength: { type: integer, enum: [100] }
        maxNicknameLength: { type: integer, enum: [20] }
        maxNameLength: { type: integer, enum: [100] }
        maxAddressLength: { type: integer, enum: [200] }

    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English for developers. }
        field: { type: string, description: The request field that was refused. }
        eraYear: { type: string, description: 'The year of a refused date that its era does not have, such as 昭和70年.' }
        remainingAttemptCount: { type: integer }
        retryAfterSeconds: { type: integer }
        updateUrls:
          description: The app's store pages, with `APP_UPDATE_REQUIRED`.
          type: object
          required: [ios, android]
          properties:
            ios: { type: string }
            android: { type: string }
        networkMessage: { type: string, description: 'The tax network''s own text, to show as returned.' }
    ErrorCode:
      type: string
      enum:
        # Any call
        - INVALID_REQUEST
        - NOT_FOUND
        - PAYLOAD_TOO_LARGE
        - APP_UPDATE_REQUIRED
        - RATE_LIMITED
        - GATEWAY_UNAVAILABLE
        - SERVICE_UNAVAILABLE
        - INTERNAL_ERROR
        # Tokens (401)
        - UNAUTHENTICATED
        - SESSION_EXPIRED
        - SESSION_REPLACED
        - SESSION_FROZEN
        - USER_SUSPENDED
        # Typed input
        - FIELD_REQUIRED
        - TEXT_TOO_LONG
        - INVALID_CHARACTERS
        - INVALID_PHONE
        - INVALID_EMAIL
        - INVALID_PIN
        - INVALID_KANA
        - INVALID_BIRTH_DATE
        - INVALID_POSTAL_CODE
        - INVALID_IMAGE
        - INVALID_BRANCH
        - INVALID_ACCOUNT_NUMBER
        - INVALID_PASSBOOK_CODE
        - INVALID_PASSBOOK_NUMBER
        # Verification codes
        - CODE_INCORRECT
        - CODE_LOCKED
        - CODE_EXPIRED
        - CODE_COOLDOWN
        # Credentials
        - CREDENTIAL_REQUIRED
        - PIN_NOT_VERIFIED
        - PIN_INCORRECT
        - PIN_LOCKED
        - PIN_RESET_REQUIRED
        - PIN_TOO_WEAK
        - PIN_UNCHANGED
        - PIN_ALREADY_SET
        - PIN_RESET_NOT_ALLOWED
        - BIOMETRIC_SECRET_INVALID
        # Identity
        - KYC_NOT_APPROVED
        - KYC_ALREADY_SUBMITTED
        - KYC_METHOD_UNAVAILABLE
        - UNDER_MINIMUM_AGE
        - INVALID_RESIDENCE_PERIOD
        - BIRTH_DATE_MISMATCH
        - CARD_CHALLENGE_INVALID
        - CARD_INVALID
        - CARD_EXPIRED
        - CARD_REVOKED
        - CARD_BIRTH_DATE_UNKNOWN
        - PHONE_UNCHANGED
        - PHONE_IN_USE
        - NEW_DEVICE_RESTRICTED
        - PENDING_TRANSACTIONS_EXIST
        # Freezes and claims
        - USER_FROZEN
        - FREEZE_DETAILS_MISMATCH
        - CLAIM_ALREADY_OPEN
        # Accounts
        - ACCOUNT_LIMIT_REACHED
        - ACCOUNT_ALREADY_LINKED
        - ACCOUNT_NOT_ACTIVE
        - DEFAULT_ACCOUNT_NOT_REMOVABLE
        - BANK_UNAVAILABLE
        # Transactions
        - IDEMPOTENCY_KEY_REUSED
        - SUBMISSION_NOT_RECEIVED
        - SUBMISSION_FINALIZED
        - TRANSACTION_NOT_UNDER_REVIEW
        - DAILY_LIMIT_EXCEEDED
        - BANK_LIMIT_EXCEEDED
        # Payments
        - UNSUPPORTED_CODE
        - MERCHANT_NOT_FOUND
        - MERCHANT_CLOSED
        - AMOUNT_MISMATCH
        - PRESENT_CODE_INVALID
        - PRESENT_CODE_EXPIRED
        - PRESENT_CODE_USED
        - PAYMENT_NOT_REFUNDABLE
        - REFUND_AMOUNT_EXCEEDED
        # Transfers
        - ALIAS_NOT_REGISTERED
        - RECIPIENT_NOT_FOUND
        - RECIPIENT_EXPIRED
        - TRANSFER_LIMIT_EXCEEDED
        - ALIAS_ALREADY_REGISTERED
        - ALIAS_REGISTERED_ELSEWHERE
        # Payment requests
        - PAYMENT_REQUEST_NOT_FOUND
        - PAYMENT_REQUEST_EXPIRED
        - PAYMENT_REQUEST_CANCELLED
        - PAYMENT_REQUEST_PAID
        - PAYMENT_REQUEST_OWN
        - PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE
        # Tax
        - TAX_SLIP_DAMAGED
        - TAX_TYPE_UNSUPPORTED
        - TAX_SLIP_ALREADY_PAID
        - TAX_SLIP_IN_PROGRESS
        - TAX_SLIP_REFUSED
        - TAX_SLIP_NOT_FOUND
        - TAX_SLIP_LIMIT_REACHED
        - INVALID_EL_NUMBER
    FailureCode:
      description: Why a transaction failed. No money moved.
      type: string
      enum:
        # Refused by a network
        - INSUFFICIENT_FUNDS
        - BANK_LIMIT_EXCEEDED
        - BANK_UNAVAILABLE
        - CONSENT_REVOKED
        - RECIPIENT_UNAVAILABLE
        - TAX_SLIP_ALREADY_PAID
        - TAX_SLIP_REFUSED
        - NOT_RECEIVED
        - DECLINED
        # Never submitted
        - FRAUD_BLOCKED
        - DAILY_LIMIT_EXCEEDED
        - REVIEW_DECLINED
        - REVIEW_EXPIRED
        - CANCELLED
        - MERCHANT_CLOSED
        - ACCOUNT_NOT_ACTIVE
        - USER_SUSPENDED
        - PIN_LOCKED

    VerificationChallenge:
      type: object
      additionalProperties: false
      required: [resendAfterSeconds, expiresInSeconds]
      properties:
        resendAfterSeconds: { type: integer }
        expiresInSeconds: { type: integer }
    SignInProgress:
      type: object
      additionalProperties: false
      required: [token, nextStep]
      properties:
        token: { type: string }
        nextStep: { type: string, enum: [createPin, verifyPin] }
        isFrozen: { type: boolean, description: Present if only a PIN reset can complete the sign-in. }
    Credential:
      description: Exactly one of the two.
      type: object
      properties:
        pin: { $ref: '#/components/schemas/Pin' }
        biometricSecret: { type: string, maxLength: 128 }
    User:
      type: object
      additionalProperties: false
      required: [id, phone, phoneVerified, kycStatus, kycRejectReason, biometricEnabled, language, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        phone: { type: string, description: E.164. }
        phoneVerified: { type: boolean }
        kycStatus: { $ref: '#/components/schemas/KycStatus' }
        kycRejectReason: { type: string, nullable: true }
        isDeclarationDue: { type: boolean, description: True for an approved user who has made no declaration. }
        newDeviceUntil: { type: string, format: date-time, description: The end of the new-device limits. Absent on a trusted device. }
        biometricEnabled: { type: boolean }
        pinLock:
          description: The latest lock after wrong PINs, which may have ended.
          type: object
          required: [endsAt]
          properties:
            endsAt: { type: string, format: date-time, nullable: true, description: Null if only a PIN reset ends it. }
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    DeviceToken:
      type: object
      required: [pushToken, platform]
      properties:
        pushToken: { type: string, minLength: 1, maxLength: 255 }
        platform: { type: string, enum: [ios, android] }
    PinReset:
      type: object
      additionalProperties: false
      required: [method, status, rejectReason]
      properties:
        method:
          description: '`restart` for a user who was never approved.'
          type: string
          enum: [identityCase, restart]
        status: { $ref: '#/components/schemas/KycStatus' }
        rejectReason: { type: string, nullable: true }
        applicant: { $ref: '#/components/schemas/Applicant' }
        isFrozen: { type: boolean, description: Present if completing the reset lifts a freeze. }
    UserEvent:
      type: object
      additionalProperties: false
      required: [id, type, createdAt, transaction]
      properties:
        id: { type: string }
        type:
          type: string
          enum:
            - presentCodeCharged
            - holdApproved
            - transactionCompleted
            - transactionFailed
            - paymentRefunded
            - refundReversed
            - transferReturned
            - transferReceived
            - kycApproved
            - kycRejected
            - profileReviewed
            - deviceReviewed
            - accountLinked
            - accountLinkFailed
            - accountSuspended
            - claimAnswered
            - claimClosed
            - limitRaiseScheduled
            - pinResetRequested
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        claimId: { $ref: '#/components/schemas/Id' }
        transaction:
          description: The current state of the event's transaction, if it has one.
          oneOf:
            - $ref: '#/components/schemas/Transaction'
            - { type: object, nullable: true, enum: [null] }
    InboxEvent:
      type: object
      additionalProperties: false
      required: [id, isUnread, event]
      properties:
        id: { $ref: '#/components/schemas/SequenceId' }
        isUnread: { type: boolean }
        event: { $ref: '#/components/schemas/UserEvent' }
    BilingualText:
      type: object
      additionalProperties: false
      required: [ja, en]
      properties:
        ja: { type: string }
        en: { type: string }
    Announcement:
      type: object
      additionalProperties: false
      required: [id, isUnread, title, body, publishedAt]
      properties:
        id: { $ref: '#/components/schemas/SequenceId' }
        isUnread: { type: boolean }
        title: { $ref: '#/components/schemas/BilingualText' }
        body: { $ref: '#/components/schemas/BilingualText' }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
    ReadMarks:
      type: object
      properties:
        eventId: { $ref: '#/components/schemas/SequenceId' }
        announcementId: { $ref: '#/components/schemas/SequenceId' }
    Alerts:
      type: object
      additionalProperties: false
      required: [unreadEventCount, unreadAnnouncementCount]
      properties:
        unreadEventCount: { type: integer }
        unreadAnnouncementCount: { type: integer }
        pinResetRequest:
          description: The latest PIN reset that another device can still complete.
          type: object
          additionalProperties: false
          required: [status, submittedAt]
          properties:
            status: { type: string, enum: [pending, objected, approved] }
            submittedAt: { $ref: '#/components/schemas/Timestamp' }

    FreezeInput:
      type: object
      required: [phone, birthDate, pin]
      properties:
        phone: { $ref: '#/components/schemas/TypedText' }
        birthDate: { $ref: '#/components/schemas/TypedText' }
        pin: { $ref: '#/components/schemas/TypedText' }
    LimitType: { type: string, enum: [payment, transfer] }
    LimitYen: { type: integer, minimum: 0, maximum: 99999999999, nullable: true, description: Null for no limit. }
    DailyLimitsInput:
      type: object
      properties:
        dailyPaymentLimitYen: { $ref: '#/components/schemas/LimitYen' }
        dailyTransferLimitYen: { $ref: '#/components/schemas/LimitYen' }
        pin: { $ref: '#/components/schemas/Pin' }
    DailyLimits:
      type: object
      additionalProperties: false
      required: [dailyPaymentLimitYen, dailyTransferLimitYen, usedYen, scheduledChanges]
      properties:
        dailyPaymentLimitYen: { $ref: '#/components/schemas/LimitYen' }
        dailyTransferLimitYen: { $ref: '#/components/schemas/LimitYen' }
        usedYen:
          description: The transactions made today in Japan time, except failed and returned ones. A refund frees nothing.
          type: object
          additionalProperties: false
          required: [payment, transfer]
          properties:
            payment: { type: integer }
            transfer: { type: integer }
        scheduledChanges:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [limitType, limitYen, effectiveAt]
            properties:
              limitType: { $ref: '#/components/schemas/LimitType' }
              limitYen: { $ref: '#/components/schemas/LimitYen' }
              effectiveAt: { $ref: '#/components/schemas/Timestamp' }
    Activity:
      description: A sign-in has the device fields, a link has `bankName`, and a change of a limit has the limit fields.
      type: object
      additionalProperties: false
      required: [id, type, createdAt]
      properties:
        id: { $ref: '#/components/schemas/SequenceId' }
        type:
          type: string
          enum: [signedIn, accountLinked, pinChanged, pinResetRequested, pinReset, phoneChanged, limitLowered, limitRaiseScheduled, limitRaiseCancelled, frozen]
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        isCurrentDevice: { type: boolean }
        deviceName: { type: string }
        bankName: { type: string }
        limitType: { $ref: '#/components/schemas/LimitType' }
        limitYen: { $ref: '#/components/schemas/LimitYen' }
    ClaimReason: { type: string, enum: [notMine, wrongAmount, paidTwice, wrongRecipient] }
    ClaimInput:
      type: object
      required: [transactionId, reason]
      properties:
        transactionId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/ClaimReason' }
        comment: { type: string, maxLength: 2000, description: As typed. }
    Claim:
      type: object
      additionalProperties: false
      required: [id, claimNumber, status, reason, comment, answers, transaction, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        claimNumber: { type: string, pattern: '^\d{8,}$' }
        status: { type: string, enum: [open, answered, closed] }
        reason: { $ref: '#/components/schemas/ClaimReason' }
        comment: { type: string }
        answers:
          description: Oldest first.
          type: array
          items:
            type: object
            additionalProperties: false
            required: [text, createdAt]
            properties:
              text: { type: string }
              createdAt: { $ref: '#/components/schemas/Timestamp' }
        transaction: { $ref: '#/components/schemas/Transaction' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    KycStatus: { type: string, enum: [none, pending, approved, rejected] }
    KycMethod: { type: string, enum: [card, photos] }
    DocumentType:
      type: string
      enum: [driversLicense, myNumberCard, residenceCard, drivingHistoryCertificate, specialPermanentResidentCertificate]
    CardPurpose: { type: string, enum: [signUp, profileChange, deviceVerification] }
    CardChallenge:
      type: object
      additionalProperties: false
      required: [challengeId, message]
      properties:
        challengeId: { $ref: '#/components/schemas/Id' }
        message: { type: string, description: The text whose UTF-8 bytes the card signs. }
    CardProof:
      type: object
      required: [challengeId, certificate, signature]
      properties:
        challengeId: { $ref: '#/components/schemas/Id' }
        certificate: { type: string, maxLength: 8192, description: The signing certificate in base64 DER. }
        signature: { type: string, maxLength: 1024, description: RSASSA-PKCS1-v1_5 with SHA-256 in base64. }
    KanaName:
      type: object
      required: [fullNameKana]
      properties:
        fullNameKana: { $ref: '#/components/schemas/TypedText' }
    CardVerification:
      allOf:
        - $ref: '#/components/schemas/CardProof'
        - $ref: '#/components/schemas/KanaName'
        - { type: object, required: [declaration], properties: { declaration: { $ref: '#/components/schemas/Declaration' } } }
    ProfileCardVerification:
      allOf:
        - $ref: '#/components/schemas/CardProof'
        - $ref: '#/components/schemas/KanaName'
        - { type: object, required: [pin], properties: { pin: { $ref: '#/components/schemas/Pin' } } }
    ProfileSubmission:
      allOf:
        - $ref: '#/components/schemas/KycSubmission'
        - { type: object, required: [pin], properties: { pin: { $ref: '#/components/schemas/Pin' } } }
    Declaration:
      description: A foreign national gives `residenceExpiryDate`, unless `isPermanentResident` is true.
      type: object
      required: [occupation, purpose, nationality, isForeignPep]
      properties:
        occupation:
          type: string
          enum: [employee, executive, publicServant, selfEmployed, partTime, homemaker, student, notEmployed, other]
        purpose: { type: string, enum: [livingExpenses, personalTransfers, taxPayments, businessExpenses, other] }
        nationality: { type: string, pattern: '^[A-Z]{2}$', description: ISO 3166-1. }
        isPermanentResident: { type: boolean }
        residenceExpiryDate: { $ref: '#/components/schemas/TypedText' }
        isForeignPep: { type: boolean, description: A foreign politically exposed person or a family member of one. }
    Profile:
      description: '`openCase` is the latest change or kana check while it is pending or rejected.'
      type: object
      additionalProperties: false
      required: [fullName, fullNameKana, birthDate, postalCode, address, declaration]
      properties:
        fullName: { type: string }
        fullNameKana: { type: string }
        birthDate: { $ref: '#/components/schemas/CalendarDate' }
        postalCode: { type: string, description: Empty if the details come from a card. }
        address: { type: string }
        declaration:
          oneOf:
            - $ref: '#/components/schemas/Declaration'
            - { type: object, nullable: true, enum: [null] }
        openCase: { $ref: '#/components/schemas/KycCase' }
    ReviewState:
      type: object
      additionalProperties: false
      required: [status, rejectReason]
      properties:
        status: { $ref: '#/components/schemas/KycStatus' }
        rejectReason: { type: string, nullable: true }
    KycSubmission:
      description: |
        Images are JPEG or PNG of at most 5 MB each. `idBackImage` is required, except for a
        My Number card, whose back is refused. `idAngledImage` shows the document's thickness.
      type: object
      required: [fullName, fullNameKana, birthDate, postalCode, address, documentType, idFrontImage, selfieImage]
      properties:
        fullName: { $ref: '#/components/schemas/TypedText' }
        fullNameKana: { $ref: '#/components/schemas/TypedText' }
        birthDate: { $ref: '#/components/schemas/TypedText' }
        postalCode: { $ref: '#/components/schemas/TypedText' }
        address: { $ref: '#/components/schemas/TypedText' }
        documentType: { $ref: '#/components/schemas/DocumentType' }
        idFrontImage: { type: string, format: binary }
        idAngledImage: { type: string, format: binary }
        idBackImage: { type: string, format: binary }
        selfieImage: { type: string, format: binary }
    KycCase:
      description: To prefill a resubmission, a rejected case has `applicant`, and `getKycCase` adds `declaration`.
      type: object
      additionalProperties: false
      required: [id, status, method, documentType, rejectReason, submittedAt, decidedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [pending, approved, rejected] }
        method: { $ref: '#/components/schemas/KycMethod' }
        documentType: { $ref: '#/components/schemas/DocumentType' }
        rejectReason: { type: string, nullable: true }
        submittedAt: { $ref: '#/components/schemas/Timestamp' }
        decidedAt: { type: string, format: date-time, nullable: true }
        applicant: { $ref: '#/components/schemas/Applicant' }
        declaration: { $ref: '#/components/schemas/Declaration' }
    Applicant:
      type: object
      additionalProperties: false
      required: [fullName, fullNameKana, birthDate, postalCode, address]
      properties:
        fullName: { $ref: '#/components/schemas/TypedText' }
        fullNameKana: { $ref: '#/components/schemas/TypedText' }
        birthDate: { $ref: '#/components/schemas/TypedText' }
        postalCode: { $ref: '#/components/schemas/TypedText' }
        address: { $ref: '#/components/schemas/TypedText' }

    BankCode: { type: string, pattern: '^\d{4}$' }
    AccountType: { type: string, enum: [ordinary, current, savings] }
    Bank:
      type: object
      additionalProperties: false
      required: [bankCode, bankName]
      properties:
        bankCode: { $ref: '#/components/schemas/BankCode' }
        bankName: { type: string }
    Branch:
      type: object
      additionalProperties: false
      required: [branchCode, branchName]
      properties:
        branchCode: { type: string }
        branchName: { type: string }
    BankAccountInput:
      description: |
        Takes `branchCode` and `accountNumber`. Japan Post Bank (9900) also accepts
        `passbookCode` (記号) and `passbookNumber` (番号) in their place. The single digit that is
        printed between the two is dropped if a dash or a space sets it apart.
      type: object
      required: [bankCode, accountType]
      properties:
        bankCode: { $ref: '#/components/schemas/BankCode' }
        accountType: { $ref: '#/components/schemas/AccountType' }
        branchCode: { $ref: '#/components/schemas/TypedText' }
        accountNumber: { $ref: '#/components/schemas/TypedText' }
        passbookCode: { $ref: '#/components/schemas/TypedText' }
        passbookNumber: { $ref: '#/components/schemas/TypedText' }
    AccountSelection:
      type: object
      required: [accountId]
      properties:
        accountId: { $ref: '#/components/schemas/Id' }
    LinkedAccount:
      type: object
      additionalProperties: false
      required: [id, bankCode, bankName, branchCode, branchName, accountType, accountNumberLast4, nickname, isDefault, sortOrder, status, paymentLimitYen, linkedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        bankCode: { $ref: '#/components/schemas/BankCode' }
        bankName: { type: string }
        branchCode: { type: string }
        branchName: { type: string }
        accountType: { $ref: '#/components/schemas/AccountType' }
        accountNumberLast4: { type: string }
        nickname: { type: string, description: Empty until the user names the account. }
        isDefault: { type: boolean }
        sortOrder: { type: integer }
        status: { type: string, enum: [linking, active, suspended, removed] }
        paymentLimitYen: { type: integer, nullable: true, description: The bank's limit for one store payment. }
        linkedAt: { type: string, format: date-time, nullable: true }
        maintenance:
          description: The bank's current or next maintenance window.
          type: object
          required: [startsAt, endsAt]
          properties:
            startsAt: { $ref: '#/components/schemas/Timestamp' }
            endsAt: { $ref: '#/components/schemas/Timestamp' }
    AccountLink:
      type: object
      additionalProperties: false
      required: [id, accountId, status, authorizationUrl]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        accountId: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [pending, linked, refused, holderMismatch, kanaUnconfirmed, expired] }
        authorizationUrl:
          description: The bank's page. It returns to `jikapay://account-links/{id}`.
          type: string

    MerchantCategory:
      type: string
      enum: [restaurant, cafe, grocery, convenience, drugstore, books, fashion, beauty, transport, leisure, other]
    ListedMerchant:
      type: object
      additionalProperties: false
      required: [id, storeName, category, address, isNew]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        storeName: { type: string }
        category: { $ref: '#/components/schemas/MerchantCategory' }
        address: { type: string, nullable: true }
        isNew: { type: boolean, description: True for 30 days after the store was added. }
    ResolvedMerchant:
      type: object
      additionalProperties: false
      required: [merchantCode, storeName, category]
      properties:
        merchantCode: { type: string }
        storeName: { type: string }
        category: { $ref: '#/components/schemas/MerchantCategory' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
    PaymentInput:
      type: object
      required: [qrPayload, accountId, amountYen]
      properties:
        qrPayload: { $ref: '#/components/schemas/QrPayload' }
        accountId: { $ref: '#/components/schemas/Id' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
    PresentCodeStatus:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [active, used, expired, cancelled] }
        payment: { $ref: '#/components/schemas/Transaction' }
    PresentCode:
      type: object
      additionalProperties: false
      required: [id, accountId, token, issuedAt, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        accountId: { $ref: '#/components/schemas/Id' }
        token: { type: string, pattern: '^\d{20}$' }
        issuedAt: { $ref: '#/components/schemas/Timestamp' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }

    Provider:
      type: object
      required: [providerCode, providerName]
      properties:
        providerCode: { type: string }
        providerName: { type: string }
    Destination:
      oneOf:
        - type: object
          additionalProperties: false
          required: [method, aliasValue]
          properties:
            method: { type: string, enum: [alias] }
            aliasValue: { type: string, description: An E.164 number or an e-mail address. }
        - type: object
          additionalProperties: false
          required: [method, bankCode, bankName, branchCode, branchName, accountType, accountNumber]
          properties:
            method: { type: string, enum: [account] }
            bankCode: { $ref: '#/components/schemas/BankCode' }
            bankName: { type: string }
            branchCode: { type: string }
            branchName: { type: string }
            accountType: { $ref: '#/components/schemas/AccountType' }
            accountNumber: { type: string }
        - type: object
          additionalProperties: false
          required: [method, providerCode, providerName, providerUserId]
          properties:
            method: { type: string, enum: [providerId] }
            providerCode: { type: string }
            providerName: { type: string }
            providerUserId: { type: string }
        - type: object
          additionalProperties: false
          required: [method, requestToken]
          properties:
            method: { type: string, enum: [request] }
            requestToken: { type: string }
    Recipient:
      type: object
      additionalProperties: false
      required: [recipientId, resolvedName, previousName, destination, lastTransfer]
      properties:
        recipientId:
          description: Binds this name and destination to this user for 10 minutes.
          type: string
        resolvedName: { type: string, description: 'As the network returned it, masked or not.' }
        previousName: { type: string, nullable: true, description: 'The saved payee''s name, if it differs.' }
        destination: { $ref: '#/components/schemas/Destination' }
        lastTransfer:
          description: The user's latest completed transfer to this destination and name.
          type: object
          nullable: true
          additionalProperties: false
          required: [amountYen, completedAt]
          properties:
            amountYen: { $ref: '#/components/schemas/AmountYen' }
            completedAt: { $ref: '#/components/schemas/Timestamp' }
        amountYen: { type: integer, nullable: true, description: 'Of a request: the only amount that it accepts, or null for any.' }
        message: { type: string, description: 'Of a request: the requester''s message.' }
        hasOwnShare: { type: boolean, description: 'Of a request: true if the user has paid it already, or is paying it.' }
    Payee:
      type: object
      additionalProperties: false
      required: [id, destination, resolvedName, lastUsedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        destination: { $ref: '#/components/schemas/Destination' }
        resolvedName: { type: string }
        lastUsedAt: { $ref: '#/components/schemas/Timestamp' }
    DayOfMonth: { type: integer, minimum: 1, maximum: 31, description: A shorter month uses its last day. }
    PayeeReminderInput:
      type: object
      required: [dayOfMonth, accountId, amountYen]
      properties:
        dayOfMonth: { $ref: '#/components/schemas/DayOfMonth' }
        accountId: { $ref: '#/components/schemas/Id' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
        message: { $ref: '#/components/schemas/TypedText' }
    PayeeReminder:
      type: object
      additionalProperties: false
      required: [payeeId, destination, resolvedName, dayOfMonth, accountId, amountYen, message]
      properties:
        payeeId: { $ref: '#/components/schemas/Id' }
        destination: { $ref: '#/components/schemas/Destination' }
        resolvedName: { type: string }
        dayOfMonth: { $ref: '#/components/schemas/DayOfMonth' }
        accountId: { $ref: '#/components/schemas/Id' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
        message: { type: string }
    TransferInput:
      type: object
      required: [recipientId, accountId, amountYen]
      properties:
        recipientId: { $ref: '#/components/schemas/Id' }
        accountId: { $ref: '#/components/schemas/Id' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
        message: { $ref: '#/components/schemas/TypedText' }
    SplitInput:
      description: The participants include the requester, who takes the remainder. Each of the others has one share.
      type: object
      required: [totalYen, participantCount]
      properties:
        totalYen: { $ref: '#/components/schemas/AmountYen' }
        participantCount: { type: integer, minimum: 2, maximum: 20 }
    Split:
      type: object
      additionalProperties: false
      required: [totalYen, participantCount, cashShareCount]
      properties:
        totalYen: { $ref: '#/components/schemas/AmountYen' }
        participantCount: { type: integer }
        cashShareCount: { type: integer }
    PaymentRequestInput:
      description: Takes `amountYen` or `split`. With neither, the request accepts any number of payments of any amount.
      type: object
      required: [accountId]
      properties:
        accountId: { $ref: '#/components/schemas/Id' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
        shareCount: { type: integer, minimum: 1, maximum: 20, description: The number of payments of `amountYen` to accept. Defaults to 1. }
        split: { $ref: '#/components/schemas/SplitInput' }
        message: { $ref: '#/components/schemas/TypedText' }
    RequestShare:
      description: One transfer to a request. A held transfer is `pending`, and a failed or returned one has no share.
      type: object
      additionalProperties: false
      required: [id, payerName, amountYen, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        payerName: { type: string }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
        status: { type: string, enum: [pending, paid] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    PaymentRequest:
      type: object
      additionalProperties: false
      required: [id, token, url, status, accountId, requesterName, amountYen, shareCount, message, shares, createdAt, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        token: { type: string }
        url: { type: string, description: 'The link and the content of the QR code. Without `PUBLIC_URL` it is a `jikapay://` link.' }
        status: { type: string, enum: [open, paid, cancelled, expired, accountUnavailable] }
        accountId: { $ref: '#/components/schemas/Id' }
        requesterName: { type: string }
        amountYen: { type: integer, nullable: true }
        shareCount: { type: integer, nullable: true }
        split: { $ref: '#/components/schemas/Split' }
        message: { type: string }
        shares:
          description: The latest 20, newest first.
          type: array
          items: { $ref: '#/components/schemas/RequestShare' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    AliasKind: { type: string, enum: [phone, email] }
    ReceiveAlias:
      type: object
      additionalProperties: false
      required: [id, kind, value, accountId, verified, isRemoving]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AliasKind' }
        value: { type: string }
        accountId: { $ref: '#/components/schemas/Id' }
        verified: { type: boolean, description: False until the transfer network confirms the alias and its account. }
        isRemoving: { type: boolean, description: 'True from its deletion until the transfer network confirms that. Transfers can still arrive.' }

    TaxType: { type: string, enum: [fixedProperty, cityPlanning, automobile, lightVehicle] }
    PrintedTaxSlip:
      description: The fields that a slip's code holds.
      type: object
      required: [municipalityCode, municipalityName, paymentNumber, fiscalYear, period, dueDate, amountYen]
      properties:
        municipalityCode: { type: string }
        municipalityName: { type: string }
        paymentNumber: { type: string }
        fiscalYear: { type: integer }
        period: { type: string, description: 'Two digits. `00` is the whole year.' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
    TaxSlip:
      allOf:
        - $ref: '#/components/schemas/PrintedTaxSlip'
        - type: object
          required: [taxType, includesCityPlanningTax]
          properties:
            taxType: { $ref: '#/components/schemas/TaxType' }
            includesCityPlanningTax: { type: boolean }
    TaxSlipMatch:
      allOf:
        - $ref: '#/components/schemas/PrintedTaxSlip'
        - type: object
          required: [qrPayload]
          properties:
            qrPayload: { $ref: '#/components/schemas/QrPayload' }
    SavedTaxSlip:
      allOf:
        - $ref: '#/components/schemas/TaxSlip'
        - type: object
          required: [id, qrPayload, isPaymentPending]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            qrPayload: { $ref: '#/components/schemas/QrPayload' }
            isPaymentPending: { type: boolean, description: 'True while a payment of the slip, or of one that overlaps it, has no result.' }
    SavedTaxSlipList:
      type: object
      required: [items, nextCursor, lastUsedAccountId]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedTaxSlip' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        lastUsedAccountId: { type: string, nullable: true, description: The account of the user's latest completed tax payment. }
    ResolvedTaxSlip:
      allOf:
        - $ref: '#/components/schemas/TaxSlip'
        - type: object
          required: [isPastDue]
          properties:
            isPastDue: { type: boolean }
    TaxPaymentInput:
      type: object
      required: [qrPayload, accountId]
      properties:
        qrPayload: { $ref: '#/components/schemas/QrPayload' }
        accountId: { $ref: '#/components/schemas/Id' }

    TransactionStatus: { type: string, enum: [pending, completed, failed, refunded, returned] }
    TransactionBase:
      type: object
      required: [id, transactionNumber, idempotencyKey, status, isUnderReview, reviewExpiresAt, amountYen, accountId, bankName, accountNumberLast4, failureCode, failureMessage, createdAt, completedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        transactionNumber: { type: string, pattern: '^\d{12}$' }
        idempotencyKey: { type: string, nullable: true, description: Null unless the user submitted the transaction. }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        isUnderReview: { type: boolean }
        reviewExpiresAt: { type: string, format: date-time, nullable: true }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
        accountId: { $ref: '#/components/schemas/Id' }
        bankName: { type: string }
        accountNumberLast4: { type: string }
        failureCode:
          oneOf:
            - $ref: '#/components/schemas/FailureCode'
            - { type: string, nullable: true, enum: [null] }
        failureMessage: { type: string, nullable: true, description: 'The network''s own text, if it sent any.' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        completedAt: { type: string, format: date-time, nullable: true }
        returnedAt: { $ref: '#/components/schemas/Timestamp' }
        memo: { type: string, description: Absent unless the user wrote one. }
    PaymentDetails:
      type: object
      required: [type, mode, merchantCode, storeName, category, presentCodeId, refundedYen, refunds]
      properties:
        type: { type: string, enum: [payment] }
        mode: { type: string, enum: [scan, present] }
        merchantCode: { type: string }
        storeName: { type: string }
        category: { $ref: '#/components/schemas/MerchantCategory' }
        presentCodeId: { type: string, nullable: true }
        refundedYen: { type: integer, description: 'The sum of `refunds`. The status is `refunded` once it equals `amountYen`.' }
        refunds:
          description: The completed refunds, oldest first.
          type: array
          items: { $ref: '#/components/schemas/Refund' }
    Refund:
      type: object
      additionalProperties: false
      required: [id, amountYen, completedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
        completedAt: { $ref: '#/components/schemas/Timestamp' }
    TransferDetails:
      type: object
      required: [type, destination, resolvedName, message]
      properties:
        type: { type: string, enum: [transfer] }
        destination: { $ref: '#/components/schemas/Destination' }
        resolvedName: { type: string }
        message: { type: string }
    IncomingTransferDetails:
      type: object
      required: [type, senderName, message]
      properties:
        type: { type: string, enum: [incomingTransfer] }
        senderName: { type: string }
        message: { type: string }
    TaxPaymentDetails:
      allOf:
        - $ref: '#/components/schemas/TaxSlip'
        - type: object
          required: [type, receiptNo]
          properties:
            type: { type: string, enum: [taxPayment] }
            receiptNo: { type: string, nullable: true }
    TransactionDetails:
      oneOf:
        - $ref: '#/components/schemas/PaymentDetails'
        - $ref: '#/components/schemas/TransferDetails'
        - $ref: '#/components/schemas/IncomingTransferDetails'
        - $ref: '#/components/schemas/TaxPaymentDetails'
    Transaction:
      allOf:
        - $ref: '#/components/schemas/TransactionBase'
        - $ref: '#/components/schemas/TransactionDetails'
    TransactionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Transaction' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MonthlyTotal:
      description: The sums of a month's completed transactions, less their refunds.
      type: object
      additionalProperties: false
      required: [month, spentYen, receivedYen]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        spentYen: { type: integer }
        spentYenByType:
          type: object
          required: [payment, transfer, taxPayment]
          properties:
            payment: { type: integer }
            transfer: { type: integer }
            taxPayment: { type: integer }
        receivedYen: { type: integer }
    AccountTotals:
      type: object
      required: [month, items]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        items:
          type: array
          items:
            type: object
            required: [accountId, spentYen]
            properties:
              accountId: { $ref: '#/components/schemas/Id' }
              spentYen: { type: integer }

    MerchantRefund:
      type: object
      additionalProperties: false
      required: [id, idempotencyKey, amountYen, status, createdAt, completedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
        status: { type: string, enum: [pending, completed, failed] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        completedAt: { type: string, format: date-time, nullable: true }
    MerchantPayment:
      description: A payment as its merchant sees it, with nothing about the payer.
      type: object
      additionalProperties: false
      required: [id, transactionNumber, mode, status, refundedYen, refundStatus, refunds, amountYen, createdAt, completedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        transactionNumber: { type: string }
        mode: { type: string, enum: [scan, present] }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        refundedYen: { type: integer, description: The sum of the completed refunds. }
        refundStatus:
          description: '`completed` once nothing remains, `pending` while any refund is, and otherwise the status of the latest.'
          type: string
          enum: [none, pending, completed, failed]
        refunds:
          description: Every refund attempt, oldest first.
          type: array
          items: { $ref: '#/components/schemas/MerchantRefund' }
        amountYen: { $ref: '#/components/schemas/AmountYen' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        completedAt: { type: string, format: date-time, nullable: true }
