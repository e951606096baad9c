import { createSharedWalk } from './connectionFactories.ts';
import type { TestBackend, TestUser } from './factories.ts';

const WALK_COUNT = 200;
const GUESTS_PER_WALK = 49;
const CONNECTION_COUNT = 3000;

const FIRST_NAMES =
  'Aiko Åsa Ben Camille Dev Élodie Farid Greta Hugo Inês Jon Kenji Lena Łukasz Mei Noor Omar Priya Rosa Sam Theo Vera Zoe';
const LAST_NAMES =
  'Andersson Bennett Costa Duarte Eriksen Fischer García Haddad Ito Kowalski Lindqvist Mori Nair Okoye Patel Reyes Sjöberg';
const CAMERA_BRANDS = 'Nikon Fujifilm Canon Sony Leica Olympus Pentax Ricoh Minolta Hasselblad Contax';
const SUBJECTS = 'Street Architecture Portraits Landscape Nature Markets Details';
const WALK_TITLES = [
  'Neon after rain',
  'Night trams',
  'Low winter sun',
  'Harbour cranes',
  'Old shopfronts',
  'Along the canal',
  'Metro in mono',
];

/** Gives `user` 200 ended walks of 50 people, with 3,000 different connections among them. */
export async function insertLargeHistory(server: TestBackend, user: TestUser): Promise<void> {
  const walks = await Promise.all(
    Array.from({ length: WALK_COUNT }, (_, index) =>
      createSharedWalk(server, [user], { title: WALK_TITLES[index % WALK_TITLES.length], ageDays: 1 + 4 * index }),
    ),
  );

  // Each person is assigned to one walk. The remaining spots go by a hash that favours the people with low numbers.
  await server.databasePool.query(
    `WITH people AS MATERIALIZED (SELECT gen_random_uuid() AS id, number FROM generate_series(1, ${CONNECTION_COUNT}) AS number),
     inserted_users AS (
       INSERT INTO users (id, email, display_name, medium, camera_brands, subjects, created_at)
       SELECT id, id || '@example.com',
         ($3::text[])[1 + number % cardinality($3)] || ' ' || ($4::text[])[1 + number % cardinality($4)],
         (ARRAY['film', 'digital', 'both'])[1 + number % 3],
         ARRAY[($5::text[])[1 + number % cardinality($5)]], ARRAY[($6::text[])[1 + number % cardinality($6)]], $2
       FROM people
     )
     INSERT INTO participations (walk_id, user_id, state, requested_at)
     SELECT walk.id, guests.id, 'confirmed', $2
     FROM unnest($1::uuid[]) WITH ORDINALITY AS walk (id, number), LATERAL (
       SELECT id FROM people
       ORDER BY people.number % ${WALK_COUNT} + 1 <> walk.number,
         abs(hashtext(walk.number || ':' || people.number)::bigint) * (people.number + 20)
       LIMIT ${GUESTS_PER_WALK}
     ) AS guests`,
    [
      walks.map((walk) => walk.id),
      server.clock.getCurrentTime(),
      ...[FIRST_NAMES, LAST_NAMES, CAMERA_BRANDS, SUBJECTS].map((words) => words.split(' ')),
    ],
  );
  await server.databasePool.query('ANALYZE users, walks, participations');
}
