openapi: 3.0.3
info:
  title: Route Optimizer API
  version: 0.3.0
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
      summary: One map tile
      description: Zooms 4 to 14 hold the streets, and 15 only buildings and house numbers.
      parameters:
        - {
            name: z,
            in: path,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 15 },
          }
        - {
            name: x,
            in: path,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 32767 },
          }
        - {
            name: y,
            in: path,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 32767 },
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
        description: Demanded with --lan or --behind-proxy,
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
              unsupported_vehicle,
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
    Door:
      type: object
      required: [lat, lon]
      properties:
        lat: { type: number, minimum: -90, maximum: 90 }
        lon: { type: number, minimum: -180, maximum: 180 }
        street:
          type: string
          maxLength: 500
          description: The address as text. A nearby street that it names serves the point.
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
      required: [region, sources, capabilities]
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
        capabilities: { $ref: '#/components/schemas/Capabilities' }
    Capabilities:
      type: object
      required: [fullMatrixKm, pairsPerCall, vehicleRules]
      properties:
        fullMatrixKm:
          type: number
          nullable: true
          description: Ask for every pair when all stops lie within this distance of the start. Null means always.
        pairsPerCall:
          type: integer
          description: How many pairs of points one call should ask for
        vehicleRules:
          type: array
          description: The fields of a vehicle that this server obeys
          items: { type: string }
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
        readAs:
          type: string
          description: The name on the map that a mistyped one was read as
    Vehicle:
      type: object
      required: [type]
      description: A size that is null or absent is the usual one for the type.
      # A misspelt limit would send a truck under a low bridge.
      additionalProperties: false
      properties:
        type: { type: string, enum: [car, van, truck] }
        maxSpeedKmh:
          { type: integer, nullable: true, minimum: 10, maximum: 250 }
        heightM: { type: number, nullable: true, minimum: 0.5, maximum: 10 }
        widthM: { type: number, nullable: true, minimum: 0.5, maximum: 8 }
        lengthM: { type: number, nullable: true, minimum: 1, maximum: 60 }
        weightT: { type: number, nullable: true, minimum: 0.1, maximum: 100 }
        axles: { type: integer, nullable: true, minimum: 2, maximum: 20 }
        axleLoadT: { type: number, nullable: true, minimum: 0.05, maximum: 30 }
        hazmat: { type: boolean, description: It carries dangerous goods }
        tunnelCode:
          type: string
          nullable: true
          enum: [B, C, D, E, null]
          description: The ADR tunnel restriction code of the load. It implies hazmat.
        avoidTolls: { type: boolean }
        avoidFerries: { type: boolean }
        avoidMotorways: { type: boolean }
        doorSide:
          type: string
          nullable: true
          enum: [any, busy-roads, always, null]
          description: Where the door must be on the driving side of a two-way road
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
            items: { $ref: '#/components/schemas/Door' },
          }
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        departAt: { $ref: '#/components/schemas/Instant' }
        sources: { $ref: '#/components/schemas/Indexes' }
        targets: { $ref: '#/components/schemas/Indexes' }
        approaches:
          type: boolean
          description: Answer with approaches, and leave minutes and km empty
    Approach:
      type: integer
      enum: [0, 1]
      description: The direction in which the vehicle stands at a point. It is stable for a point and a vehicle.
    ApproachTable:
      type: object
      description: >-
        Base64 of little-endian arrays. The cell from approach a of a source to approach b of a target is
        (2 * source + a) * (2 * targets) + 2 * target + b. It holds everything from door to door, and is
        Infinity where no road leads or an approach is not allowed.
      required: [seconds, metres, urban]
      properties:
        seconds:
          type: string
          description: Float32. With live reports, without typical traffic or weather.
        metres: { type: string, description: Float32 }
        urban:
          type: string
          description: Uint8. How urban the leg is, from 0 to 255.
    TrafficByHour:
      type: object
      description: >-
        Factors on the seconds of empty roads, for each hour from the clock hour of departure. The lists repeat
        after their end. A leg's factor is rural + (urban - rural) * its urban share.
      required: [urban, rural]
      properties:
        urban: { type: array, items: { type: number } }
        rural: { type: array, items: { type: number } }
    Limit:
      type: object
      description: What bars a vehicle
      required: [kind]
      properties:
        kind:
          type: string
          enum:
            [
              height,
              width,
              length,
              weight,
              axleLoad,
              axles,
              hazmat,
              tunnel,
              vehicleBan,
              barrier,
              ferry,
              motorway,
            ]
        value: { type: number, description: 'Metres, tonnes or axles' }
        structure: { type: string, enum: [bridge, tunnel, gate] }
        street: { type: string }
    Table:
      type: array
      description: '[source][target], unrounded, null where no road leads'
      items: { type: array, items: { type: number, nullable: true } }
    Traffic: { type: string, enum: [live, typical, none] }
    Weather:
      type: object
      required: [kind, hours]
      properties:
        kind: { type: string, enum: [rain, fog, snow, ice, storm] }
        hours:
          {
            type: integer,
            description: How many hours from departure weatherFactor holds for,
          }
    Matrix:
      type: object
      required:
        [
          minutes,
          km,
          weatherFactor,
          traffic,
          hourlyFactors,
          trafficByHour,
          problems,
        ]
      properties:
        minutes: { $ref: '#/components/schemas/Table' }
        km: { $ref: '#/components/schemas/Table' }
        approaches: { $ref: '#/components/schemas/ApproachTable' }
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
        trafficByHour: { $ref: '#/components/schemas/TrafficByHour' }
        changesAt:
          type: array
          description: Each instant in the two weeks from departure at which the timed bans or live reports behind these cells change, in order. Absent when there are none.
          items: { type: string, format: date-time }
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
              limit: { $ref: '#/components/schemas/Limit' }
        roadGaps:
          type: array
          description: The points that are served from a road more than 100 m away. The time for that last stretch is in the tables. Absent when there are none.
          items:
            type: object
            required: [index, metres]
            properties:
              index: { type: integer, description: A position in coordinates }
              metres: { type: integer, description: In a straight line }
        crossesBans:
          type: boolean
          description: Present when the only road between some pair is closed at departure. Ask for the legs to learn where.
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
              from: { $ref: '#/components/schemas/Door' }
              to: { $ref: '#/components/schemas/Door' }
              fromApproach: { $ref: '#/components/schemas/Approach' }
              toApproach: { $ref: '#/components/schemas/Approach' }
              departAt: { $ref: '#/components/schemas/Instant' }
              takesSeconds:
                type: number
                minimum: 0
                maximum: 2592000
                description: How long the caller expects the leg to take, with traffic and rests, so that it also obeys the bans met that late
    BannedStretch:
      type: object
      required: [start, end, closed]
      properties:
        start:
          {
            type: number,
            description: How many of the leg's seconds come before it,
          }
        end: { type: number }
        closed:
          type: array
          description: From the day of departure to at least four days after the arrival
          items:
            type: object
            required: [from]
            properties:
              from: { $ref: '#/components/schemas/Instant' }
              until: { $ref: '#/components/schemas/Instant' }
    RoutedLeg:
      type: object
      description: Where no road leads, steps is empty and every other field is null.
      required: [minutes, km, line, seconds, urban, steps]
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
        seconds:
          type: number
          nullable: true
          description: With live reports, without typical traffic or weather
        urban:
          type: integer
          nullable: true
          description: How urban the leg is, from 0 to 255
        steps: { type: array, items: { $ref: '#/components/schemas/Step' } }
        bans:
          type: array
          description: The parts of the line that timed bans close to this vehicle, in driving order. Absent when there are none.
          items: { $ref: '#/components/schemas/BannedStretch' }
    Step:
      type: object
      required: [turn, street, metres, lat, lon]
      properties:
        turn:
          type: string
          enum:
            [
              depart,
              straight,
              slight-left,
              left,
              sharp-left,
              slight-right,
              right,
              sharp-right,
              u-turn,
              roundabout,
              ferry,
              walk,
              arrive,
            ]
        street:
          { type: string, description: 'The street after the turn, or empty' }
        metres: { type: number, description: The distance to the next step }
        lat: { type: number }
        lon: { type: number }
        exit: { type: integer, description: 'Of a roundabout, counted from 1' }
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
