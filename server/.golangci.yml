version: '2'

run:
  build-tags: [faults, snapshot]

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - gosec
    - misspell
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        release:
          files:
            - '**/server/internal/**'
            - '**/server/cmd/**'
            - '!$test'
          deny:
            - { pkg: covestly/test, desc: the release contains no stand-in }
            - { pkg: covestly/benchmark, desc: the release contains no generated data }
        below-httpapi:
          files:
            - '**/server/internal/**'
            - '!**/internal/app/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/openapi/**'
            - '!$test'
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: only httpapi knows Gin }
            - { pkg: covestly/internal/openapi, desc: only httpapi knows the generated types }
            - { pkg: covestly/internal/httpapi, desc: imports point down }
            - { pkg: covestly/internal/app$, desc: imports point down }
        httpapi:
          files:
            - '**/internal/httpapi/**'
          deny:
            - { pkg: gorm.io, desc: queries belong to a feature }
        infrastructure:
          list-mode: lax
          files:
            - '**/internal/{apperror,blob,config,database,llm,mail,money,projection,push,queue,ratelimit,realtime,search,signedurl,validation}/**'
            - '!$test'
          allow:
            - covestly/internal/apperror$
            - covestly/internal/blob$
            - covestly/internal/config$
            - covestly/internal/database$
            - covestly/internal/llm$
            - covestly/internal/mail$
            - covestly/internal/money$
            - covestly/internal/projection$
            - covestly/internal/push$
            - covestly/internal/queue$
            - covestly/internal/ratelimit$
            - covestly/internal/realtime$
            - covestly/internal/search$
            - covestly/internal/signedurl$
            - covestly/internal/validation$
          deny:
            - { pkg: covestly/internal, desc: infrastructure imports no feature }
        # Features import only downward:
        # account and moderation, deal, group, chat, connection, auth, user, file and notification.
        below-account:
          files:
            - '**/internal/{deal,group,chat,connection,auth,user,file,notification,aijob,document,plan,support,valuation}/**'
            - '!$test'
          deny:
            - { pkg: covestly/internal/account$, desc: imports point down }
            - { pkg: covestly/internal/moderation$, desc: imports point down }
        below-deal:
          files:
            - '**/internal/{group,chat,connection,auth,user,file,notification}/**'
            - '!$test'
          deny:
            - { pkg: covestly/internal/deal$, desc: imports point down }
        below-group:
          files:
            - '**/internal/{chat,connection,auth,user,file,notification}/**'
            - '!$test'
          deny:
            - { pkg: covestly/internal/group$, desc: imports point down }
        below-chat:
          files:
            - '**/internal/{connection,auth,user,file,notification}/**'
            - '!$test'
          deny:
            - { pkg: covestly/internal/chat$, desc: imports point down }
        below-connection:
          files:
            - '**/internal/{auth,user,file,notification}/**'
            - '!$test'
          deny:
            - { pkg: covestly/internal/connection$, desc: imports point down }
        below-auth:
          files:
            - '**/internal/{user,file,notification}/**'
            - '!$test'
          deny:
            - { pkg: covestly/internal/auth$, desc: imports point down }
        below-user:
          files:
            - '**/internal/{file,notification}/**'
            - '!$test'
          deny:
            - { pkg: covestly/internal/user$, desc: imports point down }
        private-features:
          files:
            - '**/internal/{aijob,document,plan,valuation}/**'
            - '!$test'
          deny:
            - { pkg: covestly/internal/deal$, desc: private records are not shared }
            - { pkg: covestly/internal/group$, desc: private records are not shared }
            - { pkg: covestly/internal/chat$, desc: private records are not shared }
            - { pkg: covestly/internal/connection$, desc: private records are not shared }
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.Save$
          msg: Save inserts when no row matches, which revives deleted records; use Create or Updates
        - pattern: ^gorm\.DB\.(AutoMigrate|Migrator)$
          msg: the schema comes from migrations/
        - pattern: ^(gorm\.DB\.(Raw|Exec|Table|Joins|InnerJoins|DB)|database\.BindQuery)$
          msg: this call bypasses the row-level rules of owner-only tables
    gosec:
      excludes:
        # Paths and programs come from the operator's configuration, never from a request.
        - G204
        - G304
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling
    rules:
      # These packages query shared tables. Package database still refuses such a call at run time
      # when it names an owner-only table.
      - linters: [forbidigo]
        text: row-level rules
        path: ^(benchmark|dev|test|internal/(account|auth|chat|connection|database|deal|file|group|moderation|notification|search|support|user))/
      - linters: [gosec]
        path: ^(benchmark|dev|test)/|_test\.go$

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - covestly
