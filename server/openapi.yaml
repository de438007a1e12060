openapi: 3.0.3
info:
  title: Tallybin API
  version: 1.0.0
paths:
  /auth/login:
    post:
      operationId: signIn
      description: Check the credentials against the tenant's ERP and start a session
        of 12 hours.
      tags:
      - login
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/logout:
    post:
      operationId: signOut
      description: End the session of the bearer token, here and in the ERP.
      tags:
      - logout
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    LoginRequest:
      type: object
      properties:
        tenantHost:
          type: string
          minLength: 1
          maxLength: 2000
        username:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 1000
        oneTimeCode:
          type: string
          maxLength: 32
      required:
      - password
      - tenantHost
      - username
    Session:
      type: object
      properties:
        token:
          type: string
          readOnly: true
        signedInAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        userId:
          type: string
        displayName:
          type: string
        roles:
          type: array
          items:
            enum:
            - operator
            - lead
            type: string
            description: |-
              * `operator` - operator
              * `lead` - lead
            x-spec-enum-id: c42cdaa8e1534ec6
          readOnly: true
        language:
          type: string
        warehouses:
          type: array
          items:
            $ref: '#/components/schemas/SessionWarehouse'
          readOnly: true
      required:
      - displayName
      - expiresAt
      - language
      - roles
      - signedInAt
      - token
      - userId
      - warehouses
    SessionWarehouse:
      type: object
      properties:
        id:
          type: string
        code:
          type: string
        name:
          type: string
      required:
      - code
      - id
      - name
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
