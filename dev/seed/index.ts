import type { EmulatorAddress } from '../environment';
import { connectOffice } from '../office/connect';
import { seedBills } from './bills';
import { seedBookings } from './bookings';
import { seedChats } from './chats';
import { seedFeed } from './feed';
import { loadFonts } from './images/render';
import { seedNews } from './news';
import { seedPackages } from './packages';
import { seedProjects } from './projects';
import { seedRepairs } from './repairs';
import { seedResidents } from './residents';
import { seedVehicles } from './vehicles';

const FEATURE_SEEDS = [seedBills, seedPackages, seedVehicles, seedNews, seedBookings, seedChats, seedFeed, seedRepairs];

/** Fills empty emulators with the demo estates. */
export async function seedDemoData(address: EmulatorAddress): Promise<void> {
  const connection = connectOffice(address);
  try {
    await Promise.all([loadFonts(), seedProjects(connection.office)]);
    const context = { ...connection, ...(await seedResidents(connection)) };
    await Promise.all(FEATURE_SEEDS.map((seedFeature) => seedFeature(context)));
  } finally {
    await connection.close();
  }
}
