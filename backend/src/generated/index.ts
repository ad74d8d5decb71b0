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
        /** One street tile */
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
            code: "invalid_request" | "too_large" | "unreadable_image" | "unauthorized" | "forbidden_origin" | "not_found" | "rate_limited" | "busy" | "upstream_down" | "internal";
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
        };
        Vehicle: {
            /** @enum {string} */
            type: "car" | "van" | "truck";
            maxSpeedKmh?: number | null;
            heightM?: number | null;
            weightT?: number | null;
            avoidTolls?: boolean;
        };
        /**
         * Format: date-time
         * @description With Z or an offset
         */
        Instant: string;
        /** @description Positions in coordinates; all of them when absent */
        Indexes: number[];
        MatrixRequest: {
            coordinates: components["schemas"]["Point"][];
            vehicle: components["schemas"]["Vehicle"];
            departAt: components["schemas"]["Instant"];
            sources?: components["schemas"]["Indexes"];
            targets?: components["schemas"]["Indexes"];
        };
        /** @description [source][target], unrounded, null where no road leads */
        Table: (number | null)[][];
        /** @enum {string} */
        Traffic: "live" | "typical" | "none";
        Weather: {
            /** @enum {string} */
            kind: "rain" | "fog" | "snow";
            /** @description How many hours from departure weatherFactor holds for */
            hours: number;
        };
        Matrix: {
            minutes: components["schemas"]["Table"];
            km: components["schemas"]["Table"];
            /** @description Not included in minutes, and 1 without a forecast */
            weatherFactor: number;
            weather?: components["schemas"]["Weather"];
            traffic: components["schemas"]["Traffic"];
            /** @description How typical traffic scales minutes in each hour from the clock hour of departure. The first is 1, and the list repeats after its end. */
            hourlyFactors: number[];
            problems: {
                /** @description A position in coordinates */
                index: number;
                /** @enum {string} */
                reason: "off_map" | "far_from_road" | "no_road" | "cut_off" | "toll_only";
            }[];
            /** @description The points that are served from a road more than 100 m away. That last stretch is in neither minutes nor km. Absent when there are none. */
            roadGaps?: {
                /** @description A position in coordinates */
                index: number;
                /** @description In a straight line */
                metres: number;
            }[];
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
                from: components["schemas"]["Point"];
                to: components["schemas"]["Point"];
                departAt: components["schemas"]["Instant"];
            }[];
        };
        /** @description Every field is null where no road leads. */
        RoutedLeg: {
            /** @description With traffic, without weather */
            minutes: number | null;
            km: number | null;
            /** @description An encoded polyline with six decimals */
            line: string | null;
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
export type Bounds = components['schemas']['Bounds'];
export type Status = components['schemas']['Status'];
export type Query = components['schemas']['Query'];
export type GeocodeRequest = components['schemas']['GeocodeRequest'];
export type GeocodeBatchRequest = components['schemas']['GeocodeBatchRequest'];
export type Suggestions = components['schemas']['Suggestions'];
export type Suggestion = components['schemas']['Suggestion'];
export type Vehicle = components['schemas']['Vehicle'];
export type Instant = components['schemas']['Instant'];
export type Indexes = components['schemas']['Indexes'];
export type MatrixRequest = components['schemas']['MatrixRequest'];
export type Table = components['schemas']['Table'];
export type Traffic = components['schemas']['Traffic'];
export type Weather = components['schemas']['Weather'];
export type Matrix = components['schemas']['Matrix'];
export type LegsRequest = components['schemas']['LegsRequest'];
export type RoutedLeg = components['schemas']['RoutedLeg'];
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
