openapi: 3.1.0
info:
  title: Jikapay gateway contract
  version: 0.2.0
  description: |
    What the server requires of the bank, transfer, tax, card and SMS networks. Each network has its
    own base URL and API key, and implements the paths under its name.

    A submission carries the transaction id as its `reference`. A network executes a reference
    at most once. A timeout, a reset, a status other than 2xx or an unreadable body leaves the
    outcome unknown, and the server then calls `finalizeReference`. It never resubmits.
security:
  - apiKey: []

paths:
  /bank/authorizations/{reference}:
    parameters:
      - $ref: '#/components/parameters/Reference'
    put:
      operationId: createAuthorization
      summary: Create the page where the account holder consents to debits.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AuthorizationRequest' }
      responses:
        '200':
          description: The page, or `unavailable` during the bank's maintenance.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthorizationPage' }
    get:
      operationId: getAuthorization
      responses:
        '200':
          description: The holder's decision. A revoked authorization is `refused`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authorization' }
    delete:
      operationId: revokeAuthorization
      summary: Revoke the consent for ever, whether or not it has been given yet. Idempotent.
      responses:
        '204': { description: Revoked. }
  /bank/maintenance-windows:
    get:
      operationId: listMaintenanceWindows
      responses:
        '200':
          description: The current windows, and those that start within a day. One bank's windows neither overlap nor touch.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/MaintenanceWindow' } }
  /bank/debits:
    post:
      operationId: submitDebit
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DebitRequest' }
      responses:
        '200': { $ref: '#/components/responses/Outcome' }
  /bank/refunds:
    post:
      operationId: submitRefund
      summary: Credit a debit back. It needs no consent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefundRequest' }
      responses:
        '200': { $ref: '#/components/responses/Outcome' }

  /transfer/providers:
    get:
      operationId: listProviders
      responses:
        '200':
          description: The payment providers that the network reaches.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Provider' } }
  /transfer/recipient-lookups:
    post:
      operationId: lookUpRecipient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Destination' }
      responses:
        '200':
          description: The account at the destination.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecipientLookup' }
  /transfer/transfers:
    post:
      operationId: submitTransfer
      summary: Debit the sender and credit the recipient, atomically.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferRequest' }
      responses:
        '200': { $ref: '#/components/responses/Outcome' }
  /transfer/aliases/{reference}:
    parameters:
      - $ref: '#/components/parameters/Reference'
    put:
      operationId: registerAlias
      description: |
        Idempotent. It replaces a registration of the same value with the same `holderId`, and
        has no effect after a higher `version` or after `deregisterAlias`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AliasRequest' }
      responses:
        '200':
          description: '`conflict` if another holder has registered the value.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AliasRegistration' }
    delete:
      operationId: deregisterAlias
      summary: Remove the registration for ever. Idempotent.
      responses:
        '204': { description: Removed. }

  /tax/slip-inquiries:
    post:
      operationId: inquireSlip
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SlipRequest' }
      responses:
        '200':
          description: Whether the slip can be paid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlipInquiry' }
  /tax/slip-searches:
    post:
      operationId: searchSlips
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ElNumber' }
      responses:
        '200':
          description: The slips that have the number, whether or not they are paid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlipSearchResult' }
  /tax/payments:
    post:
      operationId: submitTaxPayment
      summary: Debit the payer and settle the slip, atomically. `networkRef` is the receipt number.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TaxPaymentRequest' }
      responses:
        '200': { $ref: '#/components/responses/Outcome' }

  /{network}/references/{reference}/finalize:
    post:
      operationId: finalizeReference
      description: |
        Returns the state of a reference that the network has received. Otherwise it refuses
        that reference for ever, with the code `NOT_RECEIVED`.
      parameters:
        - { name: network, in: path, required: true, schema: { $ref: '#/components/schemas/Network' } }
        - $ref: '#/components/parameters/Reference'
      responses:
        '200': { $ref: '#/components/responses/Outcome' }

  /{network}/statements/{date}:
    get:
      operationId: getStatementPage
      description: |
        Lists the references that the network executed or returned on one day in Japan time.
        A statement is complete 10 minutes after its day ends. One that is late answers 503 until it is.
      parameters:
        - { name: network, in: path, required: true, schema: { $ref: '#/components/schemas/Network' } }
        - { name: date, in: path, required: true, schema: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' } }
        - { name: cursor, in: query, schema: { type: string } }
      responses:
        '200':
          description: Up to 1,000 entries, in any stable order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementPage' }

  /card/certificate-inquiries:
    post:
      operationId: inquireCertificate
      summary: Get the revocation status of a My Number card's signing certificate.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CertificateInquiry' }
      responses:
        '200':
          description: The current status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CertificateStatus' }

  /sms/messages:
    post:
      operationId: sendSms
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SmsRequest' }
      responses:
        '204': { description: Accepted for delivery. }

webhooks:
  networkEvent:
    post:
      operationId: receiveWebhook
      description: |
        Sent to the server's `/webhooks/{network}`, and redelivered until it answers 204.
        Deliveries may repeat and arrive in any order.
      security: []
      parameters:
        - name: Webhook-Signature
          in: header
          required: true
          description: The hexadecimal HMAC-SHA256 of the body, keyed with the network's webhook secret.
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Webhook' }
      responses:
        '204': { description: Committed. }

components:
  securitySchemes:
    apiKey: { type: http, scheme: bearer }
  parameters:
    Reference: { name: reference, in: path, required: true, schema: { type: string } }
  responses:
    Outcome:
      description: The state of the reference.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Outcome' }
  schemas:
    Network: { type: string, enum: [bank, transfer, tax] }
    AccountType: { type: string, enum: [ordinary, current, savings] }
    StatementEntry:
      type: object
      required: [reference, type, amountYen, outcome]
      properties:
        reference: { type: string }
        type: { type: string, enum: [payment, refund, transfer, taxPayment] }
        amountYen: { type: integer, minimum: 1 }
        outcome: { $ref: '#/components/schemas/Outcome' }
    StatementPage:
      type: object
      required: [entries, nextCursor]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/StatementEntry' } }
        nextCursor: { type: string, nullable: true }
    RefusalCode:
      description: The server treats a refusal with any other code as `DECLINED`.
      type: string
      enum: [INSUFFICIENT_FUNDS, BANK_LIMIT_EXCEEDED, BANK_UNAVAILABLE, CONSENT_REVOKED, RECIPIENT_UNAVAILABLE, TAX_SLIP_ALREADY_PAID, TAX_SLIP_REFUSED, NOT_RECEIVED, DECLINED]
    Outcome:
      oneOf:
        - type: object
          required: [status, networkRef]
          properties:
            status:
              description: Only the transfer network reports `returned`, when the receiving bank rejects a transfer. From another network it is unreadable.
              type: string
              enum: [accepted, returned]
            networkRef: { type: string, maxLength: 64 }
        - type: object
          required: [status, code]
          properties:
            status: { type: string, enum: [refused] }
            code: { $ref: '#/components/schemas/RefusalCode' }
            message: { type: string, maxLength: 500, description: Text for the payer. }
        - type: object
          required: [status]
          properties:
            status: { type: string, enum: [processing] }

    AuthorizationRequest:
      type: object
      required: [bankCode, branchCode, accountType, accountNumber, applicantNameKana, applicantBirthDate, returnUrl]
      properties:
        bankCode: { type: string }
        branchCode: { type: string }
        accountType: { $ref: '#/components/schemas/AccountType' }
        accountNumber: { type: string }
        applicantNameKana: { type: string }
        applicantBirthDate: { type: string, format: date }
        applicantName: { type: string, description: From a My Number card. Sent with `applicantAddress` for the bank to match. }
        applicantAddress: { type: string }
        returnUrl: { type: string }
    AuthorizationPage:
      oneOf:
        - type: object
          required: [status, authorizationUrl]
          properties:
            status: { type: string, enum: [created] }
            authorizationUrl: { type: string }
        - type: object
          required: [status]
          properties:
            status: { type: string, enum: [unavailable] }
    Authorization:
      oneOf:
        - type: object
          required: [status]
          properties:
            status: { type: string, enum: [pending, refused] }
        - $ref: '#/components/schemas/Consent'
    Consent:
      type: object
      required: [status, bankToken, holderNameKana, holderBirthDate, paymentLimitYen]
      properties:
        status: { type: string, enum: [approved] }
        bankToken: { type: string }
        holderNameKana: { type: string }
        holderBirthDate: { type: string, format: date }
        isApplicantMatched: { type: boolean, description: True if the holder has `applicantName` and `applicantAddress`. }
        paymentLimitYen: { type: integer }
    MaintenanceWindow:
      type: object
      required: [bankCode, startsAt, endsAt]
      properties:
        bankCode: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    DebitRequest:
      type: object
      required: [reference, bankToken, merchantCode, amountYen]
      properties:
        reference: { type: string }
        bankToken: { type: string }
        merchantCode: { type: string }
        amountYen: { type: integer }
    RefundRequest:
      type: object
      required: [reference, debitReference, amountYen]
      properties:
        reference: { type: string }
        debitReference: { type: string }
        amountYen: { type: integer }

    Provider:
      type: object
      required: [providerCode, providerName]
      properties:
        providerCode: { type: string }
        providerName: { type: string }
    Destination:
      oneOf:
        - type: object
          required: [method, aliasValue]
          properties:
            method: { type: string, enum: [alias] }
            aliasValue: { type: string }
        - type: object
          required: [method, bankCode, branchCode, accountType, accountNumber]
          properties:
            method: { type: string, enum: [account] }
            bankCode: { type: string }
            branchCode: { type: string }
            accountType: { $ref: '#/components/schemas/AccountType' }
            accountNumber: { type: string }
        - type: object
          required: [method, providerCode, providerUserId]
          properties:
            method: { type: string, enum: [providerId] }
            providerCode: { type: string }
            providerUserId: { type: string }
        - description: The account of a consent. It is `notFound` after the consent is revoked.
          type: object
          required: [method, bankToken]
          properties:
            method: { type: string, enum: [linkedAccount] }
            bankToken: { type: string }
    RecipientLookup:
      oneOf:
        - type: object
          required: [status, recipientToken, name]
          properties:
            status: { type: string, enum: [found] }
            recipientToken:
              description: Identifies the account that was found, even if the destination later points to another.
              type: string
              maxLength: 255
            name: { type: string, maxLength: 100 }
        - type: object
          required: [status]
          properties:
            status: { type: string, enum: [notFound] }
    TransferRequest:
      type: object
      required: [reference, bankToken, recipientToken, amountYen, message]
      properties:
        reference: { type: string }
        bankToken: { type: string }
        recipientToken: { type: string }
        amountYen: { type: integer }
        message: { type: string }
    AliasRequest:
      type: object
      required: [value, holderId, bankToken, version]
      properties:
        value: { type: string }
        holderId: { type: string }
        bankToken: { type: string }
        version: { type: integer }
    AliasRegistration:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [registered, conflict] }

    SlipRequest:
      type: object
      required: [qrPayload]
      properties:
        qrPayload: { type: string }
    SlipInquiry:
      oneOf:
        - type: object
          required: [status, taxType, includesCityPlanningTax]
          properties:
            status: { type: string, enum: [payable] }
            taxType: { type: string, enum: [fixedProperty, cityPlanning, automobile, lightVehicle] }
            includesCityPlanningTax: { type: boolean }
        - type: object
          required: [status]
          properties:
            status: { type: string, enum: [paid, unsupported], description: '`paid` may also mean that a slip for an overlapping period of the bill is paid.' }
        - type: object
          required: [status, message]
          properties:
            status: { type: string, enum: [refused] }
            message: { type: string, maxLength: 500, description: Text for the payer. }
    ElNumber:
      description: The four parts of a slip's eL番号, padded with leading zeros.
      type: object
      required: [institutionCode, paymentNumber, confirmationNumber, taxItemNumber]
      properties:
        institutionCode: { type: string, pattern: '^\d{5}$' }
        paymentNumber: { type: string, pattern: '^\d{20}$' }
        confirmationNumber: { type: string, pattern: '^\d{6}$' }
        taxItemNumber: { type: string, pattern: '^\d{3}$' }
    SlipSearchResult:
      type: object
      required: [qrPayloads]
      properties:
        qrPayloads: { type: array, maxItems: 100, items: { type: string }, description: The eL-QR payload of each slip. }
    TaxPaymentRequest:
      type: object
      required: [reference, bankToken, qrPayload]
      properties:
        reference: { type: string }
        bankToken: { type: string }
        qrPayload: { type: string }

    CertificateInquiry:
      type: object
      required: [certificate]
      properties:
        certificate: { type: string, description: Base64 DER. }
    CertificateStatus:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [valid, revoked, unknown] }
    SmsRequest:
      type: object
      required: [recipient, text]
      properties:
        recipient: { type: string, description: E.164. }
        text: { type: string }

    Webhook:
      oneOf:
        - description: A late result or a return, from the network that received the reference.
          type: object
          required: [type, reference, outcome]
          properties:
            type: { type: string, enum: [outcomeChanged] }
            reference: { type: string }
            outcome: { $ref: '#/components/schemas/Outcome' }
        - $ref: '#/components/schemas/TransferReceivedWebhook'
        - description: From the bank network.
          type: object
          required: [type, authorizationReference]
          properties:
            type: { type: string, enum: [consentRevoked] }
            authorizationReference: { type: string }
    TransferReceivedWebhook:
      description: From the transfer network, when a transfer arrives at a registered alias or a `linkedAccount` destination.
      type: object
      required: [type, networkRef, authorizationReference, senderName, message, amountYen]
      properties:
        type: { type: string, enum: [transferReceived] }
        networkRef: { type: string, maxLength: 64 }
        authorizationReference: { type: string, description: The authorization of the credited account. }
        senderName: { type: string, maxLength: 100 }
        message: { type: string, maxLength: 500 }
        amountYen: { type: integer }
