// Generated from server/openapi.yaml by "npm run generate". Do not edit.

export const apiLimits = {
  "SearchQuery": {
    "maxLength": 100
  },
  "CurrencyCode": {
    "pattern": "^[A-Z]{3}$"
  },
  "Amount": {
    "pattern": "^[0-9]+(\\.[0-9]+)?$"
  },
  "AmountInput": {
    "pattern": "^[0-9]{1,12}(\\.[0-9]{1,4})?$"
  },
  "Email": {
    "maxLength": 254
  },
  "Password": {
    "minLength": 8,
    "x-maxBytes": 72
  },
  "DeviceName": {
    "maxLength": 100
  },
  "SignUpRequest": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "x-maxBytes": 72
    },
    "displayName": {
      "minLength": 2,
      "maxLength": 50
    },
    "deviceName": {
      "maxLength": 100
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "x-maxBytes": 72
    },
    "deviceName": {
      "maxLength": 100
    }
  },
  "RefreshTokenRequest": {
    "refreshToken": {
      "minLength": 1,
      "maxLength": 1024
    }
  },
  "PasswordResetRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "ConfirmPasswordResetRequest": {
    "email": {
      "maxLength": 254
    },
    "code": {
      "minLength": 8,
      "maxLength": 8
    },
    "password": {
      "minLength": 8,
      "x-maxBytes": 72
    },
    "deviceName": {
      "maxLength": 100
    }
  },
  "DisplayName": {
    "minLength": 2,
    "maxLength": 50
  },
  "UpdateProfileRequest": {
    "displayName": {
      "minLength": 2,
      "maxLength": 50
    },
    "handle": {
      "minLength": 3,
      "maxLength": 30,
      "pattern": "^[a-z0-9_]+$"
    },
    "photoKey": {
      "minLength": 1,
      "maxLength": 64
    },
    "aboutMe": {
      "maxLength": 1000
    },
    "interests": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 30
      }
    }
  },
  "ChangePasswordRequest": {
    "currentPassword": {
      "minLength": 8,
      "x-maxBytes": 72
    },
    "newPassword": {
      "minLength": 8,
      "x-maxBytes": 72
    }
  },
  "DeleteAccountRequest": {
    "password": {
      "minLength": 8,
      "x-maxBytes": 72
    }
  },
  "FilePurpose": {
    "enum": [
      "document",
      "profile_photo",
      "group_photo",
      "message_image",
      "valuation_photo",
      "deal_attachment"
    ]
  },
  "FileVariant": {
    "enum": [
      "content",
      "thumbnail"
    ]
  },
  "UploadFileRequest": {
    "file": {
      "x-maxBytes": 26214400
    }
  },
  "ConnectionState": {
    "enum": [
      "none",
      "self",
      "outgoing",
      "incoming",
      "connected",
      "declined",
      "blocked"
    ]
  },
  "RequestDirection": {
    "enum": [
      "incoming",
      "outgoing"
    ]
  },
  "ConnectionStatus": {
    "enum": [
      "pending",
      "accepted",
      "declined"
    ]
  },
  "GroupName": {
    "minLength": 3,
    "maxLength": 60
  },
  "GroupDescription": {
    "maxLength": 500
  },
  "GroupVisibility": {
    "enum": [
      "public",
      "private"
    ]
  },
  "GroupMembership": {
    "enum": [
      "none",
      "invited",
      "removed",
      "member",
      "owner"
    ]
  },
  "CreateGroupRequest": {
    "name": {
      "minLength": 3,
      "maxLength": 60
    },
    "description": {
      "maxLength": 500
    },
    "visibility": {
      "enum": [
        "public",
        "private"
      ]
    },
    "photoKey": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "UpdateGroupRequest": {
    "name": {
      "minLength": 3,
      "maxLength": 60
    },
    "description": {
      "maxLength": 500
    },
    "visibility": {
      "enum": [
        "public",
        "private"
      ]
    },
    "photoKey": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "GroupRole": {
    "enum": [
      "owner",
      "member"
    ]
  },
  "GroupInviteStatus": {
    "enum": [
      "pending",
      "accepted",
      "declined",
      "revoked"
    ]
  },
  "ConversationKind": {
    "enum": [
      "direct",
      "group"
    ]
  },
  "SocketAuthRequest": {
    "accessToken": {
      "maxLength": 1024
    }
  },
  "SendMessageRequest": {
    "clientId": {
      "minLength": 1,
      "maxLength": 64
    },
    "text": {
      "maxLength": 4000
    },
    "imageKey": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "MarkReadRequest": {
    "sequenceNumber": {
      "minimum": 0
    }
  },
  "ChangedResource": {
    "enum": [
      "plan",
      "valuation",
      "invitation",
      "connection",
      "group",
      "conversation",
      "deal"
    ]
  },
  "DevicePlatform": {
    "enum": [
      "ios",
      "android"
    ]
  },
  "RegisterDeviceTokenRequest": {
    "token": {
      "minLength": 1,
      "maxLength": 512,
      "pattern": "^[A-Za-z0-9_:.-]+$"
    },
    "platform": {
      "enum": [
        "ios",
        "android"
      ]
    }
  },
  "PushTarget": {
    "enum": [
      "conversation",
      "invitations",
      "user",
      "plan",
      "valuation"
    ]
  },
  "AiStatus": {
    "enum": [
      "pending",
      "ready",
      "failed"
    ]
  },
  "AiFailureReason": {
    "enum": [
      "model_unavailable",
      "timed_out",
      "invalid_response",
      "refused",
      "unidentified_asset"
    ]
  },
  "RiskTolerance": {
    "enum": [
      "low",
      "medium",
      "high"
    ]
  },
  "HorizonYears": {
    "minimum": 1,
    "maximum": 50
  },
  "CreatePlanRequest": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "scenario": {
      "minLength": 20,
      "maxLength": 4000
    },
    "goals": {
      "minItems": 1,
      "maxItems": 5,
      "items": {
        "minLength": 1,
        "maxLength": 120
      }
    },
    "horizonYears": {
      "minimum": 1,
      "maximum": 50
    },
    "risk": {
      "enum": [
        "low",
        "medium",
        "high"
      ]
    },
    "currency": {
      "pattern": "^[A-Z]{3}$"
    },
    "initialBalance": {
      "pattern": "^[0-9]{1,12}(\\.[0-9]{1,4})?$"
    },
    "monthlyContribution": {
      "pattern": "^[0-9]{1,12}(\\.[0-9]{1,4})?$"
    },
    "targetAmount": {
      "pattern": "^[0-9]{1,12}(\\.[0-9]{1,4})?$"
    }
  },
  "CreateProjectionRequest": {
    "currency": {
      "pattern": "^[A-Z]{3}$"
    },
    "initialBalance": {
      "pattern": "^[0-9]{1,12}(\\.[0-9]{1,4})?$"
    },
    "monthlyContribution": {
      "pattern": "^[0-9]{1,12}(\\.[0-9]{1,4})?$"
    },
    "targetAmount": {
      "pattern": "^[0-9]{1,12}(\\.[0-9]{1,4})?$"
    },
    "horizonYears": {
      "minimum": 1,
      "maximum": 50
    },
    "risk": {
      "enum": [
        "low",
        "medium",
        "high"
      ]
    }
  },
  "ValuationCategory": {
    "enum": [
      "real_estate",
      "vehicle",
      "watch",
      "jewelry",
      "art",
      "collectible",
      "electronics",
      "business",
      "other"
    ]
  },
  "ValuationConfidence": {
    "enum": [
      "low",
      "medium",
      "high"
    ]
  },
  "ValuationTitle": {
    "minLength": 1,
    "maxLength": 80
  },
  "ValuationDescription": {
    "maxLength": 4000
  },
  "ValuationPhotoKeys": {
    "maxItems": 5,
    "items": {
      "maxLength": 64
    }
  },
  "CreateValuationRequest": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "category": {
      "enum": [
        "real_estate",
        "vehicle",
        "watch",
        "jewelry",
        "art",
        "collectible",
        "electronics",
        "business",
        "other"
      ]
    },
    "currency": {
      "pattern": "^[A-Z]{3}$"
    },
    "description": {
      "maxLength": 4000
    },
    "photoKeys": {
      "maxItems": 5,
      "items": {
        "maxLength": 64
      }
    }
  },
  "RenameValuationRequest": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "RerunValuationRequest": {
    "description": {
      "maxLength": 4000
    },
    "photoKeys": {
      "maxItems": 5,
      "items": {
        "maxLength": 64
      }
    }
  },
  "DocumentType": {
    "enum": [
      "k1",
      "tax_return",
      "statement",
      "deed",
      "other"
    ]
  },
  "TaxYear": {
    "minimum": 1900,
    "maximum": 2100
  },
  "DocumentName": {
    "minLength": 1,
    "maxLength": 120
  },
  "DocumentNotes": {
    "maxLength": 2000
  },
  "IssuerName": {
    "minLength": 1,
    "maxLength": 120
  },
  "CreateDocumentRequest": {
    "fileKey": {
      "minLength": 1,
      "maxLength": 64
    },
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "docType": {
      "enum": [
        "k1",
        "tax_return",
        "statement",
        "deed",
        "other"
      ]
    },
    "taxYear": {
      "minimum": 1900,
      "maximum": 2100
    },
    "notes": {
      "maxLength": 2000
    }
  },
  "UpdateDocumentRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "docType": {
      "enum": [
        "k1",
        "tax_return",
        "statement",
        "deed",
        "other"
      ]
    },
    "taxYear": {
      "minimum": 1900,
      "maximum": 2100
    },
    "notes": {
      "maxLength": 2000
    }
  },
  "CreateIssuerRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "firstTaxYear": {
      "minimum": 1900,
      "maximum": 2100
    },
    "lastTaxYear": {
      "minimum": 1900,
      "maximum": 2100
    }
  },
  "UpdateIssuerRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "firstTaxYear": {
      "minimum": 1900,
      "maximum": 2100
    },
    "lastTaxYear": {
      "minimum": 1900,
      "maximum": 2100
    }
  },
  "CalendarDate": {
    "pattern": "^[0-9]{4}-[0-9]{2}-[0-9]{2}$"
  },
  "DealCategory": {
    "enum": [
      "real_estate",
      "private_credit",
      "private_equity",
      "startup",
      "fund",
      "energy",
      "collectibles",
      "other"
    ]
  },
  "DealRelation": {
    "enum": [
      "sponsor",
      "investor",
      "no_stake"
    ]
  },
  "DealFilter": {
    "enum": [
      "closing_soon",
      "interested",
      "posted"
    ]
  },
  "DealRequest": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "sponsor": {
      "minLength": 1,
      "maxLength": 80
    },
    "category": {
      "enum": [
        "real_estate",
        "private_credit",
        "private_equity",
        "startup",
        "fund",
        "energy",
        "collectibles",
        "other"
      ]
    },
    "summary": {
      "minLength": 1,
      "maxLength": 2000
    },
    "relation": {
      "enum": [
        "sponsor",
        "investor",
        "no_stake"
      ]
    },
    "minimumAmount": {
      "pattern": "^[0-9]{1,12}(\\.[0-9]{1,4})?$"
    },
    "currency": {
      "pattern": "^[A-Z]{3}$"
    },
    "targetReturnPercent": {
      "minimum": 0.01,
      "maximum": 100
    },
    "closingDate": {
      "pattern": "^[0-9]{4}-[0-9]{2}-[0-9]{2}$"
    },
    "link": {
      "minLength": 1,
      "maxLength": 2000
    },
    "attachmentKey": {
      "minLength": 1,
      "maxLength": 64
    },
    "attachmentName": {
      "minLength": 1,
      "maxLength": 255
    }
  },
  "ReportTargetType": {
    "enum": [
      "member",
      "message",
      "group",
      "deal",
      "plan",
      "valuation"
    ]
  },
  "ReportReason": {
    "enum": [
      "scam",
      "spam",
      "harassment",
      "impersonation",
      "offensive",
      "misleading",
      "other"
    ]
  },
  "CreateReportRequest": {
    "targetType": {
      "enum": [
        "member",
        "message",
        "group",
        "deal",
        "plan",
        "valuation"
      ]
    },
    "reason": {
      "enum": [
        "scam",
        "spam",
        "harassment",
        "impersonation",
        "offensive",
        "misleading",
        "other"
      ]
    },
    "details": {
      "maxLength": 1000
    }
  },
  "HelpTopic": {
    "enum": [
      "community",
      "planning",
      "vault",
      "privacy",
      "account"
    ]
  },
  "CreateSupportTicketRequest": {
    "subject": {
      "minLength": 1,
      "maxLength": 120
    },
    "body": {
      "minLength": 1,
      "maxLength": 4000
    }
  }
} as const;
