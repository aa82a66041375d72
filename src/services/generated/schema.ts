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
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit the caller's profile
         * @description Errors: `handle_taken` (409).
         */
        patch: operations["updateCurrentUser"];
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
             *     `rate_limited` (429), `internal_error` (500) or `unavailable` (503).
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
export type ResponseProblem = components['responses']['Problem'];
export type ParameterPathId = components['parameters']['PathId'];
export type ParameterCursor = components['parameters']['Cursor'];
export type ParameterLimit = components['parameters']['Limit'];
export type ParameterQuery = components['parameters']['Query'];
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
}
