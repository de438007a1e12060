openapi: 3.0.3
info:
  title: Tallybin API
  version: 1.0.0
  description: Every path also responds 405 to another method, and 406 or 415 to a
    media type other than JSON.
paths:
  /auth/login:
    post:
      operationId: signIn
      description: Check the credentials against the tenant's ERP and start a session
        of 12 hours.
      tags:
      - auth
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
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /bins/{binId}/empty-confirmations:
    post:
      operationId: confirmEmptyBin
      description: Confirm that a bin without stock is empty. Nothing is booked in
        the ERP.
      parameters:
      - in: path
        name: binId
        schema:
          type: string
        required: true
      tags:
      - bins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmptyBinConfirmationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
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
        '404':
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
  /bins/{binId}/stock:
    get:
      operationId: getBinStock
      description: Read a bin's stock from the ERP.
      parameters:
      - in: path
        name: binId
        schema:
          type: string
        required: true
      tags:
      - bins
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BinStock'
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
        '404':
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
  /bookings:
    post:
      operationId: createBookings
      description: Book up to 200 lines, each at most once. After a 503, resend the
        same lines.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: The only line's localId, or the batchId. The server deduplicates
          on each localId.
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingBatchRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingResults'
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /bookings/{localId}:
    get:
      operationId: getBooking
      description: Return the stored result of one line. This never books.
      parameters:
      - in: path
        name: localId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingResult'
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
        '404':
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
  /devices:
    put:
      operationId: registerDevice
      description: Count this session's user as signed in at a warehouse, until the
        session ends.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: unregisterDevice
      description: Remove this session's registration.
      tags:
      - devices
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Check PostgreSQL, then Redis. The message of a 503 names the one
        that is unavailable.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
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
  /items:
    get:
      operationId: searchItems
      description: Find up to 50 items by barcode, item number or words, those in
        the bin binId first.
      parameters:
      - in: query
        name: binId
        schema:
          type: string
          default: ''
          maxLength: 64
      - in: query
        name: q
        schema:
          type: string
          maxLength: 500
        required: true
      tags:
      - items
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ItemSearchResult'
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
        '404':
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
  /messages:
    get:
      operationId: listMessages
      description: List a warehouse's messages of the last 12 hours, newest first.
      parameters:
      - in: query
        name: warehouseId
        schema:
          type: string
          minLength: 1
          maxLength: 64
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Message'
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: postMessage
      description: Send a message to everyone at a warehouse. Requires the lead role.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /presence:
    put:
      operationId: savePresence
      description: Show this session's user as counting a bin, for the next 150 seconds.
      tags:
      - presence
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PresenceRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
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
        '404':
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
    delete:
      operationId: deletePresence
      description: Stop showing this session's user as counting.
      tags:
      - presence
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /recounts:
    post:
      operationId: requestRecount
      description: Flag a line for a recount and send the shift a message. A repeat
        does nothing.
      tags:
      - recounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecountRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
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
        '404':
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
  /warehouses:
    get:
      operationId: listWarehouses
      description: 'List the warehouses that the user may book into: the last known
        ones in an ERP outage.'
      tags:
      - warehouses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Warehouse'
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /warehouses/{warehouseId}/bin-statuses:
    get:
      operationId: getBinStatuses
      description: Return which bins are counted, being counted or flagged for a recount.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: The previous response's asOf.
      - in: path
        name: warehouseId
        schema:
          type: string
        required: true
      tags:
      - warehouses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BinStatuses'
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
        '404':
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
  /warehouses/{warehouseId}/bins:
    get:
      operationId: listBins
      description: List the bins of a warehouse.
      parameters:
      - in: path
        name: warehouseId
        schema:
          type: string
        required: true
      tags:
      - warehouses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Bin'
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
        '404':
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
  /warehouses/{warehouseId}/catalog:
    get:
      operationId: getCatalogPage
      description: |-
        Download a warehouse's bins, items and stock in pages, and afterwards their changes.

        After the error `invalid_cursor`, start again without a cursor.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: path
        name: warehouseId
        schema:
          type: string
        required: true
      tags:
      - warehouses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogPage'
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
        '404':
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
  /warehouses/{warehouseId}/count:
    get:
      operationId: getCountProgress
      description: Return the totals of the current count, for the warehouse and for
        each aisle.
      parameters:
      - in: path
        name: warehouseId
        schema:
          type: string
        required: true
      tags:
      - warehouses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CountProgress'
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
        '404':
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
    post:
      operationId: startCount
      description: Start a new count, in which every bin is uncounted. No booking
        changes.
      parameters:
      - in: path
        name: warehouseId
        schema:
          type: string
        required: true
      tags:
      - warehouses
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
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
        '404':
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
  /warehouses/{warehouseId}/count/differences:
    get:
      operationId: getDifferencePage
      description: List the current count's lines that have a difference, largest
        first.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000000
          minimum: 0
          default: 0
      - in: path
        name: warehouseId
        schema:
          type: string
        required: true
      tags:
      - warehouses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DifferencePage'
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
        '404':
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
  /warehouses/{warehouseId}/count/report:
    post:
      operationId: requestReport
      description: Mail the current count as a CSV file to the lead's address in the
        ERP.
      parameters:
      - in: path
        name: warehouseId
        schema:
          type: string
        required: true
      tags:
      - warehouses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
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
        '404':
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
components:
  schemas:
    AisleProgress:
      type: object
      properties:
        aisle:
          type: string
        binCount:
          type: integer
        countedBinCount:
          type: integer
        differingBinCount:
          type: integer
          description: Counted bins with a difference.
      required:
      - aisle
      - binCount
      - countedBinCount
      - differingBinCount
    Barcode:
      type: object
      properties:
        code:
          type: string
        packQty:
          type: number
          format: double
      required:
      - code
      - packQty
    Bin:
      type: object
      properties:
        id:
          type: string
        warehouseId:
          type: string
        code:
          type: string
        label:
          type: string
        aisle:
          type: string
      required:
      - aisle
      - code
      - id
      - label
      - warehouseId
    BinStatuses:
      type: object
      properties:
        asOf:
          type: string
          format: date-time
        countStartedAt:
          type: string
          format: date-time
        isIncremental:
          type: boolean
          description: If false, a bin without a summary is uncounted. If true, it
            is unchanged.
        summaries:
          type: array
          items:
            $ref: '#/components/schemas/BinSummary'
        recounts:
          type: array
          items:
            $ref: '#/components/schemas/OpenRecount'
        presences:
          type: array
          items:
            $ref: '#/components/schemas/Presence'
      required:
      - asOf
      - countStartedAt
      - isIncremental
      - presences
      - recounts
      - summaries
    BinStock:
      type: object
      properties:
        stockAsOf:
          type: string
          format: date-time
          description: The server's time before it read the ERP.
        lines:
          type: array
          items:
            $ref: '#/components/schemas/StockLine'
      required:
      - lines
      - stockAsOf
    BinSummary:
      type: object
      description: A bin is counted if countedAt is set and remainingLineCount is
        0.
      properties:
        binId:
          type: string
        countedLineCount:
          type: integer
        remainingLineCount:
          type: integer
        differenceCount:
          type: integer
        countedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - binId
      - countedAt
      - countedLineCount
      - differenceCount
      - remainingLineCount
    BookingBatchRequest:
      type: object
      properties:
        batchId:
          type: string
          format: uuid
          nullable: true
        deviceId:
          type: string
          nullable: true
          maxLength: 128
        lines:
          type: array
          items:
            $ref: '#/components/schemas/BookingLineRequest'
      required:
      - lines
    BookingError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        movement:
          allOf:
          - $ref: '#/components/schemas/Movement'
          description: Only with the code stock_moved.
      required:
      - code
      - message
    BookingLineRequest:
      type: object
      properties:
        localId:
          type: string
          format: uuid
          description: The line's idempotency key.
        type:
          enum:
          - count
          - correction
          - transfer
          type: string
          description: |-
            * `count` - count
            * `correction` - correction
            * `transfer` - transfer
          x-spec-enum-id: bb88ee76e0cc1c5b
        binId:
          type: string
          minLength: 1
          maxLength: 64
        targetBinId:
          type: string
          nullable: true
          minLength: 1
          maxLength: 64
        itemId:
          type: string
          minLength: 1
          maxLength: 64
        quantity:
          type: number
          format: double
          maximum: 9999999
          minimum: 0
        previousQty:
          type: number
          format: double
          maximum: 9999999
          minimum: 0
          nullable: true
        reason:
          enum:
          - miscount
          - damage
          - found
          - other
          - null
          type: string
          description: |-
            * `miscount` - miscount
            * `damage` - damage
            * `found` - found
            * `other` - other
          x-spec-enum-id: 1dd11387873c2649
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 200
        stockAsOf:
          type: string
          format: date-time
          nullable: true
        countedAt:
          type: string
          format: date-time
          nullable: true
        countedBy:
          type: string
          nullable: true
          minLength: 1
          maxLength: 64
      required:
      - binId
      - itemId
      - localId
      - quantity
      - type
    BookingResult:
      type: object
      properties:
        localId:
          type: string
          format: uuid
        erpRef:
          type: string
          nullable: true
        error:
          allOf:
          - $ref: '#/components/schemas/BookingError'
          nullable: true
      required:
      - erpRef
      - error
      - localId
    BookingResults:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BookingResult'
      required:
      - results
    CatalogPage:
      type: object
      properties:
        bins:
          type: array
          items:
            $ref: '#/components/schemas/Bin'
        items:
          type: array
          items:
            $ref: '#/components/schemas/Item'
        stock:
          type: array
          items:
            $ref: '#/components/schemas/CatalogStock'
        deletedBinIds:
          type: array
          items:
            type: string
        deletedItemIds:
          type: array
          items:
            type: string
        cursor:
          type: string
          description: Requests the next page, or later the next changes.
        hasMore:
          type: boolean
          description: False once the client's copy is complete.
        remainingCount:
          type: integer
          nullable: true
          description: The entries of bins, items and stock after this page. Null
            during the server's first import from the ERP.
        stockAsOf:
          type: string
          format: date-time
          nullable: true
          description: If hasMore is false, the stock of every bin is at least this
            recent.
      required:
      - bins
      - cursor
      - deletedBinIds
      - deletedItemIds
      - hasMore
      - items
      - remainingCount
      - stock
      - stockAsOf
    CatalogStock:
      type: object
      description: The whole stock of one bin. `quantities` is in the order of `itemIds`.
      properties:
        binId:
          type: string
        stockAsOf:
          type: string
          format: date-time
        itemIds:
          type: array
          items:
            type: string
        quantities:
          type: array
          items:
            type: number
            format: double
      required:
      - binId
      - itemIds
      - quantities
      - stockAsOf
    CountProgress:
      type: object
      properties:
        asOf:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
          nullable: true
          description: Null for the last 7 days.
        binCount:
          type: integer
        countedBinCount:
          type: integer
        countedLineCount:
          type: integer
        differenceCount:
          type: integer
        aisles:
          type: array
          items:
            $ref: '#/components/schemas/AisleProgress'
      required:
      - aisles
      - asOf
      - binCount
      - countedBinCount
      - countedLineCount
      - differenceCount
      - startedAt
    DeviceRequest:
      type: object
      properties:
        warehouseId:
          type: string
          minLength: 1
          maxLength: 64
        pushToken:
          type: string
          minLength: 1
          description: The device's stable id.
          maxLength: 255
      required:
      - pushToken
      - warehouseId
    DifferencePage:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineDifference'
        hasMore:
          type: boolean
      required:
      - hasMore
      - lines
    EmptyBinConfirmationRequest:
      type: object
      properties:
        asOf:
          type: string
          format: date-time
          description: The latest server time that the device knew when its user confirmed.
      required:
      - asOf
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
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          description: '* `ok` - ok'
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    Item:
      type: object
      properties:
        number:
          type: string
        description:
          type: string
        unit:
          type: string
        barcodes:
          type: array
          items:
            $ref: '#/components/schemas/Barcode'
        isTracked:
          type: boolean
          description: Tracked by lot or serial number.
        id:
          type: string
      required:
      - barcodes
      - description
      - id
      - isTracked
      - number
      - unit
    ItemSearchResult:
      type: object
      properties:
        number:
          type: string
        description:
          type: string
        unit:
          type: string
        barcodes:
          type: array
          items:
            $ref: '#/components/schemas/Barcode'
        isTracked:
          type: boolean
          description: Tracked by lot or serial number.
        id:
          type: string
        systemQty:
          type: number
          format: double
          description: The stock in the bin binId, or 0 without one.
      required:
      - barcodes
      - description
      - id
      - isTracked
      - number
      - systemQty
      - unit
    LineCount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        systemQty:
          type: number
          format: double
        countedQty:
          type: number
          format: double
          description: With the count's corrections applied.
        countedBy:
          type: string
        bookedAt:
          type: string
          format: date-time
      required:
      - bookedAt
      - countedBy
      - countedQty
      - id
      - systemQty
    LineDifference:
      type: object
      properties:
        binId:
          type: string
        binCode:
          type: string
        itemId:
          type: string
        number:
          type: string
        description:
          type: string
        unit:
          type: string
        difference:
          type: number
          format: double
          description: The stock change of all of the line's counts.
        isRecountRequested:
          type: boolean
        counts:
          type: array
          items:
            $ref: '#/components/schemas/LineCount'
          description: Oldest first.
      required:
      - binCode
      - binId
      - counts
      - description
      - difference
      - isRecountRequested
      - itemId
      - number
      - unit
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
    Message:
      type: object
      properties:
        id:
          type: string
        warehouseId:
          type: string
        senderId:
          type: string
        senderName:
          type: string
        text:
          type: string
        sentAt:
          type: string
          format: date-time
        recipientCount:
          type: integer
        binId:
          type: string
          nullable: true
        binCode:
          type: string
          nullable: true
      required:
      - binCode
      - binId
      - id
      - recipientCount
      - senderId
      - senderName
      - sentAt
      - text
      - warehouseId
    Movement:
      type: object
      properties:
        quantityChange:
          type: number
          format: double
        occurredAt:
          type: string
          format: date-time
      required:
      - occurredAt
      - quantityChange
    NewMessageRequest:
      type: object
      properties:
        warehouseId:
          type: string
          minLength: 1
          maxLength: 64
        text:
          type: string
          minLength: 1
          description: 1 to 200 code points after trimming and NFC normalization.
        id:
          type: string
          minLength: 1
          description: A resend with the same id is not posted again.
          maxLength: 64
      required:
      - text
      - warehouseId
    OpenRecount:
      type: object
      properties:
        binId:
          type: string
        itemId:
          type: string
        requestedBy:
          type: string
        requestedAt:
          type: string
          format: date-time
      required:
      - binId
      - itemId
      - requestedAt
      - requestedBy
    Presence:
      type: object
      properties:
        binId:
          type: string
          maxLength: 64
        userId:
          type: string
          readOnly: true
        displayName:
          type: string
          readOnly: true
        expiresInSeconds:
          type: integer
          readOnly: true
      required:
      - binId
      - displayName
      - expiresInSeconds
      - userId
    PresenceRequest:
      type: object
      properties:
        binId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - binId
    RecountRequest:
      type: object
      properties:
        warehouseId:
          type: string
          minLength: 1
          maxLength: 64
        text:
          type: string
          minLength: 1
          description: 1 to 200 code points after trimming and NFC normalization.
        countId:
          type: string
          format: uuid
          description: The id of the line's latest count.
      required:
      - countId
      - text
      - warehouseId
    Report:
      type: object
      properties:
        recipient:
          type: string
          format: email
          readOnly: true
      required:
      - recipient
    ReportRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - de
          - es
          - fr
          - pl
          - ro
          type: string
          description: |-
            * `en` - en
            * `de` - de
            * `es` - es
            * `fr` - fr
            * `pl` - pl
            * `ro` - ro
          x-spec-enum-id: 1e45e04d231b81ce
          writeOnly: true
        decimalSign:
          enum:
          - .
          - ','
          type: string
          description: |-
            * `.` - .
            * `,` - ,
          x-spec-enum-id: c9fd0364d1878ff7
          writeOnly: true
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
          writeOnly: true
      required:
      - decimalSign
      - language
      - utcOffsetMinutes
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
            $ref: '#/components/schemas/Warehouse'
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
    StockLine:
      type: object
      properties:
        number:
          type: string
        description:
          type: string
        unit:
          type: string
        barcodes:
          type: array
          items:
            $ref: '#/components/schemas/Barcode'
        isTracked:
          type: boolean
          description: Tracked by lot or serial number.
        binId:
          type: string
        itemId:
          type: string
        systemQty:
          type: number
          format: double
      required:
      - barcodes
      - binId
      - description
      - isTracked
      - itemId
      - number
      - systemQty
      - unit
    Warehouse:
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
