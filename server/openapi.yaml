openapi: 3.0.3
info:
  title: Lanewise API
  version: 1.0.0
paths:
  /ai/run:
    post:
      operationId: runAssistant
      description: Propose tasks, plan a project or analyze the workload. Nothing
        is stored.
      parameters:
      - in: header
        name: X-Request-Id
        schema:
          type: string
          format: uuid
        description: Enables progress events on the /ai/progress WebSocket, as their
          requestId.
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssistantRunRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantRunResult'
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
  /ai/voice:
    post:
      operationId: answerVoiceRecording
      description: Transcribe a recording and propose tasks or changes. The audio
        is never stored.
      parameters:
      - in: header
        name: X-Request-Id
        schema:
          type: string
          format: uuid
        description: Enables progress events on the /ai/progress WebSocket, as their
          requestId.
      tags:
      - ai
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/VoiceRecordingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceResult'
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
    AssistantMode:
      enum:
      - create
      - plan
      - analyze
      type: string
    AssistantRunRequest:
      type: object
      properties:
        tz:
          type: string
          example: Europe/Berlin
          description: The device's IANA time zone.
        now:
          type: string
          format: date-time
          description: The device's current time, with a UTC offset.
        mode:
          $ref: '#/components/schemas/AssistantMode'
        prompt:
          type: string
          description: The user's request. In analyze mode it is a question and may
            be empty.
          maxLength: 4000
        openTasks:
          type: array
          items:
            $ref: '#/components/schemas/OpenTaskRequest'
          description: Required in analyze mode and rejected in the others. The report
            refers to these tasks by array index.
          maxItems: 2000
      required:
      - mode
      - now
      - prompt
      - tz
    AssistantRunResult:
      oneOf:
      - $ref: '#/components/schemas/TaskProposal'
      - $ref: '#/components/schemas/WorkloadReport'
      discriminator:
        propertyName: mode
        mapping:
          create: '#/components/schemas/TaskProposal'
          plan: '#/components/schemas/TaskProposal'
          analyze: '#/components/schemas/WorkloadReport'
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
    LoadByPriority:
      type: object
      properties:
        high:
          type: number
          format: double
        medium:
          type: number
          format: double
        low:
          type: number
          format: double
      required:
      - high
      - low
      - medium
    NullEnum:
      enum:
      - null
    OpenStatus:
      enum:
      - todo
      - in_progress
      - blocked
      title: OpenStatus
      type: string
    OpenTaskRequest:
      additionalProperties: false
      description: The summary of one open task. Any other property is rejected.
      properties:
        title:
          maxLength: 200
          minLength: 1
          title: Title
          type: string
        status:
          $ref: '#/components/schemas/OpenStatus'
        priority:
          $ref: '#/components/schemas/Priority'
        dueAt:
          format: date-time
          nullable: true
          title: Dueat
          type: string
        subtaskCount:
          maximum: 1000000
          minimum: 0
          title: Subtaskcount
          type: integer
        doneSubtaskCount:
          maximum: 1000000
          minimum: 0
          title: Donesubtaskcount
          type: integer
      required:
      - title
      - status
      - priority
      - dueAt
      - subtaskCount
      - doneSubtaskCount
      title: OpenTask
      type: object
    Plan:
      enum:
      - monthly
      - yearly
      type: string
    Priority:
      enum:
      - high
      - medium
      - low
      title: Priority
      type: string
    ProposalMode:
      enum:
      - create
      - plan
      type: string
    ProposedChange:
      type: object
      description: A change to an existing task. A null field keeps the task's current
        value.
      properties:
        taskQuery:
          type: string
          description: The words that name the task, such as "dentist"; matched on
            the device.
        status:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/TaskStatus'
          - $ref: '#/components/schemas/NullEnum'
        priority:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/TaskPriority'
          - $ref: '#/components/schemas/NullEnum'
        dueDate:
          type: string
          format: date
          nullable: true
          description: A local date; null keeps the task's date.
        dueTime:
          type: string
          pattern: ^[0-9]{2}:[0-9]{2}$
          nullable: true
          description: A local time as HH:MM; null keeps the task's time of day.
        removesDueDate:
          type: boolean
          description: When true, dueDate and dueTime are null.
      required:
      - dueDate
      - dueTime
      - priority
      - removesDueDate
      - status
      - taskQuery
    ProposedPhase:
      type: object
      properties:
        name:
          type: string
          description: Unique within the proposal.
        startDate:
          type: string
          format: date
          description: A local date.
        endDate:
          type: string
          format: date
          description: The local date of the phase's last due task.
      required:
      - endDate
      - name
      - startDate
    ProposedTask:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        priority:
          $ref: '#/components/schemas/TaskPriority'
        dueAt:
          type: string
          format: date-time
          nullable: true
        tagNames:
          type: array
          items:
            type: string
            maxLength: 30
        subtaskTitles:
          type: array
          items:
            type: string
            maxLength: 200
        phase:
          type: string
          nullable: true
          description: The name of one of `phases`; null outside plan mode.
        dependsOn:
          type: array
          items:
            type: integer
          description: Indexes into `tasks`. May contain cycles, which the app breaks.
      required:
      - dependsOn
      - description
      - dueAt
      - phase
      - priority
      - subtaskTitles
      - tagNames
      - title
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
    RecommendationAction:
      enum:
      - work
      - unblock
      type: string
    RecommendationReason:
      enum:
      - overdue
      - dueToday
      - dueOnBusiestDay
      - dueSoon
      - inProgress
      - highPriority
      - dueLater
      - undated
      type: string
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
    ReportMode:
      enum:
      - analyze
      type: string
    RiskLevel:
      enum:
      - low
      - medium
      - high
      type: string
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
    TaskPriority:
      enum:
      - high
      - medium
      - low
      type: string
    TaskProposal:
      type: object
      description: The result of create and plan mode.
      properties:
        mode:
          $ref: '#/components/schemas/ProposalMode'
        title:
          type: string
          maxLength: 200
        phases:
          type: array
          items:
            $ref: '#/components/schemas/ProposedPhase'
          description: In order; empty in create mode.
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/ProposedTask'
          description: Empty when the prompt describes nothing to do.
      required:
      - mode
      - phases
      - tasks
      - title
    TaskStatus:
      enum:
      - todo
      - in_progress
      - blocked
      - done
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
    VoiceIntent:
      enum:
      - create
      - change
      - analyze
      - none
      - silence
      type: string
    VoiceRecordingRequest:
      type: object
      properties:
        tz:
          type: string
          example: Europe/Berlin
          description: The device's IANA time zone.
        now:
          type: string
          format: date-time
          description: The device's current time, with a UTC offset.
        audio:
          type: string
          format: binary
          description: M4A, WAV, WebM or Ogg; at most 60 seconds and 2097152 bytes.
      required:
      - audio
      - now
      - tz
    VoiceResult:
      type: object
      properties:
        transcript:
          type: string
          description: Empty for silence.
        reply:
          type: string
        intent:
          allOf:
          - $ref: '#/components/schemas/VoiceIntent'
          description: 'create: `tasks` is not empty, and `changes` may have entries
            too. change: only `changes` has entries. analyze: follow with /ai/run
            in analyze mode, with the transcript as the prompt. none: only the reply
            applies. silence: no speech was heard.'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/ProposedTask'
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ProposedChange'
      required:
      - changes
      - intent
      - reply
      - tasks
      - transcript
    WorkloadDay:
      type: object
      properties:
        date:
          type: string
          format: date
          description: A local date.
        load:
          type: number
          format: double
          description: In the unit of fullDayLoad.
        loadByPriority:
          $ref: '#/components/schemas/LoadByPriority'
        taskIndexes:
          type: array
          items:
            type: integer
      required:
      - date
      - load
      - loadByPriority
      - taskIndexes
    WorkloadInsight:
      type: object
      properties:
        text:
          type: string
        taskIndexes:
          type: array
          items:
            type: integer
          description: The tasks that text names.
      required:
      - taskIndexes
      - text
    WorkloadMove:
      type: object
      properties:
        taskIndex:
          type: integer
        fromDueAt:
          type: string
          format: date-time
        toDueAt:
          type: string
          format: date-time
          description: A later day, at the same local time.
      required:
      - fromDueAt
      - taskIndex
      - toDueAt
    WorkloadReason:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/WorkloadReasonKind'
        points:
          type: number
          format: double
          description: This reason's contribution to the risk level.
        taskIndexes:
          type: array
          items:
            type: integer
          description: Never empty.
        highPriorityCount:
          type: integer
          description: How many of the tasks are High.
        load:
          type: number
          format: double
          description: The tasks' total load, in the unit of fullDayLoad.
        dates:
          type: array
          items:
            type: string
            format: date
          description: 'Local dates, ascending. overloadedDays: each day above fullDayLoad.
            heavyWeek: the next 7 days. deadlineCluster: one day or two consecutive
            days. noBreak: each day of the run. overdue: the oldest due date. highPriorityDueSoon:
            the due dates. workInProgress and blocked: empty.'
        oldestOverdueDayCount:
          type: integer
          nullable: true
          description: 'For overdue: calendar days since the oldest due date (0 is
            today). Else null.'
      required:
      - dates
      - highPriorityCount
      - kind
      - load
      - oldestOverdueDayCount
      - points
      - taskIndexes
    WorkloadReasonKind:
      enum:
      - overloadedDays
      - heavyWeek
      - deadlineCluster
      - noBreak
      - overdue
      - highPriorityDueSoon
      - workInProgress
      - blocked
      type: string
    WorkloadRecommendation:
      type: object
      properties:
        taskIndex:
          type: integer
        action:
          allOf:
          - $ref: '#/components/schemas/RecommendationAction'
          description: unblock for a blocked task, work for any other.
        reason:
          allOf:
          - $ref: '#/components/schemas/RecommendationReason'
          description: dueSoon means within 7 days.
        dueDayOffset:
          type: integer
          nullable: true
          description: 'Calendar days until the due date: 0 is today, -1 is yesterday.'
        remainingSubtaskCount:
          type: integer
      required:
      - action
      - dueDayOffset
      - reason
      - remainingSubtaskCount
      - taskIndex
    WorkloadReport:
      type: object
      description: The result of analyze mode. Every task index refers to the request's
        `openTasks`.
      properties:
        mode:
          $ref: '#/components/schemas/ReportMode'
        level:
          $ref: '#/components/schemas/RiskLevel'
        gaugePosition:
          type: number
          format: double
          description: From 0 to 1; low, medium and high each occupy one third.
        summary:
          type: string
          description: Written by the model.
        insights:
          type: array
          items:
            $ref: '#/components/schemas/WorkloadInsight'
          description: Written by the model.
        fullDayLoad:
          type: number
          format: double
          description: A day with a greater load is overloaded.
        days:
          type: array
          items:
            $ref: '#/components/schemas/WorkloadDay'
          description: 14, from today.
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/WorkloadReason'
          description: Most points first; empty on a calm board.
        doNext:
          type: array
          items:
            $ref: '#/components/schemas/WorkloadRecommendation'
          description: At most 20, most urgent first.
        moves:
          type: array
          items:
            $ref: '#/components/schemas/WorkloadMove'
          description: At most 5.
        levelAfterMoves:
          allOf:
          - $ref: '#/components/schemas/RiskLevel'
          description: The level once every move is applied.
      required:
      - days
      - doNext
      - fullDayLoad
      - gaugePosition
      - insights
      - level
      - levelAfterMoves
      - mode
      - moves
      - reasons
      - summary
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
