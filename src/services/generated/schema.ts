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
        SignedUrl: {
            url: string;
            /** Format: date-time */
            expiresAt: string;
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
export type FilePurpose = components['schemas']['FilePurpose'];
export type FileVariant = components['schemas']['FileVariant'];
export type UploadFileRequest = components['schemas']['UploadFileRequest'];
export type UploadedFile = components['schemas']['UploadedFile'];
export type SignedUrl = components['schemas']['SignedUrl'];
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
}
