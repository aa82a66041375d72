openapi: 3.0.3
info:
  title: Covestly API
  version: 1.0.0
  description: |
    The contract between the Covestly app and its server. `npm run generate` derives the Gin
    interface, the app's types and the app's form limits from this file.

    - Every operation needs a bearer access token unless it declares `security: []`.
    - The server normalizes each string of a request (byte-order mark, line endings, NFC, surrounding
      whitespace), then enforces the limits stated here. Lengths count Unicode code points.
      A string with `format: password` is left as sent. `x-maxBytes` limits the UTF-8 size.
      `x-normalize: lowercase` also folds case; `x-normalize: handle` also drops a leading `@`.
    - In a PATCH body an absent field is unchanged, and `null` clears a nullable field.
    - A list is `{items, nextCursor}`. `nextCursor` is absent on the last page.
    - Times are RFC 3339 in UTC. Signed URLs are relative to the server's address.
    - Every error is a `Problem`. Clients choose their wording by its `code`.
    - `x-streaming: true` exempts an operation from the JSON body limit and the request timeout.

security:
  - bearerAuth: []

paths:
  # --- Paths: health ---
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report that the server can answer requests
      security: []
      responses:
        '200':
          description: The server and its database answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: auth ---
  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Create an account and its first session
      description: 'Errors: `email_taken` (409).'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthSession' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: signIn
      tags: [auth]
      summary: Start a session
      description: 'Errors: `invalid_credentials` (401), `account_suspended` (403).'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthSession' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Rotate the refresh token and issue a new access token
      description: |
        The previous refresh token returns the current one again, so a lost response ends no
        session. An older token revokes the session. Errors: `invalid_refresh_token` (401).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: The session's current tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthSession' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [auth]
      summary: End the session of a refresh token
      description: Idempotent. It needs no access token, so a sign-out made offline can be sent later.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204':
          description: The token grants no access any more.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Mail a reset code
      description: The code expires after 30 minutes. A new request voids the previous code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202':
          description: The same response whether or not the address has an account.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [auth]
      summary: Set a new password with a reset code
      description: |
        Ends every session of the account and starts a new one. A code allows 5 attempts.
        Errors: `invalid_reset_code` (400), `account_suspended` (403).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmPasswordResetRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthSession' }
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: profile ---
  /users/me:
    get:
      operationId: getCurrentUser
      tags: [profile]
      summary: Read the caller's profile
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CurrentUser' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      tags: [profile]
      summary: Edit the caller's profile
      description: 'Errors: `handle_taken` (409).'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateProfileRequest' }
      responses:
        '200':
          description: The edited profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CurrentUser' }
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: account ---

  # --- Paths: files ---

  # --- Paths: people ---

  # --- Paths: groups ---

  # --- Paths: chat ---

  # --- Paths: notifications ---

  # --- Paths: plans ---

  # --- Paths: valuations ---

  # --- Paths: documents ---

  # --- Paths: deals ---

  # --- Paths: safety ---

  # --- Paths: help ---

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 1024 }
    Limit:
      name: limit
      in: query
      description: The page size; 30 when absent.
      schema: { type: integer, minimum: 1, maximum: 100 }
    Query:
      name: query
      in: query
      description: Search text. Case and accents are ignored.
      schema: { $ref: '#/components/schemas/SearchQuery' }

  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    # --- Schemas: shared ---
    Id:
      type: string
      format: uuid
      x-normalize: lowercase
    SearchQuery:
      type: string
      maxLength: 100
    Problem:
      type: object
      description: RFC 9457 problem details.
      required: [title, status, code, detail, requestId]
      properties:
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: |
            A stable identifier. Any operation may return `validation_failed` (400),
            `unauthenticated` (401), `forbidden` (403), `not_found` (404), `body_too_large` (413),
            `rate_limited` (429), `internal_error` (500) or `unavailable` (503).
            An operation's description lists its other codes.
        detail:
          type: string
          description: A technical explanation, not meant for members.
        requestId: { type: string }
        fieldErrors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        retryAt:
          type: string
          format: date-time
          description: With status 429, the time from which the request can succeed.
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field:
          type: string
          description: The parameter, or the dotted path in the body, such as `goals.0`.
        code:
          type: string
          description: '`required`, `too_short`, `too_long`, `out_of_range`, `taken` or `invalid`.'
        message: { type: string }
    SignedImage:
      type: object
      required: [key, url, thumbnailUrl, expiresAt]
      properties:
        key: { type: string }
        url: { type: string }
        thumbnailUrl: { type: string }
        expiresAt: { type: string, format: date-time }
    UserSummary:
      type: object
      required: [id, displayName, handle]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        handle: { type: string }
        photo: { $ref: '#/components/schemas/SignedImage' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    # --- Schemas: auth ---
    Email:
      type: string
      format: email
      maxLength: 254
      x-normalize: lowercase
    Password:
      type: string
      format: password
      minLength: 8
      x-maxBytes: 72
    DeviceName:
      type: string
      description: Names the session in the list of signed-in devices.
      maxLength: 100
    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 1024 }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    ConfirmPasswordResetRequest:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 8, maxLength: 8, x-normalize: lowercase }
        password: { $ref: '#/components/schemas/Password' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    AuthSession:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken:
          type: string
          description: Valid for 15 minutes.
        refreshToken:
          type: string
          description: Valid until it is rotated twice or goes unused for 60 days.
        user: { $ref: '#/components/schemas/CurrentUser' }

    # --- Schemas: profile ---
    DisplayName:
      type: string
      minLength: 2
      maxLength: 50
    CurrentUser:
      type: object
      required: [id, email, displayName, handle, aboutMe, interests, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string }
        handle: { type: string }
        photo: { $ref: '#/components/schemas/SignedImage' }
        aboutMe: { type: string }
        interests:
          type: array
          items: { type: string }
        createdAt: { type: string, format: date-time }
    UpdateProfileRequest:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        handle:
          type: string
          minLength: 3
          maxLength: 30
          pattern: '^[a-z0-9_]+$'
          x-normalize: handle
        photoKey:
          type: string
          description: The key of the caller's `profile_photo` upload; null removes the photo.
          nullable: true
          minLength: 1
          maxLength: 64
        aboutMe: { type: string, maxLength: 1000 }
        interests:
          type: array
          description: Tags that differ only in letter case are stored once.
          maxItems: 10
          items: { type: string, minLength: 1, maxLength: 30 }

    # --- Schemas: account ---

    # --- Schemas: files ---

    # --- Schemas: people ---

    # --- Schemas: groups ---

    # --- Schemas: chat ---

    # --- Schemas: notifications ---

    # --- Schemas: plans ---

    # --- Schemas: valuations ---

    # --- Schemas: documents ---

    # --- Schemas: deals ---

    # --- Schemas: safety ---

    # --- Schemas: help ---
