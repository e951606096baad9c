-- Up Migration

-- Every point is (longitude, latitude). Search columns hold the output of normalizeSearchText.

CREATE FUNCTION get_point_distance_m(origin point, destination point) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371000 * asin(least(1, sqrt(
  sin(radians(destination[1] - origin[1]) / 2) ^ 2
  + cos(radians(origin[1])) * cos(radians(destination[1])) * sin(radians(destination[0] - origin[0]) / 2) ^ 2
)));

CREATE TABLE cities (
  id integer PRIMARY KEY,
  name text NOT NULL,
  region text,
  country_code text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  population integer NOT NULL,
  -- Names and codes of the region and the country, each word preceded by a space.
  search_qualifiers text NOT NULL
);
CREATE INDEX cities_latitude_index ON cities (lat);

-- city_id has no foreign key: both tables are written once, in one transaction, and a check per row slows the first start.
CREATE TABLE city_names (
  search_name text COLLATE "C" NOT NULL,
  city_id integer NOT NULL,
  is_primary boolean NOT NULL,
  population integer NOT NULL
);
CREATE INDEX city_names_search_index ON city_names (search_name);

-- Rows are never updated. A replacement has a new id, which invalidates the cached graph.
CREATE TABLE map_regions (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL UNIQUE,
  bounds jsonb NOT NULL
);

-- The typed arrays of a walking graph, in chunks small enough to decode without delaying other requests.
CREATE TABLE map_graph_chunks (
  region_id integer NOT NULL REFERENCES map_regions ON DELETE CASCADE,
  array_name text NOT NULL,
  byte_offset integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (region_id, array_name, byte_offset)
);
ALTER TABLE map_graph_chunks ALTER bytes SET STORAGE EXTERNAL;

CREATE TABLE map_places (
  region_id integer NOT NULL REFERENCES map_regions ON DELETE CASCADE,
  name text NOT NULL,
  category text NOT NULL,
  address text NOT NULL,
  location point NOT NULL,
  -- Ranking multiplies the distance by this factor.
  distance_weight real NOT NULL,
  -- '|first name|second name|', starting with the primary name.
  search_names text COLLATE "C" NOT NULL,
  -- Each lexeme is 'REGION_ID WORD', so a prefix search reads no index entry of another region.
  search_words tsvector NOT NULL
);
CREATE INDEX map_places_search_index ON map_places USING gin (search_words) WITH (fastupdate = off);
CREATE INDEX map_places_location_index ON map_places USING gist (location);

CREATE TABLE map_addresses (
  region_id integer NOT NULL REFERENCES map_regions ON DELETE CASCADE,
  name text NOT NULL,
  city text NOT NULL,
  location point NOT NULL,
  search_street text COLLATE "C" NOT NULL,
  -- '|12|14a|' for the house number '12-14 A'.
  search_numbers text COLLATE "C" NOT NULL
);
CREATE INDEX map_addresses_street_index ON map_addresses (region_id, search_street);
CREATE INDEX map_addresses_location_index ON map_addresses USING gist (location);

CREATE TABLE map_streets (
  region_id integer NOT NULL REFERENCES map_regions ON DELETE CASCADE,
  name text NOT NULL,
  coordinates json NOT NULL,
  bounds box NOT NULL
);
CREATE INDEX map_streets_bounds_index ON map_streets USING gist (bounds);
