// Generated from openapi.yaml by scripts/generate.ts. Do not edit.
export interface paths {
    "/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The region and the sources that are on */
        get: operations["getStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tiles/{z}/{x}/{y}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * One map tile
         * @description Zooms 4 to 14 hold the streets, and 15 only buildings and house numbers.
         */
        get: operations["getTile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suggestions for one address */
        post: operations["geocode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode/batch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suggestions for many addresses */
        post: operations["geocodeBatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matrix": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Drive minutes and kilometres between points, at most 202 × 202 pairs */
        post: operations["getMatrix"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/legs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The road of each leg, in the traffic of its own hour */
        post: operations["getLegs"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/recognize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The lines of text in an image */
        post: operations["recognizeText"];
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
        Failure: {
            /** @enum {string} */
            code: "invalid_request" | "too_large" | "unreadable_image" | "unsupported_vehicle" | "unauthorized" | "forbidden_origin" | "not_found" | "rate_limited" | "busy" | "upstream_down" | "internal";
            message: string;
            traceId: string;
            fields?: {
                path: string;
                message: string;
            }[];
        };
        Point: {
            lat: number;
            lon: number;
        };
        Door: {
            lat: number;
            lon: number;
            /** @description The address as text. A nearby street that it names serves the point. */
            street?: string;
        };
        Bounds: {
            south: number;
            west: number;
            north: number;
            east: number;
        };
        Status: {
            region: {
                /** @description Changes whenever the map data does */
                id: string;
                name: string;
                demo: boolean;
                bounds: components["schemas"]["Bounds"];
            };
            sources: {
                /** @enum {string} */
                geocoding: "embedded" | "photon" | "stand-in";
                roads: ("embedded" | "valhalla" | "osrm" | "stand-in")[];
                traffic: components["schemas"]["Traffic"];
                weather: boolean;
            };
            capabilities: components["schemas"]["Capabilities"];
        };
        Capabilities: {
            /** @description Ask for every pair when all stops lie within this distance of the start. Null means always. */
            fullMatrixKm: number | null;
            /** @description How many pairs of points one call should ask for */
            pairsPerCall: number;
            /** @description The fields of a vehicle that this server obeys */
            vehicleRules: string[];
        };
        Query: string;
        GeocodeRequest: {
            query: components["schemas"]["Query"];
            near?: components["schemas"]["Point"];
            /** @description The user is still typing, so the last word may be unfinished */
            partial?: boolean;
        };
        GeocodeBatchRequest: {
            queries: components["schemas"]["Query"][];
            near?: components["schemas"]["Point"];
        };
        Suggestions: components["schemas"]["Suggestion"][];
        Suggestion: {
            address: string;
            lat: number;
            lon: number;
            /** @description A clear match of a house or a named place */
            exact: boolean;
            /** @description The name on the map that a mistyped one was read as */
            readAs?: string;
        };
        /** @description A size that is null or absent is the usual one for the type. */
        Vehicle: {
            /** @enum {string} */
            type: "car" | "van" | "truck";
            maxSpeedKmh?: number | null;
            heightM?: number | null;
            widthM?: number | null;
            lengthM?: number | null;
            weightT?: number | null;
            axles?: number | null;
            axleLoadT?: number | null;
            /** @description It carries dangerous goods */
            hazmat?: boolean;
            /**
             * @description The ADR tunnel restriction code of the load. It implies hazmat.
             * @enum {string|null}
             */
            tunnelCode?: "B" | "C" | "D" | "E" | null;
            avoidTolls?: boolean;
            avoidFerries?: boolean;
            avoidMotorways?: boolean;
            /**
             * @description Where the door must be on the driving side of a two-way road
             * @enum {string|null}
             */
            doorSide?: "any" | "busy-roads" | "always" | null;
        };
        /**
         * Format: date-time
         * @description With Z or an offset
         */
        Instant: string;
        /** @description Positions in coordinates; all of them when absent */
        Indexes: number[];
        MatrixRequest: {
            coordinates: components["schemas"]["Door"][];
            vehicle: components["schemas"]["Vehicle"];
            departAt: components["schemas"]["Instant"];
            sources?: components["schemas"]["Indexes"];
            targets?: components["schemas"]["Indexes"];
            /** @description Answer with approaches, and leave minutes and km empty */
            approaches?: boolean;
        };
        /**
         * @description The direction in which the vehicle stands at a point. It is stable for a point and a vehicle.
         * @enum {integer}
         */
        Approach: 0 | 1;
        /** @description Base64 of little-endian arrays. The cell from approach a of a source to approach b of a target is (2 * source + a) * (2 * targets) + 2 * target + b. It holds everything from door to door, and is Infinity where no road leads or an approach is not allowed. */
        ApproachTable: {
            /** @description Float32. With live reports, without typical traffic or weather. */
            seconds: string;
            /** @description Float32 */
            metres: string;
            /** @description Uint8. How urban the leg is, from 0 to 255. */
            urban: string;
        };
        /** @description Factors on the seconds of empty roads, for each hour from the clock hour of departure. The lists repeat after their end. A leg's factor is rural + (urban - rural) * its urban share. */
        TrafficByHour: {
            urban: number[];
            rural: number[];
        };
        /** @description What bars a vehicle */
        Limit: {
            /** @enum {string} */
            kind: "height" | "width" | "length" | "weight" | "axleLoad" | "axles" | "hazmat" | "tunnel" | "vehicleBan" | "barrier" | "ferry" | "motorway";
            /** @description Metres, tonnes or axles */
            value?: number;
            /** @enum {string} */
            structure?: "bridge" | "tunnel" | "gate";
            street?: string;
        };
        /** @description [source][target], unrounded, null where no road leads */
        Table: (number | null)[][];
        /** @enum {string} */
        Traffic: "live" | "typical" | "none";
        Weather: {
            /** @enum {string} */
            kind: "rain" | "fog" | "snow" | "ice" | "storm";
            /** @description How many hours from departure weatherFactor holds for */
            hours: number;
        };
        Matrix: {
            minutes: components["schemas"]["Table"];
            km: components["schemas"]["Table"];
            approaches?: components["schemas"]["ApproachTable"];
            /** @description Not included in minutes, and 1 without a forecast */
            weatherFactor: number;
            weather?: components["schemas"]["Weather"];
            traffic: components["schemas"]["Traffic"];
            /** @description How typical traffic scales minutes in each hour from the clock hour of departure. The first is 1, and the list repeats after its end. */
            hourlyFactors: number[];
            trafficByHour: components["schemas"]["TrafficByHour"];
            /** @description Each instant in the two weeks from departure at which the timed bans or live reports behind these cells change, in order. Absent when there are none. */
            changesAt?: string[];
            problems: {
                /** @description A position in coordinates */
                index: number;
                /** @enum {string} */
                reason: "off_map" | "far_from_road" | "no_road" | "cut_off" | "toll_only";
                limit?: components["schemas"]["Limit"];
            }[];
            /** @description The points that are served from a road more than 100 m away. The time for that last stretch is in the tables. Absent when there are none. */
            roadGaps?: {
                /** @description A position in coordinates */
                index: number;
                /** @description In a straight line */
                metres: number;
            }[];
            /** @description Present when the only road between some pair is closed at departure. Ask for the legs to learn where. */
            crossesBans?: boolean;
            /** @description The times in the two weeks from departure when timed bans close every way to a point for this vehicle. It is routed all the same. Absent when there are none. */
            closures?: {
                /** @description A position in coordinates */
                index: number;
                /** @description By the clock at the point, such as 2027-03-02T22:00 */
                from: string;
                /** @description Absent when it outlasts the two weeks */
                until?: string;
            }[];
        };
        LegsRequest: {
            vehicle: components["schemas"]["Vehicle"];
            legs: {
                from: components["schemas"]["Door"];
                to: components["schemas"]["Door"];
                fromApproach?: components["schemas"]["Approach"];
                toApproach?: components["schemas"]["Approach"];
                departAt: components["schemas"]["Instant"];
                /** @description How long the caller expects the leg to take, with traffic and rests, so that it also obeys the bans met that late */
                takesSeconds?: number;
            }[];
        };
        BannedStretch: {
            /** @description How many of the leg's seconds come before it */
            start: number;
            end: number;
            /** @description From the day of departure to at least four days after the arrival */
            closed: {
                from: components["schemas"]["Instant"];
                until?: components["schemas"]["Instant"];
            }[];
        };
        /** @description Where no road leads, steps is empty and every other field is null. */
        RoutedLeg: {
            /** @description With traffic, without weather */
            minutes: number | null;
            km: number | null;
            /** @description An encoded polyline with six decimals */
            line: string | null;
            /** @description With live reports, without typical traffic or weather */
            seconds: number | null;
            /** @description How urban the leg is, from 0 to 255 */
            urban: number | null;
            steps: components["schemas"]["Step"][];
            /** @description The parts of the line that timed bans close to this vehicle, in driving order. Absent when there are none. */
            bans?: components["schemas"]["BannedStretch"][];
        };
        Step: {
            /** @enum {string} */
            turn: "depart" | "straight" | "slight-left" | "left" | "sharp-left" | "slight-right" | "right" | "sharp-right" | "u-turn" | "roundabout" | "ferry" | "walk" | "arrive";
            /** @description The street after the turn, or empty */
            street: string;
            /** @description The distance to the next step */
            metres: number;
            lat: number;
            lon: number;
            /** @description Of a roundabout, counted from 1 */
            exit?: number;
        };
        TextLine: {
            text: string;
            /** @description 0 to 100 */
            confidence: number;
            left: number;
            top: number;
            width: number;
            height: number;
        };
    };
    responses: {
        /** @description A refusal or a fault. 429 and 503 carry Retry-After. */
        Failure: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Failure"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Failure = components['schemas']['Failure'];
export type Point = components['schemas']['Point'];
export type Door = components['schemas']['Door'];
export type Bounds = components['schemas']['Bounds'];
export type Status = components['schemas']['Status'];
export type Capabilities = components['schemas']['Capabilities'];
export type Query = components['schemas']['Query'];
export type GeocodeRequest = components['schemas']['GeocodeRequest'];
export type GeocodeBatchRequest = components['schemas']['GeocodeBatchRequest'];
export type Suggestions = components['schemas']['Suggestions'];
export type Suggestion = components['schemas']['Suggestion'];
export type Vehicle = components['schemas']['Vehicle'];
export type Instant = components['schemas']['Instant'];
export type Indexes = components['schemas']['Indexes'];
export type MatrixRequest = components['schemas']['MatrixRequest'];
export type Approach = components['schemas']['Approach'];
export type ApproachTable = components['schemas']['ApproachTable'];
export type TrafficByHour = components['schemas']['TrafficByHour'];
export type Limit = components['schemas']['Limit'];
export type Table = components['schemas']['Table'];
export type Traffic = components['schemas']['Traffic'];
export type Weather = components['schemas']['Weather'];
export type Matrix = components['schemas']['Matrix'];
export type LegsRequest = components['schemas']['LegsRequest'];
export type BannedStretch = components['schemas']['BannedStretch'];
export type RoutedLeg = components['schemas']['RoutedLeg'];
export type Step = components['schemas']['Step'];
export type TextLine = components['schemas']['TextLine'];
export type ResponseFailure = components['responses']['Failure'];
export type $defs = Record<string, never>;
export interface operations {
    getStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ready */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Status"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getTile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                z: number;
                x: number;
                y: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A Mapbox vector tile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/x-protobuf": string;
                };
            };
            /** @description Nothing is mapped there */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    geocode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GeocodeRequest"];
            };
        };
        responses: {
            /** @description Best first. A lone exact suggestion needs no pick. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Suggestions"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    geocodeBatch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GeocodeBatchRequest"];
            };
        };
        responses: {
            /** @description One list for each query */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Suggestions"][];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getMatrix: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MatrixRequest"];
            };
        };
        responses: {
            /** @description Tables from real routing */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Matrix"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getLegs: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LegsRequest"];
            };
        };
        responses: {
            /** @description One answer for each leg */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutedLeg"][];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    recognizeText: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description JPEG, PNG or WebP, at most 20 MB and 110 megapixels
                     */
                    image: string;
                };
            };
        };
        responses: {
            /** @description In reading order */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TextLine"][];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
}
