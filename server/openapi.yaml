openapi: 3.0.3
info:
  title: Holdfast relay
  version: 1.0.0
  description: |
    Carries end-to-end encrypted events from host helpers to phones, and decisions back.
    Envelopes are opaque to the relay. Every write except registration and telemetry is idempotent.

    Any operation can fail with 400 `invalid_request`, 413 `body_too_large` (over 256 KiB),
    429 `rate_limited` (with `Retry-After`) or 500 `internal_error`. A missing bearer token is
    401 `unauthorized`. An unknown `deviceToken` is 404 `device_not_found`, and an unknown
    `helperToken` is 404 `pairing_not_found`.

    When the database is nearly full, a new device, pairing, claim or event is 507 `database_full`.
    Other writes fail that way only if they would exceed its size limit.
servers:
  - url: /
security:
  - deviceToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Identify the relay and report its capabilities
      security: []
      responses:
        '200':
          description: The relay and its database are available.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /telemetry:
    post:
      operationId: postTelemetry
      summary: Add anonymous events to the daily counts
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TelemetryBatch' }
      responses:
        '204': { description: Counted. }
        default: { $ref: '#/components/responses/Error' }

  /devices:
    post:
      operationId: registerDevice
      summary: Register a phone
      description: A device that makes no authenticated request within a day is erased.
      security: []
      responses:
        '201':
          description: The new identity. The relay stores only the hash of `deviceToken`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceRegistration' }
        default: { $ref: '#/components/responses/Error' }

  /devices/{id}:
    parameters:
      - $ref: '#/components/parameters/DeviceId'
    get:
      operationId: getDevice
      summary: List every field stored for the device
      responses:
        '200':
          description: The stored records. Item ciphertext is reported by its length.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredDevice' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDevice
      summary: Erase the device with its push token, pairings, items and claims
      responses:
        '204': { description: Erased from the database file and its write-ahead log. }
        default: { $ref: '#/components/responses/Error' }

  /devices/{id}/push-token:
    parameters:
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: putPushToken
      summary: Set the APNs token and the notification preferences
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRegistration' }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePushToken
      summary: Stop push notifications
      responses:
        '204': { description: No push token is stored. }
        default: { $ref: '#/components/responses/Error' }

  /devices/{id}/pairings/{pairingId}:
    parameters:
      - $ref: '#/components/parameters/DeviceId'
      - name: pairingId
        in: path
        required: true
        description: SHA-256 of the UTF-8 text of `helperToken`.
        schema: { $ref: '#/components/schemas/Digest' }
    put:
      operationId: putPairing
      summary: Allow a host helper to post events, or rename its computer
      description: |
        Fails with 403 `pairing_proof_invalid` if `helperToken` does not hash to `pairingId`, and
        with 409 `pairing_conflict` if the pairing belongs to another device.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PairingRequest' }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePairing
      summary: Remove a pairing and expire its items
      responses:
        '204': { description: The device has no such pairing any more. }
        default: { $ref: '#/components/responses/Error' }

  /claims/{claimId}:
    parameters:
      - name: claimId
        in: path
        required: true
        description: Derived by both sides from the one-time secret in the QR code.
        schema: { $ref: '#/components/schemas/Digest' }
    put:
      operationId: putClaim
      summary: Claim a QR code with the phone's authenticated public key
      description: The first claim wins and is kept for 10 minutes. Another is 409 `claim_conflict`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Claim' }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getClaim
      summary: Long-poll for the claim of a QR code
      security: []
      parameters:
        - $ref: '#/components/parameters/TimeoutSeconds'
      responses:
        '200':
          description: The claim.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Claim' }
        '204': { description: No claim arrived before the timeout. }
        default: { $ref: '#/components/responses/Error' }

  /inbox:
    get:
      operationId: getInbox
      summary: Long-poll for the items created or changed after a cursor
      description: Reaching `expiresAt` is not a change; the phone applies the expiry itself.
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page.
          schema: { type: integer, minimum: 0, maximum: 9007199254740991, default: 0 }
        - $ref: '#/components/parameters/TimeoutSeconds'
      responses:
        '200':
          description: The changed items, oldest change first. Empty after a timeout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InboxPage' }
        default: { $ref: '#/components/responses/Error' }

  /inbox/{id}/decision:
    parameters:
      - $ref: '#/components/parameters/ItemId'
    post:
      operationId: postDecision
      summary: Approve, deny or reply; the action is inside the envelope
      description: |
        Resending the same envelope succeeds. Fails with 409 `item_already_decided` after another
        decision or an outcome, 410 `item_expired`, or 404 `item_not_found` (the relay lost its
        database and the host helper has not posted the event again yet).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SealedMessage' }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }

  /helper/pairing:
    get:
      operationId: probePairing
      summary: Check, without sending content, that the pairing exists
      description: The first probe sets the pairing's `confirmedAt`.
      security:
        - helperToken: []
      responses:
        '204': { description: The pairing exists. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOwnPairing
      summary: Remove the caller's pairing and expire its items
      security:
        - helperToken: []
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }

  /helper/events/{id}:
    parameters:
      - $ref: '#/components/parameters/ItemId'
    put:
      operationId: putEvent
      summary: Post an event to the paired phone
      description: |
        Posting an existing id again changes nothing and sends no push. A host helper with several
        phones posts the same id once per pairing. Fails with 409 `item_conflict` if another pairing
        of the same phone has used the id.
      security:
        - helperToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventRequest' }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }

  /helper/events/{id}/decision:
    parameters:
      - $ref: '#/components/parameters/ItemId'
    get:
      operationId: getDecision
      summary: Long-poll for the phone's decision
      description: Fails with 404 `item_not_found` (post the event again) or 410 `item_expired`.
      security:
        - helperToken: []
      parameters:
        - $ref: '#/components/parameters/TimeoutSeconds'
      responses:
        '200':
          description: The decision.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SealedMessage' }
        '204': { description: No decision arrived before the timeout. }
        default: { $ref: '#/components/responses/Error' }

  /helper/events/{id}/outcome:
    parameters:
      - $ref: '#/components/parameters/ItemId'
    put:
      operationId: putOutcome
      summary: Report how the request ended
      description: The first outcome is kept. Fails with 404 `item_not_found` or 410 `item_expired`.
      security:
        - helperToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SealedMessage' }
      responses:
        '204': { description: The item has an outcome. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    deviceToken: { type: http, scheme: bearer, description: Returned by `POST /devices`. }
    helperToken: { type: http, scheme: bearer, description: Derived from the pairing secret. }

  parameters:
    DeviceId:
      name: id
      in: path
      required: true
      description: The caller's own `relayDeviceId`.
      schema: { type: string, maxLength: 64 }
    ItemId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ItemId' }
    TimeoutSeconds:
      name: timeoutSeconds
      in: query
      description: How long to wait for a result. A relay that is shutting down answers earlier.
      schema: { type: integer, minimum: 0, maximum: 55, default: 0 }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English; not for display. }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - pairing_proof_invalid
        - route_not_found
        - device_not_found
        - pairing_not_found
        - item_not_found
        - method_not_allowed
        - pairing_conflict
        - claim_conflict
        - item_conflict
        - item_already_decided
        - item_expired
        - body_too_large
        - unsupported_media_type
        - rate_limited
        - internal_error
        - database_full

    Digest:
      type: string
      description: 32 bytes in lowercase hexadecimal.
      pattern: '^[0-9a-f]{64}$'
    ItemId:
      type: string
      description: Chosen at random by the host helper.
      pattern: '^[A-Za-z0-9_-]{1,64}$'
    ItemKind:
      type: string
      enum: [approval, question, done]
    Envelope:
      type: string
      description: Ciphertext in base64.
      pattern: '^[A-Za-z0-9+/]+={0,2}$'
    Timestamp:
      type: string
      format: date-time

    Health:
      type: object
      additionalProperties: false
      required: [service, hasPushGateway]
      properties:
        service: { type: string, enum: [holdfast-relay] }
        hasPushGateway: { type: boolean, description: Whether it can wake a suspended iPhone. }

    DeviceRegistration:
      type: object
      additionalProperties: false
      required: [relayDeviceId, deviceToken]
      properties:
        relayDeviceId: { type: string, format: uuid }
        deviceToken: { type: string }

    PushRegistration:
      type: object
      additionalProperties: false
      required: [token, environment, mutedKinds, fallbackBody]
      properties:
        token:
          type: string
          description: The APNs device token.
          pattern: '^[A-Za-z0-9_:-]{1,512}$'
        environment: { type: string, enum: [production, development] }
        mutedKinds:
          type: array
          description: Items of these kinds reach the inbox without a push.
          maxItems: 3
          items: { $ref: '#/components/schemas/ItemKind' }
        fallbackBody:
          type: string
          description: Generic text in the app's language, shown if the phone cannot decrypt a push.
          minLength: 1
          maxLength: 120

    PushData:
      type: object
      description: The top-level `body` object of an APNs payload, which Expo exposes as `data`.
      additionalProperties: false
      required: [type, pairingId, itemId, kind]
      properties:
        type:
          type: string
          description: An `event` is a mutable alert. `resolved` is a background push to clear it.
          enum: [event, resolved]
        pairingId: { $ref: '#/components/schemas/Digest' }
        itemId: { $ref: '#/components/schemas/ItemId' }
        kind: { $ref: '#/components/schemas/ItemKind' }
        envelope: { type: string, description: The event envelope if it fits in the payload. }

    PairingRequest:
      type: object
      additionalProperties: false
      required: [helperToken, computerName]
      properties:
        helperToken: { type: string, pattern: '^[A-Za-z0-9+/=_-]{32,128}$' }
        computerName:
          type: string
          description: The host's display name, used as the title of a push.
          pattern: '^[^\x00-\x1f]{1,100}$'

    Claim:
      type: object
      additionalProperties: false
      required: [payload]
      properties:
        payload:
          type: string
          description: Opaque base64.
          pattern: '^[A-Za-z0-9+/]+={0,2}$'
          maxLength: 4096

    EventRequest:
      type: object
      additionalProperties: false
      required: [kind, envelope]
      properties:
        kind: { $ref: '#/components/schemas/ItemKind' }
        envelope: { $ref: '#/components/schemas/Envelope' }
        ttlSeconds:
          type: integer
          description: The request's remaining lifetime; 24 hours if omitted.
          minimum: 1
          maximum: 86400

    SealedMessage:
      type: object
      additionalProperties: false
      required: [envelope]
      properties:
        envelope: { $ref: '#/components/schemas/Envelope' }

    InboxPage:
      type: object
      additionalProperties: false
      required: [items, cursor, hasMore]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/InboxItem' }
        cursor: { type: integer, format: int64, description: The next request's `since`. }
        hasMore: { type: boolean }

    InboxItem:
      type: object
      description: An item in its current state. An expired item has no envelopes.
      additionalProperties: false
      required: [id, pairingId, kind, status, createdAt, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/ItemId' }
        pairingId: { $ref: '#/components/schemas/Digest' }
        kind: { $ref: '#/components/schemas/ItemKind' }
        status:
          type: string
          description: A `decided` item has this phone's decision. A `resolved` item has an outcome.
          enum: [pending, decided, resolved, expired]
        eventEnvelope: { $ref: '#/components/schemas/Envelope' }
        decisionEnvelope: { $ref: '#/components/schemas/Envelope' }
        outcomeEnvelope: { $ref: '#/components/schemas/Envelope' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }

    StoredDevice:
      type: object
      additionalProperties: false
      required: [id, tokenHash, createdAt, pairings, items, claims]
      properties:
        id: { type: string, format: uuid }
        tokenHash: { $ref: '#/components/schemas/Digest' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastSeenOn: { type: string, format: date, description: The UTC day of the last request. }
        pushRegistration: { $ref: '#/components/schemas/PushRegistration' }
        pairings:
          type: array
          items: { $ref: '#/components/schemas/StoredPairing' }
        items:
          type: array
          items: { $ref: '#/components/schemas/StoredItem' }
        claims:
          type: array
          items: { $ref: '#/components/schemas/StoredClaim' }

    StoredPairing:
      type: object
      additionalProperties: false
      required: [id, computerName, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Digest' }
        computerName: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        confirmedAt: { $ref: '#/components/schemas/Timestamp' }

    StoredItem:
      type: object
      additionalProperties: false
      required: [id, pairingId, kind, cursor, ciphertextLength, createdAt, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/ItemId' }
        pairingId: { $ref: '#/components/schemas/Digest' }
        kind: { $ref: '#/components/schemas/ItemKind' }
        cursor: { type: integer, format: int64 }
        ciphertextLength:
          type: integer
          description: The stored bytes of the event, decision and outcome envelopes; 0 once erased.
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }

    StoredClaim:
      type: object
      additionalProperties: false
      required: [id, payload, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Digest' }
        payload: { type: string }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }

    TelemetryBatch:
      type: object
      additionalProperties: false
      required: [events]
      properties:
        events:
          type: array
          minItems: 1
          maxItems: 50
          items:
            oneOf:
              - $ref: '#/components/schemas/UsageEvent'
              - $ref: '#/components/schemas/CrashEvent'

    UsageEvent:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name:
          type: string
          enum:
            - app_opened
            - install_attributed
            - host_added
            - session_connected
            - session_reconnected
            - session_failed
            - computer_paired

    CrashEvent:
      type: object
      additionalProperties: false
      required: [name, errorClass, stackFrames]
      properties:
        name: { type: string, enum: [crash] }
        errorClass: { type: string, pattern: '^[A-Za-z_$][A-Za-z0-9_$]{0,63}$' }
        stackFrames:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/StackFrame' }

    StackFrame:
      type: object
      description: A position in the app's bundle. It has no field for a path or a message.
      additionalProperties: false
      required: [functionName, line, column]
      properties:
        functionName: { type: string, pattern: '^[A-Za-z0-9_$.<>?]{1,100}$' }
        line: { type: integer, format: int32, minimum: 0 }
        column: { type: integer, format: int32, minimum: 0 }
