// Generated from server/openapi.yaml by "npm run generate". Do not edit.

export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report that the server can answer requests */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create an account and its first session
         * @description Errors: `email_taken` (409).
         */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start a session
         * @description Errors: `invalid_credentials` (401), `account_suspended` (403).
         */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Rotate the refresh token and issue a new access token
         * @description The previous refresh token returns the current one again, so a lost response ends no
         *     session. An older token revokes the session. Errors: `invalid_refresh_token` (401).
         */
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End the session of a refresh token
         * @description Idempotent. It needs no access token, so a sign-out made offline can be sent later.
         */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mail a reset code
         * @description The code expires after 30 minutes. A new request voids the previous code.
         */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Set a new password with a reset code
         * @description Ends every session of the account and starts a new one. A code allows 5 attempts.
         *     Errors: `invalid_reset_code` (400), `account_suspended` (403).
         */
        post: operations["confirmPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the caller's profile */
        get: operations["getCurrentUser"];
        put?: never;
        post?: never;
        /**
         * Delete the caller's account, with its records, files and owned groups
         * @description Errors: `incorrect_password` (400).
         */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /**
         * Edit the caller's profile
         * @description Errors: `handle_taken` (409), `file_unavailable` (422).
         */
        patch: operations["updateCurrentUser"];
        trace?: never;
    };
    "/users/me/deletion-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List what other members would lose with the caller's account */
        get: operations["getDeletionPreview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Change the caller's password and end their other sessions
         * @description Errors: `incorrect_password` (400).
         */
        put: operations["changePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/me/export-url": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sign a URL for the archive of the caller's data */
        get: operations["getAccountExportUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account-exports/{sessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream the ZIP archive of a member's data through a signed URL
         * @description Errors: `invalid_signature` (403), `url_expired` (403).
         */
        get: operations["downloadAccountExport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's signed-in devices, most recently used first */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign one of the caller's devices out */
        delete: operations["endSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload a file, to be attached to a record by its key
         * @description The type is detected from the content. A `document` or `deal_attachment` is a PDF, JPEG, PNG,
         *     WebP, HEIC or TIFF file and is stored unchanged. The other purposes take JPEG, PNG or WebP and
         *     store an upright JPEG of at most 1600 px without metadata. An upload that is not attached
         *     within 24 hours is deleted; attaching a key that is unknown, already attached, another
         *     member's or of another purpose fails with `file_unavailable` (422).
         *     Errors: `file_too_large` (413), `image_too_large` (413), `storage_quota_exceeded` (413),
         *     `unsupported_file_type` (415).
         */
        post: operations["uploadFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/storage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report how much of the storage quota the caller uses */
        get: operations["getStorageUsage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{key}/url": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sign a URL for one of the caller's own uploads */
        get: operations["getFileUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{key}/{variant}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read a file through a signed URL
         * @description Supports `Range`. Only photos have a thumbnail. Errors: `invalid_signature` (403), `url_expired` (403).
         */
        get: operations["downloadFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search members by name, handle, About Me and interests */
        get: operations["searchMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suggest members by mutual connections and shared interests */
        get: operations["listSuggestedMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a member's profile */
        get: operations["getMemberProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's connections by name */
        get: operations["listConnections"];
        put?: never;
        /**
         * Ask a member to connect
         * @description A repeated request changes nothing. A pending request in the other direction is accepted.
         *     Errors: `member_unavailable` (403), `member_blocked` (409), `request_declined_recently` (409).
         */
        post: operations["requestConnection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's pending requests, newest first */
        get: operations["listConnectionRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End a connection, or withdraw the caller's request */
        delete: operations["removeConnection"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept a request sent to the caller
         * @description Errors: `request_not_pending` (409).
         */
        post: operations["acceptConnection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Decline a request sent to the caller
         * @description Its sender may ask again after 7 days. Errors: `request_not_pending` (409).
         */
        post: operations["declineConnection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the members whom the caller blocked, newest first */
        get: operations["listBlocks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Block the member with this id
         * @description Ends the connection, and withdraws requests and group invites between the two.
         */
        put: operations["blockMember"];
        post?: never;
        /** Unblock the member with this id */
        delete: operations["unblockMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the requests and group invites that await the caller's answer */
        get: operations["getInvitationCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's groups, most recently joined first */
        get: operations["listGroups"];
        put?: never;
        /** Create a group and its conversation */
        post: operations["createGroup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/public": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search public groups by name and description
         * @description A blank query lists the largest public groups that the caller can join.
         */
        get: operations["searchPublicGroups"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read a group
         * @description To anyone but its members and invitees, a private group is `not_found` in every operation.
         */
        get: operations["getGroup"];
        put?: never;
        post?: never;
        /** Delete a group and its conversation (owner only) */
        delete: operations["deleteGroup"];
        options?: never;
        head?: never;
        /**
         * Edit a group (owner only)
         * @description Errors: `group_history_private` (409) when a private group in which others posted would
         *     become public.
         */
        patch: operations["updateGroup"];
        trace?: never;
    };
    "/groups/{id}/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Join a public group
         * @description Errors: `group_full` (409), `group_invite_required` (403) for a removed member.
         */
        post: operations["joinGroup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/{id}/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Leave a group
         * @description An owner who is the only member deletes the group by leaving.
         *     Errors: `owner_cannot_leave` (409).
         */
        post: operations["leaveGroup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a group's members, the owner first (members only) */
        get: operations["listGroupMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove a member, who can then return only by invite (owner only)
         * @description Errors: `owner_cannot_leave` (409).
         */
        delete: operations["removeGroupMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/{id}/invite-candidates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Find members to invite (owner only)
         * @description A blank query lists the caller's connections; any other searches all members.
         */
        get: operations["listInviteCandidates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/{id}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a group's pending invites, newest first (owner only) */
        get: operations["listSentGroupInvites"];
        put?: never;
        /**
         * Invite a member (owner only)
         * @description Repeating an invite returns the pending one. Errors: `member_unavailable` (403),
         *     `member_blocked` (409), `already_group_member` (409), `group_full` (409).
         */
        post: operations["createGroupInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group-invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's pending invites, newest first */
        get: operations["listReceivedGroupInvites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group-invites/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Revoke an invite (owner only)
         * @description Errors: `invite_not_pending` (409).
         */
        delete: operations["revokeGroupInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group-invites/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept an invite sent to the caller
         * @description Errors: `invite_not_pending` (409), `group_full` (409).
         */
        post: operations["acceptGroupInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group-invites/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Decline an invite sent to the caller
         * @description Errors: `invite_not_pending` (409).
         */
        post: operations["declineGroupInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the caller's conversations, latest message first
         * @description A direct conversation is listed once it has a message.
         */
        get: operations["listConversations"];
        put?: never;
        /**
         * Get or create the direct conversation with a member
         * @description Creating one requires an accepted connection (`connection_required`).
         */
        post: operations["openDirectConversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        /** Get a conversation in which the caller takes part */
        get: operations["getConversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Mute or unmute a conversation for the caller */
        patch: operations["updateConversation"];
        trace?: never;
    };
    "/conversations/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        /** List a conversation's messages, newest first */
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/messages/{messageId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
                messageId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        /** Get one message, for example to renew its signed URLs */
        get: operations["getMessage"];
        put?: never;
        post?: never;
        /** Clear a message's content, as its sender or the group's owner */
        delete: operations["deleteMessage"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        /** List the messages created or changed after a revision */
        get: operations["listMessageChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/device-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set the push token of the caller's session
         * @description The token leaves any other session, and is removed when this session ends.
         */
        put: operations["registerDeviceToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notification-preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's notification preferences */
        get: operations["getNotificationPreferences"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the given notification preferences */
        patch: operations["updateNotificationPreferences"];
        trace?: never;
    };
    "/plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the member's plans, newest first */
        get: operations["listPlans"];
        put?: never;
        /**
         * Request a plan
         * @description Returns the plan as pending; it turns ready or failed within 5 minutes. Past 20 requests in 24 hours the answer is 429 `daily_limit_reached`, with `retryAt`.
         */
        post: operations["createPlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plans/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        /** Get a plan */
        get: operations["getPlan"];
        put?: never;
        post?: never;
        /** Delete a plan */
        delete: operations["deletePlan"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plans/{id}/regenerate": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request a new version of a plan
         * @description Counts toward the daily limit. The previous result stays until a new one is ready. A plan that is already pending is returned unchanged.
         */
        post: operations["regeneratePlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plans/{id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Retry a failed plan
         * @description The first 3 retries of a request do not count toward the daily limit. A plan that is not failed is returned unchanged.
         */
        post: operations["retryPlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plans/{id}/steps/{order}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
                order: number;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Mark a step as done or not done */
        patch: operations["updatePlanStep"];
        trace?: never;
    };
    "/projections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Simulate the growth of savings
         * @description Stores nothing, calls no model and does not count toward the daily limit.
         */
        post: operations["createProjection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/valuations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the member's valuations, newest first */
        get: operations["listValuations"];
        put?: never;
        /**
         * Request a valuation
         * @description Returns the valuation as pending; it turns ready or failed within 5 minutes. Past 20 requests in 24 hours the answer is 429 `daily_limit_reached`, with `retryAt`.
         */
        post: operations["createValuation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/valuations/totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sum the latest estimates for each currency */
        get: operations["getValuationTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/valuations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        /** Get a valuation */
        get: operations["getValuation"];
        put?: never;
        post?: never;
        /** Delete a valuation with its photos and history */
        delete: operations["deleteValuation"];
        options?: never;
        head?: never;
        /** Rename a valuation */
        patch: operations["renameValuation"];
        trace?: never;
    };
    "/valuations/{id}/rerun": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request a new estimate, optionally with other photos or another description
         * @description Counts toward the daily limit. The previous estimate stays until a new one is ready. A valuation that is already pending is returned unchanged when the request changes nothing, and is otherwise refused with `request_in_progress` (409).
         */
        post: operations["rerunValuation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/valuations/{id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Retry a failed valuation
         * @description The first 3 retries of a request do not count toward the daily limit. A valuation that is not failed is returned unchanged.
         */
        post: operations["retryValuation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's documents, newest first */
        get: operations["listDocuments"];
        put?: never;
        /**
         * Add an uploaded file to the vault
         * @description An amended K-1 has the issuer and tax year of the one that it replaces, and inherits them
         *     when they are absent. Errors: `file_unavailable` (422), `document_replaced` (409).
         */
        post: operations["createDocument"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        /** Read a document's details */
        get: operations["getDocument"];
        put?: never;
        post?: never;
        /** Delete a document and its file */
        delete: operations["deleteDocument"];
        options?: never;
        head?: never;
        /**
         * Edit a document's details
         * @description A replaced K-1 keeps its type, tax year, issuer and the document that it replaces.
         *     Errors: `document_replaced` (409).
         */
        patch: operations["updateDocument"];
        trace?: never;
    };
    "/issuers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List all of the caller's K-1 issuers by name */
        get: operations["listIssuers"];
        put?: never;
        /**
         * Add a K-1 issuer
         * @description Errors: `issuer_limit_reached` (409).
         */
        post: operations["createIssuer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/issuers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an issuer and keep its documents */
        delete: operations["deleteIssuer"];
        options?: never;
        head?: never;
        /** Edit an issuer */
        patch: operations["updateIssuer"];
        trace?: never;
    };
    "/tax-years": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the tax years that have documents, newest first */
        get: operations["listTaxYears"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tax-years/{taxYear}/k1-checklist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report which K-1s of a tax year are received and which are missing */
        get: operations["getK1Checklist"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tax-years/{taxYear}/package-url": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sign a URL for the ZIP archive of a tax year */
        get: operations["getTaxPackageUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tax-packages/{ownerId}/{taxYear}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream the ZIP archive of a tax year through a signed URL
         * @description Errors: `invalid_signature` (403), `url_expired` (403).
         */
        get: operations["downloadTaxPackage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the deals that the member can see, newest first */
        get: operations["listDeals"];
        put?: never;
        /**
         * Post a deal to the member's connections or to one of their groups
         * @description A deal for a group also posts a message in its chat. Errors: `file_unavailable` (422).
         */
        post: operations["createDeal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deals/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        /** Get a deal (its poster and its audience only) */
        get: operations["getDeal"];
        /**
         * Replace a deal's terms (poster only)
         * @description An absent optional field is cleared. A poster who is no longer in the deal's group gets 403.
         *     Errors: `deal_closed` (409), `file_unavailable` (422).
         */
        put: operations["updateDeal"];
        post?: never;
        /** Delete a deal with its PDF and its message (poster only) */
        delete: operations["deleteDeal"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deals/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close a deal to edits and to new interest (poster only) */
        post: operations["closeDeal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deals/{id}/interest": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * Mark the member as interested
         * @description The poster gets 403. Errors: `deal_closed` (409).
         */
        put: operations["addDealInterest"];
        post?: never;
        /** Withdraw the member's interest */
        delete: operations["removeDealInterest"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deals/{id}/interests": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        /** List the interested members, newest first (poster only) */
        get: operations["listDealInterests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deals/{id}/attachment-url": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        /** Sign a URL for a deal's PDF */
        get: operations["getDealAttachmentUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deals/{id}/attachment/{viewerId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read a deal's PDF through a signed URL
         * @description The answer is 404 once `viewerId` cannot see the deal.
         *     Errors: `invalid_signature` (403), `url_expired` (403).
         */
        get: operations["downloadDealAttachment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Report something to the operator, with a copy of it as it is now
         * @description A target that the caller cannot see is 404. Errors: `own_content` (422) for the caller's own
         *     profile, message, group or deal.
         */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/help/articles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List every help article with its text, for reading and searching offline */
        get: operations["listHelpArticles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/help/legal-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the addresses of the operator's terms and privacy policy */
        get: operations["getLegalLinks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/tickets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Save a support ticket, which is then mailed to the operator */
        post: operations["createSupportTicket"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Format: uuid */
        Id: string;
        SearchQuery: string;
        /** @description RFC 9457 problem details. */
        Problem: {
            title: string;
            status: number;
            /**
             * @description A stable identifier. Any operation may return `validation_failed` (400),
             *     `unauthenticated` (401), `forbidden` (403), `not_found` (404), `body_too_large` (413),
             *     `rate_limited` (429), `internal_error` (500), `unavailable` (503) or `disk_full` (507).
             *     An operation's description lists its other codes.
             */
            code: string;
            /** @description A technical explanation, not meant for members. */
            detail: string;
            requestId: string;
            fieldErrors?: components["schemas"]["FieldError"][];
            /**
             * Format: date-time
             * @description With status 429, the time from which the request can succeed.
             */
            retryAt?: string;
        };
        FieldError: {
            /** @description The parameter, or the dotted path in the body, such as `goals.0`. */
            field: string;
            /** @description `required`, `too_short`, `too_long`, `out_of_range`, `taken` or `invalid`. */
            code: string;
            message: string;
        };
        SignedImage: {
            key: string;
            url: string;
            thumbnailUrl: string;
            /** Format: date-time */
            expiresAt: string;
        };
        UserSummary: {
            id: components["schemas"]["Id"];
            displayName: string;
            handle: string;
            photo?: components["schemas"]["SignedImage"];
        };
        Health: {
            /** @enum {string} */
            status: "ok";
        };
        /** @description An ISO 4217 code */
        CurrencyCode: string;
        /** @description A decimal with exactly the fraction digits of its currency */
        Amount: string;
        /** @description A decimal below 10^12, with no more significant fraction digits than its currency has */
        AmountInput: string;
        /** Format: email */
        Email: string;
        /** Format: password */
        Password: string;
        /** @description Names the session in the list of signed-in devices. */
        DeviceName: string;
        SignUpRequest: {
            email: components["schemas"]["Email"];
            password: components["schemas"]["Password"];
            displayName: components["schemas"]["DisplayName"];
            deviceName?: components["schemas"]["DeviceName"];
        };
        SignInRequest: {
            email: components["schemas"]["Email"];
            password: components["schemas"]["Password"];
            deviceName?: components["schemas"]["DeviceName"];
        };
        RefreshTokenRequest: {
            refreshToken: string;
        };
        PasswordResetRequest: {
            email: components["schemas"]["Email"];
        };
        ConfirmPasswordResetRequest: {
            email: components["schemas"]["Email"];
            code: string;
            password: components["schemas"]["Password"];
            deviceName?: components["schemas"]["DeviceName"];
        };
        AuthSession: {
            /** @description Valid for 15 minutes. */
            accessToken: string;
            /** @description Valid until it is rotated twice or goes unused for 60 days. */
            refreshToken: string;
            user: components["schemas"]["CurrentUser"];
        };
        DisplayName: string;
        CurrentUser: {
            id: components["schemas"]["Id"];
            email: string;
            displayName: string;
            handle: string;
            photo?: components["schemas"]["SignedImage"];
            aboutMe: string;
            interests: string[];
            /** Format: date-time */
            createdAt: string;
        };
        UpdateProfileRequest: {
            displayName?: components["schemas"]["DisplayName"];
            handle?: string;
            /** @description The key of the caller's `profile_photo` upload; null removes the photo. */
            photoKey?: string | null;
            aboutMe?: string;
            /** @description Tags that differ only in letter case are stored once. */
            interests?: string[];
        };
        ChangePasswordRequest: {
            currentPassword: components["schemas"]["Password"];
            newPassword: components["schemas"]["Password"];
        };
        DeleteAccountRequest: {
            password: components["schemas"]["Password"];
        };
        DeletionPreview: {
            /** @description Largest first. */
            ownedGroups: components["schemas"]["OwnedGroup"][];
        };
        OwnedGroup: {
            id: components["schemas"]["Id"];
            name: string;
            memberCount: number;
        };
        AccountExportUrl: {
            url: string;
            /** Format: date-time */
            expiresAt: string;
            fileName: string;
            /**
             * Format: int64
             * @description An estimate of the archive's size, for a progress bar.
             */
            sizeBytes: number;
        };
        DeviceSession: {
            id: components["schemas"]["Id"];
            /** @description Empty when the client gave none. */
            deviceName: string;
            isCurrent: boolean;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description Trails the last request by up to 15 minutes.
             */
            lastUsedAt: string;
        };
        DeviceSessionPage: {
            items: components["schemas"]["DeviceSession"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        FilePurpose: "document" | "profile_photo" | "group_photo" | "message_image" | "valuation_photo" | "deal_attachment";
        /** @enum {string} */
        FileVariant: "content" | "thumbnail";
        UploadFileRequest: {
            /** Format: binary */
            file: string;
        };
        UploadedFile: {
            key: string;
            mimeType: string;
            /** Format: int64 */
            sizeBytes: number;
            duplicateDocument?: components["schemas"]["DocumentReference"];
        };
        StorageUsage: {
            /** Format: int64 */
            usedBytes: number;
            /** Format: int64 */
            quotaBytes: number;
        };
        SignedUrl: {
            url: string;
            /** Format: date-time */
            expiresAt: string;
        };
        /**
         * @description A member's relation to the caller. `outgoing`, `declined` and `blocked` describe the
         *     caller's own request or block. A block against the caller reads as `none`.
         * @enum {string}
         */
        ConnectionState: "none" | "self" | "outgoing" | "incoming" | "connected" | "declined" | "blocked";
        /** @description Another member as the caller sees them. */
        Member: {
            user: components["schemas"]["UserSummary"];
            interests: string[];
            connectionState: components["schemas"]["ConnectionState"];
            connectionId?: components["schemas"]["Id"];
            /** @description Lists report 0 for members who are already connected to the caller. */
            mutualConnectionCount: number;
        };
        MemberPage: {
            items: components["schemas"]["Member"][];
            nextCursor?: string;
        };
        MemberProfile: {
            member: components["schemas"]["Member"];
            aboutMe: string;
            /** @description Up to 5 of the mutual connections. */
            mutualConnections: components["schemas"]["UserSummary"][];
            /**
             * Format: date-time
             * @description In the state `declined`, the time from which the caller may ask again.
             */
            requestAllowedAt?: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        RequestDirection: "incoming" | "outgoing";
        /** @enum {string} */
        ConnectionStatus: "pending" | "accepted" | "declined";
        Connection: {
            id: components["schemas"]["Id"];
            requesterId: components["schemas"]["Id"];
            addresseeId: components["schemas"]["Id"];
            status: components["schemas"]["ConnectionStatus"];
            peer: components["schemas"]["Member"];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        ConnectionPage: {
            items: components["schemas"]["Connection"][];
            nextCursor?: string;
        };
        RequestConnectionRequest: {
            addresseeId: components["schemas"]["Id"];
        };
        Block: {
            user: components["schemas"]["UserSummary"];
            /** Format: date-time */
            createdAt: string;
        };
        BlockPage: {
            items: components["schemas"]["Block"][];
            nextCursor?: string;
        };
        InvitationCounts: {
            connectionRequestCount: number;
            groupInviteCount: number;
        };
        GroupName: string;
        GroupDescription: string;
        /** @enum {string} */
        GroupVisibility: "public" | "private";
        /**
         * @description A member's relation to a group. A `removed` member returns only by invite.
         * @enum {string}
         */
        GroupMembership: "none" | "invited" | "removed" | "member" | "owner";
        /**
         * @description `membership` is the caller's. `conversationId` is present for members, and `inviteId`
         *     while the caller has a pending invite.
         */
        Group: {
            id: components["schemas"]["Id"];
            name: string;
            description: string;
            visibility: components["schemas"]["GroupVisibility"];
            ownerId: components["schemas"]["Id"];
            photo?: components["schemas"]["SignedImage"];
            memberCount: number;
            maxMemberCount: number;
            membership: components["schemas"]["GroupMembership"];
            conversationId?: components["schemas"]["Id"];
            inviteId?: components["schemas"]["Id"];
            /** Format: date-time */
            createdAt: string;
        };
        GroupPage: {
            items: components["schemas"]["Group"][];
            nextCursor?: string;
        };
        CreateGroupRequest: {
            id?: components["schemas"]["Id"];
            name: components["schemas"]["GroupName"];
            description?: components["schemas"]["GroupDescription"];
            visibility: components["schemas"]["GroupVisibility"];
            /** @description The key of the caller's `group_photo` upload. */
            photoKey?: string;
        };
        UpdateGroupRequest: {
            name?: components["schemas"]["GroupName"];
            description?: components["schemas"]["GroupDescription"];
            visibility?: components["schemas"]["GroupVisibility"];
            /** @description The key of the caller's `group_photo` upload; null removes the photo. */
            photoKey?: string | null;
        };
        /** @enum {string} */
        GroupRole: "owner" | "member";
        GroupMember: {
            user: components["schemas"]["UserSummary"];
            role: components["schemas"]["GroupRole"];
            /** Format: date-time */
            joinedAt: string;
        };
        GroupMemberPage: {
            items: components["schemas"]["GroupMember"][];
            nextCursor?: string;
        };
        InviteCandidate: {
            user: components["schemas"]["UserSummary"];
            membership: components["schemas"]["GroupMembership"];
        };
        InviteCandidatePage: {
            items: components["schemas"]["InviteCandidate"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        GroupInviteStatus: "pending" | "accepted" | "declined" | "revoked";
        GroupInvite: {
            id: components["schemas"]["Id"];
            group: components["schemas"]["Group"];
            inviter: components["schemas"]["UserSummary"];
            invitee: components["schemas"]["UserSummary"];
            status: components["schemas"]["GroupInviteStatus"];
            /** Format: date-time */
            createdAt: string;
        };
        GroupInvitePage: {
            items: components["schemas"]["GroupInvite"][];
            nextCursor?: string;
        };
        CreateGroupInviteRequest: {
            inviteeId: components["schemas"]["Id"];
        };
        /** @enum {string} */
        ConversationKind: "direct" | "group";
        ConversationGroup: {
            id: string;
            name: string;
            photo?: components["schemas"]["SignedImage"];
            isPrivate: boolean;
            memberCount: number;
            /** @description The owner may delete any message. */
            ownerId: string;
        };
        /**
         * @description A conversation as the caller sees it. A group conversation has `group`. A direct one has
         *     `peer`, unless that member deleted their account.
         */
        Conversation: {
            id: string;
            kind: components["schemas"]["ConversationKind"];
            /** @description The name of the fan-out channel. */
            externalChannelId: string;
            groupId?: string;
            group?: components["schemas"]["ConversationGroup"];
            peer?: components["schemas"]["UserSummary"];
            /** @description Omitted in lists. */
            participantIds?: string[];
            /**
             * Format: int64
             * @description Incremented by every message change.
             */
            revision: number;
            lastMessage?: components["schemas"]["Message"];
            /**
             * Format: date-time
             * @description The creation time while there is no message.
             */
            lastMessageAt: string;
            /**
             * @description The messages after the read marker that are not deleted, and are neither the caller's
             *     nor from `blockedUserIds`. Counting stops at 100; show that as "99+".
             */
            unreadCount: number;
            /**
             * Format: int64
             * @description The caller's read marker.
             */
            readSequenceNumber: number;
            /**
             * Format: int64
             * @description The other member's read marker, for "Seen". Always 0 in a group.
             */
            peerReadSequenceNumber: number;
            isMuted: boolean;
            /** @description False in a direct conversation whose connection ended. */
            canPost: boolean;
            /** @description In a group, the members whom the caller blocked; the app collapses their messages. */
            blockedUserIds: string[];
        };
        ConversationPage: {
            items: components["schemas"]["Conversation"][];
            nextCursor?: string;
        };
        OpenDirectConversationRequest: {
            userId: components["schemas"]["Id"];
        };
        UpdateConversationRequest: {
            isMuted: boolean;
        };
        /**
         * @description A stored message, identical for every participant. A deleted message has an empty `text`
         *     and no image, quote or deal. `senderId` and `sender` are absent once the account is deleted.
         */
        Message: {
            id: string;
            conversationId: components["schemas"]["Id"];
            /** @description Unique for one sender only. */
            clientId: string;
            /**
             * Format: int64
             * @description The conversation's revision at creation, which is the display order. Has gaps.
             */
            sequenceNumber: number;
            /**
             * Format: int64
             * @description The revision of the latest change.
             */
            revision: number;
            senderId?: string;
            sender?: components["schemas"]["UserSummary"];
            text: string;
            image?: components["schemas"]["SignedImage"];
            replyTo?: components["schemas"]["MessageQuote"];
            /** @description The deal that the app shows as a card. */
            dealId?: string;
            isDeleted: boolean;
            /** Format: date-time */
            sentAt: string;
        };
        /**
         * @description The quoted message as it is now. Deleting it changes the revision of that message only, so
         *     a client updates the quotes that it holds.
         */
        MessageQuote: {
            id: string;
            /** Format: int64 */
            sequenceNumber: number;
            sender?: components["schemas"]["UserSummary"];
            text: string;
            hasImage: boolean;
            dealId?: string;
            isDeleted: boolean;
        };
        MessagePage: {
            items: components["schemas"]["Message"][];
            /** @description Leads to older messages. */
            nextCursor?: string;
            /**
             * Format: int64
             * @description The page reflects at least every change up to this revision.
             */
            revision: number;
        };
        MessageChanges: {
            /** @description In ascending order of `sequenceNumber`. */
            items: components["schemas"]["Message"][];
            /**
             * Format: int64
             * @description The next `afterRevision`.
             */
            revision: number;
            /**
             * @description True, with no items, when `afterRevision` is more than 200 changes behind or is ahead
             *     of the server. The client discards its pages and loads the newest.
             */
            requiresReload: boolean;
        };
        ClientFrame: components["schemas"]["AuthFrame"] | components["schemas"]["SendMessageFrame"] | components["schemas"]["MarkReadFrame"] | components["schemas"]["ReportTypingFrame"] | components["schemas"]["PingFrame"];
        ServerFrame: components["schemas"]["SocketReadyFrame"] | components["schemas"]["SocketErrorFrame"] | components["schemas"]["MessageFrame"] | components["schemas"]["MessageRejectedFrame"] | components["schemas"]["ReadFrame"] | components["schemas"]["TypingFrame"] | components["schemas"]["ResourceChangedFrame"] | components["schemas"]["PongFrame"];
        /**
         * @description The first frame, within 10 s, and again after each token refresh. The server closes the
         *     socket with code 4401 when the token is invalid or expires, or its session ends.
         */
        AuthFrame: {
            /** @enum {string} */
            type: "auth";
            data: components["schemas"]["SocketAuthRequest"];
        };
        SocketAuthRequest: {
            accessToken: string;
        };
        SendMessageFrame: {
            /** @enum {string} */
            type: "message.send";
            data: components["schemas"]["SendMessageRequest"];
        };
        /** @description Needs a text, an image or both. */
        SendMessageRequest: {
            conversationId: components["schemas"]["Id"];
            clientId: string;
            text?: string;
            /** @description The sender's upload with purpose `message_image`. */
            imageKey?: string;
            replyToMessageId?: components["schemas"]["Id"];
        };
        MarkReadFrame: {
            /** @enum {string} */
            type: "read";
            data: components["schemas"]["MarkReadRequest"];
        };
        MarkReadRequest: {
            conversationId: components["schemas"]["Id"];
            /** Format: int64 */
            sequenceNumber: number;
        };
        /** @description Sent at most every 3 s while the member types. */
        ReportTypingFrame: {
            /** @enum {string} */
            type: "typing";
            data: components["schemas"]["ReportTypingRequest"];
        };
        ReportTypingRequest: {
            conversationId: components["schemas"]["Id"];
        };
        /** @description The client's heartbeat, since JavaScript cannot observe protocol pings. */
        PingFrame: {
            /** @enum {string} */
            type: "ping";
        };
        PongFrame: {
            /** @enum {string} */
            type: "pong";
        };
        /** @description Answers the first `auth` frame, once the socket is subscribed. */
        SocketReadyFrame: {
            /** @enum {string} */
            type: "socket.ready";
            data: components["schemas"]["SocketReadyEvent"];
        };
        SocketReadyEvent: {
            userId: string;
        };
        /** @description Refuses a frame that has no `clientId` to reject. The socket stays open. */
        SocketErrorFrame: {
            /** @enum {string} */
            type: "socket.error";
            data: components["schemas"]["SocketErrorEvent"];
        };
        SocketErrorEvent: {
            /** @description As in `Problem`. */
            code: string;
            detail: string;
        };
        MessageFrame: {
            /** @enum {string} */
            type: "message.ack" | "message.new" | "message.updated";
            data: components["schemas"]["Message"];
        };
        MessageRejectedFrame: {
            /** @enum {string} */
            type: "message.rejected";
            data: components["schemas"]["MessageRejectedEvent"];
        };
        /**
         * @description `code` is `validation_failed`, `not_found` (the caller is no participant),
         *     `connection_required`, `file_unavailable`, `rate_limited` or a server failure.
         */
        MessageRejectedEvent: {
            clientId: string;
            code: string;
            detail: string;
        };
        /** @description A read marker advanced. Goes to all of the reader's sockets and to a direct peer. */
        ReadFrame: {
            /** @enum {string} */
            type: "read";
            data: components["schemas"]["ReadEvent"];
        };
        ReadEvent: {
            conversationId: components["schemas"]["Id"];
            userId: string;
            /** Format: int64 */
            sequenceNumber: number;
        };
        /** @description Goes to the other participants. A client shows it for 5 s or until a message arrives. */
        TypingFrame: {
            /** @enum {string} */
            type: "typing";
            data: components["schemas"]["TypingEvent"];
        };
        TypingEvent: {
            conversationId: components["schemas"]["Id"];
            userId: string;
            displayName: string;
        };
        ResourceChangedFrame: {
            /** @enum {string} */
            type: "resource.changed";
            data: components["schemas"]["ResourceChangedEvent"];
        };
        /** @description A changed connection or group also changes its conversation. */
        ResourceChangedEvent: {
            resource: components["schemas"]["ChangedResource"];
            /** @description The record's id; for a connection, the other member's id. */
            id: string;
        };
        /** @enum {string} */
        ChangedResource: "plan" | "valuation" | "invitation" | "connection" | "group" | "conversation" | "deal";
        /** @enum {string} */
        DevicePlatform: "ios" | "android";
        RegisterDeviceTokenRequest: {
            /** @description gorush appends an APNs token to a URL without escaping it. */
            token: string;
            platform: components["schemas"]["DevicePlatform"];
        };
        NotificationPreferences: {
            messages: boolean;
            invites: boolean;
            requests: boolean;
            aiReady: boolean;
        };
        UpdateNotificationPreferencesRequest: {
            messages?: boolean;
            invites?: boolean;
            requests?: boolean;
            aiReady?: boolean;
        };
        /** @enum {string} */
        PushTarget: "conversation" | "invitations" | "user" | "plan" | "valuation";
        /** @description The data of a push notification, which names the screen that a tap opens. */
        PushData: {
            target: components["schemas"]["PushTarget"];
            /** @description Absent for `invitations`. */
            targetId?: string;
        };
        /** @enum {string} */
        AiStatus: "pending" | "ready" | "failed";
        /**
         * @description Why the latest attempt failed. Only a valuation has `unidentified_asset`.
         * @enum {string}
         */
        AiFailureReason: "model_unavailable" | "timed_out" | "invalid_response" | "refused" | "unidentified_asset";
        /** @enum {string} */
        RiskTolerance: "low" | "medium" | "high";
        HorizonYears: number;
        /** @description Any amount requires `currency` and adds a projection, in which a missing amount is 0. */
        CreatePlanRequest: {
            id?: components["schemas"]["Id"];
            title: string;
            scenario: string;
            goals: string[];
            horizonYears: components["schemas"]["HorizonYears"];
            risk: components["schemas"]["RiskTolerance"];
            currency?: components["schemas"]["CurrencyCode"];
            initialBalance?: components["schemas"]["AmountInput"];
            monthlyContribution?: components["schemas"]["AmountInput"];
            targetAmount?: components["schemas"]["AmountInput"];
        };
        UpdatePlanStepRequest: {
            isDone: boolean;
        };
        PlanStep: {
            /** @description Starts at 1 */
            order: number;
            title: string;
            detail: string;
            isDone: boolean;
        };
        /** @description `summary`, `steps`, `assumptions` and `generatedAt` hold the latest successful result, whatever the status. A plan with amounts has `currency`, `initialBalance`, `monthlyContribution` and `projection` from its creation. */
        Plan: {
            id: components["schemas"]["Id"];
            ownerId: components["schemas"]["Id"];
            title: string;
            scenario: string;
            goals: string[];
            horizonYears: components["schemas"]["HorizonYears"];
            risk: components["schemas"]["RiskTolerance"];
            status: components["schemas"]["AiStatus"];
            failureReason?: components["schemas"]["AiFailureReason"];
            summary?: string;
            steps: components["schemas"]["PlanStep"][];
            assumptions: string[];
            currency?: components["schemas"]["CurrencyCode"];
            initialBalance?: components["schemas"]["Amount"];
            monthlyContribution?: components["schemas"]["Amount"];
            targetAmount?: components["schemas"]["Amount"];
            projection?: components["schemas"]["Projection"];
            /** Format: date-time */
            generatedAt?: string;
            /** Format: date-time */
            createdAt: string;
        };
        PlanList: {
            items: components["schemas"]["Plan"][];
            nextCursor?: string;
        };
        CreateProjectionRequest: {
            currency: components["schemas"]["CurrencyCode"];
            initialBalance: components["schemas"]["AmountInput"];
            monthlyContribution: components["schemas"]["AmountInput"];
            targetAmount?: components["schemas"]["AmountInput"];
            horizonYears: components["schemas"]["HorizonYears"];
            risk: components["schemas"]["RiskTolerance"];
        };
        YearlyPercentiles: {
            /** @description Years from the start; 0 is the initial balance */
            year: number;
            p10: components["schemas"]["Amount"];
            p50: components["schemas"]["Amount"];
            p90: components["schemas"]["Amount"];
        };
        /** @description Savings held in stocks and bonds, in today's money, before fees and taxes. With a target it has `successProbability` and `requiredMonthlyContribution`, which gives an 80% chance. */
        Projection: {
            /** @description One entry for each year from 0 to `horizonYears` */
            yearlyPercentiles: components["schemas"]["YearlyPercentiles"][];
            stockPercent: number;
            bondPercent: number;
            /** Format: double */
            successProbability?: number;
            requiredMonthlyContribution?: components["schemas"]["Amount"];
        };
        /** @enum {string} */
        ValuationCategory: "real_estate" | "vehicle" | "watch" | "jewelry" | "art" | "collectible" | "electronics" | "business" | "other";
        /** @enum {string} */
        ValuationConfidence: "low" | "medium" | "high";
        ValuationTitle: string;
        ValuationDescription: string;
        /** @description Keys of files uploaded with the purpose `valuation_photo` */
        ValuationPhotoKeys: string[];
        /** @description Needs a photo, a description or both. Without `title`, the model names the asset. */
        CreateValuationRequest: {
            id?: components["schemas"]["Id"];
            title?: components["schemas"]["ValuationTitle"];
            category: components["schemas"]["ValuationCategory"];
            currency: components["schemas"]["CurrencyCode"];
            description?: components["schemas"]["ValuationDescription"];
            photoKeys?: components["schemas"]["ValuationPhotoKeys"];
        };
        RenameValuationRequest: {
            title: components["schemas"]["ValuationTitle"];
        };
        /** @description An absent property keeps its value. `photoKeys` is the whole new list. */
        RerunValuationRequest: {
            description?: components["schemas"]["ValuationDescription"];
            photoKeys?: components["schemas"]["ValuationPhotoKeys"];
        };
        ValuationEstimate: {
            low: components["schemas"]["Amount"];
            mid: components["schemas"]["Amount"];
            high: components["schemas"]["Amount"];
            confidence: components["schemas"]["ValuationConfidence"];
            /** Format: date-time */
            estimatedAt: string;
        };
        /** @description `low`, `mid`, `high`, `confidence` and `reasoning` hold the latest successful estimate, whatever the status. */
        Valuation: {
            id: components["schemas"]["Id"];
            ownerId: components["schemas"]["Id"];
            /** @description Empty until the member or the model names the asset */
            title: string;
            category: components["schemas"]["ValuationCategory"];
            currency: components["schemas"]["CurrencyCode"];
            description?: string;
            photos: components["schemas"]["SignedImage"][];
            status: components["schemas"]["AiStatus"];
            failureReason?: components["schemas"]["AiFailureReason"];
            low?: components["schemas"]["Amount"];
            mid?: components["schemas"]["Amount"];
            high?: components["schemas"]["Amount"];
            confidence?: components["schemas"]["ValuationConfidence"];
            reasoning?: string;
            /** @description The last 100 estimates, newest first, the latest included */
            history: components["schemas"]["ValuationEstimate"][];
            /** Format: date-time */
            createdAt: string;
        };
        ValuationList: {
            items: components["schemas"]["Valuation"][];
            nextCursor?: string;
        };
        ValuationCategoryTotal: {
            category: components["schemas"]["ValuationCategory"];
            mid: components["schemas"]["Amount"];
        };
        ValuationCurrencyTotal: {
            currency: components["schemas"]["CurrencyCode"];
            valuationCount: number;
            low: components["schemas"]["Amount"];
            mid: components["schemas"]["Amount"];
            high: components["schemas"]["Amount"];
            /** @description Largest first */
            categories: components["schemas"]["ValuationCategoryTotal"][];
        };
        ValuationTotals: {
            /** @description One entry for each currency, the most used first. Nothing is converted. */
            totals: components["schemas"]["ValuationCurrencyTotal"][];
        };
        /** @enum {string} */
        DocumentType: "k1" | "tax_return" | "statement" | "deed" | "other";
        TaxYear: number;
        DocumentName: string;
        DocumentNotes: string;
        IssuerName: string;
        DocumentReference: {
            id: components["schemas"]["Id"];
            name: string;
        };
        VaultDocument: {
            id: components["schemas"]["Id"];
            ownerId: components["schemas"]["Id"];
            name: string;
            /** @description The name as a safe file name, with the extension of the file's real type. */
            fileName: string;
            docType: components["schemas"]["DocumentType"];
            taxYear?: components["schemas"]["TaxYear"];
            notes: string;
            fileKey: string;
            mimeType: string;
            /** Format: int64 */
            sizeBytes: number;
            issuer?: components["schemas"]["Issuer"];
            /** @description Whether the tax year is the issuer's `lastTaxYear`. */
            isFinal: boolean;
            replacesDocumentId?: components["schemas"]["Id"];
            replacedByDocumentId?: components["schemas"]["Id"];
            /** Format: date-time */
            uploadedAt: string;
        };
        DocumentPage: {
            items: components["schemas"]["VaultDocument"][];
            nextCursor?: string;
        };
        CreateDocumentRequest: {
            id?: components["schemas"]["Id"];
            fileKey: string;
            name: components["schemas"]["DocumentName"];
            docType: components["schemas"]["DocumentType"];
            taxYear?: number | null;
            notes?: components["schemas"]["DocumentNotes"];
            /** Format: uuid */
            issuerId?: string | null;
            /** Format: uuid */
            replacesDocumentId?: string | null;
            /** @description Makes the tax year the issuer's `lastTaxYear`. */
            isFinal?: boolean;
        };
        UpdateDocumentRequest: {
            name?: components["schemas"]["DocumentName"];
            docType?: components["schemas"]["DocumentType"];
            taxYear?: number | null;
            notes?: components["schemas"]["DocumentNotes"];
            /** Format: uuid */
            issuerId?: string | null;
            /** Format: uuid */
            replacesDocumentId?: string | null;
            isFinal?: boolean;
        };
        Issuer: {
            id: components["schemas"]["Id"];
            name: string;
            firstTaxYear: components["schemas"]["TaxYear"];
            lastTaxYear?: components["schemas"]["TaxYear"];
        };
        IssuerList: {
            items: components["schemas"]["Issuer"][];
        };
        CreateIssuerRequest: {
            id?: components["schemas"]["Id"];
            name: components["schemas"]["IssuerName"];
            firstTaxYear: components["schemas"]["TaxYear"];
            lastTaxYear?: number | null;
        };
        UpdateIssuerRequest: {
            name?: components["schemas"]["IssuerName"];
            firstTaxYear?: components["schemas"]["TaxYear"];
            lastTaxYear?: number | null;
        };
        TaxYearList: {
            items: components["schemas"]["TaxYear"][];
        };
        K1Checklist: {
            taxYear: components["schemas"]["TaxYear"];
            receivedCount: number;
            missingCount: number;
            /** @description One entry for each issuer that is in range or has a K-1 for the year, by name. */
            items: components["schemas"]["K1ChecklistItem"][];
        };
        K1ChecklistItem: {
            issuer: components["schemas"]["Issuer"];
            /** @enum {string} */
            status: "missing" | "received";
            document?: components["schemas"]["VaultDocument"];
        };
        TaxPackageUrl: {
            url: string;
            /** Format: date-time */
            expiresAt: string;
            fileName: string;
            documentCount: number;
            missingCount: number;
            /**
             * Format: int64
             * @description The total size of the documents; the archive is slightly larger.
             */
            sizeBytes: number;
        };
        /** @description A date without a time zone, as YYYY-MM-DD */
        CalendarDate: string;
        /** @enum {string} */
        DealCategory: "real_estate" | "private_credit" | "private_equity" | "startup" | "fund" | "energy" | "collectibles" | "other";
        /**
         * @description The poster's relation to the deal
         * @enum {string}
         */
        DealRelation: "sponsor" | "investor" | "no_stake";
        /**
         * @description `closing_soon` keeps open deals that close from today to 14 days later. `posted` keeps the
         *     member's own deals, also those in a group that they left.
         * @enum {string}
         */
        DealFilter: "closing_soon" | "interested" | "posted";
        /**
         * @description `id` and `groupId` are read only on creation, because a deal's audience never changes.
         *     Without `groupId` the audience is the poster's connections.
         */
        DealRequest: {
            id?: components["schemas"]["Id"];
            groupId?: components["schemas"]["Id"];
            title: string;
            sponsor: string;
            category: components["schemas"]["DealCategory"];
            summary: string;
            relation: components["schemas"]["DealRelation"];
            minimumAmount?: components["schemas"]["AmountInput"];
            currency?: components["schemas"]["CurrencyCode"];
            /** @description A year. */
            targetReturnPercent?: number;
            closingDate?: components["schemas"]["CalendarDate"];
            /** @description An https URL. */
            link?: string;
            /** @description A PDF uploaded as `deal_attachment`, or the deal's current key. */
            attachmentKey?: string;
            /** @description Required with `attachmentKey`. */
            attachmentName?: string;
        };
        /**
         * @description `group` is absent when the audience is the poster's connections. `currency` is present
         *     exactly when `minimumAmount` is. `isInterested` and `canEdit` are the caller's.
         */
        Deal: {
            id: components["schemas"]["Id"];
            poster: components["schemas"]["UserSummary"];
            group?: components["schemas"]["DealGroup"];
            title: string;
            sponsor: string;
            category: components["schemas"]["DealCategory"];
            summary: string;
            relation: components["schemas"]["DealRelation"];
            minimumAmount?: components["schemas"]["Amount"];
            currency?: components["schemas"]["CurrencyCode"];
            targetReturnPercent?: number;
            closingDate?: components["schemas"]["CalendarDate"];
            link?: string;
            attachment?: components["schemas"]["DealAttachment"];
            interestCount: number;
            isInterested: boolean;
            canEdit: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            editedAt?: string;
            /** Format: date-time */
            closedAt?: string;
        };
        /** @description `name` is absent for a poster who is no longer a member. */
        DealGroup: {
            id: components["schemas"]["Id"];
            name?: string;
        };
        DealAttachment: {
            key: string;
            name: string;
            /** Format: int64 */
            sizeBytes: number;
        };
        DealPage: {
            items: components["schemas"]["Deal"][];
            nextCursor?: string;
        };
        DealInterest: {
            user: components["schemas"]["UserSummary"];
            /** Format: date-time */
            createdAt: string;
        };
        DealInterestPage: {
            items: components["schemas"]["DealInterest"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        ReportTargetType: "member" | "message" | "group" | "deal" | "plan" | "valuation";
        /** @enum {string} */
        ReportReason: "scam" | "spam" | "harassment" | "impersonation" | "offensive" | "misleading" | "other";
        CreateReportRequest: {
            id?: components["schemas"]["Id"];
            targetType: components["schemas"]["ReportTargetType"];
            targetId: components["schemas"]["Id"];
            reason: components["schemas"]["ReportReason"];
            details?: string;
        };
        Report: {
            id: components["schemas"]["Id"];
            /** Format: date-time */
            createdAt: string;
        };
        HelpArticle: {
            /** @description A stable name, such as `investment-scams`. A link to `/help/{id}` in an article opens that article. */
            id: string;
            title: string;
            topic: components["schemas"]["HelpTopic"];
            bodyMarkdown: string;
            order: number;
        };
        /** @enum {string} */
        HelpTopic: "community" | "planning" | "vault" | "privacy" | "account";
        HelpArticleList: {
            items: components["schemas"]["HelpArticle"][];
        };
        LegalLinks: {
            termsUrl: string;
            privacyPolicyUrl: string;
        };
        CreateSupportTicketRequest: {
            id?: components["schemas"]["Id"];
            subject: string;
            body: string;
        };
        SupportTicket: {
            id: components["schemas"]["Id"];
            /** @description A short form of the id, which the mail's subject also carries. */
            reference: string;
            subject: string;
            body: string;
            /** Format: date-time */
            createdAt: string;
        };
    };
    responses: {
        /** @description The request failed. */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
    };
    parameters: {
        PathId: components["schemas"]["Id"];
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
        /** @description The page size; 30 when absent. */
        Limit: number;
        /** @description Search text. Case and accents are ignored. */
        Query: components["schemas"]["SearchQuery"];
        FileKey: string;
        /** @description The expiry of a signed URL, in Unix seconds. */
        UrlExpires: number;
        UrlSignature: string;
        PathTaxYear: components["schemas"]["TaxYear"];
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Id = components['schemas']['Id'];
export type SearchQuery = components['schemas']['SearchQuery'];
export type Problem = components['schemas']['Problem'];
export type FieldError = components['schemas']['FieldError'];
export type SignedImage = components['schemas']['SignedImage'];
export type UserSummary = components['schemas']['UserSummary'];
export type Health = components['schemas']['Health'];
export type CurrencyCode = components['schemas']['CurrencyCode'];
export type Amount = components['schemas']['Amount'];
export type AmountInput = components['schemas']['AmountInput'];
export type Email = components['schemas']['Email'];
export type Password = components['schemas']['Password'];
export type DeviceName = components['schemas']['DeviceName'];
export type SignUpRequest = components['schemas']['SignUpRequest'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type RefreshTokenRequest = components['schemas']['RefreshTokenRequest'];
export type PasswordResetRequest = components['schemas']['PasswordResetRequest'];
export type ConfirmPasswordResetRequest = components['schemas']['ConfirmPasswordResetRequest'];
export type AuthSession = components['schemas']['AuthSession'];
export type DisplayName = components['schemas']['DisplayName'];
export type CurrentUser = components['schemas']['CurrentUser'];
export type UpdateProfileRequest = components['schemas']['UpdateProfileRequest'];
export type ChangePasswordRequest = components['schemas']['ChangePasswordRequest'];
export type DeleteAccountRequest = components['schemas']['DeleteAccountRequest'];
export type DeletionPreview = components['schemas']['DeletionPreview'];
export type OwnedGroup = components['schemas']['OwnedGroup'];
export type AccountExportUrl = components['schemas']['AccountExportUrl'];
export type DeviceSession = components['schemas']['DeviceSession'];
export type DeviceSessionPage = components['schemas']['DeviceSessionPage'];
export type FilePurpose = components['schemas']['FilePurpose'];
export type FileVariant = components['schemas']['FileVariant'];
export type UploadFileRequest = components['schemas']['UploadFileRequest'];
export type UploadedFile = components['schemas']['UploadedFile'];
export type StorageUsage = components['schemas']['StorageUsage'];
export type SignedUrl = components['schemas']['SignedUrl'];
export type ConnectionState = components['schemas']['ConnectionState'];
export type Member = components['schemas']['Member'];
export type MemberPage = components['schemas']['MemberPage'];
export type MemberProfile = components['schemas']['MemberProfile'];
export type RequestDirection = components['schemas']['RequestDirection'];
export type ConnectionStatus = components['schemas']['ConnectionStatus'];
export type Connection = components['schemas']['Connection'];
export type ConnectionPage = components['schemas']['ConnectionPage'];
export type RequestConnectionRequest = components['schemas']['RequestConnectionRequest'];
export type Block = components['schemas']['Block'];
export type BlockPage = components['schemas']['BlockPage'];
export type InvitationCounts = components['schemas']['InvitationCounts'];
export type GroupName = components['schemas']['GroupName'];
export type GroupDescription = components['schemas']['GroupDescription'];
export type GroupVisibility = components['schemas']['GroupVisibility'];
export type GroupMembership = components['schemas']['GroupMembership'];
export type Group = components['schemas']['Group'];
export type GroupPage = components['schemas']['GroupPage'];
export type CreateGroupRequest = components['schemas']['CreateGroupRequest'];
export type UpdateGroupRequest = components['schemas']['UpdateGroupRequest'];
export type GroupRole = components['schemas']['GroupRole'];
export type GroupMember = components['schemas']['GroupMember'];
export type GroupMemberPage = components['schemas']['GroupMemberPage'];
export type InviteCandidate = components['schemas']['InviteCandidate'];
export type InviteCandidatePage = components['schemas']['InviteCandidatePage'];
export type GroupInviteStatus = components['schemas']['GroupInviteStatus'];
export type GroupInvite = components['schemas']['GroupInvite'];
export type GroupInvitePage = components['schemas']['GroupInvitePage'];
export type CreateGroupInviteRequest = components['schemas']['CreateGroupInviteRequest'];
export type ConversationKind = components['schemas']['ConversationKind'];
export type ConversationGroup = components['schemas']['ConversationGroup'];
export type Conversation = components['schemas']['Conversation'];
export type ConversationPage = components['schemas']['ConversationPage'];
export type OpenDirectConversationRequest = components['schemas']['OpenDirectConversationRequest'];
export type UpdateConversationRequest = components['schemas']['UpdateConversationRequest'];
export type Message = components['schemas']['Message'];
export type MessageQuote = components['schemas']['MessageQuote'];
export type MessagePage = components['schemas']['MessagePage'];
export type MessageChanges = components['schemas']['MessageChanges'];
export type ClientFrame = components['schemas']['ClientFrame'];
export type ServerFrame = components['schemas']['ServerFrame'];
export type AuthFrame = components['schemas']['AuthFrame'];
export type SocketAuthRequest = components['schemas']['SocketAuthRequest'];
export type SendMessageFrame = components['schemas']['SendMessageFrame'];
export type SendMessageRequest = components['schemas']['SendMessageRequest'];
export type MarkReadFrame = components['schemas']['MarkReadFrame'];
export type MarkReadRequest = components['schemas']['MarkReadRequest'];
export type ReportTypingFrame = components['schemas']['ReportTypingFrame'];
export type ReportTypingRequest = components['schemas']['ReportTypingRequest'];
export type PingFrame = components['schemas']['PingFrame'];
export type PongFrame = components['schemas']['PongFrame'];
export type SocketReadyFrame = components['schemas']['SocketReadyFrame'];
export type SocketReadyEvent = components['schemas']['SocketReadyEvent'];
export type SocketErrorFrame = components['schemas']['SocketErrorFrame'];
export type SocketErrorEvent = components['schemas']['SocketErrorEvent'];
export type MessageFrame = components['schemas']['MessageFrame'];
export type MessageRejectedFrame = components['schemas']['MessageRejectedFrame'];
export type MessageRejectedEvent = components['schemas']['MessageRejectedEvent'];
export type ReadFrame = components['schemas']['ReadFrame'];
export type ReadEvent = components['schemas']['ReadEvent'];
export type TypingFrame = components['schemas']['TypingFrame'];
export type TypingEvent = components['schemas']['TypingEvent'];
export type ResourceChangedFrame = components['schemas']['ResourceChangedFrame'];
export type ResourceChangedEvent = components['schemas']['ResourceChangedEvent'];
export type ChangedResource = components['schemas']['ChangedResource'];
export type DevicePlatform = components['schemas']['DevicePlatform'];
export type RegisterDeviceTokenRequest = components['schemas']['RegisterDeviceTokenRequest'];
export type NotificationPreferences = components['schemas']['NotificationPreferences'];
export type UpdateNotificationPreferencesRequest = components['schemas']['UpdateNotificationPreferencesRequest'];
export type PushTarget = components['schemas']['PushTarget'];
export type PushData = components['schemas']['PushData'];
export type AiStatus = components['schemas']['AiStatus'];
export type AiFailureReason = components['schemas']['AiFailureReason'];
export type RiskTolerance = components['schemas']['RiskTolerance'];
export type HorizonYears = components['schemas']['HorizonYears'];
export type CreatePlanRequest = components['schemas']['CreatePlanRequest'];
export type UpdatePlanStepRequest = components['schemas']['UpdatePlanStepRequest'];
export type PlanStep = components['schemas']['PlanStep'];
export type Plan = components['schemas']['Plan'];
export type PlanList = components['schemas']['PlanList'];
export type CreateProjectionRequest = components['schemas']['CreateProjectionRequest'];
export type YearlyPercentiles = components['schemas']['YearlyPercentiles'];
export type Projection = components['schemas']['Projection'];
export type ValuationCategory = components['schemas']['ValuationCategory'];
export type ValuationConfidence = components['schemas']['ValuationConfidence'];
export type ValuationTitle = components['schemas']['ValuationTitle'];
export type ValuationDescription = components['schemas']['ValuationDescription'];
export type ValuationPhotoKeys = components['schemas']['ValuationPhotoKeys'];
export type CreateValuationRequest = components['schemas']['CreateValuationRequest'];
export type RenameValuationRequest = components['schemas']['RenameValuationRequest'];
export type RerunValuationRequest = components['schemas']['RerunValuationRequest'];
export type ValuationEstimate = components['schemas']['ValuationEstimate'];
export type Valuation = components['schemas']['Valuation'];
export type ValuationList = components['schemas']['ValuationList'];
export type ValuationCategoryTotal = components['schemas']['ValuationCategoryTotal'];
export type ValuationCurrencyTotal = components['schemas']['ValuationCurrencyTotal'];
export type ValuationTotals = components['schemas']['ValuationTotals'];
export type DocumentType = components['schemas']['DocumentType'];
export type TaxYear = components['schemas']['TaxYear'];
export type DocumentName = components['schemas']['DocumentName'];
export type DocumentNotes = components['schemas']['DocumentNotes'];
export type IssuerName = components['schemas']['IssuerName'];
export type DocumentReference = components['schemas']['DocumentReference'];
export type VaultDocument = components['schemas']['VaultDocument'];
export type DocumentPage = components['schemas']['DocumentPage'];
export type CreateDocumentRequest = components['schemas']['CreateDocumentRequest'];
export type UpdateDocumentRequest = components['schemas']['UpdateDocumentRequest'];
export type Issuer = components['schemas']['Issuer'];
export type IssuerList = components['schemas']['IssuerList'];
export type CreateIssuerRequest = components['schemas']['CreateIssuerRequest'];
export type UpdateIssuerRequest = components['schemas']['UpdateIssuerRequest'];
export type TaxYearList = components['schemas']['TaxYearList'];
export type K1Checklist = components['schemas']['K1Checklist'];
export type K1ChecklistItem = components['schemas']['K1ChecklistItem'];
export type TaxPackageUrl = components['schemas']['TaxPackageUrl'];
export type CalendarDate = components['schemas']['CalendarDate'];
export type DealCategory = components['schemas']['DealCategory'];
export type DealRelation = components['schemas']['DealRelation'];
export type DealFilter = components['schemas']['DealFilter'];
export type DealRequest = components['schemas']['DealRequest'];
export type Deal = components['schemas']['Deal'];
export type DealGroup = components['schemas']['DealGroup'];
export type DealAttachment = components['schemas']['DealAttachment'];
export type DealPage = components['schemas']['DealPage'];
export type DealInterest = components['schemas']['DealInterest'];
export type DealInterestPage = components['schemas']['DealInterestPage'];
export type ReportTargetType = components['schemas']['ReportTargetType'];
export type ReportReason = components['schemas']['ReportReason'];
export type CreateReportRequest = components['schemas']['CreateReportRequest'];
export type Report = components['schemas']['Report'];
export type HelpArticle = components['schemas']['HelpArticle'];
export type HelpTopic = components['schemas']['HelpTopic'];
export type HelpArticleList = components['schemas']['HelpArticleList'];
export type LegalLinks = components['schemas']['LegalLinks'];
export type CreateSupportTicketRequest = components['schemas']['CreateSupportTicketRequest'];
export type SupportTicket = components['schemas']['SupportTicket'];
export type ResponseProblem = components['responses']['Problem'];
export type ParameterPathId = components['parameters']['PathId'];
export type ParameterCursor = components['parameters']['Cursor'];
export type ParameterLimit = components['parameters']['Limit'];
export type ParameterQuery = components['parameters']['Query'];
export type ParameterFileKey = components['parameters']['FileKey'];
export type ParameterUrlExpires = components['parameters']['UrlExpires'];
export type ParameterUrlSignature = components['parameters']['UrlSignature'];
export type ParameterPathTaxYear = components['parameters']['PathTaxYear'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server and its database answer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description The new session. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthSession"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthSession"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description The session's current tokens. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthSession"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description The token grants no access any more. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description The same response whether or not the address has an account. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    confirmPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConfirmPasswordResetRequest"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthSession"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeleteAccountRequest"];
            };
        };
        responses: {
            /** @description The account is deleted and its sessions have ended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    updateCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateProfileRequest"];
            };
        };
        responses: {
            /** @description The edited profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getDeletionPreview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The groups that the caller owns. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionPreview"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordRequest"];
            };
        };
        responses: {
            /** @description The password is changed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getAccountExportUrl: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A URL that is valid for 10 minutes, while this session lasts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExportUrl"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    downloadAccountExport: {
        parameters: {
            query: {
                /** @description The expiry of a signed URL, in Unix seconds. */
                expires: components["parameters"]["UrlExpires"];
                signature: components["parameters"]["UrlSignature"];
            };
            header?: never;
            path: {
                sessionId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The member's records as JSON, and their files. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": unknown;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listSessions: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The sessions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceSessionPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    endSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session has ended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadFile: {
        parameters: {
            query: {
                purpose: components["schemas"]["FilePurpose"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadFileRequest"];
            };
        };
        responses: {
            /** @description The stored file. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedFile"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getStorageUsage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The usage. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StorageUsage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getFileUrl: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: components["parameters"]["FileKey"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A URL that is valid for 10 minutes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedUrl"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    downloadFile: {
        parameters: {
            query: {
                /** @description The expiry of a signed URL, in Unix seconds. */
                expires: components["parameters"]["UrlExpires"];
                signature: components["parameters"]["UrlSignature"];
            };
            header?: never;
            path: {
                key: components["parameters"]["FileKey"];
                variant: components["schemas"]["FileVariant"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The content. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": unknown;
                };
            };
            /** @description The requested range. */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": unknown;
                };
            };
            /** @description The range lies outside the content. */
            416: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    searchMembers: {
        parameters: {
            query?: {
                /** @description Search text. Case and accents are ignored. */
                query?: components["parameters"]["Query"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 200 matches, best first. A blank query finds nothing. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listSuggestedMembers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of suggestions, best first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getMemberProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile as the caller sees it. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberProfile"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listConnections: {
        parameters: {
            query?: {
                /** @description Search text. Case and accents are ignored. */
                query?: components["parameters"]["Query"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Accepted connections. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConnectionPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    requestConnection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RequestConnectionRequest"];
            };
        };
        responses: {
            /** @description The connection that already existed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Connection"];
                };
            };
            /** @description The new request. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Connection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listConnectionRequests: {
        parameters: {
            query: {
                direction: components["schemas"]["RequestDirection"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Pending connections. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConnectionPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    removeConnection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The members are not connected. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    acceptConnection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The accepted connection. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Connection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    declineConnection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The declined connection. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Connection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listBlocks: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The blocks. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    blockMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The member is blocked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    unblockMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller's block is lifted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getInvitationCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationCounts"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listGroups: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The groups. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createGroup: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateGroupRequest"];
            };
        };
        responses: {
            /** @description The group. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Group"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    searchPublicGroups: {
        parameters: {
            query?: {
                /** @description Search text. Case and accents are ignored. */
                query?: components["parameters"]["Query"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 200 matches, best first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The group. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Group"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The group is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    updateGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateGroupRequest"];
            };
        };
        responses: {
            /** @description The edited group. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Group"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    joinGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The joined group. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Group"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    leaveGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller is not a member. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listGroupMembers: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The members. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupMemberPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    removeGroupMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
                userId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The member is removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listInviteCandidates: {
        parameters: {
            query?: {
                /** @description Search text. Case and accents are ignored. */
                query?: components["parameters"]["Query"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Each member with their relation to the group. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteCandidatePage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listSentGroupInvites: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The invites. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupInvitePage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createGroupInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateGroupInviteRequest"];
            };
        };
        responses: {
            /** @description The pending invite. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupInvite"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listReceivedGroupInvites: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The invites. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupInvitePage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    revokeGroupInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The invite is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    acceptGroupInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The joined group. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Group"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    declineGroupInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The invite is declined. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listConversations: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of conversations. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    openDirectConversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OpenDirectConversationRequest"];
            };
        };
        responses: {
            /** @description The direct conversation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Conversation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getConversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The conversation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Conversation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateConversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateConversationRequest"];
            };
        };
        responses: {
            /** @description The conversation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Conversation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listMessages: {
        parameters: {
            query?: {
                /**
                 * @description A `sequenceNumber` in decimal; the page holds the messages before it. `nextCursor` is
                 *     one, and a client may also page on from the oldest message that it holds.
                 */
                cursor?: string;
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of messages. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
                messageId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The message. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
                messageId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cleared message, which participants also get as `message.updated`. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listMessageChanges: {
        parameters: {
            query: {
                afterRevision: number;
            };
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The changes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageChanges"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    registerDeviceToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegisterDeviceTokenRequest"];
            };
        };
        responses: {
            /** @description The token is registered. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getNotificationPreferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The preferences. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPreferences"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateNotificationPreferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateNotificationPreferencesRequest"];
            };
        };
        responses: {
            /** @description The preferences. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPreferences"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listPlans: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of plans */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createPlan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreatePlanRequest"];
            };
        };
        responses: {
            /** @description The new plan, or the member's existing plan with this `id` */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Plan"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getPlan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The plan */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Plan"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deletePlan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The plan is deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    regeneratePlan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The pending plan */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Plan"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    retryPlan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The plan */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Plan"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updatePlanStep: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
                order: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdatePlanStepRequest"];
            };
        };
        responses: {
            /** @description The plan */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Plan"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createProjection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateProjectionRequest"];
            };
        };
        responses: {
            /** @description The projection */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Projection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listValuations: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of valuations */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValuationList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createValuation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateValuationRequest"];
            };
        };
        responses: {
            /** @description The new valuation, or the member's existing valuation with this `id` */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Valuation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getValuationTotals: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The totals */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValuationTotals"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getValuation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The valuation */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Valuation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteValuation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The valuation is deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    renameValuation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RenameValuationRequest"];
            };
        };
        responses: {
            /** @description The valuation */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Valuation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    rerunValuation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RerunValuationRequest"];
            };
        };
        responses: {
            /** @description The pending valuation */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Valuation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    retryValuation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The valuation */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Valuation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listDocuments: {
        parameters: {
            query?: {
                /** @description Search text. Case and accents are ignored. */
                query?: components["parameters"]["Query"];
                docType?: components["schemas"]["DocumentType"];
                taxYear?: components["schemas"]["TaxYear"];
                issuerId?: components["schemas"]["Id"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of documents. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createDocument: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateDocumentRequest"];
            };
        };
        responses: {
            /** @description The document. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VaultDocument"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The document. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VaultDocument"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The document is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    updateDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateDocumentRequest"];
            };
        };
        responses: {
            /** @description The edited document. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VaultDocument"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listIssuers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The issuers; at most 500. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuerList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createIssuer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateIssuerRequest"];
            };
        };
        responses: {
            /** @description The issuer. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Issuer"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteIssuer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The issuer is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    updateIssuer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateIssuerRequest"];
            };
        };
        responses: {
            /** @description The edited issuer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Issuer"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listTaxYears: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The tax years. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaxYearList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getK1Checklist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taxYear: components["parameters"]["PathTaxYear"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The checklist. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["K1Checklist"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getTaxPackageUrl: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taxYear: components["parameters"]["PathTaxYear"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A URL that is valid for 10 minutes, and what the archive will hold. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaxPackageUrl"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    downloadTaxPackage: {
        parameters: {
            query: {
                /** @description The expiry of a signed URL, in Unix seconds. */
                expires: components["parameters"]["UrlExpires"];
                signature: components["parameters"]["UrlSignature"];
            };
            header?: never;
            path: {
                ownerId: components["schemas"]["Id"];
                taxYear: components["parameters"]["PathTaxYear"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The documents, a CSV index and the list of missing K-1s. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": unknown;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listDeals: {
        parameters: {
            query?: {
                /** @description Search text. Case and accents are ignored. */
                query?: components["parameters"]["Query"];
                category?: components["schemas"]["DealCategory"];
                filter?: components["schemas"]["DealFilter"];
                /** @description The member's local date, for `closing_soon`; the UTC date when absent. */
                today?: components["schemas"]["CalendarDate"];
                /** @description Keeps the deals of one group. */
                groupId?: components["schemas"]["Id"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of deals */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DealPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createDeal: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DealRequest"];
            };
        };
        responses: {
            /** @description The new deal, or the member's existing deal with this `id` */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deal"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getDeal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The deal */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deal"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateDeal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DealRequest"];
            };
        };
        responses: {
            /** @description The deal */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deal"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteDeal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The deal is deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    closeDeal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The deal */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deal"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    addDealInterest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The deal */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deal"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    removeDealInterest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The deal */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deal"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listDealInterests: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 30 when absent. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of interested members */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DealInterestPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getDealAttachmentUrl: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A URL that is valid for 10 minutes, while the member can see the deal. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedUrl"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    downloadDealAttachment: {
        parameters: {
            query: {
                /** @description The expiry of a signed URL, in Unix seconds. */
                expires: components["parameters"]["UrlExpires"];
                signature: components["parameters"]["UrlSignature"];
            };
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
                viewerId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The PDF, as it was uploaded. */
            200: {
                headers: {
                    /** @description Always `attachment`, so that a browser does not render it on the API's origin. */
                    "Content-Disposition": string;
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": unknown;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateReportRequest"];
            };
        };
        responses: {
            /** @description The saved report. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listHelpArticles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The articles in reading order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HelpArticleList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getLegalLinks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The addresses. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LegalLinks"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createSupportTicket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateSupportTicketRequest"];
            };
        };
        responses: {
            /** @description The saved ticket. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupportTicket"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
}
