openapi: 3.0.3
info:
  title: Lanewise API
  version: 1.0.0
paths:
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: Exchange a refresh token for new tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/register:
    post:
      operationId: registerInstall
      description: Exchange an install id for tokens. Repeating the call identifies
        the same install.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /crash-reports:
    post:
      operationId: submitCrashReport
      description: Store an anonymous crash report. Unknown fields are discarded.
      tags:
      - crash-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrashReportRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /entitlement/verify:
    post:
      operationId: verifyEntitlement
      description: Verify a receipt with its store and return the install's entitlement.
      tags:
      - entitlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Report whether PostgreSQL and Redis respond.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notifications/apple:
    post:
      operationId: receiveAppleNotification
      description: Receive an App Store Server Notification (version 2), authenticated
        by its signature.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notifications/google:
    post:
      operationId: receiveGoogleNotification
      description: Receive a Google Play notification, authenticated by Pub/Sub's
        ID token.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AppleNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
      required:
      - signedPayload
    CrashReportRequest:
      type: object
      properties:
        errorType:
          type: string
          minLength: 1
          maxLength: 100
        frames:
          type: array
          items:
            $ref: '#/components/schemas/StackFrameRequest'
          maxItems: 100
        appVersion:
          type: string
          minLength: 1
          maxLength: 50
        osName:
          type: string
          minLength: 1
          maxLength: 50
        osVersion:
          type: string
          minLength: 1
          maxLength: 50
      required:
      - appVersion
      - errorType
      - frames
      - osName
      - osVersion
    Entitlement:
      type: object
      properties:
        status:
          allOf:
          - $ref: '#/components/schemas/EntitlementStatus'
          description: '`none` while the first payment is pending.'
        plan:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Plan'
          - $ref: '#/components/schemas/NullEnum'
        trialEndsAt:
          type: string
          format: date-time
          nullable: true
        periodEndsAt:
          type: string
          format: date-time
          nullable: true
        hasUsedTrial:
          type: boolean
      required:
      - hasUsedTrial
      - periodEndsAt
      - plan
      - status
      - trialEndsAt
    EntitlementStatus:
      enum:
      - none
      - trial
      - active
      - expired
      type: string
    Error:
      type: object
      properties:
        error:
          $ref: '#/components/schemas/ErrorDetail'
      required:
      - error
    ErrorCode:
      enum:
      - invalid_request
      - invalid_receipt
      - not_authenticated
      - payment_required
      - not_found
      - method_not_allowed
      - payload_too_large
      - invalid_model_output
      - model_refused
      - rate_limited
      - quota_exceeded
      - internal_error
      - provider_unavailable
      - store_unavailable
      - service_unavailable
      - provider_timeout
      type: string
    ErrorDetail:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Validation messages by dotted field path.
      required:
      - code
      - message
    GoogleNotificationRequest:
      type: object
      properties:
        message:
          $ref: '#/components/schemas/PubSubMessageRequest'
      required:
      - message
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    NullEnum:
      enum:
      - null
    Plan:
      enum:
      - monthly
      - yearly
      type: string
    PubSubMessageRequest:
      type: object
      properties:
        data:
          type: string
          minLength: 1
          description: A base64-encoded developer notification.
      required:
      - data
    ReceiptRequest:
      type: object
      properties:
        store:
          $ref: '#/components/schemas/Store'
        receipt:
          type: string
          minLength: 1
          description: Apple's signed transaction (JWS) or Google Play's purchase
            token.
          maxLength: 20000
      required:
      - receipt
      - store
    RegistrationRequest:
      type: object
      properties:
        installId:
          type: string
          minLength: 1
          description: A random UUID.
          pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
      required:
      - installId
    StackFrameRequest:
      type: object
      properties:
        functionName:
          type: string
          nullable: true
          maxLength: 200
        fileName:
          type: string
          nullable: true
          maxLength: 500
        line:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        column:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
      required:
      - column
      - fileName
      - functionName
      - line
    Store:
      enum:
      - apple
      - google
      type: string
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    TokenRefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
