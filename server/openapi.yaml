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
      `x-normalize: lowercase` also folds case; `x-normalize: handle` also drops a leading `@`;
      `x-normalize: line` turns each run of whitespace into one space.
    - In a PATCH body an absent field is unchanged, and `null` clears a nullable field.
    - A list is `{items, nextCursor}`. `nextCursor` is absent on the last page.
    - Times are RFC 3339 in UTC. Signed URLs are relative to the server's address.
    - Every error is a `Problem`. Clients choose their wording by its `code`.
    - `x-streaming: true` exempts an operation from the JSON body limit and the request timeout.
    - `x-address-limited: true` counts an operation against the rate limit of the client's address.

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
      x-address-limited: true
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
      x-address-limited: true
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
      x-address-limited: true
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
      x-address-limited: true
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
      description: 'Errors: `handle_taken` (409), `file_unavailable` (422).'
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
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the caller's account, with its records, files and owned groups
      description: 'Errors: `incorrect_password` (400).'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeleteAccountRequest' }
      responses:
        '204':
          description: The account is deleted and its sessions have ended.
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: account ---
  /users/me/deletion-preview:
    get:
      operationId: getDeletionPreview
      tags: [account]
      summary: List what other members would lose with the caller's account
      responses:
        '200':
          description: The groups that the caller owns.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /users/me/password:
    put:
      operationId: changePassword
      tags: [account]
      summary: Change the caller's password and end their other sessions
      description: 'Errors: `incorrect_password` (400).'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204':
          description: The password is changed.
        default: { $ref: '#/components/responses/Problem' }
  /users/me/export-url:
    get:
      operationId: getAccountExportUrl
      tags: [account]
      summary: Sign a URL for the archive of the caller's data
      responses:
        '200':
          description: A URL that is valid for 10 minutes, while this session lasts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExportUrl' }
        default: { $ref: '#/components/responses/Problem' }
  /account-exports/{sessionId}:
    get:
      operationId: downloadAccountExport
      tags: [account]
      summary: Stream the ZIP archive of a member's data through a signed URL
      description: 'Errors: `invalid_signature` (403), `url_expired` (403).'
      security: []
      x-streaming: true
      parameters:
        - name: sessionId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/UrlExpires'
        - $ref: '#/components/parameters/UrlSignature'
      responses:
        '200':
          description: The member's records as JSON, and their files.
          content:
            application/zip: {}
        default: { $ref: '#/components/responses/Problem' }
  /sessions:
    get:
      operationId: listSessions
      tags: [account]
      summary: List the caller's signed-in devices, most recently used first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceSessionPage' }
        default: { $ref: '#/components/responses/Problem' }
  /sessions/{id}:
    delete:
      operationId: endSession
      tags: [account]
      summary: Sign one of the caller's devices out
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The session has ended.
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: files ---
  /files:
    post:
      operationId: uploadFile
      tags: [files]
      summary: Upload a file, to be attached to a record by its key
      description: |
        The type is detected from the content. A `document` or `deal_attachment` is a PDF, JPEG, PNG,
        WebP, HEIC or TIFF file and is stored unchanged. The other purposes take JPEG, PNG or WebP and
        store an upright JPEG of at most 1600 px without metadata. An upload that is not attached
        within 24 hours is deleted; attaching a key that is unknown, already attached, another
        member's or of another purpose fails with `file_unavailable` (422).
        Errors: `file_too_large` (413), `image_too_large` (413), `storage_quota_exceeded` (413),
        `unsupported_file_type` (415).
      x-streaming: true
      parameters:
        - name: purpose
          in: query
          required: true
          schema: { $ref: '#/components/schemas/FilePurpose' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/UploadFileRequest' }
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedFile' }
        default: { $ref: '#/components/responses/Problem' }
  /storage:
    get:
      operationId: getStorageUsage
      tags: [files]
      summary: Report how much of the storage quota the caller uses
      responses:
        '200':
          description: The usage.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StorageUsage' }
        default: { $ref: '#/components/responses/Problem' }
  /files/{key}/url:
    get:
      operationId: getFileUrl
      tags: [files]
      summary: Sign a URL for one of the caller's own uploads
      parameters:
        - $ref: '#/components/parameters/FileKey'
      responses:
        '200':
          description: A URL that is valid for 10 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedUrl' }
        default: { $ref: '#/components/responses/Problem' }
  /files/{key}/{variant}:
    get:
      operationId: downloadFile
      tags: [files]
      summary: Read a file through a signed URL
      description: 'Supports `Range`. Only photos have a thumbnail. Errors: `invalid_signature` (403), `url_expired` (403).'
      security: []
      x-streaming: true
      parameters:
        - $ref: '#/components/parameters/FileKey'
        - name: variant
          in: path
          required: true
          schema: { $ref: '#/components/schemas/FileVariant' }
        - $ref: '#/components/parameters/UrlExpires'
        - $ref: '#/components/parameters/UrlSignature'
      responses:
        '200':
          description: The content.
          content:
            '*/*': {}
        '206':
          description: The requested range.
          content:
            '*/*': {}
        '416':
          description: The range lies outside the content.
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: people ---
  /users:
    get:
      operationId: searchMembers
      tags: [people]
      summary: Search members by name, handle, About Me and interests
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Up to 200 matches, best first. A blank query finds nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        default: { $ref: '#/components/responses/Problem' }
  /users/suggestions:
    get:
      operationId: listSuggestedMembers
      tags: [people]
      summary: Suggest members by mutual connections and shared interests
      responses:
        '200':
          description: One page of suggestions, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        default: { $ref: '#/components/responses/Problem' }
  /users/{id}:
    get:
      operationId: getMemberProfile
      tags: [people]
      summary: Read a member's profile
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The profile as the caller sees it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberProfile' }
        default: { $ref: '#/components/responses/Problem' }
  /connections:
    get:
      operationId: listConnections
      tags: [people]
      summary: List the caller's connections by name
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Accepted connections.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConnectionPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: requestConnection
      tags: [people]
      summary: Ask a member to connect
      description: |
        A repeated request changes nothing. A pending request in the other direction is accepted.
        Errors: `member_unavailable` (403), `member_blocked` (409), `request_declined_recently` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestConnectionRequest' }
      responses:
        '200':
          description: The connection that already existed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Connection' }
        '201':
          description: The new request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Connection' }
        default: { $ref: '#/components/responses/Problem' }
  /connections/requests:
    get:
      operationId: listConnectionRequests
      tags: [people]
      summary: List the caller's pending requests, newest first
      parameters:
        - name: direction
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RequestDirection' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Pending connections.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConnectionPage' }
        default: { $ref: '#/components/responses/Problem' }
  /connections/{id}:
    delete:
      operationId: removeConnection
      tags: [people]
      summary: End a connection, or withdraw the caller's request
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The members are not connected.
        default: { $ref: '#/components/responses/Problem' }
  /connections/{id}/accept:
    post:
      operationId: acceptConnection
      tags: [people]
      summary: Accept a request sent to the caller
      description: |
        Errors: `request_not_pending` (409).
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The accepted connection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Connection' }
        default: { $ref: '#/components/responses/Problem' }
  /connections/{id}/decline:
    post:
      operationId: declineConnection
      tags: [people]
      summary: Decline a request sent to the caller
      description: |
        Its sender may ask again after 7 days. Errors: `request_not_pending` (409).
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The declined connection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Connection' }
        default: { $ref: '#/components/responses/Problem' }
  /blocks:
    get:
      operationId: listBlocks
      tags: [people]
      summary: List the members whom the caller blocked, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The blocks.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockPage' }
        default: { $ref: '#/components/responses/Problem' }
  /blocks/{id}:
    put:
      operationId: blockMember
      tags: [people]
      summary: Block the member with this id
      description: |
        Ends the connection, and withdraws requests and group invites between the two.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The member is blocked.
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unblockMember
      tags: [people]
      summary: Unblock the member with this id
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The caller's block is lifted.
        default: { $ref: '#/components/responses/Problem' }
  /invitations/counts:
    get:
      operationId: getInvitationCounts
      tags: [people]
      summary: Count the requests and group invites that await the caller's answer
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationCounts' }
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: groups ---
  /groups:
    get:
      operationId: listGroups
      tags: [groups]
      summary: List the caller's groups, most recently joined first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The groups.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createGroup
      tags: [groups]
      summary: Create a group and its conversation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateGroupRequest' }
      responses:
        '201':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/public:
    get:
      operationId: searchPublicGroups
      tags: [groups]
      summary: Search public groups by name and description
      description: |
        A blank query lists the largest public groups that the caller can join.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Up to 200 matches, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupPage' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}:
    get:
      operationId: getGroup
      tags: [groups]
      summary: Read a group
      description: |
        To anyone but its members and invitees, a private group is `not_found` in every operation.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateGroup
      tags: [groups]
      summary: Edit a group (owner only)
      description: |
        Errors: `group_history_private` (409) when a private group in which others posted would
        become public.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateGroupRequest' }
      responses:
        '200':
          description: The edited group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteGroup
      tags: [groups]
      summary: Delete a group and its conversation (owner only)
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The group is deleted.
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/join:
    post:
      operationId: joinGroup
      tags: [groups]
      summary: Join a public group
      description: |
        Errors: `group_full` (409), `group_invite_required` (403) for a removed member.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The joined group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/leave:
    post:
      operationId: leaveGroup
      tags: [groups]
      summary: Leave a group
      description: |
        An owner who is the only member deletes the group by leaving.
        Errors: `owner_cannot_leave` (409).
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The caller is not a member.
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/members:
    get:
      operationId: listGroupMembers
      tags: [groups]
      summary: List a group's members, the owner first (members only)
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The members.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupMemberPage' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/members/{userId}:
    delete:
      operationId: removeGroupMember
      tags: [groups]
      summary: Remove a member, who can then return only by invite (owner only)
      description: |
        Errors: `owner_cannot_leave` (409).
      parameters:
        - $ref: '#/components/parameters/PathId'
        - name: userId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204':
          description: The member is removed.
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/invite-candidates:
    get:
      operationId: listInviteCandidates
      tags: [groups]
      summary: Find members to invite (owner only)
      description: |
        A blank query lists the caller's connections; any other searches all members.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Each member with their relation to the group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InviteCandidatePage' }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/invites:
    get:
      operationId: listSentGroupInvites
      tags: [groups]
      summary: List a group's pending invites, newest first (owner only)
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The invites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupInvitePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createGroupInvite
      tags: [groups]
      summary: Invite a member (owner only)
      description: |
        Repeating an invite returns the pending one. Errors: `member_unavailable` (403),
        `member_blocked` (409), `already_group_member` (409), `group_full` (409).
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateGroupInviteRequest' }
      responses:
        '201':
          description: The pending invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupInvite' }
        default: { $ref: '#/components/responses/Problem' }
  /group-invites:
    get:
      operationId: listReceivedGroupInvites
      tags: [groups]
      summary: List the caller's pending invites, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The invites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupInvitePage' }
        default: { $ref: '#/components/responses/Problem' }
  /group-invites/{id}:
    delete:
      operationId: revokeGroupInvite
      tags: [groups]
      summary: Revoke an invite (owner only)
      description: |
        Errors: `invite_not_pending` (409).
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The invite is revoked.
        default: { $ref: '#/components/responses/Problem' }
  /group-invites/{id}/accept:
    post:
      operationId: acceptGroupInvite
      tags: [groups]
      summary: Accept an invite sent to the caller
      description: |
        Errors: `invite_not_pending` (409), `group_full` (409).
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The joined group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Problem' }
  /group-invites/{id}/decline:
    post:
      operationId: declineGroupInvite
      tags: [groups]
      summary: Decline an invite sent to the caller
      description: |
        Errors: `invite_not_pending` (409).
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The invite is declined.
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: chat ---
  /conversations:
    get:
      tags: [chat]
      operationId: listConversations
      summary: List the caller's conversations, latest message first
      description: A direct conversation is listed once it has a message.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of conversations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      tags: [chat]
      operationId: openDirectConversation
      summary: Get or create the direct conversation with a member
      description: Creating one requires an accepted connection (`connection_required`).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OpenDirectConversationRequest' }
      responses:
        '200':
          description: The direct conversation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Problem' }
  /conversations/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      tags: [chat]
      operationId: getConversation
      summary: Get a conversation in which the caller takes part
      responses:
        '200':
          description: The conversation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      tags: [chat]
      operationId: updateConversation
      summary: Mute or unmute a conversation for the caller
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateConversationRequest' }
      responses:
        '200':
          description: The conversation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Problem' }
  /conversations/{id}/messages:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      tags: [chat]
      operationId: listMessages
      summary: List a conversation's messages, newest first
      parameters:
        - name: cursor
          in: query
          description: |
            A `sequenceNumber` in decimal; the page holds the messages before it. `nextCursor` is
            one, and a client may also page on from the oldest message that it holds.
          schema: { type: string, pattern: '^[0-9]{1,15}$' }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Problem' }
  /conversations/{id}/messages/{messageId}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - name: messageId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    get:
      tags: [chat]
      operationId: getMessage
      summary: Get one message, for example to renew its signed URLs
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      tags: [chat]
      operationId: deleteMessage
      summary: Clear a message's content, as its sender or the group's owner
      responses:
        '200':
          description: The cleared message, which participants also get as `message.updated`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Problem' }
  /conversations/{id}/changes:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      tags: [chat]
      operationId: listMessageChanges
      summary: List the messages created or changed after a revision
      parameters:
        - name: afterRevision
          in: query
          required: true
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: The changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageChanges' }
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: notifications ---
  /device-token:
    put:
      tags: [notifications]
      operationId: registerDeviceToken
      summary: Set the push token of the caller's session
      description: The token leaves any other session, and is removed when this session ends.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisterDeviceTokenRequest' }
      responses:
        '204': { description: The token is registered. }
        default: { $ref: '#/components/responses/Problem' }
  /notification-preferences:
    get:
      tags: [notifications]
      operationId: getNotificationPreferences
      summary: Get the caller's notification preferences
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      tags: [notifications]
      operationId: updateNotificationPreferences
      summary: Change the given notification preferences
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateNotificationPreferencesRequest' }
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: plans ---
  /plans:
    get:
      operationId: listPlans
      tags: [plans]
      summary: List the member's plans, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of plans
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createPlan
      tags: [plans]
      summary: Request a plan
      description: >-
        Returns the plan as pending; it turns ready or failed within 5 minutes. Past 20 requests in
        24 hours the answer is 429 `daily_limit_reached`, with `retryAt`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreatePlanRequest' }
      responses:
        '201':
          description: The new plan, or the member's existing plan with this `id`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Problem' }
  /plans/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getPlan
      tags: [plans]
      summary: Get a plan
      responses:
        '200':
          description: The plan
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePlan
      tags: [plans]
      summary: Delete a plan
      responses:
        '204': { description: The plan is deleted }
        default: { $ref: '#/components/responses/Problem' }
  /plans/{id}/regenerate:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: regeneratePlan
      tags: [plans]
      summary: Request a new version of a plan
      description: >-
        Counts toward the daily limit. The previous result stays until a new one is ready. A plan
        that is already pending is returned unchanged.
      responses:
        '200':
          description: The pending plan
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Problem' }
  /plans/{id}/retry:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: retryPlan
      tags: [plans]
      summary: Retry a failed plan
      description: >-
        The first 3 retries of a request do not count toward the daily limit. A plan that is not
        failed is returned unchanged.
      responses:
        '200':
          description: The plan
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Problem' }
  /plans/{id}/steps/{order}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - name: order
        in: path
        required: true
        schema: { type: integer, minimum: 1 }
    patch:
      operationId: updatePlanStep
      tags: [plans]
      summary: Mark a step as done or not done
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdatePlanStepRequest' }
      responses:
        '200':
          description: The plan
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Problem' }
  /projections:
    post:
      operationId: createProjection
      tags: [plans]
      summary: Simulate the growth of savings
      description: Stores nothing, calls no model and does not count toward the daily limit.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateProjectionRequest' }
      responses:
        '200':
          description: The projection
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Projection' }
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: valuations ---
  /valuations:
    get:
      operationId: listValuations
      tags: [valuations]
      summary: List the member's valuations, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of valuations
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ValuationList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createValuation
      tags: [valuations]
      summary: Request a valuation
      description: >-
        Returns the valuation as pending; it turns ready or failed within 5 minutes. Past 20
        requests in 24 hours the answer is 429 `daily_limit_reached`, with `retryAt`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateValuationRequest' }
      responses:
        '201':
          description: The new valuation, or the member's existing valuation with this `id`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Valuation' }
        default: { $ref: '#/components/responses/Problem' }
  /valuations/totals:
    get:
      operationId: getValuationTotals
      tags: [valuations]
      summary: Sum the latest estimates for each currency
      responses:
        '200':
          description: The totals
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ValuationTotals' }
        default: { $ref: '#/components/responses/Problem' }
  /valuations/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getValuation
      tags: [valuations]
      summary: Get a valuation
      responses:
        '200':
          description: The valuation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Valuation' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: renameValuation
      tags: [valuations]
      summary: Rename a valuation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RenameValuationRequest' }
      responses:
        '200':
          description: The valuation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Valuation' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteValuation
      tags: [valuations]
      summary: Delete a valuation with its photos and history
      responses:
        '204': { description: The valuation is deleted }
        default: { $ref: '#/components/responses/Problem' }
  /valuations/{id}/rerun:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: rerunValuation
      tags: [valuations]
      summary: Request a new estimate, optionally with other photos or another description
      description: >-
        Counts toward the daily limit. The previous estimate stays until a new one is ready. A
        valuation that is already pending is returned unchanged when the request changes nothing,
        and is otherwise refused with `request_in_progress` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RerunValuationRequest' }
      responses:
        '200':
          description: The pending valuation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Valuation' }
        default: { $ref: '#/components/responses/Problem' }
  /valuations/{id}/retry:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: retryValuation
      tags: [valuations]
      summary: Retry a failed valuation
      description: >-
        The first 3 retries of a request do not count toward the daily limit. A valuation that is
        not failed is returned unchanged.
      responses:
        '200':
          description: The valuation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Valuation' }
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: documents ---
  /documents:
    get:
      operationId: listDocuments
      tags: [documents]
      summary: List the caller's documents, newest first
      parameters:
        - $ref: '#/components/parameters/Query'
        - name: docType
          in: query
          schema: { $ref: '#/components/schemas/DocumentType' }
        - name: taxYear
          in: query
          schema: { $ref: '#/components/schemas/TaxYear' }
        - name: issuerId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of documents.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createDocument
      tags: [documents]
      summary: Add an uploaded file to the vault
      description: |
        An amended K-1 has the issuer and tax year of the one that it replaces, and inherits them
        when they are absent. Errors: `file_unavailable` (422), `document_replaced` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateDocumentRequest' }
      responses:
        '201':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VaultDocument' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getDocument
      tags: [documents]
      summary: Read a document's details
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VaultDocument' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateDocument
      tags: [documents]
      summary: Edit a document's details
      description: |
        A replaced K-1 keeps its type, tax year, issuer and the document that it replaces.
        Errors: `document_replaced` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateDocumentRequest' }
      responses:
        '200':
          description: The edited document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VaultDocument' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDocument
      tags: [documents]
      summary: Delete a document and its file
      responses:
        '204':
          description: The document is deleted.
        default: { $ref: '#/components/responses/Problem' }
  /issuers:
    get:
      operationId: listIssuers
      tags: [documents]
      summary: List all of the caller's K-1 issuers by name
      responses:
        '200':
          description: The issuers; at most 500.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuerList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createIssuer
      tags: [documents]
      summary: Add a K-1 issuer
      description: 'Errors: `issuer_limit_reached` (409).'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateIssuerRequest' }
      responses:
        '201':
          description: The issuer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Issuer' }
        default: { $ref: '#/components/responses/Problem' }
  /issuers/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateIssuer
      tags: [documents]
      summary: Edit an issuer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateIssuerRequest' }
      responses:
        '200':
          description: The edited issuer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Issuer' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteIssuer
      tags: [documents]
      summary: Delete an issuer and keep its documents
      responses:
        '204':
          description: The issuer is deleted.
        default: { $ref: '#/components/responses/Problem' }
  /tax-years:
    get:
      operationId: listTaxYears
      tags: [documents]
      summary: List the tax years that have documents, newest first
      responses:
        '200':
          description: The tax years.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaxYearList' }
        default: { $ref: '#/components/responses/Problem' }
  /tax-years/{taxYear}/k1-checklist:
    get:
      operationId: getK1Checklist
      tags: [documents]
      summary: Report which K-1s of a tax year are received and which are missing
      parameters:
        - $ref: '#/components/parameters/PathTaxYear'
      responses:
        '200':
          description: The checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/K1Checklist' }
        default: { $ref: '#/components/responses/Problem' }
  /tax-years/{taxYear}/package-url:
    get:
      operationId: getTaxPackageUrl
      tags: [documents]
      summary: Sign a URL for the ZIP archive of a tax year
      parameters:
        - $ref: '#/components/parameters/PathTaxYear'
      responses:
        '200':
          description: A URL that is valid for 10 minutes, and what the archive will hold.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaxPackageUrl' }
        default: { $ref: '#/components/responses/Problem' }
  /tax-packages/{ownerId}/{taxYear}:
    get:
      operationId: downloadTaxPackage
      tags: [documents]
      summary: Stream the ZIP archive of a tax year through a signed URL
      description: 'Errors: `invalid_signature` (403), `url_expired` (403).'
      security: []
      x-streaming: true
      parameters:
        - name: ownerId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/PathTaxYear'
        - $ref: '#/components/parameters/UrlExpires'
        - $ref: '#/components/parameters/UrlSignature'
      responses:
        '200':
          description: The documents, a CSV index and the list of missing K-1s.
          content:
            application/zip: {}
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: deals ---
  /deals:
    get:
      operationId: listDeals
      tags: [deals]
      summary: List the deals that the member can see, newest first
      parameters:
        - $ref: '#/components/parameters/Query'
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/DealCategory' }
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/DealFilter' }
        - name: today
          in: query
          description: The member's local date, for `closing_soon`; the UTC date when absent.
          schema: { $ref: '#/components/schemas/CalendarDate' }
        - name: groupId
          in: query
          description: Keeps the deals of one group.
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of deals
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DealPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createDeal
      tags: [deals]
      summary: Post a deal to the member's connections or to one of their groups
      description: 'A deal for a group also posts a message in its chat. Errors: `file_unavailable` (422).'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DealRequest' }
      responses:
        '201':
          description: The new deal, or the member's existing deal with this `id`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Problem' }
  /deals/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getDeal
      tags: [deals]
      summary: Get a deal (its poster and its audience only)
      responses:
        '200':
          description: The deal
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateDeal
      tags: [deals]
      summary: Replace a deal's terms (poster only)
      description: |
        An absent optional field is cleared. A poster who is no longer in the deal's group gets 403.
        Errors: `deal_closed` (409), `file_unavailable` (422).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DealRequest' }
      responses:
        '200':
          description: The deal
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDeal
      tags: [deals]
      summary: Delete a deal with its PDF and its message (poster only)
      responses:
        '204': { description: The deal is deleted }
        default: { $ref: '#/components/responses/Problem' }
  /deals/{id}/close:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: closeDeal
      tags: [deals]
      summary: Close a deal to edits and to new interest (poster only)
      responses:
        '200':
          description: The deal
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Problem' }
  /deals/{id}/interest:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: addDealInterest
      tags: [deals]
      summary: Mark the member as interested
      description: 'The poster gets 403. Errors: `deal_closed` (409).'
      responses:
        '200':
          description: The deal
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeDealInterest
      tags: [deals]
      summary: Withdraw the member's interest
      responses:
        '200':
          description: The deal
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Problem' }
  /deals/{id}/interests:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listDealInterests
      tags: [deals]
      summary: List the interested members, newest first (poster only)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of interested members
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DealInterestPage' }
        default: { $ref: '#/components/responses/Problem' }
  /deals/{id}/attachment-url:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getDealAttachmentUrl
      tags: [deals]
      summary: Sign a URL for a deal's PDF
      responses:
        '200':
          description: A URL that is valid for 10 minutes, while the member can see the deal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedUrl' }
        default: { $ref: '#/components/responses/Problem' }
  /deals/{id}/attachment/{viewerId}:
    get:
      operationId: downloadDealAttachment
      tags: [deals]
      summary: Read a deal's PDF through a signed URL
      description: |
        The answer is 404 once `viewerId` cannot see the deal.
        Errors: `invalid_signature` (403), `url_expired` (403).
      security: []
      x-streaming: true
      parameters:
        - $ref: '#/components/parameters/PathId'
        - name: viewerId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/UrlExpires'
        - $ref: '#/components/parameters/UrlSignature'
      responses:
        '200':
          description: The PDF, as it was uploaded.
          headers:
            Content-Disposition:
              required: true
              description: Always `attachment`, so that a browser does not render it on the API's origin.
              schema: { type: string }
          content:
            application/pdf: {}
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: safety ---
  /reports:
    post:
      operationId: createReport
      tags: [safety]
      summary: Report something to the operator, with a copy of it as it is now
      description: |
        A target that the caller cannot see is 404. Errors: `own_content` (422) for the caller's own
        profile, message, group or deal.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateReportRequest' }
      responses:
        '201':
          description: The saved report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Problem' }

  # --- Paths: help ---
  /help/articles:
    get:
      operationId: listHelpArticles
      tags: [help]
      summary: List every help article with its text, for reading and searching offline
      responses:
        '200':
          description: The articles in reading order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HelpArticleList' }
        default: { $ref: '#/components/responses/Problem' }
  /help/legal-links:
    get:
      operationId: getLegalLinks
      tags: [help]
      summary: Read the addresses of the operator's terms and privacy policy
      security: []
      responses:
        '200':
          description: The addresses.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LegalLinks' }
        default: { $ref: '#/components/responses/Problem' }
  /support/tickets:
    post:
      operationId: createSupportTicket
      tags: [help]
      summary: Save a support ticket, which is then mailed to the operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateSupportTicketRequest' }
      responses:
        '201':
          description: The saved ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportTicket' }
        default: { $ref: '#/components/responses/Problem' }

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
    FileKey:
      name: key
      in: path
      required: true
      schema: { type: string, minLength: 1, maxLength: 64 }
    UrlExpires:
      name: expires
      in: query
      required: true
      description: The expiry of a signed URL, in Unix seconds.
      schema: { type: integer, format: int64 }
    UrlSignature:
      name: signature
      in: query
      required: true
      schema: { type: string, maxLength: 128 }
    PathTaxYear:
      name: taxYear
      in: path
      required: true
      schema: { $ref: '#/components/schemas/TaxYear' }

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
            `rate_limited` (429), `internal_error` (500), `unavailable` (503) or `disk_full` (507).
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

    # --- Schemas: money ---
    CurrencyCode:
      description: An ISO 4217 code
      type: string
      pattern: '^[A-Z]{3}$'
    Amount:
      description: A decimal with exactly the fraction digits of its currency
      type: string
      pattern: '^[0-9]+(\.[0-9]+)?$'
    AmountInput:
      description: A decimal below 10^12, with no more significant fraction digits than its currency has
      type: string
      pattern: '^[0-9]{1,12}(\.[0-9]{1,4})?$'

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
      x-normalize: line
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
      x-normalize: line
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
          items: { type: string, minLength: 1, maxLength: 30, x-normalize: line }

    # --- Schemas: account ---
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/Password' }
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
    DeletionPreview:
      type: object
      required: [ownedGroups]
      properties:
        ownedGroups:
          type: array
          description: Largest first.
          items: { $ref: '#/components/schemas/OwnedGroup' }
    OwnedGroup:
      type: object
      required: [id, name, memberCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        memberCount: { type: integer }
    AccountExportUrl:
      type: object
      required: [url, expiresAt, fileName, sizeBytes]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
        fileName: { type: string }
        sizeBytes:
          type: integer
          format: int64
          minimum: 1
          description: An estimate of the archive's size, for a progress bar.
    DeviceSession:
      type: object
      required: [id, deviceName, isCurrent, createdAt, lastUsedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deviceName:
          type: string
          description: Empty when the client gave none.
        isCurrent: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastUsedAt:
          type: string
          format: date-time
          description: Trails the last request by up to 15 minutes.
    DeviceSessionPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DeviceSession' }
        nextCursor: { type: string }

    # --- Schemas: files ---
    FilePurpose:
      type: string
      enum: [document, profile_photo, group_photo, message_image, valuation_photo, deal_attachment]
    FileVariant:
      type: string
      enum: [content, thumbnail]
    UploadFileRequest:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, x-maxBytes: 26214400 }
    UploadedFile:
      type: object
      required: [key, mimeType, sizeBytes]
      properties:
        key: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        duplicateDocument: { $ref: '#/components/schemas/DocumentReference' }
    StorageUsage:
      type: object
      required: [usedBytes, quotaBytes]
      properties:
        usedBytes: { type: integer, format: int64 }
        quotaBytes: { type: integer, format: int64 }
    SignedUrl:
      type: object
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }

    # --- Schemas: people ---
    ConnectionState:
      type: string
      description: |
        A member's relation to the caller. `outgoing`, `declined` and `blocked` describe the
        caller's own request or block. A block against the caller reads as `none`.
      enum: [none, self, outgoing, incoming, connected, declined, blocked]
    Member:
      type: object
      description: Another member as the caller sees them.
      required: [user, interests, connectionState, mutualConnectionCount]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        interests:
          type: array
          items: { type: string }
        connectionState: { $ref: '#/components/schemas/ConnectionState' }
        connectionId: { $ref: '#/components/schemas/Id' }
        mutualConnectionCount:
          type: integer
          description: Lists report 0 for members who are already connected to the caller.
    MemberPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Member' }
        nextCursor: { type: string }
    MemberProfile:
      type: object
      required: [member, aboutMe, mutualConnections, createdAt]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        aboutMe: { type: string }
        mutualConnections:
          type: array
          description: Up to 5 of the mutual connections.
          items: { $ref: '#/components/schemas/UserSummary' }
        requestAllowedAt:
          type: string
          format: date-time
          description: In the state `declined`, the time from which the caller may ask again.
        createdAt: { type: string, format: date-time }
    RequestDirection:
      type: string
      enum: [incoming, outgoing]
    ConnectionStatus:
      type: string
      enum: [pending, accepted, declined]
    Connection:
      type: object
      required: [id, requesterId, addresseeId, status, peer, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        requesterId: { $ref: '#/components/schemas/Id' }
        addresseeId: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/ConnectionStatus' }
        peer: { $ref: '#/components/schemas/Member' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ConnectionPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Connection' }
        nextCursor: { type: string }
    RequestConnectionRequest:
      type: object
      required: [addresseeId]
      properties:
        addresseeId: { $ref: '#/components/schemas/Id' }
    Block:
      type: object
      required: [user, createdAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        createdAt: { type: string, format: date-time }
    BlockPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Block' }
        nextCursor: { type: string }
    InvitationCounts:
      type: object
      required: [connectionRequestCount, groupInviteCount]
      properties:
        connectionRequestCount: { type: integer }
        groupInviteCount: { type: integer }

    # --- Schemas: groups ---
    GroupName:
      type: string
      x-normalize: line
      minLength: 3
      maxLength: 60
    GroupDescription:
      type: string
      maxLength: 500
    GroupVisibility:
      type: string
      enum: [public, private]
    GroupMembership:
      type: string
      description: A member's relation to a group. A `removed` member returns only by invite.
      enum: [none, invited, removed, member, owner]
    Group:
      type: object
      description: |
        `membership` is the caller's. `conversationId` is present for members, and `inviteId`
        while the caller has a pending invite.
      required:
        - id
        - name
        - description
        - visibility
        - ownerId
        - memberCount
        - maxMemberCount
        - membership
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        description: { type: string }
        visibility: { $ref: '#/components/schemas/GroupVisibility' }
        ownerId: { $ref: '#/components/schemas/Id' }
        photo: { $ref: '#/components/schemas/SignedImage' }
        memberCount: { type: integer }
        maxMemberCount: { type: integer }
        membership: { $ref: '#/components/schemas/GroupMembership' }
        conversationId: { $ref: '#/components/schemas/Id' }
        inviteId: { $ref: '#/components/schemas/Id' }
        createdAt: { type: string, format: date-time }
    GroupPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Group' }
        nextCursor: { type: string }
    CreateGroupRequest:
      type: object
      required: [name, visibility]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/GroupName' }
        description: { $ref: '#/components/schemas/GroupDescription' }
        visibility: { $ref: '#/components/schemas/GroupVisibility' }
        photoKey:
          type: string
          description: The key of the caller's `group_photo` upload.
          minLength: 1
          maxLength: 64
    UpdateGroupRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/GroupName' }
        description: { $ref: '#/components/schemas/GroupDescription' }
        visibility: { $ref: '#/components/schemas/GroupVisibility' }
        photoKey:
          type: string
          description: The key of the caller's `group_photo` upload; null removes the photo.
          nullable: true
          minLength: 1
          maxLength: 64
    GroupRole:
      type: string
      enum: [owner, member]
    GroupMember:
      type: object
      required: [user, role, joinedAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        role: { $ref: '#/components/schemas/GroupRole' }
        joinedAt: { type: string, format: date-time }
    GroupMemberPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/GroupMember' }
        nextCursor: { type: string }
    InviteCandidate:
      type: object
      required: [user, membership]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        membership: { $ref: '#/components/schemas/GroupMembership' }
    InviteCandidatePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/InviteCandidate' }
        nextCursor: { type: string }
    GroupInviteStatus:
      type: string
      enum: [pending, accepted, declined, revoked]
    GroupInvite:
      type: object
      required: [id, group, inviter, invitee, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        group: { $ref: '#/components/schemas/Group' }
        inviter: { $ref: '#/components/schemas/UserSummary' }
        invitee: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/GroupInviteStatus' }
        createdAt: { type: string, format: date-time }
    GroupInvitePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/GroupInvite' }
        nextCursor: { type: string }
    CreateGroupInviteRequest:
      type: object
      required: [inviteeId]
      properties:
        inviteeId: { $ref: '#/components/schemas/Id' }

    # --- Schemas: chat ---
    ConversationKind:
      type: string
      enum: [direct, group]
    ConversationGroup:
      type: object
      required: [id, name, isPrivate, memberCount, ownerId]
      properties:
        id: { type: string }
        name: { type: string }
        photo: { $ref: '#/components/schemas/SignedImage' }
        isPrivate: { type: boolean }
        memberCount: { type: integer }
        ownerId: { type: string, description: The owner may delete any message. }
    Conversation:
      description: |
        A conversation as the caller sees it. A group conversation has `group`. A direct one has
        `peer`, unless that member deleted their account.
      type: object
      required:
        - id
        - kind
        - externalChannelId
        - revision
        - lastMessageAt
        - unreadCount
        - readSequenceNumber
        - peerReadSequenceNumber
        - isMuted
        - canPost
        - blockedUserIds
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/ConversationKind' }
        externalChannelId: { type: string, description: The name of the fan-out channel. }
        groupId: { type: string }
        group: { $ref: '#/components/schemas/ConversationGroup' }
        peer: { $ref: '#/components/schemas/UserSummary' }
        participantIds:
          description: Omitted in lists.
          type: array
          items: { type: string }
        revision:
          { type: integer, format: int64, description: Incremented by every message change. }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastMessageAt:
          description: The creation time while there is no message.
          type: string
          format: date-time
        unreadCount:
          description: |
            The messages after the read marker that are not deleted, and are neither the caller's
            nor from `blockedUserIds`. Counting stops at 100; show that as "99+".
          type: integer
        readSequenceNumber: { type: integer, format: int64, description: The caller's read marker. }
        peerReadSequenceNumber:
          description: The other member's read marker, for "Seen". Always 0 in a group.
          type: integer
          format: int64
        isMuted: { type: boolean }
        canPost:
          { type: boolean, description: False in a direct conversation whose connection ended. }
        blockedUserIds:
          description: In a group, the members whom the caller blocked; the app collapses their messages.
          type: array
          items: { type: string }
    ConversationPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Conversation' }
        nextCursor: { type: string }
    OpenDirectConversationRequest:
      type: object
      required: [userId]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
    UpdateConversationRequest:
      type: object
      required: [isMuted]
      properties:
        isMuted: { type: boolean }
    Message:
      description: |
        A stored message, identical for every participant. A deleted message has an empty `text`
        and no image, quote or deal. `senderId` and `sender` are absent once the account is deleted.
      type: object
      required: [id, conversationId, clientId, sequenceNumber, revision, text, isDeleted, sentAt]
      properties:
        id: { type: string }
        conversationId: { $ref: '#/components/schemas/Id' }
        clientId: { type: string, description: Unique for one sender only. }
        sequenceNumber:
          description: The conversation's revision at creation, which is the display order. Has gaps.
          type: integer
          format: int64
        revision: { type: integer, format: int64, description: The revision of the latest change. }
        senderId: { type: string }
        sender: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        image: { $ref: '#/components/schemas/SignedImage' }
        replyTo: { $ref: '#/components/schemas/MessageQuote' }
        dealId: { type: string, description: The deal that the app shows as a card. }
        isDeleted: { type: boolean }
        sentAt: { type: string, format: date-time }
    MessageQuote:
      description: |
        The quoted message as it is now. Deleting it changes the revision of that message only, so
        a client updates the quotes that it holds.
      type: object
      required: [id, sequenceNumber, text, hasImage, isDeleted]
      properties:
        id: { type: string }
        sequenceNumber: { type: integer, format: int64 }
        sender: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        hasImage: { type: boolean }
        dealId: { type: string }
        isDeleted: { type: boolean }
    MessagePage:
      type: object
      required: [items, revision]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        nextCursor: { type: string, description: Leads to older messages. }
        revision:
          description: The page reflects at least every change up to this revision.
          type: integer
          format: int64
    MessageChanges:
      type: object
      required: [items, revision, requiresReload]
      properties:
        items:
          description: In ascending order of `sequenceNumber`.
          type: array
          items: { $ref: '#/components/schemas/Message' }
        revision: { type: integer, format: int64, description: The next `afterRevision`. }
        requiresReload:
          description: |
            True, with no items, when `afterRevision` is more than 200 changes behind or is ahead
            of the server. The client discards its pages and loads the newest.
          type: boolean

    # Socket frames of GET /ws; see docs/chat-protocol.md
    ClientFrame:
      oneOf:
        - $ref: '#/components/schemas/AuthFrame'
        - $ref: '#/components/schemas/SendMessageFrame'
        - $ref: '#/components/schemas/MarkReadFrame'
        - $ref: '#/components/schemas/ReportTypingFrame'
        - $ref: '#/components/schemas/PingFrame'
    ServerFrame:
      oneOf:
        - $ref: '#/components/schemas/SocketReadyFrame'
        - $ref: '#/components/schemas/SocketErrorFrame'
        - $ref: '#/components/schemas/MessageFrame'
        - $ref: '#/components/schemas/MessageRejectedFrame'
        - $ref: '#/components/schemas/ReadFrame'
        - $ref: '#/components/schemas/TypingFrame'
        - $ref: '#/components/schemas/ResourceChangedFrame'
        - $ref: '#/components/schemas/PongFrame'
    AuthFrame:
      description: |
        The first frame, within 10 s, and again after each token refresh. The server closes the
        socket with code 4401 when the token is invalid or expires, or its session ends.
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [auth] }
        data: { $ref: '#/components/schemas/SocketAuthRequest' }
    SocketAuthRequest:
      type: object
      required: [accessToken]
      properties:
        accessToken: { type: string, maxLength: 1024 }
    SendMessageFrame:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [message.send] }
        data: { $ref: '#/components/schemas/SendMessageRequest' }
    SendMessageRequest:
      description: Needs a text, an image or both.
      type: object
      required: [conversationId, clientId]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        clientId: { type: string, minLength: 1, maxLength: 64 }
        text: { type: string, maxLength: 4000 }
        imageKey:
          description: The sender's upload with purpose `message_image`.
          type: string
          minLength: 1
          maxLength: 64
        replyToMessageId: { $ref: '#/components/schemas/Id' }
    MarkReadFrame:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [read] }
        data: { $ref: '#/components/schemas/MarkReadRequest' }
    MarkReadRequest:
      type: object
      required: [conversationId, sequenceNumber]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        sequenceNumber: { type: integer, format: int64, minimum: 0 }
    ReportTypingFrame:
      description: Sent at most every 3 s while the member types.
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [typing] }
        data: { $ref: '#/components/schemas/ReportTypingRequest' }
    ReportTypingRequest:
      type: object
      required: [conversationId]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
    PingFrame:
      description: The client's heartbeat, since JavaScript cannot observe protocol pings.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ping] }
    PongFrame:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pong] }
    SocketReadyFrame:
      description: Answers the first `auth` frame, once the socket is subscribed.
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [socket.ready] }
        data: { $ref: '#/components/schemas/SocketReadyEvent' }
    SocketReadyEvent:
      type: object
      required: [userId]
      properties:
        userId: { type: string }
    SocketErrorFrame:
      description: Refuses a frame that has no `clientId` to reject. The socket stays open.
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [socket.error] }
        data: { $ref: '#/components/schemas/SocketErrorEvent' }
    SocketErrorEvent:
      type: object
      required: [code, detail]
      properties:
        code: { type: string, description: As in `Problem`. }
        detail: { type: string }
    MessageFrame:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [message.ack, message.new, message.updated] }
        data: { $ref: '#/components/schemas/Message' }
    MessageRejectedFrame:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [message.rejected] }
        data: { $ref: '#/components/schemas/MessageRejectedEvent' }
    MessageRejectedEvent:
      description: |
        `code` is `validation_failed`, `not_found` (the caller is no participant),
        `connection_required`, `file_unavailable`, `rate_limited` or a server failure.
      type: object
      required: [clientId, code, detail]
      properties:
        clientId: { type: string }
        code: { type: string }
        detail: { type: string }
    ReadFrame:
      description: A read marker advanced. Goes to all of the reader's sockets and to a direct peer.
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [read] }
        data: { $ref: '#/components/schemas/ReadEvent' }
    ReadEvent:
      type: object
      required: [conversationId, userId, sequenceNumber]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        userId: { type: string }
        sequenceNumber: { type: integer, format: int64 }
    TypingFrame:
      description: Goes to the other participants. A client shows it for 5 s or until a message arrives.
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [typing] }
        data: { $ref: '#/components/schemas/TypingEvent' }
    TypingEvent:
      type: object
      required: [conversationId, userId, displayName]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        userId: { type: string }
        displayName: { type: string }
    ResourceChangedFrame:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: [resource.changed] }
        data: { $ref: '#/components/schemas/ResourceChangedEvent' }
    ResourceChangedEvent:
      description: A changed connection or group also changes its conversation.
      type: object
      required: [resource, id]
      properties:
        resource: { $ref: '#/components/schemas/ChangedResource' }
        id:
          { type: string, description: "The record's id; for a connection, the other member's id." }
    ChangedResource:
      type: string
      enum: [plan, valuation, invitation, connection, group, conversation, deal]

    # --- Schemas: notifications ---
    DevicePlatform:
      type: string
      enum: [ios, android]
    RegisterDeviceTokenRequest:
      type: object
      required: [token, platform]
      properties:
        token:
          description: gorush appends an APNs token to a URL without escaping it.
          type: string
          minLength: 1
          maxLength: 512
          pattern: '^[A-Za-z0-9_:.-]+$'
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    NotificationPreferences:
      type: object
      required: [messages, invites, requests, aiReady]
      properties:
        messages: { type: boolean }
        invites: { type: boolean }
        requests: { type: boolean }
        aiReady: { type: boolean }
    UpdateNotificationPreferencesRequest:
      type: object
      properties:
        messages: { type: boolean }
        invites: { type: boolean }
        requests: { type: boolean }
        aiReady: { type: boolean }
    PushTarget:
      type: string
      enum: [conversation, invitations, user, plan, valuation]
    PushData:
      description: The data of a push notification, which names the screen that a tap opens.
      type: object
      required: [target]
      properties:
        target: { $ref: '#/components/schemas/PushTarget' }
        targetId: { type: string, description: Absent for `invitations`. }

    # --- Schemas: plans ---
    AiStatus:
      type: string
      enum: [pending, ready, failed]
    AiFailureReason:
      description: Why the latest attempt failed. Only a valuation has `unidentified_asset`.
      type: string
      enum: [model_unavailable, timed_out, invalid_response, refused, unidentified_asset]
    RiskTolerance:
      type: string
      enum: [low, medium, high]
    HorizonYears:
      type: integer
      minimum: 1
      maximum: 50
    CreatePlanRequest:
      description: Any amount requires `currency` and adds a projection, in which a missing amount is 0.
      type: object
      required: [title, scenario, goals, horizonYears, risk]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string, minLength: 1, maxLength: 80 }
        scenario: { type: string, minLength: 20, maxLength: 4000 }
        goals:
          type: array
          minItems: 1
          maxItems: 5
          items: { type: string, minLength: 1, maxLength: 120 }
        horizonYears: { $ref: '#/components/schemas/HorizonYears' }
        risk: { $ref: '#/components/schemas/RiskTolerance' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        initialBalance: { $ref: '#/components/schemas/AmountInput' }
        monthlyContribution: { $ref: '#/components/schemas/AmountInput' }
        targetAmount: { $ref: '#/components/schemas/AmountInput' }
    UpdatePlanStepRequest:
      type: object
      required: [isDone]
      properties:
        isDone: { type: boolean }
    PlanStep:
      type: object
      required: [order, title, detail, isDone]
      properties:
        order: { type: integer, description: Starts at 1 }
        title: { type: string }
        detail: { type: string }
        isDone: { type: boolean }
    Plan:
      description: >-
        `summary`, `steps`, `assumptions` and `generatedAt` hold the latest successful result,
        whatever the status. A plan with amounts has `currency`, `initialBalance`,
        `monthlyContribution` and `projection` from its creation.
      type: object
      required:
        - id
        - ownerId
        - title
        - scenario
        - goals
        - horizonYears
        - risk
        - status
        - steps
        - assumptions
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        scenario: { type: string }
        goals:
          type: array
          items: { type: string }
        horizonYears: { $ref: '#/components/schemas/HorizonYears' }
        risk: { $ref: '#/components/schemas/RiskTolerance' }
        status: { $ref: '#/components/schemas/AiStatus' }
        failureReason: { $ref: '#/components/schemas/AiFailureReason' }
        summary: { type: string }
        steps:
          type: array
          items: { $ref: '#/components/schemas/PlanStep' }
        assumptions:
          type: array
          items: { type: string }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        initialBalance: { $ref: '#/components/schemas/Amount' }
        monthlyContribution: { $ref: '#/components/schemas/Amount' }
        targetAmount: { $ref: '#/components/schemas/Amount' }
        projection: { $ref: '#/components/schemas/Projection' }
        generatedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    PlanList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Plan' }
        nextCursor: { type: string }
    CreateProjectionRequest:
      type: object
      required: [currency, initialBalance, monthlyContribution, horizonYears, risk]
      properties:
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        initialBalance: { $ref: '#/components/schemas/AmountInput' }
        monthlyContribution: { $ref: '#/components/schemas/AmountInput' }
        targetAmount: { $ref: '#/components/schemas/AmountInput' }
        horizonYears: { $ref: '#/components/schemas/HorizonYears' }
        risk: { $ref: '#/components/schemas/RiskTolerance' }
    YearlyPercentiles:
      type: object
      required: [year, p10, p50, p90]
      properties:
        year: { type: integer, description: Years from the start; 0 is the initial balance }
        p10: { $ref: '#/components/schemas/Amount' }
        p50: { $ref: '#/components/schemas/Amount' }
        p90: { $ref: '#/components/schemas/Amount' }
    Projection:
      description: >-
        Savings held in stocks and bonds, in today's money, before fees and taxes. With a target it
        has `successProbability` and `requiredMonthlyContribution`, which gives an 80% chance.
      type: object
      required: [yearlyPercentiles, stockPercent, bondPercent]
      properties:
        yearlyPercentiles:
          description: One entry for each year from 0 to `horizonYears`
          type: array
          items: { $ref: '#/components/schemas/YearlyPercentiles' }
        stockPercent: { type: integer }
        bondPercent: { type: integer }
        successProbability: { type: number, format: double, minimum: 0, maximum: 1 }
        requiredMonthlyContribution: { $ref: '#/components/schemas/Amount' }

    # --- Schemas: valuations ---
    ValuationCategory:
      type: string
      enum: [real_estate, vehicle, watch, jewelry, art, collectible, electronics, business, other]
    ValuationConfidence:
      type: string
      enum: [low, medium, high]
    ValuationTitle:
      type: string
      minLength: 1
      maxLength: 80
    ValuationDescription:
      type: string
      maxLength: 4000
    ValuationPhotoKeys:
      description: Keys of files uploaded with the purpose `valuation_photo`
      type: array
      maxItems: 5
      uniqueItems: true
      items: { type: string, maxLength: 64 }
    CreateValuationRequest:
      description: Needs a photo, a description or both. Without `title`, the model names the asset.
      type: object
      required: [category, currency]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/ValuationTitle' }
        category: { $ref: '#/components/schemas/ValuationCategory' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        description: { $ref: '#/components/schemas/ValuationDescription' }
        photoKeys: { $ref: '#/components/schemas/ValuationPhotoKeys' }
    RenameValuationRequest:
      type: object
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/ValuationTitle' }
    RerunValuationRequest:
      description: An absent property keeps its value. `photoKeys` is the whole new list.
      type: object
      properties:
        description: { $ref: '#/components/schemas/ValuationDescription' }
        photoKeys: { $ref: '#/components/schemas/ValuationPhotoKeys' }
    ValuationEstimate:
      type: object
      required: [low, mid, high, confidence, estimatedAt]
      properties:
        low: { $ref: '#/components/schemas/Amount' }
        mid: { $ref: '#/components/schemas/Amount' }
        high: { $ref: '#/components/schemas/Amount' }
        confidence: { $ref: '#/components/schemas/ValuationConfidence' }
        estimatedAt: { type: string, format: date-time }
    Valuation:
      description: >-
        `low`, `mid`, `high`, `confidence` and `reasoning` hold the latest successful estimate,
        whatever the status.
      type: object
      required: [id, ownerId, title, category, currency, photos, status, history, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        title: { type: string, description: Empty until the member or the model names the asset }
        category: { $ref: '#/components/schemas/ValuationCategory' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        description: { type: string }
        photos:
          type: array
          items: { $ref: '#/components/schemas/SignedImage' }
        status: { $ref: '#/components/schemas/AiStatus' }
        failureReason: { $ref: '#/components/schemas/AiFailureReason' }
        low: { $ref: '#/components/schemas/Amount' }
        mid: { $ref: '#/components/schemas/Amount' }
        high: { $ref: '#/components/schemas/Amount' }
        confidence: { $ref: '#/components/schemas/ValuationConfidence' }
        reasoning: { type: string }
        history:
          description: The last 100 estimates, newest first, the latest included
          type: array
          items: { $ref: '#/components/schemas/ValuationEstimate' }
        createdAt: { type: string, format: date-time }
    ValuationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Valuation' }
        nextCursor: { type: string }
    ValuationCategoryTotal:
      type: object
      required: [category, mid]
      properties:
        category: { $ref: '#/components/schemas/ValuationCategory' }
        mid: { $ref: '#/components/schemas/Amount' }
    ValuationCurrencyTotal:
      type: object
      required: [currency, valuationCount, low, mid, high, categories]
      properties:
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        valuationCount: { type: integer }
        low: { $ref: '#/components/schemas/Amount' }
        mid: { $ref: '#/components/schemas/Amount' }
        high: { $ref: '#/components/schemas/Amount' }
        categories:
          description: Largest first
          type: array
          items: { $ref: '#/components/schemas/ValuationCategoryTotal' }
    ValuationTotals:
      type: object
      required: [totals]
      properties:
        totals:
          description: One entry for each currency, the most used first. Nothing is converted.
          type: array
          items: { $ref: '#/components/schemas/ValuationCurrencyTotal' }

    # --- Schemas: documents ---
    DocumentType:
      type: string
      enum: [k1, tax_return, statement, deed, other]
    TaxYear:
      type: integer
      minimum: 1900
      maximum: 2100
    DocumentName:
      type: string
      minLength: 1
      maxLength: 120
    DocumentNotes:
      type: string
      maxLength: 2000
    IssuerName:
      type: string
      minLength: 1
      maxLength: 120
    DocumentReference:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
    VaultDocument:
      type: object
      required:
        [
          id,
          ownerId,
          name,
          fileName,
          docType,
          notes,
          fileKey,
          mimeType,
          sizeBytes,
          isFinal,
          uploadedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        fileName:
          type: string
          description: The name as a safe file name, with the extension of the file's real type.
        docType: { $ref: '#/components/schemas/DocumentType' }
        taxYear: { $ref: '#/components/schemas/TaxYear' }
        notes: { type: string }
        fileKey: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        issuer: { $ref: '#/components/schemas/Issuer' }
        isFinal:
          type: boolean
          description: Whether the tax year is the issuer's `lastTaxYear`.
        replacesDocumentId: { $ref: '#/components/schemas/Id' }
        replacedByDocumentId: { $ref: '#/components/schemas/Id' }
        uploadedAt: { type: string, format: date-time }
    DocumentPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/VaultDocument' }
        nextCursor: { type: string }
    CreateDocumentRequest:
      type: object
      required: [fileKey, name, docType]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fileKey: { type: string, minLength: 1, maxLength: 64 }
        name: { $ref: '#/components/schemas/DocumentName' }
        docType: { $ref: '#/components/schemas/DocumentType' }
        taxYear: { type: integer, nullable: true, minimum: 1900, maximum: 2100 }
        notes: { $ref: '#/components/schemas/DocumentNotes' }
        issuerId: { type: string, format: uuid, nullable: true, x-normalize: lowercase }
        replacesDocumentId: { type: string, format: uuid, nullable: true, x-normalize: lowercase }
        isFinal:
          type: boolean
          description: Makes the tax year the issuer's `lastTaxYear`.
    UpdateDocumentRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/DocumentName' }
        docType: { $ref: '#/components/schemas/DocumentType' }
        taxYear: { type: integer, nullable: true, minimum: 1900, maximum: 2100 }
        notes: { $ref: '#/components/schemas/DocumentNotes' }
        issuerId: { type: string, format: uuid, nullable: true, x-normalize: lowercase }
        replacesDocumentId: { type: string, format: uuid, nullable: true, x-normalize: lowercase }
        isFinal: { type: boolean }
    Issuer:
      type: object
      required: [id, name, firstTaxYear]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        firstTaxYear: { $ref: '#/components/schemas/TaxYear' }
        lastTaxYear: { $ref: '#/components/schemas/TaxYear' }
    IssuerList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Issuer' }
    CreateIssuerRequest:
      type: object
      required: [name, firstTaxYear]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/IssuerName' }
        firstTaxYear: { $ref: '#/components/schemas/TaxYear' }
        lastTaxYear: { type: integer, nullable: true, minimum: 1900, maximum: 2100 }
    UpdateIssuerRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/IssuerName' }
        firstTaxYear: { $ref: '#/components/schemas/TaxYear' }
        lastTaxYear: { type: integer, nullable: true, minimum: 1900, maximum: 2100 }
    TaxYearList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TaxYear' }
    K1Checklist:
      type: object
      required: [taxYear, receivedCount, missingCount, items]
      properties:
        taxYear: { $ref: '#/components/schemas/TaxYear' }
        receivedCount: { type: integer }
        missingCount: { type: integer }
        items:
          type: array
          description: One entry for each issuer that is in range or has a K-1 for the year, by name.
          items: { $ref: '#/components/schemas/K1ChecklistItem' }
    K1ChecklistItem:
      type: object
      required: [issuer, status]
      properties:
        issuer: { $ref: '#/components/schemas/Issuer' }
        status: { type: string, enum: [missing, received] }
        document: { $ref: '#/components/schemas/VaultDocument' }
    TaxPackageUrl:
      type: object
      required: [url, expiresAt, fileName, documentCount, missingCount, sizeBytes]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
        fileName: { type: string }
        documentCount: { type: integer }
        missingCount: { type: integer }
        sizeBytes:
          type: integer
          format: int64
          description: The total size of the documents; the archive is slightly larger.

    # --- Schemas: deals ---
    CalendarDate:
      description: A date without a time zone, as YYYY-MM-DD
      type: string
      pattern: '^[0-9]{4}-[0-9]{2}-[0-9]{2}$'
    DealCategory:
      type: string
      enum:
        [real_estate, private_credit, private_equity, startup, fund, energy, collectibles, other]
    DealRelation:
      description: The poster's relation to the deal
      type: string
      enum: [sponsor, investor, no_stake]
    DealFilter:
      description: |
        `closing_soon` keeps open deals that close from today to 14 days later. `posted` keeps the
        member's own deals, also those in a group that they left.
      type: string
      enum: [closing_soon, interested, posted]
    DealRequest:
      description: |
        `id` and `groupId` are read only on creation, because a deal's audience never changes.
        Without `groupId` the audience is the poster's connections.
      type: object
      required: [title, sponsor, category, summary, relation]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        groupId: { $ref: '#/components/schemas/Id' }
        title: { type: string, minLength: 1, maxLength: 80, x-normalize: line }
        sponsor: { type: string, minLength: 1, maxLength: 80, x-normalize: line }
        category: { $ref: '#/components/schemas/DealCategory' }
        summary: { type: string, minLength: 1, maxLength: 2000 }
        relation: { $ref: '#/components/schemas/DealRelation' }
        minimumAmount: { $ref: '#/components/schemas/AmountInput' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        targetReturnPercent: { type: number, minimum: 0.01, maximum: 100, description: A year. }
        closingDate: { $ref: '#/components/schemas/CalendarDate' }
        link: { type: string, minLength: 1, maxLength: 2000, description: An https URL. }
        attachmentKey:
          description: A PDF uploaded as `deal_attachment`, or the deal's current key.
          type: string
          minLength: 1
          maxLength: 64
        attachmentName:
          description: Required with `attachmentKey`.
          type: string
          minLength: 1
          maxLength: 255
          x-normalize: line
    Deal:
      description: |
        `group` is absent when the audience is the poster's connections. `currency` is present
        exactly when `minimumAmount` is. `isInterested` and `canEdit` are the caller's.
      type: object
      required:
        - id
        - poster
        - title
        - sponsor
        - category
        - summary
        - relation
        - interestCount
        - isInterested
        - canEdit
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        poster: { $ref: '#/components/schemas/UserSummary' }
        group: { $ref: '#/components/schemas/DealGroup' }
        title: { type: string }
        sponsor: { type: string }
        category: { $ref: '#/components/schemas/DealCategory' }
        summary: { type: string }
        relation: { $ref: '#/components/schemas/DealRelation' }
        minimumAmount: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        targetReturnPercent: { type: number }
        closingDate: { $ref: '#/components/schemas/CalendarDate' }
        link: { type: string }
        attachment: { $ref: '#/components/schemas/DealAttachment' }
        interestCount: { type: integer }
        isInterested: { type: boolean }
        canEdit: { type: boolean }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
    DealGroup:
      description: '`name` is absent for a poster who is no longer a member.'
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
    DealAttachment:
      type: object
      required: [key, name, sizeBytes]
      properties:
        key: { type: string }
        name: { type: string }
        sizeBytes: { type: integer, format: int64 }
    DealPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Deal' }
        nextCursor: { type: string }
    DealInterest:
      type: object
      required: [user, createdAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        createdAt: { type: string, format: date-time }
    DealInterestPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DealInterest' }
        nextCursor: { type: string }

    # --- Schemas: safety ---
    ReportTargetType:
      type: string
      enum: [member, message, group, deal, plan, valuation]
    ReportReason:
      type: string
      enum: [scam, spam, harassment, impersonation, offensive, misleading, other]
    CreateReportRequest:
      type: object
      required: [targetType, targetId, reason]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { type: string, maxLength: 1000 }
    Report:
      type: object
      required: [id, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { type: string, format: date-time }

    # --- Schemas: help ---
    HelpArticle:
      type: object
      required: [id, title, topic, bodyMarkdown, order]
      properties:
        id:
          type: string
          description: A stable name, such as `investment-scams`. A link to `/help/{id}` in an article opens that article.
        title: { type: string }
        topic: { $ref: '#/components/schemas/HelpTopic' }
        bodyMarkdown: { type: string }
        order: { type: integer }
    HelpTopic:
      type: string
      enum: [community, planning, vault, privacy, account]
    HelpArticleList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/HelpArticle' }
    LegalLinks:
      type: object
      required: [termsUrl, privacyPolicyUrl]
      properties:
        termsUrl: { type: string }
        privacyPolicyUrl: { type: string }
    CreateSupportTicketRequest:
      type: object
      required: [subject, body]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        subject: { type: string, minLength: 1, maxLength: 120, x-normalize: line }
        body: { type: string, minLength: 1, maxLength: 4000 }
    SupportTicket:
      type: object
      required: [id, reference, subject, body, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        reference:
          type: string
          description: A short form of the id, which the mail's subject also carries.
        subject: { type: string }
        body: { type: string }
        createdAt: { type: string, format: date-time }
