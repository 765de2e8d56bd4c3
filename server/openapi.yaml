openapi: 3.1.0
info:
  title: Wattmile API
  version: 1.0.0
  description: Accounts, sync and lookups for the Wattmile app.

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }

  /auth/codes:
    post:
      operationId: createCode
      summary: Mail a sign-in code
      description: >-
        The code replaces any earlier one for the address. It works once, within 10 minutes and
        5 attempts.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '204': { description: 'The code is sent, whether or not the account exists.' }
        default: { $ref: '#/components/responses/Error' }

  /auth/tokens:
    post:
      operationId: createToken
      summary: Exchange a sign-in code for a bearer token
      description: The first sign-in creates the account. A refused code is 400 `invalid_code`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                code: { type: string, pattern: '^[0-9]{6}$' }
      responses:
        '201':
          description: The device is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/tokens/current:
    delete:
      operationId: deleteCurrentToken
      summary: Sign this device out
      security: [{ bearerToken: [] }]
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Error' }

  /account:
    delete:
      operationId: deleteCurrentAccount
      summary: Erase the account, its rows and its tokens
      security: [{ bearerToken: [] }]
      responses:
        '204': { description: The account is erased. }
        default: { $ref: '#/components/responses/Error' }

  /sync/push:
    post:
      operationId: pushChanges
      summary: Upload changed rows
      description: Rows are validated one by one. The valid ones are stored in one transaction.
      security: [{ bearerToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 500
                  items: { $ref: '#/components/schemas/PushedItem' }
      responses:
        '200':
          description: Every item that is not listed as rejected is acknowledged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResult' }
        default: { $ref: '#/components/responses/Error' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: Download the rows changed since a cursor
      description: >-
        A cursor from another account or from before a restore is 409 `stale_cursor`. The client
        then pushes every row and pulls from the beginning.
      security: [{ bearerToken: [] }]
      parameters:
        - name: since
          in: query
          description: The `lastSyncAt` of the previous page. Omit it to start from the beginning.
          schema: { type: string, maxLength: 200 }
        - name: limit
          in: query
          description: The most rows to return. A client on a weak connection lowers it.
          schema: { type: integer, minimum: 1, maximum: 500, default: 500 }
      responses:
        '200':
          description: One page of rows, in version order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullPage' }
        default: { $ref: '#/components/responses/Error' }

  /support:
    post:
      operationId: createSupportRequest
      summary: Mail a message to support
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, message]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                message: { type: string, maxLength: 5000, pattern: '\S' }
      responses:
        '204': { description: The message is sent. }
        default: { $ref: '#/components/responses/Error' }

  /stations:
    get:
      operationId: listStations
      summary: List the charging stations around a position
      description: >-
        A position with no imported station or street near it is 422 `outside_region`, where an
        empty list means that nothing within the radius matches.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
        - name: radiusKm
          in: query
          schema: { type: number, minimum: 0.001, maximum: 500, default: 10 }
        - name: connector
          in: query
          # Clients encode a space as a plus sign.
          allowReserved: true
          schema: { $ref: '#/components/schemas/ConnectorType' }
        - name: minKw
          in: query
          description: >-
            With `connector`, that connector must reach the power. One without `kw` counts as 1.4,
            7 or 50 kW by its `level`.
          schema: { type: number, minimum: 0, maximum: 10000 }
      responses:
        '200':
          description: The nearest 200 stations that match, nearest first.
          content:
            application/json:
              schema:
                type: array
                maxItems: 200
                items: { $ref: '#/components/schemas/NearbyStation' }
        default: { $ref: '#/components/responses/Error' }

  /geocode/reverse:
    get:
      operationId: getAddress
      summary: Describe a position
      description: >-
        The nearest address within 100 m, else a street within 250 m, else "Near" a town within
        50 km, else 404 `address_not_found`.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
      responses:
        '200':
          description: The description.
          content:
            application/json:
              schema:
                type: object
                required: [address]
                properties:
                  address: { $ref: '#/components/schemas/Text' }
        default: { $ref: '#/components/responses/Error' }

  /geocode/search:
    get:
      operationId: listPlaces
      summary: Find addresses, streets and towns by text
      description: '`lat` and `lng`, given together, rank nearer places higher.'
      parameters:
        - name: q
          in: query
          required: true
          # Clients leave commas unencoded, and encode a space as a plus sign.
          allowReserved: true
          schema: { type: string, maxLength: 200 }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: At most 8 places, best first.
          content:
            application/json:
              schema:
                type: array
                maxItems: 8
                items: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Error' }

  /vin/{vin}:
    get:
      operationId: getVehicleModel
      summary: Decode a VIN
      description: A VIN that matches no model, or several, is 404 `vin_not_found`.
      parameters:
        - name: vin
          in: path
          required: true
          schema: { type: string, pattern: '^[A-HJ-NPR-Za-hj-npr-z0-9]{17}$' }
      responses:
        '200':
          description: The make, model and model year.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleModel' }
        default: { $ref: '#/components/responses/Error' }

  /route:
    post:
      operationId: createRoute
      summary: Find a driving route and the charging stations along it
      description: >-
        An end more than 2 km from an imported road is 422 `outside_region`, and ends that no road
        connects are 422 `no_route`. A server without tiles, or with a full queue, answers 503
        `routing_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [origin, destination]
              properties:
                origin: { $ref: '#/components/schemas/Position' }
                destination: { $ref: '#/components/schemas/Position' }
      responses:
        '200':
          description: The route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }

  parameters:
    Latitude:
      { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
    Longitude:
      { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }

  responses:
    Error:
      description: |
        | Status | `code` |
        | --- | --- |
        | 400 | `invalid_request`, `invalid_json`, `invalid_code`, `invalid_cursor` |
        | 401 | `unauthorized` |
        | 404 | `not_found`, `address_not_found`, `vin_not_found` |
        | 405 | `method_not_allowed` |
        | 409 | `stale_cursor` |
        | 413 | `body_too_large` |
        | 415 | `unsupported_media_type` |
        | 422 | `outside_region`, `no_route` |
        | 429 | `rate_limited`, with `Retry-After` in seconds |
        | 500 | `internal_error` |
        | 503 | `database_unavailable`, `mail_unavailable`, `routing_unavailable` |
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: 'For developers, not for display.' }

    Email: { type: string, format: email, maxLength: 254 }

    Session:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account:
          type: object
          required: [id, email]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            email: { $ref: '#/components/schemas/Email' }

    SyncTable: { type: string, enum: [vehicles, trips, chargingStops, networks, savedLocations] }
    SyncOperation: { type: string, enum: [upsert, delete] }

    PushedItem:
      description: >-
        `table`, `rowId` and `row` are unconstrained here, so that an invalid one rejects its item
        and not the request.
      type: object
      required: [table, rowId, op, row]
      properties:
        table: { type: string, description: A SyncTable value. }
        rowId: { type: string, description: Equal to `row.id`. }
        op: { $ref: '#/components/schemas/SyncOperation' }
        row:
          type: object
          additionalProperties: true
          description: >-
            A Vehicle, Trip, ChargingStop, Network or SavedLocation. An omitted optional field keeps
            its stored value. A deletion sends the whole row with `deletedAt` set.

    PushResult:
      type: object
      required: [rejectedItems, skippableRange]
      properties:
        rejectedItems:
          type: array
          items:
            type: object
            required: [table, rowId, code, message]
            properties:
              table: { type: string }
              rowId: { type: string }
              code: { type: string, enum: [invalid_row, unknown_table] }
              message: { type: string }
        skippableRange:
          description: >-
            Two cursors with only this push's rows between them, exactly as they were pushed. A
            client whose cursor is `from` may replace it with `to`. Null if a stored row differs.
          type: [object, 'null']
          required: [from, to]
          properties:
            from: { type: string }
            to: { type: string }

    PulledItem:
      type: object
      required: [table, rowId, op, row]
      properties:
        table: { $ref: '#/components/schemas/SyncTable' }
        rowId: { $ref: '#/components/schemas/Id' }
        op: { $ref: '#/components/schemas/SyncOperation' }
        row:
          description: Every field of the table is present.
          oneOf:
            - $ref: '#/components/schemas/Vehicle'
            - $ref: '#/components/schemas/Trip'
            - $ref: '#/components/schemas/ChargingStop'
            - $ref: '#/components/schemas/Network'
            - $ref: '#/components/schemas/SavedLocation'

    PullPage:
      type: object
      required: [items, lastSyncAt, hasMore]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PulledItem' }
        lastSyncAt: { type: string, description: 'An opaque cursor, not a time.' }
        hasMore: { type: boolean }

    Vehicle:
      type: object
      additionalProperties: false
      required: [id, name, batteryKwh, connectors, isDefault, archived, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Text' }
        make: { $ref: '#/components/schemas/NullableText' }
        model: { $ref: '#/components/schemas/NullableText' }
        year: { type: [integer, 'null'], minimum: 0, maximum: 9999 }
        vin: { $ref: '#/components/schemas/NullableText' }
        batteryKwh: { $ref: '#/components/schemas/BatteryKwh' }
        efficiencyUnit:
          type: [string, 'null']
          enum: [mi/kWh, km/kWh, kWh/100 km, kWh/100 mi, Wh/mi, Wh/km, null]
        connectors:
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/ConnectorType' }
        isDefault: { type: boolean }
        archived: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }

    Trip:
      type: object
      additionalProperties: false
      required:
        - id
        - vehicleId
        - status
        - startAt
        - startOdometer
        - startBatteryPct
        - batteryKwh
        - currency
        - purpose
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        vehicleId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/NullableText' }
        status: { type: string, enum: [active, completed] }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/NullableInstant' }
        startOdometer: { $ref: '#/components/schemas/Odometer' }
        endOdometer: { $ref: '#/components/schemas/NullableOdometer' }
        startBatteryPct: { $ref: '#/components/schemas/Percentage' }
        endBatteryPct: { $ref: '#/components/schemas/NullablePercentage' }
        startLat: { $ref: '#/components/schemas/NullableLatitude' }
        startLng: { $ref: '#/components/schemas/NullableLongitude' }
        startAddress: { $ref: '#/components/schemas/NullableText' }
        endLat: { $ref: '#/components/schemas/NullableLatitude' }
        endLng: { $ref: '#/components/schemas/NullableLongitude' }
        endAddress: { $ref: '#/components/schemas/NullableText' }
        homeEnergyPrice: { $ref: '#/components/schemas/NullableAmount' }
        batteryKwh: { $ref: '#/components/schemas/BatteryKwh' }
        currency: { $ref: '#/components/schemas/Currency' }
        purpose: { type: string, enum: [personal, business, commute] }
        notes: { $ref: '#/components/schemas/NullableNotes' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }

    ChargingStop:
      type: object
      additionalProperties: false
      required:
        - id
        - vehicleId
        - networkId
        - startAt
        - kwh
        - currency
        - highMileageConfirmed
        - isEnergyEstimated
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        tripId: { $ref: '#/components/schemas/NullableId' }
        vehicleId: { $ref: '#/components/schemas/Id' }
        networkId: { $ref: '#/components/schemas/Id' }
        stationName: { $ref: '#/components/schemas/NullableText' }
        externalStationId: { $ref: '#/components/schemas/NullableText' }
        lat: { $ref: '#/components/schemas/NullableLatitude' }
        lng: { $ref: '#/components/schemas/NullableLongitude' }
        address: { $ref: '#/components/schemas/NullableText' }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/NullableInstant' }
        kwh: { type: number, minimum: 0 }
        cost: { $ref: '#/components/schemas/NullableAmount' }
        currency: { $ref: '#/components/schemas/Currency' }
        convertedCost: { $ref: '#/components/schemas/NullableAmount' }
        convertedCurrency: { $ref: '#/components/schemas/NullableCurrency' }
        startPct: { $ref: '#/components/schemas/NullablePercentage' }
        endPct: { $ref: '#/components/schemas/NullablePercentage' }
        odometer: { $ref: '#/components/schemas/NullableOdometer' }
        highMileageConfirmed: { type: boolean }
        savedLocationId: { $ref: '#/components/schemas/NullableId' }
        isEnergyEstimated: { type: boolean }
        notes: { $ref: '#/components/schemas/NullableNotes' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }

    Network:
      type: object
      additionalProperties: false
      required: [id, name, builtIn, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Text' }
        builtIn: { type: boolean, enum: [false], description: Built-in networks are not synced. }
        externalOperatorId: { type: [integer, 'null'] }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }

    SavedLocation:
      type: object
      additionalProperties: false
      required: [id, name, networkId, currency, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Text' }
        lat: { $ref: '#/components/schemas/NullableLatitude' }
        lng: { $ref: '#/components/schemas/NullableLongitude' }
        address: { $ref: '#/components/schemas/NullableText' }
        networkId: { $ref: '#/components/schemas/Id' }
        currency: { $ref: '#/components/schemas/Currency' }
        pricePerKwh: { $ref: '#/components/schemas/NullableAmount' }
        pricePerMinute: { $ref: '#/components/schemas/NullableAmount' }
        fixedFee: { $ref: '#/components/schemas/NullableAmount' }
        offPeakPricePerKwh: { $ref: '#/components/schemas/NullableAmount' }
        offPeakStartMinute: { $ref: '#/components/schemas/NullableMinuteOfDay' }
        offPeakEndMinute: { $ref: '#/components/schemas/NullableMinuteOfDay' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }

    ConnectorType: { type: string, enum: [CCS, CHAdeMO, Type 2, J1772, Tesla] }

    Connector:
      type: object
      required: [type, kw, level]
      properties:
        type: { $ref: '#/components/schemas/ConnectorType' }
        kw: { type: [number, 'null'] }
        level: { type: [string, 'null'], enum: [level1, level2, dcFast, null] }

    Station:
      type: object
      required:
        [
          id,
          name,
          operatorId,
          operatorName,
          address,
          lat,
          lng,
          connector,
          kw,
          connectors,
          attribution,
        ]
      properties:
        id: { type: string }
        name: { $ref: '#/components/schemas/Text' }
        operatorId:
          description: Open Charge Map's id; the primary one for a network that has several.
          type: [integer, 'null']
        operatorName: { $ref: '#/components/schemas/NullableText' }
        address: { $ref: '#/components/schemas/NullableText' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        connector:
          description: The type of the fastest connector.
          oneOf: [{ $ref: '#/components/schemas/ConnectorType' }, { type: 'null' }]
        kw: { type: [number, 'null'], description: The power of the fastest connector. }
        connectors:
          description: Fastest first. Empty if the source names no connector of a known type.
          type: array
          items: { $ref: '#/components/schemas/Connector' }
        attribution: { type: string, description: The credit to show with the station. }

    NearbyStation:
      allOf:
        - $ref: '#/components/schemas/Station'
        - type: object
          required: [distanceKm]
          properties:
            distanceKm: { type: number, description: In a straight line. }

    RouteStation:
      allOf:
        - $ref: '#/components/schemas/Station'
        - type: object
          required: [distanceAlongRouteKm, detourKm]
          properties:
            distanceAlongRouteKm: { type: number }
            detourKm:
              description: >-
                The extra driving, there and back, estimated as 2.6 times the straight-line distance
                from the route.
              type: number

    Route:
      type: object
      required: [distanceKm, durationMinutes, polyline, stations]
      properties:
        distanceKm: { type: number }
        durationMinutes: { type: number }
        polyline: { type: string, description: An encoded polyline of precision 5. }
        stations:
          description: >-
            The stations within 5 km of the route, in route order. Of more than 1,000, the fastest
            of each connector type in each part of the route are kept.
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/RouteStation' }

    Position:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    Place:
      type: object
      required: [address, lat, lng]
      properties:
        address: { $ref: '#/components/schemas/Text' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    VehicleModel:
      type: object
      required: [make, model, year]
      properties:
        make: { type: string }
        model: { type: string }
        year: { type: integer }

    Id:
      description: A lower-case UUID.
      type: string
      pattern: &idPattern '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    NullableId: { type: [string, 'null'], pattern: *idPattern }
    Text:
      description: NUL and unpaired surrogates are invalid, because PostgreSQL cannot store them.
      type: string
      maxLength: 200
      pattern: &textPattern '^[^\u0000\uD800-\uDFFF]*$'
    NullableText: { type: [string, 'null'], maxLength: 200, pattern: *textPattern }
    NullableNotes: { type: [string, 'null'], maxLength: 2000, pattern: *textPattern }
    Instant:
      description: Milliseconds since the Unix epoch, within the range of a JavaScript Date.
      type: integer
      minimum: &minInstant -8640000000000000
      maximum: &maxInstant 8640000000000000
    NullableInstant: { type: [integer, 'null'], minimum: *minInstant, maximum: *maxInstant }
    Currency: { type: string, pattern: '^[A-Z]{3}$' }
    NullableCurrency: { type: [string, 'null'], pattern: '^[A-Z]{3}$' }
    NullableAmount: { type: [number, 'null'], description: May be negative. }
    Odometer: { type: number, minimum: 0, description: Miles. }
    NullableOdometer: { type: [number, 'null'], minimum: 0, description: Miles. }
    Percentage: { type: integer, minimum: 0, maximum: 100 }
    NullablePercentage: { type: [integer, 'null'], minimum: 0, maximum: 100 }
    BatteryKwh: { type: number, exclusiveMinimum: 0 }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    NullableLatitude: { type: [number, 'null'], minimum: -90, maximum: 90 }
    NullableLongitude: { type: [number, 'null'], minimum: -180, maximum: 180 }
    NullableMinuteOfDay: { type: [integer, 'null'], minimum: 0, maximum: 1439 }
