import type { MeetingPoint } from '@sidelight/contracts';

export interface DemoRoute {
  meetingPoint: MeetingPoint;
  /** The waypoints after the meeting point. A named one is a stop. */
  waypoints: [lat: number, lng: number, stopName?: string][];
}

export const DEMO_ROUTES = {
  canals: {
    meetingPoint: {
      lat: 57.70702,
      lng: 11.96768,
      name: 'Gustaf Adolfs torg',
      address: 'Gustaf Adolfs Torg, Göteborg',
      note: 'By the statue. Look for the yellow tote.',
    },
    waypoints: [
      [57.70825, 11.96539, 'Kronhuset'],
      [57.70543, 11.96155, 'Lilla Torget'],
      [57.70402, 11.96378],
      [57.70352, 11.96704, 'Saluhallen'],
      [57.70081, 11.96406, 'Viktoriabron'],
      [57.70128, 11.95779, 'Feskekôrka'],
    ],
  },
  haga: {
    meetingPoint: {
      lat: 57.69947,
      lng: 11.95215,
      name: 'Järntorget',
      address: 'Järntorget, Göteborg',
      note: 'At the fountain. I’ll have a silver Pentax round my neck.',
    },
    waypoints: [
      [57.69502, 11.95208, 'Linnégatan'],
      [57.69552, 11.95707, 'Skanstorget'],
      [57.69843, 11.95729, 'Haga Nygata'],
      [57.70081, 11.96406, 'Viktoriabron'],
      [57.70348, 11.95458, 'Skeppsbron'],
    ],
  },
  harbour: {
    meetingPoint: {
      lat: 57.71184,
      lng: 11.96736,
      name: 'Lilla Bommen',
      address: 'Lilla Bommen, Göteborg',
      note: 'On the quay, next to the four-masted ship.',
    },
    waypoints: [
      [57.71071, 11.96472, 'The opera house'],
      [57.708, 11.95906, 'Packhuskajen'],
      [57.70543, 11.96155],
      [57.70348, 11.95458, 'Skeppsbron'],
      [57.69947, 11.95215, 'Järntorget'],
    ],
  },
  avenue: {
    meetingPoint: {
      lat: 57.69683,
      lng: 11.97956,
      name: 'Götaplatsen',
      address: 'Götaplatsen, Göteborg',
      note: 'On the museum steps, behind Poseidon.',
    },
    waypoints: [
      [57.69919, 11.97065, 'Vasagatan'],
      [57.70401, 11.97064, 'Kungsportsplatsen'],
      [57.70725, 11.97397],
      [57.70702, 11.96768, 'Brunnsparken'],
    ],
  },
  masthugget: {
    meetingPoint: {
      lat: 57.69879,
      lng: 11.93314,
      name: 'Stigbergstorget',
      address: 'Stigbergstorget, Göteborg',
      note: 'At the tram stop. There will be stairs.',
    },
    waypoints: [
      [57.69737, 11.93789, 'Storebackegatan'],
      [57.69502, 11.95208, 'Linnégatan'],
      [57.69947, 11.95215],
      [57.69929, 11.94344, 'Masthuggstorget'],
      [57.69879, 11.93314],
    ],
  },
  shipyards: {
    meetingPoint: {
      lat: 57.70789,
      lng: 11.94031,
      name: 'Lindholmen',
      address: 'Lindholmspiren, Göteborg',
      note: 'Where the ferry comes in.',
    },
    waypoints: [
      [57.70141, 11.91731, 'Sörhallskajen'],
      [57.69999, 11.91406, 'The Eriksberg crane'],
    ],
  },
} satisfies Record<string, DemoRoute>;
