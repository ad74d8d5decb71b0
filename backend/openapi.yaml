openapi: 3.0.3
info:
  title: Route Optimizer API
  version: 0.2.0
  description: Geocoding, travel times, street tiles and text recognition for one region. It stores nothing of the user's.
security:
  - {}
  - token: []
paths:
  /status:
    get:
      operationId: getStatus
      tags: [region]
      summary: The region and the sources that are on
      responses:
        '200':
          description: Ready
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/Status' } },
            }
        default: { $ref: '#/components/responses/Failure' }
  /tiles/{z}/{x}/{y}:
    get:
      operationId: getTile
      tags: [region]
      summary: One street tile
      parameters:
        - {
            name: z,
            in: path,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 14 },
          }
        - {
            name: x,
            in: path,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 16383 },
          }
        - {
            name: y,
            in: path,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 16383 },
          }
      responses:
        '200':
          description: A Mapbox vector tile
          content:
            {
              application/x-protobuf:
                { schema: { type: string, format: binary } },
            }
        '204':
          description: Nothing is mapped there
        default: { $ref: '#/components/responses/Failure' }
  /geocode:
    post:
      operationId: geocode
      tags: [geocoding]
      summary: Suggestions for one address
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/GeocodeRequest' } },
          }
      responses:
        '200':
          description: Best first. A lone exact suggestion needs no pick.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/Suggestions' } },
            }
        default: { $ref: '#/components/responses/Failure' }
  /geocode/batch:
    post:
      operationId: geocodeBatch
      tags: [geocoding]
      summary: Suggestions for many addresses
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/GeocodeBatchRequest' } },
          }
      responses:
        '200':
          description: One list for each query
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/Suggestions' },
                }
        default: { $ref: '#/components/responses/Failure' }
  /matrix:
    post:
      operationId: getMatrix
      tags: [roads]
      summary: Drive minutes and kilometres between points, at most 202 × 202 pairs
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/MatrixRequest' } },
          }
      responses:
        '200':
          description: Tables from real routing
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/Matrix' } },
            }
        default: { $ref: '#/components/responses/Failure' }
  /legs:
    post:
      operationId: getLegs
      tags: [roads]
      summary: The road of each leg, in the traffic of its own hour
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/LegsRequest' } },
          }
      responses:
        '200':
          description: One answer for each leg
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/RoutedLeg' },
                }
        default: { $ref: '#/components/responses/Failure' }
  /recognize:
    post:
      operationId: recognizeText
      tags: [recognition]
      summary: The lines of text in an image
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image]
              properties:
                image:
                  {
                    type: string,
                    format: binary,
                    description: 'JPEG, PNG or WebP, at most 20 MB and 110 megapixels',
                  }
      responses:
        '200':
          description: In reading order
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/TextLine' },
                }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    token:
      {
        type: http,
        scheme: bearer,
        description: Demanded when the server listens beyond loopback,
      }
  responses:
    Failure:
      description: A refusal or a fault. 429 and 503 carry Retry-After.
      content:
        {
          application/json:
            { schema: { $ref: '#/components/schemas/Failure' } },
        }
  schemas:
    Failure:
      type: object
      required: [code, message, traceId]
      properties:
        code:
          type: string
          enum:
            [
              invalid_request,
              too_large,
              unreadable_image,
              unauthorized,
              forbidden_origin,
              not_found,
              rate_limited,
              busy,
              upstream_down,
              internal,
            ]
        message: { type: string }
        traceId: { type: string }
        fields:
          type: array
          items:
            type: object
            required: [path, message]
            properties: { path: { type: string }, message: { type: string } }
    Point:
      type: object
      required: [lat, lon]
      properties:
        lat: { type: number, minimum: -90, maximum: 90 }
        lon: { type: number, minimum: -180, maximum: 180 }
    Bounds:
      type: object
      required: [south, west, north, east]
      properties:
        {
          south: { type: number },
          west: { type: number },
          north: { type: number },
          east: { type: number },
        }
    Status:
      type: object
      required: [region, sources]
      properties:
        region:
          type: object
          required: [id, name, demo, bounds]
          properties:
            id:
              { type: string, description: Changes whenever the map data does }
            name: { type: string }
            demo: { type: boolean }
            bounds: { $ref: '#/components/schemas/Bounds' }
        sources:
          type: object
          required: [geocoding, roads, traffic, weather]
          properties:
            geocoding: { type: string, enum: [embedded, photon, stand-in] }
            roads:
              {
                type: array,
                items:
                  { type: string, enum: [embedded, valhalla, osrm, stand-in] },
              }
            traffic: { $ref: '#/components/schemas/Traffic' }
            weather: { type: boolean }
    Query: { type: string, minLength: 1, maxLength: 500 }
    GeocodeRequest:
      type: object
      required: [query]
      properties:
        query: { $ref: '#/components/schemas/Query' }
        near: { $ref: '#/components/schemas/Point' }
        partial:
          {
            type: boolean,
            description: 'The user is still typing, so the last word may be unfinished',
          }
    GeocodeBatchRequest:
      type: object
      required: [queries]
      properties:
        queries:
          {
            type: array,
            maxItems: 500,
            items: { $ref: '#/components/schemas/Query' },
          }
        near: { $ref: '#/components/schemas/Point' }
    Suggestions:
      type: array
      items: { $ref: '#/components/schemas/Suggestion' }
    Suggestion:
      type: object
      required: [address, lat, lon, exact]
      properties:
        address: { type: string }
        lat: { type: number }
        lon: { type: number }
        exact:
          {
            type: boolean,
            description: A clear match of a house or a named place,
          }
    Vehicle:
      type: object
      required: [type]
      # A misspelt limit would send a truck under a low bridge.
      additionalProperties: false
      properties:
        type: { type: string, enum: [car, van, truck] }
        maxSpeedKmh:
          { type: integer, nullable: true, minimum: 10, maximum: 250 }
        heightM: { type: number, nullable: true, minimum: 0.5, maximum: 10 }
        weightT: { type: number, nullable: true, minimum: 0.1, maximum: 100 }
        avoidTolls: { type: boolean }
    Instant:
      {
        type: string,
        format: date-time,
        maxLength: 40,
        description: With Z or an offset,
      }
    Indexes:
      type: array
      minItems: 1
      maxItems: 500
      description: Positions in coordinates; all of them when absent
      items: { type: integer, minimum: 0, maximum: 499 }
    MatrixRequest:
      type: object
      required: [coordinates, vehicle, departAt]
      properties:
        coordinates:
          {
            type: array,
            minItems: 1,
            maxItems: 500,
            items: { $ref: '#/components/schemas/Point' },
          }
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        departAt: { $ref: '#/components/schemas/Instant' }
        sources: { $ref: '#/components/schemas/Indexes' }
        targets: { $ref: '#/components/schemas/Indexes' }
    Table:
      type: array
      description: '[source][target], unrounded, null where no road leads'
      items: { type: array, items: { type: number, nullable: true } }
    Traffic: { type: string, enum: [live, typical, none] }
    Weather:
      type: object
      required: [kind, hours]
      properties:
        kind: { type: string, enum: [rain, fog, snow] }
        hours:
          {
            type: integer,
            description: How many hours from departure weatherFactor holds for,
          }
    Matrix:
      type: object
      required: [minutes, km, weatherFactor, traffic, hourlyFactors, problems]
      properties:
        minutes: { $ref: '#/components/schemas/Table' }
        km: { $ref: '#/components/schemas/Table' }
        weatherFactor:
          {
            type: number,
            description: 'Not included in minutes, and 1 without a forecast',
          }
        weather: { $ref: '#/components/schemas/Weather' }
        traffic: { $ref: '#/components/schemas/Traffic' }
        hourlyFactors:
          type: array
          items: { type: number }
          description: How typical traffic scales minutes in each hour from the clock hour of departure. The first is 1, and the list repeats after its end.
        problems:
          type: array
          items:
            type: object
            required: [index, reason]
            properties:
              index: { type: integer, description: A position in coordinates }
              reason:
                {
                  type: string,
                  enum: [off_map, far_from_road, no_road, cut_off, toll_only],
                }
        roadGaps:
          type: array
          description: The points that are served from a road more than 100 m away. That last stretch is in neither minutes nor km. Absent when there are none.
          items:
            type: object
            required: [index, metres]
            properties:
              index: { type: integer, description: A position in coordinates }
              metres: { type: integer, description: In a straight line }
        closures:
          type: array
          description: The times in the two weeks from departure when timed bans close every way to a point for this vehicle. It is routed all the same. Absent when there are none.
          items:
            type: object
            required: [index, from]
            properties:
              index: { type: integer, description: A position in coordinates }
              from:
                {
                  type: string,
                  description: 'By the clock at the point, such as 2027-03-02T22:00',
                }
              until:
                {
                  type: string,
                  description: Absent when it outlasts the two weeks,
                }
    LegsRequest:
      type: object
      required: [vehicle, legs]
      properties:
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        legs:
          type: array
          minItems: 1
          maxItems: 250
          items:
            type: object
            required: [from, to, departAt]
            properties:
              from: { $ref: '#/components/schemas/Point' }
              to: { $ref: '#/components/schemas/Point' }
              departAt: { $ref: '#/components/schemas/Instant' }
    RoutedLeg:
      type: object
      description: Every field is null where no road leads.
      required: [minutes, km, line]
      properties:
        minutes:
          {
            type: number,
            nullable: true,
            description: 'With traffic, without weather',
          }
        km: { type: number, nullable: true }
        line:
          {
            type: string,
            nullable: true,
            description: An encoded polyline with six decimals,
          }
    TextLine:
      type: object
      required: [text, confidence, left, top, width, height]
      properties:
        text: { type: string }
        confidence: { type: number, description: 0 to 100 }
        left: { type: number }
        top: { type: number }
        width: { type: number }
        height: { type: number }
